import { expect, test } from 'vitest';

import { MINUTE } from '#domain/calendar/days.js';
import { homeCare, phoneOf } from '#tests/support/visits.js';

// Answers in place of the server, as Google's front end does when a service is down or closed to the public.
function breakRequests(phone, address, answer) {
  const headers = { 'access-control-allow-origin': '*' };

  phone.allow(/Failed to load resource|Firebase: /);

  return phone.page.route(address, (route) => route.fulfill({ headers, ...answer }));
}

test('a sign-in outage is called one, and someone who is locked out gets her offline PIN', async () => {
  const { maria } = await homeCare();
  const phone = await phoneOf(maria);

  await phone.restart({ unlock: false });

  for (const next of ['2 tries left', '1 try left', 'Too many tries']) {
    await phone.enterPin('111111');
    await phone.sees(next);
  }

  await breakRequests(phone, /signInWithCustomToken/, {
    status: 503,
    json: { error: { message: 'The service is currently unavailable.' } },
  });
  await phone.logIn(maria.login);
  await phone.sees("Porchlight's sign-in is down");
  await phone.control('Use your PIN while offline').waitFor();

  await phone.restart({ unlock: false });
  await breakRequests(phone, '**/beginSignIn', {
    status: 500,
    json: { error: { status: 'INTERNAL', message: 'INTERNAL' } },
  });
  await phone.tap('Sign in');
  await phone.sees("Porchlight's sign-in is down");
  await phone.check('sign-in-outage');
  await phone.tap('Use your PIN while offline');
  await phone.enterPin();
  await phone.sees('Not clocked in');
});

test.for([401, 403])('a bare %i in front of the server refuses no work and signs nobody out', async (status) => {
  const { agency, maria } = await homeCare();
  const phone = await phoneOf(maria);

  await phone.control('Clock in').waitFor();
  await breakRequests(phone, '**/pushChanges', { status, contentType: 'text/html', body: '<h1>Error</h1>' });
  await phone.tap('Clock in');
  await phone.tap('1 record waiting to send');
  await phone.sees('The server had a problem');

  await phone.page.unroute('**/pushChanges');
  await phone.advance(10 * MINUTE);
  await expect.poll(() => agency.all('visits')).toHaveLength(1);
});

test('on a silent network Home says that it cannot sync, and sign-out asks first', async () => {
  const { maria } = await homeCare();
  const phone = await phoneOf(maria);
  const passesUntilSeen = (text, stepMs) =>
    expect.poll(() => phone.advance(stepMs).then(() => phone.text(text).isVisible())).toBe(true);

  await phone.control('Clock in').waitFor();
  await phone.seesNo('Downloading records');
  await phone.set({ silentNetwork: true });
  await passesUntilSeen('Connected, but unable to sync since', 2 * MINUTE);
  await phone.seesNo('Nothing waiting to send');
  await phone.sees('Cannot sync');
  await phone.check('home-silent');

  await phone.tap('Settings');
  await phone.tap('Sign out');
  await passesUntilSeen('You cannot sign in again until', 20_000);
  await phone.check('sign-out-silent');
  await phone.tap('Stay signed in');

  await phone.set({ silentNetwork: false });
  await phone.tap('Sync now');
  await phone.tap('Back');
  await phone.sees('Nothing waiting to send');
});
