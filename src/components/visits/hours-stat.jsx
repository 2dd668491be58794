import { useTranslation } from 'react-i18next';

import { paidBetween } from '#domain/pay/paid-time.js';
import { totalBetween } from '#domain/visits/time-totals.js';
import { Stat } from '#src/components/stat.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { paidInAll } from '#src/pay/pay-words.js';
import { useVisitWords } from '#src/visits/use-visit-words.js';

/**
 * The hours of a period's visits, with its paid time and any requested time shown separately. `worked` is from
 * `useTimeWorked`, and the optional `pay` from `usePaidTime`.
 */
export function HoursStat({ worked: { result, counted, requested }, pay, period, ...stat }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useVisitWords();
  const asked = totalBetween(requested, period);
  const details = [
    pay && paidInAll(t, format, paidBetween(pay.days, period)),
    asked && t('history:requestedTime', { time: words.signed(asked) }),
  ];

  if (result.loading) return <Stat value="—" {...stat} />;
  if (!result.complete)
    return (
      <Stat detail={t(result.downloading ? 'common:loading' : 'common:download.missingTitle')} value="—" {...stat} />
    );

  return (
    <Stat
      detail={details.filter(Boolean).join('\n')}
      value={format.duration(totalBetween(counted, period))}
      {...stat}
    />
  );
}
