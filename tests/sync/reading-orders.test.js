import { beforeEach, expect, test } from 'vitest';

import { addDays, instantOf, MINUTE } from '#domain/calendar/days.js';
import { keptReading } from '#domain/medications/dose-readings.js';
import { doseRecord, omissionRecord } from '#domain/medications/dose-record.js';
import { orderSlotsOn } from '#domain/medications/dose-slots.js';
import { sweepAgency } from '#functions/medications/sweep.js';
import { FIRST_VERSION } from '#tests/support/defaults.js';
import { LISPRO } from '#tests/support/reading-orders.js';

import { createWorld } from './rig/world.js';

// It is noon, and Eleanor's sliding scale is due.
let world, maria, order, slot;

const settle = () => world.time.pass(MINUTE);
const measure = (glucose) =>
  maria.create('readings', { clientId: 'eleanor', readingType: 'glucose', glucose, at: slot.scheduledAt });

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
