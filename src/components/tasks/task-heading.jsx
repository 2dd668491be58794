import { useTranslation } from 'react-i18next';

import { Icon } from '#src/components/icon.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { resultLabel, taskIcon, taskLabel } from '#src/tasks/task-words.js';

/** A VisitTask's name, its supervisor's instructions, and what another visit recorded for it that day. */
export function TaskHeading({ item: { words, task, other } }) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Row align="flex-start" gap="md">
      <Icon color="primary" name={taskIcon(words)} />
      <Column grow gap="xs">
        <Text variant="strong">{taskLabel(words)}</Text>
        {task?.taskDetails ? <Text variant="detail">{task.taskDetails}</Text> : null}
        {other ? (
          <Text color={other.result === 'done' ? 'success' : 'warning'} variant="detail">
            {joinWithDots([
              t('tasks:otherVisit', { result: resultLabel(other.result) }),
              other.authorName,
              format.time(other.createdAt),
            ])}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}
