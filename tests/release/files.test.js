import { describe, expect, test } from 'vitest';

import { MINUTE } from '#domain/calendar/days.js';
import { csv, HEADER } from '#tests/support/import-files.js';
import { eveningAgency } from '#tests/support/medications.js';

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
});
