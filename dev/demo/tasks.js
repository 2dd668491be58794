import { MINUTE } from '#domain/calendar/days.js';
import { newResult, tasksOfVisit } from '#domain/tasks/visit-tasks.js';

import { TIMEZONE } from '../seed/people.js';

const DAYS_IN_USE = 10;

const TASKS = {
  eleanor: [
    { taskType: 'bathing', weekdays: [1, 3, 5], taskDetails: 'Use the shower chair. She washes her own face.' },
    { taskType: 'dressing' },
    { taskType: 'meals', eachVisit: true },
    { taskType: 'laundry', weekdays: [2, 6] },
    { taskType: 'ownWords', taskName: 'Check her feet for sores', taskNameEs: 'Revisar si tiene llagas en los pies' },
  ],
  walter: [
    { taskType: 'transfers', eachVisit: true, taskDetails: 'Let him sit for a minute before he stands.' },
    { taskType: 'meals', eachVisit: true },
    { taskType: 'housekeeping', weekdays: [1, 4] },
  ],
  mei: [{ taskType: 'grooming' }, { taskType: 'toileting', eachVisit: true }, { taskType: 'meals', eachVisit: true }],
  jose: [{ taskType: 'grooming' }, { taskType: 'exercise' }, { taskType: 'shopping', weekdays: [6] }],
};

export async function addTasks({ agency, members, random, time, latest }, shifts) {
  for (const [clientId, plan] of Object.entries(TASKS)) {
    const made = { author: members.dana, at: time(DAYS_IN_USE + 1, '10:45') };
    const [tasks, results] = [[], []];

    for (const fields of plan)
      tasks.push(await agency.add('careTasks', { clientId, weekdays: [1, 2, 3, 4, 5, 6, 7], ...fields }, made));

    for (const { visit, author, inAt, outAt, ...shift } of shifts) {
      if (shift.clientId !== clientId || shift.night || shift.daysAgo > DAYS_IN_USE) continue;

      for (const item of tasksOfVisit(visit, { tasks, results, now: inAt, timezone: TIMEZONE })) {
        const at = random.between(inAt + 10 * MINUTE, outAt - 10 * MINUTE);
        const result = random.chance(0.85) ? 'done' : random.pick(['refused', 'notNeeded']);
        const notes = result === 'refused' ? 'Too tired. Offered again later, with the same answer.' : null;

        if (item.isLeft && at <= latest)
          results.push(
            await agency.add('taskResults', { ...newResult(visit, item, result, TIMEZONE), notes }, { author, at }),
          );
      }
    }
  }
}
