import { describe, expect, test } from 'vitest';

import { addDays, daysFrom, instantOf, WEEKDAYS } from '../calendar/days.js';
import { takeOverOf } from './authorizations.js';
import { billingLines } from './billing-lines.js';
import { outlookOf } from './outlook.js';
import { scheduledCare } from './scheduled-care.js';
import { scheduleWarnings, visitWarning } from './unit-warnings.js';
import { unitRuleOf } from './units.js';

const timezone = 'America/New_York';
const weekStart = 1;
// A Wednesday.
const today = '2026-03-11';
const at = (time) => instantOf(today, time, timezone);

const AUTHORIZATION = {
  ...{ id: 'a', clientId: 'ada', serviceCode: 'T1019', modifiers: [], totalUnits: 1000 },
  ...{ firstDay: '2026-01-01', lastDay: '2026-03-31', usedByDay: {} },
};
// Eight units a day.
const PATTERN = {
  ...{ id: 'p', clientId: 'ada', programId: 'care', serviceCode: 'T1019', workerId: 'maria', firstReceivedAt: 0 },
  ...{ startDate: '2026-01-01', weekdays: WEEKDAYS, start: '09:00', end: '11:00' },
};
const residents = ['ada', 'ben'];
const locations = residents.map((clientId) => ({ id: `${clientId}-home`, clientId, placeId: 'house' }));
const clientsById = new Map(residents.map((id) => [id, { id, programIds: ['care'] }]));
const eachDay = (days, units) =>
  Object.fromEntries(daysFrom(addDays(today, -days), addDays(today, -1)).map((day) => [day, units]));

function look(fields, { plans = [], visits = [], unsent = [], time = '08:00', rule } = {}) {
  const authorization = { ...AUTHORIZATION, ...fields };
  const program = { serviceRules: [{ code: 'T1019', unitLength: 'quarterHour', groupModifiers: [], ...rule }] };
  const linesOf = (care) => billingLines(care, { programs: { care: program }, authorizations: [authorization] });
  const scheduled = linesOf(
    scheduledCare(
      { clientId: 'ada', to: '2026-03-31' },
      { plans, locations, clientsById, visits },
      { now: at(time), timezone },
    ),
  );
  const outlook = outlookOf(authorization, { scheduled, unsent: linesOf(unsent) }, { today, weekStart });
  const known = { outlooks: [outlook], weekStart, rule: unitRuleOf(program, 'T1019', 0) };

  return {
    ...outlook,
    atClockIn: (serviceCode = 'T1019') => visitWarning({ serviceCode, day: today }, known),
    inSchedule: scheduleWarnings(scheduled, known),
  };
}

describe('scheduled units', () => {
  test('add up with the used and the left to the limit, in all and this week', () => {
    expect(look({ usedByDay: eachDay(10, 8), usedElsewhere: 20, weeklyUnits: 60 }, { plans: [PATTERN] })).toMatchObject(
      {
        total: { used: 100, scheduled: 21 * 8, left: 732 },
        week: { used: 16, scheduled: 40, left: 4 },
        runsOut: null,
        inSchedule: [],
      },
    );
  });

  test("leave out today's shift once it, or its visit, has ended", () => {
    const visit = { clientId: 'ada', userId: 'maria', inAt: at('09:00') };
    const scheduledToday = (time, visits) => look({}, { plans: [PATTERN], time, visits }).scheduledByDay[today];

    expect(scheduledToday('10:45', [{ ...visit, status: 'open' }])).toBe(8);
    expect(scheduledToday('10:45', [{ ...visit, status: 'closed', outAt: at('10:30') }])).toBeUndefined();
    expect(scheduledToday('11:00', [])).toBeUndefined();
  });

  test("have her house's shifts under the group's modifier, and no housemate's own", () => {
    const plans = [
      { ...PATTERN, clientId: 'ben', placeId: 'house', endDate: today },
      { ...PATTERN, id: 'his', clientId: 'ben' },
    ];
    const rule = { groupModifiers: [{ size: 2, modifier: 'UN' }] };

    expect(look({ modifiers: ['UN'] }, { plans, rule }).scheduledByDay).toEqual({ [today]: 8 });
  });

  test('do not count a day of a daily service twice', () => {
    const { total, atClockIn } = look(
      { totalUnits: 1, lastDay: today, usedByDay: { [today]: 1 } },
      { plans: [PATTERN], rule: { unitLength: 'day' } },
    );

    expect([total.left, atClockIn()]).toEqual([0, null]);
  });
});

