import { useTranslation } from 'react-i18next';

import { countsBySpan } from '#domain/readings/reading-history.js';
import { BarChart } from '#src/components/bar-chart.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useToday } from '#src/hooks/use-today.js';

/** Bowel movements on each of the last seven days, or seizures in each of the last five weeks. */
export function CountChart({ readingType, readings }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { title, label, ...periods } =
    readingType === 'bowel'
      ? { title: t('readings:chart.byDay'), label: format.weekday, spans: 7, days: 1 }
      : { title: t('readings:chart.byWeek'), label: format.shortDate, spans: 5, days: 7 };
  const counts = countsBySpan(readings, { today, ...periods });

  return <BarChart columns bars={counts.map(({ from, count }) => ({ label: label(from), count }))} title={title} />;
}
