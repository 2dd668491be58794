import { expect, test } from 'vitest';

import { MINUTE } from '#domain/days.js';
import { eveningAgency } from '#tests/support/medications.js';

import { openPhone, PLATFORMS } from './phone.js';

test.each(PLATFORMS)('%s: a visit made offline outlives a restart and reaches the server once', async (platform) => {
  const agency = await eveningAgency();
  const maria = await agency.addMember();

  await agency.add('locations');
  await agency.add('medOrders', { drugName: 'Lisinopril', times: ['08:00'] });

  const phone = await openPhone(platform, { now: agency.time('08:00') });

  await phone.signIn(maria);
  await phone.sees('Due, 1');
  await phone.tap('Clock in');
  await phone.sees('Clock out');
  await phone.sees('Nothing waiting to send');
  expect(await agency.all('visits')).toMatchObject([{ status: 'open' }]);

  await phone.setConnected(false);
  await phone.tap('Clock', 'tab');
  await phone.tap('Lisinopril');
  await phone.tap('Given', 'button');
  await phone.tap('Client profile');
  await phone.tap('Notes', 'tab');
  await phone.tap('Add note');
  await phone.fill('Note', 'Walked to the café 🌳');
  await phone.tap('Save');
  await phone.tap('Back');
  await phone.tap('Home', 'tab');
  await phone.leave();
  await phone.advance(25 * MINUTE);
  await phone.open();
  await phone.unlock();
  await phone.tap('Clock out');
  await phone.sees('Not clocked in');

  await phone.restart();
  await phone.unlock();
  await phone.sees('3 records waiting to send');
  expect(await agency.all('medAdmins')).toEqual([]);
  expect(phone.dumpStorage()).not.toMatch(/Eleanor|Lisinopril|Walked/);

  await phone.setConnected(true);
  await phone.sees('Nothing waiting to send');
  expect(await agency.all('visits')).toMatchObject([{ userId: maria.id, status: 'closed', outsideRadius: false }]);
  expect(await agency.all('medAdmins')).toMatchObject([{ userId: maria.id, status: 'given', doseGiven: 10 }]);
  expect(await agency.all('notes')).toMatchObject([{ userId: maria.id, text: 'Walked to the café 🌳' }]);
});
