import { matches, positionOf } from '#domain/records/query.js';

function compare(one, other) {
  const index = one.findIndex((value, i) => value !== other[i]);

  return index < 0 ? 0 : one[index] < other[index] ? -1 : 1;
}

// One agency's Firestore, behind the interface of functions/src/records/database.js. `checkQuery` may throw to refuse one.
export function createMemoryDatabase(checkQuery) {
  const collections = {};
  const watchers = new Set();
  const get = (collection, id) => collections[collection]?.get(id) ?? null;

  function select(query) {
    const { collection, where, orderBy, descending, after, limit } = query;
    const ahead = (record, position) => compare(positionOf(record, query), position) * (descending ? -1 : 1);

    checkQuery?.(query);

    return [...(collections[collection]?.values() ?? [])]
      .filter((record) => matches(record, where) && (!orderBy || orderBy in record))
      .filter((record) => !after || ahead(record, after) > 0)
      .sort((one, other) => ahead(one, positionOf(other, query)))
      .slice(0, limit);
  }

  function store(writes) {
    const stored = JSON.parse(JSON.stringify(writes.filter(({ remove }) => !remove)));

    for (const { collection, record, remove } of writes) if (remove) collections[collection]?.delete(record.id);
    for (const { collection, record } of stored) (collections[collection] ??= new Map()).set(record.id, record);
    if (stored.length > 0) for (const watcher of [...watchers]) watcher(stored);
  }

  return {
    get,
    select,
    store,
    find: async (agencyId, query) => select(query),

    // Callers run one request at a time, so transactions need no isolation.
    async transact(agencyId, work) {
      const { result, writes } = await work({
        getAll: async (keys) => keys.map(({ collection, id }) => get(collection, id)),
        find: async (query) => select(query),
      });

      store(writes);

      return result;
    },

    watch(watcher) {
      watchers.add(watcher);

      return () => void watchers.delete(watcher);
    },
  };
}
