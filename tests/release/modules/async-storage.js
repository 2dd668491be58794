/** The named databases of @react-native-async-storage/async-storage. */
export function asyncStorage() {
  const databases = {};
  const named = (name) => (databases[name] ??= new Map());

  return {
    controls: {
      /** Every stored key and value, as one text. */
      dumpStorage: () => JSON.stringify(Object.entries(databases).map(([name, rows]) => [name, [...rows]])),
    },

    modules: () => ({
      RNAsyncStorage: {
        clearStorage: async (name) => named(name).clear(),
        getKeys: async (name) => [...named(name).keys()],
        getValues: async (name, keys) =>
          keys.filter((key) => named(name).has(key)).map((key) => ({ key, value: named(name).get(key) })),
        removeValues: async (name, keys) => keys.forEach((key) => named(name).delete(key)),

        async setValues(name, rows) {
          for (const { key, value } of rows) named(name).set(key, value);

          return rows;
        },
      },
    }),
  };
}
