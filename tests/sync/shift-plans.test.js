import { describe, expect, test } from 'vitest';

import { addDays, DAY, daysBetween, HOUR, MINUTE } from '#domain/calendar/days.js';
import { changeTo, workerTerms } from '#domain/shifts/shift-changes.js';
import { shiftsBetween } from '#domain/shifts/shifts.js';
import { savePlans, undoPlan } from '#src/shifts/plan-thunks.js';
import { plansToSave } from '#src/shifts/shift-form.js';

import { samples } from './rig/samples.js';
import { createWorld } from './rig/world.js';

// It is 7:00. Maria has a shift with Eleanor from 9:00 to 13:00 each day. Days are numbered from today.
async function planned(fields, prepare) {
  const world = await createWorld();
  const first = world.today();

  await prepare?.(world);

  const [dana, maria] = [await world.phoneOf('dana'), await world.phoneOf('maria')];
  const settle = () => world.time.pass(MINUTE);
  const plansOn = (phone) => phone.read('shiftPlans', { current: true });
  const shiftsOn = async (phone) =>
    shiftsBetween(await plansOn(phone), { from: first, to: addDays(first, 2) }, world.server.agency.timezone);

  await dana.create('shiftPlans', {
    ...world.sample('shiftPlans', 'eleanor'),
    ...workerTerms(world.staff.maria),
    ...fields,
  });
  await settle();

  return {
    ...{ world, dana, maria, settle, plansOn, shiftsOn },
    workersOn: async (phone) =>
      (await shiftsOn(phone)).map(({ workerId, cancelled }) =>
        cancelled ? 'cancelled' : (workerId?.split('-').at(-1) ?? null),
      ),
    inReview: async () =>
      (await world.all('alerts')).filter(({ status }) => status === 'open').flatMap(({ flags }) => flags),

    async change(phone, number, terms, andLater) {
      const shift = (await shiftsOn(phone))[number];

      return phone.create('shiftPlans', changeTo(shift, terms, { plans: await plansOn(phone), andLater }));
    },

    async edit(entity, id, changes) {
      await dana.edit(
        entity,
        (await dana.read(entity)).find((record) => record.id === id),
        changes,
      );
      await settle();
    },
  };
}

test('a change that was made offline leaves the shifts that have passed, and Review says so', async () => {
  const { world, dana, maria, settle, change, workersOn, inReview, plansOn } = await planned();

  dana.set({ airplane: true });
  await change(dana, 0, workerTerms(world.staff.james), true);
  expect(await workersOn(dana)).toEqual(['james', 'james', 'james']);
  await world.time.pass(DAY + 3 * HOUR);
  dana.set({ airplane: false });
  await settle();

  for (const phone of [dana, maria]) expect(await workersOn(phone)).toEqual(['maria', 'maria', 'james']);
  expect(await inReview()).toEqual(['shiftPassed']);
  expect((await plansOn(dana)).find(({ patternId }) => patternId).tooLateFor).toEqual([
    addDays(world.today(), -1),
    world.today(),
  ]);
});

describe('two supervisors who cross', () => {
  async function cross(terms) {
    const stage = await planned();
    const { world, dana, change, settle } = stage;
    const priya = await world.phoneOf('priya');

    priya.set({ airplane: true });
    await change(dana, 1, workerTerms(world.staff.james), true);

    const second = await change(priya, 2, terms);

    await settle();
    priya.set({ airplane: false });
    await settle();

    return { ...stage, priya, second };
  }

  test('both get their way where they changed different things', async () => {
    const { maria, shiftsOn, workersOn, inReview } = await cross({ start: '09:00', end: '10:00' });
    const last = (await shiftsOn(maria))[2];

    expect(await workersOn(maria)).toEqual(['maria', 'james', 'james']);
    expect(last.endAt - last.startAt).toBe(HOUR);
    expect(await inReview()).toEqual([]);
  });

  test('are told in Review where they disagree, until the later change is undone', async () => {
    const { maria, second, edit, workersOn, inReview } = await cross(workerTerms(null));

    expect([await workersOn(maria), await inReview()]).toEqual([['maria', 'james', null], ['shiftCrossed']]);
    await edit('shiftPlans', second.id, { voided: true });
    expect([await workersOn(maria), await inReview()]).toEqual([['maria', 'james', 'james'], []]);
  });
});

