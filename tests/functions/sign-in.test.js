import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

import { MINUTE } from '#domain/calendar/days.js';
import { CALLS_PER_MINUTE, counterFor } from '#functions/sign-in/guards.js';
import { newAgency } from '#tests/support/agency.js';
import { startFaultyServer } from '#tests/support/faulty-server.js';
import { addresses, auth, db } from '#tests/support/servers.js';
import { call, exchange, logIn } from '#tests/support/sign-in.js';

const { issuer } = addresses;

const stranger = (agency, fhirUser) => agency.addLogin({ name: 'Inés Okafor', fhirUser });

// An agency whose stored address is a front for the real server, with some of the answers changed.
async function agencyBehind({ discovery, jwks, token, clientId }) {
  const real = await (await fetch(`${addresses.fhirBaseUrl}/.well-known/smart-configuration`)).json();
  const redeem = (form) => fetch(real.token_endpoint, { method: 'POST', body: form });

  const { origin } = await startFaultyServer(async (path, body) => {
    if (path === '/token') return token(new URLSearchParams(body), redeem);
    if (path === '/jwks') return Response.json(jwks(await (await fetch(real.jwks_uri)).json()));

    return Response.json({
      ...real,
      ...(token && { token_endpoint: `${origin}/token` }),
      ...(jwks && { jwks_uri: `${origin}/jwks` }),
      ...discovery,
    });
  });

  return newAgency({ fhirBaseUrl: origin, ...(clientId && { clientId }) });
}

const logInBehind = (agency) => logIn(agency.supervisor.login, { aud: addresses.fhirBaseUrl, client_id: 'porchlight' });

describe('a member', () => {
  test('gets a token, her account and claims, however the code was typed', async () => {
    const agency = await newAgency();
    const maria = await agency.addMember();
    const agencyCode = ` ${agency.code.slice(0, 4).toLowerCase()} ${agency.code.slice(4)}\n`;
    const { token, ...account } = await exchange(await logIn({ ...maria.login, agencyCode }));
    const minted = JSON.parse(Buffer.from(token.split('.')[1], 'base64url'));

    expect(account).toMatchObject({ user: { id: maria.id, active: true }, agency: { id: agency.id } });
    expect(JSON.stringify(account)).not.toContain(addresses.fhirBaseUrl);
    expect([minted.uid, minted.claims]).toEqual([maria.id, { signedInAt: expect.any(Number) }]);
    expect((await auth.getUser(maria.id)).customClaims).toEqual({ agencyId: agency.id, role: 'caregiver' });
  });

  test('is found by her fhirUser at her first sign-in, even as an absolute address', async () => {
    const agency = await newAgency();
    const maria = await agency.addMember({ issuer: null, sub: null });
    const login = await stranger(agency, `${addresses.fhirBaseUrl}/${maria.fhirUser}`);

    expect((await exchange(await logIn(login))).user.id).toBe(maria.id);
  });

  test('can still sign in after deactivation, to send her last work', async () => {
    const maria = await (await newAgency()).addMember({ active: false });

    expect(await exchange(await logIn(maria.login))).toMatchObject({
      token: expect.any(String),
      user: { active: false },
    });
  });

  test('is only a newcomer at another agency on the same server', async () => {
    const [hers, other] = [await newAgency(), await newAgency()];

    expect(await exchange(await logIn({ ...hers.supervisor.login, agencyCode: other.code }))).toBe('awaiting-approval');
  });
});

