import { expect, test } from 'vitest';

import { newAgency } from '#tests/support/agency.js';
import { openPhone } from '#tests/support/phone.js';

test('a missing or unknown agency code is explained, and what was typed stays', async () => {
  const phone = await openPhone();

  await phone.sees('Agency code');
  await phone.check('sign-in');
  await phone.tap('Sign in');
  await phone.sees("Enter your agency's code.");
  await phone.fill('Agency code', 'nobody');
  await phone.tap('Sign in');
  await phone.sees('Sign-in failed');
  await phone.check('sign-in-failed');
  expect(await phone.control('Agency code').inputValue()).toBe('nobody');
});

test('sign-in says when the server is unreachable, and gives up on a silent one after 20 seconds', async () => {
  const agency = await newAgency();
  const phone = await openPhone({ airplane: true });

  await phone.fill('Agency code', agency.code);
  await phone.tap('Sign in');
  await phone.sees('Porchlight cannot be reached');

  await phone.set({ airplane: false, silentNetwork: true });
  await phone.tap('Try again');
  await expect.poll(() => phone.control('Sign in').getAttribute('aria-busy')).toBe('true');
  await phone.advance(20_000);
  await phone.sees('Sign-in took too long');
  await phone.check('sign-in-timeout');

  await phone.set({ silentNetwork: false });

  const [agencyPage] = await Promise.all([phone.page.waitForEvent('popup'), phone.tap('Try again')]);

  await agencyPage.getByLabel('Username').waitFor();
  await agencyPage.close();
  await expect.poll(() => phone.control('Sign in').getAttribute('aria-busy')).not.toBe('true');
  expect(await phone.page.getByRole('alert').count()).toBe(0);
});

test('the PIN is typed twice, and biometrics are turned on only by a successful check', async () => {
  const agency = await newAgency();
  const phone = await openPhone({ size: 'small', fingerprint: 'failed' });

  await phone.logIn(agency.supervisor.login);
  await phone.enterPin('000000');
  await phone.sees('Too easy to guess');
  await phone.check('pin-too-easy');
  await phone.enterPin('739154');
  await phone.sees('Enter it again');
  await phone.enterPin('739155');
  await phone.sees('The two did not match');
  await phone.enterPin('738');
  await phone.check('choose-pin');
  await phone.tap('Delete last digit');
  await phone.enterPin('9154');
  await phone.sees('Enter it again');
  await phone.enterPin('739154');

  await phone.tap('Turn on');
  await phone.sees('The phone did not recognize you.');
  await phone.check('offer-biometrics');
  await phone.tap('Not now');
  await phone.tap('Settings');
  expect(await phone.control('Unlock with your fingerprint').isChecked()).toBe(false);
});

test('a reinstalled app ignores the session that the Keychain kept', async () => {
  const agency = await newAgency();
  const phone = await openPhone();
  const secret = (name) => phone.page.evaluate((key) => window.phone.services.secrets.get(key), name);

  await phone.signIn(agency.supervisor);

  const { refreshToken } = JSON.parse(await secret('firebase-user')).stsTokenManager;

  expect(await phone.dumpStorage()).not.toContain(refreshToken);
  await phone.page.evaluate(() => window.phone.services.storage.open('session').clear());
  await phone.restart({ unlock: false });
  await phone.sees('Agency code');
  expect([await secret('firebase-user'), await secret('session-profile')]).toEqual([null, null]);
});

test('the language can be changed before signing in, and is kept', async () => {
  const phone = await openPhone({ size: 'small' });

  await phone.tap('Español');
  await phone.control('Iniciar sesión').waitFor();
  await phone.check('sign-in-spanish');
  await phone.restart({ unlock: false });
  await phone.tap('English');
  await phone.control('Sign in').waitFor();
});
