import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { HttpsError } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import { addDays, dayOf } from '../../../domain/calendar/days.js';
import { day } from '../../../domain/records/fields.js';
import { forSupervisors, LARGE } from '../office-callable.js';
import { firestoreDatabase } from '../records/database.js';
import { sweepEveryAgency } from '../records/sweep-every-agency.js';
import { countDay, sweepTotals } from './count-day.js';
import { recountWaiting } from './recount.js';

// Few instances run at once, so that in a rush one run counts what several pushes left, and the others find nothing waiting.
const ON_RECOUNT = { ...LARGE, document: 'agencies/{agencyId}/recounts/{id}', retry: true, maxInstances: 4 };

export const recountTotals = onDocumentCreated(ON_RECOUNT, ({ params: { agencyId } }) =>
  recountWaiting({ database: firestoreDatabase(getFirestore()), agency: { id: agencyId }, clock: Date.now }),
);

export const sweepAllTotals = onSchedule({ ...LARGE, timeoutSeconds: 540, schedule: 'every 15 minutes' }, () =>
  sweepEveryAgency(getFirestore(), [sweepTotals]),
);

/** For a phone that finds no totals for its day, as in a new agency. It answers with them. */
export const countTotals = forSupervisors(
  { day },
  async (call, asked) => {
    const { database, agency, now } = call;
    const today = dayOf(now, agency.timezone);

    if (![today, addDays(today, 1)].includes(asked.day))
      throw new HttpsError('failed-precondition', 'Totals are kept only for today and tomorrow.');

    await countDay(call, asked.day);

    return { totals: await database.find(agency.id, { collection: 'totals' }) };
  },
  LARGE,
);
