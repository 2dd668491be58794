/** Gives a function that lists the `items` with a key. `keysOf` gives each item's keys. */
export function indexBy(items, keysOf) {
  const index = new Map();

  for (const item of items) {
    for (const key of keysOf(item)) {
      if (!index.has(key)) index.set(key, []);
      index.get(key).push(item);
    }
  }

  return (key) => index.get(key) ?? [];
}
