import { expect, test } from 'vitest';

import { HOUR, MINUTE } from '../calendar/days.js';
import { dayBoard } from './day-board.js';

const midnight = Date.UTC(2026, 2, 3);
const at = (hours) => midnight + hours * HOUR;
const shift = (from, to, more) => ({
  id: 'shift',
  startAt: at(from),
  endAt: at(to),
  workerId: 'w',
  clientId: 'c',
  ...more,
});
const visit = (from, to, more) => ({
  ...{ id: 'visit', userId: 'w', clientId: 'c', locationId: 'l', inAt: at(from) },
  ...(to == null ? { status: 'open' } : { status: 'closed', outAt: at(to) }),
  ...more,
});
const alert = (more) => ({ entity: 'shiftPlans', record: { id: 'shift' }, flags: ['noClockIn'], ...more });
const board = ({ shifts = [], visits = [], alerts = [] }, now = at(10)) =>
  dayBoard({ shifts, visits, alerts, locations: new Map() }, { now, midnight }).map(
    ({ id, state }) => `${id} ${state}`,
  );

test('a shift is late from fifteen minutes after its start', () => {
  const shifts = [shift(9, 13)];

  expect(board({ shifts }, at(9) + 15 * MINUTE - 1)).toEqual(['shift later']);
  expect(board({ shifts }, at(9) + 15 * MINUTE)).toEqual(['shift late']);
});

test.each([
  ['without a worker', { shifts: [shift(9, 13, { workerId: null })] }, ['shift open']],
  ['that ended without a worker', { shifts: [shift(6, 8, { workerId: null })] }, ['shift late']],
  ['with a clock-in', { shifts: [shift(9, 13)], visits: [visit(9.5)], alerts: [alert()] }, ['shift underWay']],
  ['that a colleague took', { shifts: [shift(9, 13)], visits: [visit(9, null, { userId: 'x' })] }, ['shift underWay']],
  ['with a second clock-in', { shifts: [shift(8, 13)], visits: [visit(9), visit(8, 8.5)] }, ['shift underWay']],
  ['with a clock-out', { shifts: [shift(6, 9)], visits: [visit(6, 9)] }, ['shift done']],
  ['whose visit was removed', { shifts: [shift(6, 9)], visits: [visit(6, 9, { deleted: true })] }, ['shift late']],
  ['closed as missed', { shifts: [shift(6, 9)], alerts: [alert({ missed: true })] }, ['shift missed']],
  ['whose client is away', { shifts: [shift(6, 9)], alerts: [alert({ flags: ['clientAway'] })] }, ['shift clientAway']],
  ['that was cancelled', { shifts: [shift(9, 13, { cancelled: true })] }, []],
  ['of last night', { shifts: [shift(-2, 6)], visits: [visit(-2, 6)] }, ['shift done']],
  ['of yesterday', { shifts: [shift(-8, -4)], visits: [visit(-8, -4)] }, []],
  ['of yesterday with no clock-out', { shifts: [shift(-8, -4)], visits: [visit(-8)] }, ['shift underWay']],
])('a shift %s', (name, records, rows) => {
  expect(board(records)).toEqual(rows);
});

test('a visit that nobody planned is listed too, below what needs a supervisor', () => {
  const shifts = [shift(14, 16), shift(9, 13, { id: 'other', clientId: 'd' })];

  expect(board({ shifts, visits: [visit(7), visit(-9, -7, { id: 'old' })] })).toEqual([
    'other late',
    'visit underWay',
    'shift later',
  ]);
});

test('a client who is still waiting comes before a late shift that is over', () => {
  expect(board({ shifts: [shift(6, 8, { id: 'over' }), shift(9, 13)] })).toEqual(['shift late', 'over late']);
});
