import map from 'lodash/map.js';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';

import { outcomesFor } from '#domain/billing/settlements.js';
import { addDays, DAY, HOUR, MINUTE } from '#domain/calendar/days.js';
import { recountProgram } from '#functions/authorizations/recount-program.js';
import { copyBillingFile, exportBilling, exportHeldLines } from '#functions/billing/export-billing.js';
import { settleVisit } from '#functions/billing/settle-visit.js';
import { viewBilling } from '#functions/billing/view-billing.js';
import { csvRows } from '#tests/support/reports.js';

import { clockOut } from './rig/samples.js';
import { workingDay } from './rig/working-day.js';

let day, world, billing;

beforeEach(async () => {
  day = await workingDay();
  world = day.world;
  billing = { from: addDays(day.day, -90), needsNotes: true };
  await setProgram({ serviceCodes: ['T1019'] });
  await setClient({ waiverType: null, waiverId: null });
  await view();
});

afterEach(() => expect(world.server.failures).toEqual([]));

const context = (more) => ({
  ...{ database: world.server.database, agency: { ...world.server.agency, billing } },
  ...{ user: world.staff.dana, clock: world.time.now, ...more },
});

// The wait outlasts the minutes that are read twice, so that only a change itself makes the server look again.
async function view() {
  await world.time.pass(6 * MINUTE);

  return viewBilling(context());
}

const setClient = (changes) => day.supervise('clients', { id: 'eleanor' }, changes);
const setProgram = (changes) => day.supervise('programs', { id: 'north' }, changes);
const setCredentials = (credentials) =>
  world.transact(async (unit) => unit.put('users', { ...(await unit.get('users', day.maria.userId)), credentials }));
const authorize = (fields) => day.create('authorizations', fields, day.dana);
const addNote = ({ id, day: on }, units) => day.create('waiverNotes', { visitId: id, day: on, units });
const problems = async () => map((await view()).findings, 'problems');
const refusal = (reason) => ({ details: { reason } });
const rowsOf = (file, ...columns) => csvRows(file.bytes).map((row) => columns.map((column) => row[column]).join(' '));
const request = ({ lastFileNo }, kind = 'billing') => ({ kind, to: day.day, lastFileNo });
const exportFile = async (kind) => exportBilling(context(), request(await view(), kind));
const billed = async () => rowsOf(await exportFile(), 'Date of service', 'Units');
const rebilled = async (...columns) => rowsOf(await exportFile('rebilling'), 'Action', ...columns, 'Units');
const settle = (finding, outcome) => settleVisit(context(), { ...finding, outcome, reason: 'She has left us' });
const undoFirst = async () => {
  const [settlement] = await world.all('billingSettlements');

  await settle({ ...settlement, problems: [], settledAt: settlement.at }, null);
};
const settleFirst = async (outcome) => settle((await view()).findings[0], outcome);

// A visit that reaches the server as it ends, so that an old one has no flag for arriving late.
async function work(from, to, days = 0, fields = {}) {
  const [inAt, outAt] = [day.at(from, days), day.at(to, days)];
  const visit = await day.create('visits', {
    ...{ serviceCode: 'T1019', inAt, createdAt: inAt, day: addDays(day.day, days), ...clockOut(outAt), ...fields },
  });

  if (visit.flags?.includes('latePunch')) await day.decide('latePunch', 'acknowledge');

  return visit;
}

