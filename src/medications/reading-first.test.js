import { expect, test } from 'vitest';

import { LISPRO } from '#tests/support/reading-orders.js';

import { explainsSlot, readingStep } from './reading-first.js';

const tooHigh = {
  entries: [],
  omission: { reason: 'callNurse', readingsTaken: [{ readingType: 'glucose', glucose: 380 }] },
};

test.for([
  ['an open dose', 380, true, { entries: [], omission: null }],
  ['an as-needed dose', 380, false, undefined],
  ['a given dose', 380, false, { entries: [{ status: 'given' }], omission: null }],
  ['a dose left out at 380', 380, false, tooHigh],
  ['a dose left out at 380', 38, true, tooHigh],
  ['a dose left out at 380', 120, true, tooHigh],
])('for %s, a blood sugar of %i makes a "not given" record: %s', ([, glucose, expected, slot]) => {
  expect(explainsSlot(slot, readingStep(LISPRO, { glucose }))).toBe(expected);
});
