import mapValues from 'lodash/mapValues.js';
import { z } from 'zod';

import { FRESH_FOR, sameValues } from '#domain/medications/dose-readings.js';
import { RULE_REASONS } from '#domain/medications/schemas.js';
import { wasGiven } from '#domain/medications/slot-status.js';
import { readingTypesOf, rulingOn } from '#domain/orders/reading-rules.js';
import { MEASURES, measuresOf } from '#domain/readings/reading-types.js';
import { defaultMessage, isBlank } from '#src/forms/schema.js';
import { readingFromForm, readingShape } from '#src/readings/reading-form.js';

// The part of the dose form that asks for an order's readings.

// `typedAt` and `expired` are set by useReadingExpiry.
export const READING_DEFAULTS = {
  ...mapValues(MEASURES, () => null),
  cannotMeasure: false,
  givesAnyway: false,
  typedAt: null,
  expired: null,
};

/** Whether the form's readings are too old to decide its dose. They never are for a dose that was given earlier. */
export const hasExpired = ({ typedAt, timing }, now) =>
  typedAt != null && timing !== 'earlier' && Math.abs(now - typedAt) > FRESH_FOR;

const parse = (type, values) => z.object(readingShape(type)).safeParse(values, { error: defaultMessage });

/**
 * @typedef {object} ReadingStep
 * @property {string[]} types The types of reading that the form asks for.
 * @property {object[]} typed The readings that are filled in whole.
 * @property {import('#domain/orders/reading-rules.js').Ruling} ruling
 * @property {boolean} isWaiting A reading is still to be entered.
 * @property {boolean} withholds Saving records that the dose was not given, as the order says.
 */

/** @returns {ReadingStep} */
export function readingStep(version, values) {
  const types = readingTypesOf(version);
  const typed = types.filter((type) => parse(type, values).success).map((type) => readingFromForm(type, values));
  const ruling = rulingOn(version, typed);
  const isRefusal = values.status === 'refused';

  return {
    types,
    typed,
    ruling,
    isWaiting: !isRefusal && ruling.outcome === 'noReading' && !values.cannotMeasure,
    withholds: !isRefusal && RULE_REASONS.includes(ruling.outcome) && !values.givesAnyway,
  };
}

/**
 * Whether withholding a dose makes a "not given" record, besides saving the readings. An as-needed dose has no slot to explain,
 * and a slot needs no such record if it was given, or is already explained by the same readings.
 */
export function explainsSlot(slot, { ruling, typed }) {
  const { reason, readingsTaken } = slot?.omission ?? {};
  const isExplained =
    reason === ruling.outcome && typed.every((reading) => readingsTaken.some((kept) => sameValues(reading, kept)));

  return Boolean(slot) && !slot.entries.some(wasGiven) && !isExplained;
}

/**
 * Whether the blood sugar itself must tell Review that the scale said to call the nurse. A "not given" record does so where
 * there is one, and a dose that is given anyway is urgent by itself.
 */
export function readingCallsNurse(slot, { ruling, withholds }, status) {
  const leavesSlotOut = withholds && Boolean(slot) && !slot.entries.some(wasGiven);

  return ruling.outcome === 'callNurse' && (withholds || status === 'refused') && !leavesSlotOut;
}

/** The errors of the reading fields, as zod issues. A reading that was begun must be finished, even if it is not required. */
export const readingIssues = ({ types, isWaiting }, values) =>
  types
    .filter((type) => isWaiting || measuresOf(type).some((field) => !isBlank(values[field])))
    .flatMap((type) => parse(type, values).error?.issues ?? [])
    .map(({ path, message }) => ({ code: 'custom', path, message }));
