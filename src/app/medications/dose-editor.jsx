import { useTranslation } from 'react-i18next';

import { drugLabel } from '#domain/drugs/drug-label.js';
import { ClientHeading } from '#src/components/medications/client-heading.jsx';
import { ConcernList } from '#src/components/medications/concern-list.jsx';
import { DoseFields } from '#src/components/medications/dose-fields.jsx';
import { WithDose } from '#src/components/medications/with-dose.jsx';
import { WithOriginal } from '#src/components/records/with-original.jsx';
import { ChoiceField } from '#src/forms/choice-field.jsx';
import { FormScreen } from '#src/forms/form-screen.jsx';
import { TextField } from '#src/forms/text-field.jsx';
import { useDoseForm } from '#src/medications/use-dose-form.js';

function DoseEditor({ context, original }) {
  const { t } = useTranslation();
  const dose = useDoseForm({ context, original });
  const { form, version, concerns, needsChangeReason } = dose;

  return (
    <FormScreen form={form} subtitle={drugLabel(version)} title={t('medications:dose.edit')}>
      <ClientHeading client={context.client} />
      <ConcernList concerns={concerns.filter(({ name }) => name !== 'doseDiffers')} version={version} />
      {needsChangeReason ? (
        <TextField
          control={form.control}
          hint={t('medications:dose.changeHint')}
          label={t('medications:dose.changeReason')}
          name="changeReason"
        />
      ) : null}
      <ChoiceField
        segmented
        control={form.control}
        label={t('fields:name.status')}
        name="status"
        options={['given', 'refused'].map((value) => ({ value, label: t(`medications:status.${value}`) }))}
      />
      <DoseFields editing day={original.day} dose={dose} />
    </FormScreen>
  );
}

export function DoseEditorScreen({ route: { params } }) {
  const { t } = useTranslation();
  const title = t('medications:dose.edit');

  return (
    <WithOriginal entity="medAdmins" params={params} title={title}>
      {(original) => (
        <WithDose clientId={original.clientId} day={original.day} orderId={original.orderId} title={title}>
          {({ context }) => <DoseEditor context={context} original={original} />}
        </WithDose>
      )}
    </WithOriginal>
  );
}
