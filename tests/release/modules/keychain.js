/** react-native-keychain. */
export function keychain() {
  const entries = new Map();

  return {
    controls: { secretNames: () => [...entries.keys()] },
    modules: () => ({
      RNKeychainManager: {
        getAllGenericPasswordServices: async () => [...entries.keys()],
        getConstants: () => ({}),
        getGenericPasswordForOptions: async ({ service }) => entries.get(service) ?? false,

        async resetGenericPasswordForOptions({ service }) {
          entries.delete(service);

          return true;
        },

        async setGenericPasswordForOptions({ service, storage }, username, password) {
          entries.set(service, { password, service, storage, username });

          return { service, storage };
        },
      },
    }),
  };
}
