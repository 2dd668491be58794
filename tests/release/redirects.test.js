import { describe, expect, test } from 'vitest';

import { newAgency } from '#tests/support/agency.js';

import { openPhone, PLATFORMS } from './phone.js';

// Each of these servers refuses the default redirect.
describe.each(PLATFORMS)('%s', (platform) => {
  test.each([
    ['through the relay', ['secret', 'web-redirect']],
    ['at the redirect with a host', ['host-redirect']],
  ])('a newcomer to an OpenID agency signs in %s', async (_, traits) => {
    const agency = await newAgency({ traits: ['no-fhir-user', 'no-name', ...traits] });
    const phone = await openPhone(platform);

    phone.willLogInAs(await agency.addLogin());
    await phone.fill('Agency code', agency.code);
    await phone.tap('Sign in');
    await phone.fill('Your full name', 'Inés Okafor');
    await phone.tap('Continue');
    await phone.sees('Your supervisor must approve you');
    expect((await agency.all('users')).filter(({ approved }) => !approved)).toMatchObject([
      { displayName: 'Inés Okafor' },
    ]);
  });
});
