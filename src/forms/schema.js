import { z } from 'zod';

export const isBlank = (value) => value == null || (typeof value === 'string' && !value.trim());

/** A field that may be left blank, which is saved as null. */
export const optional = (schema) => z.preprocess((value) => (isBlank(value) ? null : value), schema.nullable());

/**
 * A rule across fields, for `schema.check(…)`, whose message appears at `name`. Unlike `refine` it runs while other
 * fields are still wrong, so that all errors show at once; `isValid` may therefore meet blank or unreadable values.
 */
export const rule = (name, isValid, message) => z.refine(isValid, { path: name.split('.'), message, when: () => true });

/** A rule that the field `name` is filled in whenever `applies(values)` is true. */
export const requiredWhen = (name, applies, message = 'validation:required') =>
  rule(name, (values) => !applies(values) || !isBlank(values[name]), message);

/** A rule that the field `end` is not less than the field `start`, if both are filled in. */
export const notBefore = (end, start, message = 'validation:endBeforeStart') =>
  rule(end, (values) => isBlank(values[end]) || isBlank(values[start]) || !(values[end] < values[start]), message);

/** The message for a check that names none, so that zod's own English never reaches the screen. */
export function defaultMessage({ code, expected, inclusive, input, minimum, origin }) {
  if (isBlank(input) || input === false || input.length === 0) return 'validation:required';
  if (expected === 'int') return 'validation:wholeNumber';
  if (code === 'too_big') return origin === 'string' ? 'validation:tooLong' : 'validation:outOfRange';
  if (code === 'too_small') return minimum === 0 && !inclusive ? 'validation:positive' : 'validation:outOfRange';

  return 'validation:invalid';
}
