import { useTranslation } from 'react-i18next';

import { latestReading } from '#domain/readings/reading-history.js';
import { isOutsideLimits } from '#domain/readings/reading-limits.js';
import { READING_TYPES } from '#domain/readings/reading-types.js';
import { readingLimitFields } from '#domain/readings/schemas.js';
import { useGrowingHistory } from '#src/hooks/use-growing-history.js';
import { useRecordsById } from '#src/hooks/use-record.js';
import { useToday } from '#src/hooks/use-today.js';

import { readingLabel, typeLabel } from './reading-words.js';

/**
 * Sums up a client's readings of today as a ListRow's `detail` and `danger`. Gives null if she has no limits and no recent
 * readings.
 */
export function useReadingsToday(clientId) {
  const { t } = useTranslation();
  const today = useToday();
  const client = useRecordsById('clients').get(clientId);
  const { records } = useGrowingHistory('readings', clientId).result;
  const ofToday = records.filter(({ day }) => day === today);
  const latest = READING_TYPES.flatMap((type) => latestReading(ofToday, type) ?? []);
  const outside = latest.filter(isOutsideLimits).map((reading) => readingLabel(t, reading));
  const types = latest.map(({ readingType }) => typeLabel(t, readingType).toLowerCase()).join(', ');

  if (records.length === 0 && !Object.keys(readingLimitFields).some((name) => client?.[name])) return null;
  if (outside.length > 0) return { danger: true, detail: [t('readings:outside.chip'), ...outside].join('\n') };

  return { detail: types && t('readings:today', { types }) };
}
