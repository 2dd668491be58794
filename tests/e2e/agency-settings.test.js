import { expect, test } from 'vitest';

import { readAgency } from '#functions/agency/agencies.js';
import { newAgency } from '#tests/support/agency.js';
import { setUpBilling } from '#tests/support/billing.js';
import { openDesk } from '#tests/support/desk.js';
import { openPhone } from '#tests/support/phone.js';
import { db } from '#tests/support/servers.js';

test('a new agency’s Home ticks off the steps to a first visit, where the caregiver sees services by name', async () => {
  const agency = await newAgency({ showFirstSteps: true });
  const [dana, maria] = [await openPhone({ size: 'small' }), await openPhone({ size: 'small' })];

  await dana.signIn(agency.supervisor);
  await dana.sees('0 of 6');
  await dana.check('first-steps');
  await dana.tap('Set the on-call number');
  await dana.fill('On-call number', '(614) 555-0142');
  await dana.check('agency-settings');
  await dana.tap('Save');
  await dana.sees('1 of 6');

  await dana.tap('Add a program');
  await dana.fill('Name', 'Home Support');
  await dana.fill('Service codes', 'T1019, S5130');
  await dana.fill('Service name for S5130', 'Homemaker');
  await dana.check('service-names');
  await dana.tap('Save');
  await expect.poll(() => agency.all('programs')).toHaveLength(1);

  const programIds = (await agency.all('programs')).map(({ id }) => id);

  await agency.add('clients', { firstName: 'Mei', lastName: 'Chen', programIds });
  await dana.sees('Where Mei Chen is visited');
  await dana.check('first-steps-half');
  await agency.add('locations');
  await maria.signIn(await agency.addMember({ programIds }));
  await dana.sees('5 of 6');

  await maria.seesNo('First steps');
  await maria.tap('Clock', 'tab');
  await maria.choose('Service code', 'Homemaker');
  await maria.tap('Clock in');
  await maria.sees('Home Support · Homemaker');
  await dana.sees('Your agency is up and running');
  await dana.check('first-steps-done');
  expect(await agency.all('visits')).toMatchObject([{ serviceCode: 'S5130' }]);
  await dana.tap('Hide the first steps');
  await dana.seesNo('Your agency is up and running');
});

test('a new agency’s desk leads to the first steps, a client with no program, everyone’s visits and billing', async () => {
  const agency = await newAgency({ showFirstSteps: true });
  const desk = await openDesk();

  await agency.add('clients', { firstName: 'Mei', lastName: 'Chen', programIds: [] });
  await setUpBilling(agency, { from: agency.day(-3) });
  await desk.signIn(agency.supervisor);
  await desk.sees('No shifts today');
  await desk.sees('0 of 6');
  await desk.check('desk-first-steps');
  await desk.tap('Add a client');
  await desk.sees('No program yet');

  await desk.tap('Agency');
  await desk.tap("See and correct everyone's visits");
  await desk.sees('All caregivers');

  await desk.tap('Daily audit');
  await desk.sees('Nothing to fix');
  await desk.check('desk-daily-audit-empty');
  await desk.tap('Billing');
  await desk.sees('Last day to include');
});

test('settings are not saved offline, nor over another supervisor’s change until that has been seen', async () => {
  const agency = await newAgency();
  const phone = await openPhone({ size: 'small' });

  await phone.signIn(agency.supervisor);
  await phone.tap('Agency', 'tab');
  await phone.tap('Agency settings');
  await phone.fill('On-call number', 'ask Dana');
  await phone.tap('Save');
  await phone.sees('Enter one phone number');
  await phone.fill('On-call number', '614-555-0199');
  await phone.set({ airplane: true });
  await phone.tap('Save');
  await phone.sees('The server could not be reached');
  await phone.check('agency-settings-offline');

  await agency.callAs(await agency.addMember({ role: 'supervisor', name: 'Ruth Abernathy' }), 'updateAgency', {
    changes: { name: 'Riverside Care', onCallPhone: '614-555-0142' },
    seen: { name: agency.name },
  });
  await phone.set({ airplane: false });
  await phone.tap('Save');
  await phone.sees('On-call number: 614-555-0142');
  await phone.check('agency-settings-crossed');
  await phone.tap('Save');
  await phone.tap('Audit trail');
  await phone.sees('614-555-0199');
  await phone.check('agency-settings-audit');
  expect(await readAgency(db, agency.id)).toMatchObject({ name: 'Riverside Care', onCallPhone: '614-555-0199' });
});
