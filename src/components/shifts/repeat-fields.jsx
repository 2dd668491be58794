import range from 'lodash/range.js';
import { useTranslation } from 'react-i18next';

import { weekdayOf, WEEKDAYS } from '#domain/calendar/days.js';
import { day } from '#domain/records/fields.js';
import { MOST_WEEKS_APART } from '#domain/shifts/schemas.js';
import { ChoiceField } from '#src/forms/choice-field.jsx';
import { DateField } from '#src/forms/date-field.jsx';
import { SelectField } from '#src/forms/select-field.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { weekdayLabel } from '#src/orders/schedule-words.js';
import { ONCE } from '#src/shifts/shift-form.js';

/** How often a shift repeats, on which days and until when. With `mayBeSingle` it need not repeat. */
export function RepeatFields({ form: { control, setValue }, values, mayBeSingle }) {
  const { t } = useTranslation();
  const format = useFormat();
  const options = [
    ...(mayBeSingle ? [{ value: ONCE, label: t('shifts:repeat.once') }] : []),
    ...range(1, MOST_WEEKS_APART + 1).map((count) => ({ value: count, label: t('shifts:repeat.weeks', { count }) })),
  ];

  function startWithFirstDay() {
    if (values.weekdays.length === 0 && day.safeParse(values.startDate).success)
      setValue('weekdays', [weekdayOf(values.startDate)], { shouldDirty: true });
  }

  return (
    <>
      <SelectField
        control={control}
        label={t('shifts:repeat.label')}
        name="everyWeeks"
        options={options}
        onChange={startWithFirstDay}
      />
      {values.everyWeeks === ONCE ? null : (
        <>
          <ChoiceField
            multiple
            control={control}
            label={t('fields:name.weekdays')}
            name="weekdays"
            options={WEEKDAYS.map((value) => ({ value, label: weekdayLabel(format, value) }))}
          />
          <DateField optional control={control} label={t('shifts:form.lastDay')} name="endDate" />
        </>
      )}
    </>
  );
}
