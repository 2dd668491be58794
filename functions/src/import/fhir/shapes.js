import mapValues from 'lodash/mapValues.js';
import { z } from 'zod';

import { ImportProblem } from '../problems.js';
import { tidy } from '../values.js';

// Only the elements named in a shape are read. Everything else in a resource is dropped here.
export const element = (shape) => z.object(mapValues(shape, (field) => field.nullish()));

export const text = z.string().transform(tidy);
export const concept = element({ text, coding: z.array(element({ system: text, code: text, display: text })) });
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

export function isRecordNumber({ use, system, value, type }) {
  const names = `${system} ${wordsOf(type)}`;

  if (!value || use === 'old' || codesOf(type).includes('SS') || /us-ssn|113883\.4\.1\b/.test(names)) return false;

  return codesOf(type).includes('MR') || /\bmrn\b|medical record/i.test(names);
}
