import maxBy from 'lodash/maxBy.js';

import { NEEDS_APPROVAL } from '../../../domain/records/verdict-kinds.js';
import { mayName } from '../records/owners.js';
import { parentsOf } from '../records/parents.js';
import { setAsideFor } from '../records/review-items.js';

/** A conflict is named after its author and the first outbox item that was set aside in it. */
export const conflictIdOf = (userId, opId) => `${userId}_${opId}`;

/** Whether an outbox item was set aside in this conflict. One stored in format 1 has no `opIds`, and only its id says so. */
export const hasOperation = (conflict, opId) =>
  conflict.id === conflictIdOf(conflict.userId, opId) || Boolean(conflict.opIds?.includes(opId));

/** Whether a conflict is an undecided edit. Only a new record's `changes` have an `id`. */
export const isWaitingEdit = ({ status, changes }) => status === 'open' && !changes.id;

/** The sender's conflicts on an outbox item's record, open or decided. */
export const conflictsOn = (unit, user, { entity, record }) =>
  setAsideFor(unit, { userId: user.id, entity, recordId: record.id });

/** The conflict in which this outbox item was set aside, if it was. */
export const conflictOf = async (unit, user, item) =>
  (await conflictsOn(unit, user, item)).find((conflict) => hasOperation(conflict, item.opId));

/**
 * The latest of these conflicts in which the item's record was set aside as a new one, since its author's edits wait with it.
 * There is none once the record is approved, or once someone else has edited a copy that was stored before approval.
 */
export function waitingCreationOf(conflicts, item, current) {
  if (current && !(current[NEEDS_APPROVAL] && current.rev === item.base)) return undefined;

  return maxBy(
    conflicts.filter(({ changes }) => changes.id),
    ({ changes }) => changes.updatedAt,
  );
}

/** Whether a new record names another new one of its author's, which is not stored because it still needs approval. */
export async function hasWaitingParent(unit, { user, item }) {
  for (const { entity, id } of parentsOf(item.entity, item.record)) {
    const conflicts = (await unit.get(entity, id))
      ? []
      : await setAsideFor(unit, { userId: user.id, entity, recordId: id });

    if (conflicts.some((conflict) => conflict.status === 'open' && mayName(item, conflict))) return true;
  }

  return false;
}
