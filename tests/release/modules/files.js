import { EMITTER, nativeError } from '../system/bridge.js';

const CACHE = '/cache';

/** react-native-file-access, @react-native-documents/picker and react-native-share, which use one disk. */
export function files({ isIos, showDialog }) {
  const disk = new Map();
  const shared = [];
  let chosen;

  function read(path) {
    if (!disk.has(path)) throw nativeError('ERR', `Failed to read '${path}'.`);

    return disk.get(path);
  }

  async function unlink(folder) {
    const inside = [...disk.keys()].filter((path) => path.startsWith(`${folder}/`));

    if (inside.length === 0) throw nativeError('ERR', `Failed to unlink '${folder}'.`);
    inside.forEach((path) => disk.delete(path));
  }

  function pick() {
    if (!chosen) throw nativeError('OPERATION_CANCELED');

    const { name, bytes } = chosen;
    const uri = isIos ? encodeURI(`file:///iCloud Drive/${name}`) : 'content://com.android.providers.downloads/7';

    disk.set(uri, bytes);

    return [{ uri, name, size: bytes.length, error: null }];
  }

  function share({ type, urls, url = urls[0] }) {
    const path = decodeURI(url).replace('file://', '');

    shared.push({ name: path.split('/').at(-1), type, bytes: read(path) });

    return { success: true, message: 'Mail' };
  }

  return {
    controls: {
      cachedFiles: () => [...disk.keys()].filter((path) => path.startsWith(CACHE)),
      /** What other apps have received, as `{ name, type, bytes }`. */
      sharedFiles: () => shared,
      willPickFile: (name, contents) => void (chosen = { name, bytes: Buffer.from(contents) }),
    },

    modules: () => ({
      FileAccess: {
        ...EMITTER,
        getConstants: () => ({ CacheDir: CACHE }),
        mkdir: async (path) => path,
        readFile: async (path, encoding) => read(path).toString(encoding),
        unlink,
        writeFile: async (path, text, encoding) => void disk.set(path, Buffer.from(text, encoding)),
      },
      RNDocumentPicker: { pick: () => showDialog({ android: 'background' }, pick) },
      RNShare: {
        getConstants: () => ({}),
        isBase64File: async () => false,
        open: (options) => showDialog({ android: 'background' }, () => share(options)),
      },
    }),
  };
}
