import sortBy from 'lodash/sortBy.js';
import { z } from 'zod';

import { WEEKDAYS } from '#domain/calendar/days.js';
import { longText, shortText } from '#domain/records/fields.js';
import { TASK_TYPES } from '#domain/tasks/schemas.js';
import { optional, requiredWhen } from '#src/forms/schema.js';

export const taskFormSchema = z
  .object({
    taskType: z.enum(TASK_TYPES),
    taskName: optional(shortText),
    taskNameEs: optional(shortText),
    taskDetails: optional(longText),
    weekdays: z.array(z.int()).min(1, 'tasks:form.chooseDay'),
    eachVisit: z.boolean(),
  })
  .check(requiredWhen('taskName', ({ taskType }) => taskType === 'ownWords'));

export const taskDefaults = (task) => ({
  taskType: task?.taskType ?? null,
  taskName: task?.taskName ?? '',
  taskNameEs: task?.taskNameEs ?? '',
  taskDetails: task?.taskDetails ?? '',
  weekdays: task?.weekdays ?? WEEKDAYS,
  eachVisit: task?.eachVisit ?? false,
});

/** A task's fields from its form. Words that were typed before a listed type was chosen are dropped. */
export const taskFromForm = (values) => ({
  ...values,
  ...(values.taskType !== 'ownWords' && { taskName: null, taskNameEs: null }),
  weekdays: sortBy(values.weekdays),
});
