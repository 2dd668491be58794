import { entities } from '#domain/records/registry.js';
import { changedFields, nextUpdatedAt, valuesOf } from '#domain/records/revisions.js';
import { parseEdited } from '#domain/versions/edited-record.js';
import { FORMAT } from '#domain/versions/format.js';

// The outbox item for a new record.
export const creation = (entity, record, { opId }) => ({ opId, op: 'create', format: FORMAT, entity, record });

// The outbox item for an edit of `original`, the copy that the user was looking at. Gives null if nothing differs from it.
export function edit(entity, original, changes, { opId, now, reason }) {
  const { schema } = entities[entity];
  const record = parseEdited(schema, original, { ...original, ...changes, updatedAt: nextUpdatedAt(original, now) });
  const known = Object.keys(changes).filter((field) => Object.hasOwn(schema.shape, field));
  const fields = changedFields(original, valuesOf(record, known));

  if (fields.length === 0) return null;

  return {
    opId,
    op: fields.includes('deleted') && record.deleted ? 'delete' : 'update',
    format: FORMAT,
    entity,
    record: { ...record, ...valuesOf(record, fields) },
    base: original.rev,
    before: valuesOf(original, fields),
    ...(original.receivedAt == null && { unsent: true }),
    ...(reason && { reason }),
  };
}

// The record as screens show it: `copy`, the newest one that the phone has, with an unsent item applied to it.
export function withChange(copy, { record, before, opId }) {
  const changed = copy && before ? valuesOf(record, [...Object.keys(before), 'updatedAt']) : record;

  return { ...copy, ...changed, rev: opId, sync: 'pending' };
}
