import pick from 'lodash/pick.js';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { z } from 'zod';

import { name, paragraph } from '#domain/records/fields.js';
import { changedFields } from '#domain/records/revisions.js';
import { useClientName } from '#src/clients/use-client-name.js';
import { Notice } from '#src/components/notice.jsx';
import { MissingRecord } from '#src/components/records/missing-record.jsx';
import { WithOriginal } from '#src/components/records/with-original.jsx';
import { BillingFields } from '#src/components/waiver/billing-fields.jsx';
import { FormScreen } from '#src/forms/form-screen.jsx';
import { rule } from '#src/forms/schema.js';
import { TextField } from '#src/forms/text-field.jsx';
import { useAppForm } from '#src/forms/use-app-form.js';
import { editRecord } from '#src/store/record-thunks.js';
import { useToast } from '#src/toast/use-toast.js';
import { units, withinUnitsLeft } from '#src/waiver/units-schema.js';
import { useBillableVisits } from '#src/waiver/use-billable-visits.js';

/** A supervisor corrects what a sent note bills. Its words stay as their author attested them. */
export function WaiverCorrectionScreen({ route: { params } }) {
  const { t } = useTranslation();
  const visits = useBillableVisits(params);
  const title = t('waiver:correction.title');

  if (visits.loading) return <MissingRecord result={visits} title={title} />;

  return (
    <WithOriginal entity="waiverNotes" params={params} title={title}>
      {(note) => <CorrectionForm note={note} title={title} visits={visits} />}
    </WithOriginal>
  );
}

function CorrectionForm({ note, title, visits }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const toast = useToast();
  const differs = (values) => changedFields(note, pick(values, 'serviceCode', 'units')).length > 0;
  const form = useAppForm({
    draftKey: `waiverCorrection/${note.id}`,
    schema: z.object({ serviceCode: name, units, reason: paragraph }).check(
      withinUnitsLeft(t, ({ serviceCode }) => visits.termsOf(note.visitId, serviceCode)),
      rule('units', differs, 'waiver:correction.unchanged'),
    ),
    defaultValues: { ...pick(note, 'visitId', 'serviceCode', 'units'), reason: '' },
    async onSave({ reason, ...changes }) {
      await dispatch(editRecord('waiverNotes', note, changes, { reason }));
      toast(t('history:correction.done'));
    },
  });

  return (
    <FormScreen
      form={form}
      saveLabel={t('history:correction.save')}
      subtitle={useClientName(note.clientId)}
      title={title}
    >
      <Notice message={t('waiver:correction.explain', { name: note.authorName })} />
      <BillingFields visitIsFixed clientId={note.clientId} form={form} visits={visits} />
      <TextField multiline control={form.control} label={t('common:reason')} name="reason" />
    </FormScreen>
  );
}
