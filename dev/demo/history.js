import { createRandom } from '#dev/seed/random.js';
import { addDays, DAY, dayOf, HOUR, instantOf, MINUTE } from '#domain/calendar/days.js';
import { decisionsFor } from '#domain/review/review.js';
import { decideReview } from '#functions/review/decide-review.js';

import { TIMEZONE } from '../seed/people.js';
import { addAuthorizations } from './authorizations.js';
import { addDoses } from './doses.js';
import { addEvents } from './events.js';
import { addGoals } from './goals.js';
import { addGroups } from './groups.js';
import { addIncidents } from './incidents.js';
import { addNoClockIns } from './no-clock-ins.js';
import { addNotes } from './notes.js';
import { addOrders } from './orders.js';
import { addProtocols } from './protocols.js';
import { addReadingOrders } from './reading-orders.js';
import { addReadings } from './readings.js';
import { addShifts } from './shifts.js';
import { addSignatures } from './signatures.js';
import { addSupplies } from './supplies.js';
import { addTasks } from './tasks.js';
import { addTimeEntries } from './time-entries.js';
import { addVisits } from './visits.js';
import { addWaiverNotes } from './waiver-notes.js';

const DAYS = 39;

async function acknowledgeOldAlerts({ agency, members, now }) {
  for (const alert of await agency.all('alerts')) {
    const { id, status, createdAt, updatedAt } = alert;
    const [choice] = decisionsFor(alert);
    const reason = choice?.needsReason ? 'Followed up with the worker and the nurse.' : null;
    const request = { collection: 'alerts', id, decision: 'acknowledge', reason, seenAt: updatedAt };

    if (status === 'open' && choice?.name === 'acknowledge' && createdAt < now - 7 * DAY)
      await agency.asOf(createdAt + 18 * HOUR, (unit) => decideReview(unit, members.dana, request));
  }
}

// The weeks of care up to `now`. Every person and event is invented.
export async function addHistory(roster, now) {
  const today = dayOf(now, TIMEZONE);
  const demo = {
    ...roster,
    now,
    today,
    days: DAYS,
    // Phones read the last five minutes again at each sync, so the history ends before them.
    latest: now - 6 * MINUTE,
    random: createRandom(7),
    time: (daysAgo, clockTime) => instantOf(addDays(today, -daysAgo), clockTime, TIMEZONE),
  };
  const shifts = await addVisits(demo);

  for (const add of [
    addOrders,
    addDoses,
    addNotes,
    addIncidents,
    addReadings,
    addReadingOrders,
    addEvents,
    addProtocols,
    addGoals,
    addWaiverNotes,
    addGroups,
    addTasks,
    addSupplies,
    addAuthorizations,
    addShifts,
    addTimeEntries,
    addSignatures,
  ])
    await add(demo, shifts);
  await addNoClockIns(demo);
  await acknowledgeOldAlerts(demo);
}
