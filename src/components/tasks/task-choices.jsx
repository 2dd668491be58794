import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { TASK_RESULTS } from '#domain/tasks/schemas.js';
import { newResult } from '#domain/tasks/visit-tasks.js';
import { Segmented } from '#src/components/segmented.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useAction } from '#src/hooks/use-action.js';
import { useAnnouncer } from '#src/hooks/use-announcement.js';
import { saveRecord } from '#src/store/record-thunks.js';
import { resultLabel, taskLabel } from '#src/tasks/task-words.js';

/** Done, Refused and Not needed for a VisitTask of the user's own visit. A tap saves the result or changes it. */
export function TaskChoices({ visit, item, onTap }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const announce = useAnnouncer();
  const { timezone } = useAccount().agency;
  const name = taskLabel(item.words);
  const options = TASK_RESULTS.map((value) => ({ value, label: resultLabel(value) }));

  const { run } = useAction(
    async (result) => {
      onTap?.();
      await dispatch(
        saveRecord('taskResults', item.own, item.own ? { result } : newResult(visit, item, result, timezone)),
      );
      announce(`${name}: ${resultLabel(result)}`);
    },
    { failure: t('tasks:notSaved') },
  );

  return <Segmented label={name} options={options} value={item.own?.result} onChange={run} />;
}
