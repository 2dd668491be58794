import { expect, test } from 'vitest';

import { HOUR } from '../calendar/days.js';
import { isTooOldToSave } from './punches.js';

test.for([
  ['in', 8, false],
  ['in', 24, true],
  ['out', 24, false],
])('a failed clock-%s, %i hours on, is too old to save: %s', ([side, hours, tooOld]) => {
  expect(isTooOldToSave({ side, at: 0 }, hours * HOUR)).toBe(tooOld);
});
