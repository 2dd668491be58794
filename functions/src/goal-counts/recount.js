import { countsBy } from '../../../domain/goal-rates.js';
import { firestoreDatabase } from '../records/database.js';
import { inUnit } from '../records/unit-of-work.js';

// One goal's trials on one day, as a supervisor's phone gets them.
export const dayCounts = ({ clientId, goalId, day }, trials) => ({
  id: `${goalId}_${day}`,
  clientId,
  goalId,
  day,
  byWorker: countsBy(trials, 'userId'),
  deleted: false,
});

/*
 * Counts a trial's day afresh, so that events may repeat or come in any order. `countedAt` is the moment at which
 * Firestore read the trials, as sortable text. The first event of a batch counts all of it, and the others cost one read.
 */
export async function recountDay(db, { agencyId, trial, writtenAt }) {
  const agency = db.collection('agencies').doc(agencyId);
  const { id, goalId, day } = dayCounts(trial, []);
  const covers = (counts, timestamp) => counts?.countedAt >= timestamp.valueOf();

  if (covers((await agency.collection('goalCounts').doc(id).get()).data(), writtenAt)) return;

  // The trials are read outside the transaction, which would hold up the phones that are writing more.
  const { docs, readTime } = await agency
    .collection('goalTrials')
    .where('goalId', '==', goalId)
    .where('day', '==', day)
    .select('userId', 'result', 'deleted')
    .get();
  const trials = docs.map((snapshot) => snapshot.data());

  await inUnit(firestoreDatabase(db), { agency: { id: agencyId }, now: Date.now() }, async (unit) => {
    const current = await unit.get('goalCounts', id);
    const updatedAt = Math.max(unit.now, (current?.updatedAt ?? 0) + 1);

    if (!covers(current, readTime))
      unit.put('goalCounts', { ...current, ...dayCounts(trial, trials), countedAt: readTime.valueOf(), updatedAt });
  });
}
