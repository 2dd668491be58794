import { useNavigation } from '@react-navigation/native';
import groupBy from 'lodash/groupBy.js';
import unionBy from 'lodash/unionBy.js';
import uniq from 'lodash/uniq.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { fullName } from '#domain/clients.js';
import { stands, wasGiven } from '#domain/slot-status.js';
import { Notice } from '#src/components/notice.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useRecords } from '#src/hooks/use-records.js';
import { entryParams } from '#src/medications/use-open-slot.js';
import { useRound } from '#src/medications/use-round.js';
import { routes } from '#src/navigation/routes.js';

import { whenLabel } from './describe.js';

// The phone sees recent pairs for itself. A conflict covers one that came to light days later, and its closing ends the notice.
function useSlotsRecordedTwice() {
  const { user } = useAccount();
  const { entries, today, yesterday } = useRound();
  const open = useRecords('conflicts', { current: true, userId: user.id }).records;
  const recent = useRecords('conflicts', { userId: user.id, from: yesterday, to: today }).records;

  return useMemo(() => {
    const doubles = unionBy(open, recent, 'id').filter(({ kind }) => kind === 'doubleDose');
    const reviewed = new Set(doubles.filter(({ status }) => status !== 'open').map(({ record }) => record.slotId));
    const disputed = doubles.flatMap(({ record, others }) => [record, ...others]);
    const isMine = ({ userId, slotId }) => slotId && userId === user.id;

    // A supervisor's phone has the whole agency's doses, and seldom one of her own.
    if (!entries.some(isMine) && !disputed.some(isMine)) return [];

    const known = unionBy(entries, disputed, 'id').filter(stands);
    const mine = new Set(known.filter(isMine).map(({ slotId }) => slotId));
    const shared = known.filter(({ slotId }) => mine.has(slotId) && !reviewed.has(slotId));

    return Object.values(groupBy(shared, 'slotId'))
      .filter(
        (all) => all.length > 1 && (all.filter(wasGiven).length > 1 || all.some(({ userId }) => userId !== user.id)),
      )
      .map((all) => ({ all, own: all.find(({ userId }) => userId === user.id) }));
  }, [entries, open, recent, user.id]);
}

/** Tells a worker of each slot that both she and someone else recorded. */
export function RecordedTwice() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { clientsById, today } = useRound();

  return useSlotsRecordedTwice().map(({ all, own }) => {
    const client = clientsById.get(own.clientId);
    const doubled = all.filter(wasGiven).length > 1;

    return client ? (
      <Notice
        key={own.slotId}
        action={{
          title: t('medications:twice.open'),
          onPress: () => navigation.navigate(routes.dose, entryParams(own)),
        }}
        message={t('medications:twice.message', {
          client: fullName(client),
          drug: own.drugName,
          when: whenLabel(format, own.scheduledAt, today),
          names: uniq(all.map(({ authorName }) => authorName)).join(', '),
        })}
        title={doubled ? t('flags:doubleDose.title') : t('medications:twice.title')}
        tone={doubled ? 'danger' : 'warning'}
      />
    ) : null;
  });
}
