import sortBy from 'lodash/sortBy.js';
import { useTranslation } from 'react-i18next';

import { SelectField } from '#src/forms/select-field.jsx';
import { useRecordsById } from '#src/hooks/use-record.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { useWarningWords } from '#src/shifts/use-warning-words.js';

/** Chooses a shift's worker among its `candidates`. Until the form has a client and times there are none, and it lists the team. */
export function WorkerField({ control, value, candidates }) {
  const { t } = useTranslation();
  const words = useWarningWords();
  const users = [...useRecordsById('users').values()];
  const unranked = users.filter(({ id, active }) => (active ? candidates.length === 0 : id === value));
  const options = [
    { value: null, label: t('shifts:form.leaveOpen') },
    ...candidates.map((candidate) => ({
      value: candidate.id,
      label: candidate.worker.displayName,
      detail: joinWithDots([...candidate.warnings.map(words.label), words.candidate(candidate)]),
    })),
    ...sortBy(unranked, 'displayName').map(({ id, displayName }) => ({ value: id, label: displayName })),
  ];

  return <SelectField control={control} label={t('fields:name.workerName')} name="workerId" options={options} />;
}
