import isObject from 'lodash/isObject.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import toLower from 'lodash/toLower.js';

import { mergeList } from './merge-list.js';
import { entities } from './registry.js';
import { changedFields, sameValue, valuesOf } from './revisions.js';

// Words that differ only in case are one entry. So are objects with the same values, whatever the order of their fields.
const entryKey = (entry) => (isObject(entry) ? JSON.stringify(sortBy(Object.entries(entry), 0)) : toLower(entry));

// A null list means "not recorded" and an empty one means "none", so a merge must not turn null into an empty list.
function mergeNullableList(lists) {
  const merged = mergeList(lists, entryKey);

  return merged.length === 0 && !lists.after ? null : merged;
}

/** An edit's changes, with each of the row's `lists` merged into `current`, the server's copy. `before` is what its author saw. */
export function withListsMerged(entity, current, changes, before) {
  const crossed = (entities[entity].lists ?? []).filter(
    (field) => field in changes && before && !sameValue(current[field], before[field]),
  );
  const merged = (field) => mergeNullableList({ before: before[field], after: changes[field], onto: current[field] });

  return { ...changes, ...Object.fromEntries(crossed.map((field) => [field, merged(field)])) };
}

/**
 * Merges an edit with those that its author had not seen. A field that both changed goes to the later edit.
 * Gives the `changes` to make, and the edit's `superseded` values that lost to a later one.
 */
export function mergeByField({ item, current, changes }) {
  const { entity, before, record } = item;
  const isList = (field) => entities[entity].lists?.includes(field);
  const isContested = (field) => !before || (!sameValue(current[field], before[field]) && !isList(field));
  const isLater = (field) => record.updatedAt > (current.editedAt?.[field] ?? current.updatedAt);
  const [lost, kept] = partition(changedFields(current, changes), (field) => isContested(field) && !isLater(field));

  return {
    changes: withListsMerged(entity, current, valuesOf(changes, kept), before),
    ...(before && lost.length > 0 && { superseded: valuesOf(changes, lost) }),
  };
}