test.each([
  [
    'by the schedule',
    { totalUnits: 100, usedByDay: eachDay(10, 8) },
    [PATTERN],
    { day: '2026-03-13', cause: 'schedule' },
  ],
  ['never, if the schedule takes exactly all', { totalUnits: 168 }, [PATTERN], null],
  [
    'at the recent pace without a schedule',
    { totalUnits: 120, usedByDay: eachDay(10, 8) },
    [],
    { day: '2026-03-16', cause: 'pace' },
  ],
  [
    'at that pace after a schedule that stops early',
    { totalUnits: 120, usedByDay: eachDay(10, 8), lastDay: '2026-12-31' },
    [{ ...PATTERN, endDate: '2026-03-12' }],
    { day: '2026-03-15', cause: 'pace' },
  ],
  ['on no day that three days of care could tell', { totalUnits: 30, usedByDay: eachDay(3, 8) }, [], null],
  [
    'on the day that used the last',
    { totalUnits: 70, usedByDay: eachDay(10, 8) },
    [],
    { day: '2026-03-09', cause: 'used' },
  ],
  ['never, once it has ended', { usedByDay: eachDay(10, 8), lastDay: '2026-03-10' }, [], null],
])('units run out %s', (name, fields, plans, expected) => {
  expect(look(fields, { plans }).runsOut).toEqual(expected);
});

test.each([
  [{ totalUnits: 88 }, null],
  [{ totalUnits: 85 }, { kind: 'fewLeft', count: 5, weekly: false }],
  [{ totalUnits: 80 }, { kind: 'noneLeft', weekly: false }],
  [{ weeklyUnits: 16 }, { kind: 'noneLeft', weekly: true }],
  [{ lastDay: '2026-03-10' }, { kind: 'uncovered', day: today }],
])('after 80 units, a clock-in under %j warns of %j', (fields, expected) => {
  const { atClockIn } = look({ usedByDay: eachDay(10, 8), ...fields });

  expect(atClockIn()).toEqual(expected && { ...expected, serviceCode: 'T1019' });
  expect(atClockIn('PRIVATE')).toBeNull();
});

test('a visit that this phone has not sent counts as used', () => {
  const segments = [{ from: at('06:00'), to: at('07:00'), groupSize: 1 }];
  const unsent = [{ clientId: 'ada', day: today, programId: 'care', serviceCode: 'T1019', segments }];

  expect(look({ totalUnits: 4 }, { unsent }).atClockIn()).toMatchObject({ kind: 'noneLeft' });
});

test('the schedule warns once of each limit that it passes, and of its first day without an authorization', () => {
  expect(
    look({ totalUnits: 100, weeklyUnits: 50, lastDay: '2026-03-25' }, { plans: [PATTERN] }).inSchedule,
  ).toMatchObject([
    { kind: 'overTotal', day: '2026-03-23', count: 20 },
    { kind: 'overWeek', day: '2026-03-16', count: 6 },
    { kind: 'uncovered', day: '2026-03-26' },
  ]);
});

describe('an authorization that another overlaps', () => {
  const rule = unitRuleOf({ serviceCodes: ['T1019'] }, 'T1019', 0);
  const first = { ...AUTHORIZATION, totalUnits: 300, usedByDay: eachDay(28, 8) };
  const renewal = { ...AUTHORIZATION, id: 'b', firstDay: '2026-03-15', lastDay: '2026-12-31' };
  const takeOver = (one, other, more) =>
    takeOverOf(one, [one, other], { code: 'T1019', rule: { ...rule, ...more }, today });

  test('is taken over from the day on which the later one begins', () => {
    expect(takeOver(first, renewal)).toEqual({ day: '2026-03-15', by: renewal });
    expect(takeOver(renewal, first)).toBeNull();
    expect(takeOver(first, { ...renewal, firstDay: '2026-04-01' })).toBeNull();
    expect(takeOver(first, { ...renewal, firstDay: '2026-02-01', lastDay: '2026-02-28' })).toBeNull();
  });

  test('is not taken over by one for a group', () => {
    const groupModifiers = [{ size: 2, modifier: 'UN' }];

    expect(takeOver(first, { ...renewal, modifiers: ['UN'] }, { groupModifiers })).toBeNull();
  });

  test('does not run out on a day for which its renewal pays', () => {
    const runsOut = (more) => outlookOf(first, { unsent: [], scheduled: [] }, { today, weekStart, ...more }).runsOut;

    expect(runsOut()).toEqual({ day: '2026-03-21', cause: 'pace' });
    expect(runsOut({ takeOver: takeOver(first, renewal) })).toBeNull();
  });
});

test('a warning in the schedule names a service with the modifier that its program writes into it', () => {
  const plans = [{ ...PATTERN, serviceCode: 'T1019 U2' }];

  expect(look({ modifiers: ['U1'] }, { plans }).inSchedule).toEqual([]);
  expect(look({ modifiers: ['U2'], lastDay: today }, { plans }).inSchedule).toEqual([
    { kind: 'uncovered', serviceCode: 'T1019 U2', day: '2026-03-12' },
  ]);
});
