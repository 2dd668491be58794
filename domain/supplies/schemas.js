import { z } from 'zod';

import { careRecord, id, instant, longText, name } from '../records/fields.js';
import { voidFields, voidHasReason } from '../records/voiding.js';

/** The entries that take from a supply. Each needs a note of why, or to whom. */
export const REMOVALS = ['wasted', 'sentAway'];

export const quantity = z
  .number('validation:required')
  .min(0, 'validation:outOfRange')
  .max(99_999, 'validation:outOfRange');

export const supplyEntrySchema = careRecord({
  orderId: id,
  drugName: name,
  // A 'witnessed' entry is a second worker's own record of waste that she saw. It takes nothing from the supply.
  entryType: z.enum(['count', 'received', ...REMOVALS, 'witnessed']),
  at: instant,
  quantity,
  unit: name,
  notes: longText.nullish(),
  ...voidFields,
})
  .refine((entry) => entry.entryType === 'count' || entry.quantity > 0, {
    path: ['quantity'],
    error: 'validation:positive',
  })
  .refine(({ entryType, notes }) => !REMOVALS.includes(entryType) || Boolean(notes), {
    path: ['notes'],
    error: 'validation:required',
  })
  .refine(...voidHasReason);
