import { expect, test } from 'vitest';

import { dosage, dosageLines } from './dosage.js';

const dose = (code, value, unit) => ({ type: { coding: [{ code }] }, doseQuantity: { value, unit } });
const daily = { frequency: 1, period: 1, periodUnit: 'd' };
const rate = { type: { text: 'calculated' }, rateQuantity: { value: 50, unit: 'mL/h' } };

test.each([
  ['1 time every day; each time for 12 hours', { timing: { repeat: { ...daily, duration: 12, durationUnit: 'h' } } }],
  ['each time for 10 to 15 minutes', { timing: { repeat: { duration: 10, durationMax: 15, durationUnit: 'min' } } }],
  [
    'dose 1 g',
    { doseAndRate: [dose('calculated', 1000, 'mg'), dose('admin-amount', 2, 'tablet'), dose('ordered', 1, 'g')] },
  ],
  ['dose 2 puff', { doseAndRate: [dose('calculated', 2, 'puff'), dose('admin-amount', 2, 'puff')] }],
  [
    'dose 1000 mg calculated, also stated as 2 tablet admin-amount',
    { doseAndRate: [dose('calculated', 1000, 'mg'), dose('admin-amount', 2, 'tablet')] },
  ],
  ['dose 500 mL; rate 50 mL/h', { doseAndRate: [rate, dose('ordered', 500, 'mL')] }],
  ['in a lifetime at most 4 g', { maxDosePerLifetime: { value: 4, unit: 'g' } }],
])('%s', (words, step) => {
  expect(dosageLines([dosage.parse(step)])).toEqual([words]);
});
