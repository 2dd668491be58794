import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { drugLabel } from '#domain/drugs/drug-label.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useRecordsById } from '#src/hooks/use-record.js';
import { doseLabel, whenLabel } from '#src/medications/dose-words.js';
import { useCountedDose } from '#src/medications/use-counted-dose.js';

import { DoseCard } from './dose-card.jsx';

/** A dose that a supervisor's phone knows only from the totals: its drug, time and status, and who recorded it. */
export const CountedDoseCard = memo(function CountedDoseCard({ dose, today }) {
  const { t } = useTranslation();
  const format = useFormat();
  const users = useRecordsById('users');
  const { version, isAwaited, open } = useCountedDose(dose);
  const when = whenLabel(format, dose.scheduledAt ?? dose.givenAt, today);
  const shown =
    dose.status === 'followUp'
      ? { status: 'due', when: t('medications:followUp.title'), dose: t('medications:followUp.prompt', { when }) }
      : { status: dose.status, when, dose: isAwaited && doseLabel(format, version) };

  return (
    <DoseCard
      {...shown}
      drug={version ? drugLabel(version) : '…'}
      note={dose.workerIds?.flatMap((id) => users.get(id)?.displayName ?? []).join(', ')}
      onPress={open}
    />
  );
});
