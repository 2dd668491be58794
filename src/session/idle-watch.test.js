import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { MINUTE } from '#domain/calendar/days.js';

import { watchIdle } from './idle-watch.js';

let onIdle;
let returnToApp;
let watch;
let sleptMs;

const setClockBy = (ms) => vi.setSystemTime(Date.now() + ms);

beforeEach(() => {
  vi.useFakeTimers();
  onIdle = vi.fn();
  sleptMs = 0;

  const clock = {
    now: () => Date.now(),
    uptime: () => performance.now() + sleptMs,
    after(ms, callback) {
      const timer = setTimeout(callback, ms);

      return () => clearTimeout(timer);
    },
  };
  const lifecycle = {
    subscribe(listener) {
      returnToApp = () => listener('active');
    },
  };

  watch = watchIdle({ clock, lifecycle }, onIdle);
});

afterEach(() => vi.useRealTimers());

it('locks fifteen minutes after the last touch', () => {
  vi.advanceTimersByTime(14 * MINUTE);
  watch.touch();
  vi.advanceTimersByTime(15 * MINUTE - 1);
  expect(onIdle).not.toHaveBeenCalled();
  vi.advanceTimersByTime(1);
  expect(onIdle).toHaveBeenCalled();
});

it('locks on time although the clock was set back meanwhile', () => {
  vi.advanceTimersByTime(14 * MINUTE);
  setClockBy(-13 * MINUTE);
  vi.advanceTimersByTime(MINUTE);
  expect(onIdle).toHaveBeenCalled();
});

it.each([
  ['sixteen minutes later', 16 * MINUTE, 1],
  ['fourteen minutes later', 14 * MINUTE, 0],
  ['an hour earlier', -60 * MINUTE, 1],
  ['two seconds earlier', -2000, 0],
])('judges a suspended app that returns %s by the clock', (_, shift, locks) => {
  setClockBy(shift);
  returnToApp();
  expect(onIdle).toHaveBeenCalledTimes(locks);
});

it.each([
  [16, 1],
  [14, 0],
])('judges a phone that slept %i minutes by its uptime, when its clock was set back to hide that', (minutes, locks) => {
  sleptMs = minutes * MINUTE;
  setClockBy(MINUTE);
  returnToApp();
  expect(onIdle).toHaveBeenCalledTimes(locks);
});

it('does not let a late touch cancel a lock that was due', () => {
  setClockBy(16 * MINUTE);
  watch.touch();
  expect(onIdle).toHaveBeenCalled();
});
