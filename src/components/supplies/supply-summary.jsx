import { useTranslation } from 'react-i18next';

import { countToConfirm } from '#domain/supplies/count-results.js';
import { Card } from '#src/components/card.jsx';
import { StaleSyncNotice } from '#src/components/medications/stale-sync-notice.jsx';
import { Notice } from '#src/components/notice.jsx';
import { Text } from '#src/components/text.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useNow } from '#src/hooks/use-now.js';
import { amountLabel } from '#src/medications/dose-words.js';
import { lowLabel } from '#src/supplies/supply-words.js';

/** A supply's warnings, and its balance if `showsBalance`. */
export function SupplySummary({ supply: { order, counts, balance, daysLeft }, showsBalance }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const waiting = countToConfirm(counts, useAccount().user.id, now);

  // Nobody records deliveries while counting is stopped, so there is no balance to show.
  if (order.countingStopped) return <Notice message={t('supplies:stopped')} tone="neutral" />;

  return (
    <>
      {showsBalance ? (
        <>
          <Card>
            <Text variant="detail">{t('supplies:balance.title')}</Text>
            {balance == null ? (
              <Text>{t('supplies:balance.unknown')}</Text>
            ) : (
              <Text tabular color={balance < 0 ? 'danger' : 'text'} variant="figure">
                {amountLabel(format, balance, order.countedIn)}
              </Text>
            )}
            {balance < 0 ? <Text>{t('supplies:balance.negative')}</Text> : null}
          </Card>
          <StaleSyncNotice now={now} />
        </>
      ) : (
        <Text variant="detail">{t('supplies:balance.hidden')}</Text>
      )}
      {daysLeft == null ? null : (
        <Notice message={t('supplies:low.hint')} title={lowLabel(t, daysLeft, showsBalance)} tone="warning" />
      )}
      {waiting ? <Notice message={t('supplies:waiting', { name: waiting.record.authorName })} /> : null}
    </>
  );
}
