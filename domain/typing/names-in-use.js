import sortBy from 'lodash/sortBy.js';

import { foldName } from './fold-text.js';

/**
 * The values of a freely typed field as [{ name, count }], commonest first. Spellings that differ only in case, accents
 * or spaces are counted together, under the earliest spelling.
 */
export function namesInUse(records, field) {
  const groups = new Map();

  for (const { [field]: name } of sortBy(records, 'createdAt')) {
    if (!name) continue;

    const key = foldName(name);

    groups.set(key, { name: groups.get(key)?.name ?? name.trim(), count: (groups.get(key)?.count ?? 0) + 1 });
  }

  return sortBy([...groups.values()], ({ count }) => -count);
}

/**
 * The spelling already in use for a typed name, or the name as typed if it is new. A value that equals the record's
 * `stored` value is left alone, since the user has not touched it.
 */
export const usualSpelling = (typed, inUse, stored) =>
  typed === stored ? typed : ((typed && inUse.find(({ name }) => foldName(name) === foldName(typed))?.name) ?? typed);
