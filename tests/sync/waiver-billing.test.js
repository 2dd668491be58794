import { beforeEach, describe, expect, test } from 'vitest';

import { addDays, HOUR } from '#domain/calendar/days.js';
import { decisionsFor } from '#domain/review/review.js';
import { noteOutcome, unitAllowance, unitsIn } from '#domain/waiver/waiver-units.js';
import { visitVerification } from '#functions/visits/reports/visit-verification.js';
import { csvRows } from '#tests/support/reports.js';

import { reportContext } from './rig/hours.js';
import { REASON, workingDay } from './rig/working-day.js';

let day;

beforeEach(async () => {
  day = await workingDay();
});

const write = (visit, units, phone) => day.create('waiverNotes', { visitId: visit.id, day: visit.day, units }, phone);

async function verification() {
  const { bytes } = await visitVerification(reportContext(day.world, { from: day.day, to: addDays(day.day, 1) }));

  return csvRows(bytes);
}

const unitsBilled = async () => ({
  report: Number((await verification())[0]['Units in notes']),
  phone: unitsIn(await day.maria.read('waiverNotes', { clientId: 'eleanor' })),
});

describe('a sent note', () => {
  test('is corrected by a supervisor, with its history and an audit entry', async () => {
    const note = await write(await day.work('09:00', '10:00'), 40);
    const change = { userId: day.dana.userId, reason: REASON, before: { units: 40 }, after: { units: 4 } };

    expect(await day.openFlags()).toEqual(['overUnits']);
    expect(await verification()).toMatchObject([{ Flags: 'Too many units' }]);
    expect(await day.supervise('waiverNotes', note, { units: 4 })).toMatchObject({ history: [change] });
    expect((await day.world.all('audit')).filter(({ entity }) => entity === 'waiverNotes')).toMatchObject([change]);
    expect(await unitsBilled()).toEqual({ report: 4, phone: 4 });
    expect(await day.openFlags()).toEqual([]);
  });

  test('is voided by a supervisor, which frees its units for another note', async () => {
    const visit = await day.work('09:00', '10:00');
    const wrong = await write(visit, 4);

    await write(visit, 3);
    await day.supervise('waiverNotes', wrong, { voided: true, voidReason: REASON });
    expect(await unitsBilled()).toEqual({ report: 3, phone: 3 });
    expect(await day.openFlags()).toEqual([]);
  });

  test('stops counting when its visit is removed, and stays in Review until it is voided', async () => {
    const visit = await day.work('09:00', '10:00');
    const note = await write(visit, 4);

    await day.supervise('visits', visit, { deleted: true });
    expect(await unitsBilled()).toEqual({ report: 0, phone: 0 });
    expect(decisionsFor(await day.itemWith('visitRemoved'))).toEqual([]);
    await day.supervise('waiverNotes', note, { voided: true, voidReason: REASON });
    expect(await day.openFlags()).toEqual([]);
  });

  test('counts again, with the hours, when its visit is restored', async () => {
    const visit = await day.work('09:00', '10:00');

    await write(visit, 4);
    await day.supervise('visits', visit, { deleted: true });
    await day.supervise('visits', visit, { deleted: false });
    expect(await unitsBilled()).toEqual({ report: 4, phone: 4 });
    expect(await day.minutesPaid()).toEqual({ timesheet: 60, phone: 60 });
    expect(await day.openFlags()).toEqual([]);
  });

  test.for([
    ['apply', 4],
    ['keep', 2],
  ])('with a held edit shows and bills, on "%s", %i units', async ([decision, units]) => {
    const visit = await day.work('09:00', '10:00');
    const note = await write(visit, 2);

    await day.maria.edit('waiverNotes', note, { units: 4 });
    await day.settle();
    expect(noteOutcome(await day.itemWith('held'), decision, { visit, notes: [note] })).toMatchObject({
      units,
      most: 4,
    });
    await day.decide('held', decision);
    expect(await unitsBilled()).toEqual({ report: units, phone: units });
  });
});

test('a caregiver’s note on a colleague’s visit is flagged, and a supervisor’s is not', async () => {
  const visit = await day.work('09:00', '10:00');

  expect((await write(visit, 1, day.dana)).flags).toBeUndefined();
  expect((await write(visit, 1, await day.world.phoneOf('james'))).flags).toEqual(['colleaguesVisit']);
});

test('a code that the program lacks is flagged until it is corrected, and one that is dropped later is not', async () => {
  const visit = await day.work('09:00', '10:00');
  const note = await day.create('waiverNotes', { visitId: visit.id, day: visit.day, serviceCode: 'S5125' });

  expect(await day.openFlags()).toEqual(['unlistedCode']);
  expect(await verification()).toMatchObject([{ Flags: 'Service code not in the program' }]);
  await day.supervise('waiverNotes', note, { serviceCode: 'T1019' });
  await day.supervise('programs', { id: 'north' }, { serviceCodes: ['T2021'] });
  await day.supervise('waiverNotes', note, { units: 2 });
  expect(await day.openFlags()).toEqual([]);
});

test('a visit left open for 20 hours offers no units', async () => {
  const visit = await day.clockIn('09:00');

  expect(unitAllowance({ visit, notes: [], now: visit.inAt + 16 * HOUR }).left).toBe(64);
  expect(unitAllowance({ visit, notes: [], now: visit.inAt + 20 * HOUR }).left).toBe(0);
});

test.for(['before', 'after'])('a visit that arrives %s its set-up changes keeps that of its own day', async (order) => {
  const today = addDays(day.day, 1);
  const home = await day.world.get('locations', 'eleanor-home');
  const workYesterday = async () => write(await day.work('09:00', '10:05'), 5);

  await day.supervise('clients', { id: 'eleanor' }, { waiverId: 'OLD', waiverStart: '2025-06-09', waiverEnd: day.day });
  if (order === 'before') await workYesterday();
  await day.supervise('clients', { id: 'eleanor' }, { waiverId: 'NEW', waiverStart: today, waiverEnd: '2027-06-08' });
  await day.supervise('programs', { id: 'north' }, { rounding: 'completed' });
  await day.supervise('locations', home, { label: 'New flat', lat: home.lat + 1 });
  if (order === 'after') await workYesterday();
  expect(await day.openFlags()).toEqual([]);

  await day.world.time.pass(4 * HOUR);
  await day.work(day.at('09:00', 1), day.at('10:05', 1));
  expect(await verification()).toMatchObject([
    { 'Waiver ID': 'OLD', 'Units allowed': '5', 'Units in notes': '5', Location: 'Home', Flags: '' },
    { 'Waiver ID': 'NEW', 'Units allowed': '4', Location: 'New flat', Flags: 'Outside the radius' },
  ]);
});
