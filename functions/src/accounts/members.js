import { createHash } from 'node:crypto';
import chunk from 'lodash/chunk.js';

import { nextUpdatedAt, withReceipt } from './stamps.js';

const VALUES_PER_QUERY = 30;

// Derived from the person's FHIR identity, so that two first sign-ins at once cannot make two people.
export const memberIdFor = (agencyId, fhirUser) =>
  createHash('sha256').update(`${agencyId}\n${fhirUser}`).digest('hex').slice(0, 28);

export const membersOf = (db, agencyId) => db.collection(`agencies/${agencyId}/users`);

// Archived clients count, since their records stay readable.
export async function clientIdsInPrograms(db, transaction, agencyId, programIds) {
  const clients = db.collection(`agencies/${agencyId}/clients`).select();
  const pages = await Promise.all(
    chunk(programIds, VALUES_PER_QUERY).map((ids) =>
      transaction.get(clients.where('programIds', 'array-contains-any', ids)),
    ),
  );

  return [...new Set(pages.flatMap((page) => page.docs.map((client) => client.id)))].sort();
}

// Someone who is already a member is returned unchanged.
export function addMember(
  db,
  {
    agencyId,
    fhirUser,
    displayName,
    role = 'caregiver',
    programIds = [],
    noGpsAllowed = false,
    approved = true,
    active = approved,
  },
) {
  const ref = membersOf(db, agencyId).doc(memberIdFor(agencyId, fhirUser));

  return db.runTransaction(async (transaction) => {
    const existing = await transaction.get(ref);

    if (existing.exists) return existing.data();

    const user = {
      id: ref.id,
      agencyId,
      fhirUser,
      displayName,
      role,
      active,
      approved,
      programIds,
      clientIds: await clientIdsInPrograms(db, transaction, agencyId, programIds),
      noGpsAllowed,
      deleted: false,
      updatedAt: nextUpdatedAt(),
    };

    transaction.create(ref, withReceipt(user));

    return user;
  });
}
