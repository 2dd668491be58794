import { expect, test } from 'vitest';

import { HOUR, instantOf, MINUTE } from '#domain/calendar/days.js';
import { newRecord } from '#domain/records/new-record.js';

import { entryForm } from './entry-form.js';

const timezone = 'America/New_York';
const at = (hours) => instantOf('2026-06-09', '00:00', timezone) + hours * HOUR;
const times = (from, to) => ({ startAt: at(from), endAt: at(to) });
const VISIT = { id: 'visit', day: '2026-06-09', inAt: at(8), outAt: at(32) };
const inVisit = (timeType, fields) => ({ timeType, visitId: VISIT.id, day: VISIT.day, ...fields });

// Gives the record that saving the form makes, or its errors.
function save(entry, typed) {
  const { schema, defaultValues, toFields } = entryForm(entry, { visit: VISIT, timezone, now: () => at(40) });
  const { data, error } = schema.safeParse({ ...defaultValues, ...typed });
  const stamp = { id: 'entry', author: { id: 'maria', agencyId: 'maple', displayName: 'Maria' }, at: at(40), timezone };

  return error
    ? error.issues.map(({ path, message }) => `${path.join('.')} ${message}`)
    : newRecord('timeEntries', { ...entry, ...toFields(data) }, stamp);
}

test('a trip keeps its seconds unless its minutes are changed, and may be none', () => {
  const trip = inVisit('travel', { startAt: at(8) - 20.5 * MINUTE, endAt: at(8), miles: 7 });

  expect(save(trip, { miles: 9 })).toMatchObject({ startAt: trip.startAt, miles: 9 });
  expect(save(trip, { minutes: 15 })).toMatchObject({ startAt: at(7.75), endAt: at(8) });
  expect(save(trip, { minutes: 0 })).toMatchObject({ startAt: at(8), miles: null });
});

test('miles with a client must be more than none', () => {
  expect(save(inVisit('clientMiles'), { miles: 6.4 })).toMatchObject({ startAt: at(8), miles: 6.4 });
  expect(save(inVisit('clientMiles'), { miles: 0 })).toEqual(['miles validation:positive']);
});

test('training is filed under its own day, without miles that were typed for travel', () => {
  expect(save({}, { timeType: 'training', ...times(9, 11), miles: 4, notes: 'CPR' })).toMatchObject({
    day: '2026-06-09',
    miles: null,
  });
});

test.for([
  [times(11, 9), 'endAt pay:form.endBeforeStart'],
  [times(9, 35), 'endAt pay:form.tooLong'],
  [times(39, 41), 'endAt history:times.future'],
])('impossible times of a meeting are named: %#', ([typed, error]) => {
  expect(save({}, { timeType: 'meeting', notes: 'Staff', ...typed })).toEqual([error]);
});

test.for([
  [times(6, 14), 'startAt pay:form.beforeVisit'],
  [times(26, 34), 'endAt pay:form.afterVisit'],
  [{ interruptions: [times(2, 3)] }, 'interruptions.0.startAt pay:form.outsideSleep'],
  [{ interruptions: [times(29, 31)] }, 'interruptions.0.endAt pay:form.outsideSleep'],
  [{ interruptions: [times(27, 26)] }, 'interruptions.0.endAt pay:form.endBeforeStart'],
])('impossible times of a sleep are named: %#', ([typed, error]) => {
  expect(save(inVisit('sleep'), { ...times(22, 30), ...typed })).toEqual([error]);
});

test('sleep is paid unless she says that it was agreed', () => {
  expect(save(inVisit('sleep'), { ...times(22, 30), interruptions: [times(26, 27)] }).sleepAgreed).toBe(false);
});
