import { expect, test } from 'vitest';

import { MINUTE } from '../calendar/days.js';
import { isCharted } from './events.js';

test.for([
  [{ at: -15 * MINUTE }, true],
  [{ at: 16 * MINUTE }, false],
  [{ voided: true }, false],
  [{ readingType: 'pulse' }, false],
])('whether a reading with %o puts a reported seizure on the chart: %s', ([fields, expected]) => {
  expect(isCharted({ at: 0 }, [{ readingType: 'seizure', at: 0, ...fields }])).toBe(expected);
});
