import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { METER_WORDS } from '#domain/readings/reading-types.js';
import { ChoiceChip } from '#src/components/choice-chip.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { NumberField } from '#src/forms/number-field.jsx';
import { parseBloodSugar } from '#src/readings/reading-form.js';

/** A NumberField for a blood sugar, with a button for each word that a meter can show, since a keypad has no letters. */
export function BloodSugarField(props) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control: props.control, name: props.name }).field;

  return (
    <Column gap="sm">
      <NumberField {...props} parse={parseBloodSugar} unit={METER_WORDS.includes(value) ? undefined : props.unit} />
      <Row wrap>
        {METER_WORDS.map((word) => (
          <ChoiceChip
            key={word}
            chosen={value === word}
            label={t('readings:meter.shows', { word })}
            role="checkbox"
            onPress={() => onChange(value === word ? null : word)}
          />
        ))}
      </Row>
    </Column>
  );
}
