import { expect, test } from 'vitest';

import { withVersion } from '#domain/orders/order-versions.js';
import { eveningAgency, onRound, onSlot } from '#tests/support/medications.js';
import { LISPRO, NITROGLYCERIN_PATCH } from '#tests/support/reading-orders.js';
import { phoneOf } from '#tests/support/visits.js';

const flagsInReview = async (agency) => (await agency.all('alerts')).flatMap(({ flags }) => flags).sort();

async function editOrder(agency, drug) {
  const office = await phoneOf(agency.supervisor);

  await office.tap('Clients', 'tab');
  for (const step of ['Eleanor Vance', 'Orders', drug]) await office.tap(step);

  return office;
}

test('a blood-pressure drug is held under its limit without a signal, and giving it anyway takes a reason', async () => {
  const agency = await eveningAgency();
  const maria = await agency.addMember();
  const { id } = await agency.add('medOrders', { times: ['18:00'], startDate: agency.day() });
  const office = await editOrder(agency, 'Lisinopril');

  for (const step of ['Hold limit, sliding scale or site', 'Add a hold limit', 'Systolic']) await office.tap(step);
  await office.fill('Limit', '100');
  await office.check('limit-editor');
  await office.tap('Save');
  await office.sees('Hold if the top (systolic) number is under 100 mmHg.');
  await office.seesNo('Update Porchlight');
  await expect.poll(async () => (await agency.get('medOrders', id)).versions).toHaveLength(2);

  // The change begins at the real time, so the round is tried on a second order with the same limit.
  const { holdIf } = (await agency.get('medOrders', id)).versions[1];

  await agency.add('medOrders', { drugName: 'Metoprolol', times: ['12:00'], startDate: agency.day(), holdIf });

  const phone = await onRound(maria, { now: agency.time('12:00') });

  await phone.tap('Metoprolol');
  await phone.set({ airplane: true });
  await phone.tap('Enter the reading first');
  await phone.sees('This is required.');
  await phone.check('limit-empty');
  await phone.fill('Top number', '922');
  await phone.fill('Bottom number', '58');
  await phone.sees('Is 922/58 mmHg right?');
  await phone.seesNo('Within the order’s limits');
  await phone.check('limit-unlikely');
  await phone.fill('Top number', '92');
  await phone.text('Hold this dose').scrollIntoViewIfNeeded();
  await phone.check('limit-hold');
  await phone.tap('Record as held');
  await phone.sees('Held by the order’s limit · Blood pressure: 92/58 mmHg');
  await phone.check('limit-round');
  await phone.set({ airplane: false });
  await expect.poll(() => flagsInReview(agency)).toEqual(['heldByRule']);

  for (const step of ['Metoprolol', /^Use 92\/58 mmHg/, 'Give anyway', 'Given']) await phone.tap(step);
  await phone.sees('Read the warning above and give a reason');
  await phone.fill('Reason for the difference', 'Nurse Ito said to give it');
  await phone.tap('Given');
  await phone.sees('Given against its reading');
  await phone.check('limit-overruled');
  await expect.poll(() => flagsInReview(agency)).toContain('givenAgainstReading');
  expect(await agency.all('readings')).toMatchObject([{ systolic: 92, diastolic: 58 }]);
});

