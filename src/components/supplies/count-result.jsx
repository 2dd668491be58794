import { useTranslation } from 'react-i18next';

import { differenceRepeatedBy, resultOf } from '#domain/supplies/count-results.js';
import { CONFIRM_WITHIN } from '#domain/supplies/ledger.js';
import { StaleSyncNotice } from '#src/components/medications/stale-sync-notice.jsx';
import { Notice } from '#src/components/notice.jsx';
import { OnCallNotice } from '#src/components/records/on-call-notice.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useNow } from '#src/hooks/use-now.js';
import { amountLabel } from '#src/medications/dose-words.js';
import { confirmedLabel, differenceLabel } from '#src/supplies/supply-words.js';
import { useSupply } from '#src/supplies/use-supplies.js';

// The phone's ledger includes unsent work, so it comes first. The server's result serves where the ledger does not reach.
function useCountResult(entry) {
  const { supply, loading } = useSupply(entry);
  const line = supply?.counts.find(({ id }) => id === entry.id);

  if (!line || (line.difference == null && !line.opens)) return { ...entry, loading };

  return {
    ...resultOf(line, supply.counts),
    unit: supply.order.countedIn,
    repeats: differenceRepeatedBy(line, supply.counts),
  };
}

/** How a count came out, and whether a second person has confirmed it. */
export function CountResult({ entry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const result = useCountResult(entry);
  const { loading, opensLedger, expectedQuantity, difference, tolerance, confirmedBy, repeats, unit } = result;
  const { settlement } = entry;
  const title = differenceLabel(t, format, repeats ?? result, unit);
  const isConfirmed = confirmedBy?.length > 0;

  function outcome() {
    if (opensLedger) return { message: t('supplies:result.firstHint') };
    if (difference == null) return { tone: 'warning', message: t('supplies:result.uncheckedHint') };
    if (repeats) return { tone: 'danger', message: t('supplies:result.same', { name: repeats.record.authorName }) };
    if (difference === 0)
      return {
        tone: 'success',
        message: tolerance ? t('supplies:result.within', { amount: amountLabel(format, tolerance, unit) }) : null,
      };

    return {
      tone: 'danger',
      message: t('supplies:result.differsHint', { amount: amountLabel(format, expectedQuantity, unit) }),
    };
  }

  return loading ? null : (
    <>
      <Notice announce title={title} {...outcome()} />
      {difference ? <StaleSyncNotice now={now} /> : null}
      <Notice
        icon={isConfirmed ? 'account-check-outline' : 'account-question-outline'}
        message={isConfirmed || now - entry.at > CONFIRM_WITHIN ? null : t('supplies:result.unconfirmedHint')}
        title={confirmedLabel(t, result)}
        tone="neutral"
      />
      {difference && !settlement ? <OnCallNotice flags={['countDiffers']} record={entry} /> : null}
      {settlement ? (
        <Notice
          message={settlement.note}
          title={t('supplies:result.settled', { name: settlement.authorName })}
          tone="neutral"
        />
      ) : null}
    </>
  );
}
