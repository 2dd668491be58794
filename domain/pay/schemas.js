import { z } from 'zod';

import { DAY } from '../calendar/days.js';
import { between, day, id, instant, longText, record, wholeBetween } from '../records/fields.js';
import { voidFields, voidHasReason } from '../records/voiding.js';
import { hasMiles, TIME_TYPES } from './time-types.js';

export const LONGEST_ENTRY = DAY;
export const MOST_INTERRUPTIONS = 20;

export const miles = between(0, 1000);

const liesIn = (outer) => (inner) =>
  outer.startAt <= inner.startAt && inner.startAt < inner.endAt && inner.endAt <= outer.endAt;

// Miles with a client are driven in a visit, which pays the time, so they have no end.
const timesFitType = ({ timeType, startAt, endAt }) =>
  timeType === 'clientMiles' ? endAt == null : endAt != null && endAt >= startAt && endAt - startAt <= LONGEST_ENTRY;

function fieldsFitType(entry) {
  const { timeType, visitId, interruptions } = entry;

  if (entry.miles != null && !hasMiles(timeType)) return false;
  if (timeType === 'sleep') return visitId != null && (interruptions ?? []).every(liesIn(entry));

  return interruptions == null && (timeType !== 'clientMiles' || entry.miles > 0);
}

export const timeEntrySchema = record({
  day,
  timeType: z.enum(TIME_TYPES),
  // The visit that the travel led to, or in which she drove or slept. The entry has that visit's day.
  visitId: id.nullish(),
  // For travel, the locations of the two visits.
  fromLocationId: id.nullish(),
  toLocationId: id.nullish(),
  startAt: instant,
  endAt: instant.nullish(),
  miles: miles.nullish(),
  // Whether she and the agency have agreed that this sleep is not paid.
  sleepAgreed: z.boolean().nullish(),
  interruptions: z
    .array(z.object({ startAt: instant, endAt: instant }))
    .max(MOST_INTERRUPTIONS)
    .nullish(),
  notes: longText.nullish(),
  ...voidFields,
})
  .refine(timesFitType, { path: ['endAt'], error: 'validation:invalid' })
  .refine(fieldsFitType, { path: ['timeType'], error: 'validation:invalid' })
  .refine(...voidHasReason);

export const thresholdHours = wholeBetween(1, 23);

/** The agency's daily thresholds, oldest first. Each holds from the work week that has the day `from` until the next. */
export const overtimeRulesSchema = z
  .array(z.object({ from: day, dailyAfter: thresholdHours.nullable(), doubleAfter: thresholdHours.nullable() }))
  .max(100)
  .refine((rules) => rules.slice(1).every(({ from }, index) => rules[index].from < from), 'validation:invalid');
