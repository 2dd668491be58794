import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { drugLabel } from '#domain/drug-label.js';
import { isOpen, stands, statusOf } from '#domain/slot-status.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useOpenSlot } from '#src/medications/use-open-slot.js';

import { doseLabel, holdLabel, omissionLabel, whenLabel } from './describe.js';
import { DoseCard } from './dose-card.jsx';

/** A slot is never called due or overdue while its entry could be among the records that are not on the phone. */
export function shownStatus(slot, { now, complete }) {
  const status = statusOf(slot, now);

  return complete || !isOpen(slot) || status === 'pending' ? status : 'unknown';
}

/** `day` is the day that the list around it shows. */
export const SlotCard = memo(function SlotCard({ slot, status, today, day }) {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpenSlot();
  const { entry, entries, omission, hold, version } = slot;
  const standing = entries.filter(stands).length;

  function note() {
    if (entry) return entry.refusalReason;
    if (omission) return omissionLabel(t, omission);
    if (hold) return holdLabel(t, hold);

    return entries.length > 0 ? t('medications:slot.reopened') : version.instructions;
  }

  return (
    <DoseCard
      dose={doseLabel(format, status === 'given' ? entry : version)}
      drug={drugLabel(version)}
      note={note()}
      record={entry ?? omission}
      status={status}
      warning={standing > 1 && t('medications:slot.recordedTimes', { times: standing })}
      when={whenLabel(format, slot.scheduledAt, today, day)}
      onPress={() => open(slot)}
    />
  );
});
