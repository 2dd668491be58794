import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { ClientMilesFields, OwnTimeFields, TripFields } from '#src/components/pay/entry-fields.jsx';
import { SleepFields } from '#src/components/pay/sleep-fields.jsx';
import { MissingRecord } from '#src/components/records/missing-record.jsx';
import { WithOriginal } from '#src/components/records/with-original.jsx';
import { FormScreen } from '#src/forms/form-screen.jsx';
import { TextField } from '#src/forms/text-field.jsx';
import { useAppForm } from '#src/forms/use-app-form.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useRecordsById } from '#src/hooks/use-record.js';
import { useServices } from '#src/hooks/use-services.js';
import { entryForm } from '#src/pay/entry-form.js';
import { timeTypeLabel } from '#src/pay/pay-words.js';
import { useAddEntry } from '#src/pay/use-add-entry.js';
import { editRecord } from '#src/store/record-thunks.js';
import { useToast } from '#src/toast/use-toast.js';
import { useVisit } from '#src/visits/use-visit.js';

const LAYOUTS = { trip: TripFields, clientMiles: ClientMilesFields, sleep: SleepFields, ownTime: OwnTimeFields };

export function TimeEntryEditorScreen({ route: { params = {} } }) {
  const { t } = useTranslation();

  return (
    <WithOriginal entity="timeEntries" params={params} title={t('fields:entity.timeEntries')}>
      {(original) => <WithVisit entry={original ?? params.start ?? {}} />}
    </WithOriginal>
  );
}

function WithVisit({ entry }) {
  const { t } = useTranslation();
  const result = useVisit({ id: entry.visitId, day: entry.day, userId: entry.userId, withRemoved: true });

  if (entry.visitId && !result.record)
    return <MissingRecord result={result} title={timeTypeLabel(t, entry.timeType)} />;

  return <EntryForm entry={entry} visit={result.record} />;
}

// `entry` is the one to correct, or the fields that a new one starts with.
function EntryForm({ entry, visit }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const toast = useToast();
  const { clock } = useServices();
  const { user, agency } = useAccount();
  const isNew = !entry.id;
  const userId = entry.userId ?? visit?.userId ?? user.id;
  const isOwn = userId === user.id;
  const users = useRecordsById('users');
  const addEntry = useAddEntry(userId);
  const needsReason = !isNew && !isOwn;
  const context = { visit, needsReason, now: () => clock.now(), timezone: agency.timezone };
  const { layout, schema, defaultValues, toFields } = entryForm(entry, context);
  const Fields = LAYOUTS[layout];
  const form = useAppForm({
    draftKey: `timeEntry/${entry.id ?? `${layout}_${visit?.id ?? userId}`}`,
    schema,
    defaultValues,
    async onSave({ reason, ...values }) {
      const fields = toFields(values);

      await (isNew
        ? addEntry({ ...entry, ...fields })
        : dispatch(editRecord('timeEntries', entry, fields, { reason })));
      toast(t('pay:saved'));
    },
  });
  const field = (name) => ({ control: form.control, name, label: t(`fields:name.${name}`) });

  return (
    <FormScreen
      form={form}
      subtitle={isOwn ? visit?.clientName : users.get(userId)?.displayName}
      title={entry.timeType ? timeTypeLabel(t, entry.timeType) : t('pay:form.title')}
    >
      <Fields control={form.control} isNew={isNew} visit={visit} />
      <TextField
        {...field('notes')}
        multiline
        hint={visit ? undefined : t('pay:form.notesHint')}
        optional={Boolean(visit)}
      />
      {needsReason ? <TextField {...field('reason')} multiline hint={t('review:reasonHint')} /> : null}
    </FormScreen>
  );
}
