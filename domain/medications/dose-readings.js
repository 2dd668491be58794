import pick from 'lodash/pick.js';

import { MINUTE } from '../calendar/days.js';
import { withAmount } from '../orders/ordered-amounts.js';
import { needsReading, rulingOn } from '../orders/reading-rules.js';
import { latestReading } from '../readings/reading-history.js';
import { measuresOf } from '../readings/reading-types.js';
import { stillCounts } from '../records/voiding.js';

// One reading serves all the drugs of a round, if they are given within this time of it.
export const FRESH_FOR = 30 * MINUTE;

/** What a dose or a "not given" record keeps of a reading, under `readingsTaken`. */
export const keptReading = (reading) => pick(reading, 'id', 'day', 'readingType', measuresOf(reading.readingType));

export const sameValues = (one, other) => measuresOf(one.readingType).every((field) => one[field] === other[field]);

/** The latest reading of a type that was taken shortly before an instant, if any. */
export const freshReading = (readings, readingType, at) =>
  latestReading(
    readings.filter((reading) => reading.at <= at && reading.at >= at - FRESH_FOR),
    readingType,
  );

/** Whether a reading has been corrected or voided since a dose kept its values. */
export const changedSince = (kept, reading) => Boolean(reading) && !(stillCounts(reading) && sameValues(kept, reading));

/** Whether any of a record's readings has changed. `readings` are their present copies. */
export const hasChangedReading = ({ readingsTaken }, readings = []) =>
  readings.some((reading) => readingsTaken?.some((kept) => kept.id === reading.id && changedSince(kept, reading)));

/** A version with its sliding scale's amount as `dose`, if the readings give one. Any other version is returned as it is. */
export function withScaleAmount(version, readings) {
  const amount = version.slidingScale && rulingOn(version, readings).dose;

  return amount ? withAmount(version, amount) : version;
}

export const READING_CONCERNS = ['noReading', 'givenAgainstReading'];

/** The concern about a dose that is given without its reading, or although the order says not to after that reading. */
export function readingConcern({ readingsTaken }, version) {
  const outcome = needsReading(version) ? rulingOn(version, readingsTaken).outcome : 'give';

  return outcome !== 'give' && { name: outcome === 'noReading' ? 'noReading' : 'givenAgainstReading' };
}
