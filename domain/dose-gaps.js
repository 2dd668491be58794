import minBy from 'lodash/minBy.js';
import sortBy from 'lodash/sortBy.js';

import { DAY } from './days.js';
import { DOSE_WINDOW, wasGiven } from './slot-status.js';

/** The shortest time from one dose of a version's schedule to the next. */
export function shortestGap({ times, weekdays, everyDays }) {
  const cycle = (weekdays?.length ? 7 : (everyDays ?? 1)) * DAY;
  const days = weekdays?.length ? weekdays : [0];
  const doses = sortBy(days.flatMap((day) => times.map((time) => day * DAY + Date.parse(`1970-01-01T${time}:00Z`))));

  return Math.min(...doses.map((at, index) => (doses[index + 1] ?? doses[0] + cycle) - at));
}

/** Two doses of a scheduled order are too close when they are less than this apart. */
export const leastSafeGap = (version) => (version.prn || version.times.length === 0 ? 0 : shortestGap(version) / 2);

const isOnTime = ({ scheduledAt, givenAt }) => Math.abs(givenAt - scheduledAt) <= DOSE_WINDOW;

/**
 * Another given dose of the same order that a scheduled `entry` comes too close to, as when a weekly drug is moved to the
 * day after it was taken. Two doses that were each on time for slots a usual way apart are never too close.
 */
export function crowdingDose(entry, version, entries) {
  const least = leastSafeGap(version);
  const gapTo = (other, field = 'givenAt') => Math.abs(other[field] - entry[field]);
  const asScheduled = (other) => isOnTime(entry) && isOnTime(other) && gapTo(other, 'scheduledAt') >= least;
  const others = entries.filter(
    (other) => other.orderId === entry.orderId && other.slotId !== entry.slotId && wasGiven(other),
  );

  return minBy(
    others.filter((other) => gapTo(other) < least && !asScheduled(other)),
    (other) => gapTo(other),
  );
}
