import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';

import { correction } from '#domain/visits/corrections.js';
import { groupHome } from '#tests/support/groups.js';
import { setUpPayroll } from '#tests/support/payroll.js';
import { csvRows } from '#tests/support/reports.js';
import { phoneOf } from '#tests/support/visits.js';

const FIRST = -28;

async function downloaded(phone, button, ...columns) {
  const rows = csvRows(await readFile((await phone.download(button)).path));

  return rows.map((row) => columns.map((column) => row[column]));
}

async function tapWhenRead(phone, name) {
  await expect.poll(() => phone.control(name).getAttribute('aria-busy'), { timeout: 45_000 }).not.toBe('true');
  await phone.tap(name);
}

// Maria works two hours with Mei, drives 30 minutes, and works three with two housemates. A week later she works one more
// with Mei, and writes no note for it.
async function workedFortnight() {
  const { agency, maria, residents } = await groupHome();
  const { eleanor, rosa } = residents;
  const [program] = await agency.all('programs');
  const at = (time, days = 0) => agency.time(time, FIRST + 1 + days);
  const byMaria = (entity, fields, when) => agency.add(entity, fields, { author: maria, at: when });
  const work = ({ id }, inAt, outAt) => byMaria('visits', { clientId: id, serviceCode: 'T1019', inAt, outAt }, outAt);
  const mei = await agency.add('clients', { firstName: 'Mei', lastName: 'Chen', waiverId: 'W-77' });
  const rule = { code: 'T1019', unitLength: 'quarterHour', roundedPer: 'visit' };

  await agency.add('locations', { clientId: mei.id, address: '9 Birch Lane', lat: 40.1 });
  await agency.edit('programs', program, {
    serviceRules: [{ ...rule, groupModifiers: [{ size: 2, modifier: 'UN' }] }],
  });
  for (const { id, firstName } of [eleanor, rosa, mei]) {
    await agency.add('authorizations', {
      ...{ clientId: id, payer: 'Medicaid', authorizationNo: `PA-${firstName}`, serviceCode: 'T1019', modifiers: [] },
      ...{ firstDay: agency.day(FIRST), lastDay: agency.day(60), totalUnits: id === rosa.id ? 10 : 500 },
    });
  }

  const first = await work(mei, at('08:00'), at('10:00'));
  const group = await work(eleanor, at('10:30'), at('13:30'));
  const attendance = await byMaria('attendances', { clientId: rosa.id, visitId: group.id }, at('10:30'));
  const onVisit = ({ id, day }) => ({ visitId: id, day });
  const note = { serviceCode: 'T1019', units: 8, activities: 'Bathing', response: 'Calm', attested: true };
  const trip = { timeType: 'travel', startAt: at('10:00'), endAt: at('10:30'), miles: 9 };

  await byMaria('waiverNotes', { clientId: mei.id, ...onVisit(first), ...note }, at('10:00'));
  for (const link of [{ clientId: eleanor.id }, { clientId: rosa.id, attendanceId: attendance.id }])
    await byMaria('waiverNotes', { ...link, ...onVisit(group), ...note, units: 12 }, at('13:30'));
  await byMaria('timeEntries', { ...onVisit(group), ...trip }, at('10:30'));
  await work(mei, at('09:00', 7), at('10:00', 7));
  await setUpPayroll(agency, { from: agency.day(FIRST) });

  return { agency, maria, group, at };
}

async function closeAndShare(office, ...columns) {
  await office.tap('Payroll');
  await office.tap('Ready to close');
  await tapWhenRead(office, 'Close period');
  await office.tap('Yes, close it');
  await tapWhenRead(office, 'Share payroll file');

  const rows = await downloaded(office, 'Spreadsheet', ...columns);

  await office.tap('Back');
  await office.tap('Back');

  return rows;
}

test('a fortnight with travel, a group shift and a late correction reaches the payroll and billing files', async () => {
  const { agency, maria, group, at } = await workedFortnight();
  const office = await phoneOf(agency.supervisor);
  const LINE = ['Client', 'Modifiers', 'Units'];

  await office.tap('Agency', 'tab');
  expect(await closeAndShare(office, 'Hours', 'Travel hours', 'Miles between clients')).toEqual([['6.5', '0.5', '9']]);

  await office.tap('Daily audit');
  await office.check('daily-audit-set-up');
  await office.tap('Set up billing');
  await office.fill('First day to bill', agency.day(FIRST));
  await office.check('billing-settings');
  await office.tap('Save');
  await office.sees('2 visits to fix for billing');
  await office.sees('16 units at stake');
  await office.check('daily-audit');
  await office.tap('Settle with a reason, Rosa Ibarra');
  await office.check('daily-audit-settle');
  await office.tap('Bill only 10 units');
  await office.fill('Reason', 'The payer refused more units');
  await office.tap('Settle it');
  await office.sees('1 visit to fix for billing');
  await office.tap('Back');

  await office.tap('Billing');
  await office.sees('3 lines · 30 units');
  await office.check('billing');
  await tapWhenRead(office, 'Export billing file');
  expect(await downloaded(office, 'Yes, export', ...LINE, 'Authorization')).toEqual([
    ['Eleanor Vance', 'UN', '12', 'PA-Eleanor'],
    ['Mei Chen', '', '8', 'PA-Mei'],
    ['Rosa Ibarra', 'UN', '10', 'PA-Rosa'],
  ]);
  await office.sees('File 1 · Billing');
  await office.tap('Back');

  const phone = await phoneOf(maria);

  await phone.control('Write the waiver note').scrollIntoViewIfNeeded();
  await phone.check('home-paperwork');
  await phone.tap('Write the waiver note');
  await phone.fill('Activities', 'Helped with breakfast.');
  await phone.fill("Client's response", 'Ate well.');
  await phone.tap(/^I attest/, 'checkbox');
  await phone.tap('Save');
  await phone.seesNo('Finish your visits');
  await expect.poll(() => agency.all('waiverNotes'), { timeout: 45_000 }).toHaveLength(4);

  const reason = 'She stayed until the nurse came';

  await agency.edit(
    'visits',
    await agency.get('visits', group.id),
    correction({ start: at('10:30'), end: at('13:45') }, { reason, userId: agency.supervisor.id }),
    { reason },
  );

  await office.tap('Billing');
  await office.sees('T1019 UN: from 12 to 13 units');
  await office.check('billing-rebilling');
  await tapWhenRead(office, 'Export rebilling file');
  expect(await downloaded(office, 'Yes, export', 'Action', ...LINE, 'Exported units')).toEqual([
    ['Replace', 'Eleanor Vance', 'UN', '13', '12'],
  ]);
  await office.sees('File 2 · Rebilling');
  await tapWhenRead(office, 'Export billing file');
  expect(await downloaded(office, 'Yes, export', ...LINE)).toEqual([['Mei Chen', '', '4']]);
  await office.sees('No new line is ready');
  await office.tap('Back');

  expect(await closeAndShare(office, 'Hours', 'Regular adjustment')).toEqual([['0.25', '0.25']]);
}, 300_000);
