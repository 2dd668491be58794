import fc from 'fast-check';
import chunk from 'lodash/chunk.js';
import sum from 'lodash/sum.js';
import sumBy from 'lodash/sumBy.js';
import zipObject from 'lodash/zipObject.js';
import { expect, test } from 'vitest';

import { addDays, DAY, daysFrom, HOUR, startOfWeek } from '../calendar/days.js';
import { workWeeks } from './overtime.js';

test('wherever two periods meet, together they count each week’s hours and overtime exactly once', () => {
  const worked = fc.array(fc.nat(DAY), { minLength: 21, maxLength: 21 });

  fc.assert(
    fc.property(worked, fc.integer({ min: 1, max: 7 }), fc.nat(19), (times, weekStart, cut) => {
      const first = startOfWeek('2024-03-10', weekStart);
      const days = daysFrom(first, addDays(first, 20));
      const weeks = [
        { from: first, to: days[cut] },
        { from: days[cut + 1], to: days.at(-1) },
      ].flatMap((period) => workWeeks(zipObject(days, times), period, weekStart));

      expect(sumBy(weeks, 'ms')).toBe(sum(times));
      expect(sumBy(weeks, 'overtime')).toBe(sumBy(chunk(times, 7), (week) => Math.max(0, sum(week) - 40 * HOUR)));
    }),
    { seed: 40 },
  );
});
