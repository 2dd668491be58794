import max from 'lodash/max.js';
import pick from 'lodash/pick.js';

import { TERMS } from './schemas.js';

/**
 * The fields of the plan that sets `terms` for a shift, and with `andLater` for the later ones of its pattern too.
 *
 * @param {import('./shifts.js').Shift} shift
 * @param {object} terms Only those that change. A `workerId` comes with its `workerName`.
 * @param {{ plans: object[], andLater?: boolean }} options `plans` are the pattern and the changes that the author has seen.
 */
export const changeTo = (shift, terms, { plans, andLater = false }) => ({
  ...pick(shift, 'clientId', 'placeId', 'patternId'),
  ...terms,
  startDate: shift.day,
  onlyThisDay: !andLater,
  changed: TERMS.filter((term) => term in terms),
  seenUntil: max(plans.map(({ firstReceivedAt }) => firstReceivedAt)) ?? null,
});

/** Whether a shift is neither cancelled nor over, and so can be changed. */
export const isChangeable = ({ cancelled, endAt }, now) => !cancelled && endAt > now;

/** The terms that give a shift to a user, or with null open it. */
export const workerTerms = (worker) => ({ workerId: worker?.id ?? null, workerName: worker?.displayName ?? null });

/** Whether these plans are of a pattern of one day. */
export const isSingle = (plans) =>
  plans.some(({ patternId, startDate, endDate }) => !patternId && startDate === endDate);
