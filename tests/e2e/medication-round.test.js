import { expect, test } from 'vitest';

import { MINUTE } from '#domain/calendar/days.js';
import { eveningAgency, onSlot } from '#tests/support/medications.js';
import { openPhone } from '#tests/support/phone.js';

async function setUp(order = {}) {
  const agency = await eveningAgency({ onCallPhone: '555-0142' });
  const maria = await agency.addMember();
  const client = await agency.add('clients', { allergies: ['Penicillin'] });

  async function signInAt(time, dayOffset) {
    const phone = await openPhone({ size: 'small', now: agency.time(time, dayOffset) });

    await phone.signIn(maria);
    await phone.tap('Meds', 'tab');

    return phone;
  }

  return {
    agency,
    maria,
    client,
    signInAt,
    order: await agency.add('medOrders', { startDate: agency.day(), ...order }),
  };
}

test('acceptance 6: a refusal needs a reason, and then counts on the dashboard', async () => {
  const { agency, signInAt } = await setUp();
  const phone = await signInAt('08:00');

  await phone.tap('Lisinopril');
  await phone.tap('Refused');
  await phone.tap('Save refusal');
  await phone.sees('Say why the dose was refused.');
  await phone.check('dose-refusal-error');
  expect(await agency.all('medAdmins')).toEqual([]);

  await phone.fill('Reason for refusing', 'Felt dizzy');
  await phone.tap('Save refusal');
  await phone.control('Lisinopril, 8:00 AM, Refused').waitFor();
  await expect
    .poll(() => agency.all('medAdmins'))
    .toMatchObject([{ status: 'refused', refusalReason: 'Felt dizzy', doseGiven: null, flags: ['refusedDose'] }]);
  await phone.tap('Home', 'tab');
  await phone.tap('Refused, 1');
  await phone.sees('Felt dizzy');
  await phone.check('dose-list');
});

test('acceptance 7: an 08:00 dose shows as overdue at 09:05', async () => {
  const { signInAt } = await setUp();
  const phone = await signInAt('09:05');

  await expect.poll(() => phone.control('Lisinopril, 8:00 AM, Overdue').count()).toBe(1);
  await phone.control('Meds, needs attention').waitFor();
});

test('a dose turns overdue on an open screen, and then asks when it was given', async () => {
  const { agency, signInAt } = await setUp();
  const phone = await signInAt('08:52');

  await phone.control('Lisinopril, 8:00 AM, Due now').waitFor();
  await phone.advance(9 * MINUTE);
  await phone.tap('Lisinopril, 8:00 AM, Overdue');
  await phone.tap('Given');
  await phone.sees('Say whether this is happening now');
  await phone.check('dose-form-overdue');
  await phone.tap('Given earlier');
  await phone.fill('Actual time, time', '11:30 AM');
  await phone.tap('Given');
  await phone.sees('This time is in the future.');
  await phone.fill('Actual time, time', '8:05 AM');
  await phone.tap('Given');
  await expect.poll(() => agency.all('medAdmins')).toMatchObject([{ givenAt: agency.time('08:05') }]);
  expect(await agency.all('alerts')).toEqual([]);
});

test('a round at a group home takes two taps a dose, offline, and its reminders follow', async () => {
  const { agency, maria, signInAt } = await setUp({
    strength: '10 mg',
    dose: 1,
    unit: 'tablet',
    instructions: 'With breakfast',
  });

  await agency.add('visits', { status: 'open' }, { author: maria, at: agency.time('07:00') });
  await agency.add('clients', { firstName: 'Theo', lastName: 'Okafor', allergies: null });
  await agency.add('locations');
  await agency.add('medOrders', {
    drugName: 'Metformin',
    dose: 500,
    times: ['06:00', '08:00', '12:00'],
    startDate: agency.day(),
  });
  await agency.add('clients', { firstName: 'Mei', lastName: 'Chen' });
  await agency.add('locations', { address: '9 Harbor Road', lat: 41, lng: -72 });
  await agency.add('medOrders', { drugName: 'Warfarin', times: ['17:00'], startDate: agency.day() });

  const phone = await signInAt('07:30');
  const reminders = async () => (await phone.controls()).reminders.filter(({ at }) => at < agency.time('00:00', 1));
  const remindedAt = (...times) =>
    expect
      .poll(async () => (await reminders()).map(({ at }) => at).sort())
      .toEqual(times.map((time) => agency.time(time)));

  await phone.control('Metformin, 8:00 AM, Due now').waitFor();
  await phone.seesNo('Warfarin');
  await phone.check('round');
  await remindedAt('08:00', '12:00');
  expect(JSON.stringify(await reminders())).not.toMatch(/Vance|Okafor|Lisinopril|Metformin/);
  expect((await phone.controls()).reminders).toContainEqual(expect.objectContaining({ at: agency.time('08:00', 1) }));
  await phone.tap('All my clients');
  await remindedAt('08:00', '12:00', '17:00');
  await phone.tap('At this address');

  await phone.set({ airplane: true });
  await phone.tap('Lisinopril 10 mg');
  await phone.sees('Mar 18, 1941');
  await phone.sees('Penicillin');
  await phone.check('dose-form');
  await phone.control('Given').dblclick();
  await phone.control('Lisinopril 10 mg, 8:00 AM, Given').waitFor();
  await remindedAt('08:00', '12:00');
  await phone.tap('Metformin, 8:00 AM');
  await phone.tap('Given');
  await remindedAt('12:00');

  await phone.restart();
  await phone.set({ airplane: false });
  await expect.poll(() => agency.all('medAdmins')).toMatchObject([{ painScale: null }, { painScale: null }]);
  await remindedAt('12:00');

  await phone.tap('Settings');
  await phone.tap('Sign out');
  await phone.tap('Sign out anyway');
  await remindedAt();
});

