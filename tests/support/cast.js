import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp, setLogLevel } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithCustomToken } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';

import { signInTokenFor } from '#functions/team/claims.js';

import { newAgency } from './agency.js';
import { addresses, auth } from './servers.js';

export const ACTIVE = ['owner', 'colleague', 'unassigned', 'supervisor', 'demoted'];
export const OUTSIDERS = ['other agency', 'no claims', 'signed out'];
export const EVERYONE = [...ACTIVE, 'deactivated', 'deactivated supervisor', 'unapproved', ...OUTSIDERS];

// The bare SDK, so that a test can send what the app never would.
async function connect(token) {
  const { options, region, emulators } = addresses.firebase;
  const app = initializeApp(options, randomUUID());
  const [firestore, functions] = [getFirestore(app), getFunctions(app, region)];

  setLogLevel('silent');
  connectAuthEmulator(getAuth(app), `http://${emulators.host}:${emulators.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, emulators.host, emulators.firestore);
  connectFunctionsEmulator(functions, emulators.host, emulators.functions);
  if (token) await signInWithCustomToken(getAuth(app), token);

  return {
    firestore,
    call: async (name, data) => (await httpsCallable(functions, name)(data)).data,
    close: () => deleteApp(app),
  };
}

/**
 * Repeats a write until the rules allow or deny it. The emulator aborts a write that waits long for another test's
 * transaction.
 */
export const untilJudged = (write) =>
  write().catch((error) => (error.code === 'aborted' ? untilJudged(write) : Promise.reject(error)));

/**
 * An agency with one client, and a signed-in caller of each kind in EVERYONE. The owner and her colleague serve that
 * client. Demoted and deactivated callers still have the token from before.
 */
export async function assembleCast() {
  const [agency, elsewhere] = await Promise.all([newAgency(), newAgency()]);
  const client = await agency.add('clients');

  async function member(fields, since = {}) {
    const { id } = await agency.addMember(fields);
    const before = await agency.get('users', id);
    const connection = await connect(await signInTokenFor(auth, before));

    return { ...connection, user: await agency.put('users', { ...before, ...since }) };
  }

  const outsider = async (id, token) => ({
    ...(await connect(await token)),
    user: { id, agencyId: agency.id, displayName: 'Sam Stone' },
  });
  const strangerId = randomUUID();

  const cast = {
    owner: await member({}),
    colleague: await member({ name: 'James Okafor' }),
    unassigned: await member({ programIds: [] }),
    supervisor: await member({ role: 'supervisor' }),
    demoted: await member({ role: 'supervisor' }, { role: 'caregiver' }),
    deactivated: await member({}, { active: false }),
    'deactivated supervisor': await member({ role: 'supervisor' }, { active: false }),
    unapproved: await member({ approved: false }),
    'other agency': await outsider(elsewhere.supervisor.id, signInTokenFor(auth, elsewhere.supervisor)),
    'no claims': await outsider(strangerId, auth.createCustomToken(strangerId)),
    'signed out': await outsider(randomUUID(), null),
  };

  return {
    agency,
    client,
    cast,
    close: () => Promise.all(Object.values(cast).map(({ close }) => close())),

    // Runs `attempt` as each caller, and gives the outcomes by name: the result, or the error's code.
    async outcomes(attempt) {
      const codeOf = (error) => error.code?.replace('functions/', '') ?? Promise.reject(error);
      const outcomes = {};

      // One at a time, because the emulator starts a process for each call that finds the others busy.
      for (const name of EVERYONE) outcomes[name] = await attempt(cast[name]).catch(codeOf);

      return outcomes;
    },
  };
}

// The outcomes to expect: `usual` for everyone but those named in `exceptions`, as { outcome: names }.
export const expecting = (usual, exceptions = {}) =>
  Object.fromEntries(
    EVERYONE.map((name) => [
      name,
      Object.keys(exceptions).find((outcome) => exceptions[outcome].includes(name)) ?? usual,
    ]),
  );
