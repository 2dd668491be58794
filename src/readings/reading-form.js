import pick from 'lodash/pick.js';

import { measuresOf, METER_WORDS, VALUE_FIELDS } from '#domain/readings/reading-types.js';
import { valueSchemas } from '#domain/readings/schemas.js';
import { wholeBetween } from '#domain/records/fields.js';
import { parseNumber } from '#domain/typing/typed-numbers.js';
import { optional } from '#src/forms/schema.js';

// What a form needs to hold <ReadingFields>. A seizure's length is typed as minutes and seconds, and stored as seconds.

const OTHER_SHAPES = {
  bowel: { stoolSize: optional(valueSchemas.stoolSize), stoolType: optional(valueSchemas.stoolType) },
  seizure: { minutes: optional(wholeBetween(0, 600)), seconds: optional(wholeBetween(0, 3600)) },
};

/** Reads a typed blood sugar, which may be a meter's LO or HI. */
export function parseBloodSugar(text) {
  const word = text.trim().toUpperCase();

  return METER_WORDS.includes(word) ? { value: word } : parseNumber(text);
}

/** The schemas of one type's fields, to spread into the form's `z.object`. */
export const readingShape = (readingType) => OTHER_SHAPES[readingType] ?? pick(valueSchemas, measuresOf(readingType));

/** The form's starting values, from a reading or blank. */
export function readingDefaults(readingType, reading = {}) {
  const { seizureSeconds: total } = reading;

  return readingType === 'seizure'
    ? { minutes: total ? Math.floor(total / 60) : null, seconds: total ? total % 60 : null }
    : Object.fromEntries(VALUE_FIELDS[readingType].map((field) => [field, reading[field] ?? null]));
}

/** The type and values of the reading in a form's `values`. */
export const readingFromForm = (readingType, values) => ({
  readingType,
  ...(readingType === 'seizure'
    ? { seizureSeconds: values.minutes * 60 + values.seconds || null }
    : pick(values, VALUE_FIELDS[readingType])),
});
