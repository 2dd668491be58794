import { z } from 'zod';

import { careRecord, id, instant, shortText } from '../records/fields.js';
import { voidFields, voidHasReason } from '../records/voiding.js';
import { MOST_PATH_LENGTH, PATH_PATTERN } from './strokes.js';

/** Who signed. With the last, nobody could, and the record has a reason in place of strokes. */
export const SIGNERS = ['client', 'representative', 'nobody'];

export const CANNOT_SIGN_REASONS = ['unableToSign', 'asleep', 'declinedToSign', 'alreadyLeft', 'other'];

const required = (field, applies) => [
  (record) => !applies(record) || Boolean(record[field]),
  { path: [field], error: 'validation:required' },
];

export const signatureSchema = careRecord({
  visitId: id,
  // In a group visit, the client's attendance.
  attendanceId: id.nullish(),
  // The visit's worker. She reads the record also when a supervisor made it.
  workerId: id,
  signedBy: z.enum(SIGNERS),
  signerName: shortText.nullish(),
  relationship: shortText.nullish(),
  strokes: z.string().max(MOST_PATH_LENGTH).regex(PATH_PATTERN, 'validation:invalid').nullish(),
  cannotSignReason: z.enum(CANNOT_SIGN_REASONS).nullish(),
  notes: shortText.nullish(),
  // The times that the screen showed; see timesToSign.
  signedTimes: z.array(z.object({ from: instant, to: instant.nullable() })).max(100),
  ...voidFields,
})
  .refine(...required('strokes', ({ signedBy }) => signedBy !== 'nobody'))
  .refine(...required('signerName', ({ signedBy }) => signedBy === 'representative'))
  .refine(...required('cannotSignReason', ({ signedBy }) => signedBy === 'nobody'))
  .refine(...required('notes', ({ cannotSignReason }) => cannotSignReason === 'other'))
  .refine(...voidHasReason);
