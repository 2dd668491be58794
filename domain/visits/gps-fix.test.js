import { expect, test } from 'vitest';

import { MINUTE } from '../calendar/days.js';
import { chooseFix, isWeakFix } from './gps-fix.js';

const TAP = Date.UTC(2026, 5, 9, 14);

const heard = (seconds, accM, age = 0) => ({ accM, heardAt: TAP + seconds * 1000, at: TAP + seconds * 1000 - age });

test('chooses the most accurate fix, and none from none', () => {
  expect(chooseFix([heard(1, 900), heard(2, 140), heard(3, 300)], TAP).accM).toBe(140);
  expect(chooseFix([], TAP)).toBeNull();
});

test('never uses a cached fix, however accurate and however often it is repeated', () => {
  const cached = [1, 6, 12].map((seconds) => ({ ...heard(seconds, 5), at: TAP - 30 * MINUTE }));

  expect(chooseFix(cached, TAP)).toBeNull();
  expect(chooseFix([...cached, heard(13, 400)], TAP).accM).toBe(400);
});

test('never uses a batch of old fixes that arrive together', () => {
  expect(chooseFix([heard(1, 5, 70_000), heard(1, 5, 65_000), heard(1, 5, 60_000)], TAP)).toBeNull();
});

test.each([12 * MINUTE, -12 * MINUTE])('trusts a live stream when the phone is %d ms from the satellites', (error) => {
  expect(chooseFix([heard(1, 8, error)], TAP)).toBeNull();
  expect(chooseFix([heard(1, 8, error), heard(6, 9, error)], TAP).accM).toBe(9);
});

test('a position found long after the tap does not stand for it', () => {
  expect(chooseFix([heard(600, 5)], TAP)).toBeNull();
});

test('100 m is still a good fix', () => {
  expect([100, 100.5, null].map((accM) => isWeakFix({ accM }))).toEqual([false, true, true]);
});
