import keyBy from 'lodash/keyBy.js';
import { expect, test } from 'vitest';

import { DAY, HOUR, MINUTE } from '#domain/calendar/days.js';

import { offlineWork } from './rig/offline-work.js';
import { clockOut } from './rig/samples.js';

const LOSSES = {
  'is taken off the program': ['maria', (world) => world.changeMember(world.staff.maria, { programIds: [] })],
  'is demoted': ['dana', (world) => world.changeMember(world.staff.dana, { role: 'caregiver' })],
  'sees the client leave her program': [
    'maria',
    async (world) =>
      (await world.phoneOf('priya')).edit('clients', await world.get('clients', 'eleanor'), { programIds: ['south'] }),
  ],
};

// Maria makes five records and edits each, and is deactivated before her phone sends any of it.
async function sendLastWork({ world, maria, record, offline }) {
  await offline(maria, async () => {
    const visit = await record(maria, 'visits');
    const edits = [
      ['medAdmins', {}, { voided: true, voidReason: 'Wrong client' }],
      ['incidents', {}, { injury: true }],
      ['notes', {}, { text: 'Lake walk' }],
      ['waiverNotes', { visitId: visit.id }, { units: 2 }],
    ];

    for (const [entity, fields, changes] of edits)
      await maria.edit(entity, await record(maria, entity, fields), changes);
    await world.time.pass(HOUR);
    await maria.edit('visits', visit, clockOut(maria.now()));
    await world.changeMember(world.staff.maria, { active: false });
  });
  await world.time.pass(15 * MINUTE);
}

test.for([0, 1])(
  "a deactivated worker's five records are five items in their final state (%i answers lost)",
  async (lost) => {
    const stage = await offlineWork();
    const james = await stage.world.phoneOf('james');
    let pushes = 0;

    stage.maria.onRequest = (kind, name, data) =>
      (stage.maria.faults.lostAnswers = Number(data?.items?.length > 0 && (pushes += 1) <= lost));
    await sendLastWork(stage);

    const items = await stage.inReview();

    expect(items).toHaveLength(5);
    expect(items[0]).toMatchObject({ entity: 'incidents', flags: ['injury'] });
    expect(keyBy(items, 'entity')).toMatchObject({
      visits: { changes: { status: 'closed', outAt: expect.any(Number) } },
      medAdmins: { record: { voided: true } },
      notes: { changes: { text: 'Lake walk' } },
      waiverNotes: { changes: { units: 2 } },
    });
    expect(await james.read('medAdmins')).toMatchObject([{ held: true, voided: true }]);
    expect([pushes, stage.maria.unsent()]).toEqual([lost + 1, []]);
  },
);

test('a long backlog of last work that is sent twice is one item a record', async () => {
  const { world, maria, record, offline, inReview } = await offlineWork();
  let pushes = 0;

  maria.onRequest = (kind, name, data) =>
    (maria.faults.lostAnswers = Number(data?.items?.length > 0 && (pushes += 1) === 1));
  await offline(maria, async () => {
    for (let i = 0; i < 40; i += 1) await maria.edit('notes', await record(maria, 'notes'), { text: 'Lake walk' });
    await world.changeMember(world.staff.maria, { active: false });
  });

  expect((await inReview()).map(({ changes }) => changes.text)).toEqual(Array(40).fill('Lake walk'));
  expect([pushes, maria.unsent()]).toEqual([2, []]);
});

test('accepting each of those items stores its record whole', async () => {
  const stage = await offlineWork();

  await sendLastWork(stage);

  const { visits, ...others } = keyBy(await stage.inReview(), 'entity');

  for (const item of [visits, ...Object.values(others)]) await stage.decide(item, 'apply');

  expect(await stage.world.everything()).toMatchObject({
    visits: [{ status: 'closed', outAt: expect.any(Number) }],
    medAdmins: [{ held: false, voided: true }],
    incidents: [{ injury: true }],
    notes: [{ text: 'Lake walk' }],
    waiverNotes: [{ units: 2 }],
  });
  expect(await stage.inReview()).toEqual([]);
});

