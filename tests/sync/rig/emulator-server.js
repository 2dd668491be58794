import { firestoreDatabase } from '#functions/records/database.js';
import { toFirestore } from '#functions/records/firestore-codec.js';
import { randomId } from '#functions/records/stored.js';
import { grantClaims } from '#functions/team/claims.js';
import { connectAs } from '#tests/support/agency.js';
import { auth, db } from '#tests/support/servers.js';

// The emulators in place of the server in memory: real rules, functions and SDKs, which keep real time.
export async function createEmulatorServer() {
  const agency = {
    id: randomId(),
    name: 'Maple Street Home Care',
    timezone: 'America/New_York',
    weekStart: 7,
    receivedAt: 1,
  };
  const backends = [];

  await db.doc(`agencies/${agency.id}`).set(toFirestore(agency));

  return {
    agency,
    database: firestoreDatabase(db, { backdated: true }),
    failures: [],
    start: Date.now(),
    now: Date.now,
    grantClaims: (user) => grantClaims(auth, user),

    async signIn(user) {
      const backend = await connectAs(user);

      backends.push(backend);

      return () => backend;
    },

    close: () => Promise.all(backends.map((backend) => backend.close())),
  };
}
