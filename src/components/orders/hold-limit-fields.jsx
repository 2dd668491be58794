import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MOST_LIMITS } from '#domain/orders/schemas.js';
import { MEASURES } from '#domain/readings/reading-types.js';
import { Button } from '#src/components/button.jsx';
import { ChoiceField } from '#src/forms/choice-field.jsx';
import { NumberField } from '#src/forms/number-field.jsx';
import { blankLimit } from '#src/orders/rule-form.js';

import { RuleCard } from './rule-card.jsx';

/** The order editor's limits, beyond which a dose is held. */
export function HoldLimitFields({ control }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'holdIf' });
  const limits = useWatch({ control, name: 'holdIf' });

  return (
    <>
      {fields.map(({ id }, index) => (
        <RuleCard key={id} title={t('dosing:editor.limit', { number: index + 1 })} onRemove={() => remove(index)}>
          <ChoiceField
            control={control}
            label={t('fields:name.readingType')}
            name={`holdIf.${index}.measure`}
            options={Object.keys(MEASURES).map((value) => ({ value, label: t(`dosing:editor.measure.${value}`) }))}
          />
          <ChoiceField
            segmented
            control={control}
            label={t('dosing:editor.holdIf')}
            name={`holdIf.${index}.side`}
            options={['low', 'high'].map((value) => ({ value, label: t(`dosing:editor.side.${value}`) }))}
          />
          <NumberField
            control={control}
            label={t('dosing:editor.value')}
            name={`holdIf.${index}.limit`}
            unit={MEASURES[limits[index]?.measure]?.unit}
          />
        </RuleCard>
      ))}
      {fields.length < MOST_LIMITS ? (
        <Button
          compact
          icon="plus"
          title={t('dosing:editor.addLimit')}
          variant="outline"
          onPress={() => append(blankLimit(), { shouldFocus: false })}
        />
      ) : null}
    </>
  );
}
