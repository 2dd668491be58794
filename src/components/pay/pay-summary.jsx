import { useTranslation } from 'react-i18next';

import { paidBetween } from '#domain/pay/paid-time.js';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { ValueRow } from '#src/components/value-row.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { payFigures } from '#src/pay/pay-words.js';

/** What a period pays besides its visits, and its overtime. `pay` is from `usePaidTime`. */
export function PaySummary({ pay: { days, overtime, double }, period }) {
  const { t } = useTranslation();
  const format = useFormat();
  const figures = payFigures(t, format, { ...paidBetween(days, period), overtime, double });

  return figures.length > 0 ? (
    <RowGroup>
      {figures.map((figure) => (
        <ValueRow key={figure.label} {...figure} />
      ))}
    </RowGroup>
  ) : null;
}
