import { daysBetween } from '../calendar/days.js';

export const fullName = (client) => `${client.firstName} ${client.lastName}`;

const NOTICE_DAYS = 30;

// The days that a waiver has left once it is near its end, negative after it, and otherwise null.
export function waiverDaysLeft({ waiverEnd }, today) {
  const left = waiverEnd ? daysBetween(today, waiverEnd) : Infinity;

  return left <= NOTICE_DAYS ? left : null;
}

/*
 * When a client was archived, as [{ from, until }] with a null `until` while she still is. The server keeps the list, and
 * an archiving or restoring that is not on it yet counts from `at`.
 */
export function archivedPeriodsOf(client, at = client.updatedAt) {
  const periods = client.archivedPeriods ?? [];
  const last = periods.at(-1);

  if (Boolean(client.archived) === (last?.until === null)) return periods;

  return client.archived ? [...periods, { from: at, until: null }] : [...periods.slice(0, -1), { ...last, until: at }];
}
