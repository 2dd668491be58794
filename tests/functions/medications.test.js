import { describe, expect, test } from 'vitest';

import { HOUR } from '#domain/calendar/days.js';
import { orderSlotsOn } from '#domain/medications/dose-slots.js';
import { withStop, withVersion } from '#domain/orders/order-versions.js';
import { eveningAgency, onSlot } from '#tests/support/medications.js';
import { pushAs } from '#tests/support/push-as.js';

const GIVEN = { status: 'given', doseGiven: 10, unit: 'mg', route: 'oral' };
const NOT_ALLOWED = { status: 'refused', cause: 'notAllowed' };

async function setUp(fields) {
  const agency = await eveningAgency();
  const members = [await agency.addMember(), await agency.addMember({ name: 'Sam Reyes' }), agency.supervisor];
  const [maria, sam, dana] = members.map((member) => ({ ...member, ...pushAs(agency, member) }));
  const order = await agency.add('medOrders', fields);
  const give = (worker, extra) =>
    worker.create('medAdmins', { ...onSlot(agency, order, order.versions[0].times[0]), ...GIVEN, ...extra });
  const changed = (changes, from) => ({ versions: withVersion(order, changes, from, agency.timezone) });
  const openFlags = async () =>
    (await agency.all('alerts')).flatMap(({ status, flags }) => (status === 'open' ? flags : []));

  return { agency, maria, sam, dana, order, give, changed, openFlags };
}

describe('an entry', () => {
  test('is changed by its author or, with a reason, by a supervisor, and a caregiver deletes none', async () => {
    const { maria, sam, dana, give } = await setUp();
    const { record } = await give(maria);

    expect(await sam.edit('medAdmins', record, { notes: 'Mine now' }, 'Because')).toMatchObject(NOT_ALLOWED);
    expect(await maria.edit('medAdmins', record, { deleted: true })).toMatchObject(NOT_ALLOWED);
    expect(await maria.edit('medAdmins', record, { slotId: `${record.orderId}_2020-01-01_08:00` })).toMatchObject(
      NOT_ALLOWED,
    );
    expect(await dana.edit('medAdmins', record, { doseGiven: 5 })).toMatchObject({ cause: 'reasonNeeded' });
    expect((await dana.edit('medAdmins', record, { doseGiven: 5 }, 'Typo')).record).toMatchObject({
      flags: ['doseDiffers'],
      history: [{ reason: 'Typo', before: { doseGiven: 10 } }],
    });
  });

  test('is stored days late, but its author’s edit then waits for a supervisor', async () => {
    const { agency, maria, order, give } = await setUp();
    const { status, record } = await give(maria, {
      ...onSlot(agency, order, '08:00', -5),
      createdAt: agency.time('08:00', -5),
    });

    expect(status).toBe('applied');
    expect(await maria.edit('medAdmins', record, { doseGiven: 5 })).toMatchObject({
      status: 'held',
      cause: 'locked',
      record: { doseGiven: 10 },
    });
  });

  test('is refused with no dose, an impossible pain score or an unexplained refusal', async () => {
    const { agency, maria, give } = await setUp();
    const { record } = await give(maria);
    const items = [
      { doseGiven: 0 },
      { doseGiven: null },
      { painScale: 11 },
      { painScale: 2.5 },
      { status: 'refused', doseGiven: null },
    ].map((wrong, index) => ({
      opId: `op${index}`,
      entity: 'medAdmins',
      record: { ...record, id: `entry${index}`, ...wrong },
    }));
    const { answers } = await agency.callAs(maria, 'pushChanges', { userId: maria.id, sentAt: Date.now(), items });

    expect(answers.map(({ cause }) => cause)).toEqual(items.map(() => 'malformed'));
  });

  test('that arrives late puts a colleague’s as-needed dose over its limit, and voiding it clears that dose but not Review', async () => {
    const { agency, maria, sam, give, openFlags } = await setUp();
    const prn = await agency.add('medOrders', { prn: true, minIntervalHours: 4 });

    await give(sam, { orderId: prn.id, slotId: null, scheduledAt: null, givenAt: agency.time('10:00') });
    expect(await openFlags()).toEqual([]);

    const { record } = await give(maria);

    expect(await openFlags()).toEqual(['tooSoon']);
    await maria.edit('medAdmins', record, { voided: true, voidReason: 'Wrong client' });
    expect((await agency.all('medAdmins')).flatMap(({ flags = [] }) => flags)).toEqual([]);
    expect(await openFlags()).toEqual(['tooSoon']);
  });
});

