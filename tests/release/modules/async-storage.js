import { nativeError } from '../system/bridge.js';

/** The named databases of @react-native-async-storage/async-storage. */
export function asyncStorage() {
  const databases = {};
  const named = (name) => (databases[name] ??= new Map());
  let failure = null;

  return {
    controls: {
      /** Makes every write fail with this message, until it is null. */
      failWrites: (message) => void (failure = message),
      /** Every stored row with the name of its database, as one text. */
      dumpStorage: () =>
        Object.entries(databases)
          .flatMap(([name, rows]) => [...rows].map((row) => [name, ...row].join(' ')))
          .join('\n'),
    },

    modules: () => ({
      RNAsyncStorage: {
        clearStorage: async (name) => named(name).clear(),
        getKeys: async (name) => [...named(name).keys()],
        getValues: async (name, keys) =>
          keys.filter((key) => named(name).has(key)).map((key) => ({ key, value: named(name).get(key) })),
        removeValues: async (name, keys) => keys.forEach((key) => named(name).delete(key)),

        async setValues(name, rows) {
          if (failure) throw nativeError('AsyncStorageError', failure);
          for (const { key, value } of rows) named(name).set(key, value);

          return rows;
        },
      },
    }),
  };
}
