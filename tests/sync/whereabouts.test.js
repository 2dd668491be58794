import { expect, test } from 'vitest';

import { DAY, HOUR, MINUTE } from '#domain/calendar/days.js';
import { correction } from '#domain/visits/corrections.js';
import { punchFields } from '#domain/visits/punches.js';
import { decideReview } from '#functions/review/decide-review.js';
import { fixAt } from '#tests/support/visit-samples.js';

import { createWorld } from './rig/world.js';

const reason = 'Checked with the family';

// Maria clocked in an hour ago, far from Eleanor's home.
async function clockedInAway() {
  const world = await createWorld();
  const { lat, lng } = fixAt(0);

  await world.add([['locations', { id: 'hers', clientId: 'eleanor', label: 'Home', lat, lng }]], DAY);

  const [dana, maria] = [await world.phoneOf('dana'), await world.phoneOf('maria')];

  dana.show('visits', { userId: maria.userId });

  const punch = (side) => punchFields(side, world.time.now(), fixAt(2000, 10));
  const { id, day, inAt } = await maria.create('visits', {
    ...world.sample('visits', 'eleanor'),
    locationId: 'hers',
    ...punch('in'),
  });

  async function edit(phone, changes, options) {
    const seen = (await phone.read('visits', { from: day, to: day })).find((visit) => visit.id === id);

    await phone.edit('visits', seen, changes, options);
    await world.time.pass(MINUTE);
  }

  await world.time.pass(HOUR);

  return {
    world,
    dana,
    maria,
    edit,
    stored: () => world.get('visits', id),
    open: async (collection) => (await world.all(collection)).filter(({ status }) => status === 'open'),
    clockOut: () => edit(maria, { status: 'closed', ...punch('out') }),
    correct: () =>
      edit(dana, correction({ start: inAt, end: inAt + HOUR / 2 }, { userId: world.staff.dana.id, reason }), {
        reason,
      }),

    async withoutSignal(work) {
      maria.set({ airplane: true });
      await work();
      maria.set({ airplane: false });
      await world.time.pass(MINUTE);
    },
  };
}

test('the answer joins the Review item, and only a change of it is history', async () => {
  const { maria, edit, stored, open } = await clockedInAway();

  await edit(maria, { inWhereabouts: 'withClient' });
  expect(await open('alerts')).toMatchObject([{ flags: ['outsideRadius'], record: { inWhereabouts: 'withClient' } }]);
  expect((await stored()).history).toBeUndefined();
  await edit(maria, { inWhereabouts: 'onErrand' });
  expect((await stored()).history).toMatchObject([
    { before: { inWhereabouts: 'withClient' }, after: { inWhereabouts: 'onErrand' } },
  ]);
});

test('an answer that changes after a supervisor accepted it returns to Review', async () => {
  const { world, maria, edit, open } = await clockedInAway();

  await edit(maria, { inWhereabouts: 'withClient' });

  const [{ id, updatedAt }] = await open('alerts');

  await world.transact((unit) =>
    decideReview(unit, world.staff.owner, {
      id,
      seenAt: updatedAt,
      collection: 'alerts',
      decision: 'acknowledge',
    }),
  );
  expect(await open('alerts')).toEqual([]);
  await edit(maria, { inWhereabouts: 'elsewhere' });
  expect(await open('alerts')).toMatchObject([{ record: { inWhereabouts: 'elsewhere' } }]);
});

test('a supervisor cannot answer for the worker', async () => {
  const { dana, edit, stored } = await clockedInAway();

  await edit(dana, { inWhereabouts: 'atLocation' }, { reason });
  expect((await stored()).inWhereabouts).toBeUndefined();
  expect(dana.status().refusedCount).toBe(1);
});

test('an answer that crosses a correction is kept, and so is the correction', async () => {
  const { maria, edit, correct, withoutSignal, stored, open } = await clockedInAway();

  await withoutSignal(async () => {
    await edit(maria, { inWhereabouts: 'withClient' });
    await correct();
  });
  expect(await stored()).toMatchObject({ status: 'corrected', inWhereabouts: 'withClient' });
  expect(await open('conflicts')).toEqual([]);
});

test.each(['corrected', 'removed'])(
  'a clock-out between two answers reaches Review if the visit was %s meanwhile',
  async (fate) => {
    const { dana, maria, edit, correct, clockOut, withoutSignal, stored, open } = await clockedInAway();

    await withoutSignal(async () => {
      await edit(maria, { inWhereabouts: 'withClient' });
      await clockOut();
      await edit(maria, { outWhereabouts: 'onErrand' });
      await (fate === 'corrected' ? correct() : edit(dana, { deleted: true }, { reason }));
    });
    expect((await stored()).outAt ?? null).toBeNull();
    expect(await open('conflicts')).toMatchObject([
      { changes: { outAt: expect.any(Number), outWhereabouts: 'onErrand' } },
    ]);
  },
);
