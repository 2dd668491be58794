import { HOST } from '#dev/addresses.js';

// Chromium logs every refusal by a server, though the app expects some and explains them on screen.
const REFUSAL = /^Failed to load resource: the server responded with a status of 4/;

/** Collects signs of a fault, such as uncaught errors and console warnings, from every page of a browser context. */
export function watchForProblems(context, previewUrl) {
  const problems = [];

  context.on('weberror', (event) => problems.push(`Uncaught ${event.error().stack}`));

  context.on('console', (message) => {
    const isRefusal = REFUSAL.test(message.text()) && !message.location().url.startsWith(previewUrl);

    if (['error', 'warning'].includes(message.type()) && !isRefusal) problems.push(message.text());
  });

  context.on('request', (request) => {
    const { hostname, protocol } = new URL(request.url());

    if (protocol.startsWith('http') && hostname !== HOST) problems.push(`A request left loopback: ${request.url()}`);
  });

  return problems;
}
