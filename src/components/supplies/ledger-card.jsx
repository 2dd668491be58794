import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';

import { differenceRepeatedBy, resultOf } from '#domain/supplies/count-results.js';
import { isAboutWaste } from '#domain/supplies/witnesses.js';
import { Byline } from '#src/components/byline.jsx';
import { Card } from '#src/components/card.jsx';
import { Chip } from '#src/components/chip.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { amountLabel } from '#src/medications/dose-words.js';
import { useOpenRecord } from '#src/records/use-open-record.js';
import { useStandingLabel } from '#src/standing/use-standing.js';
import { confirmedLabel, differenceLabel, witnessLabel } from '#src/supplies/supply-words.js';

/** One line of a supply's ledger. Without `showsBalance`, a count shows neither its figure nor how it came out. */
export function LedgerCard({ line, supply: { order, counts, entries }, showsBalance }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpenRecord();
  const { type, record, at, quantity, balance } = line;
  const standing = useStandingLabel(record);
  const counted = (amount) => amountLabel(format, amount, order.countedIn);
  const result = counts.includes(line) ? resultOf(line, counts) : null;
  const amount =
    quantity == null ? amountLabel(format, record.quantity ?? record.doseGiven, record.unit) : counted(quantity);
  const title = joinWithDots([
    type === 'dose' ? t('fields:entity.medAdmins') : t(`fields:value.${type}`),
    (showsBalance || type !== 'count') && amount,
  ]);
  const outcome =
    result &&
    (differenceRepeatedBy(line, counts)
      ? t('supplies:result.repeated')
      : differenceLabel(t, format, result, order.countedIn));
  const status = record.voided ? t('fields:name.voided') : showsBalance && outcome;
  const detail = result
    ? confirmedLabel(t, result)
    : showsBalance && balance != null && t('supplies:balance.after', { amount: counted(balance) });
  const witness = isAboutWaste(record) && !record.voided && witnessLabel(t, record, entries);

  return (
    <Card
      label={[title, status, detail, witness, record.authorName, format.dateTime(at), standing]}
      onPress={() => open(type === 'dose' ? 'medAdmins' : 'supplyEntries', record)}
    >
      <Row between wrap>
        <Text tabular style={styles.title} variant="strong">
          {title}
        </Text>
        {status ? <Chip label={status} tone={result?.difference ? 'danger' : 'neutral'} /> : null}
      </Row>
      {detail ? <Text>{detail}</Text> : null}
      {witness ? <Text>{witness}</Text> : null}
      <Byline at={at} record={record} />
    </Card>
  );
}

const useStyles = makeStyles(() => ({ title: { flexShrink: 1 } }));
