import { createAgency } from '#functions/agency/agencies.js';
import { commit } from '#functions/records/commit.js';
import { firestoreDatabase } from '#functions/records/database.js';
import { storedRecord } from '#functions/records/stored.js';
import { inUnit } from '#functions/records/unit-of-work.js';
import { addMember } from '#functions/team/members.js';

import { OAUTH_CLIENT_ID } from '../addresses.js';
import { addLogin } from '../oauth/logins.js';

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

export async function buildAgency({ db, addresses, database = firestoreDatabase(db) }, settings) {
  const agency = await createAgency(db, { fhirBaseUrl: addresses.fhirBaseUrl, clientId: OAUTH_CLIENT_ID, ...settings });

  return {
    ...agency,
    ...recordWriter(database, agency),

    async addMember({ username, name, ...fields }) {
      const fhirUser = `Practitioner/${username}`;
      const member = await addMember(db, { agencyId: agency.id, fhirUser, displayName: name, ...fields });
      const login = await addLogin(addresses, { username, name, fhirUser });

      return { ...member, login: { agencyCode: agency.code, ...login } };
    },
  };
}
