import isEmpty from 'lodash/isEmpty.js';
import mapValues from 'lodash/mapValues.js';
import pick from 'lodash/pick.js';
import uniqBy from 'lodash/uniqBy.js';
import { z } from 'zod';

import { ABOUT_LISTS, aboutFields, CONTACT_ROLES } from '#domain/about/schemas.js';
import { name, phoneNumber, shortText } from '#domain/records/fields.js';
import { mergeList } from '#domain/records/merge-list.js';
import { foldName } from '#domain/typing/fold-text.js';
import { optional, rule } from '#src/forms/schema.js';

export const BLANK_CONTACT = { role: null, name: '', phone: null, note: null };

// These lists are typed one entry to a line. A comma parts nothing, as in "Diabetes, type 2".
const TYPED_LISTS = ['diagnoses', 'otherRisks'];

const linesOf = (text) =>
  uniqBy(
    text
      .split('\n')
      .map((line) => line.trim())
      .filter(Boolean),
    foldName,
  );

export const aboutFormValues = (client) => ({
  ...mapValues(aboutFields, (schema, field) =>
    TYPED_LISTS.includes(field) ? (client[field] ?? []).join('\n') : (client[field] ?? null),
  ),
  risks: client.risks ?? [],
  contacts: (client.contacts ?? []).map((contact) => ({ ...BLANK_CONTACT, ...contact })),
});

const typedList = (schema) =>
  z
    .string()
    .refine((text) => schema.safeParse(linesOf(text)).success, 'about:form.linesTooLong')
    .transform(linesOf);

// Loose, so that a contact keeps any field that a later release gave it.
const contact = z.looseObject({
  role: z.enum(CONTACT_ROLES),
  name,
  phone: optional(phoneNumber),
  note: optional(shortText),
});

export const aboutFormSchema = z
  .object({
    ...mapValues(aboutFields, (schema, field) => (TYPED_LISTS.includes(field) ? typedList(schema) : optional(schema))),
    contacts: z.array(contact).max(100),
  })
  .check(
    rule(
      'drinkThickness',
      ({ foodTexture, drinkThickness }) => foodTexture !== 'nothingByMouth' || !drinkThickness,
      'about:form.noDrinks',
    ),
  )
  .transform((values) => mapValues(values, (value) => (isEmpty(value) ? null : value)));

/** Merges a restored draft with a client who has changed since. Each list takes both sides' additions and removals. */
export const mergeAboutDraft = ({ typed, madeOn, current }) =>
  mapValues(pick(typed, ABOUT_LISTS), (after, field) => {
    const sides = { before: madeOn[field], after, onto: current[field] };

    return TYPED_LISTS.includes(field)
      ? mergeList(mapValues(sides, linesOf)).join('\n')
      : mergeList(sides, (entry) => JSON.stringify(entry));
  });
