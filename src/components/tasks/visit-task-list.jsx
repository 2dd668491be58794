import { useNavigation } from '@react-navigation/native';
import pick from 'lodash/pick.js';
import { useTranslation } from 'react-i18next';

import { isClockedIn, visitSpan } from '#domain/visits/visit-span.js';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { NotDownloaded } from '#src/components/not-downloaded.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { routes } from '#src/navigation/routes.js';
import { resultLabel, taskIcon, taskLabel } from '#src/tasks/task-words.js';
import { useVisitTasks } from '#src/tasks/use-visit-tasks.js';

import { ResultChip } from './result-chip.jsx';

/** The tasks on a visit's own screen. It takes no room for a client who has none. */
export function VisitTaskList({ visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { user } = useAccount();
  const { tasks, complete, downloading } = useVisitTasks(visit);
  const open = (route, record) => () => navigation.navigate(route, pick(record, 'clientId', 'id', 'day'));
  // A task that was edited after the visit began may have had other days then, so it is not said to be left.
  const wasDue = ({ task }) => isClockedIn(visit) || task.updatedAt <= visitSpan(visit).start;
  const shown = tasks.filter((item) => item.own || (complete && item.isLeft && wasDue(item)));
  const severalDays = tasks.some(({ day }) => day !== tasks[0].day);
  const title = visit.stays ? t('groups:tasksOf', { name: visit.clientName }) : t('tasks:title');
  const label = joinWithDots([t('tasks:edit'), visit.stays && visit.clientName]);
  const change = { title: t('common:edit'), label, onPress: open(routes.visitTasks, visit) };

  if (tasks.length === 0) return null;

  return (
    <Section action={visit.userId === user.id && !visit.deleted ? change : null} title={title}>
      {complete ? null : <NotDownloaded downloading={downloading} />}
      {shown.length > 0 ? (
        <RowGroup>
          {shown.map(({ key, day, words, own }) => (
            <ListRow
              key={key}
              detail={joinWithDots([severalDays && format.day(day), own?.notes])}
              icon={taskIcon(words)}
              label={[taskLabel(words), severalDays && format.day(day), own?.notes, resultLabel(own?.result)]}
              right={<ResultChip result={own?.result} />}
              title={taskLabel(words)}
              onPress={own ? open(routes.taskResult, own) : undefined}
            />
          ))}
        </RowGroup>
      ) : null}
    </Section>
  );
}
