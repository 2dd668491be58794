import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { z } from 'zod';

import { MINUTE } from '#domain/calendar/days.js';
import { isOutsideLimits } from '#domain/readings/reading-limits.js';
import { instant, longText, paragraph } from '#domain/records/fields.js';
import { useClientName } from '#src/clients/use-client-name.js';
import { Notice } from '#src/components/notice.jsx';
import { ReadingFields } from '#src/components/readings/reading-fields.jsx';
import { WithOriginal } from '#src/components/records/with-original.jsx';
import { DateTimeField } from '#src/forms/date-time-field.jsx';
import { FormScreen } from '#src/forms/form-screen.jsx';
import { optional } from '#src/forms/schema.js';
import { TextField } from '#src/forms/text-field.jsx';
import { useAppForm } from '#src/forms/use-app-form.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useRecordsById } from '#src/hooks/use-record.js';
import { useServices } from '#src/hooks/use-services.js';
import { routes } from '#src/navigation/routes.js';
import { readingDefaults, readingFromForm, readingShape } from '#src/readings/reading-form.js';
import { recordReading } from '#src/readings/reading-thunks.js';
import { readingLabel, typeLabel } from '#src/readings/reading-words.js';
import { useConfirmReading } from '#src/readings/use-confirm-reading.js';
import { editRecord } from '#src/store/record-thunks.js';
import { useToast } from '#src/toast/use-toast.js';

export function ReadingEditorScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();

  return (
    <WithOriginal entity="readings" params={params} title={t('fields:entity.readings')}>
      {(original) => (
        <ReadingForm
          clientId={params.clientId}
          navigation={navigation}
          original={original}
          readingType={(original ?? params).readingType}
        />
      )}
    </WithOriginal>
  );
}

function ReadingForm({ navigation, clientId, readingType, original }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const toast = useToast();
  const confirmReading = useConfirmReading();
  const { clock } = useServices();
  const { user } = useAccount();
  const client = useRecordsById('clients').get(clientId);
  const needsReason = Boolean(original) && original.userId !== user.id;

  async function onSave({ at, notes, reason, ...values }) {
    const fields = { ...readingFromForm(readingType, values), at, notes };

    if (!(await confirmReading(fields))) return false;
    if (original) return dispatch(editRecord('readings', original, fields, { reason }));

    const reading = await dispatch(recordReading({ ...fields, clientId }));

    // The reading's own screen names the limit and offers the on-call number.
    if (isOutsideLimits(reading)) navigation.replace(routes.reading, { id: reading.id, day: reading.day, clientId });
    else toast(t('readings:saved', { reading: readingLabel(t, reading) }));
  }

  const form = useAppForm({
    draftKey: `reading/${original?.id ?? `${clientId}_${readingType}`}`,
    schema: z.object({
      ...readingShape(readingType),
      at: instant.refine((at) => at <= clock.now() + MINUTE, 'behavior:form.future'),
      notes: optional(longText),
      reason: needsReason ? paragraph : z.string(),
    }),
    defaultValues: {
      ...readingDefaults(readingType, original),
      at: original?.at ?? Math.floor(clock.now() / MINUTE) * MINUTE,
      notes: original?.notes ?? '',
      reason: '',
    },
    alwaysKept: original ? [] : ['at'],
    onSave,
  });
  const field = (name) => ({ control: form.control, name, label: t(`fields:name.${name}`) });

  return (
    <FormScreen form={form} subtitle={useClientName(clientId)} title={typeLabel(t, readingType)}>
      {original ? <Notice message={t('readings:correctHint')} tone="neutral" /> : null}
      <ReadingFields autoFocus={!original} client={client} control={form.control} readingType={readingType} />
      <DateTimeField {...field('at')} {...(readingType === 'seizure' && { label: t('fields:name.startAt') })} />
      <TextField {...field('notes')} multiline optional />
      {needsReason ? <TextField {...field('reason')} multiline hint={t('review:reasonHint')} /> : null}
    </FormScreen>
  );
}
