/** react-native-keychain. */
export function keychain() {
  const entries = new Map();
  let isLocked = false;

  return {
    controls: {
      secretNames: () => [...entries.keys()],
      /**
       * The keychain is locked between a phone's restart and its first unlock, when iOS may already run the app in the
       * background.
       */
      setKeychainLocked: (locked) => void (isLocked = locked),
    },
    modules: () => ({
      RNKeychainManager: {
        getAllGenericPasswordServices: async () => [...entries.keys()],
        getConstants: () => ({}),

        async getGenericPasswordForOptions({ service }) {
          if (isLocked) throw new Error('User interaction is not allowed.');

          return entries.get(service) ?? false;
        },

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