test('a held dose with a reaction is one urgent item', async () => {
  const { world, maria, record, offline, reviewFlags } = await offlineWork();

  await offline(maria, async () => {
    await maria.edit('medAdmins', await record(maria, 'medAdmins'), { reaction: 'Hives' });
    await world.changeMember(world.staff.maria, { active: false });
  });

  expect(await reviewFlags()).toEqual([['reaction', 'held']]);
});

test('an edit does not bring back a record that a supervisor has turned down', async () => {
  const { world, maria, record, settle, offline, inReview, decide } = await offlineWork();
  let incident;

  await offline(maria, async () => {
    incident = await record(maria, 'incidents');
    await world.changeMember(world.staff.maria, { active: false });
  });
  await decide((await inReview())[0], 'keep');
  await world.changeMember(world.staff.maria, { active: true });
  await maria.edit('incidents', incident, { injury: true });
  await settle();

  expect(await world.all('incidents')).toEqual([]);
  expect(await inReview()).toMatchObject([{ flags: ['injury'], changes: { id: incident.id } }]);
});

test.for(Object.keys(LOSSES))('when a worker %s, her work is accepted for 45 days and then held', async (loss) => {
  const stage = await offlineWork();
  const { world, record, offline } = stage;
  const [name, lose] = LOSSES[loss];
  const phone = stage[name];

  await offline(phone, () => record(phone, 'incidents', { type: 'first' }).then(() => lose(world)), 44 * DAY);
  await offline(phone, () => record(phone, 'incidents', { type: 'second' }), 2 * DAY);

  expect(await world.all('incidents')).toMatchObject([{ type: 'first', flags: ['notAssigned'] }]);
  expect(await world.all('conflicts')).toMatchObject([{ cause: 'unassigned', changes: { type: 'second' } }]);
});

test.for(Object.keys(LOSSES))('when a worker %s, her absence for the client waits at once', async (loss) => {
  const stage = await offlineWork();
  const [name, lose] = LOSSES[loss];

  await stage.offline(stage[name], () => stage.record(stage[name], 'holds').then(() => lose(stage.world)));

  expect(await stage.world.all('holds')).toEqual([]);
  expect(await stage.inReview()).toMatchObject([{ entity: 'holds', cause: 'unassigned' }]);
});

test('no conflict shows a former assignee what others wrote after she lost the client', async () => {
  const { world, maria, dana, sent, settle } = await offlineWork();
  const dose = await sent(maria, 'medAdmins');

  await world.changeMember(world.staff.maria, { programIds: [] });
  await sent(await world.phoneOf('james'), 'medAdmins', { notes: 'Private: a new diagnosis' });
  await dana.edit('medAdmins', dose, { notes: 'Private: the family complained' }, { reason: 'A call' });
  await settle();
  await maria.edit('medAdmins', dose, { painScale: 3 });
  await settle();

  expect((await world.all('conflicts')).map(({ kind }) => kind).sort()).toEqual(['conflict', 'doubleDose']);
  expect(await maria.read('conflicts')).toMatchObject([{ changes: { painScale: 3 } }]);
  expect(JSON.stringify(await maria.stored())).not.toContain('Private');
});

test.for([
  ['gets the client back', { programIds: ['north'] }],
  ['becomes a supervisor', { role: 'supervisor' }],
])('a double dose that was settled while a worker was off its client is not open once she %s', async ([, changes]) => {
  const { world, maria, dana, sent, settle, inReview, decide } = await offlineWork();
  const dose = await sent(maria, 'medAdmins');
  const openOnHerPhone = () => maria.read('conflicts', { current: true });

  await sent(await world.phoneOf('james'), 'medAdmins');
  await maria.syncNow();
  expect(await openOnHerPhone()).toMatchObject([{ kind: 'doubleDose' }]);

  await world.changeMember(world.staff.maria, { programIds: [] });
  await settle();
  await dana.edit('medAdmins', dose, { notes: 'The family called' }, { reason: 'A call' });
  await settle();
  await decide(
    (await inReview()).find(({ kind }) => kind === 'doubleDose'),
    'acknowledge',
  );
  await world.time.pass(HOUR);
  await world.changeMember(world.staff.maria, changes);
  await settle();

  expect(await openOnHerPhone()).toEqual([]);
  expect((await maria.read('conflicts')).filter(({ status }) => status === 'open')).toEqual([]);
});
