import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';

import { differenceText } from '#domain/import/wording.js';
import { Button } from '#src/components/button.jsx';
import { Card } from '#src/components/card.jsx';
import { Chip } from '#src/components/chip.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { sentence } from '#src/i18n/sentence.js';
import { isLeftOut, withLeftOutToggled } from '#src/import/import-choices.js';

/** A record that an import would write. One that comes from a spreadsheet can be left out, and put back. */
export function PlannedRecord({ item, choices, onChoose }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const hasRows = item.rows?.length > 0;
  const leftOut = hasRows && isLeftOut(choices, item);
  const action = leftOut ? t('import:putBack') : t('import:leaveOut');

  return (
    <Card>
      <Column gap="xs">
        <Text variant="strong">{item.name}</Text>
        {item.detail ? <Text variant="detail">{item.detail}</Text> : null}
        {item.flag && !leftOut ? (
          <Row>
            <Chip label={t(`flags:${item.flag}.title`)} tone="warning" />
          </Row>
        ) : null}
        {item.differences.map((difference) => (
          <Text key={difference.field} color={leftOut ? 'muted' : 'text'}>
            {differenceText(t, difference, format.date)}
          </Text>
        ))}
        {hasRows ? (
          <Row style={styles.foot}>
            {leftOut ? <Chip label={t('import:leftOutTitle')} tone="warning" /> : null}
            <Button
              compact
              label={sentence([action, item.name, item.detail])}
              style={styles.action}
              title={action}
              variant="clear"
              onPress={() => onChoose(withLeftOutToggled(choices, item))}
            />
          </Row>
        ) : null}
      </Column>
    </Card>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  foot: { marginBottom: -spacing.sm },
  action: { marginLeft: 'auto', marginRight: -spacing.sm },
}));
