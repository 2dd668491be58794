// How many records may stay in memory in buckets that no screen is using.
const MOST_IDLE_RECORDS = 20_000;

// The buckets in memory. `onChange` gets each one's records by name, and undefined for one that was let go.
export function createBucketCache(onChange) {
  const buckets = new Map();
  const users = new Map();

  function evict(spared) {
    const idle = [...buckets.values()].filter(({ name }) => !users.has(name) && !(name in spared));
    let excess = idle.reduce((sum, { records }) => sum + records.length + 1, -MOST_IDLE_RECORDS);
    const gone = {};

    for (const { name, records } of idle) {
      if (excess <= 0) break;

      excess -= records.length + 1;
      buckets.delete(name);
      gone[name] = undefined;
    }

    return gone;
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

    // Keeps these in memory until the function that it returns is called.
    retain(names) {
      for (const name of names) users.set(name, (users.get(name) ?? 0) + 1);

      return () => {
        for (const name of names) {
          if (users.get(name) > 1) users.set(name, users.get(name) - 1);
          else users.delete(name);
        }
      };
    },
  };
}
