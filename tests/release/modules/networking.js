import { randomUUID } from 'node:crypto';

import { EMITTER, ignored } from '../system/bridge.js';

// Firestore keeps this request open to bring changes, so the phone's clock cannot wait for its end.
const staysOpen = ({ method, url }) => method === 'GET' && url.includes('/Listen/channel');

// React Native's fetch asks for every answer as a blob, and reads it with a FileReader.
function createBlobs() {
  const blobs = new Map();
  const bytesOf = ({ blobId, offset, size }) => blobs.get(blobId).subarray(offset, offset + size);
  const partBytes = ({ type, data }) => (type === 'blob' ? bytesOf(data) : Buffer.from(data));

  return {
    bytesOf,

    store(bytes) {
      const blobId = randomUUID();

      blobs.set(blobId, bytes);

      return { blobId, offset: 0, size: bytes.length };
    },

    modules: {
      BlobModule: {
        ...ignored('addNetworkingHandler'),
        createFromParts: (parts, id) => void blobs.set(id, Buffer.concat(parts.map(partBytes))),
        getConstants: () => ({ BLOB_URI_HOST: null, BLOB_URI_SCHEME: 'blob' }),
        release: (id) => void blobs.delete(id),
      },
      FileReaderModule: { readAsText: async (blob) => bytesOf(blob).toString() },
    },
  };
}

/** What lies under React Native's XMLHttpRequest and fetch. */
export const networking = ({ clock, internet, isIos }) => ({
  modules(app) {
    const blobs = createBlobs();
    const open = new Map();
    let lastId = 0;

    const bodyOf = ({ base64, blob, string }) =>
      string ?? (blob ? blobs.bytesOf(blob) : base64 && Buffer.from(base64, 'base64'));

    async function exchange(id, { method, url, headers, data, responseType, incrementalUpdates }, signal) {
      const response = await internet.fetch(url, { method, headers, body: bodyOf(data) || undefined, signal });

      app.emit('didReceiveNetworkResponse', [id, response.status, Object.fromEntries(response.headers), url]);

      if (incrementalUpdates && responseType === 'text') {
        for await (const text of response.body.pipeThrough(new TextDecoderStream()))
          app.emit('didReceiveNetworkIncrementalData', [id, text, 0, -1]);
      } else {
        const bytes = Buffer.from(await response.arrayBuffer());
        const encoding = responseType === 'base64' ? 'base64' : 'utf8';

        app.emit('didReceiveNetworkData', [
          id,
          responseType === 'blob' ? blobs.store(bytes) : bytes.toString(encoding),
        ]);
      }
    }

    function send(id, request) {
      const connection = new AbortController();
      const complete = (error) =>
        open.delete(id) && app.emit('didCompleteNetworkResponse', [id, error?.message, false]);

      open.set(id, connection);

      if (internet.isSilent())
        return connection.signal.addEventListener('abort', () => complete(connection.signal.reason));

      const done = exchange(id, request, connection.signal).then(complete, complete);

      if (!staysOpen(request)) clock.waitFor(done);
    }

    function abortRequest(id) {
      open.get(id)?.abort();
      open.delete(id);
    }

    function sendFromIos(request, onId) {
      onId(++lastId);
      send(lastId, request);
    }

    const sendFromAndroid = (method, url, id, headers, data, responseType, incrementalUpdates) =>
      send(id, { method, url, headers: Object.fromEntries(headers), data, responseType, incrementalUpdates });
    const dropConnections = () => open.forEach((connection) => connection.abort());

    app.on('connection', (connected) => connected || dropConnections());
    app.on('outage', dropConnections);
    app.on('suspend', dropConnections);
    app.on('kill', dropConnections);

    return {
      ...blobs.modules,
      Networking: { ...EMITTER, abortRequest, sendRequest: isIos ? sendFromIos : sendFromAndroid },
    };
  },
});
