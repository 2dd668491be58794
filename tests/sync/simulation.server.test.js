import { expect, onTestFinished, test } from 'vitest';

import { createEmulatorServer } from './rig/emulator-server.js';
import { simulate } from './simulation/run.js';

test.for([1, 2, 3])('run %i keeps every promise against the emulators', { timeout: 600_000 }, async (seed) => {
  const server = await createEmulatorServer();

  onTestFinished(server.close);

  const { problems, counts } = await simulate({ seed, server });

  expect(problems).toEqual([]);
  expect(counts['fate: applied']).toBeGreaterThan(0);
});
