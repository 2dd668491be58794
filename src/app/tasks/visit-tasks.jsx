import groupBy from 'lodash/groupBy.js';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '#src/components/empty-state.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { NotDownloaded } from '#src/components/not-downloaded.jsx';
import { MissingRecord } from '#src/components/records/missing-record.jsx';
import { SignedNoteNotice } from '#src/components/tasks/signed-note-notice.jsx';
import { TaskCard } from '#src/components/tasks/task-card.jsx';
import { useClientVisits } from '#src/groups/use-client-visits.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useToday } from '#src/hooks/use-today.js';
import { leftLabel, TASKS_ICON } from '#src/tasks/task-words.js';
import { useVisitTasks } from '#src/tasks/use-visit-tasks.js';
import { useVisit } from '#src/visits/use-visit.js';

export function VisitTasksScreen({ route: { params } }) {
  const { t } = useTranslation();
  const result = useVisit({ id: params.id, day: params.day });
  const members = useClientVisits(result.record);
  const visit = members.all.find(({ clientId }) => clientId === (params.clientId ?? result.record.clientId));

  return visit && !members.loading ? (
    <VisitTasks visit={visit} />
  ) : (
    <MissingRecord result={result.record ? members : result} title={t('tasks:title')} />
  );
}

function VisitTasks({ visit }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { tasks, loading, complete, downloading } = useVisitTasks(visit);

  return (
    <Screen subtitle={visit.clientName} title={t('tasks:title')}>
      {complete ? null : <NotDownloaded downloading={downloading} />}
      <SignedNoteNotice clientId={visit.clientId} day={visit.day} visitId={visit.id} />
      {Object.entries(groupBy(tasks, 'day')).map(([day, items]) => (
        <Section key={day} detail={leftLabel(items)} title={format.nearDay(day, today)}>
          {items.map((item) => (
            <TaskCard key={item.key} item={item} visit={visit} />
          ))}
        </Section>
      ))}
      {complete && !loading && tasks.length === 0 ? (
        <EmptyState icon={TASKS_ICON} title={t('tasks:noneInVisit')} />
      ) : null}
    </Screen>
  );
}
