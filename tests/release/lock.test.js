import { describe, expect, test } from 'vitest';

import { MINUTE } from '#domain/calendar/days.js';

import { PLATFORMS } from './phone.js';
import { pocketFor, startShift } from './shift.js';

describe.each(PLATFORMS)('%s', (platform) => {
  test('a fingerprint unlocks after a restart and after idling, and a lockout leads to sign-in', async () => {
    const { phone } = await startShift(platform, { fingerprint: true });

    await phone.restart();
    await phone.sees('Eleanor Vance');
    await pocketFor(phone, 14 * MINUTE);
    await phone.tap('Home', 'tab');
    expect(phone.fingerprintPrompts()).toHaveLength(2);

    await pocketFor(phone, 16 * MINUTE);
    expect(phone.screen().allWords()).not.toContain('Eleanor');
    await phone.sees('Eleanor Vance');
    expect(phone.fingerprintPrompts()).toEqual(Array(3).fill('Unlock Porchlight'));

    await phone.tap('Home', 'tab');
    phone.setFingerprint('lockout');
    await pocketFor(phone, 16 * MINUTE);
    await phone.sees('Agency code');
    expect(phone.screen().allWords()).not.toContain('Eleanor');
  });

  test('signing out leaves no records and no secrets, and the next person can sign in', async () => {
    const { agency, maria, phone } = await startShift(platform);

    expect(phone.secretNames()).toContain(`records-key-${maria.id}`);
    await phone.tap('Settings');
    await phone.tap('Sign out');
    await phone.sees('Agency code');
    expect(phone.secretNames()).toEqual([]);
    expect(phone.dumpStorage()).not.toContain(maria.id);

    await phone.signIn(agency.supervisor);
    await phone.sees('Hello, Dana');
  });

  test('setting the clock back while the phone sleeps does not avoid the lock', async () => {
    const { phone } = await startShift(platform);

    await phone.tap('Home', 'tab');
    await phone.leave();
    await phone.sleep(16 * MINUTE);
    await phone.setClock(phone.now() - 16 * MINUTE);
    await phone.open();

    expect(phone.screen().allWords()).toContain('Enter your PIN');
    expect(phone.screen().allWords()).not.toContain('Eleanor');
  });
});
