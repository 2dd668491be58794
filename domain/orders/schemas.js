import { z } from 'zod';

import { WEEKDAYS } from '../calendar/days.js';
import { whatToGive } from '../medications/schemas.js';
import { SITE_KINDS } from '../medications/sites.js';
import { MEASURES } from '../readings/reading-types.js';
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
import { scaleFaults } from './reading-rules.js';
import { NO_DAYS, NO_REPEAT } from './schedule-days.js';

export const OTHER_GIVERS = ['family', 'client'];

export const MOST_STEPS = 30;
export const MOST_LIMITS = 6;
export const MOST_SCALE_ROWS = 15;
export const MOST_PATCH_HOURS = 168;
export const MOST_TOLERANCE = 25;

export const scaleEnd = wholeBetween(0, 9999);

// A new field also needs its format, in order-format.js.
export const versionSchema = z.object({
  effectiveFrom: instant,
  // The `effectiveFrom` that the author sent, where the server replaced it with the moment of arrival.
  statedFrom: instant.nullish(),
  stopped: z.boolean().default(false),
  ...whatToGive,
  // Null where the amount varies, so that a format 1 app, which knows only this field, fills in no wrong amount.
  dose: amount.nullable(),
  doseByTime: z.record(clockTime, amount).nullish(),
  // Monday is 1.
  doseByWeekday: z.record(z.string().regex(/^[1-7]$/), amount).nullish(),
  // A taper, from `startDate` on. An amount of 0 leaves that time out, and a last step without `days` goes on.
  steps: z
    .array(z.object({ days: wholeBetween(1, 366).nullable(), doseByTime: z.record(clockTime, z.number().min(0)) }))
    .min(1)
    .max(MOST_STEPS)
    .nullish(),
  // For each time that was moved across midnight while the taper ran, how many days after its step's dates its doses fall.
  stepShifts: z.record(clockTime, wholeBetween(-366, 366)).nullish(),
  // Amounts by blood sugar. Both ends of a row are in it. An amount of 0 means "not needed", and null "call the nurse".
  slidingScale: z
    .array(z.object({ from: scaleEnd.nullable(), to: scaleEnd.nullable(), dose: z.number().min(0).nullable() }))
    .min(1)
    .max(MOST_SCALE_ROWS)
    .refine((rows) => scaleFaults(rows).length === 0, 'validation:invalid')
    .nullish(),
  // An as-needed dose may be any amount from `dose` up to this.
  doseUpTo: amount.nullish(),
  // The dose is held if a reading is under a 'low' limit or over a 'high' one.
  holdIf: z
    .array(z.object({ measure: z.enum(Object.keys(MEASURES)), side: z.enum(['low', 'high']), limit: amount }))
    .min(1)
    .max(MOST_LIMITS)
    .nullish(),
  // Makes the dose form ask where on the body the dose was given.
  siteKind: z.enum(SITE_KINDS).nullish(),
  removeAfterHours: amount.max(MOST_PATCH_HOURS).nullish(),
  times: z.array(clockTime).max(48),
  // A key for each of `times`. A dose keeps its key when its time is moved. Without this list, each time is its own
  // key.
  timeKeys: z.array(name).nullish(),
  // For each of `times`, how many midnights the dose has been moved across.
  dayShifts: z.array(wholeBetween(-366, 366)).nullish(),
  // Who gives the dose at a time, for the times at which that is not a worker.
  givenBy: z.record(clockTime, z.enum(OTHER_GIVERS)).nullish(),
  weekdays: z.array(wholeBetween(1, 7)).nullish(),
  everyDays: wholeBetween(1, 366)
    .or(z.literal([NO_REPEAT, NO_DAYS]))
    .nullish(),
  monthDay: wholeBetween(1, 31).nullish(),
  // Counted from the month of `startDate`.
  everyMonths: wholeBetween(1, 12).nullish(),
  startDate: day,
  endDate: day.nullish(),
  prn: z.boolean(),
  minIntervalHours: amount.nullish(),
  // The most to give in any 24 hours, in the order's unit.
  maxPerDay: amount.nullish(),
  // By ingredient, the milligrams in one dose, where a maximum needs them and the unit and strength do not give them.
  // Where `dose` is null, they are the milligrams in one unit.
  mgPerDose: z.record(name, amount).nullish(),
  instructions: longText.nullish(),
  purpose: shortText.nullish(),
  prescriber: shortText.nullish(),
});

const hasKeyForEachTime = ({ times, timeKeys }) =>
  (timeKeys ?? times).length === times.length && new Set(timeKeys ?? times).size === times.length;

const hasOneAmount = ({ dose, doseByTime, doseByWeekday, steps, slidingScale }) =>
  [dose, doseByTime, doseByWeekday, steps, slidingScale].filter(Boolean).length === 1;

function hasAmountForEachDose({ prn, times, weekdays, doseByTime, doseByWeekday, steps }) {
  const covers = (amounts, keys) => !prn && keys.every((key) => key in amounts);

  if (steps) return steps.every((step) => covers(step.doseByTime, times) && (step.days || step === steps.at(-1)));
  if (doseByWeekday) return covers(doseByWeekday, weekdays?.length ? weekdays : WEEKDAYS);

  return !doseByTime || covers(doseByTime, times);
}

const hasSoundRange = ({ prn, dose, doseUpTo }) => !doseUpTo || Boolean(prn && dose && doseUpTo > dose);

// A format 1 editor keeps a `monthDay` that it cannot see, and its app would then show a monthly dose every day.
const hidesMonthlyDays = ({ monthDay, everyDays }) => !monthDay || [NO_REPEAT, NO_DAYS].includes(everyDays);

const checkedVersion = versionSchema
  .refine(hidesMonthlyDays, { path: ['everyDays'], error: 'validation:invalid' })
  .refine(hasSoundRange, { path: ['doseUpTo'], error: 'validation:invalid' })
  .refine(hasKeyForEachTime, { path: ['times'], error: 'validation:invalid' })
  .refine(hasOneAmount, { path: ['dose'], error: 'validation:invalid' })
  .refine(hasAmountForEachDose, { path: ['dose'], error: 'validation:required' });

export const orderSchema = record({
  clientId: id,
  // An imported draft has a source and no versions yet, so it makes no slots.
  versions: z.array(checkedVersion),
  source: z.looseObject({ drugName: name, rxcui: shortText.nullish(), dosageText: longText.nullish() }).nullish(),
  linkedOrderIds: z.array(id).max(100).nullish(),
  // Why a supervisor ordered a drug that matches an allergy.
  allergyReasons: z
    .array(z.object({ allergy: name, drugName: name, reason: paragraph, authorName: name, at: instant }))
    .nullish(),
  // For a counted drug, the unit in which its stock is counted, when counting was first set up, and each time that it
  // began again after a stop.
  countedIn: name.nullish(),
  countedFrom: instant.nullish(),
  countingRestarts: z.array(instant).nullish(),
  // How far a count of a liquid may be from the balance and still match.
  countTolerance: z.number().min(0).max(MOST_TOLERANCE).nullish(),
  countingStopped: z.boolean().nullish(),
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
