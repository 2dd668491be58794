import { makeStyles } from '@rneui/themed';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { WEEKDAYS } from '#domain/calendar/days.js';
import { OTHER_GIVERS } from '#domain/orders/schemas.js';
import { Button } from '#src/components/button.jsx';
import { IconButton } from '#src/components/icon-button.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { DoseField } from '#src/components/medications/dose-field.jsx';
import { ChoiceField } from '#src/forms/choice-field.jsx';
import { DateField } from '#src/forms/date-field.jsx';
import { NumberField } from '#src/forms/number-field.jsx';
import { TimeField } from '#src/forms/time-field.jsx';
import { ToggleField } from '#src/forms/toggle-field.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { FREQUENCIES, timesUsed } from '#src/orders/schedule-form.js';
import { weekdayLabel } from '#src/orders/schedule-words.js';

import { TaperFields } from './taper-fields.jsx';
import { VariedAmountFields } from './varied-amount-fields.jsx';

const MOST_TIMES = 24;

function Times({ control, frequency }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'times' });
  const othersGive = useWatch({ control, name: 'othersGive' });
  const shown = timesUsed({ frequency, times: fields });
  const nextRow = Math.max(...fields.map(({ row }, index) => row ?? index)) + 1;

  return (
    <>
      {shown.map(({ id }, index) => (
        <Column key={id} gap="sm">
          <Row align="flex-end">
            <TimeField
              control={control}
              label={t('orders:editor.time', { number: index + 1 })}
              name={`times.${index}.at`}
              style={styles.time}
            />
            {shown.length > 1 ? (
              <IconButton
                icon="close"
                label={t('orders:editor.removeTime', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            ) : null}
          </Row>
          {othersGive ? (
            <ChoiceField
              segmented
              control={control}
              label={t('orders:editor.giver', { number: index + 1 })}
              name={`times.${index}.giver`}
              options={['worker', ...OTHER_GIVERS].map((value) => ({ value, label: t(`orders:giver.${value}`) }))}
            />
          ) : null}
        </Column>
      ))}
      {frequency !== 'once' && fields.length < MOST_TIMES ? (
        <Button
          compact
          icon="plus"
          title={t('orders:editor.addTime')}
          variant="outline"
          onPress={() => append({ row: nextRow, at: null, giver: 'worker', dose: null }, { shouldFocus: false })}
        />
      ) : null}
      <ToggleField
        control={control}
        hint={othersGive ? t('orders:editor.othersGiveHint') : undefined}
        label={t('orders:field.othersGive')}
        name="othersGive"
      />
    </>
  );
}

export function ScheduleFields({ control }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [frequency, unit, usesScale] = useWatch({ control, name: ['frequency', 'unit', 'usesScale'] });
  const field = (name) => ({ control, name, label: t(`orders:field.${name}`) });

  return (
    <>
      <ChoiceField
        {...field('frequency')}
        options={FREQUENCIES.map((value) => ({ value, label: t(`orders:frequency.${value}`) }))}
      />
      {frequency === 'weekdays' ? (
        <ChoiceField
          multiple
          {...field('weekdays')}
          options={WEEKDAYS.map((value) => ({ value, label: weekdayLabel(format, value) }))}
        />
      ) : null}
      {frequency === 'interval' ? (
        <NumberField whole {...field('everyDays')} hint={t('orders:editor.everyDaysHint')} />
      ) : null}
      {frequency === 'monthly' ? (
        <>
          <NumberField whole {...field('monthDay')} hint={t('orders:editor.monthDayHint')} />
          <NumberField whole {...field('everyMonths')} hint={t('orders:editor.everyMonthsHint')} />
        </>
      ) : null}
      {frequency === 'once' ? <DateField {...field('onceOn')} /> : null}
      {frequency === 'prn' ? (
        <>
          {usesScale ? null : (
            <DoseField
              optional
              control={control}
              hint={t('dosing:editor.upToHint')}
              label={t('dosing:editor.upTo')}
              name="doseUpTo"
              unit={unit}
            />
          )}
          <NumberField optional {...field('minIntervalHours')} />
          <DoseField optional {...field('maxPerDay')} hint={t('orders:editor.maximumHint')} unit={unit} />
        </>
      ) : (
        <Times control={control} frequency={frequency} />
      )}
      {usesScale ? null : <VariedAmountFields control={control} />}
      {frequency === 'taper' ? <TaperFields control={control} /> : null}
      {['once', 'taper'].includes(frequency) ? null : (
        <>
          <DateField {...field('startDate')} />
          <DateField optional {...field('endDate')} />
        </>
      )}
    </>
  );
}

const useStyles = makeStyles(() => ({ time: { flex: 1 } }));
