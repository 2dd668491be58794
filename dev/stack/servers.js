import { startOAuthServer } from '../oauth/server.js';
import { startChild } from './child.js';
import { startEmulators } from './emulators.js';
import { findProgram, requireFreePort, SetupError } from './prerequisites.js';
import { ROOT } from './settings.js';

// esbuild watches for as long as its input stays open.
const buildFunctions = (...flags) =>
  startChild('npm', ['run', '--silent', 'build', '-w', 'functions', '--', ...flags], {
    cwd: ROOT,
    stdio: ['pipe', 'inherit', 'inherit'],
  });

// Each part hands `onStop` its clean-up as soon as it exists, so a start that fails halfway leaves nothing running.
export async function startServers(addresses, { onStop, watch = false }) {
  const { desk, preview, ...ports } = addresses.ports;

  findProgram(['java'], 'The Firestore emulator needs Java 17 or later on the PATH.');
  findProgram(['firebase'], 'Install the Firebase CLI: npm install --global firebase-tools@14');
  for (const port of Object.values(ports)) await requireFreePort(port);

  console.log('Starting the Firebase emulators…');

  const [exitCode] = await buildFunctions().exited;

  if (exitCode !== 0) throw new SetupError('The functions did not build.');
  if (watch) onStop(buildFunctions('--watch').stop);
  await startEmulators(addresses, onStop);
  onStop(await startOAuthServer(addresses));
}
