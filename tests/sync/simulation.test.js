import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';

import { withoutOpIdCheck, withoutOverlap } from './simulation/broken-servers.js';
import { simulate } from './simulation/run.js';

const COMMAND = fileURLToPath(new URL('./simulation/command.js', import.meta.url));
const SLOW = { timeout: 600_000 };

const command = (...args) =>
  promisify(execFile)(process.execPath, [COMMAND, ...args]).then(
    (output) => ({ ...output, code: 0 }),
    (failure) => failure,
  );

async function firstProblems(createServer) {
  for (let seed = 1; seed <= 200; seed += 1) {
    const { problems } = await simulate({ seed, server: createServer() });

    if (problems.length > 0) return problems.join('\n');
  }

  return 'none in 200 runs';
}

test('200 seeded runs keep every promise, and meet every fault and every fate', SLOW, async () => {
  const { stdout, code } = await command('--seed', '1', '--runs', '200');
  const faults = [
    'answers to writes lost',
    'kills at a storage write',
    'writes to a full disk',
    'writes visible late',
    'edits during a push',
    'sealed',
  ];
  const fates = ['applied', 'conflict', 'held', 'refused', 'discarded'].map((fate) => `fate: ${fate}`);
  const checks = [
    ...['reaction', 'injury', 'double dose', 'missed dose', 'sent', 'decision', 'hours', 'attendance', 'used units'],
    ...['ended shift', 'schedule', 'reply assigned', 'reply taken', 'reply opened', 'told won', 'told lost'],
    ...['shift with a clock-in', 'shift without a clock-in'],
  ].map((what) => `checked: ${what}`);

  expect(stdout).toMatch(/^0 of 200 runs broke a promise/m);
  expect(code).toBe(0);
  for (const counted of [...faults, ...fates, ...checks]) expect(stdout).toContain(counted);
});

test('a seed gives the same run every time, and another seed another run', async () => {
  // The server gives the plans that it makes random ids, which no seed decides.
  async function runOf(seed) {
    const run = await simulate({ seed });

    return { ...run, trace: run.trace.map((step) => step.replace(/shiftPlans\/\w+/, 'shiftPlans')) };
  }

  const run = await runOf(8);

  expect(await runOf(8)).toEqual(run);
  expect((await runOf(10)).trace).not.toEqual(run.trace);
});

test('without the cursor overlap, a phone misses a change', SLOW, async () => {
  expect(await firstProblems(withoutOverlap)).toMatch(/^(MISSING|STALE):/m);
});

test('without the opId check, a change is stored twice', SLOW, async () => {
  expect(await firstProblems(withoutOpIdCheck)).toMatch(/^DOUBLED:/m);
});

test('the command refuses a number of runs that is none', async () => {
  expect(await command('--runs', 'many')).toMatchObject({ code: 2, stderr: expect.stringContaining('Usage') });
});
