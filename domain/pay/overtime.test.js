import fc from 'fast-check';
import chunk from 'lodash/chunk.js';
import sum from 'lodash/sum.js';
import sumBy from 'lodash/sumBy.js';
import { expect, test } from 'vitest';

import { addDays, daysFrom, MINUTE, startOfWeek } from '../calendar/days.js';
import { splitOvertime, thresholdsOn, withOvertimeRule, workWeeks } from './overtime.js';

test.for([
  ['five nine-hour days', [540, 540, 540, 540, 540, 0, 0], {}, { regular: 2400, overtime: 300, double: 0 }],
  [
    'four eleven-hour days, daily after nine',
    [660, 660, 660, 660, 0, 0, 0],
    { dailyAfter: 9 },
    { regular: 2160, overtime: 480, double: 0 },
  ],
  [
    'six ten-hour days count no hour twice',
    [600, 600, 600, 600, 600, 600, 0],
    { dailyAfter: 8 },
    { regular: 2400, overtime: 1200, double: 0 },
  ],
  [
    'one fourteen-hour day',
    [840, 0, 0, 0, 0, 0, 0],
    { dailyAfter: 8, doubleAfter: 12 },
    { regular: 480, overtime: 240, double: 120 },
  ],
  ['double time without daily overtime', [840, 0], { doubleAfter: 12 }, { regular: 720, overtime: 0, double: 120 }],
])('%s', ([, minutes, thresholds, expected]) => {
  expect(splitOvertime(minutes, thresholds)).toEqual(expected);
});

test('wherever two periods meet, together they count each week’s hours at each rate exactly once', () => {
  const worked = fc.array(fc.nat(1440), { minLength: 21, maxLength: 21 });
  const rule = fc.constantFrom({}, { dailyAfter: 9 }, { dailyAfter: 8, doubleAfter: 12 });

  fc.assert(
    fc.property(worked, rule, fc.integer({ min: 1, max: 7 }), fc.nat(19), (minutes, thresholds, weekStart, cut) => {
      const first = startOfWeek('2024-03-10', weekStart);
      const days = daysFrom(first, addDays(first, 20));
      const paid = Object.fromEntries(days.map((day, index) => [day, { ms: minutes[index] * MINUTE }]));
      const agency = { weekStart, overtimeRules: [{ from: first, ...thresholds }] };
      const weeks = [
        { from: first, to: days[cut] },
        { from: days[cut + 1], to: days.at(-1) },
      ].flatMap((period) => workWeeks(paid, period, agency));
      const whole = chunk(minutes, 7).map((week) => splitOvertime(week, thresholds));

      expect(sumBy(weeks, 'ms')).toBe(sum(minutes) * MINUTE);
      for (const rate of ['regular', 'overtime', 'double']) {
        expect(sumBy(weeks, rate)).toBe(sumBy(whole, rate) * MINUTE);
        expect(weeks.filter((week) => week[rate] < 0)).toEqual([]);
      }
    }),
    { seed: 40 },
  );
});

test('new thresholds hold from their work week, and leave earlier weeks as they were', () => {
  const set = (agency, rule) => ({
    ...agency,
    overtimeRules: withOvertimeRule(agency, { doubleAfter: null, ...rule }),
  });
  const dailyOn = (agency) =>
    ['2026-05-30', '2026-05-31', '2026-06-13', '2026-06-14'].map((day) => thresholdsOn(agency, day).dailyAfter);
  const changed = set(set({ weekStart: 7 }, { from: '2026-06-03', dailyAfter: 8 }), {
    from: '2026-06-17',
    dailyAfter: 9,
  });

  expect(dailyOn(changed)).toEqual([null, 8, 8, 9]);
  expect(dailyOn(set(changed, { from: '2026-06-01', dailyAfter: 12 }))).toEqual([null, 12, 12, 12]);
});
