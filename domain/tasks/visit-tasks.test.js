import { expect, test } from 'vitest';

import { instantOf } from '../calendar/days.js';
import { newResult, resultsOfVisit, tasksOfVisit } from './visit-tasks.js';

const timezone = 'America/New_York';
const [MONDAY, TUESDAY] = ['2026-06-01', '2026-06-02'];
const at = (time, day = MONDAY) => instantOf(day, time, timezone);

const open = { id: 'visit', userId: 'maria', clientId: 'eleanor', day: MONDAY, inAt: at('22:00'), status: 'open' };
const ended = { ...open, status: 'closed', outAt: at('23:00') };
const task = (id, fields) => ({ id, taskType: id, weekdays: [1, 2, 3, 4, 5, 6, 7], createdAt: 0, ...fields });
const hers = (taskId, result, fields) => ({
  ...{ taskId, taskType: taskId, result, visitId: 'visit', userId: 'maria', day: MONDAY, createdAt: 1, updatedAt: 1 },
  ...fields,
});
const his = (taskId, result, fields) => hers(taskId, result, { visitId: 'morning', userId: 'james', ...fields });
const listOf = (visit, tasks, results = [], now = at('22:30')) =>
  tasksOfVisit(visit, { tasks, results, now, timezone });
const leftOf = (...args) => listOf(...args).flatMap(({ isLeft, key }) => (isLeft ? key : []));

test("a visit has the tasks of its weekday in the agency's zone, in the order of their types", () => {
  const tasks = [
    task('meals'),
    task('laundry', { weekdays: [2] }),
    task('bathing', { weekdays: [1] }),
    task('dressing', { archived: true }),
  ];

  expect(leftOf(open, tasks)).toEqual([`${MONDAY}/bathing`, `${MONDAY}/meals`]);
});

test.for([
  ['she recorded a refusal', {}, [hers('meals', 'refused')], false],
  ['she cleared her result', {}, [hers('meals', null)], true],
  ['another visit did it', {}, [his('meals', 'done')], false],
  [
    'another visit did it, and a later one was refused',
    {},
    [his('meals', 'done'), his('meals', 'refused', { createdAt: 2 })],
    false,
  ],
  ['another visit did it, but it is for each visit', { eachVisit: true }, [his('meals', 'done')], true],
  ['another visit was refused', {}, [his('meals', 'refused')], true],
  ['another visit did not need it', {}, [his('meals', 'notNeeded')], true],
  ['it was done yesterday', {}, [his('meals', 'done', { day: '2026-05-31' })], true],
])('whether a task is left when %s', ([, fields, results, isLeft]) => {
  expect(listOf(open, [task('meals', fields)], results)).toMatchObject([{ isLeft }]);
});

test('a result keeps its words and its place after the task is renamed and archived', () => {
  const plants = task('plants', { taskType: 'ownWords', taskName: 'Feed the cat', archived: true });
  const result = hers('plants', 'done', { taskType: 'ownWords', taskName: 'Water the plants' });

  expect(listOf(ended, [plants], [result])).toMatchObject([{ words: { taskName: 'Water the plants' } }]);
});

test("a visit gains the next day's tasks at midnight, and each result is filed under its own day", () => {
  const tasks = [task('bathing', { weekdays: [1] }), task('meals', { weekdays: [2] })];
  const results = listOf(open, tasks, [], at('00:00', TUESDAY)).map((item) => newResult(open, item, 'done', timezone));

  expect(results).toMatchObject([
    { taskId: 'bathing', day: MONDAY, dueFrom: open.inAt },
    { taskId: 'meals', day: TUESDAY, dueFrom: at('00:00', TUESDAY) },
  ]);
});

test('an ended visit gains neither later days nor later tasks, and one left open stops growing', () => {
  const weeksLater = at('09:00', '2026-06-30');

  expect(leftOf(ended, [task('meals'), task('bathing', { createdAt: at('23:01') })], [], weeksLater)).toEqual([
    `${MONDAY}/meals`,
  ]);
  expect(leftOf(open, [task('meals')], [], weeksLater)).toHaveLength(4);
  expect(leftOf(open, [task('meals')], [], at('09:00', '2026-05-01'))).toEqual([`${MONDAY}/meals`]);
});

test("only the last result by a visit's own worker counts", () => {
  const results = [
    hers('meals', 'refused', { updatedAt: 3 }),
    hers('meals', 'done'),
    hers('bathing', 'done', { userId: 'james' }),
  ];

  expect(resultsOfVisit(open, results)).toEqual([results[0]]);
});
