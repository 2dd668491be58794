import { expect, test } from 'vitest';

import { DAY, HOUR } from '../calendar/days.js';
import { unlikelyDates } from './incident-dates.js';

const NOW = Date.UTC(2026, 5, 9);
const lasting = (ms, ago) => ({ startAt: NOW - ago, endAt: NOW - ago + ms });

test.for([
  ['an hour yesterday', lasting(HOUR, DAY), null, null],
  ['200 hours', lasting(200 * HOUR, 200 * HOUR), null, 'veryLong'],
  ['AM typed for PM', lasting(12 * HOUR, 12 * HOUR), null, 'veryLong'],
  ["last year's date", lasting(HOUR, 365 * DAY), null, 'longAgo'],
  ['an old incident whose times are not changed', lasting(9 * HOUR, 365 * DAY), lasting(9 * HOUR, 365 * DAY), null],
])('%s', ([, times, original, doubt]) => {
  expect(unlikelyDates(times, original, NOW)).toBe(doubt);
});
