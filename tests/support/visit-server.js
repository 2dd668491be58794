import { dayOf } from '#domain/calendar/days.js';
import { newRecord } from '#domain/records/new-record.js';
import { punchFields } from '#domain/visits/punches.js';
import { settlePush } from '#functions/push/settle-push.js';
import { firestoreDatabase } from '#functions/records/database.js';
import { randomId } from '#functions/records/stored.js';
import { decideReview } from '#functions/review/decide-review.js';
import { creation, edit } from '#src/sync/changes.js';

import { newAgency } from './agency.js';
import { HOME } from './defaults.js';
import { db } from './servers.js';

export const AT_HOME = { ...HOME, accM: 10 };

// One agency's visits as its phones would send them to the server, on the Firestore emulator. Times are yesterday's.
export async function visitServer() {
  const agency = await newAgency();
  const { timezone, supervisor: dana } = agency;
  const maria = await agency.addMember();
  const client = await agency.add('clients');
  const location = await agency.add('locations');
  const service = {
    clientId: client.id,
    clientName: 'Eleanor Vance',
    programId: client.programIds[0],
    locationId: location.id,
  };
  const time = (text) => agency.time(text, -1);

  async function push(item, { by = maria, clockErrorMs = 0 }) {
    const now = Date.now();
    const { answers } = await settlePush({
      database: firestoreDatabase(db),
      agency,
      user: await agency.get('users', by.id),
      now,
      sentAt: now + clockErrorMs,
      items: [item],
      onFailure(error) {
        throw error;
      },
    });

    return answers[0];
  }

  async function create(entity, fields, options = {}) {
    const stamp = { id: randomId(), author: options.by ?? maria, at: Date.now(), timezone };
    const record = newRecord(entity, { ...service, day: dayOf(fields.inAt, timezone), ...fields }, stamp);

    return (await push(creation(entity, record, { opId: randomId() }), options)).record;
  }

  const change = (visit, changes, options = {}) =>
    push(edit('visits', visit, changes, { opId: randomId(), now: Date.now(), reason: options.reason }), options);
  const clockIn = (text, options) =>
    create(
      'visits',
      { status: 'open', createdAt: time(text), ...punchFields('in', time(text), options?.fix ?? AT_HOME) },
      options,
    );
  const clockOut = (visit, text, options) =>
    change(visit, { status: 'closed', ...punchFields('out', time(text), options?.fix ?? AT_HOME) }, options);

  return {
    agency,
    dana,
    maria,
    location,
    time,
    change,
    clockIn,
    clockOut,
    work: async (from, to, options) => (await clockOut(await clockIn(from, options), to, options)).record,
    request: (from, to, fields, options) =>
      create('timeRequests', { inAt: time(from), outAt: time(to), reason: 'Phone died', ...fields }, options),
    openFlags: async () =>
      (await agency.all('alerts'))
        .filter(({ status }) => status === 'open')
        .flatMap(({ flags }) => flags)
        .sort(),

    decide: (collection, id, decision, reason) =>
      agency.asOf(Date.now(), async (unit) =>
        decideReview(unit, dana, {
          collection,
          id,
          decision,
          reason,
          seenAt: (await unit.get(collection, id)).updatedAt,
        }),
      ),
  };
}
