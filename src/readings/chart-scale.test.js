import { expect, test } from 'vitest';

import { scaleMarks } from './chart-scale.js';

test.for([
  { values: [72], marks: '71 72 73' },
  { values: [98.4, 100.9], marks: '98 99 100 101' },
  { values: [72, 172], marks: '60 80 100 120 140 160 180' },
  { values: [1, 9999], marks: '0 2000 4000 6000 8000 10000' },
])('the scale for $values is $marks', ({ values, marks }) => {
  expect(scaleMarks(values).join(' ')).toBe(marks);
});
