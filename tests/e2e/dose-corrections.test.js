import { expect, test } from 'vitest';

import { DAY, weekdayOf } from '#domain/calendar/days.js';
import { withStop, withVersion } from '#domain/orders/order-versions.js';
import { eveningAgency, onSlot } from '#tests/support/medications.js';
import { openPhone } from '#tests/support/phone.js';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

async function onTab(tab, member, now) {
  const phone = await openPhone({ size: 'small', now });

  await phone.signIn(member);
  await phone.tap(tab, 'tab');
  if (tab === 'Clients') await phone.tap('Eleanor Vance');

  return phone;
}

async function voidWith(phone, button, reason) {
  await phone.tap(button);
  await phone.page.getByRole('dialog').getByRole('textbox').fill(reason);
  await phone.tap('Void entry');
}

test('a dose given before its order changed is shown and saved with the old amount', async () => {
  const agency = await eveningAgency();
  const maria = await agency.addMember();
  const order = await agency.add('medOrders', { startDate: agency.day() });
  const at = agency.time('10:00');

  await agency.edit('medOrders', order, { versions: withVersion(order, { dose: 40 }, at, agency.timezone) }, { at });

  const phone = await onTab('Meds', maria, agency.time('11:00'));

  await phone.sees('The order is now for 40 mg · oral.');
  await phone.check('round-changed-since');
  await phone.tap('Lisinopril, 8:00 AM, Overdue, 10 mg · oral');
  await phone.tap('Given earlier');
  await phone.fill('Actual time, time', '8:05 AM');
  await phone.tap('Given', 'button');
  await phone.control('Lisinopril, 8:00 AM, Given, 10 mg · oral').waitFor();
  await expect.poll(() => agency.all('medAdmins')).toMatchObject([{ doseGiven: 10, ordered: { dose: 10 } }]);

  // Without a signal, the phone misses the next change.
  const later = await agency.add('medOrders', { drugName: 'Sertraline', times: ['11:00'], startDate: agency.day() });

  await phone.sees('Sertraline');
  await phone.set({ airplane: true });
  await agency.edit('medOrders', later, { versions: withVersion(later, { dose: 50 }, at, agency.timezone) }, { at });
  await phone.tap('Sertraline');
  await phone.tap('Given', 'button');
  await phone.set({ airplane: false });
  await phone.tap('Sertraline, 11:00 AM, Given');
  await phone.sees('Ordered: Sertraline, 50 mg · oral');
  await phone.sees('another version of the order: Sertraline, 10 mg');
});

test('a weekly dose that was given early and then moved to the next day is warned of in the editor and the form', async () => {
  const agency = await eveningAgency();
  const [today, tomorrow] = [0, 1].map((offset) => weekdayOf(agency.day(offset)));
  const order = await agency.add('medOrders', { drugName: 'Methotrexate', weekdays: [today], times: ['20:30'] });

  await agency.add('medAdmins', { ...onSlot(agency, order, '20:30'), givenAt: agency.time('19:54') });

  const phone = await onTab('Clients', agency.supervisor, agency.time('20:00'));

  for (const step of ['Orders', 'Methotrexate', WEEKDAYS[tomorrow - 1], WEEKDAYS[today - 1]]) await phone.tap(step);
  await phone.sees('Today 8:30 PM · 10 mg · Given');
  await phone.text('close together: Today 7:54 PM and Tomorrow 8:30 PM').scrollIntoViewIfNeeded();
  await phone.check('order-preview-crowded');
  await phone.tap('Save');
  await phone.sees(`Only on ${WEEKDAYS[tomorrow - 1]} at 8:30 PM.`);
  await phone.control('Add order').waitFor();
  await phone.tap('Back');
  await phone.advance(DAY);
  await phone.tap('Methotrexate, 8:30 PM, Due now');
  await phone.sees('Too close to another dose');
});

