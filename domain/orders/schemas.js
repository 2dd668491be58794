import { z } from 'zod';

import { whatToGive } from '../medications/schemas.js';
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
import { voidFields, voidHasReason } from '../records/voiding.js';

export const OTHER_GIVERS = ['family', 'client'];

// A new field also needs its format, in order-format.js.
export const versionSchema = z.object({
  effectiveFrom: instant,
  // The `effectiveFrom` that the author sent, where the server replaced it with the moment of arrival.
  statedFrom: instant.nullish(),
  stopped: z.boolean().default(false),
  ...whatToGive,
  times: z.array(clockTime).max(48),
  // A key for each of `times`. A dose keeps its key when its time is moved. Without this list, each time is its own
  // key.
  timeKeys: z.array(name).nullish(),
  // For each of `times`, how many midnights the dose has been moved across.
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

// A hold covers one order or, without `orderId`, all of the client's orders. It is ended by a second record of kind
// "end", which names the hold in `endsHoldId` and whose `startAt` is the moment of the end.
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
