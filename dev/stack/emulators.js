import { copyFileSync, createWriteStream, existsSync, unwatchFile, watchFile } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { HOST, PROJECT_ID } from '../addresses.js';
import { startChild } from './child.js';
import { SetupError } from './prerequisites.js';
import { ROOT } from './settings.js';

const environment = () => ({
  // Google's libraries would otherwise look for a cloud metadata server, and the CLI for a newer version of itself.
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  // Lists the functions through a file instead of a server on a random port.
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  FUNCTIONS_DISCOVERY_TIMEOUT: '180',
  // The Firestore emulator remembers every value that a rule has seen, which comes to over 1 GB in a whole test run.
  JAVA_TOOL_OPTIONS: process.env.JAVA_TOOL_OPTIONS ?? '-Xmx3g -XX:+UseSerialGC',
});

async function writeJson(file, value) {
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, JSON.stringify(value));
}

// The CLI can lose track of a rules file that git replaces, so it gets a copy that is only ever rewritten in place.
function mirrorRules(source, folder, onStop) {
  const copy = path.join(folder, 'firestore.rules');
  const update = () => existsSync(source) && copyFileSync(source, copy);

  copyFileSync(source, copy);
  watchFile(source, { interval: 500 }, update);
  onStop(() => unwatchFile(source, update));

  return copy;
}

// The CLI takes ports only from firebase.json, so each stack gets a copy that names its own.
async function writeConfig(folder, ports, onStop) {
  const { firestore, functions } = JSON.parse(await readFile(path.join(ROOT, 'firebase.json'), 'utf8'));
  const names = ['auth', 'firestore', 'functions', 'hub', 'logging', 'eventarc', 'tasks'];
  const emulators = Object.fromEntries(names.map((name) => [name, { host: HOST, port: ports[name] }]));

  emulators.firestore.websocketPort = ports.websocket;
  await mkdir(folder, { recursive: true });
  await writeJson(path.join(folder, 'firebase.json'), {
    firestore: { rules: mirrorRules(path.join(ROOT, firestore.rules), folder, onStop) },
    functions: { source: path.relative(folder, path.join(ROOT, functions.source)), ignore: functions.ignore },
    emulators: { ...emulators, ui: { enabled: false }, singleProjectMode: false },
  });
}

// Empty settings keep the developer's Google account out, and a fresh message of the day keeps the CLI offline.
// The folder also takes the hub's locator file, which every stack of one project would otherwise share.
async function createPrivateHome() {
  const home = await mkdtemp(path.join(tmpdir(), 'porchlight-'));

  await writeJson(path.join(home, 'configstore/firebase-tools.json'), { motd: { fetched: Date.now() } });

  return home;
}

export const emulatorLog = ({ ports }) => path.join(ROOT, '.cache', `stack-${ports.preview}`, 'emulators.log');

export async function startEmulators({ ports }, onStop) {
  const logFile = emulatorLog({ ports });
  const folder = path.dirname(logFile);
  const home = await createPrivateHome();

  onStop(() => rm(home, { recursive: true, force: true }));
  await writeConfig(folder, ports, onStop);

  const log = createWriteStream(logFile);
  const { child, exited, stop } = startChild(
    'firebase',
    ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID],
    { cwd: folder, env: { ...process.env, ...environment(), TMPDIR: home, XDG_CONFIG_HOME: home } },
  );

  onStop(stop);
  child.stdout.pipe(log, { end: false });
  child.stderr.pipe(log, { end: false });

  await new Promise((resolve, reject) => {
    const fail = (what) => reject(new SetupError(`${what} See ${path.relative(ROOT, logFile)}.`));

    exited.then(() => fail('The Firebase emulators did not start.'));
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('Failed to load function definition')) fail('The functions did not load.');
      if (line.includes('All emulators ready')) resolve();
    });
  });
}
