import { randomBytes } from 'node:crypto';
import findLast from 'lodash/findLast.js';

import { buildAgency } from '#dev/seed/agency-builder.js';
import { addDays, dayOf, instantOf } from '#domain/calendar/days.js';
import { firestoreDatabase } from '#functions/records/database.js';
import { signInTokenFor } from '#functions/team/claims.js';
import { connectFirebase } from '#src/firebase/connect.js';

import { defaults } from './defaults.js';
import { addresses, auth, db } from './servers.js';

const WITHOUT_CLIENT = ['timeEntries', 'programs', 'clients'];

// However old a record is, it arrives now, so that a phone that has already synced still pulls it.
function receivingNow(database) {
  const arrive = ({ collection, record }) => ({
    collection,
    record: { ...record, receivedAt: Math.max(record.receivedAt, Date.now()) },
  });

  return {
    ...database,
    transact: (agencyId, work) =>
      database.transact(agencyId, async (source) => {
        const { result, writes } = await work(source);

        return { result, writes: writes.map(arrive) };
      }),
  };
}

// The app's own Firebase connection, signed in as this member. The caller closes it.
export async function connectAs(member) {
  const kept = new Map();
  const backend = connectFirebase({
    ...addresses.firebase,
    secrets: {
      get: async (name) => kept.get(name) ?? null,
      set: async (name, text) => kept.set(name, text),
      remove: async (name) => kept.delete(name),
    },
  });

  await backend.auth.signIn(await signInTokenFor(auth, member));

  return backend;
}

export async function callAs(member, name, data) {
  const backend = await connectAs(member);

  return backend.call(name, data, { timeoutMs: 90_000 }).finally(backend.close);
}

export async function newAgency({ timezone = 'America/New_York', ...settings } = {}) {
  const code = randomBytes(5).toString('hex');
  const built = await buildAgency(
    { db, addresses, database: receivingNow(firestoreDatabase(db)) },
    { code, name: 'Maple Street Home Care', timezone, ...settings },
  );
  const added = {};
  let serial = 0;

  const get = (entity, id) => built.asOf(Date.now(), (unit) => unit.get(entity, id));
  const parent = async (entity, match = {}) =>
    findLast(added[entity], match) ?? (match.id ? get(entity, match.id) : add(entity, match));

  async function add(entity, given = {}, { author = supervisor, at = Date.now() } = {}) {
    const needsClient = !WITHOUT_CLIENT.includes(entity) && !given.clientId;
    const fields = needsClient ? { ...given, clientId: (await parent('clients')).id } : given;
    const complete = await defaults[entity]?.(fields, { parent, at, timezone, serial: ++serial });
    const record = await built.add(entity, complete ?? fields, { author, at });

    (added[entity] ??= []).push(record);

    return record;
  }

  async function addMember({ role = 'caregiver', name = 'Maria Delgado', ...fields } = {}) {
    const programIds = fields.programIds ?? (role === 'caregiver' ? [(await parent('programs')).id] : []);

    return built.addMember({ username: `${code}-${++serial}`, role, name, ...fields, programIds });
  }

  const supervisor = await addMember({ role: 'supervisor', name: 'Dana Whitfield' });
  const day = (offset = 0) => addDays(dayOf(built.updatedAt, timezone), offset);

  return {
    ...built,
    supervisor,
    add,
    addMember,
    get,
    day,
    time: (time, dayOffset) => instantOf(day(dayOffset), time, timezone),
    edit: (entity, record, changes, options) => built.edit(entity, record, changes, { author: supervisor, ...options }),
    put: (entity, record) => built.asOf(Date.now(), (unit) => unit.put(entity, record)),
    callAs: async (member, name, data) => callAs(await get('users', member.id), name, data),
  };
}
