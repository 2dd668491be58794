import { expect, test } from 'vitest';

import { MINUTE } from '#domain/calendar/days.js';
import { withStop } from '#domain/orders/order-versions.js';
import { eveningAgency, onRound, onSlot } from '#tests/support/medications.js';

test('an as-needed dose counts its scheduled twin, can pass a limit with a reason, and is followed up', async () => {
  const agency = await eveningAgency({ onCallPhone: '555-0142' });
  const maria = await agency.addMember();
  const sam = await agency.addMember({ name: 'Sam Reyes' });
  const brand = await agency.add('medOrders', {
    drugName: 'Tylenol',
    strength: '325 mg',
    dose: 2,
    unit: 'tablets',
    startDate: agency.day(),
  });
  const limits = { minIntervalHours: 4, maxPerDay: 1000, linkedOrderIds: [brand.id] };

  await agency.add('medOrders', { drugName: 'Acetaminophen', dose: 500, prn: true, purpose: 'Knee pain', ...limits });
  await agency.add('medAdmins', onSlot(agency, brand), { author: sam, at: agency.time('08:00') });
  await agency.add('visits', { status: 'open' }, { author: maria, at: agency.time('09:00') });

  const phone = await onRound(maria, { now: agency.time('10:00') });
  const reminders = async () => (await phone.controls()).reminders.map(({ title }) => title);

  await phone.tap('As needed', 'radio');
  await phone.sees('Acetaminophen');
  await phone.check('round-as-needed');
  await phone.tap('Acetaminophen');
  await phone.sees('Tylenol 2 tablets, by Sam Reyes');
  await phone.sees('This dose makes 1,150 mg in 24 hours.');
  await phone.check('dose-form-limits');
  await phone.set({ airplane: true });
  await phone.tap('Knee pain');
  await phone.tap('7', 'radio');
  await phone.tap('Given');
  await phone.sees('This dose is not as ordered.');
  await phone.fill('Reason for the difference', 'The nurse agreed by phone');
  await phone.tap('Given');
  await phone.sees('Supervisor not told yet');
  await phone.control('Call 555-0142').waitFor();
  await phone.check('dose-over-limit');
  await expect.poll(reminders).toContain('A follow-up is due');

  await phone.set({ airplane: false });
  await phone.seesNo('Supervisor not told yet');
  expect(await agency.all('alerts')).toMatchObject([{ flags: ['overMaximum', 'tooSoon'] }]);

  await phone.tap('Back');
  await phone.tap('Scheduled');
  await phone.advance(61 * MINUTE);
  await phone.tap('Acetaminophen, Follow-up');
  await phone.sees('It was 7 of 10');
  await phone.check('follow-up');
  await phone.tap('It helped');
  await phone.tap('2', 'radio');
  await phone.tap('Save');
  await expect.poll(() => agency.all('addenda')).toMatchObject([{ text: 'It helped', painScale: 2 }]);
  await phone.seesNo('Did it help?');
  expect(await reminders()).not.toContain('A follow-up is due');
});

test('two phones record one dose: both entries stay, both workers are told, and Review leads with it', async () => {
  const agency = await eveningAgency({ onCallPhone: '555-0142' });
  const members = [await agency.addMember(), await agency.addMember({ name: 'Sam Reyes' })];

  await agency.add('medOrders', { startDate: agency.day() });

  const [maria, sam] = await Promise.all(members.map((member) => onRound(member, { now: agency.time('07:50') })));

  await maria.control('Lisinopril, 8:00 AM, Due now').waitFor();
  await maria.set({ airplane: true });
  await sam.tap('Lisinopril');
  await sam.tap('Given');
  await maria.advance(16 * MINUTE);
  await maria.tap('Lisinopril');
  await maria.sees('A colleague may have given this dose since.');
  await maria.check('dose-form-stale');
  await maria.tap('Given');
  await maria.sees('Saved on this phone');
  await maria.set({ airplane: false });

  for (const phone of [maria, sam]) await phone.sees('Possible double dose');
  await maria.check('round-double-dose');
  await sam.tap('See the entries');
  await sam.control('Call 555-0142').waitFor();
  await sam.check('dose-double');
  await sam.tap('Maria Delgado');
  await sam.sees('Only Maria Delgado or a supervisor can change this entry.');
  expect(await sam.control('Edit').count()).toBe(0);
  expect(await agency.all('medAdmins')).toHaveLength(2);

  const dana = await onRound(agency.supervisor);

  await dana.tap('Agency', 'tab');
  await dana.tap('Review');
  await dana.sees('Possible double dose');
  await dana.check('review-double-dose');
});

