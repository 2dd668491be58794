// A service worker that holds the desk's secrets, in memory only, between one page and the next: across a reload, or while
// the desk moves to another tab. It answers no requests and caches nothing.
const HOLD_MS = 30_000;

let held = null;

async function hold(secrets) {
  held = secrets;
  await new Promise((resolve) => setTimeout(resolve, HOLD_MS));
  if (held === secrets) held = null;
}

self.addEventListener('install', () => self.skipWaiting());

// A message with secrets leaves them here. Any message is answered with what was held before it.
self.addEventListener('message', (event) => {
  event.ports[0].postMessage(held);
  event.waitUntil(hold(event.data));
});
