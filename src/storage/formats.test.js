import { expect, test, vi } from 'vitest';

import { createDisk } from '#tests/sync/rig/disk.js';

import { upgradeFormat } from './formats.js';

const VAULT = {};

function storedAs(format) {
  const disk = createDisk({ databases: { journal: { format } } });
  const steps = [vi.fn(), vi.fn(), vi.fn()];

  return {
    steps,
    runs: () => steps.map((step) => step.mock.calls.length),
    format: () => disk.contents.databases.journal.format,
    upgrade: () => upgradeFormat(VAULT, disk.storage.open('journal'), steps),
  };
}

test.for([
  [null, [0, 0, 0]],
  ['1', [1, 1, 1]],
  ['3', [0, 0, 1]],
  ['4', [0, 0, 0]],
])('storage of format %s gets just the steps that it lacks', async ([format, runs]) => {
  const stored = storedAs(format);

  await stored.upgrade();

  expect(stored.runs()).toEqual(runs);
  expect(stored.format()).toBe('4');
});

test('an upgrade that is cut short goes on from the step that did not finish', async () => {
  const stored = storedAs('1');

  stored.steps[1].mockRejectedValueOnce(new Error('The disk is full'));

  await expect(stored.upgrade()).rejects.toThrow('full');
  expect([stored.format(), stored.runs()]).toEqual(['2', [1, 1, 0]]);

  await stored.upgrade();

  expect([stored.format(), stored.runs()]).toEqual(['4', [1, 2, 1]]);
  expect(stored.steps[2].mock.calls[0][0]).toBe(VAULT);
});

test("a newer app's storage is left as it is", async () => {
  const stored = storedAs('5');

  await expect(stored.upgrade()).rejects.toMatchObject({ code: 'format-newer' });
  expect([stored.format(), stored.runs()]).toEqual(['5', [0, 0, 0]]);
});
