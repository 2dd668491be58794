import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { z } from 'zod';

import { drugLabel } from '#domain/drugs/drug-label.js';
import { isNotDueYet } from '#domain/medications/dose-checks.js';
import { omissionRecord } from '#domain/medications/dose-record.js';
import { OMISSION_REASONS } from '#domain/medications/schemas.js';
import { versionShown } from '#domain/medications/slot-status.js';
import { longText } from '#domain/records/fields.js';
import { ClientHeading } from '#src/components/medications/client-heading.jsx';
import { ConcernList } from '#src/components/medications/concern-list.jsx';
import { DoseCard } from '#src/components/medications/dose-card.jsx';
import { WithDose } from '#src/components/medications/with-dose.jsx';
import { ChoiceField } from '#src/forms/choice-field.jsx';
import { FormScreen } from '#src/forms/form-screen.jsx';
import { optional, requiredWhen } from '#src/forms/schema.js';
import { TextField } from '#src/forms/text-field.jsx';
import { useAppForm } from '#src/forms/use-app-form.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useNow } from '#src/hooks/use-now.js';
import { useToday } from '#src/hooks/use-today.js';
import { doseLabel, whenLabel } from '#src/medications/dose-words.js';
import { routes } from '#src/navigation/routes.js';
import { createRecord } from '#src/store/record-thunks.js';
import { useToast } from '#src/toast/use-toast.js';

const schemaFor = (isEarly) =>
  z.object({ reason: z.enum(OMISSION_REASONS), notes: optional(longText), varianceReason: optional(longText) }).check(
    requiredWhen('notes', ({ reason }) => reason === 'other'),
    requiredWhen('varianceReason', () => isEarly),
  );

function OmissionForm({ context, slot }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const format = useFormat();
  const toast = useToast();
  const today = useToday();
  const now = useNow();
  const { id: slotId, scheduledAt, order, orderId, clientId } = slot;
  const version = versionShown(slot, now);
  const isEarly = isNotDueYet(slot, now);
  const form = useAppForm({
    draftKey: `omission/${slotId}`,
    schema: schemaFor(isEarly),
    defaultValues: { reason: null, notes: '', varianceReason: '' },
    async onSave(values) {
      await dispatch(createRecord('omissions', omissionRecord(slot, version, values)));
      toast(t('medications:omission.saved'));
      // Only the worker knows how much of a dropped dose was lost.
      if (values.reason === 'dropped' && order.countedIn && !order.countingStopped)
        navigation.replace(routes.supplyEditor, { clientId, orderId, entryType: 'wasted' });
    },
  });
  const { control } = form;
  const reason = useWatch({ control, name: 'reason' });

  return (
    <FormScreen form={form} title={t('medications:omission.title')}>
      <ClientHeading client={context.client} />
      {isEarly ? <ConcernList concerns={[{ name: 'notDueYet', nextAt: scheduledAt }]} version={version} /> : null}
      <DoseCard
        dose={doseLabel(format, version)}
        drug={drugLabel(version)}
        when={whenLabel(format, scheduledAt, today)}
      />
      <ChoiceField
        control={control}
        hint={t('medications:omission.hint')}
        label={t('medications:omission.reason')}
        name="reason"
        options={OMISSION_REASONS.map((value) => ({ value, label: t(`fields:value.${value}`) }))}
      />
      <TextField
        multiline
        control={control}
        hint={reason === 'nurseHeld' ? t('medications:omission.nurseHint') : undefined}
        label={t('fields:name.notes')}
        name="notes"
        optional={reason !== 'other'}
      />
      {isEarly ? (
        <TextField
          multiline
          control={control}
          hint={t('medications:form.reasonHint')}
          label={t('medications:omission.whyEarly')}
          name="varianceReason"
        />
      ) : null}
    </FormScreen>
  );
}

export function OmissionScreen({ route: { params } }) {
  const { t } = useTranslation();

  return (
    <WithDose title={t('medications:omission.title')} {...params}>
      {(shown) => <OmissionForm {...shown} />}
    </WithDose>
  );
}
