import { beforeEach, describe, expect, test } from 'vitest';

import { addDays, HOUR, instantOf, MINUTE, timeOf, weekdayOf } from '#domain/calendar/days.js';
import { doseRecord, omissionRecord } from '#domain/medications/dose-record.js';
import { orderSlotsOn } from '#domain/medications/dose-slots.js';
import { orderState, versionAt, withStop, withVersion } from '#domain/orders/order-versions.js';
import { parseSyncItem } from '#domain/records/sync-item.js';
import { flagsOf } from '#domain/review/review.js';
import { sweepAgency } from '#functions/medications/sweep.js';
import { commit } from '#functions/records/commit.js';
import { decideReview } from '#functions/review/decide-review.js';
import { FIRST_VERSION } from '#tests/support/defaults.js';

import { createWorld } from './rig/world.js';

const VOID = { voided: true, voidReason: 'Wrong client' };

// Eleanor has one dose a day, at 08:00.
let world, maria, order, timezone;

const settle = () => world.time.pass(MINUTE);
const at = (time, offset = 0) => instantOf(addDays(world.today(), offset), time, timezone);
const slotOf = (itsOrder, offset = 0) => orderSlotsOn(itsOrder, addDays(world.today(), offset), timezone)[0];
const sweep = () => sweepAgency({ ...world.server, now: world.time.now() });
const notGiven = (fields) => omissionRecord(slotOf(order), order.versions[0], { reason: 'noStock', ...fields });
const away = (fields) => ({ clientId: 'eleanor', kind: 'away', startAt: at('07:00'), ...fields });

const dose = (fields, itsOrder = order, slot = slotOf(itsOrder)) =>
  doseRecord({ order: itsOrder, slot, timezone }, { status: 'given', givenAt: slot?.scheduledAt, ...fields });

const addOrder = async (fields) =>
  (await world.add([['medOrders', { clientId: 'eleanor', versions: [{ ...FIRST_VERSION, ...fields }] }]]))[0];

const changeOrder = (before, versions, when) =>
  world.transact(
    (unit) => commit(unit, { entity: 'medOrders', before, changes: { versions }, actor: world.staff.dana }),
    world.time.now() - when,
  );

async function inReview() {
  const items = [...(await world.all('alerts')), ...(await world.all('conflicts'))];

  return items.flatMap((item) => (item.status === 'open' && item.clientId === 'eleanor' ? flagsOf(item) : [])).sort();
}

async function send(phone, entity, fields) {
  const { id } = await phone.create(entity, fields);

  await settle();

  return world.get(entity, id);
}

async function offline(phone, work) {
  phone.set({ airplane: true });
  await work();
  await settle();
  phone.set({ airplane: false });
  await settle();
}

beforeEach(async () => {
  world = await createWorld();
  timezone = world.server.agency.timezone;
  await world.time.pass(at('12:00', 1) - world.time.now());
  maria = await world.phoneOf('maria');
  order = await world.get('medOrders', 'eleanor-order');
});

describe('a missed dose', () => {
  beforeEach(sweep);

  test('is replaced in Review by an absence that claims to have been made in time', async () => {
    await send(maria, 'holds', away({ createdAt: at('07:00') }));
    expect(await inReview()).toEqual(['awayDatedBack']);
  });

  test.for([
    ['deleted', { deleted: true }, ['awayDatedBack']],
    ['moved', { startAt: 4e12 }, ['awayDatedBack']],
    ['voided', VOID, ['missedDose']],
  ])('does not vanish under an absence that is made and %s in one push', async ([, changes, expected]) => {
    await offline(maria, async () => maria.edit('holds', await maria.create('holds', away()), changes));
    expect(await inReview()).toEqual(expected);
  });

  test.for([
    ['holds', away, 'awayDatedBack'],
    ['omissions', notGiven, 'omittedDose'],
  ])('is raised again when a record in %s is voided', async ([entity, fields, flag]) => {
    const record = await send(maria, entity, fields());

    expect(await inReview()).toEqual([flag]);
    await maria.edit(entity, record, VOID, { reason: VOID.voidReason });
    await settle();
    expect(await inReview()).toEqual(['missedDose']);
    expect(await world.get(entity, record.id)).toMatchObject({ ...VOID, history: [{ after: VOID }] });
  });

  test('stays missed if the client was back within its hour', async () => {
    const { id } = await send(maria, 'holds', away());

    await send(maria, 'holds', { clientId: 'eleanor', kind: 'end', endsHoldId: id, startAt: at('08:30') });
    expect(await inReview()).toEqual(['awayDatedBack', 'missedDose']);
  });
});

