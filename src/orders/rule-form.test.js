import { expect, test } from 'vitest';

import { instructionsOf } from '#domain/orders/instructions.js';
import { sampleOrder } from '#tests/support/order-samples.js';
import { LISPRO, METOPROLOL, NITROGLYCERIN_PATCH } from '#tests/support/reading-orders.js';

import { orderChanges, orderFormSchema, orderValues } from './order-form.js';

const NOW = Date.UTC(2026, 5, 2, 12);
const SENNA = { prn: true, times: [], dose: 1, doseUpTo: 2, unit: 'tablet' };
const schema = orderFormSchema({ now: () => NOW });
const entered = (order, typed) => ({ ...orderValues(order, NOW, 'UTC'), ...typed });
const saved = (order, typed) => orderChanges(order, schema.parse(entered(order, typed)), NOW, 'UTC');
const rows = (...ends) => ({ scaleRows: ends.map(([from, to, dose = 2]) => ({ from, to, dose, callsNurse: false })) });
const limit = (measure, side, value) => ({ measure, side, limit: value });

test.for([METOPROLOL, LISPRO, NITROGLYCERIN_PATCH, SENNA])(
  'an order keeps its rules through the editor: %#',
  (fields) => {
    const order = saved(sampleOrder(fields), { purpose: 'As before' });

    expect(order.versions.at(-1)).toMatchObject(fields);
    expect(saved(order, {}).versions).toBe(order.versions);
  },
);

test.for([
  [LISPRO, rows([null, 150], [152, 200]), 'scaleRows.1.from dosing:errors.scale.gap'],
  [LISPRO, rows([null, 150], [150, 200]), 'scaleRows.1.from dosing:errors.scale.overlap'],
  [LISPRO, rows([100, null], [151, 200]), 'scaleRows.0.to dosing:errors.scale.open'],
  [LISPRO, rows([200, 150]), 'scaleRows.0.to dosing:errors.scale.backward'],
  [LISPRO, rows([8.5, 150]), 'scaleRows.0.from validation:wholeNumber'],
  [LISPRO, rows([100, 150, null]), 'scaleRows.0.dose validation:required'],
  [METOPROLOL, { holdIf: [limit('temperature', 'high', 38)] }, 'holdIf.0.limit dosing:errors.unlikelyLimit'],
  [
    METOPROLOL,
    { holdIf: [limit('pulse', 'low', 110), limit('pulse', 'high', 60)] },
    'holdIf.1.limit dosing:errors.crossedLimits',
  ],
  [SENNA, { doseUpTo: 1 }, 'doseUpTo dosing:errors.upTo'],
  [SENNA, { maxPerDay: 1.5 }, 'maxPerDay orders:editor.errors.maximum'],
  [NITROGLYCERIN_PATCH, { removeAfterHours: 169 }, 'removeAfterHours dosing:errors.patchHours'],
])('the editor names the mistake: %#', ([fields, typed, expected]) => {
  const { issues } = schema.safeParse(entered(sampleOrder(fields), typed)).error;

  expect(issues.map(({ path, message }) => `${path.join('.')} ${message}`)).toEqual([expected]);
});

test('the instructions warn a 1.0.0 phone for as long as the order needs a reading', () => {
  const held = saved(sampleOrder(METOPROLOL), { instructions: 'With food.' });

  expect(held.versions.at(-1).instructions).toMatch(/^STOP: .*\nWith food\.$/);
  expect(instructionsOf(held.versions.at(-1))).toBe('With food.');
  expect(saved(held, { holdIf: [] }).versions.at(-1)).toMatchObject({ holdIf: null, instructions: 'With food.' });
});

test('a fixed amount that becomes a scale is not kept', () => {
  const { versions } = saved(sampleOrder({ dose: 10 }), { usesScale: true, ...rows([151, 200]) });

  expect(versions.at(-1)).toMatchObject({ dose: null, slidingScale: [{ from: 151, to: 200, dose: 2 }] });
});
