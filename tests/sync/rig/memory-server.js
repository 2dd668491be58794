import { createMemoryDatabase } from '#dev/seed/memory-database.js';
import { matches } from '#domain/records/query.js';
import { renewalDueAt, renewalStage } from '#domain/records/renewal.js';
import { settlePush } from '#functions/push/settle-push.js';
import { AGENCY_DOCUMENT } from '#functions/records/unit-of-work.js';
import { backendError } from '#src/firebase/errors.js';

import { requireIndex } from '../indexes/planner.js';
import { mayQuery, mayWrite } from './memory-rules.js';

// A Tuesday, at 07:00 in New York.
const START = Date.UTC(2026, 5, 9, 11);

const denied = () => backendError({ code: 'permission-denied' });

const latest = (database, agency) => database.get(AGENCY_DOCUMENT, agency.id) ?? agency;

function documentsFor(database, { agency, caller, now }) {
  const byPath = ([, collection, id]) => (collection ? database.get(collection, id) : latest(database, agency));
  const allows = (target) => (target.path ? target.path.length > 1 || caller().active : mayQuery(caller(), target));

  return {
    get: async (path) => (allows({ path }) ? byPath(path) : Promise.reject(denied())),
    find: async (agencyId, query) => (allows(query) ? database.select(query) : Promise.reject(denied())),

    async write(agencyId, writes) {
      if (writes.some(({ record }) => Object.values(record).includes(undefined)))
        throw new Error('Firestore takes no undefined value');
      if (!writes.every((write) => mayWrite(caller(), write, { database, now }))) throw denied();

      database.store(
        writes.map(({ collection, record }) => ({
          collection,
          record: { ...database.get(collection, record.id), ...record, receivedAt: now },
        })),
      );
    },

    listen(agencyId, target, onChange, onError) {
      const { path, collection = path[1] ?? AGENCY_DOCUMENT, where = [['id', '==', path.at(-1)]] } = target;

      const unwatch = database.watch((writes) => {
        const changed = writes.filter((write) => write.collection === collection && matches(write.record, where));
        const lostAccess = writes.some((write) => write.collection === 'users') && !allows(target);

        if (changed.length > 0 || lostAccess) tell(() => changed.map(({ record }) => record));
      });

      function tell(records) {
        if (allows(target)) return onChange(records(), true);
        unwatch();
        onError(denied());
      }

      tell(() => (path ? [byPath(path)] : database.select(target)));

      return unwatch;
    },
  };
}

// The functions' own decisions over a database in memory. `failures` collects what the real server would log. A sign-in lasts for
// ever unless `signInsLapse`. Like production, and unlike the emulator, the default database refuses a query that has no index.
export function createMemoryServer({
  signInsLapse = false,
  agency = { id: 'maple', name: 'Maple Street Home Care', timezone: 'America/New_York', weekStart: 7, receivedAt: 1 },
  database = createMemoryDatabase(requireIndex),
} = {}) {
  const failures = [];

  // Resolves to a function of `now` that gives this user's backend. The server stamps the backend's requests with
  // `now`.
  async function signIn({ id, role }) {
    const stored = () => database.get('users', id);
    let claimed = role;
    const caller = () => (claimed === stored().role ? stored() : { ...stored(), role: 'caregiver' });

    let signedInAt;
    const dueAt = (now) => (signInsLapse ? renewalDueAt({ signedInAt: (signedInAt ??= now) }, stored()) : null);
    const callerAt = (now) => (renewalStage(dueAt(now), now) === 'lapsed' ? { ...caller(), active: false } : caller());

    function requireUser(userId) {
      if (userId !== id) throw backendError({ code: 'unauthenticated' });
    }

    return (now) => ({
      documents: documentsFor(database, { agency, caller: () => callerAt(now), now }),

      auth: {
        async ready(userId, wanted) {
          requireUser(userId);
          if (wanted && wanted !== claimed) claimed = stored().role;
        },
      },

      async call(name, data) {
        requireUser(data.userId);

        const request = {
          ...JSON.parse(JSON.stringify(data)),
          database,
          agency: latest(database, agency),
          user: stored(),
          now,
          signInDueAt: dueAt(now),
        };

        return JSON.parse(JSON.stringify(await settlePush({ ...request, onFailure: (error) => failures.push(error) })));
      },
    });
  }

  return { agency, database, failures, signIn, start: START };
}
