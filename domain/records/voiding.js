import { z } from 'zod';

import { longText } from './fields.js';
import { changedFields } from './revisions.js';

// A record that was made in error is voided, with a reason, and stays in the history.
export const voidFields = { voided: z.boolean().default(false), voidReason: longText.nullish() };

export const voidHasReason = [
  (record) => !record.voided || Boolean(record.voidReason),
  { path: ['voidReason'], error: 'validation:required' },
];

export const stillCounts = (record) => !record.voided && !record.deleted;

/** Whether an edit does anything but void its record. Some records, such as holds, allow no other edit. */
export const changesMoreThanVoiding = ({ before, after }) =>
  !after.voided || changedFields(before, after).some((field) => !['voided', 'voidReason'].includes(field));
