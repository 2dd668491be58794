import pick from 'lodash/pick.js';

import { visitIdOf } from '#domain/requested-time.js';
import { changedFields } from '#domain/revisions.js';
import { CHOICE_FIELDS } from '#domain/visit-choice.js';
import { createRecord } from '#src/store/saves.js';

// The newest request for a visit is the one that counts, so this one is dated later even if the clock was set back.
const replaceRequest =
  (earlier, fields) =>
  (dispatch, getState, { services }) =>
    dispatch(
      createRecord('timeRequests', {
        ...fields,
        ...(!earlier.visitId && !fields.visitId && { firstRequestId: visitIdOf(earlier) }),
        createdAt: Math.max(services.clock.now(), earlier.createdAt + 1),
      }),
    );

export const withdrawRequest = (request) =>
  replaceRequest(request, {
    ...pick(request, CHOICE_FIELDS, 'clientName', 'day', 'visitId', 'inAt', 'outAt', 'reason'),
    withdrawn: true,
  });

/** Saves a time request, in place of `earlier` if there is one. Another day or service makes it a request for another visit. */
export const sendRequest = (fields, earlier) => async (dispatch) => {
  const sameVisit =
    earlier && (fields.visitId || changedFields(earlier, pick(fields, CHOICE_FIELDS, 'day')).length === 0);
  const saved = await dispatch(sameVisit ? replaceRequest(earlier, fields) : createRecord('timeRequests', fields));

  if (earlier && !sameVisit) await dispatch(withdrawRequest(earlier));

  return saved;
};