test('a dose that is not due yet needs a reason to be refused or not given, and "Not given" can be voided', async () => {
  const agency = await eveningAgency();
  const maria = await agency.addMember();

  await agency.add('medOrders', { startDate: agency.day(), times: ['23:00'] });

  const phone = await onTab('Meds', maria);

  await phone.set({ airplane: true });
  await phone.tap('Lisinopril');
  await phone.sees('A colleague may have given this dose since.');
  for (const step of ['Refused', 'Felt unwell', 'Save refusal']) await phone.tap(step);
  await phone.sees('This dose is not due yet');
  await phone.sees('give a reason');
  for (const step of ['It was not refused', 'Not given']) await phone.tap(step);
  await phone.tap('Discard');
  for (const step of ['None in stock', 'Save']) await phone.tap(step);
  await phone.check('omission-early');
  await phone.fill('Why record it ahead of time?', 'The pharmacy is closed');
  await phone.tap('Save');
  await phone.set({ airplane: false });
  await phone.tap('Lisinopril, 11:00 PM, Not given');
  await phone.sees('The pharmacy is closed');
  await phone.check('omission-standing');
  await voidWith(phone, 'Void “Not given”', 'Found a new box');
  await phone.sees('Voided: Found a new box');
  await phone.tap('Back');
  await phone.control('Lisinopril, 11:00 PM, Pending').waitFor();
  await expect.poll(() => agency.all('omissions')).toMatchObject([{ voided: true }]);
  expect(await agency.all('medAdmins')).toEqual([]);
});

test('an end date needs its time, and a past absence can be voided', async () => {
  const agency = await eveningAgency();
  const maria = await agency.addMember();

  await agency.add('medOrders', { startDate: agency.day() });

  const phone = await onTab('Clients', maria);

  for (const step of ['Away or back', 'Home leave']) await phone.tap(step);
  await phone.fill('Start, time', '7:00 AM');
  await phone.fill('End, date', agency.day());
  await phone.tap('Mark away');
  await phone.sees('Add a time, or clear the date.');
  await phone.check('away-without-time');
  await phone.fill('End, time', '10:00 AM');
  await phone.tap('Mark away');
  await phone.control('Lisinopril, 8:00 AM, On hold').waitFor();
  await phone.tap('Away or back');
  await voidWith(phone, 'Void', 'Wrong client');
  await phone.sees('Voided: Wrong client');
  await phone.check('away-voided');
  await phone.tap('Back');
  await phone.control('Lisinopril, 8:00 AM, Overdue').waitFor();
  await expect.poll(() => agency.all('holds')).toMatchObject([{ endAt: agency.time('10:00'), voided: true }]);
});

test('Holds tells orders for one drug apart, and a supervisor leaves a time to the family', async () => {
  const agency = await eveningAgency();
  const warfarin = { drugName: 'Warfarin', startDate: agency.day(), unit: 'tablet' };
  const old = await agency.add('medOrders', { ...warfarin, dose: 1, times: ['23:00'] });

  await agency.edit('medOrders', old, { versions: withStop(old, Date.now()) });
  await agency.add('medOrders', { ...warfarin, dose: 2, times: ['21:00'] });
  await agency.add('medOrders', { ...warfarin, dose: 6, times: ['22:00'] });

  const phone = await onTab('Clients', agency.supervisor);

  await phone.tap('Holds');
  await phone.control('Warfarin · 6 tablets · 10:00 PM').waitFor();
  expect(await phone.page.getByRole('radio', { name: 'Warfarin' }).count()).toBe(2);
  await phone.check('holds-same-drug');
  for (const step of ['Back', 'Orders', '6 tablets · oral', 'Family or the client gives some doses', 'Family'])
    await phone.tap(step);
  await phone.check('order-family');
  await phone.sees('Family gives it at 10:00 PM.');
  await phone.tap('Save');
  await phone.control('Add order').waitFor();
  await phone.tap('Back');
  await phone.tap('Warfarin, 10:00 PM, Family gives it');
  await phone.sees('The family gives this dose');
  await phone.check('dose-form-family');
});

test('a follow-up names its day, and Review opens a past "Not given" on its own dose', async () => {
  const agency = await eveningAgency();
  const order = await agency.add('medOrders', { startDate: agency.day(-1), endDate: agency.day(-1) });
  const asNeeded = await agency.add('medOrders', { drugName: 'Ibuprofen', prn: true });

  await agency.add('omissions', { ...onSlot(agency, order, '08:00', -1), reason: 'dropped' });
  await agency.add('medAdmins', { orderId: asNeeded.id }, { at: agency.time('23:00', -1) });

  const phone = await onTab('Meds', agency.supervisor);

  await phone.sees('Given: Yesterday 11:00 PM.');
  await phone.tap('Agency', 'tab');
  for (const step of ['Review', 'Not given', 'Open the record']) await phone.tap(step);
  await phone.sees('Eleanor Vance · Yesterday 8:00 AM');
  await phone.control('Void “Not given”').waitFor();
});