test("last night's dose is still there after midnight, and does not use up today's", async () => {
  const { agency, signInAt } = await setUp({ times: ['23:00'], startDate: '2020-01-01' });
  const phone = await signInAt('00:20');

  await phone.tap('Lisinopril, Yesterday 11:00 PM, Overdue');
  await phone.tap('Giving it now');
  await phone.tap('Given');
  await phone.control('Lisinopril, Yesterday 11:00 PM, Given').waitFor();
  await phone.control('Lisinopril, 11:00 PM, Pending').waitFor();
  await expect.poll(() => agency.all('medAdmins')).toMatchObject([{ day: agency.day(-1), flags: ['lateDose'] }]);
});

test("tomorrow's midnight dose joins the round as it comes due", async () => {
  const { signInAt } = await setUp({ times: ['00:00'], startDate: '2020-01-01' });
  const phone = await signInAt('22:50');

  await phone.control('Lisinopril, 12:00 AM, Overdue').waitFor();
  await phone.set({ skippedMs: 10 * MINUTE });
  await phone.control('Lisinopril, Tomorrow 12:00 AM, Due now').waitFor();
  await phone.seesNo('Overdue');
});

test('a dose that differs needs a reason, and an unclear amount is asked about', async () => {
  const { agency, signInAt } = await setUp({ dose: 1, unit: 'tablet' });
  const phone = await signInAt('08:00');

  await phone.tap('Lisinopril');
  for (const [typed, message] of [
    ['1,000', 'The comma could mean thousands or decimals.'],
    ['0', 'Enter a number greater than 0.'],
    ['1/2', 'This dose is not as ordered.'],
  ]) {
    await phone.fill('Dose given', typed);
    await phone.tap('Given');
    await phone.sees(message);
  }

  await phone.check('dose-form-differs');
  await phone.fill('Reason for the difference', 'Only half a tablet left');
  await phone.tap('Given');
  await expect.poll(() => agency.all('medAdmins')).toMatchObject([{ doseGiven: 0.5, flags: ['doseDiffers'] }]);
});

test('a held dose and one that was not given show their reason, and neither is a refusal', async () => {
  const { agency, signInAt } = await setUp();
  const held = await agency.add('medOrders', { drugName: 'Warfarin', startDate: agency.day() });

  await agency.add('holds', {
    kind: 'hold',
    orderId: held.id,
    startAt: agency.time('00:00'),
    reason: 'Dental surgery',
  });

  const phone = await signInAt('09:30');

  await phone.control('Warfarin, 8:00 AM, On hold').waitFor();
  await phone.sees('Dental surgery');
  await phone.tap('Lisinopril');
  await phone.tap('Not given');
  await phone.tap('None in stock');
  await phone.check('dose-not-given');
  await phone.tap('Save');
  await phone.control('Lisinopril, 8:00 AM, Not given').waitFor();
  await phone.seesNo('Overdue');
  await phone.check('round-explained');
  await expect.poll(() => agency.all('omissions')).toMatchObject([{ reason: 'noStock' }]);
  expect(await agency.all('medAdmins')).toEqual([]);
});

test("a client's tab shows past days, as-needed orders and drafts", async () => {
  const { agency, maria, order, signInAt } = await setUp({ startDate: '2020-01-01' });

  await agency.add('medAdmins', onSlot(agency, order, '08:00', -7), { author: maria, at: agency.time('08:00', -7) });
  await agency.add('medOrders', { drugName: 'Ibuprofen', prn: true });
  await agency.add('medOrders', { versions: [], source: { drugName: 'Simvastatin 20 MG', dosageText: 'At bedtime' } });

  const phone = await signInAt('08:00');

  await phone.tap('Clients', 'tab');
  await phone.tap('Eleanor Vance');
  await phone.sees('Ibuprofen');
  await phone.sees('Simvastatin');
  await phone.check('client-medications');
  await phone.tap('Previous week');
  await expect.poll(() => phone.control('Lisinopril, 8:00 AM, Given').count()).toBe(1);
});
