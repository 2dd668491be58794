import { afterEach, beforeEach, describe, expect, test } from 'vitest';

import { DAY, HOUR, MINUTE } from '#domain/calendar/days.js';
import { isUrgentItem } from '#domain/review/review.js';
import { sweepBowelGaps } from '#functions/readings/bowel-alerts.js';
import { commit } from '#functions/records/commit.js';
import { decideReview } from '#functions/review/decide-review.js';
import { recordReading } from '#src/readings/reading-thunks.js';

import { createWorld } from './rig/world.js';

const VOID = { voided: true, voidReason: 'Wrong client' };

let world, maria;

const settle = () => world.time.pass(MINUTE);
const inReview = async () => (await world.all('alerts')).filter(({ status }) => status === 'open');
const record = (fields) => maria.dispatch(recordReading({ clientId: 'eleanor', at: world.time.now(), ...fields }));

async function send(fields) {
  const { id } = await record(fields);

  await settle();

  return world.get('readings', id);
}

async function change(reading, changes) {
  await maria.edit('readings', reading, changes);
  await settle();

  return world.get('readings', reading.id);
}

async function changeClient(changes) {
  await world.transact(async (unit) =>
    commit(unit, { entity: 'clients', before: await unit.get('clients', 'eleanor'), changes, actor: world.staff.dana }),
  );
  await settle();
}

async function acknowledge() {
  const [{ id, updatedAt: seenAt }] = await inReview();
  const request = { collection: 'alerts', id, decision: 'acknowledge', reason: 'Called the nurse', seenAt };

  await world.transact((unit) => decideReview(unit, world.staff.dana, request));
}

beforeEach(async () => {
  world = await createWorld();
  maria = await world.phoneOf('maria');
});

afterEach(() => expect([...maria.crashes, ...world.server.failures]).toEqual([]));

describe('a reading outside limits', () => {
  const sugar = (glucose) => ({ readingType: 'glucose', glucose });

  beforeEach(() => changeClient({ glucoseLow: 70, glucoseHigh: 250 }));

  test('is urgent, and stays in Review when its author corrects it', async () => {
    await send(sugar(70));
    expect(await inReview()).toEqual([]);

    const corrected = await change(await send(sugar(54)), { glucose: 154 });

    expect(corrected).toMatchObject({ flags: [], history: [{ before: { glucose: 54 } }] });
    expect(await inReview()).toMatchObject([{ flags: ['outsideLimits'], raisedOn: { glucose: 54 } }]);
    expect((await inReview()).every(isUrgentItem)).toBe(true);
  });

  test('returns to Review when its value changes, and not when its notes do', async () => {
    const reading = await send(sugar(260));

    await acknowledge();

    const noted = await change(reading, { notes: 'After cake' });

    expect(await inReview()).toEqual([]);
    await change(noted, { glucose: 460 });
    expect(await inReview()).toMatchObject([{ record: { glucose: 460 } }]);
  });

  test.for([
    ['raised', 300, 260],
    ['lowered', 200, 220],
  ])('reaches Review although the limit was %s while the phone had no signal', async ([, glucoseHigh, value]) => {
    maria.set({ airplane: true });
    await changeClient({ glucoseHigh });
    await record(sugar(value));
    maria.set({ airplane: false });
    await settle();

    expect(await inReview()).toMatchObject([{ flags: ['outsideLimits'] }]);
  });

  test('is not made of an earlier reading by a later limit', async () => {
    const reading = await send(sugar(220));

    await changeClient({ glucoseHigh: 200 });
    await change(reading, { notes: 'Before lunch' });

    expect(await inReview()).toEqual([]);
  });
});

test('two supervisors who set different limits without a signal both keep theirs', async () => {
  const phones = [await world.phoneOf('dana'), await world.phoneOf('priya')];

  for (const [index, limits] of [
    { pulseLow: 55, bowelDays: null },
    { pulseLow: null, bowelDays: 3 },
  ].entries()) {
    phones[index].set({ airplane: true });
    await phones[index].edit('clients', (await phones[index].read('clients', { clientId: 'eleanor' }))[0], limits);
  }

  for (const phone of phones) phone.set({ airplane: false });
  await settle();

  expect(await world.get('clients', 'eleanor')).toMatchObject({ pulseLow: 55, bowelDays: 3 });
});

