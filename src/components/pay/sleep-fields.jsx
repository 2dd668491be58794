import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { addDays, dayOf } from '#domain/calendar/days.js';
import { MOST_INTERRUPTIONS } from '#domain/pay/schemas.js';
import { startDay } from '#domain/visits/visit-span.js';
import { Button } from '#src/components/button.jsx';
import { Card } from '#src/components/card.jsx';
import { IconButton } from '#src/components/icon-button.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Text } from '#src/components/text.jsx';
import { DateTimeField } from '#src/forms/date-time-field.jsx';
import { ToggleField } from '#src/forms/toggle-field.jsx';
import { useAccount } from '#src/hooks/use-account.js';

/** The fields of a night's sleep in `visit`, with its interruptions. */
export function SleepFields({ control, visit }) {
  const { t } = useTranslation();
  const { timezone } = useAccount().agency;
  const { fields, append, remove } = useFieldArray({ control, name: 'interruptions' });
  const endAt = useWatch({ control, name: 'endAt' });
  const evening = startDay(visit, timezone);
  const morning = Number.isFinite(endAt) ? dayOf(endAt, timezone) : addDays(evening, 1);

  return (
    <>
      <DateTimeField control={control} defaultDay={evening} label={t('pay:sleep.start')} name="startAt" />
      <DateTimeField control={control} defaultDay={morning} label={t('pay:sleep.end')} name="endAt" />
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <Row between>
            <Text level={3} variant="strong">
              {t('pay:sleep.interruption', { number: index + 1 })}
            </Text>
            <IconButton
              icon="close"
              label={t('pay:sleep.remove', { number: index + 1 })}
              onPress={() => remove(index)}
            />
          </Row>
          {['startAt', 'endAt'].map((name) => (
            <DateTimeField
              key={name}
              control={control}
              defaultDay={morning}
              label={t(`pay:sleep.woken.${name}`)}
              name={`interruptions.${index}.${name}`}
            />
          ))}
        </Card>
      ))}
      <Button
        disabled={fields.length >= MOST_INTERRUPTIONS}
        icon="plus"
        title={t('pay:sleep.addInterruption')}
        variant="outline"
        onPress={() => append({ startAt: null, endAt: null }, { shouldFocus: false })}
      />
      <ToggleField
        control={control}
        hint={t('pay:sleep.agreedHint')}
        label={t('fields:name.sleepAgreed')}
        name="sleepAgreed"
      />
    </>
  );
}
