import { createRandom } from '#dev/seed/random.js';
import { DAY, dayOf, MINUTE } from '#domain/calendar/days.js';
import { newRecord } from '#domain/records/new-record.js';
import { entities } from '#domain/records/registry.js';
import { commit } from '#functions/records/commit.js';
import { inUnit } from '#functions/records/unit-of-work.js';
import { changeMember } from '#functions/team/change-member.js';

import { createDevice } from './device.js';
import { createMemoryServer } from './memory-server.js';
import { samples } from './samples.js';
import { createSeededCipher } from './seeded-cipher.js';
import { createTime } from './time.js';

export const PROGRAMS = ['north', 'south'];
export const CLIENTS = { eleanor: ['north'], walter: ['north', 'south'], ruth: ['south'] };

const STAFF = {
  owner: { role: 'supervisor', programIds: [] },
  dana: { role: 'supervisor', programIds: [] },
  priya: { role: 'supervisor', programIds: ['south'] },
  maria: { role: 'caregiver', programIds: ['north'] },
  james: { role: 'caregiver', programIds: ['north'] },
};

// An agency with its staff and three clients, set up long ago, in time that a test controls.
export async function createWorld({ seed = 1, server = createMemoryServer() } = {}) {
  const { agency, database } = server;
  const { timezone } = agency;
  const random = createRandom(seed);
  const time = createTime(server.start);
  const counts = {};
  const transact = (work, ago = 0) => inUnit(database, { agency, now: (server.now ?? time.now)() - ago }, work);
  const sample = (entity, clientId, at = time.now()) =>
    samples[entity](clientId, { at, day: dayOf(at, timezone), timezone });

  const staff = Object.fromEntries(
    Object.entries(STAFF).map(([name, fields]) => [
      name,
      {
        id: `${agency.id}-${name}`,
        agencyId: agency.id,
        displayName: name,
        active: true,
        approved: true,
        deleted: false,
        clientIds: [],
        updatedAt: 0,
        ...fields,
      },
    ]),
  );

  // Takes [entity, fields] pairs, and writes them as if the owner had sent them `ago`.
  const add = (rows, ago = 0) =>
    transact(async (unit) => {
      const added = [];

      for (const [entity, fields] of rows) {
        const changes = newRecord(entity, fields, { id: random.id(), author: staff.owner, at: unit.now, timezone });

        added.push(await commit(unit, { entity, before: null, changes, actor: staff.owner, opId: random.id() }));
      }

      return added;
    }, ago);

  const world = {
    server,
    random,
    time,
    staff,
    counts,
    transact,
    sample,
    add,
    cipher: createSeededCipher(random),
    count: (name, more = 1) => void (counts[name] = (counts[name] ?? 0) + more),
    today: () => dayOf(time.now(), timezone),
    get: (entity, id) => transact((unit) => unit.get(entity, id)),
    all: (collection) => database.find(agency.id, { collection }),

    async everything() {
      const rows = Object.keys(entities).map(async (entity) => [entity, await world.all(entity)]);

      return Object.fromEntries(await Promise.all(rows));
    },

    addOld: (entity, clientId, ago, count = 1) =>
      add(Array(count).fill([entity, sample(entity, clientId, time.now() - ago)]), ago),

    addClient: (id, programIds, ago) =>
      add(
        [
          ['clients', { ...samples.clients(id), programIds }],
          ...['locations', 'medOrders', 'goals'].map((entity) => [entity, samples[entity](id)]),
        ],
        ago,
      ),

    changeMember: ({ id }, changes) =>
      transact(async (unit) =>
        changeMember(unit, await unit.get('users', id), changes, { actor: staff.owner, action: 'edit' }),
      ).then(server.grantClaims),

    // A new phone on which this person has signed in and finished her first sync.
    async phoneOf(name) {
      const device = createDevice(world);

      await device.signIn(staff[name]);
      await time.pass(MINUTE);

      return device;
    },
  };

  await transact((unit) => Object.values(staff).map((user) => unit.put('users', user)), 400 * DAY);
  await add(
    PROGRAMS.map((id) => ['programs', { id, name: id, serviceCodes: ['T1019'] }]),
    400 * DAY,
  );
  for (const [id, programIds] of Object.entries(CLIENTS)) await world.addClient(id, programIds, 400 * DAY);

  return world;
}
