import { newResult } from '#domain/tasks/visit-tasks.js';

/** Adds a task that the client has had since last week, by default on every day. */
export const addTask = (agency, fields) =>
  agency.add('careTasks', { weekdays: [1, 2, 3, 4, 5, 6, 7], ...fields }, { at: agency.time('08:00', -7) });

/** Adds a task's result to a visit, on the visit's first day and by default at its start. */
export const addResult = (agency, { visit, task, result, day = visit.day, notes }, made) =>
  agency.add(
    'taskResults',
    { ...newResult(visit, { day, task }, result, agency.timezone), notes },
    { at: visit.inAt, ...made },
  );

/** Taps one of a task's three results. */
export const tick = (phone, task, result) =>
  phone.page.getByRole('radiogroup', { name: task }).getByRole('radio', { name: result }).click();
