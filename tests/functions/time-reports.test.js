import { expect, test } from 'vitest';

import { daysFrom, HOUR, instantOf, MINUTE } from '#domain/calendar/days.js';
import { reports } from '#domain/reports/reports.js';
import { correction } from '#domain/visits/corrections.js';
import { dailyTotals, totalBetween } from '#domain/visits/time-totals.js';
import { newAgency } from '#tests/support/agency.js';
import { HOME } from '#tests/support/defaults.js';
import { pushAs } from '#tests/support/push-as.js';
import { csvRows, exportAs } from '#tests/support/reports.js';

// Sunday to Saturday. The clocks go forward on its first day.
const WEEK = { from: '2024-03-10', to: '2024-03-16' };

const at = (day, time) => instantOf(day, time, 'America/New_York');
const figures = (rows, kind) =>
  rows
    .filter(({ Row }) => Row === kind)
    .map((row) => [row.From, row.Hours, row['Regular hours'], row['Hours over 40']]);

async function staffed(member) {
  const agency = await newAgency();
  const maria = await agency.addMember(member);
  const client = await agency.add('clients');
  const work = (day, time, ms, fields) =>
    agency.add('visits', { inAt: at(day, time), outAt: ms && at(day, time) + ms, ...fields }, { author: maria });
  const rowsOf = async (report, period) => csvRows((await exportAs(agency, { report, ...period })).bytes);

  return { agency, maria, client, work, rowsOf };
}

test('a timesheet agrees with the phone through midnight and a clock change, and shares a cut week’s overtime', async () => {
  const { agency, work, rowsOf } = await staffed();

  await work('2024-03-09', '22:00', 7 * HOUR);
  for (const day of daysFrom('2024-03-11', '2024-03-14')) await work(day, '08:00', 10 * HOUR);
  await work('2024-03-15', '08:00', HOUR, { deleted: true });

  const { name, bytes, summary } = await exportAs(agency, { report: 'timesheet', ...WEEK });
  const later = await rowsOf('timesheet', { from: '2024-03-14', to: '2024-03-31' });

  expect(name).toBe('timesheet_2024-03-10_2024-03-16.csv');
  expect(summary.workedMs).toBe(totalBetween(dailyTotals(await agency.all('visits'), agency.timezone), WEEK));
  expect(figures(csvRows(bytes), 'Worker total')).toEqual([['2024-03-10', '45.00', '40.00', '5.00']]);
  expect(figures(csvRows(bytes), 'Day').map(([, hours]) => hours)).toEqual([
    '5.00',
    '10.00',
    '10.00',
    '10.00',
    '10.00',
  ]);
  expect(figures(await rowsOf('timesheet', { from: '2024-03-01', to: '2024-03-13' }), 'Week')).toEqual([
    ['2024-03-03', '2.00', '2.00', '0.00'],
    ['2024-03-10', '35.00', '35.00', '0.00'],
  ]);
  expect(figures(later, 'Week')).toEqual([['2024-03-14', '10.00', '5.00', '5.00']]);
  expect(later[2].Note).toBe(
    'Part of the work week 2024-03-10 to 2024-03-16. 35.00 hours before this period count toward its 40',
  );
});

test('a total says so when its rounded rows add up to something else', async () => {
  const { work, rowsOf } = await staffed();

  for (const day of daysFrom('2024-03-11', '2024-03-13')) await work(day, '08:00', 20 * MINUTE);

  expect((await rowsOf('timesheet', WEEK)).slice(1, 4)).toMatchObject([
    { Row: 'Worker total', Hours: '1.00', Note: '' },
    { Row: 'Week', Hours: '1.00', Note: 'The rounded days add up to 0.99 hours; this row is from exact time' },
    { Row: 'Day', Hours: '0.33', 'Hours and minutes': '0 h 20 min' },
  ]);
});

test('both files list every visit whose time is not settled', async () => {
  const { agency, maria, work, rowsOf } = await staffed();
  const { clientId, clientName, programId, locationId } = await work('2024-03-11', '08:00', null);
  const on = (day) => ({
    clientId,
    clientName,
    programId,
    locationId,
    day,
    inAt: at(day, '08:00'),
    outAt: at(day, '10:00'),
  });
  const disputed = await work('2024-03-12', '08:00', null, { status: 'open' });
  const push = pushAs(agency, maria);

  await agency.edit(
    'visits',
    disputed,
    correction({ start: disputed.inAt, end: disputed.inAt + HOUR }, { userId: agency.supervisor.id, reason: 'Phoned' }),
  );
  await push.edit('visits', disputed, { status: 'closed', outAt: disputed.inAt + 3 * HOUR });
  await push.create('timeRequests', { ...on('2024-03-13'), reason: 'Phone was flat' });
  await work('2024-03-15', '08:00', null, { status: 'open' });
  await agency.put('users', { ...(await agency.get('users', maria.id)), active: false });
  await push.create('visits', { ...on('2024-03-14'), status: 'closed' });

  const rows = await rowsOf('timesheet', WEEK);

  expect(rows[0]).toMatchObject({ Row: 'Agency total', Hours: '1.00', 'Unresolved visits': '5' });
  expect(rows.filter(({ Row }) => Row === 'Unresolved').map(({ Note }) => Note)).toEqual([
    'Missing clock-out. Not counted: Mar 11, 8:00 AM EDT, with no end',
    'Conflict. Counted: Mar 12, 8:00 AM EDT to Mar 12, 9:00 AM EDT. Waiting for a decision: Mar 12, 8:00 AM EDT to Mar 12, 11:00 AM EDT',
    'Time request. Not counted. Waiting for a decision: Mar 13, 8:00 AM EDT to Mar 13, 10:00 AM EDT. Reason: Phone was flat',
    'Needs approval. Not counted. Waiting for a decision: Mar 14, 8:00 AM EDT to Mar 14, 10:00 AM EDT',
    'Still clocked in. Not counted: Mar 15, 8:00 AM EDT, with no end',
  ]);
  expect(
    (await rowsOf('visitVerification', WEEK)).map((row) => [
      row.Status,
      row.Minutes,
      row['Clock-in'],
      row.Unresolved.split('.')[0],
    ]),
  ).toEqual([
    ['Ended', '0', '2024-03-11T08:00:00-04:00', 'Missing clock-out'],
    ['Corrected', '60', '2024-03-12T08:00:00-04:00', 'Conflict'],
    ['Not approved yet', '0', '', 'Time request'],
    ['Not approved yet', '0', '2024-03-14T08:00:00-04:00', 'Needs approval'],
    ['In progress', '0', '2024-03-15T08:00:00-04:00', 'Still clocked in'],
  ]);
  expect(await rowsOf('timesheet', { from: '2024-03-03', to: '2024-03-09' })).toHaveLength(1);
});

