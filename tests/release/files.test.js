import { describe, expect, test } from 'vitest';

import { MINUTE } from '#domain/calendar/days.js';
import { setUpBilling } from '#tests/support/billing.js';
import { csv, HEADER } from '#tests/support/import-files.js';
import { eveningAgency } from '#tests/support/medications.js';
import { setUpPayroll } from '#tests/support/payroll.js';
import { csvRows } from '#tests/support/reports.js';

import { openPhone, PLATFORMS } from './phone.js';

async function openAgencyTab(platform, agency) {
  const phone = await openPhone(platform);

  await phone.signIn(agency.supervisor);
  await phone.tap('Agency', 'tab');

  return phone;
}

describe.each(PLATFORMS)('%s', (platform) => {
  test('a picked roster is imported', async () => {
    const agency = await eveningAgency();
    const phone = await openAgencyTab(platform, agency);
    const { name, bytes } = csv(HEADER, '007,José,Núñez,3/14/1985');

    await phone.tap('Import');
    // She closes the picker the first time.
    await phone.tap('Choose a file');
    await phone.advance(2000);
    phone.willPickFile(name, bytes);
    await phone.tap('Choose a file');
    await phone.tap('Import 1 record');
    await phone.sees('1 record saved');

    expect(await agency.all('clients')).toMatchObject([{ firstName: 'José', lastName: 'Núñez', dob: '1985-03-14' }]);
    expect(phone.cachedFiles()).toEqual([]);
  });

  test('a report for picked dates and a chosen client is shared, and then leaves the phone', async () => {
    const agency = await eveningAgency();

    await agency.add('clients', { firstName: 'José', lastName: 'Núñez' });
    await agency.add('visits', {}, { at: Date.UTC(2024, 2, 5, 12) });
    await agency.add('clients');

    const phone = await openAgencyTab(platform, agency);

    await phone.tap('Reports');
    await phone.tap(/^Audit packet/);
    await phone.tap('Client');
    await phone.tap('José Núñez');
    await phone.tap('Other dates');
    await phone.pickDate(/From/, '2024-03-01');
    await phone.pickDate(/To/, '2024-03-10');
    await phone.tap('Make report');
    await phone.tap('Share');

    const [report] = await phone.until(() => phone.sharedFiles().length > 0 && phone.sharedFiles(), 'the shared file');

    expect(report).toMatchObject({
      name: expect.stringMatching(/2024-03-01.*2024-03-10\.pdf$/),
      type: 'application/pdf',
    });
    expect(report.bytes.toString('latin1')).toMatch(/^%PDF-.*%%EOF\s*$/s);
    await phone.advance(6 * MINUTE);
    expect(phone.cachedFiles()).toEqual([]);
  });

  test('a closed pay period and its visits are shared as a payroll file and a billing file', async () => {
    const agency = await eveningAgency();
    const [from, inAt, outAt] = [agency.day(-21), agency.time('08:00', -20), agency.time('10:00', -20)];
    const author = await agency.addMember();

    await agency.add('clients', { firstName: 'José', lastName: 'Núñez', waiverId: 'W-77' });
    await agency.add('locations');
    await agency.add('authorizations', {
      ...{ payer: 'Medicaid', authorizationNo: 'PA-1', serviceCode: 'T1019', modifiers: [] },
      ...{ firstDay: from, lastDay: agency.day(30), totalUnits: 400 },
    });
    await agency.add('visits', { serviceCode: 'T1019', inAt, outAt }, { author, at: outAt });
    await setUpPayroll(agency, { from });
    await setUpBilling(agency, { from, needsNotes: false });

    const phone = await openAgencyTab(platform, agency);
    const sharedRows = async (index) =>
      csvRows((await phone.until(() => phone.sharedFiles()[index], 'the shared file')).bytes);

    async function tapOnceLoaded(name) {
      await phone.until(() => !phone.screen().isBusy(), 'the screen to load');
      await phone.tap(name);
    }

    await phone.tap(/^Payroll/);
    await phone.tap('Ready to close');
    await tapOnceLoaded('Close period');
    await phone.tap('Yes, close it');
    await tapOnceLoaded('Share payroll file');
    await phone.tap('Spreadsheet');
    expect(await sharedRows(0)).toMatchObject([{ Hours: '2' }]);

    await phone.tap('Back');
    await phone.tap('Back');
    await phone.tap(/^Billing/);
    await tapOnceLoaded('Export billing file');
    await phone.tap('Yes, export');
    expect(await sharedRows(1)).toMatchObject([{ Client: 'José Núñez', Units: '8', Authorization: 'PA-1' }]);
  });
});
