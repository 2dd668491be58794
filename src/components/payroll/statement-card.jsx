import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { paidHours, RATES, statementTotal } from '#domain/payroll/statements.js';
import { Card } from '#src/components/card.jsx';
import { Chip } from '#src/components/chip.jsx';
import { Icon } from '#src/components/icon.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Text } from '#src/components/text.jsx';
import { Touchable } from '#src/components/touchable.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { sentence } from '#src/i18n/sentence.js';
import { figuresLine, hoursLabel } from '#src/payroll/payroll-words.js';

import { StatementLines } from './statement-lines.jsx';

const GROW = { flex: 1 };

/**
 * What one period pays one worker. A tap shows its weeks and adjustments.
 *
 * @param {object} props
 * @param {import('#domain/payroll/statements.js').Statement} props.statement
 * @param {string} props.userId The worker's.
 * @param {string} props.title
 * @param {{ label: string, tone?: string }[]} [props.chips] Falsy ones are left out.
 * @param {boolean} [props.unfolded] Starts with the lines in view.
 */
export function StatementCard({ statement, userId, title, chips = [], unfolded = false }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [shown, setShown] = useState(unfolded);
  const total = statementTotal(statement);
  const hours = hoursLabel(format, paidHours(total));
  const rates = figuresLine(t, format, total, { only: RATES }) || t('payroll:noHours');
  const count = statement.adjustments.length;
  const marks = [...chips, count > 0 && { label: t('payroll:adjustments', { count }), tone: 'warning' }].filter(
    Boolean,
  );

  return (
    <Card>
      <Touchable
        aria-expanded={shown}
        label={sentence([title, hours, rates, ...marks.map(({ label }) => label)])}
        onPress={() => setShown(!shown)}
      >
        <Row>
          <Column gap="xs" style={GROW}>
            <Row between wrap>
              <Text variant="strong">{title}</Text>
              <Text tabular variant="strong">
                {hours}
              </Text>
            </Row>
            <Text variant="detail">{rates}</Text>
            {marks.length > 0 ? (
              <Row wrap gap="xs">
                {marks.map((chip) => (
                  <Chip key={chip.label} {...chip} />
                ))}
              </Row>
            ) : null}
          </Column>
          <Icon name={shown ? 'chevron-up' : 'chevron-down'} />
        </Row>
      </Touchable>
      {shown ? <StatementLines statement={statement} userId={userId} /> : null}
    </Card>
  );
}
