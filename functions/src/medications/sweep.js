import chunk from 'lodash/chunk.js';
import range from 'lodash/range.js';
import uniq from 'lodash/uniq.js';

import { DAY, dayOf, daysFrom, instantOf, MINUTE, timeOf } from '../../../domain/calendar/days.js';
import { slotsBetween } from '../../../domain/medications/dose-slots.js';
import { DOSE_WINDOW } from '../../../domain/medications/slot-status.js';
import { MOST_IN_VALUES } from '../../../domain/records/query.js';
import { stillCounts } from '../../../domain/records/voiding.js';
import { inUnit } from '../records/unit-of-work.js';
import { raiseMissedDoses, SWEEP } from './missed-doses.js';

// After a long outage the sweep catches up over several runs.
const LONGEST_STEP = 7 * DAY;
const CLIENTS_PER_TRANSACTION = 10;

// The times of day, as HH:mm, whose slots fall in a period. A time that daylight saving skips falls an hour later, as
// its slot does.
function timesOfDayIn({ from, until }, timezone) {
  const days = daysFrom(dayOf(from, timezone), dayOf(until, timezone));

  return range(0, DAY, MINUTE)
    .map((ms) => timeOf(ms, 'UTC'))
    .filter((time) => days.map((day) => instantOf(day, time, timezone)).some((at) => at >= from && at < until));
}

// The clients who have an unrecorded slot in the period. Most doses are recorded, so these reads outside a transaction
// leave few clients to check inside one.
async function suspectClientIds(database, agency, { from, until }) {
  const find = (collection, where) => database.find(agency.id, { collection, where });
  const inPeriod = [
    ['scheduledAt', '>=', from],
    ['scheduledAt', '<=', until],
  ];
  const dueAt = (times) => [
    ['archived', '==', false],
    ['doseTimes', 'array-contains-any', times],
    ['mattersUntil', '>=', from],
  ];
  const times = chunk(timesOfDayIn({ from, until }, agency.timezone), MOST_IN_VALUES);
  const [orders, ...recorded] = await Promise.all([
    Promise.all(times.map((some) => find('medOrders', dueAt(some)))),
    find('medAdmins', inPeriod),
    find('omissions', inPeriod),
  ]);
  const settled = new Set(
    recorded
      .flat()
      .filter(stillCounts)
      .map(({ slotId }) => slotId),
  );
  const suspect = (order) => slotsBetween(order, from, until, agency.timezone).some(({ id }) => !settled.has(id));

  return uniq(
    orders
      .flat()
      .filter(suspect)
      .map(({ clientId }) => clientId),
  );
}

/**
 * Raises an alert for each dose that has become overdue since the last sweep. The sweep's progress is stored as two
 * instants. `claimed` moves before the work, so that `resweep` covers a slot whose entry is voided meanwhile. `until`
 * moves after the work, so that a failed sweep is repeated.
 */
export async function sweepAgency({ database, agency, now, stampTime = Date.now }) {
  // Each transaction takes the current time and not the sweep's `now`. Phones pull only a few minutes behind their
  // cursor, and would miss an alert that a long sweep stamped with its start.
  const transact = (work) => inUnit(database, { agency, now: stampTime() }, work);
  const overdue = Math.floor((now - DOSE_WINDOW) / MINUTE) * MINUTE + 1;
  const first = { id: SWEEP.id, since: overdue - DAY, until: overdue - DAY, claimed: 0 };
  const advance = (field, to) =>
    transact(async (unit) => {
      const mark = (await unit.get(SWEEP.collection, SWEEP.id)) ?? first;

      return to(mark) > mark[field] ? unit.put(SWEEP.collection, { ...mark, [field]: to(mark) }) : mark;
    });
  const { until: from, claimed: until } = await advance('claimed', (mark) =>
    Math.min(overdue, mark.until + LONGEST_STEP),
  );

  if (from >= until) return;

  for (const clientIds of chunk(await suspectClientIds(database, agency, { from, until }), CLIENTS_PER_TRANSACTION)) {
    await transact((unit) =>
      Promise.all(clientIds.map((clientId) => raiseMissedDoses(unit, { clientId, from, until }))),
    );
  }

  await advance('until', () => until);
}
