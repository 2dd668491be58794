import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MOST_STEPS } from '#domain/orders/schemas.js';
import { Button } from '#src/components/button.jsx';
import { Card } from '#src/components/card.jsx';
import { DoseField } from '#src/components/medications/dose-field.jsx';
import { Text } from '#src/components/text.jsx';
import { DateField } from '#src/forms/date-field.jsx';
import { NumberField } from '#src/forms/number-field.jsx';
import { ToggleField } from '#src/forms/toggle-field.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useToday } from '#src/hooks/use-today.js';
import { blankStep, isStepOver, stepDoseKey } from '#src/orders/amount-form.js';
import { timeRowLabel } from '#src/orders/schedule-words.js';

/** A taper's first day and its steps. Each step has an amount for each of the order's times, and a length in days. */
export function TaperFields({ control }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { fields, append, remove } = useFieldArray({ control, name: 'taperSteps' });
  const [times, unit, lastStepGoesOn, taperStart, taperSteps] = useWatch({
    control,
    name: ['times', 'unit', 'lastStepGoesOn', 'taperStart', 'taperSteps'],
  });
  const canRemove = (index) =>
    fields.length > 2 && !isStepOver({ lastStepGoesOn, taperStart, taperSteps }, index, today);
  const doseLabel = (number, time, row) =>
    times.length > 1
      ? t('orders:taper.doseAt', { number, when: timeRowLabel(t, format, time, row) })
      : t('orders:taper.dose', { number });

  return (
    <>
      <DateField control={control} label={t('orders:field.taperStart')} name="taperStart" />
      {times.length > 1 ? <Text variant="detail">{t('orders:taper.zeroHint')}</Text> : null}
      {fields.map(({ id }, index) => (
        <Card key={id}>
          {times.map((time, row) => (
            <DoseField
              key={stepDoseKey(time, row)}
              control={control}
              label={doseLabel(index + 1, time, row)}
              name={`taperSteps.${index}.doses.${stepDoseKey(time, row)}`}
              unit={unit}
            />
          ))}
          {lastStepGoesOn && index === fields.length - 1 ? null : (
            <NumberField
              whole
              control={control}
              label={t('orders:taper.days', { number: index + 1 })}
              name={`taperSteps.${index}.days`}
            />
          )}
          {canRemove(index) ? (
            <Button
              compact
              icon="close"
              title={t('orders:taper.remove', { number: index + 1 })}
              variant="clear"
              onPress={() => remove(index)}
            />
          ) : null}
        </Card>
      ))}
      {fields.length < MOST_STEPS ? (
        <Button
          compact
          icon="plus"
          title={t('orders:taper.add')}
          variant="outline"
          onPress={() => append(blankStep(), { shouldFocus: false })}
        />
      ) : null}
      <ToggleField control={control} label={t('orders:field.lastStepGoesOn')} name="lastStepGoesOn" />
    </>
  );
}
