import { describe, expect, test } from 'vitest';

import { HOUR, MINUTE } from '#domain/days.js';

import { PLATFORMS } from './phone.js';
import { giveDose, startShift } from './shift.js';

const CLIENT_DATA = /Eleanor|Vance|Lisinopril/;

async function leaveWithUnsentDose(platform) {
  const shift = await startShift(platform, { fingerprint: true });

  await shift.phone.setConnected(false);
  await giveDose(shift.phone);
  await shift.phone.sees('1 record waiting to send');
  shift.phone.setFingerprint('cancel');
  await shift.phone.leave();

  return shift;
}

test.each([
  ['ios', 'suspended', () => {}],
  ['ios', 'ended by the system', (phone) => phone.kill()],
  ['android', 'off screen', () => {}],
  ['android', 'frozen', (phone) => phone.suspend()],
  ['android', 'swiped away', (phone) => phone.destroyActivity()],
  ['android', 'closed', (phone) => phone.kill()],
])('%s: an app that is %s sends a dose from its background task, and stays locked', async (platform, _, stop) => {
  const { agency, maria, phone } = await leaveWithUnsentDose(platform);
  const prompts = phone.fingerprintPrompts().length;

  await phone.advance(MINUTE);
  await stop(phone);
  // Long enough for her token to expire.
  await phone.advance(2 * HOUR);
  expect(await agency.all('medAdmins')).toEqual([]);

  await phone.setConnected(true);
  await phone.wakeInBackground();
  expect(await agency.all('medAdmins')).toMatchObject([{ userId: maria.id, status: 'given' }]);
  expect(phone.backgroundRuns()).toBeGreaterThan(0);
  expect(phone.screen().allWords()).not.toMatch(CLIENT_DATA);
  expect(phone.fingerprintPrompts()).toHaveLength(prompts);

  // With no signal now, only the background run can have stored the server's answer.
  await phone.setConnected(false);
  await phone.open();
  await phone.sees('Enter your PIN');
  expect(phone.screen().allWords()).not.toMatch(CLIENT_DATA);
  await phone.unlock();
  await phone.sees('Given, 1');
  await phone.sees('Nothing waiting to send');
});

describe.each(PLATFORMS)('%s', (platform) => {
  test('work still unsent 30 minutes after she leaves rings one reminder, which names nobody', async () => {
    const { phone } = await leaveWithUnsentDose(platform);
    const leftAt = phone.now();

    await phone.advance(MINUTE);
    await phone.kill();
    await phone.advance(HOUR);
    await phone.wakeInBackground();
    await phone.advance(2 * HOUR);

    expect(phone.notifications()).toMatchObject([{ at: leftAt + 30 * MINUTE, title: 'Some work has not been sent' }]);
    expect(JSON.stringify(phone.notifications())).not.toMatch(CLIENT_DATA);
  });

  test('work that a closed app has sent in time rings no reminder', async () => {
    const { agency, phone } = await leaveWithUnsentDose(platform);

    await phone.advance(MINUTE);
    await phone.kill();
    await phone.advance(20 * MINUTE);
    await phone.setConnected(true);
    await phone.wakeInBackground();
    await phone.advance(HOUR);

    expect(await agency.all('medAdmins')).toHaveLength(1);
    expect(phone.notifications()).toEqual([]);
  });
});
