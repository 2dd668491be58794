// Everything that the page has stored, as one text. Bytes are read as UTF-8, so that clear text among them would show.
export const dumpStorage = (page) =>
  page.evaluate(async () => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const dump = { cookies: document.cookie, local: { ...localStorage }, session: { ...sessionStorage } };

    for (const { name } of await indexedDB.databases()) {
      const database = await result(indexedDB.open(name));

      for (const storeName of database.objectStoreNames) {
        const store = database.transaction(storeName).objectStore(storeName);

        dump[`${name}/${storeName}`] = await Promise.all([store.getAllKeys(), store.getAll()].map(result));
      }

      database.close();
    }

    return JSON.stringify(dump, (key, value) =>
      value instanceof ArrayBuffer || ArrayBuffer.isView(value) ? new TextDecoder().decode(value) : value,
    );
  });
