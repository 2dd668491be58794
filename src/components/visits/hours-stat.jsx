import { useTranslation } from 'react-i18next';

import { Stat } from '#src/components/stat.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useVisitWords } from '#src/visits/use-visit-words.js';

/**
 * The hours of a period's visits, with its paid time and any requested time shown separately.
 *
 * @param {{ hours: import('#domain/pay/hours.js').Hours, result: object }} props `result` is the state of their records.
 */
export function HoursStat({ hours: { counted, paid, requested }, result, ...stat }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useVisitWords();
  const details = [
    paid !== undefined && t('pay:paidInAll', { time: format.duration(paid) }),
    requested && t('history:requestedTime', { time: words.signed(requested) }),
  ];

  if (result.loading) return <Stat value="—" {...stat} />;
  if (!result.complete)
    return (
      <Stat detail={t(result.downloading ? 'common:loading' : 'common:download.missingTitle')} value="—" {...stat} />
    );

  return <Stat detail={details.filter(Boolean).join('\n')} value={format.duration(counted)} {...stat} />;
}
