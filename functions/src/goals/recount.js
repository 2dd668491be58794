import { Timestamp } from 'firebase-admin/firestore';
import pickBy from 'lodash/pickBy.js';

import { HOUR } from '../../../domain/calendar/days.js';
import { withTrialsCounted } from '../../../domain/goals/goal-counts.js';
import { firestoreDatabase } from '../records/database.js';
import { inUnit } from '../records/unit-of-work.js';

/**
 * Counts all trials of a goal on one day afresh, so that the trigger's events may repeat or come in any order.
 * `countedAt` has, by day, the moment at which the trials were read, as sortable text. The first event from a batch of
 * trials counts the whole batch, and each later event costs one read.
 */
export async function recountDay(db, { agencyId, trial: { goalId, day }, writtenAt }) {
  const agency = db.collection('agencies').doc(agencyId);
  const covers = (counts, timestamp) => counts?.countedAt?.[day] >= timestamp.valueOf();

  if (covers((await agency.collection('goalCounts').doc(goalId).get()).data(), writtenAt)) return;

  // The trials are read outside the transaction, whose locks would delay the phones that are writing more trials.
  const { docs, readTime } = await agency
    .collection('goalTrials')
    .where('goalId', '==', goalId)
    .where('day', '==', day)
    .get();
  const trials = docs.map((snapshot) => snapshot.data());
  // `countedAt` stops a slow count from overwriting a newer count. No function runs for an hour, so older moments are
  // dropped.
  const isRecent = (moment) => moment > Timestamp.fromMillis(readTime.toMillis() - HOUR).valueOf();

  if (trials.length === 0) return;

  await inUnit(firestoreDatabase(db), { agency: { id: agencyId }, now: Date.now() }, async (unit) => {
    const current = await unit.get('goalCounts', goalId);
    const countedAt = { ...pickBy(current?.countedAt, isRecent), [day]: readTime.valueOf() };

    if (!covers(current, readTime))
      unit.put('goalCounts', { ...withTrialsCounted(current, trials, unit.now), countedAt });
  });
}