test('a colleague cannot void an absence, and a supervisor can', async () => {
  const hold = await send(maria, 'holds', away());
  const voidedBy = async (name) => {
    await (await world.phoneOf(name)).edit('holds', hold, VOID, { reason: VOID.voidReason });
    await settle();

    return (await world.get('holds', hold.id)).voided;
  };

  expect([await voidedBy('james'), await voidedBy('dana')]).toEqual([false, true]);
});

test.for([
  ['stopped while it is due', () => withStop(order, at('08:20'))],
  ['handed to the family', () => withVersion(order, { givenBy: { '08:00': 'family' } }, at('08:20'), timezone)],
])('a dose that is %s is not missed', async ([, versions]) => {
  await changeOrder(order, versions(), at('08:20'));
  await sweep();
  expect(await inReview()).toEqual([]);
});

test.for(['medAdmins', 'omissions'])(
  'a record in %s cannot name another order’s slot or another day',
  async (entity) => {
    const fields = entity === 'medAdmins' ? dose() : notGiven();
    const record = await send(maria, entity, fields);
    const item = (slotId) => parseSyncItem({ opId: 'op', entity, record: { ...record, slotId } });

    expect(item(record.slotId)).not.toBeNull();
    expect(item(record.slotId.replace('eleanor', 'ruth'))).toBeNull();
    expect(await send(maria, entity, { ...fields, slotId: slotOf(order, -1).id })).toBeFalsy();
  },
);

test.for([
  ['refusedDose', 'refusedButTaken', 'medAdmins', () => dose({ status: 'refused', refusalReason: 'Asleep' })],
  ['omittedDose', 'omittedButGiven', 'omissions', notGiven],
])('Review reads %s as %s while the dose stands as given', async ([flag, flagIfGiven, entity, fields]) => {
  const given = await send(maria, 'medAdmins', dose({ givenAt: at('08:30') }));

  await send(maria, entity, fields());
  expect(await inReview()).toEqual([flagIfGiven]);
  await maria.edit('medAdmins', given, VOID);
  await settle();
  expect(await inReview()).toEqual([flag]);
  await send(maria, 'medAdmins', dose({ givenAt: at('08:40') }));
  expect(await inReview()).toEqual([flagIfGiven]);
});

test.for([false, true])(
  'a weekly dose moved to the next day is flagged (earlier dose sent last: %s)',
  async (swapped) => {
    const [yesterday, today] = [-1, 0].map((offset) => weekdayOf(addDays(world.today(), offset)));
    const weekly = await addOrder({ drugName: 'Methotrexate', weekdays: [yesterday] });
    const movedAt = at('07:40', -1);
    const moved = await changeOrder(weekly, withVersion(weekly, { weekdays: [today] }, movedAt, timezone), movedAt);
    const doses = [
      dose({ givenAt: at('07:20', -1), createdAt: at('07:20', -1) }, weekly, slotOf(weekly, -1)),
      dose({}, moved),
    ];

    for (const fields of swapped ? doses.reverse() : doses) await send(maria, 'medAdmins', fields);
    expect(await inReview()).toEqual(['tooSoon']);
  },
);

test.for([false, true])(
  'a weekly drug that is stopped and ordered anew for the next day is flagged (earlier dose sent last: %s)',
  async (swapped) => {
    const [yesterday, today] = [-1, 0].map((offset) => weekdayOf(addDays(world.today(), offset)));
    const old = await addOrder({ drugName: 'Methotrexate', weekdays: [yesterday] });

    await changeOrder(old, withStop(old, at('10:00', -1)), at('10:00', -1));

    const doses = [
      dose({ createdAt: at('08:00', -1) }, old, slotOf(old, -1)),
      dose({}, await addOrder({ drugName: 'Trexall', weekdays: [today] })),
    ];

    for (const fields of swapped ? doses.reverse() : doses) await send(maria, 'medAdmins', fields);
    expect(await inReview()).toEqual(['tooSoon']);
  },
);