describe('a move to another day', () => {
  // Maria has one shift, tomorrow.
  async function movable() {
    const stage = await planned();
    const { world, plansOn, settle } = stage;
    const dayAt = (number) => addDays(world.today(), number);
    const standingOn = async (phone) =>
      shiftsBetween(await plansOn(phone), { from: dayAt(1), to: dayAt(4) }, world.server.agency.timezone).filter(
        ({ cancelled }) => !cancelled,
      );

    await stage.change(stage.dana, 1, { endDate: dayAt(1) }, true);
    await settle();

    async function move(phone, number, seen) {
      const shift = seen ?? (await standingOn(phone))[0];
      const pattern = { ...world.sample('shiftPlans', 'eleanor'), startDate: dayAt(number), endDate: dayAt(number) };

      return phone.dispatch(savePlans(plansToSave(pattern, { shift, plans: await plansOn(phone) })));
    }

    return {
      ...{ ...stage, standingOn, move, priya: await world.phoneOf('priya') },
      days: async () => (await standingOn(stage.maria)).map(({ day }) => daysBetween(world.today(), day)),
    };
  }

  test.each([
    ['two supervisors', ({ world }) => world.phoneOf('priya')],
    ['one supervisor on two devices', ({ world }) => world.phoneOf('dana')],
  ])('by %s at once comes to Review, and undoing one leaves one shift', async (name, secondPhone) => {
    const stage = await movable();
    const { dana, move, settle, days, inReview } = stage;
    const other = await secondPhone(stage);

    await settle();
    other.set({ airplane: true });
    await move(dana, 2);

    const second = await move(other, 3);

    await settle();
    other.set({ airplane: false });
    await settle();
    expect([await days(), await inReview()]).toEqual([[2, 3], ['shiftCrossed']]);
    await other.dispatch(undoPlan(second));
    await settle();
    expect([await days(), await inReview()]).toEqual([[2], []]);
  });

  test('leaves Review when the earlier moves that it crossed are undone', async () => {
    const { world, dana, priya, move, settle, days, inReview } = await movable();
    const phones = [dana, priya, await world.phoneOf('dana')];
    const moves = [];

    await settle();
    for (const phone of phones) phone.set({ airplane: true });

    for (const [index, phone] of phones.entries()) {
      moves.push(await move(phone, index + 2));
      phone.set({ airplane: false });
      await settle();
    }

    expect(await inReview()).toEqual(['shiftCrossed', 'shiftCrossed']);
    await dana.dispatch(undoPlan(moves[0]));
    await settle();
    expect([await days(), await inReview()]).toEqual([[3, 4], ['shiftCrossed']]);
    await priya.dispatch(undoPlan(moves[1]));
    await settle();
    expect([await days(), await inReview()]).toEqual([[4], []]);
  });

  test('is refused once the phone knows that a colleague has moved the shift', async () => {
    const { dana, priya, move, settle, days, standingOn } = await movable();
    const [seen] = await standingOn(dana);

    await settle();
    await move(priya, 2);
    await settle();
    await expect(move(dana, 3, seen)).rejects.toMatchObject({ messageKey: 'shifts:gone' });
    expect(await days()).toEqual([2]);
  });

  test('is undone only after a later move of the same shift', async () => {
    const { dana, priya, move, settle, days, inReview } = await movable();
    const first = await move(dana, 2);

    await settle();

    const second = await move(priya, 3);

    await settle();
    await expect(dana.dispatch(undoPlan(first))).rejects.toMatchObject({ messageKey: 'shifts:undo.changedSince' });
    await dana.dispatch(undoPlan(second));
    await dana.dispatch(undoPlan(first));
    await settle();
    expect([await days(), await inReview()]).toEqual([[1], []]);
  });
});

test('undoing a cancellation brings back only the shifts that are still to come', async () => {
  const { world, dana, maria, change, edit, workersOn, inReview } = await planned();
  const { id } = await change(dana, 0, { cancelled: true }, true);

  await world.time.pass(8 * HOUR);
  await edit('shiftPlans', id, { voided: true });
  expect([await workersOn(maria), await inReview()]).toEqual([['cancelled', 'maria', 'maria'], []]);
});

test.each([
  ['an edit of its times', ({ dana }, plan) => dana.edit('shiftPlans', plan, { start: '06:00' })],
  ['its removal', ({ dana }, plan) => dana.edit('shiftPlans', plan, { deleted: true })],
  ["a caregiver's change", ({ maria, change }) => change(maria, 0, { cancelled: true })],
  ["another client's location", ({ dana, change }) => change(dana, 0, { locationId: 'ruth-home' })],
  ['an unknown worker', ({ dana, change }) => change(dana, 0, { workerId: 'nobody' })],
])('a pattern is not touched by %s', async (name, attempt) => {
  const stage = await planned();
  const before = await stage.world.all('shiftPlans');

  await attempt(stage, before[0]);
  await stage.settle();
  expect(await stage.world.all('shiftPlans')).toEqual(before);
});

