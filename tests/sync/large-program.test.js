import { setImmediate } from 'node:timers/promises';
import map from 'lodash/map.js';
import times from 'lodash/times.js';
import { expect, test } from 'vitest';

import { createRandom } from '#dev/seed/random.js';
import { DAY, MINUTE } from '#domain/calendar/days.js';
import { assignmentTo } from '#domain/records/assignment.js';
import { applySteps } from '#functions/import/apply-steps.js';
import { commit } from '#functions/records/commit.js';
import { storedRecord } from '#functions/records/stored.js';
import { inUnit } from '#functions/records/unit-of-work.js';
import { QUEUES, sweepQueues, workQueue } from '#functions/team/assign-clients.js';
import { changeMember } from '#functions/team/change-member.js';

import { samples } from './rig/samples.js';
import { createStrictDatabase } from './rig/strict-database.js';
import { createWorld } from './rig/world.js';

const agency = { id: 'maple', timezone: 'America/New_York' };
const dana = { id: 'dana', agencyId: agency.id, displayName: 'Dana', role: 'supervisor', active: true };
const PROGRAMS = ['large', 'other', 'small'];

// As long as the ids that phones make.
const clientId = (index) => `client-${String(index).padStart(19, '0')}`;

// An agency whose `workers` and `clients` are all in the program "large". A write to a queue starts its trigger, as in Firestore.
function agencyOf({ workers, clients, pause, triggers = true }) {
  const database = createStrictDatabase(pause);
  const clientIds = times(clients, clientId);
  const runs = [];
  let now = Date.UTC(2026, 5, 9, 11);

  const clock = () => ++now;
  const transact = (work) => inUnit(database, { agency, now: clock() }, work);
  const stored = (entity, fields) => storedRecord(entity, fields, { author: dana, at: now, timezone: agency.timezone });
  const newClient = (id, programIds) => stored('clients', { ...samples.clients(id), programIds });
  const put = (collection, records) => database.store(records.map((record) => ({ collection, record })));
  const worker = (id, programIds) => ({ ...dana, id, role: 'caregiver', programIds, clientIds, updatedAt: 0 });

  put(
    'programs',
    map(PROGRAMS, (id) => stored('programs', { id, name: id, serviceCodes: [] })),
  );
  put(
    'clients',
    map(clientIds, (id) => newClient(id, ['large'])),
  );
  put(
    'users',
    times(workers, (index) => worker(`worker-${index}`, ['large'])),
  );
  database.watch((writes) => {
    for (const { collection, record } of writes)
      if (triggers && collection === QUEUES) runs.push(workQueue(database, { agency, after: record, clock }));
  });

  return {
    database,
    clock,
    put,
    worker,
    members: () => database.select({ collection: 'users' }),
    importClients: (ids, programIdsOf) =>
      applySteps(
        database,
        { agency, actor: dana, now: clock() },
        ids.map((id, index) => ({
          entity: 'clients',
          id,
          fields: { ...samples.clients(id), programIds: programIdsOf(index) },
        })),
      ),

    saveClient: (id, programIds) =>
      transact(async (unit) => {
        const before = await unit.get('clients', id);
        const changes = before ? { programIds } : newClient(id, programIds);

        return commit(unit, { entity: 'clients', before, changes, actor: dana });
      }),

    saveMember: (id, programIds) =>
      transact(async (unit) =>
        changeMember(unit, await unit.get('users', id), { programIds }, { actor: dana, action: 'edit' }),
      ),

    // Waits for the triggers, and then checks that every member has exactly the clients of her programs.
    async settle() {
      while (runs.length > 0) await runs.shift();

      const all = database.select({ collection: 'clients' });
      const isWrong = ({ programIds, clientIds: listed }) => {
        const due = all.filter((client) => client.programIds.some((id) => programIds.includes(id)));
        const has = new Set(listed);

        return listed.length !== due.length || due.some(({ id }) => !has.has(id));
      };

      expect(map(database.select({ collection: 'users' }).filter(isWrong), 'id')).toEqual([]);
      expect(database.select({ collection: QUEUES }).flatMap((queue) => queue.clientIds)).toEqual([]);
    },
  };
}

const LARGE = { workers: 500, clients: 1000 };

test('the members of a large program do not fit in one commit', async () => {
  const { database, members } = agencyOf(LARGE);
  const rewrite = inUnit(database, { agency, now: 0 }, (unit) => members().map((member) => unit.put('users', member)));

  await expect(rewrite).rejects.toThrow(/A commit has 14\d{6} bytes/);
});

test('a client joins, moves out of and leaves a program of 500 workers and 1,000 clients', async () => {
  const large = agencyOf(LARGE);
  const standing = (id, client) => assignmentTo(large.database.get('users', id), client, large.clock());

  await large.saveMember('worker-0', ['large', 'small']);
  await large.saveClient('mei', ['large']);
  await large.settle();
  expect(standing('worker-499', 'mei')).toBe('current');

  await large.saveClient('mei', ['small']);
  await large.saveClient(clientId(7), []);
  await large.settle();
  expect([standing('worker-0', 'mei'), standing('worker-499', 'mei')]).toEqual(['current', 'recent']);
  expect(standing('worker-0', clientId(7))).toBe('recent');
});

