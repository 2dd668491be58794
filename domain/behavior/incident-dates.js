import { DAY, HOUR } from '../calendar/days.js';

const LONG_AGO = 7 * DAY;
const VERY_LONG = 8 * HOUR;

/**
 * Whether an incident's times look like a typing mistake: 'veryLong', 'longAgo' or null. Times that are the same as in
 * the `original` record are not questioned again.
 */
export function unlikelyDates({ startAt, endAt }, original, now) {
  const newStart = startAt !== original?.startAt;

  if ((newStart || endAt !== original.endAt) && endAt - startAt > VERY_LONG) return 'veryLong';

  return newStart && now - startAt > LONG_AGO ? 'longAgo' : null;
}
