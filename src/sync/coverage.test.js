import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays, daysFrom, FIRST_DAY } from '#domain/calendar/days.js';

import { gapsOf, trimCoverage, withCovered } from './coverage.js';
import { AGENCY } from './parties.js';

const CAREGIVER = { supervisor: false, clientIds: ['ann', 'bob'] };
const SUPERVISOR = { supervisor: true, clientIds: ['ann'] };
const JUNE = { from: '2026-06-01', to: '2026-06-30' };

const covering = (parties, periods) =>
  periods.reduce((coverage, period) => withCovered(coverage, { entity: 'medAdmins', parties, ...period }), {});
const gaps = (scope, coverage, query) => gapsOf({ scope, coverage }, 'me', 'medAdmins', query);

test('the gaps are exactly the days asked for that no download has covered', () => {
  const period = fc
    .tuple(fc.nat(40), fc.nat(10))
    .map(([start, length]) => ({ from: addDays(JUNE.from, start), to: addDays(JUNE.from, start + length) }));
  const daysOf = ({ from, to }) => daysFrom(from, to);

  fc.assert(
    fc.property(fc.array(period), period, (downloads, asked) => {
      const had = downloads.flatMap(daysOf);
      const found = gaps(CAREGIVER, covering(['ann'], downloads), { clientId: 'ann', ...asked });

      expect(found.flatMap(daysOf)).toEqual(daysOf(asked).filter((day) => !had.includes(day)));
    }),
    { seed: 1 },
  );
});

test("a query for no client in particular needs each of a caregiver's clients, and a supervisor's whole agency", () => {
  expect(gaps(CAREGIVER, covering(['ann'], [JUNE]), JUNE)).toMatchObject([{ party: 'bob', ...JUNE }]);
  expect(gaps(SUPERVISOR, covering(['ann'], [JUNE]), JUNE)).toMatchObject([{ party: AGENCY, ...JUNE }]);
});

test("the agency's days count for each client, but not for her latest doses", () => {
  expect(gaps(SUPERVISOR, covering([AGENCY], [JUNE]), { clientId: 'bob', ...JUNE })).toEqual([]);
  expect(gaps(SUPERVISOR, covering([AGENCY], [JUNE]), { clientId: 'bob', current: true })).toHaveLength(1);
});

test('a period that ends before it begins lacks nothing', () => {
  expect(gaps(CAREGIVER, {}, { from: JUNE.to, to: JUNE.from })).toEqual([]);
});

test('days that the agency gives up stay whole for a followed client only if they were', () => {
  const { coverage, lost } = trimCoverage(covering([AGENCY], [JUNE]), {
    firstDayOf: () => (party) => (party === 'ann' ? FIRST_DAY : '2026-06-03'),
    heirsOf: () => ['ann'],
  });
  const asked = { from: '2026-05-30', to: JUNE.to };

  expect(lost).toEqual({ medAdmins: ['2026-06-01', '2026-06-02'] });
  expect(gaps(SUPERVISOR, coverage, asked)).toMatchObject([{ from: '2026-05-30', to: '2026-06-02' }]);
  expect(gaps(SUPERVISOR, coverage, { ...asked, clientId: 'ann' })).toMatchObject([
    { from: '2026-05-30', to: '2026-05-31' },
  ]);
});

test("a caregiver's query for no client needs every client's doses, and the notes of those whom she follows", () => {
  const scope = { supervisor: false, clientIds: ['ann'], assignedIds: ['ann', 'bob'] };
  const partiesFor = (entity, query) => gapsOf({ scope, coverage: {} }, 'me', entity, query).map(({ party }) => party);

  expect(partiesFor('medAdmins', JUNE)).toEqual(['ann', 'bob']);
  expect(partiesFor('medAdmins', { ...JUNE, followed: true })).toEqual(['ann']);
  expect(partiesFor('notes', JUNE)).toEqual(['ann']);
  expect(partiesFor('notes', { ...JUNE, clientIds: ['bob'] })).toEqual(['bob']);
});
