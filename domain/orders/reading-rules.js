import uniq from 'lodash/uniq.js';

import { levelOf, READING_TYPES, VALUE_FIELDS } from '../readings/reading-types.js';

// An order's rules that depend on a reading: the limits in `holdIf`, and the rows of a `slidingScale`.

export const SCALE_MEASURE = 'glucose';

const typeOf = (measure) => READING_TYPES.find((type) => VALUE_FIELDS[type].includes(measure));

/** The types of reading that a version asks for before each dose. */
export const readingTypesOf = ({ holdIf, slidingScale }) =>
  uniq([...(holdIf ?? []).map(({ measure }) => measure), slidingScale && SCALE_MEASURE].map(typeOf)).filter(Boolean);

export const needsReading = ({ holdIf, slidingScale }) => Boolean(holdIf || slidingScale);

/**
 * What is wrong with the ranges of a sliding scale, as [{ index, field, fault }]. The rows must run upward, each starting one
 * above the end of the last. Only the first may lack a `from`, and only the last a `to`.
 */
export const scaleFaults = (rows) =>
  rows.flatMap(({ from, to }, index) => {
    const lastTo = rows[index - 1]?.to;

    if (from == null && index > 0) return { index, field: 'from', fault: 'open' };
    if (to == null && (index < rows.length - 1 || from == null)) return { index, field: 'to', fault: 'open' };
    if (to != null && to < from) return { index, field: 'to', fault: 'backward' };
    if (lastTo == null || from === lastTo + 1) return [];

    return { index, field: 'from', fault: from > lastTo ? 'gap' : 'overlap' };
  });

/**
 * What an order says to do after a reading.
 *
 * @typedef {object} Ruling
 * @property {'give' | 'heldByRule' | 'notNeeded' | 'callNurse' | 'noReading'} outcome
 * @property {number} [dose] With 'give', the amount.
 * @property {object[]} [passed] With 'heldByRule', the limits that the reading is beyond.
 * @property {object} [row] The scale's row for the reading. Absent if the reading is beyond the table.
 */

/**
 * Applies a version's rules to readings. A value that equals a limit does not hold the dose. One reading that forbids the dose
 * decides, even while another is missing.
 *
 * @returns {Ruling}
 */
export function rulingOn(version, readings) {
  const { holdIf, slidingScale } = version;
  const valueOf = (measure) => levelOf(readings?.find((reading) => reading[measure] != null)?.[measure]);
  const level = slidingScale ? valueOf(SCALE_MEASURE) : undefined;
  // A meter's LO or HI is in no row, not even an open-ended one.
  const row = Number.isFinite(level)
    ? slidingScale.find(({ from, to }) => level >= (from ?? 0) && level <= (to ?? Infinity))
    : undefined;
  const passed = (holdIf ?? []).filter(({ measure, side, limit }) =>
    side === 'low' ? valueOf(measure) < limit : valueOf(measure) > limit,
  );

  if (level && row?.dose == null) return { outcome: 'callNurse', row };
  if (passed.length > 0) return { outcome: 'heldByRule', passed };
  if (row?.dose === 0) return { outcome: 'notNeeded', row };
  if (readingTypesOf(version).some((type) => !readings?.some(({ readingType }) => readingType === type)))
    return { outcome: 'noReading' };

  return { outcome: 'give', dose: row ? row.dose : version.dose, row };
}
