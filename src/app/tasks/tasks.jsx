import sortBy from 'lodash/sortBy.js';
import { useTranslation } from 'react-i18next';

import { inTaskOrder } from '#domain/tasks/visit-tasks.js';
import { useClientName } from '#src/clients/use-client-name.js';
import { AddBar } from '#src/components/add-bar.jsx';
import { Chip } from '#src/components/chip.jsx';
import { EmptyState } from '#src/components/empty-state.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { NotDownloaded } from '#src/components/not-downloaded.jsx';
import { SyncBadge } from '#src/components/sync-badge.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useRecords } from '#src/hooks/use-records.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { routes } from '#src/navigation/routes.js';
import { daysLabel, taskIcon, taskLabel, TASKS_ICON } from '#src/tasks/task-words.js';

export function TasksScreen({ navigation, route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isSupervisor } = useAccount();
  const { clientId } = route.params;
  const { records, loading, complete, downloading } = useRecords('careTasks', { clientId });
  const tasks = sortBy(inTaskOrder(records), 'archived').filter(({ archived }) => isSupervisor || !archived);
  const edit = (id) => navigation.navigate(routes.taskEditor, { clientId, id });
  const when = ({ weekdays, eachVisit }) =>
    joinWithDots([daysLabel(format, weekdays), eachVisit && t('fields:name.eachVisit')]);

  return (
    <Screen subtitle={useClientName(clientId)} title={t('tasks:title')}>
      {isSupervisor ? <AddBar title={t('tasks:add')} onPress={() => edit()} /> : null}
      {complete ? null : <NotDownloaded downloading={downloading} />}
      {tasks.length > 0 ? (
        <RowGroup>
          {tasks.map((task) => (
            <ListRow
              key={task.id}
              detail={[when(task), task.taskDetails].filter(Boolean).join('\n')}
              icon={taskIcon(task)}
              right={task.archived ? <Chip label={t('fields:name.archived')} /> : <SyncBadge record={task} />}
              title={taskLabel(task)}
              onPress={isSupervisor ? () => edit(task.id) : undefined}
            />
          ))}
        </RowGroup>
      ) : null}
      {complete && !loading && tasks.length === 0 ? (
        <EmptyState icon={TASKS_ICON} message={t('tasks:empty.message')} title={t('tasks:empty.title')} />
      ) : null}
    </Screen>
  );
}
