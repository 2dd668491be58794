import { beforeEach, describe, expect, test } from 'vitest';

import { addDays, HOUR, instantOf, MINUTE } from '#domain/calendar/days.js';
import { keptReading } from '#domain/medications/dose-readings.js';
import { doseRecord, omissionRecord } from '#domain/medications/dose-record.js';
import { orderSlotsOn } from '#domain/medications/dose-slots.js';
import { sweepPatches } from '#functions/medications/patch-alerts.js';
import { sweepAgency } from '#functions/medications/sweep.js';
import { inUnit } from '#functions/records/unit-of-work.js';
import { decideReview } from '#functions/review/decide-review.js';
import { FIRST_VERSION } from '#tests/support/defaults.js';
import { LISPRO, NITROGLYCERIN_PATCH } from '#tests/support/reading-orders.js';

import { createWorld } from './rig/world.js';

// It is noon, and Eleanor's sliding scale is due.
let world, maria, order, slot;

const settle = () => world.time.pass(MINUTE);
const measure = (glucose, at = slot.scheduledAt) =>
  maria.create('readings', { clientId: 'eleanor', readingType: 'glucose', glucose, at });

async function withhold(reason, reading) {
  await maria.create(
    'omissions',
    omissionRecord(slot, slot.version, { reason, readingsTaken: [keptReading(reading)] }),
  );
  await settle();
}

async function correct({ id }, changes) {
  await maria.edit('readings', await world.get('readings', id), changes);
  await settle();
}

const inReview = async () =>
  (await world.all('alerts')).flatMap((alert) =>
    alert.status === 'open' && [alert.recordId, alert.record.orderId].includes(order.id) ? alert.flags : [],
  );

beforeEach(async () => {
  world = await createWorld();

  const { timezone } = world.server.agency;
  const startDate = addDays(world.today(), 1);
  const versions = [{ ...FIRST_VERSION, ...LISPRO, times: ['12:00'], startDate }];

  [order] = await world.add([['medOrders', { clientId: 'eleanor', versions }]]);
  [slot] = orderSlotsOn(order, startDate, timezone);
  await world.time.pass(instantOf(startDate, '12:00', timezone) - world.time.now());
  maria = await world.phoneOf('maria');
});

test.for([
  [null, 120, ['missedDose']],
  ['notNeeded', 120, []],
  ['callNurse', 380, ['callNurse']],
  // As from a phone that had not heard of a change to the scale.
  ['notNeeded', 180, ['omittedDose']],
])('a dose left out as %s at %i leaves %j in Review', async ([reason, glucose, flags]) => {
  const reading = await measure(glucose);

  if (reason) await withhold(reason, reading);
  await world.time.pass(180 * MINUTE);
  await sweepAgency({ ...world.server, now: world.time.now() });
  expect(await inReview()).toEqual(flags);
});

test.for([
  [-240, ['omittedDose']],
  [-75, []],
  [55, []],
  [240, ['omittedDose']],
])('"not needed" by a reading %i minutes from the dose leaves %j in Review', async ([minutes, flags]) => {
  await world.time.pass(5 * HOUR);
  await sweepAgency({ ...world.server, now: world.time.now() });
  await withhold('notNeeded', await measure(120, slot.scheduledAt + minutes * MINUTE));
  expect(await inReview()).toEqual(flags);
});

test('a dose goes to Review when its reading is corrected, and not for a note on the reading', async () => {
  const reading = await measure(261);
  const given = { status: 'given', givenAt: reading.at, doseGiven: 4, readingsTaken: [keptReading(reading)] };

  await maria.create('medAdmins', doseRecord({ order, slot }, given));
  await settle();
  await correct(reading, { notes: 'Before lunch' });
  expect(await inReview()).toEqual([]);
  await correct(reading, { glucose: 161 });
  expect(await inReview()).toEqual(['readingChanged']);
});

test('a dose that was not needed goes to Review when its reading is voided', async () => {
  const reading = await measure(120);

  await withhold('notNeeded', reading);
  await correct(reading, { voided: true, voidReason: 'Wrong client' });
  expect(await inReview()).toEqual(['readingChanged']);
});

describe('a 12-hour patch', () => {
  let dose;

  async function after(hours) {
    await world.time.pass(hours * HOUR);
    await sweepPatches({ ...world.server, now: world.time.now(), stampTime: world.time.now });

    return inReview();
  }

  async function recordRemoval(patchRemoved) {
    const { id: medAdminId, clientId, day } = dose;
    const patchRemovedAt = patchRemoved ? world.time.now() : null;

    await maria.create('addenda', { clientId, day, medAdminId, text: 'Patch', patchRemoved, patchRemovedAt });
    await settle();
  }

  beforeEach(async () => {
    const versions = [{ ...FIRST_VERSION, ...NITROGLYCERIN_PATCH, times: ['12:00'], startDate: slot.day }];

    [order] = await world.add([['medOrders', { clientId: 'eleanor', versions }]]);
    [slot] = orderSlotsOn(order, slot.day, world.server.agency.timezone);
    dose = await maria.create('medAdmins', doseRecord({ order, slot }, { status: 'given', givenAt: slot.scheduledAt }));
    await settle();
  });

  test('is in Review from an hour after its time, for as long as its removal is not on record', async () => {
    expect(await after(12.5)).toEqual([]);
    expect(await after(1)).toEqual(['patchLeftOn']);
    await recordRemoval(true);
    expect(await inReview()).toEqual([]);
    await recordRemoval(false);
    expect(await inReview()).toEqual(['patchLeftOn']);
  });

  test('stays out of Review if it came off in time', async () => {
    await after(12);
    await recordRemoval(true);
    expect(await after(2)).toEqual([]);
  });

  test('once acknowledged, stays closed and is not held against the worker who put it on', async () => {
    await after(14);

    const { id, updatedAt: seenAt } = await world.get('alerts', `patchLeftOn_${dose.id}`);
    const decision = { collection: 'alerts', id, seenAt, decision: 'acknowledge', reason: 'Her son took it off' };
    const { database, agency } = world.server;

    await inUnit(database, { agency, now: world.time.now() }, (unit) =>
      decideReview(unit, { id: 'dana', displayName: 'Dana' }, decision),
    );
    await maria.edit('medAdmins', await world.get('medAdmins', dose.id), { notes: 'Skin was clear' });
    expect(await after(1)).toEqual([]);
    expect(await world.all('decisions')).toEqual([]);
  });

  test('leaves Review when its dose is voided', async () => {
    expect(await after(14)).toEqual(['patchLeftOn']);
    await maria.edit('medAdmins', await world.get('medAdmins', dose.id), { voided: true, voidReason: 'Wrong client' });
    await settle();
    expect(await inReview()).toEqual([]);
  });
});

test.for([
  [{ glucose: 380, callNurseFor: 'Insulin lispro' }, ['callNurse']],
  [{ glucose: 'HI' }, ['outsideLimits']],
  [{ glucose: 'LO' }, ['outsideLimits']],
])('a reading with %j is in Review as %j, with no limits set', async ([fields, flags]) => {
  const reading = await maria.create('readings', {
    clientId: 'eleanor',
    readingType: 'glucose',
    at: world.time.now(),
    ...fields,
  });

  await settle();
  expect(await world.get('alerts', `readings_${reading.id}`)).toMatchObject({ status: 'open', flags, record: fields });
});

test('a dose that is left out because the meter shows HI follows the order', async () => {
  await withhold('callNurse', await measure('HI'));
  expect(await inReview()).toEqual(['callNurse']);
});
