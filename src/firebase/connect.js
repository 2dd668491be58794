import { deleteApp, initializeApp } from 'firebase/app';
import { getFunctions, httpsCallable } from 'firebase/functions';
import mapValues from 'lodash/mapValues.js';
import uniqueId from 'lodash/uniqueId.js';

import { connectAuth } from './auth.js';
import { connectDocuments } from './documents.js';
import { backendError } from './errors.js';
import { functionsAddress } from './functions-address.js';

const CALL_TIMEOUT_MS = 30_000;

export function connectFirebase({ options, region, emulators, secrets }) {
  const app = initializeApp(options, uniqueId('porchlight-'));
  const auth = connectAuth(app, emulators, secrets);
  // The SDK takes this argument for a region only if `new URL()` throws on it, and React Native's URL never does.
  const functions = getFunctions(app, functionsAddress({ options, region, emulators }));
  const { listen, ...requests } = connectDocuments(app, emulators);

  const call = (name, data, { timeoutMs = CALL_TIMEOUT_MS } = {}) =>
    httpsCallable(functions, name, { timeout: timeoutMs })(data).then(
      (answer) => answer.data,
      (error) => Promise.reject(backendError(error)),
    );

  // A phone whose clock was set back takes an expired token for a valid one, so a refusal gets one try with a new token.
  const renewingToken =
    (send) =>
    async (...args) => {
      try {
        return await send(...args);
      } catch (error) {
        if (error.code !== 'signed-out') throw error;
        await auth.renew();

        return send(...args);
      }
    };

  return {
    auth,
    call: renewingToken(call),
    documents: { ...mapValues(requests, renewingToken), listen },
    close: () => deleteApp(app),
  };
}
