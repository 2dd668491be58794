import { createAsyncStorage } from '@react-native-async-storage/async-storage';

export const storage = {
  open(name) {
    // A named store is SQLite with a transactional setMany. The library's default store is capped and not atomic.
    const store = createAsyncStorage(name);

    return {
      // The library's JavaScript passes on only the rows that the database gives it.
      getMany: async (keys) => ({
        ...Object.fromEntries(keys.map((key) => [key, null])),
        ...(await store.getMany(keys)),
      }),
      setMany: (entries) => store.setMany(entries),
      removeMany: (keys) => store.removeMany(keys),
      getAllKeys: () => store.getAllKeys(),
      clear: () => store.clear(),
    };
  },
};