test('a sliding scale has no gap, and its rows give nothing, an amount and a call to the nurse', async () => {
  const agency = await eveningAgency();
  const maria = await agency.addMember();
  const times = ['08:00', '12:00', '17:00'];

  await agency.add('medOrders', { ...LISPRO, times, startDate: agency.day() });

  const office = await editOrder(agency, 'Insulin lispro');

  await office.page.getByRole('group', { name: 'Range 2' }).getByLabel('From').fill('160');
  await office.tap('Save');
  await office.sees('This leaves a gap');
  await office.check('scale-editor');

  const phone = await onRound(maria, { now: agency.time('07:20') });

  async function measure(time, label, glucose) {
    await phone.setClock(agency.time(time));
    await phone.tap(`Insulin lispro, ${label}`);
    await phone.fill('Blood sugar', glucose);
  }

  await measure('07:20', '8:00 AM', '250');
  await phone.sees('Give 4 units');
  await phone.setClock(agency.time('08:00'));
  await phone.sees('Your reading from 7:20 AM is too old');
  await phone.seesNo('Give 4 units');
  expect(await phone.page.getByLabel('Blood sugar', { exact: true }).inputValue()).toBe('');
  await phone.check('scale-expired');
  await phone.fill('Blood sugar', '150');
  await phone.sees('No dose is needed');
  await phone.tap('Record as not needed');
  await phone.sees('Not needed · Blood sugar: 150 mg/dL');

  await measure('12:00', '12:00 PM', '200');
  await phone.sees('Give 2 units');
  await phone.fill('Blood sugar', '201');
  await phone.sees('Give 4 units');
  await phone.check('scale-amount');
  await phone.tap('Left thigh');
  await phone.check('scale-site');
  await phone.tap('Given');
  await phone.sees('Blood sugar: 201 mg/dL · Left thigh');

  await measure('17:00', '5:00 PM', '180');
  await phone.sees('Last site: Left thigh');
  await phone.fill('Blood sugar', '380');
  await phone.sees('Call the nurse before giving any');
  await phone.check('scale-call');
  await phone.tap('Give anyway');
  expect(await phone.page.getByLabel('Dose given').inputValue()).toBe('');
  await phone.tap('Do not give it');
  await phone.tap('Record as not given');
  await expect.poll(() => flagsInReview(agency)).toEqual(['callNurse']);
  await phone.check('scale-round');
  expect(await agency.all('medAdmins')).toMatchObject([
    { doseGiven: 4, site: 'leftThigh', readingsTaken: [{ glucose: 201 }] },
  ]);
  expect((await agency.all('readings')).map(({ glucose }) => glucose).sort()).toEqual([150, 201, 380]);

  await phone.tap('Clients', 'tab');
  for (const step of ['Eleanor Vance', 'Month grid']) await phone.tap(step);
  await phone.sees('MD 4');
  await phone.check('scale-grid');

  await phone.set({ language: 'es-US', textScale: 1.4 });
  await phone.restart();
  await phone.tap('Dosis', 'tab');
  await phone.tap(/^Insulin lispro.*380/);
  await phone.fill('Azúcar en sangre', '50');
  await phone.text('La escala no indica una cantidad').scrollIntoViewIfNeeded();
  await phone.check('scale-spanish');
});

test('a scale waits for every reading, and a change under the open form does not turn a dose into "not needed"', async () => {
  const agency = await eveningAgency();
  const maria = await agency.addMember();
  const holdIf = [{ measure: 'pulse', side: 'low', limit: 50 }];
  const order = await agency.add('medOrders', { ...LISPRO, holdIf, times: ['08:00'], startDate: agency.day() });
  const phone = await onRound(maria, { now: agency.time('08:00') });
  const slidingScale = [{ from: 70, to: 300, dose: 0 }];
  const at = agency.time('07:00');

  await phone.tap('Insulin lispro, 8:00 AM');
  await phone.fill('Blood sugar', '180');
  await phone.fill('Pulse', '70');
  await phone.sees('Give 2 units');
  expect(await phone.page.getByLabel('Dose given').inputValue()).toBe('2');

  await agency.edit(
    'medOrders',
    order,
    { versions: withVersion(order, { slidingScale }, at, agency.timezone) },
    { at },
  );
  await phone.sees('No dose is needed');
  await phone.sees('Do not give it');
  await phone.seesNo('Record as not needed');
  await phone.check('scale-changed');
  expect(await phone.page.getByLabel('Dose given').inputValue()).toBe('2');
});

