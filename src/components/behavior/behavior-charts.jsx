import { useTranslation } from 'react-i18next';

import { behaviorSummary } from '#domain/behavior/behavior.js';
import { BarChart } from '#src/components/bar-chart.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useGrowingHistory } from '#src/hooks/use-growing-history.js';
import { useToday } from '#src/hooks/use-today.js';

const DIRECTIONS = ['down', 'level', 'up'];

export function BehaviorCharts({ clientId }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { records, complete } = useGrowingHistory('incidents', clientId).result;
  const { total, byType, byTime, byWeek } = behaviorSummary(records, useToday(), useAccount().agency.timezone);
  const [before, last] = byWeek.slice(-2).map(({ count }) => count);

  if (!complete || total === 0) return null;

  return (
    <>
      <BarChart
        bars={byType.map(({ name, count }) => ({ label: name, count }))}
        remark={t('behavior:chart.total', { count: total })}
        title={t('behavior:chart.byType')}
      />
      <BarChart
        columns
        bars={byTime.map(({ name, count }) => ({ label: t(`behavior:chart.part.${name}`), count }))}
        title={t('behavior:chart.byTime')}
      />
      <BarChart
        columns
        bars={byWeek.map(({ from, count }) => ({ label: format.shortDate(from), count }))}
        remark={t(`behavior:chart.trend.${DIRECTIONS[Math.sign(last - before) + 1]}`)}
        title={t('behavior:chart.byWeek')}
      />
    </>
  );
}
