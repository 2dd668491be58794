import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { z } from 'zod';

import { paragraph, wholeBetween } from '#domain/records/fields.js';
import { ClientHeading } from '#src/components/medications/client-heading.jsx';
import { EntryCard } from '#src/components/medications/entry-card.jsx';
import { SuggestedField } from '#src/components/medications/suggested-field.jsx';
import { WithOriginal } from '#src/components/records/with-original.jsx';
import { FormScreen } from '#src/forms/form-screen.jsx';
import { ScaleField } from '#src/forms/scale-field.jsx';
import { optional } from '#src/forms/schema.js';
import { useAppForm } from '#src/forms/use-app-form.js';
import { useRecord } from '#src/hooks/use-record.js';
import { useToday } from '#src/hooks/use-today.js';
import { createRecord } from '#src/store/record-thunks.js';
import { useToast } from '#src/toast/use-toast.js';

const schema = z.object({ text: paragraph, painScale: optional(wholeBetween(0, 10)) });

function FollowUpForm({ entry }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const toast = useToast();
  const today = useToday();
  const { id, clientId, day, painScale, prnReason } = entry;
  const client = useRecord('clients', { id: clientId }).record;
  const form = useAppForm({
    draftKey: `followUp/${id}`,
    schema,
    defaultValues: { text: '', painScale: null },
    async onSave(values) {
      await dispatch(createRecord('addenda', { ...values, medAdminId: id, clientId, day }));
      toast(t('medications:followUp.saved'));
    },
  });

  return (
    <FormScreen form={form} title={t('medications:followUp.title')}>
      {client ? <ClientHeading client={client} /> : null}
      <EntryCard asHeading entry={entry} today={today} />
      <SuggestedField
        form={form}
        hint={prnReason ? t('medications:facts.purpose', { purpose: prnReason }) : undefined}
        label={t('medications:followUp.effect')}
        name="text"
        suggestions={Object.values(t('medications:suggest.effect', { returnObjects: true }))}
      />
      <ScaleField
        optional
        control={form.control}
        hint={
          painScale == null
            ? t('medications:form.painHint')
            : t('medications:followUp.painBefore', { score: painScale })
        }
        label={t('medications:followUp.painNow')}
        max={10}
        min={0}
        name="painScale"
      />
    </FormScreen>
  );
}

export function FollowUpScreen({ route: { params } }) {
  const { t } = useTranslation();

  return (
    <WithOriginal entity="medAdmins" params={params} title={t('medications:followUp.title')}>
      {(entry) => <FollowUpForm entry={entry} />}
    </WithOriginal>
  );
}
