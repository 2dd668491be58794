import { makeStyles } from '@rneui/themed';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MOST_SCALE_ROWS } from '#domain/orders/schemas.js';
import { Button } from '#src/components/button.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { DoseField } from '#src/components/medications/dose-field.jsx';
import { NumberField } from '#src/forms/number-field.jsx';
import { ToggleField } from '#src/forms/toggle-field.jsx';
import { rowAfter } from '#src/orders/rule-form.js';

import { RuleCard } from './rule-card.jsx';

export function SlidingScaleFields({ control }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'scaleRows' });
  const [rows, unit] = useWatch({ control, name: ['scaleRows', 'unit'] });
  const field = (index, name) => ({
    control,
    name: `scaleRows.${index}.${name}`,
    label: t(`dosing:editor.row.${name}`),
  });

  return (
    <>
      {fields.map(({ id }, index) => (
        <RuleCard
          key={id}
          title={t('dosing:editor.range', { number: index + 1 })}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        >
          <Row align="flex-start">
            <NumberField whole {...field(index, 'from')} style={styles.end} />
            <NumberField whole {...field(index, 'to')} style={styles.end} />
          </Row>
          {rows[index]?.callsNurse ? null : <DoseField {...field(index, 'dose')} unit={unit} />}
          <ToggleField {...field(index, 'callsNurse')} />
        </RuleCard>
      ))}
      {fields.length < MOST_SCALE_ROWS ? (
        <Button
          compact
          icon="plus"
          title={t('dosing:editor.addRange')}
          variant="outline"
          onPress={() => append(rowAfter(rows.at(-1)), { shouldFocus: false })}
        />
      ) : null}
    </>
  );
}

const useStyles = makeStyles(() => ({ end: { flex: 1 } }));
