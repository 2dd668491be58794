import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { addDays, DAY, MINUTE } from '#domain/calendar/days.js';
import { recountProgram } from '#functions/authorizations/recount-program.js';
import { copyBillingFile, exportBilling } from '#functions/billing/export-billing.js';
import { viewBilling } from '#functions/billing/view-billing.js';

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

describe('the list after an export', () => {
  // A context that runs `meanwhile` once, between the first read that `isWanted` and its answer.
  function interrupted(isWanted, meanwhile) {
    const { database } = world.server;
    const waiting = [meanwhile];

    async function find(agencyId, query) {
      const found = await database.find(agencyId, query);

      if (isWanted(query)) await waiting.pop()?.();

      return found;
    }

    return office.context({ database: { ...database, find } });
  }

  const readsForCheck = ({ collection, where }) => collection === 'visits' && where[0][0] === 'clientId';

  test('keeps the later days and the findings, without checking the client again', async () => {
    await office.setClient({ waiverId: 'W-1' });
    await office.work('09:00', '10:00', -2);
    for (const days of [-1, 0]) await office.addNote(await office.work('09:00', '10:00', days), 4);

    const before = await office.view();
    const onCheck = vi.fn();

    await exportBilling(office.context(), { ...office.request(before), to: addDays(day.day, -1) });

    const after = await viewBilling(interrupted(readsForCheck, onCheck));

    expect(after.ready).toEqual([{ day: day.day, lineCount: 1, units: 4 }]);
    expect(after.findings).toEqual(before.findings);
    expect(after.totals).toMatchObject({ findings: 1, held: 1 });
    expect(onCheck).not.toHaveBeenCalled();
  });

  test('rebills a line whose correction a colleague saw while the file was being made', async () => {
    const visit = await office.work('09:00', '10:00');
    const seen = office.request(await office.view());
    const correctAndLook = () => day.correct(visit, '09:00', '11:00').then(office.view);

    await exportBilling(
      interrupted(({ fields }) => fields?.includes('lines'), correctAndLook),
      seen,
    );
    expect(await office.view()).toMatchObject({
      ready: [],
      rebilling: [{ action: 'replace', units: 8, before: { units: 4 } }],
    });
  });

  test('does not get the lines back from a slow look that began while the file was being made', async () => {
    const visit = await office.work('09:00', '10:00');
    const seen = office.request(await office.view());
    let slowLook, goOn;

    async function startSlowLook() {
      await day.correct(visit, '09:00', '09:55');
      await world.time.pass(MINUTE);
      await new Promise((paused) => {
        slowLook = viewBilling(interrupted(readsForCheck, () => new Promise((resolve) => paused((goOn = resolve)))));
      });
    }

    await exportBilling(
      interrupted(({ fields }) => fields?.includes('lines'), startSlowLook),
      seen,
    );
    goOn();
    expect(await slowLook).toMatchObject({ ready: [], rebilling: [], lastFileNo: 1 });
  });

  test('is right when the export was cut short after its file was stored', async () => {
    const { database } = world.server;
    const transact = (...request) =>
      database.get('billingFiles', '1') ? Promise.reject(new Error('Unavailable')) : database.transact(...request);

    await office.work('09:00', '10:00');

    const seen = office.request(await office.view());
    const file = await exportBilling(office.context({ database: { ...database, transact } }), seen);

    expect(office.rowsOf(file, 'Units')).toEqual(['4']);
    expect(await office.view()).toMatchObject({ ready: [], rebilling: [] });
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