test('a newcomer gets no account and one place on the list, which comes back after a decline', async () => {
  const agency = await newAgency();
  const login = await stranger(agency, 'Practitioner/77');
  const waiting = async () => (await agency.all('users')).filter(({ approved, deleted }) => !approved && !deleted);

  expect(await exchange(await logIn(login))).toBe('awaiting-approval');

  const [{ id }] = await waiting();

  await agency.callAs(agency.supervisor, 'updateMember', { id, action: 'decline' });
  expect(await waiting()).toEqual([]);
  expect(await exchange(await logIn(login))).toBe('awaiting-approval');
  expect(await waiting()).toMatchObject([{ id, displayName: 'Inés Okafor', active: false, clientIds: [] }]);
  await expect(auth.getUser(id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

describe('sign-in fails for', () => {
  test.each(['NOBODY', '../agencies/x', '', 7])('the agency code %j', async (agencyCode) => {
    expect(await call('beginSignIn', { agencyCode })).toBe('failed');
  });

  test.each(['Patient/1', 'RelatedPerson/1', `${issuer}/other/Practitioner/1`, undefined])(
    'the identity %s',
    async (fhirUser) => {
      const agency = await newAgency();

      expect(await exchange(await logIn(await stranger(agency, fhirUser)))).toBe('failed');
      expect(await agency.all('users')).toHaveLength(1);
    },
  );

  test.each([
    ['code', 'guessed'],
    ['nonce', 'of-another-sign-in'],
    ['codeVerifier', 'x'.repeat(43)],
    ['iss', `${issuer}/other`],
  ])('a wrong %s', async (field, value) => {
    const grant = await logIn((await newAgency()).supervisor.login);

    expect(await exchange({ ...grant, [field]: value })).toBe('failed');
  });

  test('an ID token signed with another key', async () => {
    const { n } = generateKeyPairSync('rsa', { modulusLength: 2048 }).publicKey.export({ format: 'jwk' });
    const agency = await agencyBehind({ jwks: ({ keys }) => ({ keys: keys.map((key) => ({ ...key, n })) }) });

    expect(await exchange(await logInBehind(agency))).toBe('failed');
  });

  test('an ID token from an issuer that no document of its token endpoint names', async () => {
    const agency = await agencyBehind({
      token: (form, redeem) => redeem(form),
      discovery: { issuer: `${issuer}/other` },
    });

    expect(await exchange({ ...(await logInBehind(agency)), iss: null })).toBe('failed');
  });

  test('an ID token meant for another client', async () => {
    const token = (form, redeem) =>
      redeem(new URLSearchParams({ ...Object.fromEntries(form), client_id: 'porchlight' }));

    expect(await exchange(await logInBehind(await agencyBehind({ token, clientId: 'other' })))).toBe('failed');
  });

  test("a replayed code, even where the agency's server would take it again", async () => {
    let first;
    const token = async (form, redeem) => Response.json((first ??= await (await redeem(form)).json()));
    const agency = await agencyBehind({ token, jwks: (keys) => keys });
    const grant = { ...(await logInBehind(agency)), iss: null };

    expect((await exchange(grant)).user.id).toBe(agency.supervisor.id);
    expect(await exchange(grant)).toBe('failed');
  });
});

test('no address that a caller names is contacted', async () => {
  const contacted = [];
  const { origin } = await startFaultyServer((path) => Response.json(contacted.push(path)));
  const grant = await logIn((await newAgency()).supervisor.login);
  const named = { iss: origin, redirectUri: origin, tokenEndpoint: origin, fhirBaseUrl: origin };

  expect([await exchange({ ...grant, ...named }), contacted]).toEqual(['failed', []]);
});

test("an outage of the agency's server is told apart from a refusal", async () => {
  const agency = await agencyBehind({ token: () => new Response('Down', { status: 503 }) });
  const moved = await newAgency({ fhirBaseUrl: `${issuer}/moved` });

  expect(await exchange(await logInBehind(agency))).toBe('agency-unreachable');
  expect(await call('beginSignIn', { agencyCode: moved.code })).toBe('agency-unreachable');
});

test('the limit stops one caller, whatever she claims to be, and nobody else at the agency', async () => {
  const request = { agencyCode: (await newAgency()).code };
  const [noisy, busy] = [randomUUID(), randomUUID()];
  const from = (address) => ({ 'x-forwarded-for': address });

  // The minute may turn during the test.
  for (const at of [Date.now(), Date.now() + MINUTE]) {
    await counterFor(db, noisy, at).set({ count: CALLS_PER_MINUTE });
    await counterFor(db, busy, at).set({ count: CALLS_PER_MINUTE - 1 });
  }

  expect(await call('beginSignIn', request, from(noisy))).toBe('too-many-calls');
  expect(await call('exchangeFhirCode', request, from(`${busy}, ${noisy}`))).toBe('too-many-calls');
  expect(await call('beginSignIn', request, from(busy))).toMatchObject({ parameters: { prompt: 'login' } });
});
