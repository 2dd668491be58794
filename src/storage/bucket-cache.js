// How many records may stay in memory in buckets that no screen is using whole.
export const MOST_IDLE_RECORDS = 20_000;

// What is left in memory of a bucket that was let go while a screen still shows some of it.
export const extractName = (name, key) => `${name}?${key}`;

// The buckets in memory. `onChange` gets the records of each bucket and extract by name, and undefined for one that is gone.
export function createBucketCache(onChange) {
  const buckets = new Map();
  const extracts = new Set();
  const users = new Set();

  function evict(spared) {
    const usersOf = (name) => [...users].filter(({ names }) => names.has(name));
    const inUse = new Set([...users].flatMap(({ names, only }) => (only ? [] : [...names])));
    const idle = [...buckets.values()].filter(({ name }) => !inUse.has(name) && !(name in spared));
    let excess = idle.reduce((sum, { records }) => sum + records.length + 1, -MOST_IDLE_RECORDS);
    const changes = {};

    for (const { name, records } of idle) {
      if (excess <= 0) break;

      excess -= records.length + 1;
      buckets.delete(name);
      changes[name] = undefined;

      for (const { only } of usersOf(name)) {
        extracts.add(extractName(name, only.key));
        changes[extractName(name, only.key)] = records.filter(only.matches);
      }
    }

    return changes;
  }

  // Nothing would keep an extract up to date once its last user has left.
  function release(user) {
    const key = user.only?.key;
    const isShared = (name) => [...users].some(({ names, only }) => only?.key === key && names.has(name));

    users.delete(user);

    const gone = [...user.names]
      .filter((name) => extracts.has(extractName(name, key)) && !isShared(name))
      .map((name) => extractName(name, key));

    for (const name of gone) extracts.delete(name);
    if (gone.length > 0) onChange(Object.fromEntries(gone.map((name) => [name, undefined])));
  }

  return {
    get: (name) => buckets.get(name),

    put(changed) {
      const added = {};

      for (const bucket of changed) {
        // A map keeps the order of insertion, so this makes the bucket the last to go.
        buckets.delete(bucket.name);
        buckets.set(bucket.name, bucket);
        added[bucket.name] = bucket.records;
      }

      if (changed.length > 0) onChange({ ...added, ...evict(added) });
    },

    // Keeps these in memory until the function that it returns is called. With `only`, which is { key, matches }, just the
    // records that match are sure to stay: one client's month must not hold on to the whole agency's.
    retain(names, only) {
      const user = { names: new Set(names), only };

      users.add(user);

      return () => release(user);
    },
  };
}