test('a worker leaves such a program and returns to it', async () => {
  const large = agencyOf(LARGE);

  expect((await large.saveMember('worker-3', [])).formerClientIds).toHaveLength(1000);
  expect((await large.saveMember('worker-3', ['large'])).clientIds).toHaveLength(1000);
});

test('an import adds 1,000 clients to a program of 500 workers', async () => {
  const large = agencyOf({ workers: 500, clients: 0 });

  for (const first of [0, 500])
    await large.importClients(
      times(500, (index) => clientId(first + index)),
      () => ['large'],
    );
  await large.settle();
  expect(large.members()[0].clientIds).toHaveLength(1000);
});

test('an import fits when it adds to many small programs whose workers are also in a large one', async () => {
  const large = agencyOf({ workers: 0, clients: 1000 });
  const houseOf = (index) => `house-${index % 25}`;

  large.put(
    'programs',
    times(25, (index) => ({ id: houseOf(index) })),
  );
  large.put(
    'users',
    times(500, (index) => large.worker(`worker-${index}`, ['large', houseOf(index)])),
  );
  await large.importClients(
    times(25, (index) => `resident-${index}`),
    (index) => [houseOf(index)],
  );
  await large.settle();
  expect(large.members()[0].clientIds).toHaveLength(1001);
});

test('a small program needs no trigger', async () => {
  const small = agencyOf({ workers: 50, clients: 200 });

  await small.saveClient('mei', ['large']);
  expect(small.database.get(QUEUES, 'large')).toBeNull();
  expect(small.members().filter(({ clientIds }) => clientIds.includes('mei'))).toHaveLength(50);
});

test('a trigger that runs again later does not bring back a client who has left since', async () => {
  const large = agencyOf({ workers: 60, clients: 3 });

  await large.saveClient('mei', ['large']);

  const first = large.database.get(QUEUES, 'large');

  await large.settle();
  await large.saveClient('mei', []);
  await large.settle();
  await workQueue(large.database, { agency, after: first, clock: large.clock });
  await large.settle();
  expect(large.members()[0].clientIds).not.toContain('mei');
});

test('the sweep takes a client off the lists if the trigger never does', async () => {
  const large = agencyOf({ workers: 60, clients: 3, triggers: false });

  await large.saveClient(clientId(1), []);
  expect(large.members()[59].clientIds).toHaveLength(3);

  await sweepQueues({ database: large.database, agency, clock: large.clock });
  await large.settle();
});

test("a large program's new lists reach its workers' phones, and no supervisor downloads them", async () => {
  const world = await createWorld();
  const { database } = world.server;
  const member = await world.get('users', world.staff.james.id);

  await world.transact((unit) => times(60, (index) => unit.put('users', { ...member, id: `worker-${index}` })), DAY);

  const [maria, priya] = [await world.phoneOf('maria'), await world.phoneOf('priya')];
  const team = await priya.read('users');

  async function afterTrigger() {
    await workQueue(database, { agency, after: database.get(QUEUES, 'north'), clock: world.time.now });
    await world.time.pass(MINUTE);

    return [map(await maria.read('clients'), 'id').sort(), [...maria.state().storage.account.user.clientIds].sort()];
  }

  await world.addClient('mei', ['north']);
  expect(await afterTrigger()).toEqual(Array(2).fill(['eleanor', 'mei', 'walter']));

  await priya.edit('clients', await world.get('clients', 'mei'), { programIds: ['south'] });
  await world.time.pass(MINUTE);
  expect(await afterTrigger()).toEqual(Array(2).fill(['eleanor', 'walter']));

  const inNorth = (users) => users.filter(({ programIds }) => programIds.includes('north'));

  await priya.syncNow();
  expect(inNorth(await priya.read('users'))).toEqual(inNorth(team));
});

test.each(times(20))(
  'changes of clients and members at the same time leave every list right, with seed %i',
  async (seed) => {
    const random = createRandom(seed);
    const pause = async (most = 4) => {
      for (let turns = random.between(0, most); turns > 0; turns--) await setImmediate();
    };
    // Just over the size at which a program's clients are queued, so that it crosses that size as workers come and go.
    const large = agencyOf({ workers: 53, clients: 3, pause });
    const somePrograms = () => PROGRAMS.filter(() => random.chance(0.5));

    await Promise.all(
      times(24, async (step) => {
        await pause(80);
        await (step % 2
          ? large.saveClient(clientId(random.between(0, 5)), somePrograms())
          : large.saveMember(`worker-${random.between(0, 52)}`, somePrograms()));
      }),
    );
    await large.settle();
    expect(large.members()).toHaveLength(53);
  },
);
