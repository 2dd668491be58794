import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';

import { drugLabel } from '#domain/drugs/drug-label.js';
import { drugOf } from '#domain/drugs/order-drugs.js';
import { instructionsOf } from '#domain/orders/instructions.js';
import { CheckBox } from '#src/components/check-box.jsx';
import { IconButton } from '#src/components/icon-button.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { sentence } from '#src/i18n/sentence.js';
import { doseLabel } from '#src/medications/dose-words.js';

/**
 * A dose that one tick records, with all that must be checked against the pharmacy label. `onOpen` opens the full dose
 * form, for a refusal or a remark.
 */
export function ChecklistRow({ line: { slot, version, tick }, disabled, onChange, onOpen }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const drug = drugLabel(version);
  const dose = doseLabel(format, version);
  const details = [instructionsOf(version), !drugOf(slot.order, version)?.known && t('drugs:notChecked.short')].filter(
    Boolean,
  );

  return (
    <Row gap="xs">
      <CheckBox
        checked={Boolean(tick)}
        color="success"
        disabled={disabled}
        label={sentence([drug, dose, ...details])}
        size={32}
        style={styles.tick}
        onChange={onChange}
      >
        <Column grow style={styles.words}>
          <Text variant="strong">{drug}</Text>
          <Text>{dose}</Text>
          {details.length > 0 ? <Text variant="detail">{details.join('\n')}</Text> : null}
        </Column>
      </CheckBox>
      <IconButton icon="dots-vertical" label={t('checklist:otherOutcome', { drug })} onPress={onOpen} />
    </Row>
  );
}

const useStyles = makeStyles(() => ({
  tick: { flex: 1 },
  words: { gap: 0 },
}));
