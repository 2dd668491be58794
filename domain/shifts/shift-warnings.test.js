import { describe, expect, test } from 'vitest';

import { HOUR, instantOf } from '../calendar/days.js';
import { candidatesFor } from './candidates.js';
import { previewPlans } from './plan-preview.js';
import { indexSchedule, summarizeWarnings } from './shift-warnings.js';
import { shiftOn } from './shifts.js';

const agency = { timezone: 'America/Chicago', weekStart: 1 };
const MONDAY = '2027-01-11';
const at = (day, time) => instantOf(day, time, agency.timezone);
const mapOf = (records) => new Map(records.map((record) => [record.id, record]));
const member = (id, more) => ({
  id,
  displayName: id,
  role: 'caregiver',
  active: true,
  programIds: ['north'],
  ...more,
});
const pattern = (more) => ({
  ...{
    id: 'stored',
    createdAt: 0,
    clientId: 'eleanor',
    programId: 'north',
    locationId: 'eleanor-room',
    workerId: 'maria',
  },
  ...{ startDate: MONDAY, weekdays: [1], start: '09:00', end: '13:00' },
  ...more,
});
const scheduleOf = ({ users = [member('maria')], programs = [], now = at(MONDAY, '06:00'), ...records }) =>
  indexSchedule(
    {
      ...{ visits: [], holds: [], users: mapOf(users), programs: mapOf(programs), ...records },
      clients: mapOf(['eleanor', 'walter'].map((id) => ({ id, programIds: ['north'] }))),
      locations: mapOf(['eleanor', 'walter'].map((id) => ({ id: `${id}-room`, clientId: id, placeId: 'house' }))),
    },
    agency,
    now,
  );

function warningsOn(fields, { plans = [], ...records } = {}) {
  const { planned, around } = previewPlans([pattern(fields)], plans, {
    from: MONDAY,
    now: at(MONDAY, '06:00'),
    agency,
  });

  return summarizeWarnings(planned, scheduleOf({ shifts: around, ...records }));
}