describe('three days without a bowel movement', () => {
  const BOWEL = { readingType: 'bowel' };

  async function sweepAfter(ms) {
    await world.time.pass(ms);
    await sweepBowelGaps({ ...world.server, now: world.time.now(), stampTime: world.time.now });

    return inReview();
  }

  beforeEach(() => changeClient({ bowelDays: 3 }));

  test('are urgent when nobody records anything, and again on each day after they are acknowledged', async () => {
    expect(await sweepAfter(3 * DAY - HOUR)).toEqual([]);
    expect(await sweepAfter(HOUR)).toMatchObject([
      { clientId: 'eleanor', flags: ['noBowelMovement'], gap: { days: 3 } },
    ]);
    expect((await inReview()).every(isUrgentItem)).toBe(true);

    await acknowledge();

    expect(await sweepAfter(HOUR)).toEqual([]);
    expect(await sweepAfter(DAY)).toMatchObject([{ gap: { days: 4 } }]);
    expect(await sweepAfter(DAY)).toMatchObject([{ gap: { days: 5 } }]);
  });

  test('count from the last one, and stay for a supervisor once the gap has ended', async () => {
    await sweepAfter(2 * DAY);

    const last = await send(BOWEL);

    expect(await sweepAfter(2 * DAY)).toEqual([]);
    expect(await sweepAfter(DAY)).toMatchObject([{ gap: { since: last.at } }]);

    const next = await send(BOWEL);

    expect(await inReview()).toMatchObject([{ gap: { endedAt: next.at } }]);
    await acknowledge();
    expect(await sweepAfter(2 * DAY)).toEqual([]);
  });

  test('leave Review when a phone that was offline shows that there was no gap', async () => {
    maria.set({ airplane: true });

    for (let day = 0; day < 5; day += 1) {
      await sweepAfter(DAY);
      await record(BOWEL);
    }

    expect(await inReview()).toHaveLength(1);
    maria.set({ airplane: false });
    await settle();

    expect(await sweepAfter(HOUR)).toEqual([]);
  });

  test('reach Review at once when the entry that hid them is voided', async () => {
    await sweepAfter(2 * DAY);

    const mistaken = await send(BOWEL);

    expect(await sweepAfter(2 * DAY)).toEqual([]);
    await change(mistaken, VOID);
    expect(await inReview()).toMatchObject([{ gap: { days: 4 } }]);
  });

  test('return to Review when the entry that ended an acknowledged gap is voided', async () => {
    await sweepAfter(3 * DAY);

    const mistaken = await send(BOWEL);

    await acknowledge();
    await change(mistaken, VOID);

    expect((await inReview()).map(({ gap }) => [gap.days, gap.endedAt])).toEqual([[3, undefined]]);
  });

  test('are not raised while she is away, and are as soon as she is back', async () => {
    const now = world.time.now();

    await maria.create('holds', { clientId: 'eleanor', kind: 'away', startAt: now, endAt: now + 4 * DAY + 2 * HOUR });

    expect(await sweepAfter(4 * DAY)).toEqual([]);
    expect(await sweepAfter(3 * HOUR)).toMatchObject([{ gap: { days: 4 } }]);
  });

  test.for([{ bowelDays: null }, { archived: true }])('are no longer counted after %j', async (changes) => {
    await changeClient(changes);

    expect(await sweepAfter(4 * DAY)).toEqual([]);
  });

  test('follow a shortened limit at the next sweep', async () => {
    await sweepAfter(2 * DAY);
    await changeClient({ bowelDays: 2 });

    expect(await sweepAfter(MINUTE)).toMatchObject([{ gap: { days: 2 } }]);
  });
});
