import { afterEach, beforeEach, describe, expect, test } from 'vitest';

import { addDays, DAY, HOUR, MINUTE } from '#domain/calendar/days.js';
import { decisionsFor, isUrgentItem } from '#domain/review/review.js';
import { candidatesFor } from '#domain/shifts/candidates.js';
import { myShifts } from '#domain/shifts/my-week.js';
import { replyTo } from '#domain/shifts/replies.js';
import { changeTo, workerTerms } from '#domain/shifts/shift-changes.js';
import { indexSchedule } from '#domain/shifts/shift-warnings.js';
import { readShift } from '#functions/shifts/read-shifts.js';

import { clockOut } from './rig/samples.js';
import { createWorld } from './rig/world.js';

let world, maria, james, dana, day, shift;

const settle = () => world.time.pass(MINUTE);
const onServer = ({ id }) => world.transact((unit) => readShift(unit, id));
const workerOf = async (one) => (await onServer(one)).workerId;
const inReview = () => dana.read('alerts', { current: true });
const flagsInReview = async () => (await inReview()).flatMap(({ flags }) => flags);

async function plan(clientId, terms) {
  const fields = { ...world.sample('shiftPlans', clientId), startDate: day, endDate: day, ...terms };
  const { id } = await dana.create('shiftPlans', fields);

  await settle();

  return onServer({ id: `${id}_${day}` });
}

async function change(one, terms) {
  const made = await dana.create(
    'shiftPlans',
    changeTo(one, terms, { plans: await dana.read('shiftPlans', { current: true }) }),
  );

  await settle();

  return world.get('shiftPlans', made.id);
}

async function reply(phone, one, replyType, reason) {
  const { id } = await phone.create('shiftReplies', replyTo(one, replyType, reason));

  await settle();

  return world.get('shiftReplies', id);
}

async function seenBy(phone, { id }) {
  const { userId } = phone;
  const plans = await phone.read('shiftPlans', { current: true });
  const replies = await phone.read('shiftReplies', { userId, from: day, to: day });
  const wanted = { userId, from: day, to: day, withOpen: true, timezone: world.server.agency.timezone };

  return myShifts({ plans, replies, visits: [], locationsById: new Map() }, wanted).find((one) => one.id === id);
}

beforeEach(async () => {
  world = await createWorld();
  maria = await world.phoneOf('maria');
  james = await world.phoneOf('james');
  dana = await world.phoneOf('dana');
  day = addDays(world.today(), 1);
  shift = await plan('eleanor', workerTerms(world.staff.maria));
});

afterEach(() => {
  expect([...world.server.failures, ...[maria, james, dana].flatMap(({ crashes }) => crashes)]).toEqual([]);
});

