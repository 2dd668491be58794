import { expect, test } from 'vitest';

import { daysFrom } from '../../../../domain/calendar/days.js';
import { gridSections } from '../../../../domain/medications/grid-sections.js';
import { withVersion } from '../../../../domain/orders/order-versions.js';
import { sampleOrder } from '../../../../tests/support/order-samples.js';
import { clockOf } from '../../reports/format.js';
import { orderGrids } from './order-grids.js';

const timezone = 'UTC';
const days = daysFrom('2026-06-01', '2026-06-30');
const taper = (lastDays) => ({
  dose: null,
  steps: [
    { days: 3, doseByTime: { '08:00': 40 } },
    { days: lastDays, doseByTime: { '08:00': 20 } },
  ],
});

test.for([
  ['a taper with a longer step', taper(3), taper(5), 'Jun 1'],
  ['an order with a new prescriber', {}, { prescriber: 'Dr. Osei' }, 'Jun 1'],
  ['an order with a new dose', {}, { dose: 20 }, 'Jun 5'],
])('the heading of %s says when that dosage began', ([, fields, changes, from]) => {
  const order = sampleOrder(fields);
  const orders = [{ ...order, versions: withVersion(order, changes, Date.UTC(2026, 5, 5, 12), timezone) }];
  const grids = orderGrids(gridSections({ days, rows: [] }, { orders, timezone }), {
    days,
    timezone,
    clock: clockOf(timezone),
  });

  expect(JSON.stringify(grids.at(-1))).toContain(`From ${from}, 2026`);
});
