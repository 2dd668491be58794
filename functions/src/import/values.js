import { NO_PIN } from '../../../domain/clients/places.js';
import { limits } from '../../../domain/records/limits.js';
import { ImportProblem } from './problems.js';

export const REQUIRED_FIELDS = ['recordNo', 'firstName', 'lastName', 'dob'];

// Clients with one of these would be taken for housemates, and so be given one map pin.
const NO_STREET = /^(p\.? ?o\.? ?box #?\w+|unk|unknown|homeless|same|same as above|ditto|"|see .*)\.?$/i;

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

export function checkLengths(fields, names = Object.keys(fields)) {
  const field = names.find((name) => fields[name]?.length > limits.shortText);

  if (field) throw new ImportProblem('tooLong', { field, limit: limits.shortText });
}

export function checkPresent(fields) {
  const missing = REQUIRED_FIELDS.filter((field) => !fields[field]);

  if (missing.length > 0) throw new ImportProblem('missing', { fields: missing });
}

export function checkBorn(dob, today) {
  if (dob > today) throw new ImportProblem('futureBirth', { value: dob });
}

function pinOf({ lat, lng }, warn) {
  if (lat == null && lng == null) return undefined;
  if (lat == null || lng == null) return warn('oneCoordinate');
  if (Math.abs(lat) > 90 || Math.abs(lng) > 180 || (lat === 0 && lng === 0))
    return warn('noSuchPlace', { value: `${lat}, ${lng}` });

  return { lat, lng };
}

/**
 * A client's location, which has no pin unless its coordinates are usable. `street` is the part of `address` before the
 * town. With neither a street nor a pin there is no place at which to clock in, and so no location.
 */
export function locationOf({ address, street, ...coordinates }, warn) {
  const pin = pinOf(coordinates, warn);

  if (pin || (street && !NO_STREET.test(street.split(',')[0]))) return { address: address || null, ...(pin ?? NO_PIN) };

  return address ? warn('noStreet') : undefined;
}
