import { z } from 'zod';

import { aboutFields } from '../about/schemas.js';
import { serviceRuleSchema } from '../authorizations/schemas.js';
import { protocolFields } from '../protocols/schemas.js';
import { readingLimitFields } from '../readings/schemas.js';
import { between, day, id, instant, latitude, longitude, name, record, shortText } from '../records/fields.js';
import { hasPin } from './places.js';

export const DEFAULT_RADIUS_M = 150;
export const UNIT_ROUNDINGS = ['started', 'eight-minute', 'completed'];

export const programSchema = record({
  name,
  serviceCodes: z.array(name).max(100),
  serviceNames: z
    .array(z.object({ code: name, name }))
    .max(1000)
    .nullish(),
  serviceRules: z.array(serviceRuleSchema).max(1000).nullish(),
  rounding: z.enum(UNIT_ROUNDINGS).default('started'),
  // Visits that begin from this instant on need the client's signature.
  signaturesFrom: instant.nullish(),
  archived: z.boolean().default(false),
});

export const clientSchema = record({
  // A client repeats her own id here, so that one query and one rule serve her and all her records.
  clientId: id,
  firstName: name,
  lastName: name,
  dob: day,
  gender: shortText.nullish(),
  recordNo: name,
  programIds: z.array(id).max(100),
  waiverType: shortText.nullish(),
  waiverId: shortText.nullish(),
  waiverStart: day.nullish(),
  waiverEnd: day.nullish(),
  // Null is "not recorded" and an empty list is "none known".
  allergies: z.array(name).max(100).nullable().default(null),
  // The client's Patient ids in imported FHIR files, by which the orders and allergies of a later import find her.
  sourceIds: z.array(name).max(100).nullish(),
  ...aboutFields,
  ...readingLimitFields,
  ...protocolFields,
  archived: z.boolean().default(false),
}).refine((client) => client.clientId === client.id, { path: ['clientId'], error: 'validation:invalid' });

export const locationSchema = record({
  clientId: id,
  label: name,
  address: shortText.nullish(),
  // These two are NO_PIN while only the address is known.
  lat: latitude,
  lng: longitude,
  radiusM: between(10, 50_000).default(DEFAULT_RADIUS_M),
  // Housemates' locations have one `placeIdOf`.
  placeId: id.nullish(),
  // An edit that sets this corrects the address or pin for earlier visits too; see location-changes.js.
  correctedAt: instant.nullish(),
  archived: z.boolean().default(false),
}).refine((location) => hasPin(location) || Boolean(location.address), { path: ['lat'], error: 'validation:invalid' });
