import max from 'lodash/max.js';
import mergeWith from 'lodash/mergeWith.js';
import min from 'lodash/min.js';
import pickBy from 'lodash/pickBy.js';
import sum from 'lodash/sum.js';

import { addDays, daysBetween } from '../calendar/days.js';
import { periods } from '../calendar/periods.js';
import { unitsBetween, unitsUsed } from './authorizations.js';
import { unitsByDay } from './billing-lines.js';

// The pace is that of the last four weeks, and one week of care is needed to know it.
const PACE_DAYS = 28;
const LEAST_PACE_DAYS = 7;

/**
 * One limit of an authorization. `left` is what neither care nor the schedule has taken, and is negative where they need more.
 *
 * @typedef {{ limit: number, used: number, scheduled: number, left: number }} Balance
 */

/**
 * @typedef {object} Outlook
 * @property {object} authorization Its `usedByDay` includes the visits that this phone has not yet sent.
 * @property {Record<string, number>} scheduledByDay
 * @property {?Balance} total
 * @property {?Balance} week In today's week.
 * @property {?{ day: string, cause: 'used' | 'schedule' | 'pace' }} runsOut Null if the units last as long as the authorization.
 * @property {?{ day: string, by: object }} takeOver Another authorization that pays in its place from that day.
 */

const addUp = (one, other) => mergeWith({ ...one }, other, (a = 0, b = 0) => a + b);

const balanceOf = (limit, used, scheduled) =>
  limit ? { limit, used, scheduled, left: limit - used - scheduled } : null;

/** @returns {?Balance} The weekly limit in the week of `day`. */
export function weekBalance({ authorization, scheduledByDay }, day, weekStart) {
  const week = periods.thisWeek(day, weekStart);

  return balanceOf(
    authorization.weeklyUnits,
    unitsBetween(authorization.usedByDay, week),
    unitsBetween(scheduledByDay, week),
  );
}

function dayReaching(limit, byDay, usedElsewhere) {
  let used = usedElsewhere ?? 0;

  return Object.keys(byDay)
    .sort()
    .find((day) => (used += byDay[day]) >= limit);
}

function dailyPace({ usedByDay }, today) {
  const from = max([addDays(today, -PACE_DAYS), min(Object.keys(usedByDay)) ?? today]);
  const days = daysBetween(from, today);

  return days < LEAST_PACE_DAYS ? 0 : unitsBetween(usedByDay, { from, to: addDays(today, -1) }) / days;
}

// A schedule that stops well before the authorization does is taken to be unfinished, and the recent pace continues it.
function runOutOf({ authorization, scheduledByDay, total, takeOver }, today) {
  const { totalUnits, usedByDay, usedElsewhere, firstDay } = authorization;
  const isReplaced = takeOver?.by.lastDay >= authorization.lastDay;
  const lastDay = isReplaced ? addDays(takeOver.day, -1) : authorization.lastDay;
  const plannedUntil = max([today, ...Object.keys(scheduledByDay)]);
  const pace = dailyPace(authorization, today);
  const daysUnplanned = daysBetween(plannedUntil, lastDay);

  if (total.used >= totalUnits)
    return { day: dayReaching(totalUnits, usedByDay, usedElsewhere) ?? firstDay, cause: 'used' };
  if (total.left < 0)
    return { day: dayReaching(totalUnits, addUp(usedByDay, scheduledByDay), usedElsewhere), cause: 'schedule' };
  if ((total.scheduled > 0 && daysUnplanned < PACE_DAYS) || pace * Math.max(0, daysUnplanned) <= total.left)
    return null;

  return { day: addDays(plannedUntil, Math.ceil(total.left / pace)), cause: 'pace' };
}

/**
 * How far an authorization's units will go.
 *
 * @param {object} lines Billing lines, of any of the client's authorizations.
 * @param {import('./billing-lines.js').BillingLine[]} lines.unsent For visits that the server has not counted yet.
 * @param {import('./billing-lines.js').BillingLine[]} lines.scheduled
 * @returns {Outlook}
 */
export function outlookOf(stored, { unsent, scheduled }, { today, weekStart, takeOver = null }) {
  // A day of a daily service that is counted already is not counted again.
  const added = (lines, counted) =>
    pickBy(
      unitsByDay(
        lines.filter(({ unitLength, day }) => unitLength !== 'day' || !counted?.[day]),
        stored,
      ),
    );
  const authorization = { ...stored, usedByDay: addUp(stored.usedByDay, added(unsent, stored.usedByDay)) };
  const scheduledByDay = added(scheduled, authorization.usedByDay);
  const total = balanceOf(authorization.totalUnits, unitsUsed(authorization), sum(Object.values(scheduledByDay)));
  const outlook = { authorization, scheduledByDay, total, takeOver };

  return { ...outlook, week: weekBalance(outlook, today, weekStart), runsOut: total && runOutOf(outlook, today) };
}
