import { expect, test } from 'vitest';

import { openPeriod, unclosedPeriods } from './pay-periods.js';

const spell = ({ from, to }) => `${from.slice(5)} ${to.slice(5)}`;

test.for([
  ['week', '2028-02-16', ['02-16 02-22', '02-23 02-29', '03-01 03-07']],
  ['twoWeeks', '2028-02-06', ['02-06 02-19', '02-20 03-04']],
  ['halfMonth', '2028-02-01', ['02-01 02-15', '02-16 02-29', '03-01 03-15']],
  ['halfMonth', '2028-01-21', ['01-21 02-05', '02-06 02-20', '02-21 03-05']],
  ['halfMonth', '2028-01-30', ['01-30 02-14', '02-15 02-28', '02-29 03-14']],
  ['month', '2028-01-01', ['01-01 01-31', '02-01 02-29', '03-01 03-31']],
  ['month', '2027-12-31', ['12-31 01-30', '01-31 02-28', '02-29 03-30']],
])('every %s from %s', ([every, from, expected]) => {
  expect(unclosedPeriods({ payroll: { every, from } }, '2028-03-01').map(spell)).toEqual(expected);
});

test.for([
  ['halfMonth', '2028-03-01', '02-20 02-29'],
  ['twoWeeks', '2028-06-04', '02-20 02-26'],
  ['week', '2020-01-06', '02-20 02-20'],
])('a change to every %s from %s leaves no gap or overlap', ([every, from, expected]) => {
  expect(spell(openPeriod({ payroll: { every, from }, lastPayClose: { to: '2028-02-19' } }))).toBe(expected);
});

test('an agency has no period before it sets them up, or before the first begins', () => {
  expect(unclosedPeriods({}, '2028-03-01')).toEqual([]);
  expect(unclosedPeriods({ payroll: { every: 'week', from: '2028-03-02' } }, '2028-03-01')).toEqual([]);
});
