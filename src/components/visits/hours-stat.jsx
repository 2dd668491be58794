import { useTranslation } from 'react-i18next';

import { totalBetween } from '#domain/visits/time-totals.js';
import { Stat } from '#src/components/stat.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useVisitWords } from '#src/visits/use-visit-words.js';

/** A period's paid hours, with any requested time shown separately. `worked` is from `useTimeWorked`. */
export function HoursStat({ worked: { result, counted, requested }, period, ...stat }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useVisitWords();
  const asked = totalBetween(requested, period);

  if (result.loading) return <Stat value="—" {...stat} />;
  if (!result.complete)
    return (
      <Stat detail={t(result.downloading ? 'common:loading' : 'common:download.missingTitle')} value="—" {...stat} />
    );

  return (
    <Stat
      detail={asked ? t('history:requestedTime', { time: words.signed(asked) }) : undefined}
      value={format.duration(totalBetween(counted, period))}
      {...stat}
    />
  );
}
