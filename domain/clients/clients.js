import { daysBetween } from '../calendar/days.js';

export const fullName = (client) => `${client.firstName} ${client.lastName}`;

const NOTICE_DAYS = 30;

/**
 * The days left on a client's waiver, negative once it has ended. Null if the waiver has no end, or the end is not
 * near.
 */
export function waiverDaysLeft({ waiverEnd }, today) {
  const left = waiverEnd ? daysBetween(today, waiverEnd) : Infinity;

  return left <= NOTICE_DAYS ? left : null;
}

/**
 * The periods in which a client was archived, as [{ from, until }], with a null `until` while she is still archived.
 * The server keeps the list. An archiving or restoring that the list does not have yet counts from `at`.
 */
export function archivedPeriodsOf(client, at = client.updatedAt) {
  const periods = client.archivedPeriods ?? [];
  const last = periods.at(-1);

  if (Boolean(client.archived) === (last?.until === null)) return periods;

  return client.archived ? [...periods, { from: at, until: null }] : [...periods.slice(0, -1), { ...last, until: at }];
}
