import { useTranslation } from 'react-i18next';

import { timesToSign } from '#domain/signatures/visit-signatures.js';
import { startDay } from '#domain/visits/visit-span.js';
import { Column } from '#src/components/layout/column.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { NotDownloaded } from '#src/components/not-downloaded.jsx';
import { ResultChip } from '#src/components/tasks/result-chip.jsx';
import { Text } from '#src/components/text.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { timesLabel } from '#src/signatures/signature-words.js';
import { taskIcon, taskLabel } from '#src/tasks/task-words.js';
import { useVisitTasks } from '#src/tasks/use-visit-tasks.js';
import { useVisitWords } from '#src/visits/use-visit-words.js';

/** What a client signs for: her own times and tasks. It has no notes, no housemate and nothing to tap. */
export function VisitToSign({ visit }) {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const words = useVisitWords();
  const shownDay = startDay(visit, useAccount().agency.timezone);
  const { tasks, loading, complete, downloading } = useVisitTasks(visit);
  const shown = tasks.filter(({ own, isLeft }) => own?.result || (complete && isLeft));

  return (
    <Column>
      <Column gap="xs">
        <Text tabular variant="heading">
          {timesLabel(words, timesToSign(visit), shownDay)}
        </Text>
        <Text>{joinWithDots([format.day(shownDay), t('signatures:with', { name: visit.authorName })])}</Text>
      </Column>
      {loading || complete ? null : <NotDownloaded downloading={downloading} />}
      {shown.length > 0 ? (
        <RowGroup>
          {shown.map(({ key, day, words: task, own }) => (
            <ListRow
              key={key}
              detail={day === shownDay ? undefined : format.day(day)}
              icon={taskIcon(task)}
              right={<ResultChip result={own?.result} />}
              title={taskLabel(task, i18n.language)}
            />
          ))}
        </RowGroup>
      ) : null}
    </Column>
  );
}
