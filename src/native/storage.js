import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import chunk from 'lodash/chunk.js';
import memoize from 'lodash/memoize.js';

import { createQueue } from '#src/storage/task-queue.js';

// The library binds a variable for each key, and the SQLite of Android 11 and older allows no more in one statement.
const MOST_KEYS = 999;

export const storage = {
  open: memoize((name) => {
    // A named store is SQLite with a transactional setMany. The library's default store is capped and not atomic.
    const store = createAsyncStorage(name);
    // The library runs each call on any free thread, so a later one could overtake an earlier one.
    const inTurn = createQueue();

    const inChunks = (list, run) =>
      inTurn(async () => {
        for (const some of chunk(list, MOST_KEYS)) await run(some);
      });

    return {
      async getMany(keys) {
        // The library's JavaScript passes on only the rows that the database gives it.
        const values = Object.fromEntries(keys.map((key) => [key, null]));

        await inChunks(keys, async (some) => Object.assign(values, await store.getMany(some)));

        return values;
      },
      setMany: (entries) => inChunks(Object.entries(entries), (some) => store.setMany(Object.fromEntries(some))),
      removeMany: (keys) => inChunks(keys, (some) => store.removeMany(some)),
      getAllKeys: () => inTurn(() => store.getAllKeys()),
      clear: () => inTurn(() => store.clear()),
    };
  }),
};
