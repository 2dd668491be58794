import { describe, expect, test } from 'vitest';

import { instantOf } from '../calendar/days.js';
import { myShifts } from './my-week.js';
import { changeTo } from './shift-changes.js';
import { shiftsBetween } from './shifts.js';
import { asUndone, visitsLeftBehind } from './visits-left-behind.js';
import { seenWeekOf, weekNews } from './week-news.js';

const timezone = 'America/Chicago';
const [SUNDAY, MONDAY, TUESDAY, FRIDAY] = ['10', '11', '12', '15'].map((date) => `2027-01-${date}`);
const at = (time) => instantOf(MONDAY, time, timezone);
const now = at('09:30');

const single = (id, day, more) => ({
  ...{ id, clientId: 'eleanor', workerId: 'maria', start: '09:00', end: '13:00', weekdays: [1, 2, 3, 4, 5, 6, 7] },
  ...{ startDate: day, endDate: day, firstReceivedAt: 1, ...more },
});
const change = (patternId, day, terms, andLater) => ({
  ...changeTo({ clientId: 'eleanor', patternId, day }, terms, { plans: [], andLater }),
  ...{ id: `change-${patternId}`, createdAt: now },
});
const move = (patternId, from, to, more) => [
  single(to, to, more),
  change(patternId, from, { cancelled: true, movedTo: `${to}_${to}` }),
];
const DAILY = single('daily', SUNDAY, { endDate: null });

describe('a change to a shift that Maria has clocked in to', () => {
  const visit = { clientId: 'eleanor', userId: 'maria', inAt: at('09:02') };
  const leftBy = (changes, plans = [DAILY]) =>
    visitsLeftBehind(changes, { plans, visits: [visit], locations: new Map() }, { now, timezone });

  test.each([
    ['cancels it', [change('daily', MONDAY, { cancelled: true })]],
    ['cancels it and later ones', [change('daily', MONDAY, { cancelled: true }, true)]],
    ['gives it to James', [change('daily', MONDAY, { workerId: 'james' })]],
    ['opens it', [change('daily', MONDAY, { workerId: null })]],
    ['moves it to the evening', [change('daily', MONDAY, { start: '18:00', end: '20:00' })]],
    ['moves it to another day', move('daily', MONDAY, TUESDAY)],
  ])('leaves her visit behind if it %s', (name, changes) => {
    expect(leftBy(changes)).toEqual([visit]);
  });

  test.each([
    ['lengthens it', [change('daily', MONDAY, { start: '09:00', end: '14:00' })]],
    ['cancels from tomorrow on', [change('daily', TUESDAY, { cancelled: true }, true)]],
  ])('does not if it %s', (name, changes) => {
    expect(leftBy(changes)).toEqual([]);
  });

  test('does not if it gives her the shift that she is covering, or cancels a colleague’s at the same time', () => {
    const his = single('his', MONDAY, { workerId: 'james' });

    expect(leftBy([change('his', MONDAY, { workerId: 'maria' })], [his])).toEqual([]);
    expect(leftBy([change('his', MONDAY, { cancelled: true })], [DAILY, his])).toEqual([]);
  });

  test('leaves her visit behind if it undoes the move that put the shift there', () => {
    const moved = move('friday', FRIDAY, MONDAY);
    const plans = [single('friday', FRIDAY), ...moved];

    expect(leftBy(asUndone(moved[1], plans, now), plans)).toEqual([visit]);
  });
});

describe('a moved shift on its old day', () => {
  const first = single('first', MONDAY);
  const weekOf = (plans) => ({
    ...{ replies: [], to: MONDAY },
    shifts: myShifts(
      { plans, replies: [], visits: [], locationsById: new Map() },
      { userId: 'maria', from: MONDAY, to: MONDAY, timezone },
    ),
  });

  test('names its new day, until the move is undone', () => {
    const [there, cancellation] = move('first', MONDAY, TUESDAY);
    const shiftWith = (plan) => shiftsBetween([first, there, plan], { from: MONDAY, to: MONDAY }, timezone)[0];

    expect(shiftWith(cancellation)).toMatchObject({ cancelled: true, movedTo: `${TUESDAY}_${TUESDAY}` });
    expect(shiftWith({ ...cancellation, voided: true, updatedAt: now + 1 })).not.toHaveProperty('movedTo');
  });

  test.each([
    ['where it went', move('first', MONDAY, TUESDAY), { kind: 'moved', movedTo: `${TUESDAY}_${TUESDAY}` }],
    [
      'where a second move took it',
      [...move('first', MONDAY, TUESDAY), ...move(TUESDAY, TUESDAY, FRIDAY)],
      { kind: 'moved', movedTo: `${FRIDAY}_${FRIDAY}` },
    ],
    ['that it is no longer hers', move('first', MONDAY, TUESDAY, { workerId: 'james' }), { kind: 'removed' }],
    [
      'that it was then cancelled',
      [...move('first', MONDAY, TUESDAY), change(TUESDAY, TUESDAY, { cancelled: true })],
      { kind: 'cancelled' },
    ],
  ])('tells its worker %s', (name, plans, news) => {
    expect(weekNews(seenWeekOf(weekOf([first])), weekOf([first, ...plans]), now)).toMatchObject([news]);
  });
});
