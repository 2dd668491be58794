import moment from 'moment-timezone';
import { expect, test } from 'vitest';

import { NO_REPEAT } from '#domain/orders/schedule-days.js';
import { eveningAgency, onRound } from '#tests/support/medications.js';
import { openPhone } from '#tests/support/phone.js';

async function newOrder(agency, drugName) {
  await agency.add('clients', {});

  const phone = await openPhone({ size: 'small' });

  await phone.signIn(agency.supervisor);
  await phone.tap('Clients', 'tab');
  await phone.tap('Eleanor Vance');
  await phone.tap('Add order');
  await phone.fill('Medication', drugName);
  await phone.fill('Unit', 'mg');
  await phone.fill('Route', 'oral');

  return phone;
}

test('a supervisor writes a taper in one order, and an offline caregiver gives each day’s own amount', async () => {
  const agency = await eveningAgency();
  const member = await agency.addMember();
  const dana = await newOrder(agency, 'Prednisone');

  await dana.tap('Taper');
  await dana.fill('Time 1', '6:30 PM');
  await dana.check('taper-choice');
  await dana.fill('First day of step 1', agency.day(-2));
  await dana.tap('Add a step');
  await dana.tap('Add a step');
  await dana.tap('Save');
  await dana.check('taper-errors');

  for (const [index, [dose, days]] of [
    ['40', '2'],
    ['99', '9'],
    ['20', '1'],
    ['10', '3'],
  ].entries()) {
    await dana.fill(`Step ${index + 1}: dose`, dose);
    await dana.fill(`Step ${index + 1}: how many days`, days);
  }

  expect(await dana.control('Remove step 1').count()).toBe(0);
  await dana.tap('Remove step 2');
  await dana.sees('Today 6:30 PM · 20 mg');
  await dana.text('Tomorrow 6:30 PM · 10 mg').scrollIntoViewIfNeeded();
  await dana.check('taper-preview');
  await dana.tap('Save');

  const maria = await onRound(member);

  await maria.sees('20 mg · oral');
  await maria.set({ airplane: true });
  await maria.tap('Prednisone');
  await maria.sees('This is a taper');
  await maria.check('taper-dose');
  await maria.tap('Given');
  await maria.tap('Clients', 'tab');
  await maria.tap('Eleanor Vance');
  await maria.tap('Orders');
  await maria.sees('Taper · oral');
  await maria.check('taper-order');
  await maria.tap('Back');
  await maria.tap('Month grid');
  await maria.sees('MD Maria Delgado');
  await maria.check('taper-grid');
  await maria.tap('Back');

  const tomorrow = moment(agency.day(1)).format('dddd, MMMM D');

  if ((await maria.control(tomorrow).count()) === 0) await maria.tap('Next week');
  await maria.tap(tomorrow);
  await maria.sees('10 mg · oral');
  await maria.tap('Prednisone');
  await expect.poll(() => maria.control('Dose given').inputValue()).toBe('10');
  await maria.set({ airplane: false });
  await expect.poll(() => agency.all('medAdmins')).toMatchObject([{ doseGiven: 20, ordered: { dose: 20 } }]);
  expect(await agency.all('alerts')).toEqual([]);
  expect(await agency.all('medOrders')).toMatchObject([{ versions: [{ dose: null, endDate: agency.day(3) }] }]);
});

test('an amount stays with its time when another time is removed', async () => {
  const agency = await eveningAgency();
  const dana = await newOrder(agency, 'Quetiapine');

  await dana.tap('Add a time');
  await dana.tap('Add a time');
  await dana.tap('The amount varies');

  for (const [index, [time, dose]] of [
    ['8:00 AM', '25'],
    ['1:00 PM', '50'],
    ['9:00 PM', '200'],
  ].entries()) {
    await dana.fill(`Time ${index + 1}`, time);
    await dana.fill(`Dose, ${time}`, dose);
  }

  await dana.check('varied-amounts');
  await dana.tap('Remove time 1');
  await expect.poll(() => dana.control('Dose, 1:00 PM').inputValue()).toBe('50');
  await dana.tap('Save');
  await expect
    .poll(async () => (await agency.all('medOrders'))[0]?.versions[0].doseByTime)
    .toEqual({ '13:00': 50, '21:00': 200 });
});

test('a monthly dose that was missed three days ago is still on the round, and can be given', async () => {
  const agency = await eveningAgency();
  const member = await agency.addMember();
  const day = agency.day(-3);

  await agency.add('medOrders', {
    drugName: 'Cyanocobalamin',
    startDate: day,
    monthDay: Number(day.slice(8)),
    everyDays: NO_REPEAT,
  });

  const maria = await onRound(member);

  await maria.sees('Cyanocobalamin');
  await maria.check('missed-monthly');
  await maria.tap('Clients', 'tab');
  await maria.tap('Eleanor Vance');
  await maria.sees('Missed earlier');
  await maria.check('missed-earlier');
  await maria.tap('Cyanocobalamin');
  await maria.tap('Giving it now');
  await maria.tap('Given');
  await expect.poll(() => agency.all('medAdmins')).toMatchObject([{ day, flags: ['lateDose'] }]);
});

test('a monthly dose that is due two days after the last one says so on the round', async () => {
  const agency = await eveningAgency();
  const member = await agency.addMember();
  const day = agency.day(-1);

  await agency.add('medOrders', { startDate: day, monthDay: Number(day.slice(8)), everyDays: NO_REPEAT });
  await agency.add('medAdmins', {}, { author: member, at: agency.time('08:00', -3) });

  const maria = await onRound(member);

  await maria.sees(/Last given .*8:00.*Ask the nurse/);
  await maria.check('monthly-given-recently');
});
