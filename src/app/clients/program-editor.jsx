import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { z } from 'zod';

import { isTaken } from '#domain/clients/roster.js';
import { programSchema, UNIT_ROUNDINGS } from '#domain/clients/schemas.js';
import { serviceNamesToStore } from '#domain/clients/service-names.js';
import { name } from '#domain/records/fields.js';
import { parseList } from '#domain/typing/typed-lists.js';
import { ServiceRuleRows } from '#src/components/authorizations/service-rule-rows.jsx';
import { ServiceNameFields } from '#src/components/clients/service-name-fields.jsx';
import { Notice } from '#src/components/notice.jsx';
import { ArchiveButton } from '#src/components/records/archive-button.jsx';
import { WithOriginal } from '#src/components/records/with-original.jsx';
import { RecordStanding } from '#src/components/standing/record-standing.jsx';
import { ChoiceField } from '#src/forms/choice-field.jsx';
import { FormScreen } from '#src/forms/form-screen.jsx';
import { TextField } from '#src/forms/text-field.jsx';
import { ToggleField } from '#src/forms/toggle-field.jsx';
import { useAppForm } from '#src/forms/use-app-form.js';
import { useRecords } from '#src/hooks/use-records.js';
import { useServices } from '#src/hooks/use-services.js';
import { useShiftsLeft } from '#src/shifts/use-shifts-left.js';
import { saveRecord } from '#src/store/record-thunks.js';

const schemaFor = (original, programs) =>
  z.object({
    name: name.refine((value) => !isTaken(programs, 'name', value, original?.id), 'roster:program.nameTaken'),
    // Visit verification needs a service, so a program has at least one.
    serviceCodes: z
      .string()
      .transform(parseList)
      .refine((codes) => codes.length > 0, 'validation:required')
      .refine((codes) => programSchema.shape.serviceCodes.safeParse(codes).success, 'validation:tooLong'),
    serviceNames: z.array(z.object({ code: z.string(), name: z.string() })),
    rounding: z.enum(UNIT_ROUNDINGS),
    asksForSignature: z.boolean(),
  });

export function ProgramEditorScreen({ route: { params } }) {
  const { t } = useTranslation();
  const title = params?.id ? t('roster:program.edit') : t('roster:program.new');

  return (
    <WithOriginal entity="programs" params={params} title={title}>
      {(original) => <ProgramForm original={original} title={title} />}
    </WithOriginal>
  );
}

function ProgramForm({ original, title }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { clock } = useServices();
  const withShiftsLeft = useShiftsLeft('programId', original?.id);
  const form = useAppForm({
    draftKey: `program/${original?.id ?? 'new'}`,
    schema: schemaFor(original, useRecords('programs').records),
    defaultValues: {
      name: original?.name ?? '',
      serviceCodes: original?.serviceCodes.join(', ') ?? '',
      serviceNames: original?.serviceNames ?? [],
      rounding: original?.rounding ?? 'started',
      asksForSignature: original?.signaturesFrom != null,
    },
    onSave: ({ asksForSignature, ...values }) =>
      dispatch(
        saveRecord('programs', original, {
          ...values,
          serviceNames: serviceNamesToStore(values, original),
          signaturesFrom: asksForSignature ? (original?.signaturesFrom ?? clock.now()) : null,
        }),
      ),
  });
  const { control } = form;

  return (
    <FormScreen form={form} title={title}>
      <RecordStanding setUp record={original} />
      <TextField autoCapitalize="words" control={control} label={t('fields:name.name')} name="name" />
      <TextField
        autoCapitalize="characters"
        autoCorrect={false}
        control={control}
        hint={t('roster:program.codesHint')}
        label={t('fields:name.serviceCodes')}
        name="serviceCodes"
      />
      <ServiceNameFields control={control} />
      <ChoiceField
        control={control}
        hint={t(`roster:program.roundingHint.${form.watch('rounding')}`)}
        label={t('fields:name.rounding')}
        name="rounding"
        options={UNIT_ROUNDINGS.map((value) => ({ value, label: t(`fields:value.${value}`) }))}
      />
      {original && form.watch('rounding') !== original.rounding ? (
        <Notice message={t('roster:program.roundingFromNow')} />
      ) : null}
      <ToggleField
        control={control}
        hint={t('signatures:setting.hint')}
        label={t('signatures:setting.label')}
        name="asksForSignature"
      />
      {original ? <ServiceRuleRows programId={original.id} /> : null}
      {original ? (
        <ArchiveButton entity="programs" record={original} warning={withShiftsLeft(t('roster:program.archiving'))} />
      ) : null}
    </FormScreen>
  );
}
