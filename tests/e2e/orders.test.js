import { expect, test } from 'vitest';

import { eveningAgency, onSlot } from '#tests/support/medications.js';
import { openPhone } from '#tests/support/phone.js';

async function onProfile(member) {
  const phone = await openPhone({ size: 'small' });

  await phone.signIn(member);
  await phone.tap('Clients', 'tab');
  await phone.tap('Eleanor Vance');

  return phone;
}

test('a supervisor sets an imported order up as weekly, reads it back, then stops and archives it', async () => {
  const agency = await eveningAgency();
  const { id } = await agency.add('medOrders', {
    versions: [],
    source: { drugName: 'Methotrexate', dosageText: 'Once a week' },
  });
  const stored = () => expect.poll(() => agency.get('medOrders', id));
  const phone = await onProfile(agency.supervisor);

  await phone.tap('Orders');
  await phone.tap('Methotrexate');
  await phone.tap('Chosen weekdays');
  await phone.fill('Time 1', '9am');
  await phone.tap('Add a time');
  await phone.fill('Time 2', '09:00');
  await phone.tap('Save');
  await phone.sees('Choose at least one day.');
  await phone.sees('This time is already in the list.');
  await phone.check('order-errors');
  await phone.tap('Remove time 2');
  await phone.fill('Dose', '7,5');
  for (const choice of ['mg', 'oral', 'Mon']) await phone.tap(choice);
  await phone.text('Only on Mon at 9:00 AM.').scrollIntoViewIfNeeded();
  await phone.check('order-preview');
  await phone.tap('Save');
  await stored().toMatchObject({ versions: [{ dose: 7.5, unit: 'mg', weekdays: [1], times: ['09:00'], prn: false }] });
  await phone.check('orders');

  for (const step of ['Methotrexate', 'Stop order', 'Stop order', 'Stopped', 'Archive', 'Archive'])
    await phone.tap(step);
  await stored().toMatchObject({ archived: true, versions: [{ stopped: false }, { stopped: true }] });
});

test('a dose moved later in the day after it was given does not come due again', async () => {
  const agency = await eveningAgency();
  const member = await agency.addMember();
  const order = await agency.add('medOrders', { startDate: agency.day(-3) });

  await agency.add('medAdmins', onSlot(agency, order), { author: member });

  const [maria, dana] = await Promise.all([member, agency.supervisor].map(onProfile));

  await dana.tap('Orders');
  await dana.tap('Lisinopril');
  await dana.fill('Dose', '20');
  await dana.fill('Time 1', '9:00 PM');
  await dana.sees('Tomorrow 9:00 PM · 20 mg');
  await dana.seesNo('Today 9:00 PM');
  await dana.tap('Save');

  await maria.tap('Orders');
  await maria.sees('Every day at 9:00 PM.');
  await maria.tap('Back');
  await maria.control('Lisinopril, 8:00 AM, Given, 10 mg · oral').waitFor();
  expect(await maria.control('Lisinopril').count()).toBe(1);
  await maria.tap('Month grid');
  await maria.sees('MD Maria Delgado');
  await maria.check('month-grid');
  await maria.tap('MD, Given');
  await maria.sees('Scheduled for');
});

test('a caregiver marks a client away and back, and only a supervisor ends a hold', async () => {
  const agency = await eveningAgency();
  const member = await agency.addMember();

  await agency.add('clients');

  const [maria, dana] = await Promise.all([member, agency.supervisor].map(onProfile));
  const slotIs = (status) => maria.control(`Warfarin, 10:00 PM, ${status}`).waitFor();

  await dana.tap('Add order');
  for (const field of Object.entries({
    Medication: 'Warfarin',
    Dose: '5',
    Unit: 'mg',
    Route: 'oral',
    'Time 1': '22:00',
  }))
    await dana.fill(...field);
  await dana.tap('Save');

  for (const step of ['Away or back', 'Home leave', 'Mark away']) await maria.tap(step);
  await slotIs('On hold');
  for (const step of ['Away or back', 'Mark back', 'Mark back', 'Back']) await maria.tap(step);
  await slotIs('Pending');

  for (const step of ['Holds', 'Warfarin · 5 mg · 10:00 PM', 'In the hospital', 'Place hold']) await dana.tap(step);
  await slotIs('On hold');
  await maria.tap('Away or back');
  await maria.sees('until ended');
  expect(await maria.control('End hold').count()).toBe(0);
  await maria.tap('Back');
  await dana.tap('Holds');
  await dana.check('holds');
  for (const step of ['End hold', 'End hold']) await dana.tap(step);
  await slotIs('Pending');
});
