// How many records may stay in memory in buckets that no screen needs whole.
export const MOST_IDLE_RECORDS = 20_000;

/*
 * An extract is one query's share of a bucket, which stays in memory after the bucket is evicted. Without extracts, one
 * client's Visits tab kept 70,000 visits in memory in an agency of 2,000 clients, since each bucket has the agency's whole day.
 */
export const extractName = (name, key) => `${name}?${key}`;

// The buckets in memory. `onChange` gets the records of each bucket and extract by name, and undefined for one that is gone.
export function createBucketCache(onChange) {
  const buckets = new Map();
  const extracts = new Set();
  // One { names, only } for each call of retain() that has not been released.
  const claims = new Set();

  // Evicts idle buckets, oldest first, until they are within the limit. Gives the changes for `onChange`.
  function evict(justAdded) {
    const claimsOn = (name) => [...claims].filter(({ names }) => names.has(name));
    const neededWhole = new Set([...claims].flatMap(({ names, only }) => (only ? [] : [...names])));
    const idle = [...buckets.values()].filter(({ name }) => !neededWhole.has(name) && !(name in justAdded));
    // A bucket counts as one more than its records, so that empty ones cannot pile up.
    let excess = idle.reduce((sum, { records }) => sum + records.length + 1, -MOST_IDLE_RECORDS);
    const changes = {};

    for (const { name, records } of idle) {
      if (excess <= 0) break;

      excess -= records.length + 1;
      buckets.delete(name);
      changes[name] = undefined;

      for (const { only } of claimsOn(name)) {
        extracts.add(extractName(name, only.key));
        changes[extractName(name, only.key)] = records.filter(only.matches);
      }
    }

    return changes;
  }

  // An extract is renewed only while a query claims it, so it is removed with the last claim before it can go stale.
  function release(claim) {
    const key = claim.only?.key;
    const isShared = (name) => [...claims].some(({ names, only }) => only?.key === key && names.has(name));

    claims.delete(claim);

    const gone = [...claim.names]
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
        // A Map keeps the order of insertion, so inserting the bucket again makes it the last to be evicted.
        buckets.delete(bucket.name);
        buckets.set(bucket.name, bucket);
        added[bucket.name] = bucket.records;
      }

      if (changed.length > 0) onChange({ ...added, ...evict(added) });
    },

    // Keeps these buckets in memory until the function that it returns is called. With `only`, which is { key, matches },
    // a bucket may be evicted all the same, and the records that match then stay as an extract.
    retain(names, only) {
      const claim = { names: new Set(names), only };

      claims.add(claim);

      return () => release(claim);
    },
  };
}
