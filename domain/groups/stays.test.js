import { expect, test } from 'vitest';

import { HOUR, MINUTE } from '../calendar/days.js';
import { afterLeaving, afterReturning, areInOrder, WHOLE_VISIT } from './stays.js';

const LEFT = afterLeaving(WHOLE_VISIT, HOUR);

test('leaving and returning make two stays', () => {
  expect(afterReturning(LEFT, 2 * HOUR)).toEqual([
    { from: null, to: HOUR },
    { from: 2 * HOUR, to: null },
  ]);
});

test('returning within a minute takes back the leaving', () => {
  expect(afterReturning(LEFT, HOUR + MINUTE / 2)).toEqual(WHOLE_VISIT);
});

test('a clock that was set back never puts stays out of order', () => {
  const marked = [afterReturning(LEFT, 0), afterLeaving(afterReturning(LEFT, 2 * HOUR), 0)];

  expect(marked).toEqual([WHOLE_VISIT, LEFT]);
  expect(marked.every(areInOrder)).toBe(true);
});
