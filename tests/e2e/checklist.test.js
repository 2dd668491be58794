import { expect, test } from 'vitest';

import { eveningAgency, onRound, onSlot } from '#tests/support/medications.js';

const PILLS = [
  ['Amlodipine', '5 mg tablet'],
  ['Aspirin', '81 mg DR tablet'],
  ['Atorvastatin', '20 mg tablet'],
  ['Daily multivitamin', null],
  ['Levothyroxine', '50 mcg tablet', 'On an empty stomach, 30 minutes before breakfast.'],
  ['Lisinopril', '10 mg tablet'],
  ['Metformin', '500 mg ER tablet', 'Do not crush.'],
  ['Sertraline', '50 mg tablet'],
];

async function morningPass(pills, allergies = []) {
  const agency = await eveningAgency();
  const maria = await agency.addMember();
  const orders = {};

  await agency.add('clients', { allergies });
  for (const [drugName, strength, instructions] of pills)
    orders[drugName] = await agency.add(
      'medOrders',
      { drugName, strength, instructions, dose: 1, unit: 'tablet', startDate: agency.day() },
      { at: agency.time('06:00') },
    );

  return { agency, orders, phone: await onRound(maria, { now: agency.time('08:05') }) };
}

test('eight routine pills take ten taps, without signal', async () => {
  const { agency, phone } = await morningPass(PILLS);

  await phone.sees('8:00 AM checklist');
  await phone.check('round-with-checklist');
  // A dose can be ticked only once the client's earlier doses are on the phone, and Home says when they are.
  await phone.tap('Home', 'tab');
  await phone.sees('Medications today');
  await phone.seesNo('Downloading records');
  await phone.tap('Meds', 'tab');
  await phone.set({ airplane: true });
  await phone.tap('8:00 AM checklist');
  for (const [drug] of PILLS) await phone.tap(new RegExp(`^${drug}`), 'checkbox');
  await phone.check('checklist-ticked');
  await phone.tap('Save 8 doses as given');
  await phone.sees('8 doses recorded as given');
  await phone.control('As needed').waitFor();
  await phone.seesNo('Due now');
  await phone.set({ airplane: false });
  await expect.poll(() => agency.all('medAdmins')).toHaveLength(8);

  const doses = await agency.all('medAdmins');

  expect(doses.map(({ drugName }) => drugName).sort()).toEqual(PILLS.map(([drug]) => drug));
  for (const dose of doses)
    expect(dose).toMatchObject({ status: 'given', doseGiven: 1, unit: 'tablet', scheduledAt: agency.time('08:00') });
  expect(await agency.all('alerts')).toEqual([]);
});

test('a dose with a warning opens its own form, and ticks outlast that and a restart', async () => {
  const { agency, phone } = await morningPass(PILLS.slice(0, 3), ['NSAIDs']);
  const statuses = async () =>
    Object.fromEntries(
      (await agency.all('medAdmins')).map(({ drugName, status, flags }) => [drugName, flags ?? status]),
    );

  await phone.tap('8:00 AM checklist');
  await phone.sees('0 of 2');
  await phone.check('checklist-warning');
  await phone.tap(/^Amlodipine/, 'checkbox');
  await phone.tap('Other options for Atorvastatin 20 mg tablet');
  for (const step of ['Refused', 'Felt unwell', 'Save refusal', /^Aspirin/]) await phone.tap(step);
  await phone.sees("This client's allergies include: NSAIDs.");
  await phone.check('dose-form-allergy');
  await phone.tap('Given');
  await phone.sees('This dose is not as ordered.');
  await phone.fill('Reason for the difference', 'The nurse said to give it');
  await phone.control(/^More: /).scrollIntoViewIfNeeded();
  await phone.check('dose-form-folded');
  await phone.tap(/^More: /);
  await phone.fill('Reaction', 'Itchy arms');
  await phone.tap('Given');
  await phone.sees('Given despite an allergy');

  await phone.restart();
  for (const step of [/1 unfinished form/, 'Continue', 'Save 1 dose as given']) await phone.tap(step);
  await expect.poll(statuses).toEqual({
    Amlodipine: 'given',
    Aspirin: ['reaction', 'givenDespiteAllergy'],
    Atorvastatin: ['refusedDose'],
  });
});

test('a tick is not saved over a dose that a colleague records meanwhile, and the checklist says so', async () => {
  const { agency, orders, phone } = await morningPass(PILLS.slice(0, 2));
  const sam = await agency.addMember({ name: 'Sam Reyes' });

  await phone.tap('8:00 AM checklist');
  for (const drug of [/^Amlodipine/, /^Aspirin/]) await phone.tap(drug, 'checkbox');
  await agency.add('medAdmins', onSlot(agency, orders.Aspirin), { author: sam });
  await phone.tap('Save 1 dose as given');
  await expect.poll(() => agency.all('medAdmins')).toHaveLength(2);
  await phone.sees('Your tick for Aspirin 81 mg DR tablet cannot be saved here');
  await phone.check('checklist-crossed');
  await phone.tap('Open its form');
  await phone.sees('Sam Reyes recorded this dose');
});
