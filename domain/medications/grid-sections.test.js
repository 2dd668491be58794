import { expect, test } from 'vitest';

import { withStop, withVersion } from '../orders/order-versions.js';
import { gridSections } from './grid-sections.js';
import { monthGrid } from './month-grid.js';

const FIELDS = { dose: 50, unit: 'mg', route: 'oral', times: ['08:00'], prn: false, startDate: '2026-01-01' };
const [IN_MAY, IN_JUNE] = ['2026-05-12T13:00Z', '2026-06-12T13:00Z'].map(Date.parse);

function orderOf(drugName, fields, revise = ({ versions }) => versions) {
  const versions = withVersion(null, { ...FIELDS, drugName, ...fields }, 0);

  return { id: drugName, clientId: 'c', versions: revise({ versions }) };
}

test('every order in force in the month has a section, which says when it was changed or stopped', () => {
  const orders = [
    orderOf('Epinephrine', { prn: true, dose: 0.3 }),
    orderOf('Simvastatin', {}, (order) => withStop(order, IN_JUNE)),
    orderOf('Sertraline', {}, (order) => withVersion(order, { dose: 100 }, IN_JUNE, 'UTC')),
    orderOf('Amoxicillin', {}, (order) => withStop(order, IN_MAY)),
  ];
  const records = { orders, entries: [], omissions: [], holds: [], timezone: 'UTC' };
  const sections = gridSections(monthGrid({ ...records, month: '2026-06', now: IN_JUNE }), records);

  expect(sections.map(({ version, ending, rows }) => [version.drugName, version.dose, ending, rows[0].time])).toEqual([
    ['Sertraline', 50, { kind: 'changed', at: IN_JUNE }, '08:00'],
    ['Sertraline', 100, null, '08:00'],
    ['Simvastatin', 50, { kind: 'stopped', at: IN_JUNE }, '08:00'],
    ['Epinephrine', 0.3, null, null],
  ]);
});

test('a step that ended before its taper was moved is headed by the times that it was given at', () => {
  const taperAt = (time) => ({
    times: [time],
    steps: [40, 20].map((dose) => ({ days: 2, doseByTime: { [time]: dose } })),
  });
  const fields = { dose: null, startDate: '2026-06-10', endDate: '2026-06-13', ...taperAt('23:00') };
  const orders = [orderOf('Prednisone', fields, (order) => withVersion(order, taperAt('01:00'), IN_JUNE, 'UTC'))];
  const records = { orders, entries: [], omissions: [], holds: [], timezone: 'UTC' };
  const sections = gridSections(monthGrid({ ...records, month: '2026-06', now: IN_JUNE }), records);

  expect(sections.map(({ version, rows }) => [version.dose, version.times, rows[0].time])).toEqual([
    [40, ['23:00'], '23:00'],
    [20, ['01:00'], '01:00'],
  ]);
});
