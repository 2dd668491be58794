import { withSetAsideVersions } from '../orders/order-arrival.js';
import { withListsMerged } from '../records/merge.js';

// A change that format 1 set aside does not say what its author saw. Its allergies all count as added, so none is dropped.
const seenBy = (item, current) => item.before ?? { ...current, allergies: [] };

/**
 * What a decision on a waiting change writes to its record, or null for nothing. The server carries this out, and Review
 * shows it first. `current` is the server's copy, which a new record lacks unless it is stored while it waits.
 */
export function changesOnDecision(item, decision, current, { now, timezone, reason }) {
  const { entity, changes } = item;
  const isNew = Boolean(changes.id);

  // A held dose is already on its slot, so accepting it changes nothing and turning it down voids it.
  if (isNew && current?.held)
    return decision === 'keep' && !current.voided ? { voided: true, voidReason: reason } : null;
  if (decision === 'keep') return null;
  if (!current) return changes;
  // Two held copies of one new record may be accepted in either order, and the later one stands.
  if (isNew && changes.updatedAt <= current.updatedAt) return null;

  return {
    ...withListsMerged(entity, current, changes, seenBy(item, current)),
    // An injury on a removed incident would be in no list or report.
    ...(changes.injury && current.deleted && { deleted: false }),
    ...(changes.versions && { versions: withSetAsideVersions(current, changes.versions, { now, timezone }) }),
  };
}

/** The record as a decision would leave it, or null where it would not be stored. */
export function outcomeOf(item, decision, current, context) {
  const changes = changesOnDecision(item, decision, current, context);

  return current || changes ? { ...current, ...changes } : null;
}
