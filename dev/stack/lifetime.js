import once from 'lodash/once.js';

import { SetupError } from './prerequisites.js';

export function createLifetime() {
  const steps = [];

  return {
    onStop: (step) => steps.push(step),
    stop: once(async () => {
      while (steps.length > 0) await steps.pop()();
    }),
  };
}

export async function runUntilInterrupted(start) {
  const { onStop, stop } = createLifetime();
  const exit = once(async (error) => {
    if (error) console.error(error instanceof SetupError ? error.message : error);
    await stop();
    process.exit(error ? 1 : 0);
  });

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => exit());
  await start(onStop).catch(exit);

  return exit;
}

export const runToCompletion = async (work) => (await runUntilInterrupted(work))();
