import max from 'lodash/max.js';

import { addDays, DAY, dayOf, instantOf } from '../calendar/days.js';
import { holdPeriods } from '../orders/holds.js';
import { stillCounts } from '../records/voiding.js';
import { MOST_BOWEL_DAYS } from './schemas.js';

/**
 * The time for which no bowel movement of a client's has been recorded. A day is 24 hours.
 *
 * @typedef {object} BowelGap
 * @property {number} since Her last one, or else the start of the count.
 * @property {number} days The whole days since then.
 * @property {number} dueAt When the gap reaches her `bowelDays`.
 */

const isCounted = (client) => Boolean(client?.bowelDays) && !client.archived && !client.deleted;

/** The first day whose readings the count needs. Every phone keeps that many days. */
export const firstCountedDay = (now, timezone) => addDays(dayOf(now, timezone), -30);

export const bowelTimes = (readings) =>
  readings.filter((reading) => reading.readingType === 'bowel' && stillCounts(reading)).map(({ at }) => at);

/**
 * A client's present gap, or null if she has no set number of days. `readings` must be all of hers since `firstCountedDay`.
 *
 * @returns {?BowelGap}
 */
export function bowelGap(client, readings, { now, timezone }) {
  if (!isCounted(client)) return null;

  const countFrom = client.bowelCountFrom ?? client.updatedAt;
  // An entry from long before the count began says nothing of the days between, when nobody was asked to record any. An entry
  // from a phone whose clock is days ahead would put the count off.
  const last = max(bowelTimes(readings).filter((at) => at >= countFrom - MOST_BOWEL_DAYS * DAY && at < now + DAY));
  const since = last ?? Math.max(countFrom, instantOf(firstCountedDay(now, timezone), '00:00', timezone));

  return { since, days: Math.max(0, Math.floor((now - since) / DAY)), dueAt: since + client.bowelDays * DAY };
}

/** Whether the client of these holds is marked away. Nobody is told of a gap meanwhile, since nobody can record for her. */
export const isClientAway = (holds, at) =>
  holdPeriods(holds).some(({ kind, startAt, until }) => kind === 'away' && startAt <= at && at < until);

/**
 * What the server keeps on a client for the count: `bowelCountFrom`, when it began, and `bowelCheckAt`, when the sweep next
 * looks at her.
 */
export function bowelCountAfter(before, client, now) {
  if (!isCounted(client)) return isCounted(before) ? { bowelCountFrom: null, bowelCheckAt: null } : {};
  if (!isCounted(before)) return { bowelCountFrom: now, bowelCheckAt: now, bowelAlertId: null };

  return before.bowelDays === client.bowelDays ? {} : { bowelCheckAt: now };
}
