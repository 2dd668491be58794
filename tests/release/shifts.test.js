import { expect, test } from 'vitest';

import { HOUR, MINUTE } from '#domain/calendar/days.js';
import { eveningAgency } from '#tests/support/medications.js';

import { openPhone, PLATFORMS } from './phone.js';

test.each(PLATFORMS)('%s: a closed app rings before a shift, but not one that she cannot come to', async (platform) => {
  const agency = await eveningAgency();
  const maria = await agency.addMember();
  const plan = (start, end) =>
    agency.add(
      'shiftPlans',
      { workerId: maria.id, start, end, startDate: agency.day(), endDate: agency.day() },
      { at: agency.time('00:00') },
    );

  await agency.add('locations');
  await plan('10:00', '11:00');
  await plan('12:00', '13:00');

  const phone = await openPhone(platform, { now: agency.time('08:00') });

  phone.setNotificationsAllowed(true);
  await phone.signIn(maria);
  await phone.tap('Clock', 'tab');
  await phone.tap(/^My week/);
  await phone.sees(/12:00.PM/);
  await phone.setConnected(false);
  await phone.tap(/12:00.PM/);
  await phone.tap("I can't come");
  await phone.fill('Reason', 'A dentist’s appointment');
  await phone.tap('Tell the office');
  await phone.sees('The office does not know yet');
  await phone.advance(MINUTE);
  await phone.kill();
  await phone.advance(5 * HOUR);

  expect(phone.notifications()).toEqual([
    {
      at: agency.time('09:00'),
      title: expect.stringMatching(/^Your shift starts at 10:00.AM$/),
      body: 'Open Porchlight to see where.',
    },
  ]);
});
