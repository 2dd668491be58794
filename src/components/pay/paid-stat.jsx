import { useTranslation } from 'react-i18next';

import { differsFromVisits, paidBetween } from '#domain/pay/paid-time.js';
import { Stat } from '#src/components/stat.jsx';
import { useFormat } from '#src/hooks/use-format.js';

/** A period's paid time, unless it is simply that of its visits. `paid` is from `usePaidTime`. */
export function PaidStat({ paid: { pay, loading, downloading }, period }) {
  const { t } = useTranslation();
  const format = useFormat();
  const label = t('pay:paidTime');

  if (loading || downloading) return null;
  if (!pay) return <Stat detail={t('common:download.missingTitle')} label={label} value="—" />;

  const total = paidBetween(pay.days, period);

  return differsFromVisits(total) ? <Stat label={label} tone="success" value={format.duration(total.ms)} /> : null;
}
