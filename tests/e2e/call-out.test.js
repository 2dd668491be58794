import { expect, test } from 'vitest';

import { newAgency } from '#tests/support/agency.js';
import { openPhone } from '#tests/support/phone.js';

test('a worker calls out without signal, and her supervisor covers the shift', async () => {
  const agency = await newAgency({ onCallPhone: '555-0142' });

  await agency.add('clients', { firstName: 'Eleanor', lastName: 'Vance' });
  await agency.add('locations', { address: '12 Alder Street' });

  const maria = await agency.addMember();
  const james = await agency.addMember({ name: 'James Okafor' });
  const tomorrow = agency.day(1);

  await agency.add('shiftPlans', { workerId: maria.id, startDate: tomorrow, endDate: tomorrow });

  const phone = await openPhone();
  const reminders = async () => (await phone.controls()).reminders.filter(({ id }) => id.startsWith('shift-'));

  await phone.signIn(maria);
  await expect.poll(reminders).toMatchObject([{ at: agency.time('08:00', 1), title: 'Your shift starts at 9:00 AM' }]);
  expect(JSON.stringify(await reminders())).not.toMatch(/Eleanor|Vance|Alder/);

  await phone.set({ airplane: true });
  await phone.restart();
  await phone.tap('My week');
  await phone.check('my-week-offline');
  await phone.tap('12 Alder Street');
  await phone.tap("I can't come");
  await phone.fill('Reason', 'I have a fever');
  await phone.tap('Tell the office');
  await phone.sees('The office does not know yet');
  await phone.check('call-out-unsent');
  await expect.poll(reminders).toEqual([]);
  await phone.set({ airplane: false });
  await phone.sees('Nobody has covered this shift yet');

  const office = await openPhone();

  await office.signIn(agency.supervisor);
  await office.tap('Agency', 'tab');
  await office.tap('Review');
  await office.tap("Can't come");
  await office.sees('I have a fever');
  await office.check('call-out-in-review');
  await office.tap('Find cover');
  await office.sees('Can’t come');
  await office.tap('Give the shift to James Okafor');
  await office.tap('Give the shift');

  await phone.sees('Someone else is covering this shift');
  await phone.seesNo('I can come after all');
  expect(await agency.all('shiftPlans')).toContainEqual(expect.objectContaining({ workerId: james.id }));
  expect(await agency.all('alerts')).toMatchObject([{ status: 'closed' }]);
});
