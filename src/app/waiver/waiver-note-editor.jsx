import pick from 'lodash/pick.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { z } from 'zod';

import { id, name, paragraph } from '#domain/records/fields.js';
import { changedFields } from '#domain/records/revisions.js';
import { useClientName } from '#src/clients/use-client-name.js';
import { EmptyState } from '#src/components/empty-state.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Notice } from '#src/components/notice.jsx';
import { MissingRecord } from '#src/components/records/missing-record.jsx';
import { WithOriginal } from '#src/components/records/with-original.jsx';
import { BillingFields } from '#src/components/waiver/billing-fields.jsx';
import { InsertWorkButton } from '#src/components/waiver/insert-work-button.jsx';
import { NoteTranslation } from '#src/components/waiver/note-translation.jsx';
import { FormScreen } from '#src/forms/form-screen.jsx';
import { TextField } from '#src/forms/text-field.jsx';
import { ToggleField } from '#src/forms/toggle-field.jsx';
import { useAppForm } from '#src/forms/use-app-form.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useRecord } from '#src/hooks/use-record.js';
import { createRecord, saveRecord } from '#src/store/record-thunks.js';
import { billingDefaults } from '#src/waiver/billing-defaults.js';
import { withoutSentences } from '#src/waiver/inserted-work.js';
import { sentencesBehind, taskSentences, withSentencesUpdated } from '#src/waiver/task-sentences.js';
import { units, withinUnitsLeft } from '#src/waiver/units-schema.js';
import { useBillableVisits } from '#src/waiver/use-billable-visits.js';
import { useTaskSentences } from '#src/waiver/use-task-sentences.js';

const schemaFor = (t, termsOf) =>
  z
    .object({
      visitId: id.refine(termsOf, 'validation:required'),
      serviceCode: name,
      units,
      activities: paragraph,
      response: paragraph,
      attested: z.literal(true, 'waiver:form.mustAttest'),
    })
    .check(withinUnitsLeft(t, ({ visitId, serviceCode }) => termsOf(visitId, serviceCode)));

export function WaiverNoteEditorScreen({ route: { params } }) {
  const { t } = useTranslation();
  const title = params.id ? t('waiver:form.edit') : t('waiver:form.new');
  const visits = useBillableVisits(params);
  // Once shown, the form stays mounted, even when the day turns at midnight and the visits load again.
  const [ready, setReady] = useState(false);

  if (!ready && !visits.loading && visits.records.length > 0) setReady(true);
  if (!ready && (visits.loading || !visits.complete)) return <MissingRecord result={visits} title={title} />;

  return ready ? (
    <WithOriginal entity="waiverNotes" params={params} title={title}>
      {(original) => <NoteForm original={original} params={params} title={title} visits={visits} />}
    </WithOriginal>
  ) : (
    <Screen title={title}>
      <EmptyState icon="clock-outline" message={t('waiver:noVisit.message')} title={t('waiver:noVisit.title')} />
    </Screen>
  );
}

function NoteForm({ original, params, title, visits }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { user } = useAccount();
  const { clientId } = params;
  const { record: live } = useRecord('waiverNotes', params);
  const sentMeanwhile = Boolean(live) && !live.sync;
  const firstTerms = visits.termsOf(original?.visitId ?? params.visitId ?? visits.records[0]?.id);
  const billing = billingDefaults(firstTerms);
  const sentences = firstTerms ? (original ? sentencesBehind(original, firstTerms) : taskSentences(firstTerms)) : [];
  const blank = { ...billing, activities: withSentencesUpdated('', [], sentences), response: '' };
  // A client's new notes share one draft, which may have been begun for another visit. Such a draft shows a warning and
  // must be attested again, so that today's work is not billed to that visit unnoticed.
  const isOtherVisit = (visitId) => !original && visitId !== billing.visitId;

  function onSave(values) {
    const { day, attendanceId } = original ?? visits.termsOf(values.visitId).visit;

    if (!sentMeanwhile)
      return dispatch(
        saveRecord('waiverNotes', original, { ...values, clientId, day, ...(attendanceId && { attendanceId }) }),
      );

    const text = changedFields(original, values)
      .map((key) => `${t(`fields:name.${key}`)}: ${values[key]}`)
      .join('\n');

    return text && dispatch(createRecord('addenda', { clientId, day, waiverNoteId: original.id, text }));
  }

  const form = useAppForm({
    draftKey: `waiver/${original?.id ?? clientId}`,
    schema: schemaFor(t, visits.termsOf),
    defaultValues: {
      ...blank,
      ...pick(original, Object.keys(blank)),
      // A changed note is attested again.
      attested: false,
      // What the app wrote in the activities, which is not saved: the tasks' sentences, the Insert button's latest lines,
      // and those lines in every language.
      taskSentences: sentences,
      inserted: [],
      workSentences: [],
      tasksChanged: false,
    },
    alwaysKept: original ? [] : [...Object.keys(billing), 'activities', 'taskSentences'],
    restore: (draft) => ({
      // A draft from storage format 1 has no task's sentence in its activities.
      ...(!original && 'activities' in draft && { taskSentences: [] }),
      ...draft,
      ...(isOtherVisit(draft.visitId) && { attested: false }),
    }),
    onSave,
  });
  const { control } = form;
  const terms = visits.termsOf(useWatch({ control, name: 'visitId' }));
  const visit = terms?.visit;
  const field = (key) => ({ control, name: key, label: t(`fields:name.${key}`) });
  const tasksChanged = useTaskSentences(form, !visits.loading && terms);

  // Choosing another visit takes out the inserted lines and the attestation, which were about the previous visit.
  function clearPreviousVisit() {
    const { activities, inserted } = form.getValues();

    form.setValue('activities', withoutSentences(activities, inserted));
    form.setValue('inserted', []);
    form.setValue('attested', false);
  }

  return (
    <FormScreen
      form={form}
      saveLabel={sentMeanwhile ? t('waiver:form.saveAsAddendum') : undefined}
      subtitle={useClientName(clientId)}
      title={title}
    >
      {sentMeanwhile ? <Notice announce message={t('waiver:form.sentMeanwhile')} tone="warning" /> : null}
      {form.restored && isOtherVisit(visit?.id) ? (
        <Notice message={t('waiver:form.otherVisit')} tone="warning" />
      ) : null}
      <BillingFields
        clientId={clientId}
        form={form}
        visitIsFixed={Boolean(original)}
        visits={visits}
        onVisitChange={clearPreviousVisit}
      />
      <TextField {...field('activities')} multiline hint={t('waiver:form.activitiesHint')} />
      {visit ? <InsertWorkButton form={form} visit={visit} /> : null}
      <TextField {...field('response')} multiline hint={t('waiver:form.responseHint')} />
      {tasksChanged ? <Notice announce message={t('waiver:form.tasksChanged')} tone="warning" /> : null}
      <NoteTranslation control={control} />
      <ToggleField
        checkbox
        control={control}
        hint={t('waiver:form.signedAs', { name: user.displayName })}
        label={t('waiver:form.attest')}
        name="attested"
      />
    </FormScreen>
  );
}
