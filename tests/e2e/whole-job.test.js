import { expect, test } from 'vitest';

import { MINUTE } from '#domain/calendar/days.js';
import { eveningAgency } from '#tests/support/medications.js';
import { phoneOf } from '#tests/support/visits.js';

test("a visit and a dose recorded offline outlive a restart and reach the supervisor's screen", async () => {
  const agency = await eveningAgency();
  const maria = await agency.addMember();
  const morning = { now: agency.time('08:00'), size: 'regular' };

  await agency.add('locations');
  await agency.add('medOrders', { drugName: 'Lisinopril', times: ['08:00'] });

  const [phone, office] = await Promise.all([phoneOf(maria, morning), phoneOf(agency.supervisor, morning)]);

  await phone.control('Due, 1').waitFor();
  await phone.tap('Clock in');
  await office.sees(/^With Eleanor Vance/);
  await phone.sees('Nothing waiting to send');

  await phone.set({ airplane: true });
  await phone.tap('Clock', 'tab');
  await phone.tap('Lisinopril, 8:00 AM');
  await phone.tap('Given', 'button');
  await phone.tap('Home', 'tab');
  await phone.advance(45 * MINUTE);
  await phone.check('home-mid-visit');
  await phone.tap('Clock out');
  await phone.sees('Not clocked in');

  await phone.restart();
  await phone.sees('2 records waiting to send');
  await phone.control('Given, 1').waitFor();
  await phone.control(/^Today, 4[5-9] min/).waitFor();
  expect(await agency.all('medAdmins')).toEqual([]);
  expect(await phone.dumpStorage()).not.toMatch(/Eleanor|Lisinopril/);

  await phone.set({ airplane: false });
  await phone.sees('Nothing waiting to send');
  await office.sees('Nobody is clocked in.');
  await office.tap('Given, 1');
  await office.sees('Lisinopril');
  await office.tap('Back');
  await office.tap(/^Today, 4[5-9] min/);
  await office.control(/^Maria Delgado, 4\d min, Eleanor Vance, 8:0\d AM – 8:[45]\d AM/).waitFor();
  expect(await agency.all('visits')).toMatchObject([{ userId: maria.id, status: 'closed', outsideRadius: false }]);
  expect(await agency.all('medAdmins')).toMatchObject([{ userId: maria.id, status: 'given', doseGiven: 10 }]);
});
