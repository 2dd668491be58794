import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';

import { Byline } from '#src/components/byline.jsx';
import { Card } from '#src/components/card.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useStandingLabel } from '#src/standing/use-standing.js';

import { StatusChip } from './status-chip.jsx';

/**
 * The card of a slot, an entry or an order. `record` is the entry or omission whose author it names, and `warning`
 * shows in red.
 */
export function DoseCard({ when, status, drug, dose, note, warning, record, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const standing = useStandingLabel(record);
  const format = useFormat();
  const struck = status === 'voided' && styles.struck;
  const signed = record ? [record.authorName, format.time(record.givenAt ?? record.createdAt), standing] : [];

  return (
    <Card
      contentStyle={styles.card}
      label={[drug, when, status && t(`medications:status.${status}`), dose, note, warning, ...signed]}
      onPress={onPress}
    >
      <Column gap="xs" style={styles.head}>
        <Text style={struck} variant="heading">
          {drug}
        </Text>
        <Row between wrap gap="xs">
          <Text tabular color="muted" style={[styles.when, struck]} variant="label">
            {when}
          </Text>
          {status ? <StatusChip status={status} /> : null}
        </Row>
      </Column>
      {dose ? <Text style={struck}>{dose}</Text> : null}
      {note ? <Text variant="detail">{note}</Text> : null}
      {warning ? (
        <Text color="danger" variant="label">
          {warning}
        </Text>
      ) : null}
      {record ? <Byline timeOnly at={record.givenAt} record={record} /> : null}
    </Card>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  card: { gap: spacing.xs / 2, paddingVertical: spacing.md },
  // The time is drawn above the drug, since the eye scans a list by time. The drug stays first for a screen reader.
  head: { flexDirection: 'column-reverse' },
  when: { maxWidth: '100%' },
  struck: { textDecorationLine: 'line-through' },
}));