describe('a double dose', () => {
  test('sent by two phones at once makes one conflict, which voiding does not close', async () => {
    const { agency, maria, sam, give } = await setUp();
    const [later, earlier] = await Promise.all([give(maria, { givenAt: agency.time('08:10') }), give(sam)]);

    expect(await agency.all('conflicts')).toMatchObject([
      {
        kind: 'doubleDose',
        entity: 'medAdmins',
        record: { id: later.id },
        others: [{ id: earlier.id }],
        userIds: [sam.id, maria.id],
      },
    ]);
    await maria.edit('medAdmins', later.record, { voided: true, voidReason: 'Never gave it' });
    expect(await agency.all('conflicts')).toMatchObject([{ status: 'open', record: { voided: true } }]);
  });

  test('is not a refusal and a later dose, and after review only another dose reopens it', async () => {
    const { agency, maria, sam, dana, give } = await setUp();

    await give(maria, { status: 'refused', doseGiven: null, refusalReason: 'Asleep' });
    await give(sam);
    expect(await agency.all('conflicts')).toEqual([]);

    const { record } = await give(maria);

    await agency.put('conflicts', { ...(await agency.all('conflicts'))[0], status: 'closed' });
    await maria.edit('medAdmins', record, { notes: 'Called the nurse' });
    expect(await agency.all('conflicts')).toMatchObject([{ status: 'closed' }]);
    await give(dana);
    expect(await agency.all('conflicts')).toMatchObject([{ status: 'open', others: [{}, {}] }]);
  });

  test('is caught when one phone had not heard that the dose moved across midnight', async () => {
    const { agency, maria, sam, order, give, changed } = await setUp({ times: ['23:30'] });
    const at = agency.time('12:00', -1);
    const moved = await agency.edit('medOrders', order, changed({ times: ['00:15'] }, at), { at });

    await give(maria, onSlot(agency, order, '23:30', -1));
    await give(sam, onSlot(agency, moved, '00:15'));
    expect(await agency.all('conflicts')).toMatchObject([{ kind: 'doubleDose' }]);
  });
});

describe('an order', () => {
  test.each(['dose', 'stop'])(
    'stopped offline flags the dose and keeps its slot when the %s arrives first',
    async (first) => {
      const { agency, maria, dana, order, give, openFlags } = await setUp();
      const steps = [
        () => give(maria),
        () => dana.edit('medOrders', order, { versions: withStop(order, agency.time('07:00')) }),
      ];

      for (const step of first === 'dose' ? steps : steps.reverse()) await step();

      const stored = await agency.get('medOrders', order.id);

      expect(await openFlags()).toEqual(['orderStopped']);
      expect([0, 1].map((offset) => orderSlotsOn(stored, agency.day(offset), agency.timezone).length)).toEqual([1, 0]);
    },
  );

  test('takes a second offline change after the first was moved to its arrival, and refuses a rewritten past', async () => {
    const { agency, dana, order, changed } = await setUp();
    const first = changed({ dose: 5 }, agency.time('07:00'));
    const onPhone = { ...order, ...first, rev: (await dana.edit('medOrders', order, first)).record.rev };
    const { record } = await dana.edit('medOrders', onPhone, { versions: withStop(onPhone, Date.now() + HOUR) });

    expect(record.versions).toMatchObject([
      { dose: 10 },
      { dose: 5, statedFrom: agency.time('07:00') },
      { stopped: true },
    ]);
    expect(await dana.edit('medOrders', record, { versions: record.versions.slice(1) })).toMatchObject(NOT_ALLOWED);
  });

  test('whose change lost to another has it appended when a supervisor applies it', async () => {
    const { agency, dana, order, changed } = await setUp();

    await dana.edit('medOrders', order, changed({ dose: 5 }, Date.now()));

    const { conflict } = await dana.edit('medOrders', order, changed({ dose: 20 }, Date.now()));

    await agency.callAs(dana, 'resolveReview', {
      collection: 'conflicts',
      id: conflict.id,
      seenAt: conflict.updatedAt,
      decision: 'apply',
      reason: 'Newer script',
    });
    expect((await agency.get('medOrders', order.id)).versions.map(({ dose }) => dose)).toEqual([10, 5, 20]);
  });

  test('is stopped by archiving', async () => {
    const { dana, order } = await setUp();

    expect((await dana.edit('medOrders', order, { archived: true })).record.versions).toMatchObject([
      {},
      { stopped: true },
    ]);
  });
});

test('a caregiver marks a client away and back, but neither places nor ends a hold', async () => {
  const { agency, maria, sam, dana, order, give, openFlags } = await setUp();
  const hold = (worker, fields) =>
    worker.create('holds', { clientId: order.clientId, startAt: agency.time('12:00'), ...fields });
  const away = await hold(maria, { kind: 'away' });

  expect(await hold(sam, { kind: 'end', endsHoldId: away.id })).toMatchObject({ status: 'applied' });
  expect(await hold(maria, { kind: 'hold' })).toMatchObject(NOT_ALLOWED);
  expect(await hold(maria, { kind: 'away', orderId: order.id })).toMatchObject(NOT_ALLOWED);
  await give(maria);

  const held = await hold(dana, { kind: 'hold', startAt: agency.time('07:00') });

  expect(await hold(maria, { kind: 'end', endsHoldId: held.id })).toMatchObject(NOT_ALLOWED);
  expect(await openFlags()).toEqual(['awayDatedBack', 'givenOnHold']);
});
