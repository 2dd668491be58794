import { z } from 'zod';

import { careRecord, id, instant, longText, record, shortText, wholeBetween } from '../records/fields.js';

/** In the order in which a visit lists them. A task of the last type is named by its supervisor. */
export const TASK_TYPES = [
  ...['bathing', 'grooming', 'dressing', 'toileting', 'transfers', 'meals', 'exercise'],
  ...['housekeeping', 'laundry', 'shopping', 'ownWords'],
];

export const TASK_RESULTS = ['done', 'refused', 'notNeeded'];

const taskWords = { taskType: z.enum(TASK_TYPES), taskName: shortText.nullish(), taskNameEs: shortText.nullish() };

/** The fields that name a task. A result keeps a copy, so renaming the task does not change the past. */
export const TASK_WORDS = Object.keys(taskWords);

const isNamed = [
  ({ taskType, taskName }) => taskType !== 'ownWords' || Boolean(taskName),
  { path: ['taskName'], error: 'validation:required' },
];

export const taskSchema = record({
  clientId: id,
  ...taskWords,
  taskDetails: longText.nullish(),
  // Monday is 1.
  weekdays: z.array(wholeBetween(1, 7)).min(1).max(7),
  // Otherwise it is needed once a day, whoever does it.
  eachVisit: z.boolean().default(false),
  archived: z.boolean().default(false),
}).refine(...isNamed);

export const taskResultSchema = careRecord({
  visitId: id,
  // In a group visit, the client's attendance.
  attendanceId: id.nullish(),
  taskId: id,
  ...taskWords,
  // The visit's start, or midnight on a later day of the visit. It gives the `day`, however late the result is entered.
  dueFrom: instant,
  // Null once a result that was tapped by mistake has been cleared.
  result: z.enum(TASK_RESULTS).nullish(),
  notes: longText.nullish(),
}).refine(...isNamed);
