import { periods } from '../calendar/periods.js';
import { requestedTotals } from '../visits/requested-time.js';
import { dailyTotals } from '../visits/time-totals.js';
import { hoursBetween } from './hours.js';
import { paidDays, payDaysFor } from './paid-time.js';

/** The periods for which Home shows hours, by their names in `periods`. */
export const HOME_PERIODS = ['today', 'thisWeek'];

const daysOfWeek = ({ day, weekStart }) => payDaysFor(periods.thisWeek(day, weekStart));

function count({ visits, entries, requests }, { day, timezone, weekStart }) {
  if (visits.length + entries.length + requests.length === 0) return null;

  const byDay = {
    counted: dailyTotals(visits, timezone),
    requested: requestedTotals(requests, visits, timezone),
    paid: paidDays({ visits, entries }, timezone),
  };

  const hours = HOME_PERIODS.map((name) => [name, hoursBetween(byDay, periods[name](day, weekStart))]);

  return { ...Object.fromEntries(hours), hasVisits: visits.length > 0 };
}

/**
 * A worker's part has her Hours for each of HOME_PERIODS. `hasVisits` says whether she has any this week or shortly before.
 *
 * @type {import('../totals/kinds.js').Kind}
 */
export const hourTotals = {
  by: 'userId',
  reads: {
    visits: ['visits', daysOfWeek],
    entries: ['timeEntries', daysOfWeek],
    requests: ['timeRequests', daysOfWeek],
  },
  count,
};
