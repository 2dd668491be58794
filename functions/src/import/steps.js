import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import { z } from 'zod';

import { authorizationFields, withAuthorizationRules } from '../../../domain/authorizations/schemas.js';
import { hasPin } from '../../../domain/clients/places.js';
import { day, id, latitude, longitude, longText, name, shortText } from '../../../domain/records/fields.js';
import { changedFields } from '../../../domain/records/revisions.js';
import { mergeClient } from './merge-client.js';
import { orderEffect } from './order-effect.js';

const step = (entity, fields, key = id) => z.object({ entity: z.literal(entity), id: key, fields });
const some = (shape) => z.object(shape).partial();

// A step says what the files contain for one record, not what to write, so the step can be applied late, or twice,
// without harm.
export const stepSchema = z.discriminatedUnion('entity', [
  step('programs', z.object({ name })),
  step(
    'clients',
    some({
      recordNo: name,
      firstName: name,
      lastName: name,
      dob: day,
      gender: name,
      waiverType: name,
      waiverId: name,
      waiverStart: day,
      waiverEnd: day,
      programIds: z.array(id),
      sourceIds: z.array(name),
      allergies: z.array(name),
    }),
  ).extend({ seen: z.record(z.string(), z.string().nullable()).optional() }),
  step(
    'locations',
    z.object({
      clientId: id,
      label: name,
      address: name.nullable(),
      lat: latitude,
      lng: longitude,
      placeId: id.optional(),
    }),
  ),
  step(
    'medOrders',
    z.object({
      clientId: id,
      source: some({
        drugName: name,
        rxcui: shortText.nullable(),
        dosageText: longText.nullable(),
        prn: z.boolean().nullable(),
        prescriber: name.nullable(),
        purpose: name.nullable(),
        // An order from a spreadsheet has the origin 'list'. One from FHIR has none.
        origin: z.literal('list'),
        listed: z.literal(false),
      }).extend({ status: name }),
    }),
  ),
  step('authorizations', withAuthorizationRules(z.object({ clientId: id, ...authorizationFields }))),
  step('alerts', z.object({ clientId: id, detail: shortText }), z.string().regex(/^importDeceased_[\w-]{1,100}$/)),
]);

// A stored location takes a file's coordinates only if it has never had a pin, which a supervisor may have removed.
function firstPin(before, fields, { edits = [] } = {}) {
  const everHeld = [before, ...(before.pastValues ?? []), ...edits.map((edit) => edit.before)];

  return everHeld.some(hasPin) ? {} : pick(fields, 'lat', 'lng');
}

// A value that a supervisor has replaced, as by ending an authorization early, does not come back with an old file.
function amendAuthorization(before, fields, { edits = [] } = {}) {
  const stated = omit(fields, 'authorizationNo', 'serviceCode', 'modifiers');
  const replaced = changedFields(before, stated).filter((field) =>
    edits.some((edit) => edit.before?.[field] === stated[field]),
  );

  return {
    values: omit(stated, replaced),
    overruled: replaced.map((field) => ({ field, value: String(stated[field]) })),
  };
}

const effects = {
  programs: (before, fields) => ({ values: before ? {} : { ...fields, serviceCodes: [] } }),
  locations: (before, fields, context) => ({ values: before ? firstPin(before, fields, context) : fields }),
  clients: mergeClient,
  alerts: (before, { detail }) => ({ values: {}, alert: before ? undefined : { flag: 'importDeceased', detail } }),
  medOrders: orderEffect,
  authorizations: (before, fields, context) =>
    before ? amendAuthorization(before, fields, context) : { values: fields },
};

/**
 * What a step does to the stored record `before`. The preview and the write both call this function, so they agree.
 * `mergeClient` describes `context` and `overruled`.
 */
export function effectOf({ entity, fields }, before, context) {
  const { values, alert, overruled = [] } = effects[entity](before, fields, context);

  if (!before) return { status: 'new', changes: values, alert, overruled };

  const changed = changedFields(before, values);

  return { status: changed.length > 0 ? 'changed' : 'unchanged', changes: pick(values, changed), alert, overruled };
}
