import { expect, test } from 'vitest';

import { groupShifts, OPEN_SHIFTS } from '#domain/shifts/week.js';

import { placeAfter, placeWithin, takesShiftOf, weekRows } from './week-rows.js';

const days = ['2026-03-02', '2026-03-03'];
const shift = (id, day, workerId, clientId = 'eve') => ({
  id,
  day: days[day],
  workerId,
  clientId,
  startAt: 0,
  endAt: 5,
});
const shifts = [shift('a', 0, 'bea'), shift('b', 0, 'bea', 'sam'), shift('c', 1, 'zoe')];
const people = (...ids) => ids.map((id) => ({ id, name: id }));
const rowsBy = (by, others) =>
  weekRows(
    groupShifts(shifts, by, (one) => one[`${by}Id`]),
    others,
    { by, days },
  );
const byWorker = rowsBy('worker', people('zoe', 'kim', OPEN_SHIFTS));
const place = (row, day, index) => ({ row, day, index });

test('a worker without shifts has a row, and the open shifts have the first', () => {
  expect(byWorker.map(({ workerId, ms, cells }) => [workerId, ms, cells.map(({ length }) => length)])).toEqual([
    [null, 0, [0, 0]],
    ['bea', 10, [2, 0]],
    ['kim', 0, [0, 0]],
    ['zoe', 5, [0, 1]],
  ]);
});

test.each([
  ['ArrowDown', place(1, 0, 0), place(1, 0, 1)],
  ['ArrowDown', place(1, 0, 1), place(2, 0, 0)],
  ['ArrowUp', place(2, 0, 0), place(1, 0, 1)],
  ['ArrowRight', place(1, 0, 1), place(1, 1, 0)],
  ['ArrowRight', place(1, 1, 0), place(1, 1, 0)],
  ['ArrowUp', place(0, 0, 0), place(0, 0, 0)],
  ['a', place(0, 0, 0), undefined],
])('%s leads from %j to %j', (key, from, to) => {
  expect(placeAfter(key, from, byWorker)).toEqual(to);
});

test('a shift that is being moved goes a whole cell at a time', () => {
  expect(placeAfter('ArrowDown', place(1, 0, 0), byWorker, { wholeCells: true })).toEqual(place(2, 0, 0));
});

test('a place that has gone gives way to the nearest', () => {
  expect(placeWithin(byWorker, place(9, 1, 3))).toEqual(place(3, 1, 0));
});

test('a shift can go to another worker, but not to another client', () => {
  expect(byWorker.map((row) => takesShiftOf(row, 'bea'))).toEqual([true, true, true, true]);
  expect(rowsBy('client', people('tom')).map((row) => takesShiftOf(row, 'sam'))).toEqual([false, true, false]);
});
