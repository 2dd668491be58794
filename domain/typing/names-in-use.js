import sortBy from 'lodash/sortBy.js';

import { foldName } from './fold-text.js';

// The values of a freely typed field as [{ name, count }], commonest first. Spellings that fold alike count as one, under
// the earliest of them.
export function namesInUse(records, field) {
  const groups = new Map();

  for (const { [field]: name } of sortBy(records, 'createdAt')) {
    if (!name) continue;

    const key = foldName(name);

    groups.set(key, { name: groups.get(key)?.name ?? name.trim(), count: (groups.get(key)?.count ?? 0) + 1 });
  }

  return sortBy([...groups.values()], ({ count }) => -count);
}

// A value that is still the record's `stored` one is left alone, since nobody has touched it.
export const usualSpelling = (typed, inUse, stored) =>
  typed === stored ? typed : ((typed && inUse.find(({ name }) => foldName(name) === foldName(typed))?.name) ?? typed);
