import mapValues from 'lodash/mapValues.js';
import { z } from 'zod';

import { MEASURES, READING_TYPES } from '../readings/reading-types.js';
import { valueSchemas } from '../readings/schemas.js';
import { amount, careRecord, day, id, instant, longText, name, shortText, wholeBetween } from '../records/fields.js';
import { voidFields, voidHasReason } from '../records/voiding.js';
import { SITES } from './sites.js';
import { parseSlotId } from './slot-ids.js';

export const OMISSION_REASONS = ['noStock', 'dropped', 'nurseHeld', 'other'];

// The reasons that an order's own rules give after a reading. A worker does not choose these.
export const RULE_REASONS = ['heldByRule', 'notNeeded', 'callNurse'];

const needs = (status, field) => [
  (entry) => entry.status !== status || Boolean(entry[field]),
  { path: [field], error: 'validation:required' },
];

// Review items are kept by slot, so a record that named another order's slot could overwrite another client's item.
const slotIsOfItsOrder = [
  ({ slotId, orderId }) => slotId == null || parseSlotId(slotId).orderId === orderId,
  { path: ['slotId'], error: 'validation:invalid' },
];

// What a version of an order says to give.
export const whatToGive = {
  drugName: name,
  rxcui: shortText.nullish(),
  strength: shortText.nullish(),
  dose: amount,
  unit: name,
  route: name,
};

// The order as the record's author saw it. Format 1 records lack it, and `versionRecorded` then works it out. A sliding
// scale has no `dose`.
const ordered = z.object({ ...whatToGive, dose: amount.nullable() }).nullish();

// The readings that the order asked for, with the values that the worker acted on. Each is also a record of its own.
const readingsTaken = z
  .array(
    z.object({
      id,
      day,
      readingType: z.enum(READING_TYPES),
      ...mapValues(MEASURES, (_, field) => valueSchemas[field].nullish()),
    }),
  )
  .max(READING_TYPES.length)
  .nullish();

// "Pending" is never stored: it is what a slot without entries shows.
export const administrationSchema = careRecord({
  orderId: id,
  // `slotId` and `scheduledAt` are absent for an as-needed dose.
  slotId: name.nullish(),
  scheduledAt: instant.nullish(),
  drugName: name,
  ordered,
  status: z.enum(['given', 'refused']),
  // When the dose was given or refused.
  givenAt: instant,
  doseGiven: amount.nullish(),
  unit: shortText.nullish(),
  route: shortText.nullish(),
  site: z.enum(SITES).nullish(),
  readingsTaken,
  painScale: wholeBetween(0, 10).nullish(),
  reaction: longText.nullish(),
  refusalReason: longText.nullish(),
  prnReason: longText.nullish(),
  varianceReason: longText.nullish(),
  notes: longText.nullish(),
  ...voidFields,
})
  .refine(...slotIsOfItsOrder)
  .refine((entry) => (entry.slotId == null) === (entry.scheduledAt == null), {
    path: ['scheduledAt'],
    error: 'validation:invalid',
  })
  .refine(...needs('given', 'doseGiven'))
  .refine(...needs('refused', 'refusalReason'))
  .refine((entry) => entry.status === 'given' || entry.doseGiven == null, {
    path: ['doseGiven'],
    error: 'validation:invalid',
  })
  .refine(...voidHasReason);

// Explains one scheduled dose that was neither given nor refused.
export const omissionSchema = careRecord({
  orderId: id,
  slotId: name,
  scheduledAt: instant,
  drugName: name,
  ordered,
  reason: z.enum([...OMISSION_REASONS, ...RULE_REASONS]),
  readingsTaken,
  notes: longText.nullish(),
  // Why the omission was recorded over an hour before the dose's time.
  varianceReason: longText.nullish(),
  ...voidFields,
})
  .refine(...slotIsOfItsOrder)
  .refine((omission) => !RULE_REASONS.includes(omission.reason) || omission.readingsTaken?.length > 0, {
    path: ['readingsTaken'],
    error: 'validation:required',
  })
  .refine(...voidHasReason);
