import { expect, test } from 'vitest';

import { MINUTE } from '#domain/calendar/days.js';
import { eveningAgency } from '#tests/support/medications.js';

import { openPhone } from './phone.js';

test.each([
  ['ios', 'suspended', () => {}],
  ['ios', 'ended by the system', (phone) => phone.kill()],
  ['android', 'off screen', () => {}],
  ['android', 'closed', (phone) => phone.kill()],
])("%s: a supervisor's app that is %s rings once for an urgent item, and names nobody", async (platform, _, stop) => {
  const agency = await eveningAgency();
  const client = await agency.add('clients');
  const phone = await openPhone(platform, { now: agency.time('08:00') });

  async function passOneRun() {
    await phone.advance(16 * MINUTE);
    await phone.wakeInBackground();
  }

  phone.setNotificationsAllowed(true);
  await phone.signIn(agency.supervisor);
  await phone.sees('Clocked in now');
  await phone.leave();
  await phone.advance(MINUTE);
  await stop(phone);
  await passOneRun();
  expect(phone.notifications()).toEqual([]);

  await agency.add('incidents', {
    type: 'fall',
    startAt: agency.time('07:30'),
    endAt: agency.time('07:31'),
    intensity: 2,
    behavior: 'Slipped',
    injury: true,
  });
  await passOneRun();
  await passOneRun();

  expect(phone.notifications()).toMatchObject([
    { title: 'Something urgent is waiting in Review', body: 'Open Porchlight to see it.' },
  ]);
  expect(phone.screen().allWords()).not.toContain(client.lastName);
});
