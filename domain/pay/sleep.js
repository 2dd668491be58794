import { DAY, HOUR } from '../calendar/days.js';
import { visitLength, visitSpan } from '../visits/visit-span.js';
import { firstOf, lengthOf, merged, spanOf, within, without } from './spans.js';

// The limits of 29 CFR 785.22.
export const LEAST_SLEEP = 5 * HOUR;
const MOST_UNPAID_SLEEP = 8 * HOUR;

const interruptionsOf = (entries) => entries.flatMap(({ interruptions }) => interruptions ?? []).map(spanOf);

/** The milliseconds that a sleep entry leaves between its interruptions. */
export const timeSlept = (entry) => lengthOf(without([spanOf(entry)], interruptionsOf([entry])));

/**
 * The spans of a visit that are not paid, given its sleep entries: up to eight agreed hours for each whole 24 of the
 * visit. Interruptions are paid, and so is all of a night with under five hours of sleep.
 */
export function unpaidSleep(visit, entries) {
  const agreed = merged(entries.filter(({ sleepAgreed }) => sleepAgreed).map(spanOf));
  const nights = within(agreed, [visitSpan(visit)])
    .map((night) => without([night], interruptionsOf(entries)))
    .filter((asleep) => lengthOf(asleep) >= LEAST_SLEEP);

  return firstOf(
    nights.flatMap((asleep) => firstOf(asleep, MOST_UNPAID_SLEEP)),
    Math.floor(visitLength(visit) / DAY) * MOST_UNPAID_SLEEP,
  );
}