test('an edit keeps the earlier value, and voiding reopens the slot', async () => {
  const agency = await eveningAgency();
  const maria = await agency.addMember();
  const order = await agency.add('medOrders', { startDate: agency.day() });

  await agency.add(
    'medAdmins',
    { ...onSlot(agency, order), notes: 'With water' },
    { author: maria, at: agency.time('08:00') },
  );

  const phone = await onRound(maria, { now: agency.time('08:20') });

  await phone.tap('Lisinopril, 8:00 AM, Given');
  await phone.tap('Edit');
  await phone.fill('Notes', 'With juice');
  await phone.tap('Save');
  await phone.sees('With water');
  await phone.tap('Void');
  await phone.fill('Reason', 'Wrong client');
  await phone.tap('Void entry');
  await expect.poll(() => agency.all('medAdmins')).toMatchObject([{ voided: true, deleted: false, history: [{}, {}] }]);
  await phone.check('dose-voided');
  await phone.tap('Back');
  await phone.tap('Lisinopril, 8:00 AM, Due now');
  await phone.control('Voided').waitFor();
});

test('a locked entry is closed to its author, and a supervisor changes it with an audited reason', async () => {
  const agency = await eveningAgency();
  const maria = await agency.addMember();
  const order = await agency.add('medOrders');
  const entry = await agency.add('medAdmins', onSlot(agency, order, '08:00', -7), {
    author: maria,
    at: agency.time('08:00', -7),
  });

  async function openEntry(member) {
    const phone = await onRound(member);

    await phone.tap('Clients', 'tab');
    await phone.tap('Eleanor Vance');
    await phone.tap('Previous week');
    await phone.tap('Lisinopril, 8:00 AM, Given');
    await phone.sees('This entry locked after 24 hours.');

    return phone;
  }

  const [author, dana] = await Promise.all([maria, agency.supervisor].map(openEntry));

  expect(await author.control(/^(Edit|Void)$/).count()).toBe(0);
  await dana.tap('Edit');
  await dana.fill('Actual time, time', '8:20 AM');
  await dana.tap('Save');
  await dana.sees('This is required.');
  await dana.check('dose-editor');
  await dana.fill('Reason for the change', 'The paper record says 8:20');
  await dana.tap('Save');
  await author.sees('The paper record says 8:20');
  await author.check('dose-locked');
  expect((await agency.all('audit')).filter(({ recordId }) => recordId === entry.id)).toMatchObject([
    { userId: agency.supervisor.id, before: { givenAt: entry.givenAt }, after: { givenAt: agency.time('08:20', -7) } },
  ]);
});

test('an order stopped while its form is open warns, and the dose can still be recorded', async () => {
  const agency = await eveningAgency();
  const maria = await agency.addMember();
  const order = await agency.add('medOrders', { startDate: agency.day() }, { at: agency.time('06:00') });
  const phone = await onRound(maria, { now: agency.time('07:40') });

  await phone.tap('Lisinopril');
  await phone.sees('Record dose');
  await agency.edit(
    'medOrders',
    order,
    { versions: withStop(order, agency.time('07:30')) },
    { at: agency.time('07:30') },
  );
  await phone.sees('This order has stopped');
  await phone.fill('Reason for the difference', 'She had already swallowed it');
  await phone.tap('Given');
  await phone.control('Lisinopril, 8:00 AM, Given').waitFor();
  await expect.poll(() => agency.all('medAdmins')).toMatchObject([{ flags: ['orderStopped'] }]);
});

test('the round and the form hold in Spanish, with large text and long names', async () => {
  const agency = await eveningAgency();
  const phone = await onRound(await agency.addMember(), { now: agency.time('09:30'), textScale: 1.4 });
  const drugName = 'Hydrochlorothiazide and triamterene extended release';

  await phone.sees('No doses scheduled today');
  await phone.check('round-empty');
  await agency.add('clients', {
    firstName: 'María Guadalupe',
    lastName: 'Featherstonehaugh-Villanueva',
    allergies: ['Sulfonamides', 'Latex'],
  });
  await agency.add('medOrders', { drugName, startDate: agency.day() });
  await phone.set({ language: 'es' });
  await phone.restart();
  await phone.tap('Dosis', 'tab');
  await phone.sees('Atrasadas');
  await phone.check('round-large-es');
  await phone.tap(drugName);
  await phone.check('dose-form-large-es');
  expect(await phone.control('Administrada').count()).toBe(1);
});
