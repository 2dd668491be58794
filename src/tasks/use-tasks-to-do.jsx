import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NextTask } from '#src/components/tasks/next-task.jsx';
import { useServices } from '#src/hooks/use-services.js';
import { useToday } from '#src/hooks/use-today.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';

import { leftLabel } from './task-words.js';
import { tasksRow } from './use-tasks-left.js';
import { useVisitTasks } from './use-visit-tasks.js';

// A tapped task stays this long, so that its result is seen and a double tap cannot answer for the next one.
const STAYS_MS = 900;

/**
 * Today's next task with its three buttons, and a row that opens all of the visit's tasks.
 *
 * @returns {import('#src/home/to-do.js').ToDo[]}
 */
export function useTasksToDo(visit) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const today = useToday();
  const { tasks, left, complete, downloading } = useVisitTasks(visit);
  const [tapped, setTapped] = useState(null);
  const next = tasks.find(({ key }) => key === tapped?.key) ?? left.find(({ day }) => day === today);

  useEffect(() => (tapped ? clock.after(STAYS_MS, () => setTapped(null)) : undefined), [clock, tapped]);

  return [
    next && {
      id: 'nextTask',
      when: 'duringVisit',
      element: <NextTask key={next.key} item={next} visit={visit} onTap={() => setTapped({ key: next.key })} />,
    },
    tasks.length > 0 && {
      ...tasksRow(visit),
      when: next ? 'duringVisit' : 'later',
      title: t('tasks:all'),
      detail: joinWithDots([leftLabel(tasks), next && !complete && !downloading && t('tasks:othersUnknown')]),
    },
  ].filter(Boolean);
}
