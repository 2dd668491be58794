import { describe, expect, test } from 'vitest';

import { CLIENT_SECRET, TRAITS } from '#dev/oauth/traits.js';
import { newAgency } from '#tests/support/agency.js';
import { addresses } from '#tests/support/servers.js';
import { call, newcomerTo, signIn } from '#tests/support/sign-in.js';

const OPENID = ['no-fhir-user'];

const LIKE_REAL_SERVERS = {
  Medplum: ['es384', 'thin-token'],
  OpenEMR: ['other-issuer', 'secret'],
  Google: ['no-fhir-user', 'secret', 'web-redirect'],
  Microsoft: ['no-fhir-user', 'unlisted-pkce', 'host-redirect'],
  Okta: ['no-fhir-user', 'thin-token'],
};

test.each([
  ...TRAITS.map((trait) => [`with the trait ${trait}`, [trait]]),
  ...Object.entries(LIKE_REAL_SERVERS).map(([name, traits]) => [`like ${name}`, traits]),
])('on a server %s, a newcomer waits, is approved and signs in', async (_, traits) => {
  const agency = await newAgency({ traits });
  const { id, login, ...waiting } = await newcomerTo(agency, { name: 'Inés Okafor', fhirUser: 'Practitioner/7' });

  expect(waiting).toMatchObject({
    approved: false,
    displayName: traits.includes('no-name') ? 'Practitioner/7' : 'Inés Okafor',
    fhirUser: traits.includes('no-fhir-user') ? null : 'Practitioner/7',
  });
  await agency.callAs(agency.supervisor, 'updateMember', { id, action: 'approve' });
  expect(await signIn(login)).toMatchObject({ token: expect.any(String), user: { id } });
});

describe('a client secret', () => {
  test('reaches no phone', async () => {
    const agency = await newAgency({ traits: [...OPENID, 'secret'] });
    const answers = [await call('beginSignIn', { agencyCode: agency.code }), await signIn(agency.supervisor.login)];

    expect(answers[1].user.id).toBe(agency.supervisor.id);
    expect(JSON.stringify(answers)).not.toContain(CLIENT_SECRET);
  });

  test.each(['wrong', undefined])('that is %s fails the sign-in', async (clientSecret) => {
    const agency = await newAgency({ traits: [...OPENID, 'secret'], clientSecret });

    expect(await signIn(agency.supervisor.login)).toBe('misconfigured');
  });
});

test.each([
  ['verified', OPENID, { email_verified: true }, 'ines@riverside.example'],
  ['verified in userinfo', [...OPENID, 'thin-token'], { email_verified: true }, 'ines@riverside.example'],
  ["verified in Microsoft's way", OPENID, { xms_edov: true }, 'ines@riverside.example'],
  ['unverified', OPENID, { email_verified: false }, null],
  ['not said to be verified', OPENID, {}, null],
])('an address that is %s', async (_, traits, claims, email) => {
  const person = { given_name: 'Inés', family_name: 'Okafor', email: 'ines@riverside.example', ...claims };

  expect(await newcomerTo(await newAgency({ traits }), person)).toMatchObject({ displayName: 'Inés Okafor', email });
});

describe('the relay', () => {
  async function destinationOf(query) {
    const response = await fetch(`${addresses.relayUrl}?${new URLSearchParams(query)}`, { redirect: 'manual' });

    return response.headers.get('location');
  }

  test("returns the server's answer to the app, a refusal too", async () => {
    expect(await destinationOf({ code: '4/0A+b', state: 's' })).toBe(
      'app.porchlight.care:/oauth?code=4%2F0A%2Bb&state=s',
    );
    expect(await destinationOf({ error: 'access_denied' })).toBe('app.porchlight.care:/oauth?error=access_denied');
  });

  test('returns to the app with an error for an agency that does not use it', async () => {
    for (const agency of [(await newAgency()).code, 'NOBODY']) {
      expect(await destinationOf({ agency, state: 's' })).toBe(
        'app.porchlight.care:/oauth?error=temporarily_unavailable&state=s',
      );
    }
  });
});

test.each(['Google', 'Microsoft', 'OpenEMR'])(
  'on a server like %s, the desk lets in only supervisors',
  async (name) => {
    const agency = await newAgency({ traits: LIKE_REAL_SERVERS[name] });
    const caregiver = await agency.addMember();

    expect(await signIn({ ...agency.supervisor.login, desk: true })).toMatchObject({ user: { role: 'supervisor' } });
    expect(await signIn({ ...caregiver.login, desk: true })).toBe('supervisors-only');
  },
);
