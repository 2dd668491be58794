import { createAgency } from '#functions/agency/agencies.js';
import { commit } from '#functions/records/commit.js';
import { firestoreDatabase } from '#functions/records/database.js';
import { randomId, storedRecord } from '#functions/records/stored.js';
import { inUnit } from '#functions/records/unit-of-work.js';
import { addMember } from '#functions/team/members.js';

import { addLogin } from '../oauth/logins.js';
import { pathOf, signInSettingsFor } from '../oauth/traits.js';

// Writes records with the server's own code, so flags, alerts, assignments and the audit trail follow by themselves.
export function recordWriter(database, agency) {
  // No record is stamped in the future, since a phone's cursor would move past the present and skip later writes.
  const asOf = (at, work) => inUnit(database, { agency, now: Math.min(at, Date.now()) }, work);

  return {
    asOf,
    all: (entity) => database.find(agency.id, { collection: entity }),

    add(entity, fields, { author, at = Date.now() }) {
      const { receivedAt, ...changes } = storedRecord(entity, fields, { author, at, timezone: agency.timezone });

      return asOf(changes.updatedAt, async (unit) =>
        commit(unit, { entity, before: null, changes, actor: await unit.get('users', author.id) }),
      );
    },

    edit: (entity, { id }, changes, { author, at = Date.now(), reason }) =>
      asOf(at, async (unit) =>
        commit(unit, { entity, before: await unit.get(entity, id), changes, actor: author, reason }),
      ),
  };
}

// `traits` are those of the agency's sign-in server (dev/oauth/traits.js).
export async function buildAgency(
  { db, addresses, database = firestoreDatabase(db, { backdated: true }) },
  { traits = [], ...settings },
) {
  const signIn = signInSettingsFor(addresses, traits);
  const agency = await createAgency(db, { ...signIn, showFirstSteps: false, ...settings });
  const fhirUserOf = (username) => (signIn.fhirBaseUrl ? `Practitioner/${username}` : null);

  const addStaffLogin = async ({ username = randomId(), ...claims } = {}) => ({
    agencyCode: agency.code,
    ...(await addLogin(addresses, { username, fhirUser: fhirUserOf(username), ...claims })),
  });

  return {
    ...agency,
    ...recordWriter(database, agency),
    addLogin: addStaffLogin,

    async addMember({ username, name, fhirUser = fhirUserOf(username), email, ...fields }) {
      const identity = { issuer: addresses.issuer + pathOf(traits), sub: username, fhirUser, email };
      const member = await addMember(db, { agencyId: agency.id, ...identity, displayName: name, ...fields });

      return { ...member, login: await addStaffLogin({ username, name, fhirUser, email, email_verified: true }) };
    },
  };
}
