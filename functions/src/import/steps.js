import differenceBy from 'lodash/differenceBy.js';
import pick from 'lodash/pick.js';
import union from 'lodash/union.js';
import uniqBy from 'lodash/uniqBy.js';
import { z } from 'zod';

import { fullName } from '../../../domain/clients/clients.js';
import { day, id, latitude, longitude, longText, name, shortText } from '../../../domain/records/fields.js';
import { changedFields } from '../../../domain/records/revisions.js';
import { foldName } from '../../../domain/typing/fold-text.js';
import { orderEffect } from './order-effect.js';
import { ImportProblem } from './problems.js';

const MAX_LIST = 100;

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
  ),
  step('locations', z.object({ clientId: id, label: name, address: name.nullable(), lat: latitude, lng: longitude })),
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
  step('alerts', z.object({ clientId: id, detail: shortText }), z.string().regex(/^importDeceased_[\w-]{1,100}$/)),
]);

function mergeClient(before, { programIds, sourceIds, allergies, ...fields }) {
  const known = before?.allergies ?? [];
  const lists = {
    programIds: union(before?.programIds, programIds),
    ...(sourceIds?.length > 0 && { sourceIds: union(before?.sourceIds, sourceIds) }),
    ...(allergies && { allergies: [...known, ...differenceBy(uniqBy(allergies, foldName), known, foldName)] }),
  };
  const field = Object.keys(lists).find((list) => lists[list].length > MAX_LIST);
  // The stored values that stay: the record number, and any value from which the file differs only in case, accents or
  // spaces.
  const kept = Object.keys(fields).filter(
    (key) => before?.[key] && (key === 'recordNo' || foldName(before[key]) === foldName(fields[key])),
  );

  if (field) throw new ImportProblem('listTooLong', { field, name: fullName(before ?? fields), limit: MAX_LIST });

  return { ...fields, ...lists, ...pick(before, kept) };
}

const effects = {
  programs: (before, fields) => ({ values: before ? {} : { ...fields, serviceCodes: [] } }),
  locations: (before, fields) => ({ values: before ? {} : fields }),
  clients: (before, fields) => ({ values: mergeClient(before, fields) }),
  alerts: (before, { detail }) => ({ values: {}, alert: before ? undefined : { flag: 'importDeceased', detail } }),
  medOrders: orderEffect,
};

/** What a step does to the stored record `before`. The preview and the write both call this function, so they agree. */
export function effectOf({ entity, fields }, before) {
  const { values, alert } = effects[entity](before, fields);

  if (!before) return { status: 'new', changes: values, alert };

  const changed = changedFields(before, values);

  return { status: changed.length > 0 ? 'changed' : 'unchanged', changes: pick(values, changed), alert };
}
