const STORE = 'secrets';

function openDatabase(name) {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(name);

    request.onupgradeneeded = () => request.result.createObjectStore(STORE);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

// As in a keychain, each secret lies encrypted under a key that the browser will use and never give out.
export function createStoredSecrets(databaseName) {
  const database = openDatabase(databaseName);
  // Encrypting takes a moment, and a removal must not overtake the write before it.
  const inTurn = (work) => navigator.locks.request(databaseName, work);

  async function transact(operation) {
    const transaction = (await database).transaction(STORE, 'readwrite');
    const request = operation(transaction.objectStore(STORE));

    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
    });
  }

  async function read(name) {
    const entry = await transact((store) => store.get(name));

    return entry ? new TextDecoder().decode(await crypto.subtle.decrypt(entry.recipe, entry.key, entry.sealed)) : null;
  }

  async function write(name, text) {
    const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, ['encrypt', 'decrypt']);
    const recipe = { name: 'AES-GCM', iv: crypto.getRandomValues(new Uint8Array(12)) };
    const sealed = await crypto.subtle.encrypt(recipe, key, new TextEncoder().encode(text));

    await transact((store) => store.put({ key, recipe, sealed }, name));
  }

  return {
    names: () => inTurn(() => transact((store) => store.getAllKeys())),
    get: (name) => inTurn(() => read(name)),
    set: (name, text) => inTurn(() => write(name, text)),
    remove: (name) => inTurn(() => transact((store) => store.delete(name))),
  };
}
