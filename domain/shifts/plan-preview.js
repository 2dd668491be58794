import uniq from 'lodash/uniq.js';

import { addDays, startOfWeek } from '../calendar/days.js';
import { patternIdOf } from './shift-ids.js';
import { isPlanFor, shiftsBetween } from './shifts.js';

/** A repeating shift is checked this far ahead, by when patterns of every three and every four weeks have met. */
export const WEEKS_CHECKED = 12;

/** The days whose shifts and visits bear on the work weeks of the shifts from `from` to `to`. */
export const daysAround = ({ from, to }, weekStart) => ({
  from: addDays(startOfWeek(from, weekStart), -1),
  to: addDays(startOfWeek(addDays(to, 1), weekStart), 6),
});

/**
 * What saving some plans now would lead to: the `planned` shifts that they make or change, and the shifts `around` them, which
 * are those of the same client and workers. `added` has the plans as if they were saved.
 *
 * @param {object[]} proposed The fields of the new plans, all for one client or house.
 * @param {object[]} plans The stored ones.
 * @param {{ from: string, now: number, agency: object }} moment `from` is the first day to look at.
 */
export function previewPlans(proposed, plans, { from, now, agency: { timezone, weekStart } }) {
  const added = proposed.map((fields, index) => ({ ...fields, id: `proposed-${index}`, createdAt: now }));
  const all = [...plans, ...added];
  const ofPatterns = (some) => {
    const ids = new Set(some.map(patternIdOf));

    return all.filter((plan) => ids.has(patternIdOf(plan)));
  };
  const isPlanned = ({ patternId, day, endAt, cancelled }) =>
    endAt > now && !cancelled && added.some((plan) => patternIdOf(plan) === patternId && isPlanFor(plan, day));
  const period = { from, to: addDays(from, WEEKS_CHECKED * 7 - 1) };
  const planned = shiftsBetween(ofPatterns(added), period, timezone).filter(isPlanned);
  const workerIds = uniq(planned.flatMap(({ workerId }) => workerId ?? []));
  const bearing = all.filter(
    ({ clientId, workerId }) => clientId === added[0]?.clientId || workerIds.includes(workerId),
  );

  return { added, planned, around: shiftsBetween(ofPatterns(bearing), daysAround(period, weekStart), timezone) };
}
