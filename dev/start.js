import path from 'node:path';
import { createServer } from 'vite';

import { MINUTE } from '#domain/calendar/days.js';
import { sweepEveryAgency } from '#functions/records/sweep-every-agency.js';
import { sweepNoClockIns } from '#functions/shifts/no-clock-in-sweep.js';

import { HOST } from './addresses.js';
import { PASSWORD } from './oauth/logins.js';
import { testLogins } from './seed/people.js';
import { seed } from './seed/seed.js';
import { connectAdmin } from './stack/admin.js';
import { startDesk } from './stack/desk.js';
import { runUntilInterrupted } from './stack/lifetime.js';
import { requireFreePort } from './stack/prerequisites.js';
import { startServers } from './stack/servers.js';
import { devAddresses as addresses, ROOT } from './stack/settings.js';

const row = ({ code, username, who }) => `  ${code.padEnd(13)}${username.padEnd(10)}${who}`;

await runUntilInterrupted(async (onStop) => {
  await requireFreePort(addresses.ports.preview);
  await startServers(addresses, { onStop, watch: true });

  const admin = connectAdmin(addresses);

  await seed({ addresses, ...admin });

  // The emulators run no scheduled function, so this does the work of `sweepAllNoClockIns`.
  const sweeping = setInterval(() => sweepEveryAgency(admin.db, [sweepNoClockIns]), MINUTE);

  onStop(() => clearInterval(sweeping));

  const vite = await createServer({
    configFile: path.join(ROOT, 'vite.config.js'),
    // The emulators start empty, so a phone must not bring an account or records from an earlier run.
    define: { 'import.meta.env.RUN_ID': Date.now() },
    server: { host: HOST, port: addresses.ports.preview, strictPort: true },
  });

  onStop(() => vite.close());
  await vite.listen();
  onStop(await startDesk(addresses));

  console.log(`
Porchlight is running at ${addresses.previewUrl}
The supervisors' desk is at ${addresses.deskUrl} (it is built at your first visit)

${[{ code: 'Agency code', username: 'Username', who: 'Who' }, ...testLogins].map(row).join('\n')}

NEW is empty. To give it a worker, sign in to it as tasha on a second phone, and approve her as ruth.
Every password is "${PASSWORD}". Press Ctrl-C to stop.`);
});
