import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { drugLabel } from '#domain/drugs/drug-label.js';
import { unexplainedAllergies } from '#domain/drugs/order-drugs.js';
import { waitingStop } from '#domain/handover/waiting-reports.js';
import { nurseHoldOn } from '#domain/medications/dose-checks.js';
import { versionToGive } from '#domain/medications/dose-record.js';
import { awaitsEntry, holdOnDose, versionShown, wasGiven } from '#domain/medications/slot-status.js';
import { instructionsOf } from '#domain/orders/instructions.js';
import { needsReading } from '#domain/orders/reading-rules.js';
import { stillCounts } from '#domain/records/voiding.js';
import { useCheckedOrder } from '#src/drugs/use-checked-orders.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useRecordsById } from '#src/hooks/use-record.js';
import { doseLabel, holdLabel, omissionLabel, readingsAndSite, whenLabel } from '#src/medications/dose-words.js';
import { useCrowdingDose } from '#src/medications/use-crowding-dose.js';
import { useOpenSlot } from '#src/medications/use-open-slot.js';

import { DoseCard } from './dose-card.jsx';

/**
 * A scheduled dose and what was recorded for it. `day` is the day of the surrounding list, and a time on any other day
 * shows its date. `warnings` replace those that the card would work out.
 */
export const SlotCard = memo(function SlotCard({ slot, status, now, today, day, warnings }) {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpenSlot();
  const client = useRecordsById('clients').get(slot.clientId);
  const { entry, entries, omission, omissions, scheduledAt } = slot;
  const version = versionShown(slot, now);
  const given = entries.filter(wasGiven);
  const checked = useCheckedOrder(slot.order, client);
  const allergies = awaitsEntry(slot) ? unexplainedAllergies(checked, version) : [];
  const crowding = useCrowdingDose(slot, version);

  function givenNotes() {
    const refusal = entries.find((one) => one.status === 'refused' && stillCounts(one));

    return [
      readingsAndSite(t, entry),
      refusal &&
        t('medications:slot.alsoRefused', { time: format.time(refusal.givenAt), reason: refusal.refusalReason }),
      omission && t('medications:slot.alsoOmitted', { name: omission.authorName, reason: omissionLabel(t, omission) }),
    ];
  }

  function notes() {
    const hold = holdOnDose(slot.holds, slot, now);

    if (entry) return given.length > 0 ? givenNotes() : [entry.refusalReason];
    if (omission) return [omissionLabel(t, omission)];
    if (status === 'cancelled') return [];
    if (hold)
      return [
        holdLabel(t, hold),
        awaitsEntry(slot) && t('medications:slot.dueAfterHold', { time: format.time(hold.until) }),
      ];

    return [
      entries.length + omissions.length > 0 ? t('medications:slot.reopened') : instructionsOf(version),
      needsReading(version) && t('dosing:reading.needed'),
    ];
  }

  function warning() {
    if (given.length > 1) return t('medications:slot.givenTimes', { times: given.length });
    if (given.length > 0 && nurseHoldOn(entry, omissions)) return t('flags:givenAgainstNurse.title');
    if ((entry ?? omission)?.flags?.includes('readingChanged')) return t('flags:readingChanged.title');
    if (given.length > 0) return null;
    if (allergies.length > 0) return t('drugs:allergy.onCard', { allergies: allergies.join('; ') });
    if (awaitsEntry(slot) && waitingStop(client, slot.order, Math.max(now, scheduledAt)))
      return t('medications:concern.stopWaiting.title');
    if (crowding) return t('medications:slot.givenRecently', { when: format.dateTime(crowding.givenAt) });
    if (status !== 'overdue') return null;

    const dose = doseLabel(format, versionToGive(slot.order, { slotId: slot.id, scheduledAt, givenAt: now }));

    return dose !== doseLabel(format, version) && t('medications:slot.changedSince', { dose });
  }

  return (
    <DoseCard
      dose={doseLabel(format, status === 'given' ? entry : version)}
      drug={drugLabel(version)}
      note={notes().filter(Boolean).join('\n')}
      record={entry ?? omission}
      status={status}
      warning={warnings?.join('\n') || warning()}
      when={whenLabel(format, scheduledAt, today, day)}
      onPress={() => open(slot)}
    />
  );
});
