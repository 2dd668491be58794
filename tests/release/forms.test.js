import { describe, expect, test } from 'vitest';

import { MINUTE } from '#domain/calendar/days.js';
import { openClient } from '#tests/support/profile.js';

import { PLATFORMS } from './phone.js';
import { giveDose, pocketFor, startShift } from './shift.js';

describe.each(PLATFORMS)('%s', (platform) => {
  test('a form shows its error, asks before Back discards it, and keeps its text under the lock', async () => {
    const { agency, phone } = await startShift(platform);

    await openClient(phone, 'Notes');
    await phone.tap('Add note');
    await phone.tap('Save');
    await phone.sees(/required/i);

    await phone.fill('Note', 'Slept badly.');
    await (platform === 'android' ? phone.pressBackButton() : phone.tap('Back'));
    await phone.tap('Keep editing');
    await pocketFor(phone, 16 * MINUTE);
    await phone.unlock();
    await phone.tap('Save');
    await phone.sees(/^Sent$/);
    expect(await agency.all('notes')).toMatchObject([{ text: 'Slept badly.' }]);
  });

  // Hermes has no plural rules, so a count shows that the app's own have loaded.
  test('a phone set to Spanish counts in Spanish', async () => {
    const { phone } = await startShift(platform, { fingerprint: true });

    await phone.setConnected(false);
    await giveDose(phone);
    phone.setLanguage('es-US');
    await phone.restart();
    await phone.sees(/^1 registro /);
  });
});
