import isEmpty from 'lodash/isEmpty.js';
import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';
import uniqBy from 'lodash/uniqBy.js';

import { stillCounts } from '../records/voiding.js';
import { levelOf, METER_WORDS, VALUE_FIELDS } from './reading-types.js';
import { doubtAbout } from './unlikely-values.js';

/**
 * A value that is outside a limit. One that equals its limit is inside. A meter's LO or HI is outside, with or without a limit.
 *
 * @typedef {object} Breach
 * @property {string} field Such as 'systolic'.
 * @property {'low' | 'high'} side
 * @property {number} [limit] Absent for LO and HI.
 */

const fieldsOf = (readingType) => VALUE_FIELDS[readingType] ?? [];

/** The `low` and `high` limit of one field, from a client or from the `limits` of a reading. Either may be missing. */
export const rangeOf = (limits, field) => ({ low: limits?.[`${field}Low`], high: limits?.[`${field}High`] });

/** The limits that a client has for one type of reading, as a reading carries them, or null. */
export function limitsFor(client, readingType) {
  const names = fieldsOf(readingType).flatMap((field) => [`${field}Low`, `${field}High`]);
  const limits = pickBy(pick(client, names));

  return isEmpty(limits) ? null : limits;
}

const breachesAgainst = (reading, limits) =>
  fieldsOf(reading.readingType).flatMap((field) => {
    const { low, high } = rangeOf(limits, field);

    if (METER_WORDS.includes(reading[field])) return { field, side: levelOf(reading[field]) < 0 ? 'low' : 'high' };
    if (low && reading[field] < low) return { field, side: 'low', limit: low };

    return high && reading[field] > high ? { field, side: 'high', limit: high } : [];
  });

/**
 * Judges a reading by the limits that its author's phone had, and by those that the server had when it arrived. They differ if
 * the phone had no signal when a limit changed. Later changes do not count.
 *
 * @returns {Breach[]}
 */
export const breachesOf = (reading) =>
  stillCounts(reading)
    ? uniqBy(
        [reading.limitsOnArrival, reading.limits].flatMap((limits) => breachesAgainst(reading, limits)),
        'field',
      )
    : [];

export const isOutsideLimits = (reading) => breachesOf(reading).length > 0;

export const readingFlags = (reading) =>
  [
    stillCounts(reading) && reading.callNurseFor && 'callNurse',
    isOutsideLimits(reading) && 'outsideLimits',
    stillCounts(reading) && doubtAbout(reading) && 'unlikelyReading',
  ].filter(Boolean);
