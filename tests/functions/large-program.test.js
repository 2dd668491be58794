import chunk from 'lodash/chunk.js';
import times from 'lodash/times.js';
import { expect, onTestFinished, test } from 'vitest';

import { DAY } from '#domain/calendar/days.js';
import { firestoreDatabase } from '#functions/records/database.js';
import { randomId } from '#functions/records/stored.js';
import { inUnit } from '#functions/records/unit-of-work.js';
import { QUEUES } from '#functions/team/assign-clients.js';
import { connectAs, newAgency } from '#tests/support/agency.js';
import { pushAs } from '#tests/support/push-as.js';
import { db } from '#tests/support/servers.js';
import { samples } from '#tests/sync/rig/samples.js';

const SLOW = { timeout: 120_000, interval: 1000 };

test('in a program of 500 workers and 1,000 clients, a worker can read a new client until that client leaves', async () => {
  const agency = await newAgency();
  const program = await agency.add('programs');
  const maria = await agency.addMember();
  const clientIds = times(1000, randomId);
  const lastWeek = Date.now() - 7 * DAY;

  for (const ids of chunk([maria.id, ...times(499, randomId)], 100))
    await inUnit(firestoreDatabase(db, { backdated: true }), { agency, now: lastWeek }, (unit) =>
      ids.map((id) => unit.put('users', { ...maria, id, clientIds, receivedAt: 0 })),
    );

  const phone = await connectAs(maria);
  const dana = pushAs(agency, agency.supervisor);
  const queued = async () => (await agency.get(QUEUES, program.id)).clientIds;

  onTestFinished(phone.close);

  const { record: mei } = await dana.create('clients', { ...samples.clients('mei'), programIds: [program.id] });
  const readMei = () => phone.documents.get([agency.id, 'clients', mei.id]);

  await expect.poll(queued, SLOW).toEqual([]);
  expect((await agency.all('users')).filter((member) => member.clientIds.includes(mei.id))).toHaveLength(500);
  expect((await agency.get('users', maria.id)).receivedAt).toBe(lastWeek);
  expect(await readMei()).toMatchObject({ id: mei.id });

  expect(await dana.edit('clients', mei, { programIds: [] })).toMatchObject({ status: 'applied' });
  await expect.poll(queued, SLOW).toEqual([]);
  await expect(readMei()).rejects.toMatchObject({ code: 'denied' });
}, 300_000);
