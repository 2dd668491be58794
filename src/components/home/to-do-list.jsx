import { useTranslation } from 'react-i18next';

import { useToDo } from '#src/home/use-to-do.js';

import { ToDoRows } from './to-do-rows.jsx';

/** The next few things to do during an open visit. */
export function ToDoList({ visit }) {
  const { t } = useTranslation();
  const rows = useToDo(visit);
  const heading = visit.stays ? t('groups:toDoFor', { name: visit.clientName }) : t('home:toDo.title');

  return <ToDoRows heading={heading} rows={rows} />;
}
