import maxBy from 'lodash/maxBy.js';

import { readRecords } from '#src/store/queries.js';
import { editRecord } from '#src/store/record-thunks.js';

/** Removes a worker's latest trial on one goal and day. Resolves to that trial, or to undefined if there was none. */
export const undoLastTrial = (goal, userId, day) => async (dispatch) => {
  const own = await dispatch(readRecords('goalTrials', { clientId: goal.clientId, userId, from: day, to: day }));
  const last = maxBy(own, ({ goalId, at }) => (goalId === goal.id ? at : undefined));

  return last && dispatch(editRecord('goalTrials', last, { deleted: true }));
};
