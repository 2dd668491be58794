import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { z } from 'zod';

import { DEFAULT_RADIUS_M, locationSchema } from '#domain/clients/schemas.js';
import { name, shortText } from '#domain/records/fields.js';
import { parseCoordinates, writeCoordinates } from '#domain/typing/coordinates.js';
import { useClientName } from '#src/clients/use-client-name.js';
import { PositionButton } from '#src/components/clients/position-button.jsx';
import { ArchiveButton } from '#src/components/records/archive-button.jsx';
import { WithOriginal } from '#src/components/records/with-original.jsx';
import { RecordStanding } from '#src/components/standing/record-standing.jsx';
import { FormScreen } from '#src/forms/form-screen.jsx';
import { NumberField } from '#src/forms/number-field.jsx';
import { optional } from '#src/forms/schema.js';
import { TextField } from '#src/forms/text-field.jsx';
import { useAppForm } from '#src/forms/use-app-form.js';
import { saveRecord } from '#src/store/record-thunks.js';

const schema = z.object({
  label: name,
  address: optional(shortText),
  position: z.string().transform((text, context) => {
    const { value, cause } = parseCoordinates(text);

    if (cause) context.addIssue(`roster:location.problem.${cause}`);

    return value;
  }),
  radiusM: locationSchema.shape.radiusM,
});

export function LocationEditorScreen({ route: { params } }) {
  const { t } = useTranslation();
  const title = params.id ? t('roster:location.edit') : t('roster:location.new');

  return (
    <WithOriginal entity="locations" params={params} title={title}>
      {(original) => <LocationForm clientId={params.clientId} original={original} title={title} />}
    </WithOriginal>
  );
}

function LocationForm({ clientId, original, title }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const form = useAppForm({
    draftKey: `location/${original?.id ?? clientId}`,
    schema,
    defaultValues: {
      label: original?.label ?? t('roster:location.home'),
      address: original?.address ?? '',
      position: original ? writeCoordinates(original) : '',
      radiusM: original?.radiusM ?? DEFAULT_RADIUS_M,
    },

    onSave({ position, ...values }) {
      // The field shows rounded coordinates. They are saved only if edited, or every save would move the location.
      const moved = !original || writeCoordinates(position) !== writeCoordinates(original);

      return dispatch(saveRecord('locations', original, { clientId, ...values, ...(moved && position) }));
    },
  });
  const { control } = form;

  return (
    <FormScreen form={form} subtitle={useClientName(clientId)} title={title}>
      <RecordStanding setUp record={original} />
      <TextField control={control} label={t('fields:name.label')} name="label" />
      <TextField optional autoCapitalize="words" control={control} label={t('fields:name.address')} name="address" />
      <TextField
        autoCapitalize="none"
        autoCorrect={false}
        control={control}
        hint={t('roster:location.coordinatesHint')}
        label={t('roster:location.coordinates')}
        name="position"
      />
      <PositionButton
        onFix={(fix) => form.setValue('position', writeCoordinates(fix), { shouldDirty: true, shouldValidate: true })}
      />
      <NumberField
        whole
        control={control}
        hint={t('roster:location.radiusHint')}
        label={t('fields:name.radiusM')}
        name="radiusM"
      />
      {original ? (
        <ArchiveButton entity="locations" record={original} warning={t('roster:location.archiving')} />
      ) : null}
    </FormScreen>
  );
}
