import { beforeEach, describe, expect, test } from 'vitest';

import { unitsUsed } from '#domain/authorizations/authorizations.js';
import { addDays, DAY } from '#domain/calendar/days.js';
import { recountProgram } from '#functions/authorizations/recount-program.js';
import { inUnit } from '#functions/records/unit-of-work.js';

import { clockOut } from './rig/samples.js';
import { workingDay } from './rig/working-day.js';

const SERVICE = { serviceCode: 'T1019' };

let day;

beforeEach(async () => {
  day = await workingDay();
});

const authorize = (fields) => day.create('authorizations', fields, day.dana);
const usedOf = async ({ id }) => (await day.world.get('authorizations', id)).usedByDay;
const setRule = (rule, more) =>
  day.supervise(
    'programs',
    { id: 'north' },
    {
      serviceRules: [{ code: 'T1019', unitLength: 'quarterHour', roundedPer: 'visit', groupModifiers: [], ...rule }],
      ...more,
    },
  );

const work = async (from, to) =>
  day.end(await day.create('visits', { ...SERVICE, inAt: day.at(from), createdAt: day.at(from) }), to);

// Dana's visit, which Maria cannot read.
async function colleagueWorks(from, to, days = 0) {
  const [inAt, outAt] = [day.at(from, days), day.at(to, days)];

  return day.create(
    'visits',
    { ...SERVICE, inAt, createdAt: inAt, day: addDays(day.day, days), ...clockOut(outAt) },
    day.dana,
  );
}

describe("an authorization's used units", () => {
  test("reach a caregiver with her colleagues' visits and those older than her phone keeps", async () => {
    await colleagueWorks('09:00', '11:00', -60);
    await authorize({ usedElsewhere: 10 });
    await colleagueWorks('06:00', '07:00');
    await work('09:00', '09:40');

    const [onPhone] = await day.maria.read('authorizations', { clientId: 'eleanor' });

    expect(onPhone.usedByDay).toEqual({ [addDays(day.day, -60)]: 8, [day.day]: 7 });
    expect(unitsUsed(onPhone)).toBe(25);
  });

  test('stay with past visits when the program later lists the code with its modifier, or drops that again', async () => {
    const setCodes = (...serviceCodes) => day.supervise('programs', { id: 'north' }, { serviceCodes });

    await setCodes('T1019');

    const authorization = await authorize({ modifiers: ['U1'] });

    await work('09:00', '10:00');
    await setCodes('T1019', 'T1019 U1');
    await day.world.time.pass(DAY);
    await colleagueWorks('09:00', '10:00', 1);
    await setCodes('T1019');
    await day.supervise('authorizations', authorization, { lastDay: addDays(day.day, 400) });

    expect(await usedOf(authorization)).toEqual({ [day.day]: 4 });
  });

  test('follow a visit that is corrected to another day, removed and restored', async () => {
    const authorization = await authorize();
    const visit = await work('09:00', '10:00');
    const corrected = { [addDays(day.day, -1)]: 8 };

    await day.correct(visit, day.at('23:00', -1), '01:00');
    expect(await usedOf(authorization)).toEqual(corrected);
    await day.supervise('visits', visit, { deleted: true });
    expect(await usedOf(authorization)).toEqual({});
    await day.supervise('visits', visit, { deleted: false });
    expect(await usedOf(authorization)).toEqual(corrected);
  });

  test('pass to a renewal, and back when it is removed or its dates are corrected', async () => {
    const first = await authorize();

    await work('09:00', '10:00');

    const renewal = await authorize({ authorizationNo: 'PA-2', firstDay: day.day });
    const both = () => Promise.all([first, renewal].map(usedOf));
    const used = { [day.day]: 4 };

    expect(await both()).toEqual([{}, used]);
    await day.supervise('authorizations', renewal, { deleted: true });
    expect(await both()).toEqual([used, {}]);
    await day.supervise('authorizations', renewal, { deleted: false });
    expect(await both()).toEqual([{}, used]);
    await day.supervise('authorizations', renewal, { firstDay: addDays(day.day, 1) });
    expect(await both()).toEqual([used, {}]);
  });

  test("follow a housemate's stay, which changes the group's size for both", async () => {
    await setRule({ groupModifiers: [{ size: 2, modifier: 'UN' }] });

    const all = [await authorize(), await authorize({ modifiers: ['UN'] }), await authorize({ clientId: 'walter' })];
    const used = async () => (await Promise.all(all.map(usedOf))).map((usedByDay) => unitsUsed({ usedByDay }));
    const visit = await work('09:00', '12:00');
    const stays = [{ from: day.at('10:00'), to: null }];
    const attendance = await day.create('attendances', {
      ...day.world.sample('attendances', 'walter'),
      ...SERVICE,
      day: day.day,
      visitId: visit.id,
      stays,
    });

    expect(await used()).toEqual([4, 8, 8]);
    await day.correct(visit, '09:00', '13:00');
    expect(await used()).toEqual([4, 12, 12]);
    await day.supervise('attendances', attendance, { stays: [] });
    expect(await used()).toEqual([16, 0, 0]);
  });

  test('cannot be written by a phone, nor are they lost to an edit of an older copy', async () => {
    const authorization = await authorize({ usedByDay: { '2020-01-01': 50 } });

    await work('09:00', '10:00');
    await day.dana.edit('authorizations', authorization, { totalUnits: 200, usedByDay: {} });
    await day.settle();
    expect(await day.world.get('authorizations', authorization.id)).toMatchObject({ totalUnits: 200 });
    expect(await usedOf(authorization)).toEqual({ [day.day]: 4 });
  });

  test("are counted again when the service's rule is corrected for past days", async () => {
    const authorization = await authorize();
    const before = await day.world.get('programs', 'north');
    const { database, agency } = day.world.server;

    await colleagueWorks('09:00', '11:00', -50);
    await work('09:00', '11:00');

    const after = await setRule({ unitLength: 'hour', appliesAt: day.at('00:00', -3) });

    await recountProgram(database, { agency, before, after, clock: day.world.time.now });
    expect(await usedOf(authorization)).toEqual({ [addDays(day.day, -50)]: 8, [day.day]: 2 });
  });
});

