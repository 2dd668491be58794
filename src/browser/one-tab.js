import { onWindow } from './events.js';

const NAME = 'desk-tab';
// After a reload, the browser may free the last page's lock a moment after the new page has started.
const RELOAD_MS = 1500;
const ASK_AGAIN_MS = 1000;
// Enough for a draft that waits for more typing, and for a save that is under way.
const FINISH_WRITES_MS = 500;

// The lock is never given back. The browser frees it when this page has ended, and with it everything that could write.
const takeLock = (options) =>
  new Promise((resolve, reject) => {
    navigator.locks.request(NAME, options, () => new Promise(() => resolve())).catch(reject);
  });

/** Whether this tab has become the only one that may open the desk's storage. */
export const claimDesk = () =>
  takeLock({ signal: AbortSignal.timeout(RELOAD_MS) }).then(
    () => true,
    (error) => (error.name === 'TimeoutError' ? false : Promise.reject(error)),
  );

/** Asks the tab that has the desk to give it up, and resolves once this one has it. */
export async function takeDeskOver() {
  const channel = new BroadcastChannel(NAME);
  const taking = takeLock({});
  const ask = () => channel.postMessage('wanted');
  // The other tab may still be starting, and not yet listen.
  const asking = setInterval(ask, ASK_AGAIN_MS);

  ask();
  await taking;
  clearInterval(asking);
  channel.close();
}

/** Gives the desk up when another tab asks for it, by running `passOn` and reloading this page. */
export function giveWayWhenAsked(passOn) {
  const channel = new BroadcastChannel(NAME);

  channel.onmessage = async () => {
    channel.close();
    await new Promise((resolve) => setTimeout(resolve, FINISH_WRITES_MS));
    await passOn();
    // Unsent work moves to the other tab, so there is nothing to warn of.
    onWindow(['beforeunload'], (event) => event.stopImmediatePropagation(), { capture: true });
    location.reload();
  };
}
