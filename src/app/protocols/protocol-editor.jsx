import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { fullName } from '#domain/clients/clients.js';
import { PROTOCOLS } from '#domain/protocols/protocols.js';
import { MEASURES } from '#domain/readings/reading-types.js';
import { StepFields } from '#src/components/protocols/step-fields.jsx';
import { WithOriginal } from '#src/components/records/with-original.jsx';
import { Text } from '#src/components/text.jsx';
import { FormScreen } from '#src/forms/form-screen.jsx';
import { NumberField } from '#src/forms/number-field.jsx';
import { useAppForm } from '#src/forms/use-app-form.js';
import { protocolFormSchema, protocolFromForm, protocolToForm } from '#src/protocols/protocol-form.js';
import { editRecord } from '#src/store/record-thunks.js';

export function ProtocolEditorScreen({ route: { params } }) {
  const { t } = useTranslation();
  const title = t(`protocols:name.${params.protocol}`);

  return (
    <WithOriginal entity="clients" params={params} title={title}>
      {(client) => <ProtocolForm client={client} protocol={params.protocol} title={title} />}
    </WithOriginal>
  );
}

function ProtocolForm({ client, protocol, title }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { limit } = PROTOCOLS[protocol];
  const form = useAppForm({
    draftKey: `protocol/${client.id}_${protocol}`,
    schema: protocolFormSchema(protocol),
    defaultValues: protocolToForm(client, protocol),
    onSave: (values) => dispatch(editRecord('clients', client, protocolFromForm(protocol, values))),
  });

  return (
    <FormScreen form={form} subtitle={fullName(client)} title={title}>
      <Text color="muted">{t('protocols:form.intro')}</Text>
      {limit ? (
        <NumberField
          whole
          control={form.control}
          hint={t(`protocols:form.limitHint.${limit}`)}
          label={t(`fields:name.${limit}`)}
          name={limit}
          unit={limit === 'glucoseLow' ? MEASURES.glucose.unit : undefined}
        />
      ) : null}
      <StepFields clientId={client.id} control={form.control} timed={!limit} />
    </FormScreen>
  );
}
