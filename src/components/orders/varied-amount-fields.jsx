import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DoseField } from '#src/components/medications/dose-field.jsx';
import { ChoiceField } from '#src/forms/choice-field.jsx';
import { ToggleField } from '#src/forms/toggle-field.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { stepDoseKey, waysToVary, weekdayDoseName, weekdaysUsed } from '#src/orders/amount-form.js';
import { timeRowLabel, weekdayLabel } from '#src/orders/schedule-words.js';
import { useAmountKind } from '#src/orders/use-amount-kind.js';

/** An amount for each time of day or each weekday, behind one switch. */
export function VariedAmountFields({ control }) {
  const { t } = useTranslation();
  const format = useFormat();
  const kind = useAmountKind(control);
  const [frequency, weekdays, times, unit] = useWatch({ control, name: ['frequency', 'weekdays', 'times', 'unit'] });
  const ways = waysToVary(frequency);
  const doseField = (key, name, when) => (
    <DoseField key={key} control={control} label={t('orders:varies.dose', { when })} name={name} unit={unit} />
  );

  if (ways.length === 0) return null;

  return (
    <>
      <ToggleField control={control} label={t('orders:field.varies')} name="varies" />
      {kind !== 'fixed' && ways.length > 1 ? (
        <ChoiceField
          segmented
          control={control}
          label={t('orders:field.variesBy')}
          name="variesBy"
          options={ways.map((value) => ({ value, label: t(`orders:varies.by.${value}`) }))}
        />
      ) : null}
      {kind === 'time'
        ? times.map((time, index) =>
            doseField(
              `${stepDoseKey(time, index)}/${index}`,
              `times.${index}.dose`,
              timeRowLabel(t, format, time, index),
            ),
          )
        : null}
      {kind === 'weekday'
        ? weekdaysUsed({ frequency, weekdays }).map((weekday) =>
            doseField(weekday, weekdayDoseName(weekday), weekdayLabel(format, weekday)),
          )
        : null}
    </>
  );
}
