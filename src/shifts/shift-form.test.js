import { expect, test } from 'vitest';

import { instantOf } from '#domain/calendar/days.js';
import { shiftOn } from '#domain/shifts/shifts.js';

import { firstShiftOf, newShiftValues, patternFromForm, plansToSave, shiftValues } from './shift-form.js';

const timezone = 'America/Chicago';
const MONDAY = '2027-01-11';
const CHOICE = { clientId: 'eleanor', programId: 'north', locationId: 'room', serviceCode: 'T1019' };
const TERMS = { id: 'weekly', ...CHOICE, startDate: '2027-01-04', weekdays: [1, 3], start: '09:00', end: '13:00' };
const KNOWN = {
  users: new Map([['ana', { id: 'ana', displayName: 'Ana Ruiz' }]]),
  locations: new Map([['room', { id: 'room', placeId: 'house' }]]),
};

function saved(typed, { andLater = false, terms = TERMS } = {}) {
  const editing = { shift: shiftOn(terms, MONDAY, timezone), terms, plans: [], andLater };

  return plansToSave(patternFromForm({ ...shiftValues(editing), ...typed }, KNOWN), editing);
}

test('an untouched form saves nothing', () => {
  expect([saved({}), saved({}, { andLater: true })]).toEqual([[], []]);
});

test('a change has only what differs, with both times if either does', () => {
  expect(saved({ end: '14:00' })).toMatchObject([{ changed: ['start', 'end'], onlyThisDay: true, startDate: MONDAY }]);
  expect(saved({ workerId: 'ana', weekdays: [5, 1] }, { andLater: true })).toMatchObject([
    { changed: ['workerId', 'weekdays'], workerName: 'Ana Ruiz', weekdays: [1, 5], onlyThisDay: false },
  ]);
});

test("a house's change sets its service without its program", () => {
  const typed = { choice: { ...CHOICE, serviceCode: 'S5130' } };

  expect(saved(typed, { terms: { ...TERMS, placeId: 'house' } })).toMatchObject([{ changed: ['serviceCode'] }]);
});

test('a shift that moves to another day is planned there and cancelled here', () => {
  expect(saved({ startDate: '2027-01-12' })).toMatchObject([
    { startDate: '2027-01-12', endDate: '2027-01-12', weekdays: [2], start: '09:00' },
    { patternId: 'weekly', startDate: MONDAY, cancelled: true, onlyThisDay: true },
  ]);
});

test('a new shift must be still to come or under way', () => {
  const values = { ...newShiftValues({ day: MONDAY }), choice: CHOICE, start: '09:00', end: '13:00' };
  const firstAt = (time, typed) =>
    firstShiftOf(patternFromForm({ ...values, ...typed }, KNOWN), {
      now: instantOf(MONDAY, time, timezone),
      today: MONDAY,
      timezone,
    })?.day;

  expect([firstAt('12:59'), firstAt('13:00')]).toEqual([MONDAY, undefined]);
  expect(firstAt('13:00', { everyWeeks: 4, weekdays: [1] })).toBe('2027-02-08');
});
