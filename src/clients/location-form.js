import pick from 'lodash/pick.js';
import { z } from 'zod';

import { hasSameAddressAndPin, isFirstPin } from '#domain/clients/location-changes.js';
import { hasPin, NO_PIN, placeIdOf } from '#domain/clients/places.js';
import { DEFAULT_RADIUS_M, locationSchema } from '#domain/clients/schemas.js';
import { id, name, shortText } from '#domain/records/fields.js';
import { parseCoordinates, writeCoordinates } from '#domain/typing/coordinates.js';
import { parseNumber } from '#domain/typing/typed-numbers.js';
import { feetIn, metresIn } from '#domain/visits/feet-and-miles.js';
import { isBlank, optional, requiredWhen } from '#src/forms/schema.js';

export const CHANGE_KINDS = ['correction', 'move'];

const pinText = (location) => (hasPin(location) ? writeCoordinates(location) : '');

/** Reads typed feet, which may have a thousands comma, as the metres that the form holds. */
export function parseRadius(typed) {
  const read = parseNumber(typed.replace(/(\d),(\d{3})\b/, '$1$2'));

  return read.value ? { value: metresIn(Math.round(read.value)) } : read;
}

export const spellRadius = (metres) => String(feetIn(metres));

/** The form's values for the fields that housemates share. */
export const sharedFormValues = (location) => ({
  address: location?.address ?? '',
  position: pinText(location),
  radiusM: location?.radiusM ?? DEFAULT_RADIUS_M,
});

export const locationFormValues = (original, defaultLabel) => ({
  label: original?.label ?? defaultLabel,
  ...sharedFormValues(original),
  placeId: original ? placeIdOf(original) : null,
  changeKind: null,
});

/** The address, pin and radius in the form's values. Coordinates that cannot be read count as no pin. */
export function typedPlace({ address, position, radiusM }, original) {
  const pin = parseCoordinates(position).value ?? NO_PIN;
  // The field shows rounded coordinates. They are saved only if edited, or every save would move the location.
  const kept = original && pinText(pin) === pinText(original);

  return { address, radiusM, ...pick(kept ? original : pin, 'lat', 'lng') };
}

/** Whether the supervisor has to say if her edit is a correction or a move. */
export function needsChangeKind(values, original) {
  const typed = typedPlace(values, original);

  return Boolean(original) && !hasSameAddressAndPin(original, typed) && !isFirstPin(original, typed);
}

export const locationFormSchema = (original) =>
  z
    .object({
      label: name,
      address: optional(shortText),
      position: z.string().superRefine((text, context) => {
        const { cause } = parseCoordinates(text);

        if (cause && !isBlank(text)) context.addIssue(`roster:location.problem.${cause}`);
      }),
      radiusM: z
        .number('validation:invalid')
        .refine((metres) => locationSchema.shape.radiusM.safeParse(metres).success, 'roster:location.radiusRange'),
      placeId: id.nullable(),
      changeKind: z.enum(CHANGE_KINDS).nullable(),
    })
    .check(
      requiredWhen('address', ({ position }) => isBlank(position), 'places:addressNeeded'),
      requiredWhen('changeKind', (values) => needsChangeKind(values, original)),
    );

/** The location's fields, from the output of `locationFormSchema`. */
export const locationFields = (values, original, now) => ({
  label: values.label,
  ...typedPlace(values, original),
  ...(values.placeId !== (original ? placeIdOf(original) : null) && { placeId: values.placeId }),
  ...(values.changeKind === 'correction' && needsChangeKind(values, original) && { correctedAt: now }),
});
