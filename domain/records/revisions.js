import isEqual from 'lodash/isEqual.js';

/**
 * Whether the outbox item `opId` has been applied to this copy. A record's revision, `rev`, is the `opId` of the last item
 * applied to it, so an edit names its base in the same way whether that is a server copy or the same phone's unsent edit.
 */
export const includesOperation = (record, opId) => record.rev === opId || Boolean(record.pastRevs?.includes(opId));

/** Compares two server copies of a record. An edit raises `updatedAt`; a change of its flags raises only `receivedAt`. */
export const isNewerCopy = (copy, than) =>
  copy.updatedAt === than.updatedAt ? copy.receivedAt > than.receivedAt : copy.updatedAt > than.updatedAt;

/**
 * The `updatedAt` of a record's next copy. It is later than that of `before` even if the clock that gave `now` is behind,
 * because phones ignore a copy that is not newer than theirs. `before` is absent for a new record.
 */
export const nextUpdatedAt = (before, now) => Math.max(now, (before?.updatedAt ?? 0) + 1);

export const sameValue = (one, other) => isEqual(one ?? null, other ?? null);

// JSON and Firestore have no undefined, so an absent value is written as null.
export const valuesOf = (record, fields) => Object.fromEntries(fields.map((field) => [field, record[field] ?? null]));

export const changedFields = (before, changes) =>
  Object.keys(changes).filter((field) => field !== 'updatedAt' && !sameValue(before[field], changes[field]));

/** Whether a record's own id, or that of one of its parents, is in the set `ids`. */
export const buildsOn = (record, ids) => Object.values(record).some((value) => ids.has(value));
