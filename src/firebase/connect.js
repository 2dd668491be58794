import { deleteApp, initializeApp, setLogLevel } from 'firebase/app';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import uniqueId from 'lodash/uniqueId.js';

import { connectAuth } from './auth.js';
import { connectDocuments } from './documents.js';
import { backendError } from './errors.js';

const CALL_TIMEOUT_MS = 30_000;

export function connectFirebase({ options, region, emulators, secrets }) {
  // Firestore would print each failed request, and with it the text of a note, to the phone's log.
  setLogLevel('silent');

  const app = initializeApp(options, uniqueId('porchlight-'));
  const auth = connectAuth(app, emulators, secrets);
  const functions = getFunctions(app, region);

  if (emulators) connectFunctionsEmulator(functions, emulators.host, emulators.functions);

  async function call(name, data, { timeoutMs = CALL_TIMEOUT_MS } = {}) {
    const send = () =>
      httpsCallable(functions, name, { timeout: timeoutMs })(data).then(
        (answer) => answer.data,
        (error) => Promise.reject(backendError(error)),
      );

    try {
      return await send();
    } catch (error) {
      if (error.code !== 'signed-out') throw error;
      // A phone whose clock was set back takes an expired token for a valid one.
      await auth.renew();

      return send();
    }
  }

  return { auth, call, documents: connectDocuments(app, emulators), close: () => deleteApp(app) };
}
