import { identityOf } from '../../../domain/team/identity.js';
import { firestoreDatabase } from '../records/database.js';
import { randomId } from '../records/stored.js';
import { inUnit } from '../records/unit-of-work.js';

/** The ids of the clients in these programs. Archived clients are included, since their records stay readable. */
export async function clientIdsIn(unit, programIds) {
  const groups = await Promise.all(
    programIds.map((id) => unit.find('clients', [['programIds', 'array-contains', id]])),
  );

  return [...new Set(groups.flat().map(({ id }) => id))].sort();
}

/** Writes a new member, with whichever fields of her identity (domain/team/identity.js) are known. */
export async function newMember(
  unit,
  {
    displayName,
    role = 'caregiver',
    programIds = [],
    noGpsAllowed = false,
    approved = true,
    active = approved,
    ...identity
  },
) {
  return unit.put('users', {
    id: randomId(),
    agencyId: unit.agency.id,
    ...identityOf(identity),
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
}

/** Writes a new member in a transaction of its own. */
export const addMember = (db, { agencyId, ...fields }) =>
  inUnit(firestoreDatabase(db), { agency: { id: agencyId }, now: Date.now() }, (unit) => newMember(unit, fields));
