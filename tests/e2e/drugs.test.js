import { expect, test } from 'vitest';

import { eveningAgency } from '#tests/support/medications.js';
import { openPhone } from '#tests/support/phone.js';

async function onOrders(agency) {
  const phone = await openPhone({ size: 'small' });

  await phone.signIn(agency.supervisor);
  await phone.tap('Clients', 'tab');
  for (const step of ['Eleanor Vance', 'Orders']) await phone.tap(step);

  return phone;
}

test('a suggested drug brings its strength and code, and needs a reason when it matches an allergy', async () => {
  const agency = await eveningAgency();

  await agency.add('clients', { allergies: ['Sulfa (rash, hives)', 'Latex'] });

  const phone = await onOrders(agency);

  await phone.tap('Add order');
  await phone.fill('Medication', "Grandma's tonic");
  await phone.sees('This name is not in the drug list.');
  await phone.check('order-not-checked');
  await phone.fill('Medication', 'bac');
  await phone.sees('Baclofen');
  await phone.check('order-suggested-names');
  await phone.tap('Bactrim');
  await phone.check('order-suggested-products');
  await phone.tap('Bactrim 800-160 mg tablet');
  await phone.fill('Dose', '1');
  for (const step of ['tablet', 'oral', 'As needed', 'Save']) await phone.tap(step);
  await phone.sees('Give a reason, or choose another drug.');
  await phone.sees('Contains sulfamethoxazole + trimethoprim. Not checked against: Latex.');
  await phone.text('Matches an allergy').scrollIntoViewIfNeeded();
  await phone.check('order-allergy');
  await phone.fill('Reason to give it anyway', 'Dr. Rao: tolerated it in May');
  await phone.tap('Save');
  await expect
    .poll(() => agency.all('medOrders'))
    .toMatchObject([
      {
        versions: [{ drugName: 'Bactrim', strength: '800-160 mg tablet', rxcui: '849580' }],
        allergyReasons: [{ allergy: 'Sulfa (rash, hives)', reason: 'Dr. Rao: tolerated it in May' }],
      },
    ]);
  await phone.sees('Ordered despite an allergy');
  await phone.tap('Bactrim 800-160 mg tablet');
  await phone.fill('Replace the reason', 'Dr. Rao: tolerated it in June');
  await phone.tap('Save');
  await phone.control('Add order').waitFor();

  for (const step of ['Back', 'Bactrim 800-160 mg tablet']) await phone.tap(step);
  await phone.sees('Dr. Rao: tolerated it in June');
  await phone.check('dose-form-allergy-reason');
  for (const step of ['Fever', 'Given']) await phone.tap(step);
  await expect.poll(() => agency.all('medAdmins')).toHaveLength(1);
  expect(await agency.all('alerts')).toEqual([]);
});

test('an order made without signal is asked for its amount, and counts at once', async () => {
  const agency = await eveningAgency();

  await agency.add('medOrders', { drugName: 'Tylenol', dose: 1000, prn: true, maxPerDay: 3000 });
  for (const time of ['06:00', '10:00', '14:00']) await agency.add('medAdmins', {}, { at: agency.time(time) });

  const phone = await onOrders(agency);

  await phone.sees('At most 3,000 mg');
  // A supervisor's phone downloads a client's doses only once it has opened her.
  for (const step of ['Back', 'Tylenol, As needed']) await phone.tap(step);
  await phone.sees('This dose makes 4,000 mg in 24 hours.');
  for (const step of ['Back', 'Orders']) await phone.tap(step);
  await phone.set({ airplane: true });
  await phone.tap('Add order');
  await phone.fill('Medication', 'Norco');
  await phone.fill('Strength', '');
  await phone.text('Already ordered: acetaminophen').scrollIntoViewIfNeeded();
  await phone.check('order-duplicate');
  await phone.fill('Dose', '1');
  for (const step of ['tablet', 'oral', 'As needed']) await phone.tap(step);
  await phone.fill('Milligrams of acetaminophen in one dose', '325');
  await phone.check('order-amount');
  await phone.fill('Dose', '2');
  await phone.tap('Save');
  await phone.sees('Save without the amount?');
  await phone.tap('Keep editing');
  await phone.fill('Milligrams of acetaminophen in one dose', '650');
  await phone.tap('Save');
  await phone.sees('2 tablets');
  await phone.control('Add order').waitFor();

  for (const step of ['Back', 'Norco']) await phone.tap(step);
  await phone.sees('This dose makes 3,650 mg in 24 hours.');
  await phone.check('dose-form-by-ingredient');
});

test('a new allergy puts the running order that matches it in Review', async () => {
  const agency = await eveningAgency();
  const client = await agency.add('clients', { allergies: [] });

  await agency.add('medOrders', { drugName: 'Augmentin', prn: true });
  await agency.add('medOrders', { drugName: 'Herbal tonic', prn: true });
  await agency.edit('clients', client, { allergies: ['PCN', 'Darvocet'] });

  const phone = await onOrders(agency);

  await phone.sees('Matches an allergy: PCN');
  await phone.sees('Not checked against allergies');
  await phone.check('orders-allergy');
  await phone.restart();
  await phone.tap('Agency', 'tab');
  for (const step of ['Review', /Order matches an allergy/]) await phone.tap(step);
  await phone.sees('Matching allergies');
  await phone.check('review-allergy');
  await phone.tap('Stop it or record a reason');
  await phone.sees('Not checked against: Darvocet.');
  await phone.fill('Reason to give it anyway', 'Dr. Rao: tolerated it in May');
  await phone.tap('Save');
  await phone.sees('PCN: Dr. Rao: tolerated it in May');
  await phone.seesNo('Stop it or record a reason');
});
