import { describe, expect, test } from 'vitest';

import { maxUnits } from '../authorizations/units.js';
import { MINUTE } from '../calendar/days.js';
import { isBilledWithOthers, isOutsideWaiver, unitAllowance, visitUnits, waiverNoteFlags } from './waiver-units.js';

const visitOf = (minutes, more) => ({
  id: 'v',
  day: '2026-03-10',
  status: 'closed',
  inAt: 0,
  outAt: minutes * MINUTE,
  ...more,
});
const noteOf = (id, units, more) => ({ id, visitId: 'v', units, createdAt: id.charCodeAt(0), ...more });

test.each([
  [0, 0, 0, 0],
  [1, 1, 0, 0],
  [7, 1, 0, 0],
  [8, 1, 1, 0],
  [15, 1, 1, 1],
  [16, 2, 1, 1],
  [22, 2, 1, 1],
  [23, 2, 2, 1],
  [479, 32, 32, 31],
])('%i minutes are %i started, %i eight-minute and %i completed units', (minutes, ...expected) => {
  expect(['started', 'eight-minute', 'completed'].map((rounding) => maxUnits(minutes, rounding))).toEqual(expected);
  expect(maxUnits(minutes)).toBe(expected[0]);
});

test.each([
  ['stray seconds start no unit', visitOf(60.9), 4],
  ['the first minute starts one', visitOf(0.2), 1],
  ['a correction counts', visitOf(60, { correctedOutAt: 20 * MINUTE }), 2],
  ['an open visit has its length so far', visitOf(0, { status: 'open', outAt: null }), 7],
  ['a visit without an end has none', visitOf(0, { outAt: null }), 0],
  ['a clock set back gives none', visitOf(-30), 0],
  ['a removed visit has none', visitOf(60, { deleted: true }), 0],
])('%s', (name, visit, units) => {
  expect(visitUnits(visit, undefined, 100 * MINUTE)).toBe(units);
});

test("a note may use what the visit's other notes leave", () => {
  const notes = [noteOf('a', 1), noteOf('b', 2), noteOf('c', 4, { visitId: 'w' }), noteOf('d', 4, { deleted: true })];

  expect(unitAllowance({ visit: visitOf(60), notes })).toEqual({ most: 4, used: 3, left: 1 });
  expect(unitAllowance({ visit: visitOf(60), notes, noteId: 'b' }).left).toBe(3);
  expect(unitAllowance({ visit: visitOf(29), notes, program: { rounding: 'completed' } }).left).toBe(0);
});

describe('flags', () => {
  const notes = [noteOf('b', 2), noteOf('a', 2)];
  const flagsOn = (visit, client = {}) => notes.map((note) => waiverNoteFlags(note, { visit, client, notes }));

  test('only the notes past the limit are over it', () => {
    expect(flagsOn(visitOf(60))).toEqual([[], []]);
    expect(flagsOn(visitOf(40))).toEqual([['overUnits'], []]);
  });

  test('an open visit is not judged unless it is removed', () => {
    const open = visitOf(0, { status: 'open', outAt: null });

    expect(flagsOn(open)).toEqual([[], []]);
    expect(flagsOn({ ...open, deleted: true })).toEqual([['visitRemoved'], ['visitRemoved']]);
  });

  test("a waiver's first and last days are inside it", () => {
    const client = { waiverStart: '2026-03-11', waiverEnd: '2026-03-12' };

    expect([10, 11, 12, 13].map((day) => isOutsideWaiver(client, `2026-03-${day}`))).toEqual([
      true,
      false,
      false,
      true,
    ]);
    expect(flagsOn(visitOf(60), client)).toEqual([['outsideWaiver'], ['outsideWaiver']]);
  });
});

test("a visit's notes under services with different units share its time", () => {
  const program = { serviceRules: [{ code: 'S5130', unitLength: 'hour', roundedPer: 'visit' }] };
  const visit = visitOf(180, { serviceCode: 'T1019' });
  const notes = [noteOf('a', 1, { serviceCode: 'S5130' }), noteOf('b', 2, { serviceCode: 'T1019' })];

  expect(unitAllowance({ visit, program, notes })).toEqual({ most: 12, used: 6, left: 6 });
  expect(unitAllowance({ visit, program, notes, serviceCode: 'S5130' })).toEqual({ most: 3, used: 2, left: 1 });
});

test.each([
  ["a daily service's second visit", 'day', visitOf(60, { minutesBefore: 30 }), true],
  ["a visit within a colleague's", 'hour', visitOf(60, { billedElsewhere: [{ from: 0, to: 90 * MINUTE }] }), true],
  ["a daily service's first visit", 'day', visitOf(60), false],
  ['a visit without an end', 'day', visitOf(0, { outAt: null, minutesBefore: 30 }), false],
])('whether other visits bill all of its units: %s', (name, unitLength, visit, expected) => {
  const program = { serviceRules: [{ code: 'T1020', unitLength, roundedPer: 'visit' }] };

  expect(isBilledWithOthers({ ...visit, serviceCode: 'T1020' }, program)).toBe(expected);
});
