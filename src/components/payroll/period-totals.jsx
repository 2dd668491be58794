import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { linesOf, paidHours, sumFigures } from '#domain/payroll/statements.js';
import { Row } from '#src/components/layout/row.jsx';
import { Stat } from '#src/components/stat.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { figuresLine, hoursLabel } from '#src/payroll/payroll-words.js';

/** What a pay period pays all of its `workers`. */
export function PeriodTotals({ workers }) {
  const { t } = useTranslation();
  const format = useFormat();
  const total = useMemo(() => sumFigures(workers.flatMap(linesOf)), [workers]);
  const adjustments = workers.flatMap((worker) => worker.adjustments);

  return (
    <>
      <Row wrap align="stretch">
        <Stat label={t('pay:paidTime')} value={hoursLabel(format, paidHours(total))} />
        {adjustments.length > 0 ? (
          <Stat
            label={t('payroll:ofWhichAdjusted')}
            tone="warning"
            value={hoursLabel(format, paidHours(sumFigures(adjustments)), true)}
          />
        ) : null}
      </Row>
      <Text variant="detail">{figuresLine(t, format, total)}</Text>
    </>
  );
}
