import mapValues from 'lodash/mapValues.js';
import partition from 'lodash/partition.js';
import toLower from 'lodash/toLower.js';
import { z } from 'zod';

import { ImportProblem } from '../problems.js';
import { tidy } from '../values.js';

const PLACEHOLDER_SYSTEM = /(data-absent-reason|NullFlavor)$/;

// Where a server has no code for a drug or an allergy, it sends one that means "Unknown" or "Other". That is not a name.
function withoutPlaceholders({ text: words, coding }) {
  const [placeholders, real] = partition(coding, ({ system }) => PLACEHOLDER_SYSTEM.test(system));
  const repeatsOne = placeholders.some(({ code, display }) => [code, display].map(toLower).includes(toLower(words)));

  return { text: repeatsOne ? null : words, coding: real };
}

// Only the elements named in a shape are read. Everything else in a resource is dropped here.
export const element = (shape) => z.object(mapValues(shape, (field) => field.nullish()));

export const text = z.string().transform(tidy);
export const concept = element({
  text,
  coding: z.array(element({ system: text, code: text, display: text })),
}).transform(withoutPlaceholders);
export const identifier = element({ use: text, system: text, value: text, type: concept });
export const reference = element({ reference: text, display: text, identifier });
export const period = element({ start: text, end: text });

export function readAs(shape, resource) {
  const { data, error } = shape.safeParse(resource);

  if (error) throw new ImportProblem('badElement', { path: error.issues[0].path.join('.') });

  return data;
}

/** The readable text of a FHIR CodeableConcept. */
export const wordsOf = (coded) => coded?.text || coded?.coding?.find(({ display }) => display)?.display;

export const codesOf = (coded) => coded?.coding?.map(({ code }) => code) ?? [];

const namesOf = ({ system, type }) => `${system} ${wordsOf(type)}`;

const mayBeStored = (one) =>
  Boolean(one.value) &&
  one.use !== 'old' &&
  !codesOf(one.type).includes('SS') &&
  !/us-ssn|113883\.4\.1\b/.test(namesOf(one));

export const isRecordNumber = (one) =>
  mayBeStored(one) && (codesOf(one.type).includes('MR') || /\bmrn\b|medical record/i.test(namesOf(one)));

/** Whether an identifier is a "patient external identifier", which is how OpenEMR sends its record number. */
export const isPatientNumber = (one) => mayBeStored(one) && codesOf(one.type).includes('PT');
