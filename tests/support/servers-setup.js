import { createLifetime } from '#dev/stack/lifetime.js';
import { startServers } from '#dev/stack/servers.js';
import { testAddresses } from '#dev/stack/settings.js';

// The OAuth server starts last, so its answer means that the emulators are up too.
const areRunning = () =>
  fetch(`${testAddresses.fhirBaseUrl}/.well-known/smart-configuration`, { signal: AbortSignal.timeout(10_000) })
    .then(async (response) => (await response.json()).issuer === testAddresses.issuer)
    .catch(() => false);

// Servers that another project of this run or `npm run test:servers` started are used as they are.
export async function setup() {
  const { onStop, stop } = createLifetime();

  try {
    if (!(await areRunning())) await startServers(testAddresses, { onStop });
  } catch (error) {
    await stop();
    throw error;
  }

  return stop;
}
