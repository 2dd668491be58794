import { Buffer } from 'node:buffer';
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createMemoryDatabase } from '#dev/seed/memory-database.js';
import { sumFigures } from '#domain/payroll/statements.js';
import { entities } from '#domain/records/registry.js';
import { countDay } from '#functions/totals/count-day.js';
import { createCipher } from '#src/storage/create-cipher.js';
import { createDisk } from '#tests/sync/rig/disk.js';

const nothing = async () => {};
const silent = () => () => {};

async function databaseOf({ agency, now, today, records }) {
  const database = createMemoryDatabase();

  for (const collection of Object.keys(entities))
    database.store(records(collection).map((record) => ({ collection, record })));
  await countDay({ database, agency, clock: () => now }, today);

  return database;
}

function backendFor(generated, user) {
  const { agency, now, today } = generated;
  const database = databaseOf(generated);
  const period = { from: today, to: today };
  const weeks = [{ ...period, ...sumFigures([{ regular: 8 }]) }];
  const answers = {
    pushChanges: { serverTime: now, active: true, answers: [] },
    viewPayPeriod: {
      period,
      workers: [{ id: user.id, name: user.displayName, weeks, adjustments: [] }],
      unresolved: [],
    },
  };

  return {
    auth: { ready: nothing, signIn: nothing, signOut: nothing, onSignedOut: silent },
    call: async (name) => answers[name] ?? { agency, user },
    documents: {
      get: async (path) => (path.length > 1 ? user : agency),
      find: async (agencyId, query) => (await database).select(query),
      listen: silent,
    },
  };
}

/** Services in memory, for `user` of a generated agency. Time stands still at the agency's `now`. */
export function phoneServices(generated, user) {
  const cipher = createCipher({ Buffer, createCipheriv, createDecipheriv, randomBytes });

  return {
    ...createDisk(),
    backend: backendFor(generated, user),
    biometrics: { kind: async () => null },
    browserSignIn: { authorize: async () => ({}) },
    cipher: { ...cipher, stretch: async (secret, salt) => `${salt}${secret}` },
    clock: {
      now: () => generated.now,
      uptime: () => 0,
      after(ms, callback) {
        const timer = setTimeout(callback, ms).unref();

        return () => clearTimeout(timer);
      },
    },
    crashReports: { capture: (error) => console.error(error) },
    device: { version: '1.0.0', languages: () => ['en-US'] },
    files: { pick: async () => null, print: nothing, share: nothing },
    lifecycle: { current: () => 'active', subscribe: silent },
    network: {
      subscribe(listener) {
        listener(true);

        return silent();
      },
    },
    reminders: {
      permission: async () => ({ allowed: true, onTime: true }),
      list: async () => [],
      schedule: nothing,
      cancel: nothing,
    },
    SafeArea: SafeAreaProvider,
  };
}
