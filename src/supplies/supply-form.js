import { z } from 'zod';

import { DAY, MINUTE } from '#domain/calendar/days.js';
import { instant, longText, paragraph } from '#domain/records/fields.js';
import { quantity, REMOVALS } from '#domain/supplies/schemas.js';
import { optional } from '#src/forms/schema.js';

export const BACKDATING_DAYS = 7;

/** A count has no time to enter, since it is of what is there when it is saved. */
export function supplyFormSchema(entryType, clock) {
  const notes = REMOVALS.includes(entryType) ? paragraph : optional(longText);

  if (entryType === 'count') return z.object({ quantity, notes });

  return z.object({
    quantity: quantity.positive('validation:positive'),
    at: instant
      .refine((at) => at <= clock.now() + MINUTE, 'behavior:form.future')
      .refine((at) => at >= clock.now() - BACKDATING_DAYS * DAY, 'supplies:form.tooOld'),
    notes,
  });
}
