import { expect, test } from 'vitest';

import { instantOf } from '../calendar/days.js';
import { hasComingShift } from './coming-shifts.js';

const timezone = 'America/New_York';
const MONDAY = '2027-01-11';
const now = instantOf(MONDAY, '14:00', timezone);
const pattern = (more) => ({
  ...{ id: 'pattern', createdAt: 0, workerId: 'maria', locationId: 'home' },
  ...{ startDate: MONDAY, weekdays: [1], start: '09:00', end: '13:00' },
  ...more,
});
const change = (terms) => ({
  ...{ id: 'change', createdAt: 1, patternId: 'pattern', startDate: MONDAY, changed: Object.keys(terms) },
  ...terms,
});

test.each([
  ['her weekly shift', [pattern()], { workerId: 'maria' }, true],
  ['a shift under way', [pattern({ endDate: MONDAY, end: '15:00' })], { workerId: 'maria' }, true],
  ['a shift that has ended', [pattern({ endDate: MONDAY })], { workerId: 'maria' }, false],
  ['cancelled shifts', [pattern(), change({ cancelled: true })], { workerId: 'maria' }, false],
  ['shifts taken from her', [pattern(), change({ workerId: 'ana' })], { workerId: 'maria' }, false],
  ['shifts given to her', [pattern(), change({ workerId: 'ana' })], { workerId: 'ana' }, true],
  ["a client's own shift at a location", [pattern()], { locationId: 'home', placeId: null }, true],
  ["her house's shift there", [pattern({ placeId: 'home' })], { locationId: 'home', placeId: null }, false],
])('%s', (_, plans, terms, isComing) => {
  expect(hasComingShift(plans, terms, { now, timezone })).toBe(isComing);
});
