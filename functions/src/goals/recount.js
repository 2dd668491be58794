import { Timestamp } from 'firebase-admin/firestore';
import pickBy from 'lodash/pickBy.js';

import { HOUR } from '../../../domain/calendar/days.js';
import { withTrialsCounted } from '../../../domain/goals/goal-counts.js';
import { firestoreDatabase } from '../records/database.js';
import { inUnit } from '../records/unit-of-work.js';

/*
 * Counts a trial's day afresh, so that events may repeat or come in any order. `countedAt` holds, by day, the moment at which
 * Firestore read its trials, as sortable text. The first event of a batch counts all of it, and the others cost one read.
 */
export async function recountDay(db, { agencyId, trial: { goalId, day }, writtenAt }) {
  const agency = db.collection('agencies').doc(agencyId);
  const covers = (counts, timestamp) => counts?.countedAt?.[day] >= timestamp.valueOf();

  if (covers((await agency.collection('goalCounts').doc(goalId).get()).data(), writtenAt)) return;

  // The trials are read outside the transaction, which would hold up the phones that are writing more.
  const { docs, readTime } = await agency
    .collection('goalTrials')
    .where('goalId', '==', goalId)
    .where('day', '==', day)
    .get();
  const trials = docs.map((snapshot) => snapshot.data());
  // No function runs for an hour, so an older moment has no slower count left to turn away.
  const isRecent = (moment) => moment > Timestamp.fromMillis(readTime.toMillis() - HOUR).valueOf();

  if (trials.length === 0) return;

  await inUnit(firestoreDatabase(db), { agency: { id: agencyId }, now: Date.now() }, async (unit) => {
    const current = await unit.get('goalCounts', goalId);
    const countedAt = { ...pickBy(current?.countedAt, isRecent), [day]: readTime.valueOf() };

    if (!covers(current, readTime))
      unit.put('goalCounts', { ...withTrialsCounted(current, trials, unit.now), countedAt });
  });
}
