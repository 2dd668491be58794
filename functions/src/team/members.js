import { createHash } from 'node:crypto';

import { nextUpdatedAt } from '../../../domain/records/revisions.js';
import { firestoreDatabase } from '../records/database.js';
import { inUnit } from '../records/unit-of-work.js';

// Derived from the person's FHIR identity, so that two first sign-ins at once cannot make two people.
const memberIdFor = (agencyId, fhirUser) =>
  createHash('sha256').update(`${agencyId}\n${fhirUser}`).digest('hex').slice(0, 28);

// Archived clients count, since their records stay readable.
export async function clientIdsIn(unit, programIds) {
  const groups = await Promise.all(
    programIds.map((id) => unit.find('clients', [['programIds', 'array-contains', id]])),
  );

  return [...new Set(groups.flat().map(({ id }) => id))].sort();
}

// Someone who is already a member keeps her standing, except that a declined request comes back on the list.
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