test("a worker's phone has no shift of a client whom she does not serve", async () => {
  const { maria, dana, plansOn } = await planned({ clientId: 'ruth', locationId: 'ruth-home', programId: 'south' });

  expect([(await plansOn(dana)).length, (await plansOn(maria)).length]).toEqual([1, 0]);
});

test('a client has no shifts while she is archived', async () => {
  const { world, maria, edit, shiftsOn } = await planned();
  const days = async () => (await shiftsOn(maria)).map(({ day }) => day);
  const all = await days();

  await world.time.pass(8 * HOUR);
  await edit('clients', 'eleanor', { archived: true });
  expect(await days()).toEqual([all[0]]);
  await world.time.pass(DAY);
  await edit('clients', 'eleanor', { archived: false });
  expect(await days()).toEqual([all[0], all[2]]);
});

describe("a house's shifts", () => {
  const house = () =>
    planned({ placeId: 'eleanor-home' }, (world) =>
      world.add([['locations', { ...samples.locations('walter'), id: 'room', placeId: 'eleanor-home' }]]),
    );

  test.each([
    ['is archived', 'clients', 'eleanor', { archived: true }],
    ['leaves the program', 'clients', 'eleanor', { programIds: ['south'] }],
    ['moves out', 'locations', 'eleanor-home', { placeId: 'elsewhere' }],
  ])('go on, with their changes, when the resident whom they name %s', async (name, entity, id, changes) => {
    const { world, dana, maria, change, edit, shiftsOn, workersOn } = await house();
    const priya = await world.phoneOf('priya');
    const ids = (await shiftsOn(maria)).map((shift) => shift.id);

    priya.set({ airplane: true });
    await change(priya, 2, { cancelled: true });
    await change(dana, 1, workerTerms(world.staff.james));
    await edit(entity, id, changes);
    priya.set({ airplane: false });
    await world.time.pass(10 * MINUTE);

    for (const phone of [maria, dana, await world.phoneOf('james')]) {
      expect(await shiftsOn(phone)).toMatchObject(
        ids.map((shiftId) => ({ id: shiftId, clientId: 'walter', locationId: 'room' })),
      );
      expect(await workersOn(phone)).toEqual(['maria', 'james', 'cancelled']);
      expect(await phone.read('shiftPlans')).toMatchObject(Array(3).fill({ clientId: 'walter' }));
    }
  });

  test('leave the phone of a worker who serves only the resident who has moved out', async () => {
    const { world, maria, dana, change, edit, plansOn } = await house();

    await change(dana, 1, workerTerms(null));
    await edit('clients', 'eleanor', { programIds: ['north', 'south'] });
    await edit('clients', 'walter', { programIds: ['north'] });
    await world.changeMember(world.staff.james, { programIds: ['south'] });

    const james = await world.phoneOf('james');

    expect(await plansOn(james)).toHaveLength(2);
    await edit('locations', 'eleanor-home', { placeId: 'elsewhere' });
    for (const phone of [james, maria]) await phone.syncNow();

    expect([await plansOn(james), await james.read('shiftPlans')]).toEqual([[], []]);
    expect(await james.read('shiftPlans', { current: true, mine: true })).toEqual([]);
    expect(await plansOn(maria)).toMatchObject(Array(2).fill({ clientId: 'walter' }));
  });

  test('stop while it is empty, and start again for a newcomer', async () => {
    const { world, dana, maria, edit, settle, shiftsOn } = await house();

    for (const id of ['walter', 'eleanor']) await edit('clients', id, { archived: true });
    expect(await shiftsOn(maria)).toEqual([]);
    await world.addClient('mei', ['north']);
    await dana.create('locations', { ...samples.locations('mei'), id: 'hers', placeId: 'eleanor-home' });
    await settle();
    expect(await shiftsOn(maria)).toMatchObject(Array(3).fill({ clientId: 'mei' }));
  });
});

test('plans that have ended are neither downloaded by a supervisor nor kept at hand by a worker', async () => {
  const world = await createWorld();
  const ago = 60 * DAY;
  const old = world.sample('shiftPlans', 'eleanor', world.time.now() - ago);

  await world.add(
    [
      ['shiftPlans', { ...old, endDate: old.startDate }],
      ['shiftPlans', { ...old, id: 'running' }],
    ],
    ago,
  );

  const [dana, maria] = [await world.phoneOf('dana'), await world.phoneOf('maria')];
  const stored = (await dana.stored()).filter(([entity]) => entity === 'shiftPlans');

  expect([...new Set(stored.map(([, { id }]) => id))]).toEqual(['running']);
  expect(await maria.read('shiftPlans', { current: true })).toMatchObject([{ id: 'running' }]);
});
