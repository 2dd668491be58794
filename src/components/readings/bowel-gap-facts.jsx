import { useTranslation } from 'react-i18next';

import { RowGroup } from '#src/components/layout/row-group.jsx';
import { ValueRow } from '#src/components/value-row.jsx';
import { useFormat } from '#src/hooks/use-format.js';

/** The facts of a Review item about days without a bowel movement. */
export function BowelGapFacts({ item: { gap, record } }) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <RowGroup>
      <ValueRow label={t('readings:gap.since')} value={format.dateTime(gap.since)} />
      <ValueRow label={t('readings:gap.limit')} value={t('common:format.days', { count: record.bowelDays })} />
      <ValueRow
        color={gap.endedAt ? 'success' : 'danger'}
        label={t('readings:gap.next')}
        value={gap.endedAt ? format.dateTime(gap.endedAt) : t('readings:gap.noneYet')}
      />
    </RowGroup>
  );
}
