import { doc, serverTimestamp, setDoc, Timestamp } from 'firebase/firestore/lite';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { HOUR } from '#domain/calendar/days.js';
import { limits } from '#domain/records/limits.js';
import { newRecord } from '#domain/records/new-record.js';
import { randomId } from '#functions/records/stored.js';
import { assembleCast, untilJudged } from '#tests/support/cast.js';

const DENIED = { code: 'permission-denied' };
const FIELDS = { notes: { text: 'Park walk' }, goalTrials: { goalId: 'hers', result: 'success', at: Date.now() } };

let stage;

function write(entity, record, changes) {
  const ref = doc(stage.cast.owner.firestore, 'agencies', stage.agency.id, entity, record.id);
  const data = { ...record, rev: randomId(), receivedAt: serverTimestamp(), ...changes };

  return untilJudged(() => setDoc(ref, data, { merge: true }));
}

const valid = (entity) =>
  newRecord(
    entity,
    { clientId: stage.client.id, ...FIELDS[entity] },
    { id: randomId(), author: stage.cast.owner.user, at: Date.now(), timezone: 'UTC' },
  );

beforeAll(async () => {
  stage = await assembleCast();
  await stage.agency.add('goals', { id: 'hers', title: 'Walks', targetRate: 80 });
  await stage.agency.add('clients', { id: 'archived', archived: true });
  await stage.agency.add('clients', { id: 'second' });
  await stage.agency.add('goals', { id: 'his', title: 'Cooks', targetRate: 80 });
});

afterAll(() => stage.close());

test('a note may be as long as the limits allow', async () => {
  const longest = { text: '語'.repeat(limits.longText), category: 'é'.repeat(limits.shortText) };

  await expect(write('notes', valid('notes'), longest)).resolves.toBeUndefined();
});

test.for([
  ['text past the limit', 'notes', { text: 'a'.repeat(limits.longText + 1) }],
  ['a category past the limit', 'notes', { category: 'a'.repeat(limits.shortText + 1) }],
  ['no text', 'notes', { text: '' }],
  ["a colleague's name", 'notes', { authorName: 'James Okafor' }],
  ['another agency', 'notes', { agencyId: 'another' }],
  ['another id', 'notes', { id: 'another' }],
  ['its own receipt time', 'notes', { receivedAt: Timestamp.fromMillis(1) }],
  ["a field of the server's", 'notes', { flags: [] }],
  ['no real day', 'notes', { day: '2026-13-01' }],
  ['a day that is not that of its time', 'notes', { day: '2020-01-01' }],
  ['a day that is not that of its trial', 'goalTrials', { at: 1 }],
  ['a history of its own', 'notes', { history: [] }],
  ['a time in the future', 'notes', { createdAt: Date.now() + HOUR }],
  ['an archived client', 'notes', { clientId: 'archived' }],
  ["another client's goal", 'goalTrials', { goalId: 'his' }],
  ['a goal that does not exist', 'goalTrials', { goalId: 'gone' }],
  ['an unknown result', 'goalTrials', { result: 'nearly' }],
])('a new record with %s is denied', async ([, entity, fault]) => {
  const record = valid(entity);

  await expect(write(entity, record, fault)).rejects.toMatchObject(DENIED);
  await expect(write(entity, record)).resolves.toBeUndefined();
});

test.for(['00:00+14:00', '23:59-12:00'])('a note may be written at %s on its day', async (time) => {
  const createdAt = Date.parse(`2024-02-29T${time}`);

  await expect(write('notes', valid('notes'), { createdAt, day: '2024-02-29' })).resolves.toBeUndefined();
});

test.for([
  ['notes', { text: 'Edited' }],
  ['notes', { text: 'Edited', history: [{ before: { text: 'Invented' } }] }],
  ['notes', { deleted: true }],
  ['goalTrials', { result: 'fail' }],
  ['goalTrials', { deleted: true }],
])('not even its author changes a record in %s with %j, which would bypass its history', async ([entity, change]) => {
  const record = valid(entity);

  await write(entity, record);

  await expect(write(entity, record, { ...change, updatedAt: record.updatedAt + 1 })).rejects.toMatchObject(DENIED);
});
