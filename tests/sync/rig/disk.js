// A phone's key-value storage and keychain, in memory. They outlive the app, as the real ones do.
export function createDisk({ databases = {}, secrets = {} } = {}) {
  const contents = structuredClone({ databases, secrets });

  function open(name) {
    const values = () => (contents.databases[name] ??= {});

    return {
      getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values()[key] ?? null])),
      getAllKeys: async () => Object.keys(values()),
      setMany: async (entries) => void Object.assign(values(), entries),
      removeMany: async (keys) => keys.forEach((key) => delete values()[key]),
      clear: async () => void delete contents.databases[name],
    };
  }

  return {
    contents,
    storage: { open },
    secrets: {
      names: async () => Object.keys(contents.secrets),
      get: async (name) => contents.secrets[name] ?? null,
      set: async (name, text) => void (contents.secrets[name] = text),
      remove: async (name) => void delete contents.secrets[name],
    },
  };
}
