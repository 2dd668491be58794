import { z } from 'zod';

import { amount, careRecord, id, instant, longText, name, shortText, wholeBetween } from './fields.js';

export const OMISSION_REASONS = ['noStock', 'dropped', 'nurseHeld', 'other'];

const needs = (status, field) => [
  (entry) => entry.status !== status || Boolean(entry[field]),
  { path: [field], error: 'validation:required' },
];

// "Pending" is never stored: it is what a slot without entries shows.
export const administrationSchema = careRecord({
  orderId: id,
  // Both are absent for an as-needed dose.
  slotId: name.nullish(),
  scheduledAt: instant.nullish(),
  drugName: name,
  status: z.enum(['given', 'refused']),
  // When it was given or refused.
  givenAt: instant,
  doseGiven: amount.nullish(),
  unit: shortText.nullish(),
  route: shortText.nullish(),
  painScale: wholeBetween(0, 10).nullish(),
  reaction: longText.nullish(),
  refusalReason: longText.nullish(),
  prnReason: longText.nullish(),
  varianceReason: longText.nullish(),
  notes: longText.nullish(),
  voided: z.boolean().default(false),
  voidReason: longText.nullish(),
})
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
  .refine((entry) => !entry.voided || Boolean(entry.voidReason), {
    path: ['voidReason'],
    error: 'validation:required',
  });

// Explains one scheduled dose that was neither given nor refused.
export const omissionSchema = careRecord({
  orderId: id,
  slotId: name,
  scheduledAt: instant,
  drugName: name,
  reason: z.enum(OMISSION_REASONS),
  notes: longText.nullish(),
});