describe("I can't come", () => {
  test('opens the shift and is urgent, and her reason reaches no colleague', async () => {
    await reply(maria, shift, 'cannotCome', 'A migraine');

    expect(await seenBy(maria, shift)).toMatchObject({ state: 'calledOut', reply: { outcome: 'opened' } });
    expect(await seenBy(james, shift)).toMatchObject({ state: 'open' });
    expect((await inReview()).map(isUrgentItem)).toEqual([true]);
    expect(await inReview()).toMatchObject([{ flags: ['callOut'], record: { reason: 'A migraine' } }]);
    expect(JSON.stringify(await james.stored())).not.toContain('migraine');
  });

  test('closes when a supervisor gives the shift to someone, and returns when she undoes that', async () => {
    await reply(maria, shift, 'cannotCome', 'Sick');

    const cover = await change(shift, workerTerms(world.staff.james));

    expect(await inReview()).toEqual([]);
    expect(await seenBy(james, shift)).toMatchObject({ state: 'planned' });

    await dana.edit('shiftPlans', cover, { voided: true });
    await settle();
    expect(await flagsInReview()).toEqual(['callOut']);
  });

  test('closes when the shift is cancelled, but not when it is only moved', async () => {
    await reply(maria, shift, 'cannotCome', 'Sick');
    await change(shift, { start: '10:00' });
    expect(await flagsInReview()).toEqual(['callOut']);

    await change(shift, { cancelled: true });
    expect(await inReview()).toEqual([]);
  });

  test('becomes routine when a colleague takes the shift, whose own call-out is then the one urgent item', async () => {
    await reply(maria, shift, 'cannotCome', 'Sick');
    await reply(james, shift, 'offer');

    const [covered] = await inReview();

    expect(covered).toMatchObject({ flags: ['callOutCovered'], record: { coverName: 'james' } });
    expect(decisionsFor(covered)).toEqual([{ name: 'acknowledge', needsReason: false }]);

    await reply(james, shift, 'cannotCome', 'Flat tire');
    expect(await inReview()).toMatchObject([{ flags: ['callOut'], authorName: 'james' }]);
  });

  test('can be taken back until the shift is covered', async () => {
    await reply(maria, shift, 'cannotCome', 'No car');
    expect(await reply(maria, shift, 'offer')).toMatchObject({ outcome: 'assigned' });
    expect(await flagsInReview()).toEqual(['callOutTakenBack']);

    await reply(maria, shift, 'cannotCome', 'No car after all');
    await change(shift, workerTerms(world.staff.james));
    expect(await reply(maria, shift, 'offer')).toMatchObject({ outcome: 'taken' });
    expect(await workerOf(shift)).toBe(james.userId);
    expect(await inReview()).toEqual([]);
  });

  test.for([
    [['cannotCome', 'offer'], 'planned', ['callOutTakenBack']],
    [['cannotCome', 'offer', 'cannotCome'], 'calledOut', ['callOut']],
  ])('%j without signal ends as she left it', async ([replyTypes, state, flags]) => {
    maria.set({ airplane: true });
    for (const replyType of replyTypes) await reply(maria, shift, replyType);
    expect(await seenBy(maria, shift)).toMatchObject({ state, reply: { sync: 'pending' } });

    maria.set({ airplane: false });
    await settle();
    expect(await seenBy(maria, shift)).toMatchObject({ state, workerId: state === 'planned' ? maria.userId : null });
    expect(await flagsInReview()).toEqual(flags);
  });

  test('warns a supervisor against her for that time, until she takes it back', async () => {
    async function asCandidate() {
      const users = new Map([[maria.userId, await world.get('users', maria.userId)]]);
      const replies = await dana.read('shiftReplies', { from: day, to: day });

      return candidatesFor(
        shift,
        indexSchedule({ shifts: [], replies, users, clients: new Map(), locations: new Map() }, world.server.agency),
        [],
      )[0];
    }

    await reply(maria, shift, 'cannotCome', 'Sick');
    expect(await asCandidate()).toMatchObject({ isFree: false, warnings: [{ kind: 'calledOut' }] });
    await reply(maria, shift, 'offer');
    expect(await asCandidate()).toMatchObject({ isFree: true, warnings: [] });
  });

  test("leaves alone a shift that is a colleague's", async () => {
    expect(await reply(james, shift, 'cannotCome', 'Sick')).toMatchObject({ outcome: 'notHers' });
    expect(await workerOf(shift)).toBe(maria.userId);
    expect(await inReview()).toEqual([]);
  });

  test('changes nothing if it arrives after the shift, and says so in Review', async () => {
    maria.set({ airplane: true });
    await reply(maria, shift, 'cannotCome', 'Sick');
    await world.time.pass(2 * DAY);
    maria.set({ airplane: false });
    await settle();

    expect(await workerOf(shift)).toBe(maria.userId);
    expect(await flagsInReview()).toEqual(['callOutLate']);
  });
});

