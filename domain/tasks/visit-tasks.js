import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import maxBy from 'lodash/maxBy.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';

import { dayOf, daysFrom, instantOf, weekdayOf } from '../calendar/days.js';
import { presentSpan, visitLink } from '../groups/client-visits.js';
import { isClockedIn, LONGEST_VISIT, visitSpan } from '../visits/visit-span.js';
import { TASK_TYPES, TASK_WORDS } from './schemas.js';

/**
 * One task on one day of a visit.
 *
 * @typedef {object} VisitTask
 * @property {string} key
 * @property {string} day
 * @property {object} [task] The supervisor's record.
 * @property {object} words The task's name: as it was recorded, or else as it is now.
 * @property {object} [own] This visit's record of it, whose `result` may have been cleared.
 * @property {object} [other] What another visit recorded for it that day.
 * @property {boolean} isLeft Whether it still needs a result.
 */

const typeRank = ({ taskType }) => TASK_TYPES.indexOf(taskType);
const keyOf = ({ day, taskId }) => `${day}/${taskId}`;

export const inTaskOrder = (tasks) => sortBy(tasks, [typeRank, 'createdAt']);

function endSoFar(visit, now) {
  const { start, end } = presentSpan(visit);

  return Math.min(
    Math.max(start, isClockedIn(visit) ? Math.min(now, end ?? now) : (end ?? start)),
    start + LONGEST_VISIT,
  );
}

/** The days that a visit has reached, as { from, to }. */
const daysOfVisit = (visit, { now, timezone }) => ({
  from: dayOf(presentSpan(visit).start, timezone),
  to: dayOf(endSoFar(visit, now), timezone),
});

/**
 * What a visit's own worker recorded for its tasks, cleared results included. If she recorded one on two phones, the record
 * that was changed last counts.
 */
export function resultsOfVisit(visit, results) {
  const own = results.filter(({ visitId, userId }) => visitId === visit.id && userId === visit.userId);

  return sortBy(inTaskOrder(uniqBy(sortBy(own, 'updatedAt').reverse(), keyOf)), 'day');
}

/**
 * A visit's tasks on each of its days, and any others for which it has a result. A once-a-day task is no longer left when
 * another visit has done it. One that was refused or not needed then is offered again.
 *
 * @returns {VisitTask[]}
 */
export function tasksOfVisit(visit, { tasks, results, now, timezone }) {
  const { from, to } = daysOfVisit(visit, { now, timezone });
  const recorded = resultsOfVisit(visit, results);
  const ownByKey = keyBy(recorded, keyOf);
  const othersByKey = groupBy(
    results.filter(({ visitId, result }) => visitId !== visit.id && result),
    keyOf,
  );
  const planned = tasks.filter(
    ({ archived, createdAt }) => !archived && (isClockedIn(visit) || createdAt <= endSoFar(visit, now)),
  );
  const due = daysFrom(from, to).flatMap((day) =>
    planned.filter(({ weekdays }) => weekdays.includes(weekdayOf(day))).map(({ id }) => ({ day, taskId: id })),
  );

  const rows = uniqBy([...due, ...recorded], keyOf).map(({ day, taskId }) => {
    const key = keyOf({ day, taskId });
    const task = tasks.find(({ id }) => id === taskId);
    const own = ownByKey[key];
    const others = othersByKey[key] ?? [];
    const doneForTheDay = task?.eachVisit ? undefined : others.find(({ result }) => result === 'done');
    const other = doneForTheDay ?? maxBy(others, 'createdAt');

    return { key, day, task, words: own ?? task, own, other, isLeft: !own?.result && !doneForTheDay };
  });

  return sortBy(rows, ['day', ({ words }) => typeRank(words), 'task.createdAt']);
}

/** The fields of the first result that a visit records for one of its VisitTasks. */
export const newResult = (visit, { day, task }, result, timezone) => ({
  ...visitLink(visit),
  taskId: task.id,
  ...pick(task, TASK_WORDS),
  day,
  dueFrom: Math.max(visitSpan(visit).start, instantOf(day, '00:00', timezone)),
  result,
});
