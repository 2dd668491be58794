import { errorCodes, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import Print from 'react-native-print';
import Share from 'react-native-share';

import { clock } from './clock.js';

// Android's share sheet answers when an app is chosen, before that app has read the file.
const ANDROID_READ_TIME_MS = 5 * 60_000;

// `unlink` rejects when there is nothing to delete. A file that it fails to delete is tried again at the next start.
const discard = (path) => FileSystem.unlink(path).catch(() => {});

export function startFiles() {
  const outgoing = `${Dirs.CacheDir}/outgoing`;
  const swept = discard(outgoing);
  let shares = 0;

  return {
    async pick() {
      try {
        // 'open' reads the file where it is. The default mode leaves a copy in the app's folders on iOS.
        const [{ uri, name, size, error }] = await pick({ mode: 'open' });

        if (error) throw new Error(error);

        return { name: name ?? '', size: size ?? 0, readBase64: () => FileSystem.readFile(uri, 'base64') };
      } catch (error) {
        if (error.code === errorCodes.OPERATION_CANCELED) return null;
        throw error;
      }
    },

    async share({ name, mimeType, base64 }) {
      const folder = `${outgoing}/${++shares}`;
      const path = `${folder}/${name.replace(/[/\\:*?"<>|#%]/g, '-')}`;

      await swept;

      try {
        await FileSystem.mkdir(folder);
        await FileSystem.writeFile(path, base64, 'base64');
        await Share.open({ url: encodeURI(`file://${path}`), type: mimeType, failOnCancel: false });
      } finally {
        if (Platform.OS === 'android') clock.after(ANDROID_READ_TIME_MS, () => discard(folder));
        else await discard(folder);
      }
    },

    async print({ name, html }) {
      await Print.print({ html, jobName: name });
    },
  };
}
