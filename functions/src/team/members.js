import { createHash } from 'node:crypto';

import { nextUpdatedAt } from '../../../domain/records/revisions.js';
import { firestoreDatabase } from '../records/database.js';
import { inUnit } from '../records/unit-of-work.js';

// A member's id comes from her FHIR identity, so that two first sign-ins at once cannot make two members.
const memberIdFor = (agencyId, fhirUser) =>
  createHash('sha256').update(`${agencyId}\n${fhirUser}`).digest('hex').slice(0, 28);

/** The ids of the clients in these programs. Archived clients are included, since their records stay readable. */
export async function clientIdsIn(unit, programIds) {
  const groups = await Promise.all(
    programIds.map((id) => unit.find('clients', [['programIds', 'array-contains', id]])),
  );

  return [...new Set(groups.flat().map(({ id }) => id))].sort();
}

/**
 * Adds a person to an agency. An existing member is left as she is, except that a declined person waits for approval
 * again.
 */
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
  const id = memberIdFor(agencyId, fhirUser);

  return inUnit(firestoreDatabase(db), { agency: { id: agencyId }, now: Date.now() }, async (unit) => {
    const known = await unit.get('users', id);

    if (known?.deleted)
      return unit.put('users', { ...known, deleted: false, updatedAt: nextUpdatedAt(known, unit.now) });
    if (known) return known;

    return unit.put('users', {
      id,
      agencyId,
      fhirUser,
      displayName,
      role,
      active,
      approved,
      programIds,
      clientIds: await clientIdsIn(unit, programIds),
      noGpsAllowed,
      deleted: false,
      updatedAt: unit.now,
    });
  });
}
