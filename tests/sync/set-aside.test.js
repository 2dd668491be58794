import { expect, test } from 'vitest';

import { HOUR } from '#domain/calendar/days.js';
import { standingOf } from '#domain/standing/standing.js';
import { conflictReadersStep } from '#functions/upgrade/conflict-readers.js';
import { readOwnWork } from '#src/standing/own-work.js';

import { offlineWork } from './rig/offline-work.js';
import { clockOut } from './rig/samples.js';

const BY_SUPERVISOR = { reason: 'From the paper sheet' };
const VOID = { voided: true, voidReason: 'Wrong client' };

test.for([
  [{ notes: 'With food' }, []],
  [{ notes: 'With food', painScale: 2 }, [['conflict']]],
])('an edit of the notes that crosses %o leaves %o in Review', async ([crossing, flags]) => {
  const { world, maria, dana, sent, offline, reviewFlags } = await offlineWork();
  const dose = await sent(maria, 'medAdmins');

  await offline(maria, async () => {
    await maria.edit('medAdmins', dose, { notes: 'With food' });
    await dana.edit('medAdmins', dose, crossing, BY_SUPERVISOR);
  });

  expect(await reviewFlags()).toEqual(flags);
  expect(await world.get('medAdmins', dose.id)).toMatchObject({ ...crossing, history: [{ after: crossing }] });
  expect(maria.unsent()).toEqual([]);
});

test.for([
  [{ doseGiven: 5, notes: 'Half' }, { doseGiven: 7 }, []],
  [VOID, { reaction: 'Hives' }, ['reaction']],
])('locked edits %o and %o with a sync between them are one item', async ([first, second, flags]) => {
  const { world, maria, sent, settle, inReview } = await offlineWork();
  const dose = await sent(maria, 'medAdmins');

  await world.time.pass(25 * HOUR);

  for (const changes of [first, second]) {
    await maria.edit('medAdmins', dose, changes);
    await settle();
  }

  expect(await inReview()).toMatchObject([{ cause: 'locked', changes: { ...first, ...second }, flags }]);
});

test.for([
  ['medAdmins', VOID],
  ['omissions', VOID],
  ['notes', { deleted: true }],
])('withdrawing one of her %s that was turned down makes no second item', async ([entity, withdrawal]) => {
  const { world, maria, record, settle, offline, inReview, decide } = await offlineWork();
  let made;

  await offline(maria, async () => {
    made = await record(maria, entity);
    await world.changeMember(world.staff.maria, { active: false });
  });
  await decide((await inReview())[0], 'keep');
  await world.changeMember(world.staff.maria, { active: true });
  await maria.edit(entity, made, withdrawal);
  await settle();

  expect(await world.all('conflicts')).toMatchObject([{ status: 'closed', changes: withdrawal }]);
  expect([await inReview(), maria.unsent()]).toEqual([[], []]);
});

test("a reactivated worker's note waits with the visit that is still held, and is stored on its day", async () => {
  const { world, maria, record, settle, offline, inReview, decide } = await offlineWork();
  let visit;

  await offline(maria, async () => {
    visit = await record(maria, 'visits');
    await world.changeMember(world.staff.maria, { active: false });
  });
  await world.changeMember(world.staff.maria, { active: true });
  await record(maria, 'waiverNotes', { visitId: visit.id, day: '2026-01-01' });
  await settle();

  const [note, parent] = await inReview();

  expect([note, maria.unsent()]).toMatchObject([{ entity: 'waiverNotes', cause: 'parentHeld' }, []]);
  await decide(parent, 'apply');
  await decide(note, 'apply');
  expect(await world.all('waiverNotes')).toMatchObject([{ visitId: visit.id, day: visit.day }]);
});

test("a demoted supervisor no longer reads her conflict on a colleague's visit, which stays in Review", async () => {
  const { world, maria, dana, sent, settle, offline, inReview } = await offlineWork();
  const visit = await sent(maria, 'visits');

  await offline(dana, async () => {
    await dana.edit('visits', visit, { deleted: true }, BY_SUPERVISOR);
    await maria.edit('visits', visit, clockOut(maria.now()));
  });
  expect(await dana.read('conflicts')).toMatchObject([{ record: { inLat: visit.inLat } }]);
  await world.changeMember(world.staff.dana, { role: 'caregiver', programIds: ['north'] });
  await settle();

  for (const phone of [dana, await world.phoneOf('dana')])
    expect(JSON.stringify(await phone.stored())).not.toContain('inLat');

  const [item] = await inReview();

  // As format 1 left it after a demotion.
  await world.transact((unit) =>
    conflictReadersStep.upgrade(unit, unit.put('conflicts', { ...item, userIds: [dana.userId] })),
  );
  expect(await inReview()).toMatchObject([{ changes: { deleted: true }, userIds: [] }]);
});

test.for(['first', 'last'])(
  'a supervisor whose value lost a crossing is told, when her edit arrives %s',
  async (turn) => {
    const { world, dana, settle, offline } = await offlineWork();
    const priya = await world.phoneOf('priya');
    const client = await world.get('clients', 'eleanor');

    await offline(turn === 'last' ? dana : priya, async () => {
      await dana.edit('clients', client, { lastName: 'Vaughn', gender: 'Female', allergies: ['Latex'] });
      await settle();
      await priya.edit('clients', client, { lastName: 'Vaughan', gender: 'Female', allergies: ['Sulfa'] });
    });

    const work = await dana.dispatch(readOwnWork());

    expect(work.unseen.map(({ kind, by, changes }) => [kind, by.authorName, changes])).toEqual([
      ['replaced', 'priya', { lastName: 'Vaughn' }],
    ]);
    expect(standingOf(client, work).state).toBe('turnedDown');
    expect((await priya.dispatch(readOwnWork())).unseen).toEqual([]);
  },
);
