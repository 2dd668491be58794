import { limits } from '../../../domain/records/limits.js';
import { ImportProblem } from './problems.js';

export const REQUIRED_FIELDS = ['recordNo', 'firstName', 'lastName', 'dob'];

/** A text without invisible characters or extra spaces. */
export const tidy = (text) =>
  (text ?? '')
    .replace(/[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();

export const shortened = (text, length = limits.shortText) =>
  text.length > length ? `${text.slice(0, length - 1).toWellFormed()}…` : text;

/** A value cut short enough to quote in a problem's message. */
export const quoted = (text) => shortened(text, 60);

export function checkLengths(fields) {
  const field = Object.keys(fields).find((name) => fields[name]?.length > limits.shortText);

  if (field) throw new ImportProblem('tooLong', { field, limit: limits.shortText });
}

export function checkPresent(fields) {
  const missing = REQUIRED_FIELDS.filter((field) => !fields[field]);

  if (missing.length > 0) throw new ImportProblem('missing', { fields: missing });
}

export function checkBorn(dob, today) {
  if (dob > today) throw new ImportProblem('futureBirth', { value: dob });
}

/**
 * A row's location, or undefined if it has no usable coordinates. Visits are verified against the pin, and Porchlight
 * does not look addresses up, so an address alone is not enough.
 */
export function locationOf({ address, lat, lng }, warn) {
  if (lat == null && lng == null) return address ? warn('noCoordinates') : undefined;
  if (lat == null || lng == null) return warn('oneCoordinate');
  if (Math.abs(lat) > 90 || Math.abs(lng) > 180 || (lat === 0 && lng === 0))
    return warn('noSuchPlace', { value: `${lat}, ${lng}` });

  return { address: address || null, lat, lng };
}
