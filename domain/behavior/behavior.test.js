import { expect, test } from 'vitest';

import { instantOf } from '../calendar/days.js';
import { usualSpelling } from '../typing/names-in-use.js';
import { behaviorSummary } from './behavior.js';

const ZONE = 'America/Denver';
const incident = (type, day, time) => ({
  type,
  startAt: instantOf(day, time, ZONE),
  createdAt: instantOf(day, time, ZONE),
});

test('incidents are counted by folded type, time of day and week in the agency’s zone', () => {
  const summary = behaviorSummary(
    [
      incident('elopement ', '2027-03-31', '23:30'),
      incident('Elopement', '2027-03-24', '06:00'),
      incident('Yelling', '2027-03-02', '05:59'),
      incident('Yelling', '2027-03-01', '12:00'),
    ],
    '2027-03-31',
    ZONE,
  );

  expect(summary.byType).toEqual([
    { name: 'Elopement', count: 2 },
    { name: 'Yelling', count: 1 },
  ]);
  expect(summary.byTime.map(({ count }) => count)).toEqual([1, 1, 0, 1]);
  expect(summary.byWeek.map(({ count }) => count)).toEqual([2, 0, 0, 1, 1]);
  expect(usualSpelling(' ELOPEMENT', summary.byType)).toBe('Elopement');
});
