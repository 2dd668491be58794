import uniq from 'lodash/uniq.js';
import { useTranslation } from 'react-i18next';

import { routes } from '#src/navigation/routes.js';

import { taskLabel, TASKS_ICON } from './task-words.js';
import { useVisitTasks } from './use-visit-tasks.js';

/** A row that opens a visit's tasks, without its title. */
export const tasksRow = ({ id, day, clientId }) => ({
  id: 'tasks',
  icon: TASKS_ICON,
  route: routes.visitTasks,
  params: { id, day, clientId },
});

/** For clocking out: one row that names the tasks still without a result, or no row. */
export function useTasksLeft(visit) {
  const { t } = useTranslation();
  const names = uniq(useVisitTasks(visit).left.map(({ words }) => taskLabel(words)));

  return names.length > 0 ? [{ ...tasksRow(visit), title: t('tasks:named', { names: names.join(', ') }) }] : [];
}
