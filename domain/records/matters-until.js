import { DAY } from '../calendar/days.js';

/*
 * Where a row has `current: 'live'`, the server keeps `mattersUntil` on each record: the instant after which no daily work
 * needs it, such as the end of an order. Phones and the server filter on it, so that they read no more as history grows.
 */

/** The `mattersUntil` of a record that has no end yet. */
export const OPEN_ENDED = Number.MAX_SAFE_INTEGER;

const WEEK = 7 * DAY;

/** Rounds an instant down to a whole number of weeks, so that a query or a cache that uses it stays the same for a week. */
export const weekBound = (at) => at - (at % WEEK);

/** A record is live if its `mattersUntil` is this instant or later. The spare week covers late entries and wrong clocks. */
export const liveFrom = (now) => weekBound(now - WEEK);
