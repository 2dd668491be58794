import { describe, expect, test } from 'vitest';

import { HOUR, MINUTE } from '#domain/calendar/days.js';

import { PLATFORMS } from './phone.js';
import { pocketFor, startShift } from './shift.js';

describe.each(PLATFORMS)('%s', (platform) => {
  test("a dose's reminder rings with the app closed, once notifications are allowed again in Settings", async () => {
    const { agency, phone } = await startShift(platform, { times: ['09:30'] });

    await phone.tap('Clock in');
    await phone.sees('Clock out');
    await phone.tap('Meds', 'tab');
    phone.setNotificationsAllowed(false);
    await pocketFor(phone, MINUTE);
    await phone.sees('Reminders are off');

    await phone.tap('Meds', 'tab');
    phone.setNotificationsAllowed(true);
    await pocketFor(phone, MINUTE);
    await phone.seesNo('Reminders are off');
    await phone.kill();
    await phone.advance(2 * HOUR);

    expect(phone.notifications()).toEqual([
      { at: agency.time('09:30'), title: 'A dose is due', body: 'Open Porchlight to see it.' },
    ]);
  });
});

test('android: reminders ring on time once exact alarms are allowed, and after a force-stop', async () => {
  const { agency, phone } = await startShift('android', { times: ['09:30', '11:00'] });

  phone.setExactAlarms(false);
  await phone.tap('Clock in');
  await phone.sees('Clock out');
  await phone.tap('Meds', 'tab');
  await phone.sees('Reminders can come late');
  await phone.tap('Open phone settings');
  await phone.seesNo('Reminders can come late');
  await phone.advance(MINUTE);
  await phone.kill();
  await phone.advance(2 * HOUR);

  phone.dropAlarms();
  await phone.open();
  await phone.unlock();
  await phone.sees('Clock out');
  await phone.kill();
  await phone.advance(2 * HOUR);

  expect(phone.notifications().map(({ at }) => at)).toEqual([agency.time('09:30'), agency.time('11:00')]);
});
