import { describe, expect, test } from 'vitest';

import { HOUR, MINUTE } from '#domain/calendar/days.js';

import { PLATFORMS } from './phone.js';
import { giveDose, pocketFor, startShift } from './shift.js';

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

async function pocketClockOutWithoutGps(platform, member) {
  const shift = await startShift(platform, { times: ['16:00'], member });
  const { phone } = shift;

  await phone.tap('Clock in');
  await phone.sees('Clock out');
  await pocketFor(phone, 5 * MINUTE);
  await phone.setConnected(false);
  phone.setPosition(null);

  const tappedAt = phone.now();

  await phone.tap('Clock out');
  await phone.leave();

  return { ...shift, leftAt: phone.now(), tappedAt };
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

  const POCKETED = [
    ['keeps running', (phone) => phone.advance(MINUTE)],
    ['is suspended while the phone sleeps', (phone) => phone.suspend().then(() => phone.sleep(5 * MINUTE))],
    ['is ended', (phone) => phone.kill()],
  ];

  test.each(POCKETED)('a clock-out that finds no position rings the reminder, if the app %s', async (_, stop) => {
    const { agency, leftAt, phone } = await pocketClockOutWithoutGps(platform);

    await stop(phone);
    await phone.advance(10 * MINUTE);
    await phone.setConnected(true);
    await phone.wakeInBackground();
    await phone.advance(HOUR);
    expect(phone.notifications()).toMatchObject([{ at: leftAt + 30 * MINUTE, title: 'Some work has not been sent' }]);

    await phone.open();
    await phone.unlock();
    await phone.sees('No GPS position found');
    expect(await agency.all('visits')).toMatchObject([{ status: 'open' }]);
  });

  test.each(POCKETED)('a clock-out that needs no position is sent from the pocket, if the app %s', async (_, stop) => {
    const { agency, phone, tappedAt } = await pocketClockOutWithoutGps(platform, { noGpsAllowed: true });

    await stop(phone);
    await phone.advance(10 * MINUTE);
    await phone.setConnected(true);
    await phone.wakeInBackground();
    expect(await agency.all('visits')).toMatchObject([{ outAt: tappedAt, status: 'closed' }]);
    await phone.advance(HOUR);
    expect(phone.notifications()).toEqual([]);
  });

  test('a run that the system cuts off loses nothing, and the next one sends the dose once', async () => {
    const { agency, phone } = await leaveWithUnsentDose(platform);

    await phone.advance(MINUTE);
    await phone.kill();
    // The server stores the dose, and the app is gone before it has noted that.
    phone.failWrites('The app was ended');
    phone.allow(/^Crash report/);
    await phone.setConnected(true);
    await phone.wakeInBackground();
    await phone.kill();
    expect(await agency.all('medAdmins')).toHaveLength(1);

    phone.failWrites(null);
    await phone.advance(16 * MINUTE);
    await phone.wakeInBackground();
    await phone.advance(HOUR);
    expect(await agency.all('medAdmins')).toHaveLength(1);
    expect([await agency.all('conflicts'), phone.notifications()]).toEqual([[], []]);
  });
});

test('ios: an app started unseen while the Keychain is locked opens as usual, and sends its dose', async () => {
  const { agency, phone } = await leaveWithUnsentDose('ios');

  phone.allow(/^Crash report/);
  await phone.kill();
  phone.setKeychainLocked(true);
  await phone.setConnected(true);
  // The first run ends before the screens are drawn, which try the Keychain once more.
  await phone.wakeInBackground();
  await phone.wakeInBackground();
  expect(phone.screen().allWords()).toContain('storage did not answer');

  phone.setKeychainLocked(false);
  await phone.open();
  await phone.advance(5000);
  expect(phone.screen().allWords()).toContain('Enter your PIN');
  expect(await agency.all('medAdmins')).toHaveLength(1);
});
