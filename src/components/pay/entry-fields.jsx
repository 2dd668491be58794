import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { dayOf } from '#domain/calendar/days.js';
import { ChoiceField } from '#src/forms/choice-field.jsx';
import { DateTimeField } from '#src/forms/date-time-field.jsx';
import { NumberField } from '#src/forms/number-field.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { OWN_TIME_TYPES } from '#src/pay/entry-form.js';
import { TIME_TYPE_ICONS, timeTypeLabel } from '#src/pay/pay-words.js';

function MilesField(props) {
  const { t } = useTranslation();

  return <NumberField label={t('fields:name.miles')} name="miles" unit="mi" {...props} />;
}

export function TripFields({ control }) {
  const { t } = useTranslation();

  return (
    <>
      <NumberField
        whole
        control={control}
        hint={t('pay:form.minutesHint')}
        label={t('pay:form.minutes')}
        name="minutes"
        unit="min"
      />
      <MilesField optional control={control} hint={t('pay:form.tripMilesHint')} />
    </>
  );
}

export function ClientMilesFields({ control }) {
  const { t } = useTranslation();

  return <MilesField control={control} hint={t('pay:form.clientMilesHint')} />;
}

/** The fields of training, a meeting or travel that led to no visit. A saved entry keeps its kind. */
export function OwnTimeFields({ control, isNew }) {
  const { t } = useTranslation();
  const { timezone } = useAccount().agency;
  const [timeType, startAt] = useWatch({ control, name: ['timeType', 'startAt'] });
  const field = (name) => ({ control, name, label: t(`fields:name.${name}`) });
  const options = OWN_TIME_TYPES.map((value) => ({
    value,
    label: timeTypeLabel(t, value),
    icon: TIME_TYPE_ICONS[value],
  }));

  return (
    <>
      {isNew ? (
        <ChoiceField
          {...field('timeType')}
          hint={timeType === 'travel' ? t('pay:form.otherTravelHint') : undefined}
          options={options}
        />
      ) : null}
      <DateTimeField {...field('startAt')} />
      <DateTimeField {...field('endAt')} defaultDay={Number.isFinite(startAt) ? dayOf(startAt, timezone) : undefined} />
      {timeType === 'travel' ? <MilesField optional control={control} /> : null}
    </>
  );
}
