import { describe, expect, test } from 'vitest';

import { DAY, MINUTE } from '#domain/calendar/days.js';

import { restoredDose } from './dose-form.js';

const then = { openedAt: 10 * DAY, orderedFrom: DAY };
const after = (ms) => ({ ...then, openedAt: then.openedAt + ms });
const words = { notes: 'With apple sauce', prnReason: 'Headache' };
const time = { timing: 'earlier', givenAt: then.openedAt - 5 * MINUTE };
const amount = { doseGiven: 2, unit: 'tablet', varianceReason: 'Nurse said two' };
const typed = { ...words, ...time, ...amount, status: 'refused', painScale: 6 };

describe("a dose's draft", () => {
  test('comes back whole after a restart', () => {
    expect(restoredDose({ ...then, ...typed }, after(20 * MINUTE), true)).toEqual(typed);
  });

  test("gives today's as-needed dose nothing of yesterday's status, time, amount or pain", () => {
    expect(restoredDose({ ...then, ...typed }, after(DAY), true)).toEqual({ ...words, timing: null });
  });

  test('keeps a typed time on its own slot, but "now" does not last', () => {
    expect(restoredDose({ ...then, ...typed }, after(DAY), false)).toEqual(typed);
    expect(restoredDose({ ...then, ...words, timing: 'now' }, after(DAY), false)).toEqual({ ...words, timing: null });
  });

  test('gives a later as-needed dose neither an old reading nor the amount that came from it', () => {
    const measured = { ...words, glucose: 240, typedAt: then.openedAt, doseGiven: 4 };

    expect(restoredDose({ ...then, ...measured }, after(20 * MINUTE), true)).toEqual(measured);
    expect(restoredDose({ ...then, ...measured }, after(90 * MINUTE), true)).toEqual({ ...words, timing: null });
  });

  test('loses its amount when the order has changed', () => {
    const changed = { ...after(MINUTE), orderedFrom: 10 * DAY };

    expect(restoredDose({ ...then, ...words, ...time, ...amount }, changed, false)).toEqual({ ...words, ...time });
  });
});