test('a reading is kept when the dose is refused or not given, and a range is not filled in', async () => {
  const agency = await eveningAgency();
  const maria = await agency.addMember();

  await agency.add('medOrders', { ...LISPRO, times: ['08:00', '12:00'], startDate: agency.day() });
  await agency.add('medOrders', { drugName: 'Senna', prn: true, dose: 1, doseUpTo: 2, unit: 'tablet' });

  const phone = await onRound(maria, { now: agency.time('08:00') });

  await phone.tap('Insulin lispro, 8:00 AM');
  await phone.fill('Blood sugar', '170');
  for (const step of ['Refused', 'Did not want it', 'Save refusal']) await phone.tap(step);
  await phone.sees('Refusal recorded');
  await phone.setClock(agency.time('12:00'));
  await phone.tap('Insulin lispro, 12:00 PM');
  await phone.fill('Blood sugar', '230');
  for (const step of ['Not given', 'Dropped', 'Save']) await phone.tap(step);
  await expect
    .poll(async () => (await agency.all('readings')).map(({ glucose }) => glucose).sort())
    .toEqual([170, 230]);

  for (const step of ['As needed', 'Senna', 'Pain']) await phone.tap(step);
  await phone.sees('1 to 2 tablets');
  expect(await phone.page.getByLabel('Dose given').inputValue()).toBe('');
  await phone.fill('Dose given', '2');
  await phone.tap('Given');
  await phone.sees('Dose recorded as given');
});

test('a three-day patch is reminded of and taken off, and a removal recorded in error is taken back', async () => {
  const agency = await eveningAgency();
  const maria = await agency.addMember();
  const schedule = { times: ['12:00'], everyDays: 3, startDate: agency.day(-3), removeAfterHours: 72 };
  const order = await agency.add('medOrders', { ...NITROGLYCERIN_PATCH, drugName: 'Fentanyl', ...schedule });
  const applied = { ...onSlot(agency, order, '12:00', -3), site: 'leftChest' };

  await agency.add('medAdmins', applied, { author: maria, at: applied.givenAt });
  await agency.add('visits', { status: 'open' }, { author: maria, at: agency.time('09:00') });

  const phone = await phoneOf(maria, { now: agency.time('11:30') });
  const reminders = async () => (await phone.controls()).reminders.filter(({ id }) => id.startsWith('patch'));

  await expect.poll(reminders).toMatchObject([{ at: agency.time('12:00') }]);
  await phone.sees('Remove patch: Fentanyl');
  await phone.check('patch-home');
  await phone.tap('Meds', 'tab');
  await phone.sees('Patches to remove');
  await phone.check('patch-round');
  await phone.tap('1 patch · transdermal');
  await phone.sees('Take the last patch off first');
  await phone.check('patch-form');
  await phone.tap('Record removal');
  await phone.check('patch-removal');
  await phone.tap('Save');
  await expect.poll(reminders).toEqual([]);
  await phone.seesNo('Take the last patch off first');
  await phone.sees('Last site: Left chest');
  for (const step of ['Right chest', 'Given', 'Fentanyl, 12:00 PM, Given', 'Record removal', 'Save'])
    await phone.tap(step);

  for (const step of ['Correct this', 'The patch was not removed after all', 'Save']) await phone.tap(step);
  await phone.sees('The patch comes off');
  await expect.poll(reminders).toHaveLength(1);
});

test('a patch that was left on is in Review, and its removal in Spanish is stored in English', async () => {
  const agency = await eveningAgency();
  const maria = await agency.addMember();
  const order = await agency.add('medOrders', { ...NITROGLYCERIN_PATCH, times: ['01:00'], startDate: agency.day() });

  await agency.add('medAdmins', { ...onSlot(agency, order, '01:00'), site: 'leftChest' }, { author: maria });

  const office = await phoneOf(agency.supervisor);

  await office.tap('To review');
  await office.sees('It was due to come off');
  await office.check('patch-review');
  for (const step of ['Patch removal not recorded', 'Open the record']) await office.tap(step);
  await office.sees('Record removal');

  const phone = await onRound(maria);

  await phone.set({ language: 'es-US' });
  await phone.restart();
  await phone.tap('Dosis', 'tab');
  await phone.tap('Retirar parche: Nitroglycerin');
  await phone.fill('Notas', 'Piel irritada');
  await phone.tap('Guardar');
  await office.sees('Piel irritada');
  await office.check('patch-removed');
  await expect.poll(() => flagsInReview(agency)).toEqual([]);
  expect((await agency.all('addenda'))[0].text).toMatch(/^Patch removed: .*M\. Piel irritada$/);
});
