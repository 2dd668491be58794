import { expect, test } from 'vitest';

import { eveningAgency, onSlot } from '#tests/support/medications.js';
import { openPhone } from '#tests/support/phone.js';

// One day on which each drug has a different story.
async function eventfulDay() {
  const agency = await eveningAgency();
  const [maria, sam] = [await agency.addMember(), await agency.addMember({ name: 'Sam Reyes' })];
  const order = (drugName, fields) => agency.add('medOrders', { drugName, startDate: agency.day(), ...fields });
  const record = (author, time, fields, entity = 'medAdmins') =>
    agency.add(entity, { ...fields, givenAt: agency.time(time) }, { author, at: agency.time(time) });
  const retried = onSlot(agency, await order('Amlodipine', { times: ['08:00', '23:00'] }));
  const doubled = onSlot(agency, await order('Baclofen'));
  const held = onSlot(agency, await order('Carvedilol'));
  const asNeeded = { orderId: (await order('Ibuprofen', { prn: true })).id, prnReason: 'Headache' };

  await record(maria, '08:00', { ...retried, status: 'refused' });
  await record(maria, '08:30', retried);
  await record(maria, '08:00', doubled);
  await record(sam, '08:10', doubled);
  await record(maria, '08:00', { ...held, reason: 'nurseHeld', notes: 'Pulse 48' }, 'omissions');
  await record(sam, '08:10', held);
  await record(maria, '09:00', asNeeded);
  await record(sam, '09:10', asNeeded);
  await record(sam, '15:00', { ...asNeeded, status: 'refused' });

  return maria;
}

test('a worker is told of each clash, and the round and the grid say what each dose was', async () => {
  const phone = await openPhone({ size: 'small' });

  await phone.signIn(await eventfulDay());
  await phone.control('Due, 0').waitFor();
  await phone.control('1 more later today').scrollIntoViewIfNeeded();
  await phone.check('home-later');
  await phone.tap('Meds', 'tab');
  for (const dose of ['Baclofen (8:00 AM)', 'Carvedilol (8:00 AM)', 'Ibuprofen (9:00 AM)'])
    await phone.sees(`more than one entry for ${dose}`);
  await phone.check('round-clashes');

  await phone.tap('Clients', 'tab');
  await phone.tap('Eleanor Vance');
  await phone.sees('Also recorded as refused at 8:00 AM');
  await phone.text("Held on a nurse's instruction: Pulse 48").scrollIntoViewIfNeeded();
  await phone.check('day-clashes');
  await phone.tap('Month grid');

  for (const cell of [
    '✕MD MD, Refused, Given, Amlodipine',
    '!! MD SR, Possible double dose, Given, Given, Baclofen',
    'Not given, Given, Carvedilol',
  ])
    await phone.control(cell).waitFor();

  await phone.sees('SR Sam Reyes');
  await phone.sees('!! Possible double dose');
  await phone.check('month-grid-clashes');
  await phone.tap('Given, Given, Refused, Ibuprofen');
  await phone.control('Ibuprofen, 3:00 PM, Refused').waitFor();
  expect(await phone.control('Ibuprofen').count()).toBe(3);
  await phone.check('as-needed-day');
});
