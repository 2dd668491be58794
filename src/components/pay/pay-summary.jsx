import { useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { paidBetween } from '#domain/pay/paid-time.js';
import { teamOvertime } from '#domain/pay/team-pay.js';
import { Fold } from '#src/components/layout/fold.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { ValueRow } from '#src/components/value-row.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { PaneContext } from '#src/navigation/wide/pane-context.js';
import { payFigures } from '#src/pay/pay-words.js';

/** What a period pays besides its visits, and its overtime. `pay` is from `usePaidTime`. */
export function PaySummary({ pay, period }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { agency } = useAccount();
  // Beside a detail, these figures would push the first visit out of sight.
  const isList = useContext(PaneContext)?.isList;
  const overtime = useMemo(() => teamOvertime(pay, period, agency), [pay, period, agency]);
  const figures = payFigures(t, format, { ...paidBetween(pay.days, period), ...overtime });

  return figures.length > 0 ? (
    <Fold open={!isList} title={t('pay:showFigures')}>
      <RowGroup>
        {figures.map((figure) => (
          <ValueRow key={figure.label} {...figure} />
        ))}
      </RowGroup>
    </Fold>
  ) : null;
}