describe('the list and the file', () => {
  test('ask nothing of an agency without notes, signatures, authorizations or credentials', async () => {
    await work('09:00', '10:00');
    await work('14:00', '14:30');

    expect(await view()).toMatchObject({ findings: [], ready: [{ day: day.day, lineCount: 1, units: 6 }] });
    expect(await billed()).toEqual([`${day.day} 6`]);
    expect(await view()).toMatchObject({ ready: [], rebilling: [] });
  });

  test('hold a visit of two months ago until its note is written, and bill the rest', async () => {
    await setClient({ waiverId: 'W-1' });

    const old = await work('09:00', '10:00', -60);

    await view();
    await addNote(await work('09:00', '09:30'), 2);

    expect((await view()).findings).toMatchObject([{ visitId: old.id, problems: ['noNote'], units: 4 }]);
    expect(await billed()).toEqual([`${day.day} 2`]);
    expect(rowsOf(await exportHeldLines(context()), 'Held because', 'Units')).toEqual(['No waiver note 4']);

    await addNote(old, 4);
    expect(await billed()).toEqual([`${old.day} 4`]);
  });

  test('follow the settings', async () => {
    await setClient({ waiverId: 'W-1' });
    await work('09:00', '10:00', -2);
    await work('09:00', '10:00');
    expect(await problems()).toHaveLength(2);

    billing = { ...billing, from: day.day };
    expect(await problems()).toHaveLength(1);

    billing = { ...billing, needsNotes: false };
    expect(await billed()).toEqual([`${day.day} 4`]);
  });

  test('hold a day while a visit is under way, and list it once it looks forgotten', async () => {
    await work('06:00', '07:00');
    await day.create('visits', { serviceCode: 'T1019', inAt: day.at('23:30'), createdAt: day.at('23:30') });
    expect(await view()).toMatchObject({ findings: [], ready: [] });

    await world.time.pass(12 * HOUR);
    expect((await view()).findings).toMatchObject([{ problems: ['noClockOut'], units: null }]);
    await expect(settleFirst('billAll')).rejects.toMatchObject(refusal('mustBeFixed'));
    expect(rowsOf(await exportHeldLines(context()), 'Units').sort()).toEqual(['', '4']);
  });

  test('hold a visit while its flag or its worker’s request is open in Review', async () => {
    const visit = await work('09:00', '10:00', 0, { outLat: 10 });

    expect((await view()).findings).toMatchObject([{ problems: ['openFlag'], flags: ['outsideRadius'] }]);
    await day.decide('outsideRadius', 'acknowledge');
    expect(await problems()).toEqual([]);

    await day.request('09:00', '11:00', { visitId: visit.id });
    expect((await view()).findings).toMatchObject([{ flags: ['timeRequest'] }]);
    await day.decide('timeRequest', 'decline');
    expect(await billed()).toEqual([`${day.day} 4`]);
  });

  test('want a signature where the program asks for one', async () => {
    await world.transact(async (unit) =>
      unit.put('programs', { ...(await unit.get('programs', 'north')), signaturesFrom: 0, pastValues: [] }),
    );

    const visit = await work('09:00', '10:00');

    expect(await problems()).toEqual([['noSignature']]);
    await day.create('signatures', { visitId: visit.id, workerId: visit.userId });
    expect(await problems()).toEqual([]);
  });

  test('keep listing a visit in the gap before a credential was renewed', async () => {
    const cpr = (issued, expires) => ({
      ...{ id: `cpr${expires}`, name: 'CPR' },
      ...{ issuedOn: addDays(day.day, issued), expiresOn: addDays(day.day, expires) },
    });

    for (const days of [-3, -2, -1]) await work('09:00', '10:00', days);
    await view();
    await setCredentials([cpr(-300, -3)]);
    expect(await problems()).toHaveLength(2);

    await setCredentials([cpr(-300, -3), cpr(-1, 300)]);
    expect((await view()).findings).toMatchObject([{ day: addDays(day.day, -2), credentials: ['CPR'] }]);
  });

  test('want an authorization once the agency has one for the code, but not for what was exported before', async () => {
    await work('09:00', '10:00', -3);
    await exportFile();
    await work('09:00', '10:00', -2);
    await work('09:00', '10:00');
    await view();

    const authorization = await authorize({ firstDay: day.day, totalUnits: 3 });

    expect(await problems()).toEqual([['noAuthorization'], ['overAuthorization']]);

    await day.supervise('authorizations', authorization, { firstDay: addDays(day.day, -2), totalUnits: 8 });
    expect(rowsOf(await exportFile(), 'Authorization', 'Units')).toEqual(['PA-1 4', 'PA-1 4']);
  });

  test('leave out the minutes that a night before the first day has billed', async () => {
    const [inAt, outAt] = [day.at('22:00', -1), day.at('09:30')];
    const night = { serviceCode: 'T1019', inAt, createdAt: inAt, day: addDays(day.day, -1), ...clockOut(outAt) };

    billing = { ...billing, from: day.day };
    await day.create('visits', night, day.dana);
    await work('09:00', '10:00');
    expect(await billed()).toEqual([`${day.day} 2`]);
  });

  test('bill a visit without a service under the code of its note', async () => {
    const visit = await work('09:00', '10:00', 0, { serviceCode: null });

    expect(await problems()).toEqual([['noCode']]);
    await addNote(visit, 4);
    expect(rowsOf(await exportFile(), 'Service code', 'Units')).toEqual(['T1019 4']);
  });
});

