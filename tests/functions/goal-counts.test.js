import { Timestamp } from 'firebase-admin/firestore';
import { expect, test } from 'vitest';

import { recountDay } from '#functions/goals/recount.js';
import { newAgency } from '#tests/support/agency.js';
import { db } from '#tests/support/servers.js';

async function withGoal() {
  const agency = await newAgency();
  const maria = await agency.addMember();
  const goal = await agency.add('goals', { title: 'Ties shoes', targetRate: 80 });
  const trial = { clientId: goal.clientId, goalId: goal.id, day: agency.day(0), at: Date.now() };

  return { agency, maria, trial, counts: () => expect.poll(() => agency.all('goalCounts'), { timeout: 90_000 }) };
}

test('each goal has counts by worker and day, which follow an undo', async () => {
  const { agency, maria, trial, counts } = await withGoal();
  const { clientId, goalId, day } = trial;
  const success = await agency.add('goalTrials', { ...trial, result: 'success' }, { author: maria });
  const hers = (row) => ({ [maria.id]: { [day]: row, [agency.day(-1)]: [0, 1, 0] } });

  await agency.add('goalTrials', { ...trial, day: agency.day(-1), result: 'fail' }, { author: maria });
  await agency.add('goalTrials', { ...trial, result: 'prompted' });
  await counts().toMatchObject([
    {
      id: goalId,
      clientId,
      deleted: false,
      byWorker: { ...hers([1, 0, 0]), [agency.supervisor.id]: { [day]: [0, 0, 1] } },
    },
  ]);

  const [before] = await agency.all('goalCounts');

  await agency.edit('goalTrials', success, { deleted: true }, { author: maria });
  await counts().toMatchObject([{ byWorker: hers([0, 0, 0]) }]);

  // The event of its creation comes again after the undo, and claims to be the newest.
  await recountDay(db, { agencyId: agency.id, trial: success, writtenAt: Timestamp.fromMillis(Date.now() + 1000) });

  const [after] = await agency.all('goalCounts');

  expect(after.byWorker).toMatchObject(hers([0, 0, 0]));
  expect(after.updatedAt).toBeGreaterThan(before.updatedAt);
  expect(after.receivedAt).toBeGreaterThan(before.receivedAt);
}, 200_000);

test('a batch is counted whole by one event, and its other events write nothing', async () => {
  const { agency, maria, trial, counts } = await withGoal();
  const batch = db.batch();
  const trials = db.collection(`agencies/${agency.id}/goalTrials`);

  for (let i = 0; i < 12; i += 1) batch.set(trials.doc(), { ...trial, userId: maria.id, result: 'fail' });

  const [{ writeTime }] = await batch.commit();
  const event = { agencyId: agency.id, trial, writtenAt: writeTime };

  await Promise.all([recountDay(db, event), recountDay(db, event)]);
  await counts().toMatchObject([{ byWorker: { [maria.id]: { [trial.day]: [0, 12, 0] } } }]);

  // A database that cannot write shows that a later event needs no write.
  await expect(recountDay({ collection: (name) => db.collection(name) }, event)).resolves.toBeUndefined();
}, 200_000);
