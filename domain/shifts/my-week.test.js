import map from 'lodash/map.js';
import { describe, expect, test } from 'vitest';

import { addDays, HOUR, WEEKDAYS } from '../calendar/days.js';
import {
  byWeek,
  isUnheardCallOut,
  isUpNext,
  myShifts,
  nextShift,
  possibleReply,
  shiftLink,
  shiftReminders,
} from './my-week.js';
import { replyTo } from './replies.js';
import { keptUp, seenWeekOf, weekNews } from './week-news.js';

const TODAY = '2026-06-08';
const day = (offset) => addDays(TODAY, offset);
const at = (hours, offset = 0) => Date.parse(day(offset)) + hours * HOUR;
const NOW = at(7);

const pattern = (id, terms) => ({
  ...{ id, clientId: 'eleanor', locationId: 'home', programId: 'north', workerId: 'maria' },
  ...{ startDate: day(-7), weekdays: WEEKDAYS, start: '09:00', end: '13:00', firstReceivedAt: at(0, -8) },
  ...terms,
});
const MORNINGS = pattern('mornings');
const single = (id, offset, terms) => pattern(id, { startDate: day(offset), endDate: day(offset), ...terms });

const change = (offset, terms, id = `change${offset}`) => ({
  ...{ id, patternId: 'mornings', startDate: day(offset), onlyThisDay: true, firstReceivedAt: at(6) },
  ...{ ...terms, changed: Object.keys(terms) },
});

function weekOf(plans, { replies = [], visits = [], first = 0 } = {}) {
  const wanted = { userId: 'maria', from: day(first - 1), to: day(first + 13), withOpen: true, timezone: 'UTC' };

  return { shifts: myShifts({ plans, replies, visits, locationsById: new Map() }, wanted), replies, to: wanted.to };
}

const onDay = ({ shifts }, offset) => shifts.find((shift) => shift.day === day(offset));
const reply = (shift, replyType, answer) => ({
  id: replyType,
  userId: 'maria',
  ...replyTo(shift, replyType),
  ...answer,
});
const TOMORROW = onDay(weekOf([MORNINGS]), 1);

describe('the next shift', () => {
  const visit = { userId: 'maria', clientId: 'eleanor', locationId: 'home', status: 'closed' };

  test('is the one under way until she clocks in for it, even if she leaves early', () => {
    const visits = [{ ...visit, inAt: at(9), outAt: at(11) }];

    expect(nextShift(weekOf([MORNINGS]).shifts, at(12)).day).toBe(TODAY);
    expect(nextShift(weekOf([MORNINGS], { visits }).shifts, at(12)).day).toBe(day(1));
  });

  test("is last night's while that runs, and never a cancelled, an open or a colleague's one", () => {
    const plans = [
      ...[MORNINGS, change(0, { cancelled: true }), change(1, { workerId: null }), change(2, { workerId: 'james' })],
      single('night', -1, { start: '22:00', end: '08:00' }),
    ];

    expect(nextShift(weekOf(plans).shifts, NOW).patternId).toBe('night');
    expect(nextShift(weekOf(plans).shifts, at(8)).day).toBe(day(3));
  });

  test('is on Home from its own day, or from two hours before one that starts after midnight', () => {
    const early = onDay(weekOf([single('early', 1, { start: '00:30' })]), 1);

    expect([at(23), at(0, 1)].map((now) => isUpNext(TOMORROW, now, 'UTC'))).toEqual([false, true]);
    expect([at(22), at(23)].map((now) => isUpNext(early, now, 'UTC'))).toEqual([false, true]);
  });

  test('is named by a clock-in at its place from two hours before it, and by no other', () => {
    expect(shiftLink(TOMORROW, { locationId: 'home' }, at(7, 1))).toEqual({
      shiftId: TOMORROW.id,
      shiftEndAt: TOMORROW.endAt,
    });
    expect(shiftLink(TOMORROW, { locationId: 'home' }, at(6, 1))).toEqual({});
    expect(shiftLink(TOMORROW, { locationId: 'clinic' }, at(9, 1))).toEqual({});
    expect(shiftLink(undefined, { locationId: 'home' }, at(9, 1))).toEqual({});
  });
});

test('a reminder rings an hour before each shift that she is to work, and has only its time', () => {
  const plans = [pattern('mornings', { endDate: day(2) }), single('second', 0), single('open', 3, { workerId: null })];
  const { shifts } = weekOf(plans, { replies: [reply(TOMORROW, 'cannotCome')] });

  expect(shiftReminders(shifts, NOW)).toEqual(
    [0, 2].map((offset) => ({
      id: `shift-${at(8, offset)}`,
      kind: 'shift',
      at: at(8, offset),
      startAt: at(9, offset),
    })),
  );
});

