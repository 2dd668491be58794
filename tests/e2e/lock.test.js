import { expect, test } from 'vitest';

import { HOUR, MINUTE } from '#domain/calendar/days.js';
import { newAgency } from '#tests/support/agency.js';
import { openPhone } from '#tests/support/phone.js';

const STAY_LOCKED = { unlock: false };
const WRONG_PIN = '111111';

async function signedIn(options) {
  const { supervisor } = await newAgency();
  const phone = await openPhone();

  await phone.signIn(supervisor, options);

  return { phone, supervisor };
}

const shownText = (phone) => phone.page.locator('body').innerText();

test('acceptance 11: after 16 idle minutes the biometric prompt appears, and three failures lead to sign-in', async () => {
  const { phone, supervisor } = await signedIn({ biometrics: true });

  await phone.set({ background: true, fingerprint: 'failed', notice: null });
  await phone.advance(16 * MINUTE, STAY_LOCKED);
  await phone.settle();
  expect((await phone.controls()).notice).toBeNull();
  await phone.set({ background: false });
  await phone.sees('2 tries left');
  expect((await phone.controls()).notice).toContain('Unlock Porchlight');
  await phone.check('unlock');

  await phone.tap('Unlock with your fingerprint');
  await phone.sees('1 try left');
  await phone.tap('Unlock with your fingerprint');
  await phone.sees('Too many tries to unlock');
  expect(await phone.control('Use your PIN while offline').count()).toBe(0);

  await phone.set({ fingerprint: 'success' });
  await phone.restart(STAY_LOCKED);
  await phone.sees('Too many tries to unlock');
  await phone.logIn(supervisor.login);
  await phone.sees('Choose a PIN');
});

test('a cancelled prompt is no failure, and the switch in Settings decides whether there is one', async () => {
  const { phone } = await signedIn();

  await phone.tap('Settings');
  await phone.tap('Unlock with your fingerprint');
  await expect.poll(() => phone.control('Unlock with your fingerprint').isChecked()).toBe(true);
  await phone.check('settings');
  await phone.tap('Lock now');
  await phone.settle();
  await phone.sees('Enter your PIN');
  await phone.set({ fingerprint: 'cancelled' });
  for (let tries = 0; tries < 3; tries += 1) await phone.tap('Unlock with your fingerprint');
  expect(await shownText(phone)).not.toContain('Not recognized');

  await phone.set({ fingerprint: 'success' });
  await phone.restart(STAY_LOCKED);
  await phone.tap('Settings');
  await phone.tap('Unlock with your fingerprint');
  await phone.set({ notice: null });
  await phone.advance(16 * MINUTE, STAY_LOCKED);
  await phone.unlock();
  expect((await phone.controls()).notice).toBeNull();
});

test('the lock and the cover hide a form and its open question, and unlocking brings both back', async () => {
  const { phone } = await signedIn();

  await phone.tap('Agency');
  await phone.tap('Team');
  await phone.tap('Dana Whitfield');
  await phone.tap('Edit');
  await phone.advance(10 * MINUTE, STAY_LOCKED);
  await phone.control('Name').press('End');
  await phone.page.keyboard.type('-Reyes');
  await phone.advance(10 * MINUTE, STAY_LOCKED);
  await phone.tap('Deactivate');
  await phone.sees('Deactivate Dana Whitfield?');

  await phone.set({ background: true });
  await phone.seesNo('Deactivate Dana Whitfield?');
  expect(await phone.page.getByTestId('cover').boundingBox()).toMatchObject(phone.page.viewportSize());
  await phone.set({ background: false });
  await phone.sees('Deactivate Dana Whitfield?');

  await phone.advance(15 * MINUTE, STAY_LOCKED);
  await phone.sees('Enter your PIN');
  expect(await shownText(phone)).not.toContain('Deactivate');
  await phone.unlock();
  await phone.tap('Cancel');
  expect(await phone.control('Name').inputValue()).toBe('Dana Whitfield-Reyes');
});

test('setting the clock back locks the app, and an open list goes under the lock too', async () => {
  const { phone } = await signedIn();

  await phone.tap('Settings');
  await phone.tap('Language');
  await phone.sees('Español');
  await phone.setClock((await phone.now()) - HOUR, STAY_LOCKED);
  await phone.sees('Enter your PIN');
  expect(await shownText(phone)).not.toContain('Español');
});

test('after three failures the PIN still works while the server is out of reach, with a growing wait', async () => {
  const { phone } = await signedIn({ biometrics: true });

  await phone.set({ fingerprint: 'lockout', silentNetwork: true });
  await phone.restart(STAY_LOCKED);
  await phone.sees('Too many tries to unlock');
  await phone.tap('Sign in');
  await phone.advance(20_000, STAY_LOCKED);
  await phone.tap('Use your PIN while offline');

  for (const left of [9, 8, 7, 6, 5]) {
    await phone.advance(MINUTE, STAY_LOCKED);
    await phone.enterPin(WRONG_PIN);
    await phone.sees(`${left} tries left`);
  }

  await phone.set({ silentNetwork: false, airplane: true });
  await phone.restart(STAY_LOCKED);
  await phone.sees('Use your PIN while offline');
  await phone.check('locked-out-offline');
  await phone.tap('Use your PIN while offline');
  await phone.sees('Wait 2 minutes');
  expect(await phone.control('7').isDisabled()).toBe(true);
  await phone.check('offline-pin');
  await phone.advance(2 * MINUTE);
  await phone.sees('Not clocked in');
});

test('the chosen language holds on the lock screen and across a restart', async () => {
  const { phone } = await signedIn();

  await phone.tap('Settings');
  await phone.choose('Language', 'Español');
  await phone.sees('Cerrar sesión');
  await phone.page.setViewportSize({ width: 360, height: 640 });
  await phone.set({ textScale: 1.4 });
  await phone.check('settings-spanish-large');
  await phone.restart(STAY_LOCKED);
  await phone.sees('Escriba su PIN');
  await phone.enterPin(WRONG_PIN);
  await phone.sees('Quedan 2 intentos');
  await phone.check('unlock-spanish-large');
});
