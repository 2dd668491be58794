import times from 'lodash/times.js';
import { beforeEach, expect, test, vi } from 'vitest';

import { DAY, MINUTE } from '#domain/calendar/days.js';
import { limits } from '#domain/records/limits.js';
import { keepDraft } from '#src/store/drafts.js';

import { createWorld } from './rig/world.js';
import { checkPhone } from './simulation/check-phone.js';

let world, phone;

const record = (entity) => phone.create(entity, world.sample(entity, 'eleanor'));
const database = (name) => phone.disk.contents.databases[`${name}-${phone.userId}`];
const keysOf = (name, prefix) => Object.keys(database(name)).filter((key) => key.startsWith(prefix));
const damage = (name, key) => (database(name)[key] = database(name)[key].slice(0, -5));

async function addLongNotes(count) {
  const note = (number) => ({ clientId: 'eleanor', text: `${number}`.padEnd(limits.longText, '語') });

  await world.add(times(count, (number) => ['notes', note(number)]));
  await world.time.pass(DAY);
  await phone.syncNow();
}

beforeEach(async () => {
  world = await createWorld();
  phone = await world.phoneOf('maria');
});

test('a failed storage write is never shown as saved, and never sent', async () => {
  phone.faults.fullDisk = true;

  await expect(record('medAdmins')).rejects.toMatchObject({ code: 'disk-full' });
  expect(await phone.read('medAdmins')).toEqual([]);
  expect(phone.status().pendingCount).toBe(0);

  phone.faults.fullDisk = false;

  const again = await record('medAdmins');

  await phone.restart();
  await world.time.pass(MINUTE);

  expect(await world.all('medAdmins')).toMatchObject([{ id: again.id }]);
});

test.for([1, 2, 3].flatMap((write) => [false, true].map((lands) => [write, lands])))(
  'a kill at write %i after a save (written: %s) neither hides, loses nor doubles it',
  async ([writesUntilKill, lastWriteLands]) => {
    const { id } = await record('medAdmins');

    Object.assign(phone.faults, { writesUntilKill, lastWriteLands });
    await world.time.passUntil(() => !phone.isOpen(), MINUTE);
    await phone.restart();

    expect(await phone.read('medAdmins')).toMatchObject([{ id }]);

    await world.time.pass(MINUTE);

    expect(await world.all('medAdmins')).toMatchObject([{ id }]);
    expect(await world.all('conflicts')).toEqual([]);
    expect(await checkPhone(world, phone)).toEqual([]);
  },
);

test('a bucket that outgrows one value is split far below 2 MB, and reads back whole', async () => {
  await addLongNotes(150);
  phone.set({ airplane: true });
  await phone.restart();

  const sizes = keysOf('records', 'notes/').map(
    (key) => Buffer.from(database('records')[key]).toString('base64').length,
  );

  expect(sizes.length).toBeGreaterThan(4);
  expect(Math.max(...sizes)).toBeLessThan(1_000_000);
  expect(await phone.read('notes')).toHaveLength(150);
});

test.for([
  ['bucket', () => keysOf('records', 'notes/')[0]],
  ['part of a split bucket', () => keysOf('records', 'notes/').at(-1)],
  ['cursor', () => 'progress/cursors'],
])('a damaged %s loses no unsent work, and is pulled again', async ([, key]) => {
  await addLongNotes(40);
  phone.set({ airplane: true });

  const edited = await phone.edit('incidents', await record('incidents'), { intensity: 5 });
  const unsent = await record('notes');

  damage('records', key());
  await phone.restart();

  expect(await phone.read('notes')).toEqual([unsent]);
  expect(await phone.read('incidents')).toEqual([edited]);
  expect(phone.isComplete('notes')).toBe(false);

  phone.set({ airplane: false });
  await world.time.pass(MINUTE);

  expect(await phone.read('notes')).toHaveLength(41);
  expect(await checkPhone(world, phone)).toEqual([]);
});

test('a damaged outbox item is counted, not passed over, and the others are sent', async () => {
  phone.set({ airplane: true });
  await record('notes');
  await record('notes');
  damage('journal', keysOf('journal', 'item/')[0]);
  await phone.restart();
  phone.set({ airplane: false });
  await world.time.pass(MINUTE);

  expect(await world.all('notes')).toHaveLength(1);
  expect(phone.status()).toMatchObject({ pendingCount: 1, unreadableCount: 1 });
});

test.for([
  ['fails', () => Promise.reject(new Error('The keychain is locked')), 'key-unreadable'],
  ['finds nothing', async () => null, 'key-missing'],
])('a key read that %s makes no new key, and the work opens once the key is back', async ([, read, code]) => {
  phone.set({ airplane: true });

  const dose = await record('medAdmins');
  const before = structuredClone(phone.disk.contents);

  vi.spyOn(phone.disk.secrets, 'get').mockImplementationOnce(read);

  await expect(phone.restart()).rejects.toMatchObject({ code });
  expect(phone.disk.contents).toEqual(before);

  await phone.restart();

  expect(await phone.read('medAdmins')).toEqual([dose]);
});

test.for(times(12, (step) => step * 900))(
  'a wipe %i ms into a sync leaves nothing, whatever answers come later',
  async (ms) => {
    phone.set({ airplane: true });
    await record('medAdmins');
    await record('notes');
    await phone.dispatch(keepDraft('note', { text: 'Half a thought' }));
    await world.changeMember(world.staff.maria, { programIds: ['south'] });
    phone.set({ airplane: false });
    await world.time.pass(ms);
    await phone.signOut();
    phone.onRequest = vi.fn();
    await world.time.pass(30 * MINUTE);

    expect(Object.values(phone.disk.contents.databases).flatMap(Object.keys)).toEqual([]);
    expect(phone.disk.contents.secrets).toEqual({});
    expect(phone.onRequest).not.toHaveBeenCalled();
    expect(phone.crashes).toEqual([]);
  },
);