describe('two workers who have not heard of each other', () => {
  let james;

  const toldOf = () =>
    Promise.all(
      [maria, james].map(async (phone) => (await phone.read('conflicts', { current: true })).map(({ kind }) => kind)),
    );

  beforeEach(async () => {
    james = await world.phoneOf('james');
  });

  test.for([
    [{ minIntervalHours: 6 }, 2 * HOUR, {}, ['doubleDose']],
    [{ minIntervalHours: 6 }, 2 * HOUR, { varianceReason: 'The nurse agreed' }, []],
    [{}, 10 * MINUTE, {}, ['doubleDose']],
    [{}, 2 * HOUR, {}, []],
  ])('give an as-needed drug with %j, %i ms apart, with %j', async ([limits, gap, fields, kinds]) => {
    const asNeeded = await addOrder({ drugName: 'Ibuprofen', prn: true, times: [], ...limits });

    await send(james, 'medAdmins', dose({ givenAt: at('09:00') + gap, ...fields }, asNeeded));
    await send(maria, 'medAdmins', dose({ givenAt: at('09:00') }, asNeeded));
    expect(await toldOf()).toEqual([kinds, kinds]);
  });

  test.for([false, true])('give a dose and hold it on a nurse’s word (dose first: %s)', async (swapped) => {
    const steps = [
      () => send(maria, 'omissions', notGiven({ reason: 'nurseHeld', notes: 'Low pulse' })),
      () => send(james, 'medAdmins', dose()),
    ];

    for (const step of swapped ? steps.reverse() : steps) await step();
    expect(await toldOf()).toEqual([['givenAgainstNurse'], ['givenAgainstNurse']]);
    expect(await world.all('conflicts')).toMatchObject([{ omission: { notes: 'Low pulse' } }]);
  });
});

describe('a stop that crosses another supervisor’s edit', () => {
  const stop = (phone) => phone.edit('medOrders', order, { versions: withStop(order, phone.now()) });
  const edit = (phone) =>
    phone.edit('medOrders', order, { versions: withVersion(order, { prescriber: 'Dr. Ito' }, phone.now(), timezone) });

  async function cross(late, early) {
    const [dana, priya] = [await world.phoneOf('dana'), await world.phoneOf('priya')];

    await offline(dana, async () => {
      await late(dana);
      await world.time.pass(10 * MINUTE);
      await early(priya);
    });
  }

  async function outcome() {
    const stored = await world.get('medOrders', order.id);

    return [orderState(stored, world.time.now(), timezone), stored.versions.at(-1).prescriber];
  }

  test('takes effect when it arrives second', async () => {
    await cross(stop, edit);
    expect(await outcome()).toEqual(['stopped', 'Dr. Ito']);
    expect(await inReview()).toEqual([]);
  });

  test('holds when the edit arrives second and is applied', async () => {
    await cross(edit, stop);

    const [{ id, updatedAt }] = await world.all('conflicts');
    const decision = { collection: 'conflicts', id, decision: 'apply', reason: 'New prescriber', seenAt: updatedAt };

    await world.transact((unit) => decideReview(unit, world.staff.owner, decision));
    expect(await outcome()).toEqual(['stopped', 'Dr. Ito']);
  });
});

describe('an order that is changed on a phone whose clock is five hours fast', () => {
  let dana;

  const stored = () => world.get('medOrders', order.id);
  const stateNow = async () => orderState(await stored(), world.time.now(), timezone);
  const stop = () => dana.edit('medOrders', order, { versions: withStop(order, dana.now()) });
  const change = (original, from) =>
    dana.edit('medOrders', original, { versions: withVersion(original, { dose: 5 }, from, timezone) });

  beforeEach(async () => {
    dana = await world.phoneOf('dana');
    dana.set({ clockOffsetMs: 5 * HOUR });
  });

  test('stops at once, also when the clock is put right before the stop is sent', async () => {
    await offline(dana, async () => {
      await stop();
      dana.set({ clockOffsetMs: 0 });
    });
    expect(await stateNow()).toBe('stopped');
  });

  test('runs on when it is stopped by mistake and restarted', async () => {
    await change(await stop(), dana.now());
    await settle();
    expect(await stateNow()).toBe('active');
    expect(await inReview()).toEqual([]);
  });

  test.for([
    ['takes a change from now at once', 0, 5],
    ['waits with a change that is planned for later', HOUR, FIRST_VERSION.dose],
  ])('%s', async ([, wait, doseNow]) => {
    await change(order, dana.now() + wait);
    await settle();
    expect(versionAt(await stored(), world.time.now()).dose).toBe(doseNow);
  });
});

test.for([
  ['after the new time goes to Review', 3 * HOUR, ['changeAfterDose']],
  ['in time raises nothing', HOUR, []],
])('a once-only dose that is moved without a signal and sent %s', async ([, wait, flags]) => {
  const onDay = (offset) => ({ startDate: addDays(world.today(), offset), endDate: addDays(world.today(), offset) });
  const single = await addOrder({ drugName: 'Fluconazole', ...onDay(3) });
  const dana = await world.phoneOf('dana');
  const moved = { ...onDay(0), times: [timeOf(dana.now() + 2 * HOUR, timezone)] };

  await offline(dana, async () => {
    await dana.edit('medOrders', single, { versions: withVersion(single, moved, dana.now(), timezone) });
    await world.time.pass(wait);
  });
  expect(await inReview()).toEqual(flags);
});