test('both files give her employee number beside a Worker ID that it does not change', async () => {
  const { agency, maria, work, rowsOf } = await staffed({ fhirUser: null });
  const named = { 'Worker ID': maria.id, 'Employee number': '00412' };

  await work('2024-03-11', '08:00', HOUR);
  await agency.callAs(agency.supervisor, 'updateMember', {
    id: maria.id,
    action: 'edit',
    changes: { employeeNo: '00412' },
  });
  expect((await rowsOf('timesheet', WEEK))[1]).toMatchObject({ Row: 'Worker total', ...named });
  expect(await rowsOf('visitVerification', WEEK)).toMatchObject([named]);
});

test('visit verification keeps the punches beside a correction, and text never becomes a formula', async () => {
  const { agency, maria, work } = await staffed({ name: '=Inés+1' });
  const visit = await work('2024-03-10', '01:30', HOUR, { serviceCode: '@T1019' });
  const reason = '-1+1\nsaid "the family"';

  await agency.add(
    'waiverNotes',
    {
      visitId: visit.id,
      day: visit.day,
      serviceCode: 'T1019',
      units: 2,
      activities: 'Lunch',
      response: 'Ate',
      attested: true,
    },
    { author: maria },
  );
  await agency.edit(
    'visits',
    visit,
    correction({ start: visit.inAt, end: visit.inAt + 40 * MINUTE }, { userId: agency.supervisor.id, reason }),
    { at: at('2024-03-11', '09:00') },
  );

  const { bytes } = await exportAs(agency, { report: 'visitVerification', ...WEEK });

  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(csvRows(bytes)).toMatchObject([
    {
      'Date of service': '2024-03-10',
      Client: 'Eleanor Vance',
      Worker: "'=Inés+1",
      'Service code': "'@T1019",
      Address: '218 Alder Court',
      Start: '2024-03-10T01:30:00-05:00',
      End: '2024-03-10T03:10:00-04:00',
      'Clock-out': '2024-03-10T03:30:00-04:00',
      'Clock-out longitude': String(HOME.lng),
      'Units allowed': '3',
      'Units in notes': '2',
      'Correction reason': `'${reason}`,
      'Corrected by': 'Dana Whitfield',
      'Corrected on': '2024-03-11T09:00:00-04:00',
    },
  ]);
  expect(HOME.lng).toBeLessThan(0);
});

test('only a supervisor exports, only her own agency’s clients, and only a finished export is audited', async () => {
  const [{ agency, maria, client }, other] = await Promise.all([staffed(), staffed()]);
  const request = { report: 'visitVerification', clientId: client.id, ...WEEK };
  const refused = (changes, member) => expect(exportAs(agency, { ...request, ...changes }, member)).rejects;

  await refused({}, maria).toMatchObject({ code: 'denied' });
  await refused({ clientId: other.client.id }).toMatchObject({ details: { code: 'unknownClient' } });
  await refused({ to: '2025-03-11' }).toMatchObject({ details: { code: 'periodTooLong', values: { days: 366 } } });
  for (const changes of [
    { to: '2024-03-09' },
    { from: 'March-01' },
    { report: 'medicationRecord' },
    { report: 'timesheet' },
    { report: 'auditPacket', clientId: null },
  ])
    await refused(changes).toThrow('invalid-argument');
  await exportAs(agency, request);

  expect((await agency.all('audit')).filter(({ action }) => action === 'export')).toMatchObject([
    {
      entity: 'reports',
      userId: agency.supervisor.id,
      clientId: client.id,
      after: { report: 'visitVerification', ...WEEK },
    },
  ]);
});

test('a period with too many records is refused', async () => {
  const { agency, client } = await staffed();
  const records = reports.auditPacket.maxRecords;

  await agency.asOf(Date.now(), (unit) => {
    for (let n = 0; n <= records; n++) unit.put('addenda', { id: `a${n}`, clientId: client.id, day: WEEK.from });
  });

  await expect(exportAs(agency, { report: 'auditPacket', clientId: client.id, ...WEEK })).rejects.toMatchObject({
    details: { code: 'tooManyRecords', values: { records } },
  });
});
