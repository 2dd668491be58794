import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { explainRefusal } from '#src/errors/explain-refusal.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useServices } from '#src/hooks/use-services.js';
import { createRecord } from '#src/store/record-thunks.js';
import { callServer, keepCopies } from '#src/store/server-requests.js';

const explain = explainRefusal({ answered: 'pay:travel.answered', future: 'history:times.future' });

/**
 * Gives a function that saves one new time entry of the worker `userId`. Her own saves without a signal. A supervisor's
 * goes through the server, under one id, so that a second try after a lost answer is not paid twice.
 */
export function useAddEntry(userId) {
  const dispatch = useDispatch();
  const { cipher } = useServices();
  const isOwn = useAccount().user.id === userId;
  const [id] = useState(() => cipher.randomId());

  return async (fields) => {
    if (isOwn) return dispatch(createRecord('timeEntries', fields));

    return dispatch(keepCopies(await dispatch(callServer('addTimeEntry', { id, userId, fields })).catch(explain)));
  };
}
