import { expect, test } from 'vitest';

import { newAgency } from '#tests/support/agency.js';
import { setUpBilling } from '#tests/support/billing.js';

test('of two supervisors who export at once, one gets the file, and the other can have a copy', async () => {
  const agency = await newAgency();
  const outAt = agency.time('10:00', -2);

  await agency.add('visits', { serviceCode: 'T1019', outAt }, { at: outAt });
  await setUpBilling(agency, { from: agency.day(-7) });

  const supervisors = [agency.supervisor, await agency.addMember({ role: 'supervisor', name: 'Omar Haddad' })];
  const request = { kind: 'billing', to: agency.day(-1), lastFileNo: 0 };
  const results = await Promise.allSettled(supervisors.map((one) => agency.callAs(one, 'makeBillingFile', request)));

  expect(results.flatMap(({ reason }) => reason ?? [])).toMatchObject([{ details: { reason: 'crossed' } }]);
  expect(await agency.all('billingFiles')).toMatchObject([{ fileNo: 1, lineCount: 1, units: 4 }]);
  expect(await agency.callAs(supervisors[1], 'remakeBillingFile', { fileNo: 1 })).toEqual(
    results.find(({ value }) => value).value,
  );
});
