import { expect, onTestFinished, test, vi } from 'vitest';

import { signInTokenFor } from '#functions/team/claims.js';
import { newAgency } from '#tests/support/agency.js';
import { startFaultyServer } from '#tests/support/faulty-server.js';
import { addresses, auth } from '#tests/support/servers.js';

import { connectFirebase } from './connect.js';

const { emulators } = addresses.firebase;

// A phone on which Maria has signed in. Each `launch()` is a cold start with the same Keychain.
async function signedInPhone() {
  const agency = await newAgency();
  const maria = await agency.addMember();
  const keychain = new Map();
  const faults = { status: null, keychain: false };

  const { port } = await startFaultyServer((path, body, type) =>
    faults.status
      ? Response.json({ error: { code: faults.status, message: 'UNAVAILABLE' } }, { status: faults.status })
      : fetch(`http://${emulators.host}:${emulators.auth}${path}`, {
          method: 'POST',
          headers: { 'content-type': type },
          body,
        }),
  );

  function launch() {
    const backend = connectFirebase({
      ...addresses.firebase,
      emulators: { ...emulators, auth: port },
      secrets: {
        get: async (name) => (faults.keychain ? Promise.reject(new Error('Locked')) : (keychain.get(name) ?? null)),
        set: async (name, text) => keychain.set(name, text),
        remove: async (name) => keychain.delete(name),
      },
    });

    onTestFinished(backend.close);

    return backend;
  }

  await launch().auth.signIn(await signInTokenFor(auth, maria));

  return { agency, maria, keychain, faults, launch };
}

const outcomeOf = (promise) =>
  promise.then(
    () => 'ready',
    ({ code }) => code,
  );

test('a restart is ready for the stored user and for nobody else', async () => {
  const { agency, maria, launch } = await signedInPhone();
  const backend = launch();

  expect(await outcomeOf(backend.auth.ready(agency.supervisor.id))).toBe('signed-out');
  expect(await outcomeOf(backend.auth.ready(maria.id))).toBe('ready');
  expect(await backend.documents.get([agency.id, 'users', maria.id])).toMatchObject({ id: maria.id });
});

test.each([{ status: 503 }, { status: 429 }, { keychain: true }])('%o at start-up is no refusal', async (fault) => {
  const { maria, faults, launch } = await signedInPhone();

  Object.assign(faults, fault);

  const backend = launch();

  expect(await outcomeOf(backend.auth.ready(maria.id))).toBe('unreachable');
  Object.assign(faults, { status: null, keychain: false });
  expect(await outcomeOf(backend.auth.ready(maria.id))).toBe('ready');
  expect(await outcomeOf(launch().auth.ready(maria.id))).toBe('ready');
});

test('a disabled account is a refusal, which is also announced', async () => {
  const { maria, keychain, launch } = await signedInPhone();
  const backend = launch();
  const onSignedOut = vi.fn();

  backend.auth.onSignedOut(onSignedOut);
  await auth.updateUser(maria.id, { disabled: true });
  expect(await outcomeOf(backend.auth.ready(maria.id))).toBe('signed-out');
  await expect.poll(() => onSignedOut.mock.calls).toEqual([[maria.id]]);
  expect(keychain.size).toBe(0);
});

test('a promotion renews the token without a new sign-in', async () => {
  const { agency, maria, launch } = await signedInPhone();
  const backend = launch();
  const readTeam = () => backend.documents.find(agency.id, { collection: 'users' });

  await backend.auth.ready(maria.id, 'caregiver');
  await agency.callAs(agency.supervisor, 'updateMember', {
    id: maria.id,
    action: 'edit',
    changes: { role: 'supervisor' },
  });
  await expect(readTeam()).rejects.toMatchObject({ code: 'denied' });
  await backend.auth.ready(maria.id, 'supervisor');
  expect(await readTeam()).toHaveLength(2);
});

test('a sign-in that was given up does not replace the stored user', async () => {
  const { agency, maria, launch } = await signedInPhone();
  const backend = launch();

  await expect(backend.auth.signIn(await signInTokenFor(auth, agency.supervisor), () => false)).rejects.toThrow();
  expect(await outcomeOf(backend.auth.ready(maria.id))).toBe('ready');
});

test('signing out removes the tokens, even before their first use', async () => {
  const { maria, keychain, launch } = await signedInPhone();
  const backend = launch();

  await backend.auth.signOut();
  expect([keychain.size, await outcomeOf(backend.auth.ready(maria.id))]).toEqual([0, 'signed-out']);
});

test('a refused write leaves nothing in the log', async () => {
  const { agency, maria, launch } = await signedInPhone();
  const backend = launch();
  const logs = ['warn', 'error'].map((level) => vi.spyOn(console, level));
  const note = { collection: 'notes', record: { id: 'note', text: 'Mei Chen fell' } };

  onTestFinished(() => vi.restoreAllMocks());
  await backend.auth.ready(maria.id);
  await expect(backend.documents.write(agency.id, [note])).rejects.toMatchObject({ code: 'denied' });
  expect(logs.flatMap(({ mock }) => mock.calls)).toEqual([]);
});