describe('before a shift is saved', () => {
  const walters = (more) => ({ plans: [pattern({ clientId: 'walter', ...more })] });

  test('a double booking is found weeks ahead and across midnight, but not back to back or with a cancelled shift', () => {
    expect(warningsOn({}, walters({ startDate: '2027-02-01', everyWeeks: 4 }))).toMatchObject([
      { kind: 'workerBooked', shift: { day: '2027-02-01' }, other: { clientId: 'walter' }, count: 3 },
    ]);
    expect(
      warningsOn(
        { endDate: MONDAY },
        walters({ startDate: '2027-01-10', weekdays: [7], start: '22:00', end: '09:30' }),
      ),
    ).toMatchObject([{ kind: 'workerBooked' }]);
    expect(warningsOn({}, walters({ start: '13:00', end: '15:00' }))).toEqual([]);
    expect(warningsOn({}, walters({ cancelled: true }))).toEqual([]);
  });

  test('two workers at once are pointed out for a client, and not for a house', () => {
    expect(warningsOn({}, { plans: [pattern({ workerId: 'ana' })] })).toMatchObject([{ kind: 'clientBooked' }]);
    expect(warningsOn({ placeId: 'house' }, { plans: [pattern({ workerId: 'ana', placeId: 'house' })] })).toEqual([]);
  });

  test('forty hours pass, and an unscheduled visit takes the week over', () => {
    const full = { weekdays: [1, 2, 3, 4, 5], end: '17:00' };
    const visit = (from, to) => ({ visits: [{ userId: 'maria', inAt: at(MONDAY, from), outAt: at(MONDAY, to) }] });

    expect(warningsOn(full, visit('09:00', '17:00'))).toEqual([]);
    expect(warningsOn(full, visit('03:00', '05:00'))).toMatchObject([
      { kind: 'overForty', week: MONDAY, ms: 42 * HOUR, count: 1 },
    ]);
  });

  test.each([
    ['one that nobody worked counts for nothing', [], []],
    ['one that she left early counts as worked', [{ outAt: at(MONDAY, '15:00') }], [42]],
    ['one that she has yet to clock out of counts as planned', [{ status: 'open' }], [45]],
  ])('of shifts that have ended, %s', (_, punches, hours) => {
    const plans = [pattern({ weekdays: [1, 2, 3, 4], end: '18:00' })];
    const visits = punches.map((punch) => ({ userId: 'maria', inAt: at(MONDAY, '09:00'), ...punch }));
    const friday = { startDate: '2027-01-15', endDate: '2027-01-15', weekdays: [5], end: '18:00' };

    expect(warningsOn(friday, { plans, visits, now: at(MONDAY, '18:00') }).map(({ ms }) => ms / HOUR)).toEqual(hours);
  });

  test.each([
    ['training counts', { timeType: 'training' }, [42]],
    ['travel counts', { timeType: 'travel' }, [42]],
    ['only its part outside a shift counts', { timeType: 'meeting', startAt: at(MONDAY, '16:00') }, [43]],
    ['a voided entry does not count', { timeType: 'training', voided: true }, []],
    ['sleep does not count', { timeType: 'sleep' }, []],
    ["a colleague's does not count", { timeType: 'training', userId: 'ana' }, []],
  ])('towards forty hours, %s', (_, fields, hours) => {
    const entry = { id: 'entry', userId: 'maria', startAt: at(MONDAY, '18:00'), endAt: at(MONDAY, '20:00'), ...fields };
    const warnings = warningsOn({ weekdays: [1, 2, 3, 4, 5], end: '17:00' }, { entries: [entry] });

    expect(warnings.map(({ ms }) => ms / HOUR)).toEqual(hours);
  });

  test("a night shift's hours after midnight count in the next work week", () => {
    const night = { startDate: '2027-01-17', endDate: '2027-01-17', weekdays: [7], start: '22:00', end: '06:00' };

    expect(
      warningsOn(night, walters({ startDate: '2027-01-18', weekdays: [1, 2, 3, 4, 5], end: '17:00' })),
    ).toMatchObject([{ kind: 'overForty', week: '2027-01-18', ms: 46 * HOUR }]);
  });

  test('a credential counts through its last day, and a renewal replaces it', () => {
    const cpr = { id: 'cpr', name: 'CPR', expiresOn: '2027-01-18' };
    const holding = (...credentials) => ({ users: [member('maria', { credentials })] });

    expect(warningsOn({}, holding(cpr))).toMatchObject([{ kind: 'expired', shift: { day: '2027-01-25' } }]);
    expect(warningsOn({}, holding(cpr, { ...cpr, id: 'new', expiresOn: '2029-01-18' }))).toEqual([]);
  });

  test.each([
    ['outsidePrograms', { programIds: ['south'] }],
    ['inactive', { active: false }],
  ])('a worker can be %s', (kind, fields) => {
    expect(warningsOn({}, { users: [member('maria', fields)] })).toMatchObject([{ kind }]);
  });

  test.each([
    ['a running program is not pointed out', {}, []],
    ['an archived program is', { archived: true }, [{ kind: 'serviceEnded' }]],
    ['so is a service that the program has dropped', { serviceCodes: ['S5130'] }, [{ kind: 'serviceEnded' }]],
  ])('%s', (_, fields, warnings) => {
    const programs = [{ id: 'north', serviceCodes: ['T1019'], ...fields }];

    expect(warningsOn({ serviceCode: 'T1019' }, { programs })).toMatchObject(warnings);
  });

  test('a client who is away is pointed out, and a house once all are', () => {
    const away = (...ids) => ({
      holds: ids.map((clientId) => ({
        clientId,
        kind: 'away',
        startAt: at(MONDAY, '12:00'),
        endAt: at('2027-01-19', '00:00'),
      })),
    });

    expect(warningsOn({}, away('eleanor'))).toMatchObject([{ kind: 'clientAway', count: 2 }]);
    expect(warningsOn({ placeId: 'house' }, away('eleanor'))).toEqual([]);
    expect(warningsOn({ placeId: 'house' }, away('eleanor', 'walter'))).toMatchObject([{ kind: 'clientAway' }]);
  });
});

test('those who are free come first, then those who know the client, then those with fewer hours', () => {
  const shiftOf = (fields) => shiftOn(pattern(fields), MONDAY, agency.timezone);
  const open = shiftOf({ workerId: null });
  const schedule = scheduleOf({
    users: [
      ...['busy', 'long', 'new', 'known'].map((id) => member(id)),
      member('outside', { programIds: [] }),
      member('gone', { active: false }),
    ],
    shifts: [
      open,
      shiftOf({ id: 'a', workerId: 'busy' }),
      shiftOf({ id: 'b', workerId: 'long', start: '14:00', end: '20:00' }),
    ],
  });
  const visits = [
    { userId: 'known', clientId: 'eleanor' },
    { userId: 'new', clientId: 'walter' },
  ];

  expect(candidatesFor(open, schedule, visits)).toMatchObject([
    { id: 'known', isFree: true, visitCount: 1, weekMs: 4 * HOUR },
    { id: 'new', visitCount: 0 },
    { id: 'long', weekMs: 10 * HOUR },
    { id: 'busy', isFree: false },
    { id: 'outside' },
  ]);
});
