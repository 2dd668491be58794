import { withSetAsideVersions } from '../orders/order-arrival.js';
import { withListsMerged } from '../records/merge.js';

// The values that a change's author saw. A change that format 1 set aside lacks them, so all of its allergies are
// treated as added, and none is dropped.
const seenBy = (item, current) => item.before ?? { ...current, allergies: [] };

/**
 * The changes that a decision on a waiting change makes to its record, or null for none. Review previews them and the
 * server writes them. `current` is the server's copy. A new record has none, unless it is stored before approval, as a
 * dose is.
 */
export function changesOnDecision(item, decision, current, { now, timezone, reason }) {
  const { entity, changes } = item;
  const isNew = Boolean(changes.id);

  // A dose that needs approval is already stored, so approving it changes nothing and turning it down voids it.
  if (isNew && current?.held)
    return decision === 'keep' && !current.voided ? { voided: true, voidReason: reason } : null;
  if (decision === 'keep') return null;
  if (!current) return changes;
  // Two copies of one new record may both need approval. Whichever is approved first, the later copy wins.
  if (isNew && changes.updatedAt <= current.updatedAt) return null;

  return {
    ...withListsMerged(entity, current, changes, seenBy(item, current)),
    // An injury restores a removed incident, which would otherwise be in no list or report.
    ...(changes.injury && current.deleted && { deleted: false }),
    ...(changes.versions && { versions: withSetAsideVersions(current, changes.versions, { now, timezone }) }),
  };
}

/** The record as a decision would leave it, or null where it would not be stored. */
export function outcomeOf(item, decision, current, context) {
  const changes = changesOnDecision(item, decision, current, context);

  return current || changes ? { ...current, ...changes } : null;
}
