import { expect, test } from 'vitest';

import { DAY, HOUR, MINUTE } from '#domain/calendar/days.js';
import { limits } from '#domain/records/limits.js';

import { offlineWork } from './rig/offline-work.js';

test.for([
  ['void', { voided: true, voidReason: 'Wrong client' }, []],
  ['reaction', { reaction: 'Hives' }, [['reaction']]],
])('a %s made a minute after its dose counts when both arrive 25 hours later', async ([, changes, flags]) => {
  const { world, maria, dana, record, offline, reviewFlags } = await offlineWork();
  const giveAndChange = async () => {
    const dose = await record(maria, 'medAdmins');

    await world.time.pass(MINUTE);
    await maria.edit('medAdmins', dose, changes);
  };

  dana.show('medAdmins', {});
  await offline(maria, giveAndChange, 25 * HOUR);

  for (const phone of [maria, dana]) expect(await phone.read('medAdmins')).toMatchObject([changes]);
  expect(await reviewFlags()).toEqual(flags);
});

test('an unsent waiver note takes its edit, also when the edit goes in a later batch', async () => {
  const { world, maria, record, sent, offline } = await offlineWork();
  const visit = await sent(maria, 'visits');

  await offline(maria, async () => {
    const note = await record(maria, 'waiverNotes', { visitId: visit.id, units: 2 });

    for (let i = 0; i < limits.itemsPerPush; i += 1) await record(maria, 'incidents');
    await world.time.pass(2 * DAY);
    await maria.restart();
    await maria.edit('waiverNotes', note, { units: 4 });
  });

  expect(await world.all('waiverNotes')).toMatchObject([{ units: 4 }]);
  expect(await world.all('conflicts')).toEqual([]);
});

test('a waiver note whose answer was lost takes an edit, and one that is known as sent does not', async () => {
  const { world, maria, record, sent, settle } = await offlineWork();
  const visit = await sent(maria, 'visits');

  maria.onRequest = (kind) => (maria.faults.lostAnswers = Number(kind === 'call'));

  const note = await record(maria, 'waiverNotes', { visitId: visit.id, units: 2 });

  await settle();

  expect(await world.all('waiverNotes')).toMatchObject([{ units: 2 }]);

  await maria.edit('waiverNotes', note, { units: 4 });
  maria.onRequest = () => (maria.faults.lostAnswers = 0);
  await maria.syncNow();
  await maria.edit('waiverNotes', (await maria.read('waiverNotes'))[0], { units: 6 });
  await settle();

  expect(await world.all('waiverNotes')).toMatchObject([{ units: 4 }]);
  expect(await world.all('conflicts')).toMatchObject([{ cause: 'locked', changes: { units: 6 } }]);
});

test("an author's offline edit leaves a supervisor's injury and notes standing", async () => {
  const { world, maria, dana, sent, settle, offline, reviewFlags } = await offlineWork();
  const incident = await sent(maria, 'incidents');

  await offline(maria, async () => {
    await dana.edit('incidents', incident, { injury: true, notes: 'Bruised hip' }, { reason: 'The nurse called' });
    await settle();
    await maria.edit('incidents', incident, { behavior: 'Slipped in the hall' });
  });

  const [merged] = await maria.read('incidents');

  expect(merged).toMatchObject({ injury: true, notes: 'Bruised hip', behavior: 'Slipped in the hall' });
  expect(merged.history.map(({ authorName, after }) => [authorName, after])).toEqual([
    ['dana', { injury: true, notes: 'Bruised hip' }],
    ['maria', { behavior: 'Slipped in the hall' }],
  ]);
  expect(await world.all('incidents')).toEqual([merged]);
  expect(await reviewFlags()).toEqual([['injury']]);
});

test("one person's two phones change a note's text and its category, and both stand", async () => {
  const { world, maria, sent, settle, offline } = await offlineWork();
  const tablet = await world.phoneOf('maria');
  const note = await sent(maria, 'notes');

  await offline(maria, async () => {
    await tablet.edit('notes', note, { text: 'Lake walk' });
    await settle();
    await maria.edit('notes', note, { category: 'Outing' });
  });

  expect(await tablet.read('notes')).toMatchObject([{ text: 'Lake walk', category: 'Outing' }]);
});

test("a note's history has each earlier text, also one that a later edit replaced before it arrived", async () => {
  const { world, maria, sent, settle, offline } = await offlineWork();
  const tablet = await world.phoneOf('maria');
  const note = await sent(maria, 'notes');

  await offline(maria, async () => {
    await maria.edit('notes', note, { text: 'River walk' });
    await settle();
    await tablet.edit('notes', note, { text: 'Lake walk' });
  });

  expect(await maria.read('notes')).toMatchObject([
    { text: 'Lake walk', history: [{ before: { text: 'Park walk' } }, { superseded: { text: 'River walk' } }] },
  ]);
});

test('a note that is edited and removed before it is sent keeps its first text, and is audited', async () => {
  const { world, maria, record, offline } = await offlineWork();

  await offline(maria, async () => {
    const edited = await maria.edit('notes', await record(maria, 'notes'), { text: 'Lake walk' });

    await maria.edit('notes', edited, { deleted: true });
  });

  expect(await world.all('notes')).toMatchObject([
    { deleted: true, history: [{ before: { text: 'Park walk' } }, { after: { deleted: true } }] },
  ]);
  expect((await world.all('audit')).filter(({ entity }) => entity === 'notes')).toHaveLength(2);
});