describe('an offer', () => {
  const evening = { start: '17:00', end: '20:00' };

  test('wins if it arrives first, whenever it was made, and both workers learn the answer', async () => {
    const open = await plan('walter', evening);

    maria.set({ airplane: true });
    await reply(maria, open, 'offer');
    expect(await seenBy(maria, open)).toMatchObject({ state: 'offered' });
    await reply(james, open, 'offer');
    maria.set({ airplane: false });
    await settle();

    expect(await seenBy(james, open)).toMatchObject({ state: 'planned', reply: { outcome: 'assigned' } });
    expect(await seenBy(maria, open)).toMatchObject({ state: 'notHers', reply: { outcome: 'taken' } });
    expect(await inReview()).toEqual([]);
  });

  test('that is slow to be stored wins a shift that opened meanwhile', async () => {
    james.faults.commitLagMs = 20_000;

    const { id } = await james.create('shiftReplies', replyTo(shift, 'offer'));

    await world.time.pass(5000);
    await reply(maria, shift, 'cannotCome', 'Flu');

    expect(await world.get('shiftReplies', id)).toMatchObject({ outcome: 'assigned' });
    expect(await workerOf(shift)).toBe(james.userId);
  });

  test('does not book a worker twice', async () => {
    const open = await plan('walter', { start: '12:00', end: '15:00' });

    expect(await reply(maria, open, 'offer')).toMatchObject({ outcome: 'busy' });
    expect(await workerOf(open)).toBeNull();
  });

  test('does not bind her to times that she never saw', async () => {
    const open = await plan('walter', evening);

    await change(open, { end: '23:00' });
    expect(await reply(maria, open, 'offer')).toMatchObject({ outcome: 'changed' });
    expect(await workerOf(open)).toBeNull();
  });

  test('loses if a credential of hers expires before the shift', async () => {
    const open = await plan('walter', evening);
    const credentials = [{ id: 'cpr', name: 'CPR', issuedOn: null, expiresOn: world.today() }];

    await world.transact(async (unit) =>
      unit.put('users', { ...(await unit.get('users', james.userId)), credentials }),
    );
    expect(await reply(james, open, 'offer')).toMatchObject({ outcome: 'credential' });
    expect(await workerOf(open)).toBeNull();
  });

  test('gets nothing of a client whom she does not serve, whichever client it names', async () => {
    const open = await plan('ruth', { ...evening, programId: 'south' });

    expect(await reply(maria, { ...open, clientId: 'eleanor' }, 'offer')).toMatchObject({ outcome: 'gone' });
    expect(await workerOf(open)).toBeNull();
  });

  test('that takes her week over 40 hours wins, and is in Review', async () => {
    day = addDays(day, 7);
    await plan('walter', {
      ...workerTerms(world.staff.james),
      startDate: addDays(day, -6),
      endDate: null,
      start: '01:00',
      end: '07:00',
    });

    const open = await plan('walter', evening);

    expect(await reply(james, open, 'offer')).toMatchObject({ outcome: 'assigned' });
    expect(await flagsInReview()).toEqual(['offerOvertime']);
  });

  // The world starts on a Tuesday. Four days later she has had 44 hours of shifts.
  test.each([
    ['shifts that she did not work', [], undefined],
    ['the visits that she did work', [1, 2, 3, 4], true],
  ])('counts towards 40 hours by what has happened: %s', async (_, daysAgo, overtime) => {
    const hers = { ...workerTerms(world.staff.james), start: '08:00', end: '19:00' };

    await plan('walter', { ...hers, startDate: world.today(), endDate: addDays(world.today(), 3) });
    await world.time.pass(4 * DAY);
    day = world.today();

    for (const inAt of daysAgo.map((days) => world.time.now() - days * DAY))
      await james.create('visits', { ...world.sample('visits', 'walter', inAt), ...clockOut(inAt + 11 * HOUR) });

    expect(await reply(james, await plan('walter', evening), 'offer')).toSatisfy(
      (offer) => offer.outcome === 'assigned' && offer.overtime === overtime,
    );
  });
});
