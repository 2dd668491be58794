import { DAY, HOUR } from '../calendar/days.js';

const LONG_AGO = 7 * DAY;
const VERY_LONG = 8 * HOUR;

/** What is more likely a slip than a fact in an incident's times: 'veryLong', 'longAgo' or null. Unchanged times pass. */
export function unlikelyDates({ startAt, endAt }, original, now) {
  const newStart = startAt !== original?.startAt;

  if ((newStart || endAt !== original.endAt) && endAt - startAt > VERY_LONG) return 'veryLong';

  return newStart && now - startAt > LONG_AGO ? 'longAgo' : null;
}
