import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { inTaskOrder } from '#domain/tasks/visit-tasks.js';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useRecords } from '#src/hooks/use-records.js';
import { routes } from '#src/navigation/routes.js';
import { taskLabel, TASKS_ICON } from '#src/tasks/task-words.js';

/** The way to a client's tasks. A caregiver sees it only if there are any. */
export function ClientTasksRow({ clientId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isSupervisor } = useAccount();
  const tasks = inTaskOrder(useRecords('careTasks', { clientId }).records.filter(({ archived }) => !archived));

  return isSupervisor || tasks.length > 0 ? (
    <RowGroup>
      <ListRow
        detail={tasks.map((task) => taskLabel(task)).join(', ')}
        icon={TASKS_ICON}
        title={t('tasks:title')}
        onPress={() => navigation.navigate(routes.tasks, { clientId })}
      />
    </RowGroup>
  ) : null;
}
