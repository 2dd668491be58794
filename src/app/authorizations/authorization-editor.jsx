import union from 'lodash/union.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { authorizationName } from '#domain/authorizations/authorizations.js';
import { nameWithCode } from '#domain/clients/service-names.js';
import { day } from '#domain/records/fields.js';
import { parseCount } from '#domain/typing/typed-numbers.js';
import { authorizationDefaults, authorizationFormSchema, overlapping } from '#src/authorizations/authorization-form.js';
import { useClientServices } from '#src/authorizations/use-client-services.js';
import { useClientName } from '#src/clients/use-client-name.js';
import { Button } from '#src/components/button.jsx';
import { Notice } from '#src/components/notice.jsx';
import { WithOriginal } from '#src/components/records/with-original.jsx';
import { RecordStanding } from '#src/components/standing/record-standing.jsx';
import { DateField } from '#src/forms/date-field.jsx';
import { FormScreen } from '#src/forms/form-screen.jsx';
import { NumberField } from '#src/forms/number-field.jsx';
import { SelectField } from '#src/forms/select-field.jsx';
import { TextField } from '#src/forms/text-field.jsx';
import { useAppForm } from '#src/forms/use-app-form.js';
import { useClosingAction } from '#src/forms/use-closing-action.js';
import { useRecords } from '#src/hooks/use-records.js';
import { editRecord, saveRecord } from '#src/store/record-thunks.js';

const AS_CODE = { autoCapitalize: 'characters', autoCorrect: false };

export function AuthorizationEditorScreen({ route: { params } }) {
  const { t } = useTranslation();
  const title = params.id ? t('authorizations:form.edit') : t('authorizations:form.new');

  return (
    <WithOriginal entity="authorizations" params={params} title={title}>
      {(original) => <AuthorizationForm original={original} params={params} title={title} />}
    </WithOriginal>
  );
}

function AuthorizationForm({ original, params, title }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { clientId } = params;
  const { codes, serviceOf } = useClientServices(clientId);
  const others = useRecords('authorizations', { clientId }).records.filter(({ id }) => id !== original?.id);
  const form = useAppForm({
    draftKey: `authorization/${original?.id ?? clientId}`,
    schema: authorizationFormSchema,
    defaultValues: authorizationDefaults(original, { ...params, others, codes }),
    onSave: (values) => dispatch(saveRecord('authorizations', original, { ...values, clientId })),
  });
  const { control } = form;
  const field = (name) => ({ control, name, label: t(`fields:name.${name}`) });
  const count = (name) => ({ ...field(name), whole: true, parse: parseCount });
  const [serviceCode, ...typedDays] = useWatch({ control, name: ['serviceCode', 'firstDay', 'lastDay'] });
  // A half-typed date is no day yet.
  const [firstDay, lastDay] = typedDays.map((typed) => day.safeParse(typed).data);
  const overlapped = overlapping({ serviceCode, firstDay, lastDay }, others);
  const options = union(codes, serviceCode ? [serviceCode] : []).map((code) => ({
    value: code,
    label: nameWithCode(serviceOf({ serviceCode: code }).name, code),
  }));

  return (
    <FormScreen form={form} subtitle={useClientName(clientId)} title={title}>
      <RecordStanding setUp record={original} />
      <TextField {...field('payer')} autoCapitalize="words" />
      <TextField {...field('authorizationNo')} {...AS_CODE} />
      {codes.length > 0 ? (
        <SelectField {...field('serviceCode')} options={options} />
      ) : (
        <TextField {...field('serviceCode')} {...AS_CODE} />
      )}
      <TextField {...field('modifiers')} {...AS_CODE} optional hint={t('authorizations:form.modifiersHint')} />
      <DateField {...field('firstDay')} />
      <DateField {...field('lastDay')} />
      {overlapped ? (
        <Notice message={t('authorizations:form.overlaps', { name: authorizationName(overlapped) })} tone="warning" />
      ) : null}
      <NumberField
        {...count('totalUnits')}
        hint={t(`authorizations:form.unitsHint.${serviceOf({ serviceCode, firstDay, lastDay }).unitLength}`)}
      />
      <NumberField {...count('weeklyUnits')} optional />
      <NumberField {...count('usedElsewhere')} optional hint={t('authorizations:form.elsewhereHint')} />
      {original ? <RemoveButton authorization={original} /> : null}
    </FormScreen>
  );
}

function RemoveButton({ authorization }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const title = t('common:remove');
  const { run, busy } = useClosingAction(
    {
      title: t('authorizations:removal.question'),
      message: t('authorizations:removal.message'),
      confirmLabel: title,
      warnsOfUnsaved: false,
    },
    () => dispatch(editRecord('authorizations', authorization, { deleted: true })),
  );

  return <Button busy={busy} icon="trash-can-outline" title={title} variant="dangerOutline" onPress={run} />;
}
