import range from 'lodash/range.js';

import { DAY, dayOf, daysFrom, instantOf, MINUTE, timeOf } from '../../../domain/calendar/days.js';
import { inUnit } from './unit-of-work.js';

// After a long outage a sweep catches up over several runs.
const LONGEST_STEP = 7 * DAY;

/** The times of day, as HH:mm, that fall in a period. A time that daylight saving skips falls an hour later. */
export function timesOfDayIn({ from, until }, timezone) {
  const days = daysFrom(dayOf(from, timezone), dayOf(until, timezone));

  return range(0, DAY, MINUTE)
    .map((ms) => timeOf(ms, 'UTC'))
    .filter((time) => days.map((day) => instantOf(day, time, timezone)).some((at) => at >= from && at < until));
}

/**
 * Runs `work({ from, until }, transact)` on the period that has become overdue since a sweep's last run. Its document in `sweeps`
 * has the progress as instants. `since` is where the first run began. `claimed` moves before the work, so that a write can tell
 * that the sweep may have passed its time. `until` moves after the work, so that a failed run is repeated.
 *
 * @param {{ id: string, grace: number }} sweep `grace` is how long after its time something is overdue.
 */
export async function sweepPeriod({ database, agency, now, stampTime = Date.now }, { id, grace }, work) {
  // Each transaction takes the current time and not the sweep's `now`. Phones pull only a few minutes behind their
  // cursor, and would miss an alert that a long sweep stamped with its start.
  const transact = (change) => inUnit(database, { agency, now: stampTime() }, change);
  const overdue = Math.floor((now - grace) / MINUTE) * MINUTE + 1;
  const first = { id, since: overdue - DAY, until: overdue - DAY, claimed: 0 };
  const advance = (field, to) =>
    transact(async (unit) => {
      const mark = (await unit.get('sweeps', id)) ?? first;

      return to(mark) > mark[field] ? unit.put('sweeps', { ...mark, [field]: to(mark) }) : mark;
    });
  const { until: from, claimed: until } = await advance('claimed', (mark) =>
    Math.min(overdue, mark.until + LONGEST_STEP),
  );

  if (from >= until) return;

  await work({ from, until }, transact);
  await advance('until', () => until);
}
