import map from 'lodash/map.js';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';

import { addDays, HOUR } from '#domain/calendar/days.js';
import { exportHeldLines } from '#functions/billing/export-billing.js';
import { viewBilling } from '#functions/billing/view-billing.js';

import { billingDay } from './rig/billing-day.js';
import { clockOut } from './rig/samples.js';

let day, world, office;

beforeEach(async () => {
  ({ day, world, office } = await billingDay());
});

afterEach(() => expect(world.server.failures).toEqual([]));

describe('the list and the file', () => {
  test('ask nothing of an agency without notes, signatures, authorizations or credentials', async () => {
    await office.work('09:00', '10:00');
    await office.work('14:00', '14:30');

    expect(await office.view()).toMatchObject({ findings: [], ready: [{ day: day.day, lineCount: 1, units: 6 }] });
    expect(await office.billed()).toEqual([`${day.day} 6`]);
    expect(await office.view()).toMatchObject({ ready: [], rebilling: [] });
  });

  test('hold a visit of two months ago until its note is written, and bill the rest', async () => {
    await office.setClient({ waiverId: 'W-1' });

    const old = await office.work('09:00', '10:00', -60);

    await office.view();
    await office.addNote(await office.work('09:00', '09:30'), 2);

    expect((await office.view()).findings).toMatchObject([{ visitId: old.id, problems: ['noNote'], units: 4 }]);
    expect(await office.billed()).toEqual([`${day.day} 2`]);
    expect(office.rowsOf(await exportHeldLines(office.context()), 'Held because', 'Units')).toEqual([
      'No waiver note 4',
    ]);

    await office.addNote(old, 4);
    expect(await office.billed()).toEqual([`${old.day} 4`]);
  });

  test('follow the settings', async () => {
    await office.setClient({ waiverId: 'W-1' });
    await office.work('09:00', '10:00', -2);
    await office.work('09:00', '10:00');
    expect(await office.problems()).toHaveLength(2);

    office.setBilling({ from: day.day });
    expect(await office.problems()).toHaveLength(1);

    office.setBilling({ needsNotes: false });
    expect(await office.billed()).toEqual([`${day.day} 4`]);
  });

  test('hold a day while a visit is under way, and list it once it looks forgotten', async () => {
    await office.work('06:00', '07:00');
    await day.create('visits', { serviceCode: 'T1019', inAt: day.at('23:30'), createdAt: day.at('23:30') });
    expect(await office.view()).toMatchObject({ findings: [], ready: [] });

    await world.time.pass(12 * HOUR);
    expect((await office.view()).findings).toMatchObject([{ problems: ['noClockOut'], units: null }]);
    await expect(office.settleFirst('billAll')).rejects.toMatchObject(office.refusal('mustBeFixed'));
    expect(office.rowsOf(await exportHeldLines(office.context()), 'Units').sort()).toEqual(['', '4']);
  });

  test('hold a visit while its flag or its worker’s request is open in Review', async () => {
    const visit = await office.work('09:00', '10:00', 0, { outLat: 10 });

    expect((await office.view()).findings).toMatchObject([{ problems: ['openFlag'], flags: ['outsideRadius'] }]);
    await day.decide('outsideRadius', 'acknowledge');
    expect(await office.problems()).toEqual([]);

    await day.request('09:00', '11:00', { visitId: visit.id });
    expect((await office.view()).findings).toMatchObject([{ flags: ['timeRequest'] }]);
    await day.decide('timeRequest', 'decline');
    expect(await office.billed()).toEqual([`${day.day} 4`]);
  });

  test('want a signature where the program asks for one', async () => {
    await world.transact(async (unit) =>
      unit.put('programs', { ...(await unit.get('programs', 'north')), signaturesFrom: 0, pastValues: [] }),
    );

    const visit = await office.work('09:00', '10:00');

    expect(await office.problems()).toEqual([['noSignature']]);
    await day.create('signatures', { visitId: visit.id, workerId: visit.userId });
    expect(await office.problems()).toEqual([]);
  });

  test('keep listing a visit in the gap before a credential was renewed', async () => {
    const cpr = (issued, expires) => ({
      ...{ id: `cpr${expires}`, name: 'CPR' },
      ...{ issuedOn: addDays(day.day, issued), expiresOn: addDays(day.day, expires) },
    });

    for (const days of [-3, -2, -1]) await office.work('09:00', '10:00', days);
    await office.view();
    await office.setCredentials([cpr(-300, -3)]);
    expect(await office.problems()).toHaveLength(2);

    await office.setCredentials([cpr(-300, -3), cpr(-1, 300)]);
    expect((await office.view()).findings).toMatchObject([{ day: addDays(day.day, -2), credentials: ['CPR'] }]);
  });

  test('want an authorization once the agency has one for the code, but not for what was exported before', async () => {
    await office.work('09:00', '10:00', -3);
    await office.exportFile();
    await office.work('09:00', '10:00', -2);
    await office.work('09:00', '10:00');
    await office.view();

    const authorization = await office.authorize({ firstDay: day.day, totalUnits: 3 });

    expect(await office.problems()).toEqual([['noAuthorization'], ['overAuthorization']]);

    await day.supervise('authorizations', authorization, { firstDay: addDays(day.day, -2), totalUnits: 8 });
    expect(office.rowsOf(await office.exportFile(), 'Authorization', 'Units')).toEqual(['PA-1 4', 'PA-1 4']);
  });

  test.for(['the unit', 'the authorization'])(
    'hold the visits after a change of unit that crossed a new authorization, where %s arrives last',
    async (last) => {
      const priya = await world.phoneOf('priya');
      const lateOne = last === 'the unit' ? day.dana : priya;
      const hourly = { code: 'T1019', appliesAt: day.at('00:00'), unitLength: 'hour', roundedPer: 'visit' };
      const fields = { ...world.sample('authorizations', 'eleanor'), firstDay: addDays(day.day, -2), totalUnits: 40 };

      for (const days of [-1, 0]) await office.work('09:00', '11:00', days);
      lateOne.set({ airplane: true });
      await office.setProgram({ serviceRules: [{ ...hourly, groupModifiers: [] }] });

      const authorization = await day.create('authorizations', fields, priya);

      await office.view();
      lateOne.set({ airplane: false });
      expect((await office.view()).findings).toMatchObject([
        { day: day.day, problems: ['mixedUnits'], authorizationId: authorization.id },
      ]);
      expect(await office.billed()).toEqual([`${addDays(day.day, -1)} 8`]);

      await day.supervise('authorizations', authorization, { lastDay: addDays(day.day, -1) });
      await office.authorize({ id: 'in-hours', firstDay: day.day, totalUnits: 8 });
      expect(await office.billed()).toEqual([`${day.day} 2`]);
    },
  );

  test('leave out the minutes that a night before the first day has billed', async () => {
    const [inAt, outAt] = [day.at('22:00', -1), day.at('09:30')];
    const night = { serviceCode: 'T1019', inAt, createdAt: inAt, day: addDays(day.day, -1), ...clockOut(outAt) };

    office.setBilling({ from: day.day });
    await day.create('visits', night, day.dana);
    await office.work('09:00', '10:00');
    expect(await office.billed()).toEqual([`${day.day} 2`]);
  });

  test('bill a visit without a service under the code of its note', async () => {
    const visit = await office.work('09:00', '10:00', 0, { serviceCode: null });

    expect(await office.problems()).toEqual([['noCode']]);
    await office.addNote(visit, 4);
    expect(office.rowsOf(await office.exportFile(), 'Service code', 'Units')).toEqual(['T1019 4']);
  });
});

test('a look at the list reads no visit that has not changed', async () => {
  const { database } = world.server;
  const read = [];

  async function find(agencyId, query) {
    const found = await database.find(agencyId, query);

    if (query.collection === 'visits') read.push(...map(found, 'id'));

    return found;
  }

  await office.setClient({ waiverId: 'W-1' });
  await office.work('09:00', '10:00', -60);
  await office.view();

  const { id } = await office.work('09:00', '10:00');
  const { findings } = await viewBilling(office.context({ database: { ...database, find } }));

  expect(findings).toHaveLength(2);
  expect(new Set(read)).toEqual(new Set([id]));
});
