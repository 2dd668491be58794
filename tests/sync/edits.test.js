import { beforeEach, expect, test } from 'vitest';

import { HOUR, MINUTE } from '#domain/calendar/days.js';
import { correction } from '#domain/visits/corrections.js';

import { clockOut } from './rig/samples.js';
import { createWorld } from './rig/world.js';

const TEXT_FIELDS = [
  ['notes', 'text'],
  ['incidents', 'behavior'],
  ['medAdmins', 'notes'],
];

let world, maria, dana, priya;

const settle = () => world.time.pass(MINUTE);
const editFirst = async (phone, entity, ...edit) =>
  phone.edit(entity, (await phone.read(entity, { clientId: 'eleanor' }))[0], ...edit);

async function sent(entity) {
  const record = await maria.create(entity, world.sample(entity, 'eleanor'));

  await settle();

  return record;
}

function correct(phone, start) {
  const request = { userId: phone.userId, reason: 'Came early' };

  return editFirst(phone, 'visits', correction({ start, end: start + HOUR }, request), request);
}

// The first phone is offline while `cross` runs, and sends last.
async function crossing(phone, cross) {
  phone.set({ airplane: true });
  await cross();
  await settle();
  phone.set({ airplane: false });
  await settle();
}

beforeEach(async () => {
  world = await createWorld();
  maria = await world.phoneOf('maria');
  dana = await world.phoneOf('dana');
  priya = await world.phoneOf('priya');
  for (const phone of [dana, priya]) phone.show('visits', {});
});

test.for(TEXT_FIELDS)(
  'an edit during a push is not hidden by its answer, and follows it (%s)',
  async ([entity, field]) => {
    maria.faults.commitLagMs = 10_000;

    const record = await maria.create(entity, world.sample(entity, 'eleanor'));

    await world.time.pass(5000);
    await maria.edit(entity, record, { [field]: 'Edited' });
    await world.time.pass(10_000);

    expect(await world.all(entity)).toMatchObject([{ rev: record.rev }]);
    expect(await maria.read(entity)).toMatchObject([{ [field]: 'Edited', sync: 'pending' }]);

    await settle();

    expect(await world.all(entity)).toMatchObject([{ [field]: 'Edited' }]);
    expect(await world.all('conflicts')).toEqual([]);
  },
);

test.for(TEXT_FIELDS)("a newer app's field survives an edit by this one (%s)", async ([entity, field]) => {
  const { id } = await sent(entity);

  await world.transact(async (unit) => unit.put(entity, { ...(await unit.get(entity, id)), mood: { score: 4 } }));
  await settle();
  await editFirst(maria, entity, { [field]: 'Edited' });
  await settle();

  expect(await world.all(entity)).toMatchObject([{ [field]: 'Edited', mood: { score: 4 } }]);
  expect(await maria.read(entity)).toEqual(await world.all(entity));
});

test.for(TEXT_FIELDS)(
  'an edit wins over the copy it was made on, with the clock hours behind (%s)',
  async ([entity, field]) => {
    await sent(entity);
    maria.set({ clockOffsetMs: -9 * HOUR });
    await editFirst(maria, entity, { [field]: 'Edited' });
    await settle();

    expect(await world.all(entity)).toMatchObject([{ [field]: 'Edited' }]);
  },
);

test("a clock-out that loses to a supervisor's edit leaves the worker free to clock in", async () => {
  const visit = await sent('visits');
  const punch = clockOut(maria.now());

  await crossing(maria, () => editFirst(maria, 'visits', punch).then(() => correct(dana, visit.inAt - HOUR)));

  expect(await maria.read('conflicts')).toMatchObject([{ kind: 'conflict', changes: punch }]);
  expect(await maria.read('visits', { current: true })).toEqual([]);

  const next = await sent('visits');

  expect(await dana.read('visits', { current: true })).toMatchObject([{ id: next.id }]);
  expect((await world.get('visits', next.id)).flags).toBeUndefined();
});

test("a second correction that crosses a colleague's is a conflict, not a refusal", async () => {
  const inAt = Math.floor((await sent('visits')).inAt / MINUTE) * MINUTE;

  await correct(priya, inAt - MINUTE);
  await settle();
  await crossing(priya, () => correct(priya, inAt - 2 * MINUTE).then(() => correct(dana, inAt - 3 * MINUTE)));

  expect(await world.all('visits')).toMatchObject([{ correctedInAt: inAt - 3 * MINUTE }]);
  expect(await world.all('conflicts')).toMatchObject([{ changes: { correctedInAt: inAt - 2 * MINUTE } }]);
});

test('supervisors who change different fields of a client both win, and on the same field the later one does', async () => {
  await crossing(priya, async () => {
    await editFirst(priya, 'clients', { firstName: 'Nora', gender: 'female' });
    await editFirst(dana, 'clients', { firstName: 'Ellie' });
  });

  expect(await world.get('clients', 'eleanor')).toMatchObject({ firstName: 'Ellie', gender: 'female' });
});

test('allergies that two supervisors add are both kept, also behind another edit that was merged', async () => {
  await crossing(priya, async () => {
    await editFirst(dana, 'clients', { allergies: ['Penicillin'] });
    await editFirst(priya, 'clients', { firstName: 'Nora' });
    await editFirst(priya, 'clients', { allergies: ['Latex'] });
  });

  expect(await world.get('clients', 'eleanor')).toMatchObject({
    firstName: 'Nora',
    allergies: ['Penicillin', 'Latex'],
  });
  expect(await world.all('conflicts')).toEqual([]);
});

test('removing one allergy offline removes no other', async () => {
  await editFirst(dana, 'clients', { allergies: ['Latex'] });
  await settle();
  await crossing(priya, async () => {
    await editFirst(dana, 'clients', { allergies: ['Latex', 'Penicillin'] });
    await editFirst(priya, 'clients', { allergies: [] });
  });

  expect(await maria.read('clients', { clientId: 'eleanor' })).toMatchObject([{ allergies: ['Penicillin'] }]);
});

test('an edit that arrives over a day after its dose is held, and the dose stands', async () => {
  await sent('medAdmins');
  await crossing(maria, () => editFirst(maria, 'medAdmins', { doseGiven: 5 }).then(() => world.time.pass(25 * HOUR)));

  expect(await maria.read('medAdmins')).toMatchObject([{ doseGiven: 10 }]);
  expect(await maria.read('conflicts')).toMatchObject([{ kind: 'held', cause: 'locked', changes: { doseGiven: 5 } }]);
});
