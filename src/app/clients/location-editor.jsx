import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { hasPin, hasSamePin, placeIdOf, valuesOnSharing } from '#domain/clients/places.js';
import { changedFields } from '#domain/records/revisions.js';
import { writeCoordinates } from '#domain/typing/coordinates.js';
import {
  CHANGE_KINDS,
  locationFields,
  locationFormSchema,
  locationFormValues,
  needsChangeKind,
  parseRadius,
  sharedFormValues,
  spellRadius,
  typedPlace,
} from '#src/clients/location-form.js';
import { useClientName } from '#src/clients/use-client-name.js';
import { placeAtAddress, useOtherPlaces } from '#src/clients/use-other-places.js';
import { PositionButton } from '#src/components/clients/position-button.jsx';
import { SharedPlaceField } from '#src/components/clients/shared-place-field.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Notice } from '#src/components/notice.jsx';
import { ArchiveButton } from '#src/components/records/archive-button.jsx';
import { WithOriginal } from '#src/components/records/with-original.jsx';
import { RecordStanding } from '#src/components/standing/record-standing.jsx';
import { ValueRow } from '#src/components/value-row.jsx';
import { useConfirm } from '#src/confirm/use-confirm.js';
import { ChoiceField } from '#src/forms/choice-field.jsx';
import { FormScreen } from '#src/forms/form-screen.jsx';
import { NumberField } from '#src/forms/number-field.jsx';
import { TextField } from '#src/forms/text-field.jsx';
import { useAppForm } from '#src/forms/use-app-form.js';
import { useServices } from '#src/hooks/use-services.js';
import { useShiftsLeft } from '#src/shifts/use-shifts-left.js';
import { createRecord, editRecord } from '#src/store/record-thunks.js';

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
  const confirm = useConfirm();
  const { cipher, clock } = useServices();
  const clientName = useClientName(clientId);
  const places = useOtherPlaces(original?.id);
  const withShiftsLeft = useShiftsLeft('locationId', original?.id);
  const placeOf = ({ placeId }) => places.find(({ id }) => id === placeId);
  const stays = ({ placeId }) => Boolean(original) && placeId === placeIdOf(original);
  const form = useAppForm({
    draftKey: `location/${original?.id ?? clientId}`,
    schema: locationFormSchema(original),
    defaultValues: locationFormValues(original, t('roster:location.home')),

    async onSave(values) {
      const fields = locationFields(values, original, clock.now());

      if (!original) return dispatch(createRecord('locations', { clientId, ...fields }));

      const names = placeOf(values)?.names;
      const changesTheirs = names && stays(values) && changedFields(original, typedPlace(values, original)).length > 0;
      const question = {
        title: t('places:shared.question'),
        message: t('places:shared.consequence', { names, client: clientName }),
        confirmLabel: t('places:shared.confirm'),
      };
      // A place's id would tell a reader of the audit trail nothing.
      const reason = stays(values) ? null : `${t('places:shared.label')}: ${names ?? t('places:shared.nobody')}`;

      if (changesTheirs && !(await confirm(question))) return false;

      return dispatch(editRecord('locations', original, fields, { reason }));
    },
  });
  const { control } = form;
  const values = form.watch();
  const typed = typedPlace(values, original);
  const shared = placeOf(values);
  const alike = !shared && placeAtAddress(places, { ...typed, clientId });

  function fill(fields) {
    for (const [name, value] of Object.entries(fields)) form.setValue(name, value, { shouldDirty: true });
    form.clearErrors(['address', 'position']);
  }

  const share = (place) =>
    fill(
      place
        ? { placeId: place.id, ...sharedFormValues(valuesOnSharing(typed, place.locations[0])) }
        : { placeId: cipher.randomId() },
    );

  return (
    <FormScreen form={form} subtitle={clientName} title={title}>
      <RecordStanding setUp record={original} />
      <TextField control={control} label={t('fields:name.label')} name="label" />
      {places.length > 0 ? <SharedPlaceField place={shared} places={places} onChange={share} /> : null}
      {shared && !stays(values) ? (
        <RowGroup>
          <ValueRow label={t('fields:name.address')} value={values.address} />
          <ValueRow label={t('roster:location.coordinates')} value={values.position || t('flags:noPin.title')} />
        </RowGroup>
      ) : (
        <>
          <TextField autoCapitalize="words" control={control} label={t('fields:name.address')} name="address" />
          {alike ? (
            <Notice
              action={{ title: t('places:shared.accept'), onPress: () => share(alike) }}
              message={t('places:shared.sameAddress', { names: alike.names })}
            />
          ) : null}
          <TextField
            optional
            autoCapitalize="none"
            autoCorrect={false}
            control={control}
            hint={t('roster:location.coordinatesHint')}
            label={t('roster:location.coordinates')}
            name="position"
          />
          <PositionButton onFix={(fix) => fill({ position: writeCoordinates(fix) })} />
          <NumberField
            whole
            control={control}
            hint={t('roster:location.radiusHint')}
            label={t('roster:location.radius')}
            name="radiusM"
            parse={parseRadius}
            spell={spellRadius}
          />
        </>
      )}
      {needsChangeKind(values, original) ? (
        <>
          <ChoiceField
            control={control}
            hint={t('places:change.hint')}
            label={t('places:change.label')}
            name="changeKind"
            options={CHANGE_KINDS.map((value) => ({ value, label: t(`places:change.kind.${value}`) }))}
          />
          {values.changeKind === 'move' && hasPin(typed) && hasSamePin(typed, original) ? (
            <Notice message={t('places:change.oldPin')} tone="warning" />
          ) : null}
        </>
      ) : null}
      {original ? (
        <ArchiveButton entity="locations" record={original} warning={withShiftsLeft(t('roster:location.archiving'))} />
      ) : null}
    </FormScreen>
  );
}
