import { expect, test } from 'vitest';

import { DAY } from '#domain/calendar/days.js';
import { eveningAgency, onSlot } from '#tests/support/medications.js';
import { phoneOf } from '#tests/support/visits.js';

test("a supervisor follows the agency's doses, gives one without a signal, and is told how old her totals are", async () => {
  const agency = await eveningAgency();
  const maria = await agency.addMember();
  const startDate = agency.day();
  const first = await agency.add('medOrders', { drugName: 'Lisinopril', times: ['08:00', '20:00'], startDate });
  const { id: clientId } = await agency.add('clients', { firstName: 'Mei', lastName: 'Chen' });

  await agency.add('medOrders', { clientId, drugName: 'Metformin', times: ['06:00', '08:00'], startDate });

  const phone = await phoneOf(agency.supervisor, { now: agency.time('08:10'), size: 'regular' });

  for (const figure of ['Due, 2', 'Overdue, 1']) await phone.control(figure).waitFor();
  await agency.add('medAdmins', { ...onSlot(agency, first), status: 'refused' }, { author: maria });
  await phone.tap('Refused, 1');
  await phone.check('totals-refused');
  await phone.tap('Lisinopril, 8:00 AM, Refused, Maria Delgado');
  await phone.sees(/Felt sick/);
  for (const step of ['Back', 'Back']) await phone.tap(step);

  await phone.tap('Meds', 'tab');
  await phone.control('Metformin, 6:00 AM, Overdue').waitFor();
  await phone.check('totals-round');
  await phone.set({ airplane: true });
  await phone.tap('Metformin, 8:00 AM, Due now');
  await phone.sees('This dose cannot be checked');
  await phone.seesNo('No earlier dose is on record.');
  await phone.check('totals-dose-unchecked');
  await phone.set({ airplane: false });
  await phone.sees('No earlier dose is on record.');
  await phone.seesNo('This dose cannot be checked');
  await phone.set({ airplane: true });
  await phone.tap('Given', 'button');
  await phone.control('Metformin, 8:00 AM, Given').waitFor();
  await phone.check('totals-round-offline');
  await phone.tap('Home', 'tab');
  for (const figure of ['Due, 0', 'Given, 1']) await phone.control(figure).waitFor();
  await phone.sees(/^Totals as of 8:1\d AM\./);
  await phone.check('totals-home-offline');

  await phone.set({ airplane: false });
  await phone.sees('Nothing waiting to send');
  await expect.poll(() => agency.all('recounts')).toEqual([]);
  for (const figure of ['Due, 0', 'Overdue, 1', 'Given, 1', 'Refused, 1']) await phone.control(figure).waitFor();

  phone.allow(/status of 400/);
  await phone.setClock(agency.time('08:10') + 3 * DAY);
  await phone.sees("Today's totals did not load.");
  await phone.seesNo('Downloading records');
  await phone.setClock(agency.time('08:30'));
  await phone.control('Given, 1').waitFor();
  await phone.seesNo("Today's totals did not load.");
});
