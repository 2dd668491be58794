import fc from 'fast-check';
import { expect, test } from 'vitest';

import { sampleOrder } from '../../tests/support/order-samples.js';
import { LISPRO, METOPROLOL } from '../../tests/support/reading-orders.js';
import { checklistLine } from '../medications/checklist.js';
import { doseFlags } from '../medications/dose-flags.js';
import { doseRecord } from '../medications/dose-record.js';
import { chartSlots } from '../medications/slot-status.js';
import { rulingOn, scaleFaults } from './reading-rules.js';

const DAY = '2026-06-02';
const AT = Date.parse(`${DAY}T08:00Z`);
const sugar = (glucose) => ({ readingType: 'glucose', glucose });
const pulse = (value) => ({ readingType: 'pulse', pulse: value });
const pressure = (systolic) => ({ readingType: 'bloodPressure', systolic, diastolic: 70 });

function charted(fields) {
  const order = sampleOrder(fields);
  const context = { order, orders: [order], entries: [], omissions: [], holds: [], timezone: 'UTC', complete: true };

  return { context, slot: chartSlots({ ...context, from: DAY, to: DAY })[0] };
}

function flagsOf(fields, given) {
  const { context, slot } = charted(fields);

  return doseFlags(doseRecord({ ...context, slot }, { status: 'given', givenAt: AT, ...given }), context);
}

test.for([
  [[pressure(100), pulse(60)], 'give'],
  [[pressure(99), pulse(60)], 'heldByRule'],
  [[pulse(59)], 'heldByRule'],
  [[pulse(72)], 'noReading'],
  [null, 'noReading'],
])('under two limits, %j means %s', ([readings, outcome]) => {
  expect(rulingOn(METOPROLOL, readings).outcome).toBe(outcome);
});

test.for([
  [69, 'callNurse', undefined],
  [70, 'notNeeded', undefined],
  [150, 'notNeeded', undefined],
  [151, 'give', 2],
  [200, 'give', 2],
  [201, 'give', 4],
  [301, 'callNurse', undefined],
])('on a sliding scale, %i means %s', ([level, outcome, dose]) => {
  const ruling = rulingOn(LISPRO, [sugar(level)]);

  expect([ruling.outcome, ruling.dose]).toEqual([outcome, dose]);
});

test('a scale without faults has exactly one row for each level between its ends', () => {
  const end = fc.option(fc.integer({ min: 1, max: 6 }));
  const scales = fc.array(fc.record({ from: end, to: end }), { minLength: 1, maxLength: 3 });

  fc.assert(
    fc.property(scales, (rows) => {
      fc.pre(scaleFaults(rows).length === 0);

      for (let level = rows[0].from ?? 0; level <= (rows.at(-1).to ?? 7); level += 1)
        expect(rows.filter(({ from, to }) => level >= (from ?? 0) && level <= (to ?? 7))).toHaveLength(1);
    }),
    { seed: 19, numRuns: 1000 },
  );
});

const SENNA = { prn: true, times: [], dose: 1, doseUpTo: 2, unit: 'tablet' };

test.for([
  ['the scale’s amount', LISPRO, { doseGiven: 4, readingsTaken: [sugar(250)] }, []],
  ['another row’s amount', LISPRO, { doseGiven: 2, readingsTaken: [sugar(250)] }, ['doseDiffers']],
  ['insulin that was not needed', LISPRO, { doseGiven: 2, readingsTaken: [sugar(90)] }, ['givenAgainstReading']],
  ['insulin with no reading', LISPRO, { doseGiven: 2 }, ['noReading']],
  ['a drug that was to be held', METOPROLOL, { readingsTaken: [pulse(50)] }, ['givenAgainstReading']],
  ['the top of a range', SENNA, { doseGiven: 2 }, []],
  ['more than a range', SENNA, { doseGiven: 3 }, ['doseDiffers']],
  ['less than a range', SENNA, { doseGiven: 0.5 }, ['doseDiffers']],
  [
    'a scale’s amount over the day’s maximum',
    { ...LISPRO, prn: true, times: [], maxPerDay: 3 },
    { doseGiven: 4, readingsTaken: [sugar(250)] },
    ['overMaximum'],
  ],
])('giving %s', ([, fields, given, flags]) => {
  expect(flagsOf(fields, given)).toEqual(flags);
});

test.for([
  [{}, true],
  [METOPROLOL, false],
  [{ ...LISPRO, siteKind: null }, false],
  [{ siteKind: 'patch' }, false],
])('the checklist ticks only a dose that needs no reading or site: %#', ([fields, canTick]) => {
  const { context, slot } = charted(fields);

  expect(checklistLine(slot, { context, listed: [slot], ticks: [], now: AT })).toMatchObject({ canTick, concerns: [] });
});
