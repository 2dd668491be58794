import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

// The Firebase CLI stops the Firestore emulator last, so killing it early on a busy machine would leave that running.
const GRACE_MS = 25_000;

/**
 * Starts a child in a process group of its own. Ctrl-C then reaches the child only once, from this process, and also
 * stops the child's children.
 */
export function startChild(command, args, options) {
  const child = spawn(command, args, { detached: true, ...options });
  const exited = once(child, 'exit');

  function signal(name) {
    if (child.exitCode === null && child.signalCode === null) process.kill(-child.pid, name);
  }

  const interrupt = () => signal('SIGINT');

  process.once('exit', interrupt);

  async function stop() {
    process.off('exit', interrupt);
    interrupt();
    await Promise.race([exited, delay(GRACE_MS, null, { ref: false })]);
    signal('SIGKILL');
  }

  return { child, exited, stop };
}
