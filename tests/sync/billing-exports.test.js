import { afterEach, beforeEach, describe, expect, test } from 'vitest';

import { addDays, DAY } from '#domain/calendar/days.js';
import { recountProgram } from '#functions/authorizations/recount-program.js';
import { copyBillingFile, exportBilling } from '#functions/billing/export-billing.js';

import { billingDay } from './rig/billing-day.js';

let day, world, office;

beforeEach(async () => {
  ({ day, world, office } = await billingDay());
});

afterEach(() => expect(world.server.failures).toEqual([]));

describe('an export', () => {
  test('goes to one of two supervisors, and a lost one can be had again as it was', async () => {
    const visit = await office.work('09:00', '10:00');
    const seen = office.request(await office.view());
    const { database } = world.server;
    let file;

    // The colleague exports after this call has read its lines, and before it stores them.
    async function find(agencyId, query) {
      const found = await database.find(agencyId, query);

      if (query.fields?.includes('lines')) file = await exportBilling(office.context(), seen);

      return found;
    }

    await expect(exportBilling(office.context({ database: { ...database, find } }), seen)).rejects.toMatchObject(
      office.refusal('crossed'),
    );
    await expect(exportBilling(office.context(), seen)).rejects.toMatchObject(office.refusal('crossed'));
    await expect(office.exportFile()).rejects.toMatchObject(office.refusal('nothing'));

    await day.correct(visit, '09:00', '11:00');
    expect(await copyBillingFile(office.context(), { fileNo: 1 })).toEqual(file);
  });

  test('refuses a day that is not over', async () => {
    const asked = { ...office.request(await office.view()), to: world.today() };

    await expect(exportBilling(office.context(), asked)).rejects.toMatchObject(office.refusal('notOver'));
  });
});

describe('an exported line', () => {
  let visit;

  beforeEach(async () => {
    visit = await office.work('09:00', '10:00');
    await office.exportFile();
    await office.view();
  });

  test('is rebilled once when its units change, and not when only its minutes do', async () => {
    await day.correct(visit, '09:00', '09:55');
    expect((await office.view()).rebilling).toEqual([]);

    await day.correct(visit, '09:00', '11:00');
    await expect(office.exportFile()).rejects.toMatchObject(office.refusal('nothing'));
    expect(await office.rebilled('Exported in file', 'Exported units')).toEqual(['Replace 1 4 8']);
    expect((await office.view()).rebilling).toEqual([]);
  });

  test('is voided when its visit is removed, and billed anew when that is restored', async () => {
    await day.supervise('visits', visit, { deleted: true });
    expect(await office.rebilled()).toEqual(['Void 0']);

    await day.supervise('visits', visit, { deleted: false });
    expect(await office.billed()).toEqual([`${day.day} 4`]);
  });

  test('is voided in the same file that adds the day to which its visit moved', async () => {
    await day.correct(visit, day.at('09:00') - DAY, day.at('10:00') - DAY);

    expect((await office.view()).ready).toEqual([]);
    expect(await office.rebilled('Date of service')).toEqual([`Add ${addDays(day.day, -1)} 4`, `Void ${day.day} 0`]);
  });

  test('waits for a fix before it is rebilled, and is listed when it can no longer be defended', async () => {
    await office.setClient({ waiverId: 'W-1' });

    expect(await office.view()).toMatchObject({
      findings: [{ problems: ['noNote'], exported: true }],
      rebilling: [{ action: 'replace', heldBy: ['noNote'] }],
    });
    await expect(office.exportFile('rebilling')).rejects.toMatchObject(office.refusal('nothing'));
  });

  test('is rebilled when its service’s unit is changed for past days', async () => {
    const before = await world.get('programs', 'north');
    const after = await office.setProgram({
      serviceRules: [{ code: 'T1019', unitLength: 'hour', roundedPer: 'visit', groupModifiers: [] }],
    });

    await recountProgram(world.server.database, { ...office.context(), before, after });
    expect(await office.rebilled('Unit')).toEqual(['Replace Hour 1']);
  });

  test('is rebilled when a housemate’s attendance changes her group size', async () => {
    const groupModifiers = [{ size: 2, modifier: 'UN' }];

    await office.setProgram({
      serviceRules: [{ code: 'T1019', unitLength: 'quarterHour', roundedPer: 'visit', groupModifiers }],
    });
    await office.view();

    const fields = { ...world.sample('attendances', 'walter'), visitId: visit.id, serviceCode: 'T1019' };
    const attendance = await day.create('attendances', fields, day.dana);

    expect(await office.rebilled('Modifiers')).toEqual(['Void  0', 'Add UN 4']);
    expect(office.rowsOf(await office.exportFile(), 'Modifiers', 'Units')).toEqual(['UN 4']);
    await office.view();

    await day.supervise('attendances', attendance, { stays: [{ from: null, to: day.at('09:30') }] });
    expect(await office.rebilled('Modifiers')).toEqual(['Add  2', 'Replace UN 2', 'Replace UN 2']);
  });
});
