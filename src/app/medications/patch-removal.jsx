import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { z } from 'zod';

import { instant, shortText } from '#domain/records/fields.js';
import { Screen } from '#src/components/layout/screen.jsx';
import { Loading } from '#src/components/loading.jsx';
import { ClientHeading } from '#src/components/medications/client-heading.jsx';
import { EntryCard } from '#src/components/medications/entry-card.jsx';
import { WithOriginal } from '#src/components/records/with-original.jsx';
import { DateTimeField } from '#src/forms/date-time-field.jsx';
import { FormScreen } from '#src/forms/form-screen.jsx';
import { optional, rule } from '#src/forms/schema.js';
import { TextField } from '#src/forms/text-field.jsx';
import { ToggleField } from '#src/forms/toggle-field.jsx';
import { useAppForm } from '#src/forms/use-app-form.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useRecord } from '#src/hooks/use-record.js';
import { useServices } from '#src/hooks/use-services.js';
import { useToday } from '#src/hooks/use-today.js';
import { formatFor } from '#src/i18n/format.js';
import { removalLabel } from '#src/medications/dose-words.js';
import { useRemoval } from '#src/medications/use-patches.js';
import { createRecord } from '#src/store/record-thunks.js';
import { useToast } from '#src/toast/use-toast.js';

const schemaFor = ({ givenAt }, clock) =>
  z.object({ stillOn: z.boolean(), at: z.unknown(), notes: optional(shortText) }).check(
    rule('at', ({ stillOn, at }) => stillOn || instant.safeParse(at).success, 'validation:invalid'),
    rule('at', ({ stillOn, at }) => stillOn || (at >= givenAt && at <= clock.now()), 'dosing:patch.timeError'),
  );

function RemovalForm({ entry, removal }) {
  const { t } = useTranslation();
  const { agency } = useAccount();
  const { clock } = useServices();
  const dispatch = useDispatch();
  const format = useFormat();
  const toast = useToast();
  const today = useToday();
  const { id, clientId, day } = entry;
  const client = useRecord('clients', { id: clientId }).record;
  const form = useAppForm({
    schema: schemaFor(entry, clock),
    defaultValues: { stillOn: false, at: removal?.patchRemovedAt ?? clock.now(), notes: removal?.patchNotes ?? '' },
    async onSave({ stillOn, at, notes }) {
      const patch = { patchRemoved: !stillOn, patchRemovedAt: stillOn ? null : at, patchNotes: notes };
      // The reports, which are in English, and release 1.0.0 show an addendum by its text.
      const text = removalLabel(formatFor('en', agency.timezone), patch);

      await dispatch(createRecord('addenda', { ...patch, text, medAdminId: id, clientId, day }));
      toast(removalLabel(format, { ...patch, patchNotes: null }));
    },
  });
  const { control } = form;
  const stillOn = useWatch({ control, name: 'stillOn' });

  return (
    <FormScreen form={form} title={t('dosing:patch.title')}>
      {client ? <ClientHeading client={client} /> : null}
      <EntryCard asHeading entry={entry} today={today} />
      {removal ? <ToggleField control={control} label={t('dosing:patch.notRemoved')} name="stillOn" /> : null}
      {stillOn ? null : <DateTimeField control={control} label={t('dosing:patch.time')} name="at" />}
      <TextField
        optional
        control={control}
        hint={t('dosing:patch.notesHint')}
        label={t('fields:name.notes')}
        name="notes"
      />
    </FormScreen>
  );
}

function WithRemoval({ entry, title }) {
  const { removal, loading } = useRemoval(entry);

  return loading ? (
    <Screen title={title}>
      <Loading />
    </Screen>
  ) : (
    <RemovalForm entry={entry} removal={removal} />
  );
}

export function PatchRemovalScreen({ route: { params } }) {
  const { t } = useTranslation();
  const title = t('dosing:patch.title');

  return (
    <WithOriginal entity="medAdmins" params={params} title={title}>
      {(entry) => <WithRemoval entry={entry} title={title} />}
    </WithOriginal>
  );
}
