import { z } from 'zod';

import { voidFields, voidHasReason, whatToGive } from '../medications/schemas.js';
import {
  amount,
  careRecord,
  clockTime,
  day,
  id,
  instant,
  longText,
  name,
  paragraph,
  record,
  shortText,
  wholeBetween,
} from '../records/fields.js';

export const OTHER_GIVERS = ['family', 'client'];

// Loose, so that an older app carries a newer one's fields along when it appends a version.
const versionSchema = z.looseObject({
  effectiveFrom: instant,
  // The `effectiveFrom` that the author sent, where the server replaced it with the moment of arrival.
  statedFrom: instant.nullish(),
  stopped: z.boolean().default(false),
  ...whatToGive,
  times: z.array(clockTime).max(48),
  // The key of each time, in the same order. It stays with a dose that moves, and is the time itself when absent.
  timeKeys: z.array(name).nullish(),
  // How many midnights each time has been moved across, in the same order.
  dayShifts: z.array(wholeBetween(-366, 366)).nullish(),
  // Who gives the dose at a time, for the times at which that is not a worker.
  givenBy: z.record(clockTime, z.enum(OTHER_GIVERS)).nullish(),
  weekdays: z.array(wholeBetween(1, 7)).nullish(),
  everyDays: wholeBetween(1, 366).nullish(),
  startDate: day,
  endDate: day.nullish(),
  prn: z.boolean(),
  minIntervalHours: amount.nullish(),
  // The most to give in any 24 hours, in the order's unit.
  maxPerDay: amount.nullish(),
  // By ingredient, the milligrams in one dose, where a maximum needs them and the unit and strength do not give them.
  mgPerDose: z.record(name, amount).nullish(),
  instructions: longText.nullish(),
  purpose: shortText.nullish(),
  prescriber: shortText.nullish(),
});

const hasKeyForEachTime = ({ times, timeKeys }) =>
  (timeKeys ?? times).length === times.length && new Set(timeKeys ?? times).size === times.length;

export const orderSchema = record({
  clientId: id,
  // An imported draft has a source and no versions yet, so it makes no slots.
  versions: z.array(versionSchema.refine(hasKeyForEachTime, { path: ['times'], error: 'validation:invalid' })),
  source: z.looseObject({ drugName: name, rxcui: shortText.nullish(), dosageText: longText.nullish() }).nullish(),
  linkedOrderIds: z.array(id).max(100).nullish(),
  // Why a supervisor ordered a drug that matches an allergy.
  allergyReasons: z
    .array(z.object({ allergy: name, drugName: name, reason: paragraph, authorName: name, at: instant }))
    .nullish(),
  archived: z.boolean().default(false),
}).refine((order) => order.versions.length > 0 || order.source, { path: ['versions'], error: 'validation:required' });

// A hold covers one order or, without orderId, the whole client. A later one of kind "end" ends it at its own startAt.
export const holdSchema = careRecord({
  kind: z.enum(['hold', 'away', 'end']),
  orderId: id.nullish(),
  endsHoldId: id.nullish(),
  startAt: instant,
  endAt: instant.nullish(),
  reason: shortText.nullish(),
  ...voidFields,
})
  .refine(...voidHasReason)
  .refine((hold) => (hold.kind === 'end') === Boolean(hold.endsHoldId), {
    path: ['endsHoldId'],
    error: 'validation:invalid',
  });
