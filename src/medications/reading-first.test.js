import { expect, test } from 'vitest';

import { MINUTE } from '#domain/calendar/days.js';
import { LISPRO } from '#tests/support/reading-orders.js';

import { explainsSlot, hasExpired, readingCallsNurse, readingIssues, readingStep } from './reading-first.js';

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

test.for([
  ['an as-needed dose', { glucose: 380 }, true, undefined],
  ['an as-needed dose', { glucose: 'LO' }, true, undefined],
  ['an as-needed dose', { glucose: 120 }, false, undefined],
  ['an as-needed dose', { glucose: 380, givesAnyway: true }, false, undefined],
  ['a given dose', { glucose: 380 }, true, { entries: [{ status: 'given' }] }],
  ['an open dose', { glucose: 380, status: 'refused' }, true, { entries: [] }],
  ['an open dose', { glucose: 380 }, false, { entries: [] }],
])('for %s with %j, the reading itself calls for the nurse: %s', ([, values, expected, slot]) => {
  expect(readingCallsNurse(slot, readingStep(LISPRO, values), values.status)).toBe(expected);
});

const OPEN_SCALE = {
  slidingScale: [
    { from: null, to: 150, dose: 0 },
    { from: 151, to: null, dose: 4 },
  ],
};
const holdIf = (side) => ({ holdIf: [{ measure: 'glucose', side, limit: 100 }] });

test.for([
  ['HI', 'callNurse', OPEN_SCALE],
  ['LO', 'callNurse', OPEN_SCALE],
  ['LO', 'heldByRule', holdIf('low')],
  ['HI', 'give', holdIf('low')],
  ['HI', 'heldByRule', holdIf('high')],
])('a meter that shows %s gives %s', ([glucose, outcome, version]) => {
  expect(readingStep(version, { glucose }).ruling.outcome).toBe(outcome);
});

test.for([
  [0, 'validation:positive'],
  [99.5, 'validation:wholeNumber'],
  [12_345, 'validation:outOfRange'],
])('a blood sugar of %s gets the message %s', ([glucose, message]) => {
  expect(readingIssues(readingStep(LISPRO, { glucose }), { glucose })).toMatchObject([{ message }]);
});

test.for([
  [30, 'now', false],
  [31, 'now', true],
  [31, null, true],
  [-31, 'now', true],
  [600, 'earlier', false],
])('a reading typed %i minutes ago, for a dose whose timing is %s, has expired: %s', ([minutes, timing, expected]) => {
  expect(hasExpired({ typedAt: 0, timing }, minutes * MINUTE)).toBe(expected);
});