describe('a settlement', () => {
  test('bills a visit despite the problems that were seen, and no others', async () => {
    await setClient({ waiverId: 'W-1' });

    const visit = await work('09:00', '10:00');

    await settleFirst('billAll');
    expect(await view()).toMatchObject({ findings: [], ready: [{ units: 4 }] });
    expect(await day.maria.read('visits', { from: day.day, to: day.day })).toMatchObject([
      { settlements: [{ problems: ['noNote'] }] },
    ]);

    await day.correct(visit, '09:00', '10:30');
    await authorize({ totalUnits: 5 });
    expect(await problems()).toEqual([['overAuthorization']]);
  });

  test('can bill only the units that are authorized and in notes', async () => {
    await authorize({ totalUnits: 7 });
    await addNote(await work('09:00', '10:00'), 2);
    await addNote(await work('14:00', '15:00'), 3);

    const { findings } = await view();

    expect(map(findings, 'problems').flat().sort()).toEqual(['fewerInNotes', 'overAuthorization']);
    expect(outcomesFor(findings[0])).toEqual(['billAll', 'billPart', 'writeOff']);
    for (const finding of findings) await settle(finding, 'billPart');
    expect(await billed()).toEqual([`${day.day} 5`]);
  });

  test('frees the rest of the day when it writes a visit off, refuses a crossing one and can be undone', async () => {
    await setClient({ waiverId: 'W-1' });
    await work('09:00', '10:00');
    await addNote(await work('14:00', '14:30'), 2);

    const [finding] = (await view()).findings;

    await settle(finding, 'writeOff');
    await expect(settle(finding, 'billAll')).rejects.toMatchObject(refusal('settled'));
    expect(await view()).toMatchObject({ findings: [], ready: [{ units: 2 }] });

    await undoFirst();
    expect(await view()).toMatchObject({ findings: [{ problems: ['noNote'] }], ready: [] });
    expect(map(await world.all('audit'), 'action')).toEqual(expect.arrayContaining(['settle', 'unsettle']));
  });

  test('is refused when the note has arrived since the supervisor looked', async () => {
    await setClient({ waiverId: 'W-1' });

    const visit = await work('09:00', '10:00');
    const [finding] = (await view()).findings;

    await addNote(visit, 4);
    await expect(settle(finding, 'writeOff')).rejects.toMatchObject(refusal('settled'));
    expect(await billed()).toEqual([`${day.day} 4`]);
  });

  test('keeps its reason and its author off the visit, which the worker reads', async () => {
    await setClient({ waiverId: 'W-1' });

    const { id } = await work('09:00', '10:00');

    await settleFirst('writeOff');
    expect((await world.get('visits', id)).settlements).toEqual([
      { clientId: 'eleanor', outcome: 'writeOff', problems: ['noNote'], at: expect.any(Number) },
    ]);
    expect(await world.all('billingSettlements')).toMatchObject([
      { visitId: id, day: day.day, reason: 'She has left us', authorName: world.staff.dana.displayName },
    ]);
  });

  test('does not cross a clock-out that the worker made from her earlier copy', async () => {
    const visit = await day.clockIn('00:30');

    await view();
    await settleFirst('writeOff');

    expect(await day.end(visit, '02:30')).toMatchObject({ status: 'closed', settlements: [{ outcome: 'writeOff' }] });
    expect(await world.all('conflicts')).toEqual([]);
  });

  test('gives the units of a written-off visit back to the authorization, until it is undone', async () => {
    await setClient({ waiverId: 'W-1' });

    const { id } = await authorize({ firstDay: addDays(day.day, -5), totalUnits: 4 });

    await work('09:00', '10:00', -2);
    await addNote(await work('09:00', '10:00'), 4);
    expect(await problems()).toEqual([['noNote'], ['overAuthorization']]);

    await settleFirst('writeOff');
    expect((await world.get('authorizations', id)).usedByDay).toEqual({ [day.day]: 4 });
    expect(await view()).toMatchObject({ findings: [], ready: [{ units: 4 }] });

    await undoFirst();
    expect(await problems()).toEqual([['noNote'], ['overAuthorization']]);
  });

  test('wants the note of a second visit that takes over a written-off one’s minutes', async () => {
    const [inAt, outAt] = [day.at('09:10'), day.at('09:55')];

    await setClient({ waiverId: 'W-1' });
    await work('09:00', '10:00');

    const second = await day.create(
      'visits',
      { serviceCode: 'T1019', inAt, createdAt: inAt, ...clockOut(outAt) },
      day.dana,
    );

    await settleFirst('writeOff');
    expect(await view()).toMatchObject({
      findings: [{ visitId: second.id, problems: ['noNote'], units: 3 }],
      ready: [],
    });
  });
});

