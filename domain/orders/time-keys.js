import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';

import { sameValue } from '../records/revisions.js';
import { intervalOf, isOnceOnly } from './schedule-days.js';

const DAY_MINUTES = 24 * 60;

// In minutes. A move from 23:00 to 01:00 crosses midnight and makes the dose two hours later. A move from 08:00 to
// 21:00 stays on the same day.
const LONGEST_MOVE_ACROSS_MIDNIGHT = 8 * 60 - 1;

const minutesOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** A version's daily doses. `dayShift` counts the midnights that a dose has been moved across, forward or back. */
export const dosesOf = ({ times, timeKeys, dayShifts }) =>
  times.map((time, index) => ({ time, key: timeKeys?.[index] ?? time, dayShift: dayShifts?.[index] ?? 0 }));

/** The times at which someone other than a worker gives a version's dose, as [['family', ['20:00']]]. */
export const timesByGiver = ({ times, givenBy }) =>
  Object.entries(
    groupBy(
      times.filter((time) => givenBy?.[time]),
      (time) => givenBy[time],
    ),
  );

// A weekly dose that keeps its weekday stays on that day, however far its time moves.
function keepsItsDays(next, previous) {
  const apart =
    intervalOf(next) > 1 ||
    next.monthDay ||
    isOnceOnly(next) ||
    (next.weekdays?.length && !next.weekdays.some((day) => next.weekdays.includes((day % 7) + 1)));

  return (
    apart &&
    ['weekdays', 'everyDays', 'monthDay', 'startDate'].every((field) => sameValue(next[field], previous?.[field]))
  );
}

function moveOf(dose, time, mayCross) {
  const change = minutesOf(time) - minutesOf(dose.time);
  const around = DAY_MINUTES - Math.abs(change);

  return mayCross && around <= LONGEST_MOVE_ACROSS_MIDNIGHT
    ? { ...dose, time, distance: around, dayShift: dose.dayShift - Math.sign(change) }
    : { ...dose, time, distance: Math.abs(change) };
}

// Tells the doses of one day apart where their amounts differ, as text that can be compared between versions.
const amountsAt = ({ doseByTime, steps }, time) =>
  String(doseByTime?.[time] ?? steps?.map((step) => step.doseByTime[time]));

/**
 * The `times`, `timeKeys` and `dayShifts` of the new version `next`. Each time takes the key of the nearest dose in the
 * `earlier` versions, so that a dose which moves is still the same dose. Removed doses are matched last, which makes
 * removing a time and then adding another the same as moving it. Where the times move and their differing amounts stay, each
 * dose follows its amount, so that a large dose which was given does not come due again in place of a small one.
 */
export function keyTimes(next, earlier, serial) {
  const times = next.prn ? [] : uniq(next.times).sort();
  const previous = earlier.at(-1);
  const known = new Map(
    earlier.flatMap((version) =>
      dosesOf(version).map((dose) => [
        dose.key,
        { ...dose, amounts: amountsAt(version, dose.time), removed: version !== previous },
      ]),
    ),
  );
  const mayCross = !keepsItsDays(next, previous);
  const moves = [...known.values()].flatMap((dose) => times.map((time) => moveOf(dose, time, mayCross)));
  const keepsAmounts = sameValue(
    times.map((time) => amountsAt(next, time)),
    previous?.times.map((time) => amountsAt(previous, time)),
  );
  const changesAmount = ({ amounts, time }) => keepsAmounts && amounts !== amountsAt(next, time);
  const placed = new Map();
  const taken = new Set();

  for (const move of sortBy(moves, 'removed', changesAmount, 'distance')) {
    if (placed.has(move.time) || taken.has(move.key)) continue;

    placed.set(move.time, move);
    taken.add(move.key);
  }

  return {
    times,
    timeKeys: times.map((time) => placed.get(time)?.key ?? (known.has(time) ? `${time}-${serial}` : time)),
    dayShifts: times.map((time) => placed.get(time)?.dayShift ?? 0),
  };
}
