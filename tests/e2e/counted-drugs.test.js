import { expect, test } from 'vitest';

import { eveningAgency, onRound } from '#tests/support/medications.js';
import { addCountedOrder } from '#tests/support/supplies.js';
import { homeCare, phoneOf } from '#tests/support/visits.js';

test('a count comes out short across two phones, and a supervisor settles it', async () => {
  const { agency, maria } = await homeCare();
  const kim = await agency.addMember({ name: 'Kim Osei' });

  await agency.add('medOrders', { drugName: 'Lorazepam', strength: '0.5 mg', dose: 1, startDate: agency.day(1) });

  const office = await phoneOf(agency.supervisor);

  await office.tap('Clients', 'tab');
  await office.tap('Eleanor Vance');
  await office.tap('Counted drugs');
  await office.check('counts-none');
  await office.tap(/^Lorazepam/);
  await office.fill('Counted in', 'mL');
  await office.tap('Start counting');
  await office.sees('Doses are in mg, which cannot be turned into this');
  await office.check('counts-set-up');
  await office.fill('Counted in', 'tablets');
  await office.tap('Start counting');
  await office.tap('Record a delivery');
  await office.fill('Amount', '14');
  await office.tap('Save');
  await office.sees('Received · 14 tablets');
  await expect.poll(() => agency.all('supplyEntries')).toHaveLength(1);
  await agency.add('medAdmins', {}, { author: maria });

  const second = await phoneOf(kim, { textScale: 1.4 });

  await second.tap('Clock in');
  await second.sees('Count Lorazepam');
  await second.set({ airplane: true, language: 'es' });
  await second.restart();

  const first = await phoneOf(maria);

  await first.tap('Clock in');
  await first.sees('7 days of supply or less');
  await first.check('counts-home');
  await first.tap('Lorazepam 0.5 mg needs a refill');
  await first.sees('The balance is hidden');
  await first.seesNo('12 tablets');
  await first.check('counts-hidden');
  await first.tap('Count now');
  await first.fill('Amount you counted', '11');
  await first.tap('Save');
  await first.sees('1 tablet short');
  await first.sees('The record says 12 tablets');
  await first.sees('Not confirmed');
  await first.check('counts-short');

  await second.tap('Contar Lorazepam 0.5 mg');
  await second.fill('Cantidad que contó', '11');
  await second.seesNo('12 tablets');
  await second.check('counts-form-es');
  await second.tap('Guardar');
  await second.sees('1 tablet de menos');
  await second.check('counts-offline-es');
  await second.set({ airplane: false });
  await second.sees('Maria Delgado encontró la misma diferencia');
  await first.sees('Confirmed by Kim Osei');

  await office.tap('Show the balance');
  await office.sees('Balance: 12 tablets');
  await office.sees('Confirmed by Kim Osei');
  await office.check('counts-ledger');
  await office.tap('Back');
  await office.tap('Back');
  await office.tap('Back');
  await office.tap('Agency', 'tab');
  await office.tap(/^Review/);
  await office.tap('Count differs');
  await office.sees('1 tablet short');
  await office.check('counts-review');
  await office.tap('Acknowledge with a note');
  await office.fill('What was done', 'Found under the tray and destroyed');
  await office.tap('Confirm');
  await first.sees('Settled by Dana Whitfield');
});

test('a dropped dose of a counted drug leads to its waste', async () => {
  const agency = await eveningAgency();
  const maria = await agency.addMember();

  await addCountedOrder(agency, {
    drugName: 'Lorazepam',
    strength: '1 mg',
    dose: 1,
    times: ['18:00'],
    startDate: agency.day(),
  });

  const phone = await onRound(maria);

  await phone.tap(/Lorazepam/);
  await phone.tap('Not given');
  await phone.tap(/^Dropped/, 'radio');
  await phone.tap('Save');
  await phone.fill('What happened, and who saw it?', 'Fell in the sink. Kim saw it.');
  await phone.fill('Amount', '1/2');
  await phone.check('counts-waste');
  await phone.tap('Save');
  await expect.poll(() => agency.all('supplyEntries')).toMatchObject([{ entryType: 'wasted', quantity: 0.5 }]);
});
