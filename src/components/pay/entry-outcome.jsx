import { useTranslation } from 'react-i18next';

import { addDays } from '#domain/calendar/days.js';
import { entryEffect } from '#domain/pay/entry-effect.js';
import { stillCounts } from '#domain/records/voiding.js';
import { Notice } from '#src/components/notice.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { usePayRecords } from '#src/pay/use-paid-time.js';

/** Says what an entry does to pay, where that is not simply its length. */
export function EntryOutcome({ entry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { timezone } = useAccount().agency;
  const around = usePayRecords({ userId: entry.userId, from: entry.day, to: addDays(entry.day, 1) });

  if (!stillCounts(entry) || around.loading || !around.complete) return null;

  const { ms, alreadyPaid, cause } = entryEffect(entry, around, timezone);

  if (cause) return <Notice message={t(`pay:effect.cause.${cause}`)} tone="neutral" />;
  if (ms < 0) return <Notice message={t('pay:effect.unpaid', { time: format.duration(-ms) })} />;

  return alreadyPaid > 0 ? (
    <Notice message={t('pay:effect.alreadyPaid', { time: format.duration(alreadyPaid) })} tone="warning" />
  ) : null;
}
