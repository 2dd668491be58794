import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createClock } from './clock.js';
import { createControls } from './controls.js';

beforeEach(() => vi.useFakeTimers({ now: 1000 }));
afterEach(() => vi.useRealTimers());

function withTimer(ms) {
  const controls = createControls();
  const clock = createClock(controls);
  const ring = vi.fn();

  return { controls, clock, ring, cancel: clock.after(ms, ring) };
}

test('skipped time brings a timer closer, and it rings once', () => {
  const { controls, clock, ring } = withTimer(60_000);

  controls.set({ skippedMs: 59_000 });
  vi.advanceTimersByTime(999);
  expect([clock.now(), ring.mock.calls.length]).toEqual([60_999, 0]);
  vi.advanceTimersByTime(1);
  controls.set({ skippedMs: 120_000 });
  vi.runAllTimers();
  expect(ring).toHaveBeenCalledOnce();
});

test('a clock set ahead rings no timer early', () => {
  const { controls, clock, ring } = withTimer(60_000);

  controls.set({ clockOffsetMs: 3_600_000 });
  vi.advanceTimersByTime(1);
  expect([clock.now(), ring.mock.calls.length]).toEqual([3_601_001, 0]);
});

test('a cancelled timer stays cancelled when time is skipped', () => {
  const { controls, ring, cancel } = withTimer(60_000);

  cancel();
  controls.set({ skippedMs: 60_000 });
  vi.runAllTimers();
  expect(ring).not.toHaveBeenCalled();
});
