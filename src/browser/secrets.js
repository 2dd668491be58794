import { onWindow } from './events.js';

// Gives the function that swaps secrets with desk/public/secrets-worker.js.
async function connectWorker(address) {
  await navigator.serviceWorker.register(new URL('secrets-worker.js', address));

  const registration = await navigator.serviceWorker.getRegistration(address);
  const worker = registration.active ?? registration.installing ?? registration.waiting;

  return (secrets) =>
    new Promise((resolve) => {
      const { port1, port2 } = new MessageChannel();

      port1.onmessage = ({ data }) => resolve(data);
      (registration.active ?? worker).postMessage(secrets, [port2]);
    });
}

/**
 * The desk's secrets: its tokens, the PIN's hash and the records' key. They are in memory, so they are gone once the browser
 * closes. A page that ends passes them to the next one, if that opens within half a minute.
 *
 * @param {Record<string, string>} kept Secrets to start with, besides those that the last page passed on.
 */
export async function openSecrets(address, kept) {
  // A browser that refuses service workers only has to sign in after each reload.
  const swap = await connectWorker(address).catch(() => async () => null);
  const values = new Map([...Object.entries(kept), ...((await swap(null)) ?? [])]);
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
