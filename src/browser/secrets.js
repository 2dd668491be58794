import { withDeadline } from '#src/errors/deadline.js';

import { clock } from './clock.js';
import { onWindow } from './events.js';

const ANSWER_MS = 10_000;

// Gives the function that swaps secrets with desk/public/secrets-worker.js. A browser in which that fails, as it does where
// service workers are refused, only has to sign in after each reload.
async function connectWorker(address) {
  const registration = await navigator.serviceWorker?.register(`${address}secrets-worker.js`).catch(() => null);

  if (!registration) return async () => null;

  const ask = (secrets) =>
    new Promise((resolve) => {
      const { port1, port2 } = new MessageChannel();

      port1.onmessage = ({ data }) => resolve(data);
      (registration.active ?? registration.waiting ?? registration.installing).postMessage(secrets, [port2]);
    });

  return (secrets) => withDeadline(clock, ANSWER_MS, ask(secrets)).catch(() => null);
}

/**
 * The desk's secrets: its tokens, the PIN's hash and the records' key. They are in memory, so they are gone once the browser
 * closes. A page that ends passes them to the next one, if that opens within half a minute.
 *
 * @param {Record<string, string>} kept Secrets to start with. They win over those that were passed on, which may be an
 *   earlier page's: its key would not open the work that has been saved since.
 */
export async function openSecrets(address, kept) {
  const swap = await connectWorker(address);
  const values = new Map([...((await swap(null)) ?? []), ...Object.entries(kept)]);
  const stopPassingOn = onWindow(['pagehide'], () => swap(values));

  return {
    names: async () => [...values.keys()],
    get: async (name) => values.get(name) ?? null,
    set: async (name, text) => void values.set(name, text),
    remove: async (name) => void values.delete(name),

    // For another tab that is waiting for them.
    async passOn() {
      stopPassingOn();
      await swap(values);
    },
  };
}
