import round from 'lodash/round.js';

import { MEASURES, measuresOf, METER_WORDS } from './reading-types.js';

export function isLikely(field, value) {
  const [least, most] = MEASURES[field].likely;

  return value >= least && value <= most;
}

/**
 * Why a reading is probably mistyped, or null. It is questioned and not refused, since a true one is an emergency.
 *
 * @returns {?{ cause: 'swapped' | 'celsius' | 'unlikely', fahrenheit?: number }}
 */
export function doubtAbout(reading) {
  const { readingType, systolic, diastolic, temperature } = reading;
  const fahrenheit = round(temperature * 1.8 + 32, 1);

  if (METER_WORDS.includes(reading.glucose)) return null;
  if (readingType === 'temperature' && isLikely('temperature', fahrenheit)) return { cause: 'celsius', fahrenheit };
  if (readingType === 'bloodPressure' && systolic <= diastolic) return { cause: 'swapped' };

  return measuresOf(readingType).every((field) => isLikely(field, reading[field])) ? null : { cause: 'unlikely' };
}
