import { z } from 'zod';

import {
  amount,
  careRecord,
  clockTime,
  day,
  id,
  instant,
  longText,
  name,
  record,
  shortText,
  wholeBetween,
} from './fields.js';

// Loose, so that an older app carries a newer one's fields along when it appends a version.
const versionSchema = z.looseObject({
  effectiveFrom: instant,
  stopped: z.boolean().default(false),
  drugName: name,
  rxcui: shortText.nullish(),
  strength: shortText.nullish(),
  dose: amount,
  unit: name,
  route: name,
  times: z.array(clockTime).max(48),
  // The key of each time, in the same order. It stays with a dose that moves, and is the time itself when absent.
  timeKeys: z.array(name).nullish(),
  weekdays: z.array(wholeBetween(1, 7)).nullish(),
  everyDays: wholeBetween(1, 366).nullish(),
  startDate: day,
  endDate: day.nullish(),
  prn: z.boolean(),
  minIntervalHours: amount.nullish(),
  maxPerDay: amount.nullish(),
  instructions: longText.nullish(),
  purpose: shortText.nullish(),
  prescriber: shortText.nullish(),
});

export const orderSchema = record({
  clientId: id,
  // An imported draft has a source and no versions yet, so it makes no slots.
  versions: z.array(versionSchema),
  source: z.looseObject({ drugName: name, rxcui: shortText.nullish(), dosageText: longText.nullish() }).nullish(),
  linkedOrderIds: z.array(id).max(100).nullish(),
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
}).refine((hold) => (hold.kind === 'end') === Boolean(hold.endsHoldId), {
  path: ['endsHoldId'],
  error: 'validation:invalid',
});
