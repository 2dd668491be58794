import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { ABUSE, entityOfEvent, EVENT_TYPES } from '#domain/events/events.js';
import { useClientName } from '#src/clients/use-client-name.js';
import { ConfidentialNotice } from '#src/components/events/confidential-notice.jsx';
import { EmergencyCalls } from '#src/components/events/emergency-calls.jsx';
import { ToldFields } from '#src/components/events/told-fields.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ReadingFields } from '#src/components/readings/reading-fields.jsx';
import { WithOriginal } from '#src/components/records/with-original.jsx';
import { Text } from '#src/components/text.jsx';
import { useConfirm } from '#src/confirm/use-confirm.js';
import { eventDefaults, eventFormSchema, eventFromForm } from '#src/events/event-form.js';
import { eventParams } from '#src/events/event-params.js';
import { changeEvent, reportEvent } from '#src/events/event-thunks.js';
import { eventLabel } from '#src/events/event-words.js';
import { ChoiceField } from '#src/forms/choice-field.jsx';
import { DateTimeField } from '#src/forms/date-time-field.jsx';
import { FormScreen } from '#src/forms/form-screen.jsx';
import { SelectField } from '#src/forms/select-field.jsx';
import { TextField } from '#src/forms/text-field.jsx';
import { useAppForm } from '#src/forms/use-app-form.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useServices } from '#src/hooks/use-services.js';
import { routes } from '#src/navigation/routes.js';

/** Edits a report, or makes a new one that begins with the fields in `params.start`. */
export function EventEditorScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const title = params.id ? t('events:form.edit') : t('events:form.new');

  return (
    <WithOriginal entity={params.entity ?? 'seriousEvents'} params={params} title={title}>
      {(original) => <EventForm navigation={navigation} original={original} params={params} title={title} />}
    </WithOriginal>
  );
}

function EventForm({ navigation, params: { clientId, start = {} }, original, title }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { clock } = useServices();
  const { user } = useAccount();
  const needsReason = Boolean(original) && original.userId !== user.id;

  const agreesToNewReaders = (entity) =>
    confirm({
      title: t(`events:move.${entity}.title`),
      message: t(`events:move.${entity}.message`),
      confirmLabel: t(`events:move.${entity}.confirm`),
      cancelLabel: t('common:form.keepEditing'),
    });

  async function onSave(values) {
    const fields = eventFromForm(values);
    const entity = entityOfEvent(fields);
    const changesReaders = entity !== entityOfEvent(original ?? start) && (original || entity === 'seriousEvents');
    const reasons = { reason: values.reason, voidReason: t('events:move.voidReason', { type: eventLabel(t, fields) }) };

    if (changesReaders && !(await agreesToNewReaders(entity))) return false;

    const saved = await dispatch(
      original ? changeEvent(original, fields, reasons) : reportEvent({ ...fields, clientId }),
    );
    const cameFromReport = navigation.getState().routes.at(-2)?.name === routes.event;

    // The report's screen says whether it has been sent.
    navigation[cameFromReport ? 'popTo' : 'replace'](routes.event, eventParams(saved));
  }

  const form = useAppForm({
    draftKey: `event/${original?.id ?? [clientId, start.eventType, start.at].filter(Boolean).join('_')}`,
    schema: eventFormSchema(clock, needsReason),
    defaultValues: eventDefaults(original ?? start, clock),
    alwaysKept: original ? [] : ['at'],
    onSave,
  });
  const { control } = form;
  const told = useFieldArray({ control, name: 'told' });
  const eventType = useWatch({ control, name: 'eventType' });
  const field = (name) => ({ control, name, label: t(`events:field.${name}`) });
  const types = EVENT_TYPES.map((value) => ({ value, label: eventLabel(t, { eventType: value }) }));
  const yesNo = [
    { value: false, label: t('common:no') },
    { value: true, label: t('common:yes') },
  ];

  return (
    <FormScreen form={form} subtitle={useClientName(clientId)} title={title}>
      {original ? null : <EmergencyCalls onTold={(entry) => told.append(entry, { shouldFocus: false })} />}
      {original ? null : <Text variant="detail">{t('events:form.saveFirst')}</Text>}
      <SelectField
        {...field('eventType')}
        hint={eventType === ABUSE ? undefined : t('events:form.shared')}
        options={types}
        searchable={false}
      />
      {eventType === ABUSE ? <ConfidentialNotice /> : null}
      <DateTimeField {...field('at')} />
      {eventType === 'seizure' ? <ReadingFields control={control} readingType="seizure" /> : null}
      {eventType === 'injury' ? null : <ChoiceField {...field('injury')} optional options={yesNo} />}
      <TextField
        {...field('whatHappened')}
        multiline
        optional
        hint={eventType ? t(`events:hint.${eventType}`) : undefined}
      />
      <TextField {...field('actionTaken')} multiline optional />
      <Section title={t('fields:name.told')}>
        <ToldFields control={control} list={told} />
      </Section>
      {needsReason ? (
        <TextField multiline control={control} hint={t('review:reasonHint')} label={t('common:reason')} name="reason" />
      ) : null}
    </FormScreen>
  );
}
