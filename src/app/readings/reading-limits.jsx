import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { fullName } from '#domain/clients/clients.js';
import { MEASURES } from '#domain/readings/reading-types.js';
import { MOST_BOWEL_DAYS } from '#domain/readings/schemas.js';
import { Pair } from '#src/components/layout/pair.jsx';
import { WithOriginal } from '#src/components/records/with-original.jsx';
import { Text } from '#src/components/text.jsx';
import { FormScreen } from '#src/forms/form-screen.jsx';
import { NumberField } from '#src/forms/number-field.jsx';
import { useAppForm } from '#src/forms/use-app-form.js';
import { limitsFormSchema, limitsFromForm, limitsToForm } from '#src/readings/limits-form.js';
import { editRecord } from '#src/store/record-thunks.js';

export function ReadingLimitsScreen({ route: { params } }) {
  const { t } = useTranslation();

  return (
    <WithOriginal entity="clients" params={params} title={t('readings:limits.title')}>
      {(client) => <LimitsForm client={client} />}
    </WithOriginal>
  );
}

function LimitsForm({ client }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const form = useAppForm({
    draftKey: `readingLimits/${client.id}`,
    schema: limitsFormSchema,
    defaultValues: limitsToForm(client),
    onSave: (values) => dispatch(editRecord('clients', client, limitsFromForm(values))),
  });
  const field = (name) => ({ control: form.control, name, label: t(`fields:name.${name}`) });

  return (
    <FormScreen form={form} subtitle={fullName(client)} title={t('readings:limits.title')}>
      <Text color="muted">{t('readings:limits.intro')}</Text>
      {Object.entries(MEASURES).map(([name, { unit, whole }]) => (
        <Pair key={name}>
          <NumberField {...field(`${name}Low`)} unit={unit} whole={whole} />
          <NumberField {...field(`${name}High`)} unit={unit} whole={whole} />
        </Pair>
      ))}
      <NumberField control={form.control} label={t('readings:limits.seizure')} name="seizureMinutes" unit="min" />
      <NumberField {...field('bowelDays')} whole hint={t('readings:limits.bowelHint', { most: MOST_BOWEL_DAYS })} />
    </FormScreen>
  );
}
