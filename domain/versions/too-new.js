import isPlainObject from 'lodash/isPlainObject.js';

import { entities } from '../records/registry.js';
import { buildsOn } from '../records/revisions.js';
import { parseSyncItem } from '../records/sync-item.js';
import { FORMAT } from './format.js';
import { hasUnknownParts } from './unknown-parts.js';

// A phone keeps these on an outbox item for itself.
const OUTBOX_FIELDS = ['seq', 'op'];

// These have no row, and no release will let a phone write them.
const CLOSED_COLLECTIONS = ['agencies', 'audit'];

// What looks malformed here may be valid in a later format, which may also have added to the item itself.
function isReadWhole(item) {
  const parsed = parseSyncItem(item);

  return Boolean(parsed) && Object.keys(item).every((key) => key in parsed || OUTBOX_FIELDS.includes(key));
}

/** Whether this release could take an outbox item only by dropping or misreading a part of it. */
export function isTooNew(item) {
  const { entity, record, before, format } = item;

  if (typeof entity !== 'string' || CLOSED_COLLECTIONS.includes(entity) || !isPlainObject(record)) return false;
  if (!Object.hasOwn(entities, entity) || (format > FORMAT && !isReadWhole(item))) return true;

  const { schema } = entities[entity];

  if (!schema) return false;
  if (!before) return hasUnknownParts(schema, record);

  // An edit writes only the fields that it names, so the rest of its record may hold anything.
  const fields = Object.keys(before);

  return fields.some((field) => !Object.hasOwn(schema.shape, field)) || hasUnknownParts(schema, record, fields);
}

/**
 * The items that wait for a newer server: those for which `waits` holds, later edits of their records, and whatever names a new
 * record among them. What only names an edited record goes ahead, since a dose that waits can be given twice.
 */
export function withDependents(items, waits) {
  const created = new Set();
  const edited = new Set();

  return items.filter((item) => {
    const record = item.record ?? {};
    const waiting = waits(item) || edited.has(record.id) || buildsOn(record, created);

    if (waiting) (item.before ? edited : created).add(record.id);

    return waiting;
  });
}
