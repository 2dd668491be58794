import isEmpty from 'lodash/isEmpty.js';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { dayOf, MINUTE } from '#domain/calendar/days.js';
import { drugLabel } from '#domain/drugs/drug-label.js';
import { unitFor } from '#domain/medications/unit-words.js';
import { versionAt } from '#domain/orders/order-versions.js';
import { REMOVALS } from '#domain/supplies/schemas.js';
import { useClientName } from '#src/clients/use-client-name.js';
import { DoseField } from '#src/components/medications/dose-field.jsx';
import { Notice } from '#src/components/notice.jsx';
import { WithOriginal } from '#src/components/records/with-original.jsx';
import { Text } from '#src/components/text.jsx';
import { DateTimeField } from '#src/forms/date-time-field.jsx';
import { FormScreen } from '#src/forms/form-screen.jsx';
import { TextField } from '#src/forms/text-field.jsx';
import { useAppForm } from '#src/forms/use-app-form.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useServices } from '#src/hooks/use-services.js';
import { routes } from '#src/navigation/routes.js';
import { createRecord } from '#src/store/record-thunks.js';
import { supplyFormSchema } from '#src/supplies/supply-form.js';
import { useSupply } from '#src/supplies/use-supplies.js';
import { useToast } from '#src/toast/use-toast.js';

export function SupplyEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { clientId, orderId, entryType } = route.params;

  return (
    <WithOriginal entity="medOrders" params={{ clientId, id: orderId }} title={t(`fields:value.${entryType}`)}>
      {(order) => <SupplyForm entryType={entryType} navigation={navigation} order={order} />}
    </WithOriginal>
  );
}

function SupplyForm({ navigation, order, entryType }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const toast = useToast();
  const { clock } = useServices();
  const { timezone } = useAccount().agency;
  const { id: orderId, clientId, countedIn: unit } = order;
  const version = versionAt(order, clock.now());
  const { supply } = useSupply({ clientId, orderId });
  const isCount = entryType === 'count';

  async function onSave({ at = clock.now(), ...values }) {
    const day = dayOf(at, timezone);
    const fields = { ...values, clientId, orderId, drugName: versionAt(order, at).drugName, entryType, unit, at, day };
    const { id } = await dispatch(createRecord('supplyEntries', fields));

    if (isCount) navigation.replace(routes.supplyEntry, { clientId, id, day });
    else toast(t('standing:state.onPhone'));
  }

  const form = useAppForm({
    // A count keeps no draft, because an old figure would be saved as what is there now.
    draftKey: isCount ? undefined : `supply/${orderId}_${entryType}`,
    schema: supplyFormSchema(entryType, clock),
    defaultValues: { quantity: null, at: Math.floor(clock.now() / MINUTE) * MINUTE, notes: '' },
    alwaysKept: ['at'],
    onSave,
  });
  const { control } = form;

  return (
    <FormScreen form={form} subtitle={useClientName(clientId)} title={t(`fields:value.${entryType}`)}>
      <Text variant="strong">{supply?.name ?? drugLabel(version)}</Text>
      <Text>{t(`supplies:form.hint.${entryType}`)}</Text>
      {isCount && !isEmpty(version.givenBy) ? <Notice message={t('supplies:form.othersGive')} tone="warning" /> : null}
      <DoseField
        autoFocus
        control={control}
        label={isCount ? t('supplies:form.counted') : t('fields:name.quantity')}
        name="quantity"
        unit={unitFor(2, unit)}
      />
      {isCount ? null : <DateTimeField control={control} label={t('fields:name.at')} name="at" />}
      {REMOVALS.includes(entryType) ? (
        <TextField multiline control={control} label={t(`supplies:form.why.${entryType}`)} name="notes" />
      ) : (
        <TextField multiline optional control={control} label={t('fields:name.notes')} name="notes" />
      )}
    </FormScreen>
  );
}