test("each week's hours leave out the shifts that she will not work", () => {
  const { shifts } = weekOf([pattern('mornings', { startDate: TODAY }), change(1, { cancelled: true })]);

  expect(byWeek(shifts, TODAY)).toMatchObject([
    { id: 'soon', ms: 24 * HOUR },
    { id: 'later', ms: 28 * HOUR },
  ]);
});

describe('a call-out', () => {
  const opened = { outcome: 'opened', planId: 'change1' };
  const seen = (answer, ...changes) =>
    onDay(weekOf([MORNINGS, ...changes], { replies: [reply(TOMORROW, 'cannotCome', answer)] }), 1);

  test.for([{ sync: 'pending' }, { sync: 'refused' }])('that is %j is unheard', (answer) => {
    expect(isUnheardCallOut(seen(answer), NOW)).toBe(true);
  });

  test('stands when its answer reaches the phone before the opened shift does', () => {
    expect(seen(opened).state).toBe('calledOut');
    expect(isUnheardCallOut(seen(opened), NOW)).toBe(false);
  });

  test('can be taken back only while nobody has the shift', () => {
    const opening = change(1, { workerId: null });

    expect(possibleReply(seen(opened, opening), NOW)).toBe('takeBack');
    expect(possibleReply(seen(opened, opening), at(13, 1))).toBeNull();
    expect(possibleReply(seen(opened, opening, change(1, { workerId: 'james' }, 'later')), NOW)).toBeNull();
  });

  test('ends when a supervisor gives her the shift again', () => {
    expect(seen(opened, change(1, { workerId: null }), change(1, { workerId: 'maria' }, 'later')).state).toBe(
      'planned',
    );
  });
});

describe('the news of her week', () => {
  const before = seenWeekOf(weekOf([MORNINGS]));
  const newsOf = (week, seen = before, now = NOW) => weekNews(keptUp(seen, week, now), week, now);

  test('has each shift that was added, moved, cancelled or taken away, until she has seen them', () => {
    const week = weekOf([
      ...[MORNINGS, change(1, { start: '10:00' }), change(2, { cancelled: true }), change(3, { workerId: 'james' })],
      ...[change(4, { locationId: 'clinic' }), single('extra', 5, { start: '15:00', end: '17:00' })],
    ]);

    expect(map(newsOf(week), 'kind')).toEqual(['changed', 'cancelled', 'removed', 'changed', 'added']);
    expect(newsOf(week)[0]).toMatchObject({ shift: { startAt: at(10, 1) }, was: { startAt: at(9, 1) } });
    expect(newsOf(week, seenWeekOf(week))).toEqual([]);
  });

  test('is empty on a new phone, and when only days have passed', () => {
    expect(newsOf(weekOf([MORNINGS]), null)).toEqual([]);
    expect(newsOf(weekOf([MORNINGS], { first: 20 }), before, at(7, 20))).toEqual([]);
  });

  test('leaves out her own call-out', () => {
    const replies = [reply(TOMORROW, 'cannotCome', { outcome: 'opened', planId: 'change1' })];

    expect(newsOf(weekOf([MORNINGS, change(1, { workerId: null })], { replies }))).toEqual([]);
  });

  test("leaves out a house's shift that has passed to another resident", () => {
    const house = pattern('house', { placeId: 'maple' });
    const passed = { ...house, clientId: 'walter', locationId: 'walters-room' };

    expect(newsOf(weekOf([passed]), seenWeekOf(weekOf([house])))).toEqual([]);
  });

  test.for([
    ['assigned', 'maria', [{ kind: 'answered', outcome: 'assigned' }]],
    ['taken', 'james', [{ kind: 'answered', outcome: 'taken' }]],
    ['taken', 'maria', [{ kind: 'added' }]],
    [undefined, null, []],
  ])('after an offer answered %s, with the shift now with %s', ([outcome, workerId, expected]) => {
    const open = single('extra', 1, { workerId: null });
    const replies = [reply(onDay(weekOf([open]), 1), 'offer', { outcome })];
    const week = weekOf([{ ...open, workerId }], { replies });

    expect(newsOf(week, seenWeekOf(weekOf([open])))).toMatchObject(expected);
    expect(newsOf(week, seenWeekOf(week))).toEqual([]);
  });
});
