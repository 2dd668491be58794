import mapValues from 'lodash/mapValues.js';
import { z } from 'zod';

import { amount, careRecord, instant, longText, name, wholeBetween } from '../records/fields.js';
import { voidFields, voidHasReason } from '../records/voiding.js';
import { MEASURES, measuresOf, METER_WORDS, READING_TYPES, STOOL_SIZES, VALUE_FIELDS } from './reading-types.js';

export const MOST_BOWEL_DAYS = 14;

function measured({ whole, most = 9999 }) {
  const number = amount.max(most, 'validation:outOfRange');

  return whole ? number.int('validation:wholeNumber') : number;
}

/** The schema of each measure as a number, which is what a limit must be. */
const numberSchemas = mapValues(MEASURES, measured);

/** The schema of each field that holds a reading's value. */
export const valueSchemas = {
  ...numberSchemas,
  glucose: z.union([numberSchemas.glucose, z.enum(METER_WORDS)]),
  stoolSize: z.enum(STOOL_SIZES),
  // On the Bristol stool scale.
  stoolType: wholeBetween(1, 7),
  seizureSeconds: wholeBetween(1, 24 * 60 * 60),
};

const valueLimits = {
  ...Object.fromEntries(
    Object.keys(MEASURES).flatMap((field) =>
      ['Low', 'High'].map((end) => [field + end, numberSchemas[field].nullish()]),
    ),
  ),
  seizureSecondsHigh: valueSchemas.seizureSeconds.nullish(),
};

/**
 * A client's limits, such as `pulseLow` and `pulseHigh`. Each is a field of her own record, so that two supervisors who set
 * different limits at once both keep theirs.
 */
export const readingLimitFields = { ...valueLimits, bowelDays: wholeBetween(1, MOST_BOWEL_DAYS).nullish() };

const valuesFitType = ({ readingType, ...values }) =>
  measuresOf(readingType).every((field) => values[field] != null) &&
  Object.keys(valueSchemas).every((field) => values[field] == null || VALUE_FIELDS[readingType]?.includes(field));

export const readingSchema = careRecord({
  readingType: z.enum(READING_TYPES),
  // When it was taken. For a seizure, when it began.
  at: instant,
  ...mapValues(valueSchemas, (schema) => schema.nullish()),
  // The client's limits for this type, as the author's phone had them.
  limits: z.object(valueLimits).nullish(),
  // The drug whose sliding scale said to call the nurse at this reading, where no "not given" record says so.
  callNurseFor: name.nullish(),
  notes: longText.nullish(),
  ...voidFields,
})
  .refine(valuesFitType, { path: ['readingType'], error: 'validation:invalid' })
  .refine(...voidHasReason);
