import pick from 'lodash/pick.js';

import { OPEN_ENDED } from '../records/matters-until.js';
import { care, carePlan } from '../records/rows.js';
import { TASK_WORDS, taskResultSchema, taskSchema } from './schemas.js';

const describe = (record) => ({ task: pick(record, TASK_WORDS) });

export const taskEntities = {
  careTasks: {
    ...carePlan,
    schema: taskSchema,
    sinceFormat: 2,
    endsAt: ({ archived, updatedAt }) => (archived ? updatedAt : OPEN_ENDED),
    describe,
  },
  taskResults: {
    ...care,
    schema: taskResultSchema,
    sinceFormat: 2,
    datedBy: ['dueFrom'],
    parents: { visitId: 'visits', attendanceId: 'attendances', taskId: 'careTasks' },
    edits: 'latest',
    history: true,
    period: 'week',
    splitBy: 'client',
    describe,
  },
};
