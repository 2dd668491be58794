import { isLocked, isSupervisor, writeRefusal } from './access.js';
import { entities, fixedFields } from './entities.js';
import { changedFields, sameValue, valuesOf } from './revisions.js';

const refused = (cause) => ({ status: 'refused', cause });

// The revision does not tell all: her own earlier edit may have been merged with a change that she had not seen, and a lost
// clock-out ends a visit without a new revision.
function isStale({ entity, base, before }, current) {
  const unseen = changedFields(current, before ?? {});

  return base !== current.rev || (entities[entity].edits === 'latest' ? unseen.length > 0 : unseen.includes('status'));
}

function judgeCompetingEdit({ item, current, changes }) {
  const { edits, guarded = [], owner } = entities[item.entity];

  if (edits !== 'latest') return { status: 'conflict', cause: 'stale', changes };

  const later = item.record.updatedAt > current.updatedAt;

  if (owner === 'author') {
    const fields = new Set([...Object.keys(changes), ...changedFields(current, item.record)]);

    return { status: 'applied', changes: later ? valuesOf(item.record, [...fields]) : null };
  }

  // Supervisors who change different fields do not compete.
  const contested = changedFields(current, changes).filter((field) => !sameValue(current[field], item.before?.[field]));

  if (contested.some((field) => guarded.includes(field))) return { status: 'conflict', cause: 'stale', changes };

  const fields = Object.keys(changes).filter((field) => later || !contested.includes(field));

  return { status: 'applied', changes: valuesOf(changes, fields) };
}

function judgeEdit({ item, current, user, now, timezone, bornInThisPush }) {
  const { entity, record, reason } = item;
  const fields = item.before ? Object.keys(item.before) : changedFields(current, record);
  const changes = valuesOf(record, fields);
  const stale = isStale(item, current);

  if (fixedFields(entity).some((field) => !sameValue(record[field], current[field]))) return refused('foreign');

  const verdict = stale ? judgeCompetingEdit({ item, current, changes }) : { status: 'applied', changes };

  // An edit made before a deletion was known does not undo it.
  if (verdict.changes && !fields.includes('deleted')) delete verdict.changes.deleted;

  // An edit that is only set aside is weighed as its author saw the record. One that is applied is not taken at her word.
  const before = verdict.status === 'conflict' ? { ...current, ...record, ...item.before } : current;
  const refusal = writeRefusal({ user, entity, before, after: { ...before, ...changes }, fields, reason, timezone });

  if (refusal) return refused(refusal);
  if (!verdict.changes) return verdict;
  if (!user.active) return { status: 'held', cause: 'inactive', changes };

  const readOnly = entities[entity].edits === 'none' && !bornInThisPush;
  const locked = isLocked(entity, current, now) && !(isSupervisor(user) && reason);

  return readOnly || locked ? { status: 'held', cause: 'locked', changes } : verdict;
}

/*
 * Decides a well-formed item before anything is written: { status, cause, changes }. An applied item with null changes
 * has been replaced by a later edit. `bornInThisPush` lets a record that is read-only once sent be edited before then.
 */
export function judge({ item, current, user, now, timezone, bornInThisPush }) {
  if (current) return judgeEdit({ item, current, user, now, timezone, bornInThisPush });

  const { entity, record, reason } = item;
  // A deactivated author's new record is held, so her edit of it finds no copy. It is still weighed as an edit.
  const seen = !user.active && record.userId === user.id && item.before;
  const before = seen ? { ...record, ...seen } : null;
  const refusal = writeRefusal({
    user,
    entity,
    before,
    after: record,
    fields: Object.keys(seen || record),
    reason,
    timezone,
  });
  // A supervisor may serve any client, and her unsent work still counts after a demotion.
  const everAssigned =
    user.formerSupervisor || [user.clientIds, user.formerClientIds].some((ids) => ids?.includes(record.clientId));

  if (refusal) return refused(refusal);
  if (!isSupervisor(user) && !everAssigned) return refused('foreign');

  return user.active ? { status: 'applied', changes: record } : { status: 'held', cause: 'inactive', changes: record };
}
