import maxBy from 'lodash/maxBy.js';

import { readRecords } from '#src/store/queries.js';
import { editRecord } from '#src/store/record-thunks.js';

// Takes back the latest of a worker's trials on one goal and day, and gives it, if there was one.
export const undoLastTrial = (goal, userId, day) => async (dispatch) => {
  const own = await dispatch(readRecords('goalTrials', { clientId: goal.clientId, userId, from: day, to: day }));
  const last = maxBy(own, ({ goalId, at }) => (goalId === goal.id ? at : undefined));

  return last && dispatch(editRecord('goalTrials', last, { deleted: true }));
};
