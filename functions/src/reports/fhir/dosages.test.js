import { expect, test } from 'vitest';

import { withVersion } from '../../../../domain/orders/order-versions.js';
import { NO_REPEAT } from '../../../../domain/orders/schedule-days.js';
import { sampleOrder } from '../../../../tests/support/order-samples.js';
import { fhirWriter } from './bundle.js';
import { orderResources } from './medications.js';

const dosage = (value, repeat, more) => ({ doseAndRate: [{ doseQuantity: { value } }], timing: { repeat }, ...more });
const step = (days, amount) => ({ days, doseByTime: { '08:00': amount } });

test.for([
  [
    'a taper',
    { dose: null, steps: [step(2, 40), step(3, 20)], endDate: '2026-06-05' },
    [
      dosage(40, { boundsPeriod: { start: '2026-06-01', end: '2026-06-02' } }, { sequence: 1 }),
      dosage(20, { boundsPeriod: { start: '2026-06-03', end: '2026-06-05' } }, { sequence: 2 }),
    ],
  ],
  [
    'an amount by weekday',
    { dose: null, weekdays: [1, 2, 7], doseByWeekday: { 1: 5, 2: 2.5, 7: 5 } },
    [dosage(5, { dayOfWeek: ['mon', 'sun'] }, { sequence: 1 }), dosage(2.5, { dayOfWeek: ['tue'] }, { sequence: 1 })],
  ],
  [
    'an amount by time',
    { dose: null, times: ['08:00', '20:00'], doseByTime: { '08:00': 1, '20:00': 2 } },
    [dosage(1, { timeOfDay: ['08:00:00'] }), dosage(2, { timeOfDay: ['20:00:00'] })],
  ],
  [
    'a dose every three months',
    { monthDay: 15, everyMonths: 3, everyDays: NO_REPEAT },
    [
      dosage(
        10,
        { period: 3, periodUnit: 'mo', boundsPeriod: { start: '2026-06-15' } },
        { text: '10 mg, oral, every 3 months on day 15 at 8:00 AM' },
      ),
    ],
  ],
  ['a single dose', { endDate: '2026-06-01' }, [dosage(10, { count: 1 })]],
])('%s is exported with each amount and its timing', ([, fields, expected]) => {
  const writer = fhirWriter({ id: 'a', timezone: 'UTC' }, { id: 'c' });
  const [request] = orderResources({ orders: [sampleOrder(fields)], holds: [] }, { now: 0, timezone: 'UTC' }, writer);

  expect(request.dosageInstruction).toMatchObject(expected);
});

test('a taper that is changed midway does not order its finished steps again', () => {
  const writer = fhirWriter({ id: 'a', timezone: 'UTC' }, { id: 'c' });
  const taper = sampleOrder({ dose: null, steps: [step(2, 40), step(null, 20)] });
  const now = Date.parse('2026-06-04');
  const versions = withVersion(taper, { steps: [step(2, 40), step(null, 15)] }, now, 'UTC');
  const [, changed] = orderResources({ orders: [{ ...taper, versions }], holds: [] }, { now, timezone: 'UTC' }, writer);

  expect(changed.dosageInstruction).toMatchObject([dosage(15, { boundsPeriod: { start: '2026-06-04' } })]);
});