describe('an export', () => {
  test('goes to one of two supervisors, and a lost one can be had again as it was', async () => {
    const visit = await work('09:00', '10:00');
    const seen = request(await view());
    const { database } = world.server;
    let file;

    // The colleague exports after this call has read its lines, and before it stores them.
    async function find(agencyId, query) {
      const found = await database.find(agencyId, query);

      if (query.fields?.includes('lines')) file = await exportBilling(context(), seen);

      return found;
    }

    await expect(exportBilling(context({ database: { ...database, find } }), seen)).rejects.toMatchObject(
      refusal('crossed'),
    );
    await expect(exportBilling(context(), seen)).rejects.toMatchObject(refusal('crossed'));
    await expect(exportFile()).rejects.toMatchObject(refusal('nothing'));

    await day.correct(visit, '09:00', '11:00');
    expect(await copyBillingFile(context(), { fileNo: 1 })).toEqual(file);
  });

  test('refuses a day that is not over', async () => {
    const asked = { ...request(await view()), to: world.today() };

    await expect(exportBilling(context(), asked)).rejects.toMatchObject(refusal('notOver'));
  });
});

describe('an exported line', () => {
  let visit;

  beforeEach(async () => {
    visit = await work('09:00', '10:00');
    await exportFile();
    await view();
  });

  test('is rebilled once when its units change, and not when only its minutes do', async () => {
    await day.correct(visit, '09:00', '09:55');
    expect((await view()).rebilling).toEqual([]);

    await day.correct(visit, '09:00', '11:00');
    await expect(exportFile()).rejects.toMatchObject(refusal('nothing'));
    expect(await rebilled('Exported in file', 'Exported units')).toEqual(['Replace 1 4 8']);
    expect((await view()).rebilling).toEqual([]);
  });

  test('is voided when its visit is removed, and billed anew when that is restored', async () => {
    await day.supervise('visits', visit, { deleted: true });
    expect(await rebilled()).toEqual(['Void 0']);

    await day.supervise('visits', visit, { deleted: false });
    expect(await billed()).toEqual([`${day.day} 4`]);
  });

  test('is voided in the same file that adds the day to which its visit moved', async () => {
    await day.correct(visit, day.at('09:00') - DAY, day.at('10:00') - DAY);

    expect((await view()).ready).toEqual([]);
    expect(await rebilled('Date of service')).toEqual([`Add ${addDays(day.day, -1)} 4`, `Void ${day.day} 0`]);
  });

  test('waits for a fix before it is rebilled, and is listed when it can no longer be defended', async () => {
    await setClient({ waiverId: 'W-1' });

    expect(await view()).toMatchObject({
      findings: [{ problems: ['noNote'], exported: true }],
      rebilling: [{ action: 'replace', heldBy: ['noNote'] }],
    });
    await expect(exportFile('rebilling')).rejects.toMatchObject(refusal('nothing'));
  });

  test('is rebilled when its service’s unit is changed for past days', async () => {
    const before = await world.get('programs', 'north');
    const after = await setProgram({
      serviceRules: [{ code: 'T1019', unitLength: 'hour', roundedPer: 'visit', groupModifiers: [] }],
    });

    await recountProgram(world.server.database, { ...context(), before, after });
    expect(await rebilled('Unit')).toEqual(['Replace Hour 1']);
  });

  test('is rebilled when a housemate’s attendance changes her group size', async () => {
    const groupModifiers = [{ size: 2, modifier: 'UN' }];

    await setProgram({
      serviceRules: [{ code: 'T1019', unitLength: 'quarterHour', roundedPer: 'visit', groupModifiers }],
    });
    await view();

    const fields = { ...world.sample('attendances', 'walter'), visitId: visit.id, serviceCode: 'T1019' };
    const attendance = await day.create('attendances', fields, day.dana);

    expect(await rebilled('Modifiers')).toEqual(['Void  0', 'Add UN 4']);
    expect(rowsOf(await exportFile(), 'Modifiers', 'Units')).toEqual(['UN 4']);
    await view();

    await day.supervise('attendances', attendance, { stays: [{ from: null, to: day.at('09:30') }] });
    expect(await rebilled('Modifiers')).toEqual(['Add  2', 'Replace UN 2', 'Replace UN 2']);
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

  await setClient({ waiverId: 'W-1' });
  await work('09:00', '10:00', -60);
  await view();

  const { id } = await work('09:00', '10:00');
  const { findings } = await viewBilling(context({ database: { ...database, find } }));

  expect(findings).toHaveLength(2);
  expect(new Set(read)).toEqual(new Set([id]));
});