describe("a waiver note's limit", () => {
  const write = (visit, units, more) => day.create('waiverNotes', { visitId: visit.id, units, ...more });

  test('leaves out what a night shift that arrives late has billed, until that is corrected', async () => {
    const visit = await work('08:00', '09:00');

    await write(visit, 4, SERVICE);

    const inAt = day.at('22:00', -1);
    const fields = { ...SERVICE, inAt, createdAt: inAt, day: addDays(day.day, -1), ...clockOut(day.at('08:30')) };
    const night = await day.create('visits', fields, day.dana);

    expect(await day.openFlags()).toEqual(['overUnits']);

    const authorization = await authorize();

    expect(await usedOf(authorization)).toEqual({ [night.day]: 42, [day.day]: 2 });
    await day.correct(night, inAt, '08:00');
    expect(await usedOf(authorization)).toEqual({ [night.day]: 40, [day.day]: 4 });
    expect(await day.openFlags()).not.toContain('overUnits');
  });

  test('is known during the visit for a resident whom two workers tick, and follows an untick', async () => {
    const tick = ({ id }, phone) =>
      day.create(
        'attendances',
        { ...day.world.sample('attendances', 'walter'), ...SERVICE, day: day.day, visitId: id },
        phone,
      );
    const outgoing = await tick(await colleagueWorks('06:00', '08:30'), day.dana);
    const visit = await day.create('visits', { ...SERVICE, inAt: day.at('08:00'), createdAt: day.at('08:00') });
    const incoming = await tick(visit);
    const billedElsewhere = async () => (await day.world.get('attendances', incoming.id)).billedElsewhere;

    expect(await billedElsewhere()).toEqual([{ from: day.at('08:00'), to: day.at('08:30') }]);
    await day.end(visit, '09:00');
    await write(visit, 4, { ...SERVICE, clientId: 'walter', attendanceId: incoming.id });
    expect(await day.openFlags()).toEqual(['overUnits']);
    await day.supervise('attendances', outgoing, { stays: [] });
    expect(await billedElsewhere()).toBeNull();
    expect(await day.openFlags()).toEqual([]);
  });

  test("is the visit's share of its day, also when a colleague's earlier visit arrives late", async () => {
    await setRule({ roundedPer: 'day' });

    const visit = await work('12:00', '12:20');

    await write(visit, 2);
    expect(await day.openFlags()).toEqual([]);

    const earlier = await colleagueWorks('08:00', '08:20');

    expect(await day.openFlags()).toEqual(['overUnits']);
    await day.supervise('visits', earlier, { deleted: true });
    expect(await day.openFlags()).toEqual([]);
  });

  test("is 0 on a daily service's second visit, whose note is flagged until it is voided", async () => {
    await setRule({ unitLength: 'day' });
    await colleagueWorks('06:00', '07:00');

    const visit = await work('09:00', '11:00');
    const note = await write(visit, 1, SERVICE);

    expect(await day.openFlags()).toEqual(['overUnits']);
    await day.supervise('waiverNotes', note, { voided: true, voidReason: 'Billed with the first visit' });
    expect(await day.openFlags()).toEqual([]);
  });

  test('stays as it was on two overlapping visits from 1.0.0 when an authorization is entered for their day', async () => {
    const visit = await work('09:00', '10:00');
    const { world } = day;

    await write(visit, 4, SERVICE);

    // Stored as 1.0.0 left it, with no look at the other visit.
    const stored = await world.get('visits', visit.id);
    const earlier = { ...stored, id: 'earlier', inAt: day.at('08:00') };

    await inUnit(world.server.database, { agency: world.server.agency, now: world.time.now() }, async (unit) =>
      unit.put('visits', earlier),
    );
    expect(await usedOf(await authorize())).toEqual({ [day.day]: 8 });
    expect(await day.openFlags()).toEqual([]);
  });

  test("is in the service's own unit", async () => {
    await setRule({ unitLength: 'hour' });

    const visit = await work('09:00', '11:00');

    await write(visit, 2);
    expect(await day.openFlags()).toEqual([]);
    await write(visit, 1);
    expect(await day.openFlags()).toEqual(['overUnits']);
  });
});
