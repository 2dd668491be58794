import chunk from 'lodash/chunk.js';
import uniq from 'lodash/uniq.js';

import { slotsBetween } from '../../../domain/medications/dose-slots.js';
import { DOSE_WINDOW } from '../../../domain/medications/slot-status.js';
import { MOST_IN_VALUES } from '../../../domain/records/query.js';
import { stillCounts } from '../../../domain/records/voiding.js';
import { sweepPeriod, timesOfDayIn } from '../records/sweep-period.js';
import { raiseMissedDoses, SWEEP } from './missed-doses.js';

const CLIENTS_PER_TRANSACTION = 10;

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

/** Raises an alert for each dose that has become overdue since the last sweep. */
export const sweepAgency = (call) =>
  sweepPeriod(call, { id: SWEEP.id, grace: DOSE_WINDOW }, async (period, transact) => {
    for (const clientIds of chunk(await suspectClientIds(call.database, call.agency, period), CLIENTS_PER_TRANSACTION))
      await transact((unit) =>
        Promise.all(clientIds.map((clientId) => raiseMissedDoses(unit, { clientId, ...period }))),
      );
  });
