import { test } from 'vitest';

import { HOUR } from '#domain/calendar/days.js';
import { homeCare, phoneOf } from '#tests/support/visits.js';

const NOTICE = '1 follow-up is due';

test('Home’s follow-up notice keeps to the chosen caregiver', async () => {
  const { agency, maria } = await homeCare();
  const priya = await agency.addMember({ role: 'supervisor', name: 'Priya Nair', programIds: maria.programIds });

  await agency.addMember({ name: 'James Okoye' });
  await agency.add('medOrders', { prn: true });
  await agency.add('medAdmins', { prnReason: 'Headache' }, { author: maria, at: Date.now() - 2 * HOUR });

  const office = await phoneOf(priya);

  await office.sees(NOTICE);
  await office.choose('Caregiver', 'James Okoye');
  await office.seesNo(NOTICE);
  await office.choose('Caregiver', 'Maria Delgado');
  await office.sees(NOTICE);
});

test('with two open visits, the round follows the newer one, as the clock does', async () => {
  const { agency, maria } = await homeCare();
  const time = (text) => agency.time(text, -1);

  await agency.add('medOrders', { drugName: 'Lisinopril' });
  await agency.add('visits', { id: 'a-older', status: 'open' }, { author: maria, at: time('06:00') });
  await agency.add('clients', { firstName: 'Walter', lastName: 'Okafor' });
  await agency.add('locations', { address: '9 Birch Road', lat: 41 });
  await agency.add('medOrders', { drugName: 'Metformin' });
  await agency.add('visits', { id: 'b-newer', status: 'open' }, { author: maria, at: time('07:30') });

  const phone = await phoneOf(maria, { now: time('08:00'), size: 'regular' });

  await phone.tap('Meds', 'tab');
  await phone.sees('Metformin');
  await phone.seesNo('Lisinopril');
});
