import { DAY, LAST_DAY } from '../calendar/days.js';
import { archivedPeriodsOf } from '../clients/clients.js';

/*
 * The server keeps `mattersUntil` on orders, holds, goals and goal counts: an instant after which the record bears on no dose
 * and no dashboard. It lets the day's work pass by what the years have left behind.
 */
export const OPEN_ENDED = Number.MAX_SAFE_INTEGER;

const WEEK = 7 * DAY;

/** A bound that holds for a week at a time, so that what depends on it is shared and seldom redone. */
export const weekBound = (at) => at - (at % WEEK);

/** Records that matter from this instant on are live. The week to spare is for last night's doses and for wrong clocks. */
export const liveFrom = (now) => weekBound(now - WEEK);

/** An instant after which an order neither runs nor has a slot, in any zone. */
export function orderMattersUntil(versions) {
  if (versions.length === 0) return 0;

  const { effectiveFrom, endDate, stopped } = versions.at(-1);

  return Math.max(effectiveFrom, stopped ? 0 : Date.parse(endDate ?? LAST_DAY) + 2 * DAY);
}

const OWN_END = {
  medOrders: ({ versions }) => orderMattersUntil(versions),
  goals: ({ active, updatedAt }) => (active ? OPEN_ENDED : updatedAt),
};

/** These stay as they are when their client is archived, and matter no more until she is restored. */
export const ENDS_WITH_CLIENT = Object.keys(OWN_END);

export const mattersUntil = (entity, record, client) =>
  Math.min(OWN_END[entity](record), client.archived ? archivedPeriodsOf(client).at(-1).from : OPEN_ENDED);
