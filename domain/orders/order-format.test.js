import { expect, test } from 'vitest';

import { FORMAT } from '../versions/format.js';
import { FORMAT_BY_FIELD, formatOfOrder, mustUpdateToChart } from './order-format.js';
import { versionSchema } from './schemas.js';

const orderWith = (fields) => ({ versions: [{ times: ['08:00'], ...fields }, { times: ['09:00'] }] });

test("every field of a version has a format, and none is above this release's", () => {
  expect([...FORMAT_BY_FIELD.keys()].sort()).toEqual(Object.keys(versionSchema.shape).sort());
  expect(Math.max(...FORMAT_BY_FIELD.values())).toBeLessThanOrEqual(FORMAT);
});

test.for([
  [{}, 1],
  [{ givenBy: null, unheardOf: null }, 1],
  [{ givenBy: { '08:00': 'family' } }, 2],
  [{ givenBy: { '08:00': 'unheardOf' } }, FORMAT + 1],
  [{ unheardOf: 15 }, FORMAT + 1],
])('an order that has had %o needs format %i', ([fields, format]) => {
  expect(formatOfOrder(orderWith(fields))).toBe(format);
  expect(mustUpdateToChart({}, [orderWith(fields)])).toBe(format > FORMAT);
});

test('the agency alone can stop charting', () => {
  expect([FORMAT, FORMAT + 1].map((oldestFormat) => mustUpdateToChart({ oldestFormat }, []))).toEqual([false, true]);
});
