import { runUntilInterrupted } from '#dev/stack/lifetime.js';
import { startServers } from '#dev/stack/servers.js';
import { testAddresses } from '#dev/stack/settings.js';

await runUntilInterrupted(async (onStop) => {
  await startServers(testAddresses, { onStop, watch: true });
  console.log(`The test servers are ready (process ${process.pid}). Test runs use them until you press Ctrl-C.`);
});
