import { addDays, dayOf, instantOf } from '../calendar/days.js';
import { visitLength, visitSpan } from './visit-span.js';

// The time between two instants as [day, milliseconds] pairs, cut at the agency's midnights.
export function spanShares({ start, end }, timezone) {
  const shares = [];

  for (let from = start, day = dayOf(start, timezone); from < end; day = addDays(day, 1)) {
    const until = dayOf(end, timezone) === day ? end : Math.min(end, instantOf(addDays(day, 1), '00:00', timezone));

    if (until > from) shares.push([day, until - from]);
    from = Math.max(from, until);
  }

  return shares;
}

export const dayShares = (visit, timezone) => (visitLength(visit) === 0 ? [] : spanShares(visitSpan(visit), timezone));

// Exact milliseconds by day. Rounding is for display only.
export function dailyTotals(visits, timezone) {
  const totals = {};

  for (const visit of visits) {
    if (!visit.deleted) for (const [day, ms] of dayShares(visit, timezone)) totals[day] = (totals[day] ?? 0) + ms;
  }

  return totals;
}

export const totalBetween = (totals, { from, to }) =>
  Object.entries(totals).reduce((sum, [day, ms]) => (day >= from && day <= to ? sum + ms : sum), 0);
