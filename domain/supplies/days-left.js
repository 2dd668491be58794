import clamp from 'lodash/clamp.js';
import round from 'lodash/round.js';
import sumBy from 'lodash/sumBy.js';

import { DAY } from '../calendar/days.js';
import { DOSE_WINDOW, slotsBetween } from '../medications/dose-slots.js';
import { orderState, versionAt } from '../orders/order-versions.js';
import { inCountedUnit } from './counted-units.js';

const LOW_DAYS = 7;

/** An order that does not say how much will be given is judged by what was given in this long. */
export const RECENT_USE = 14 * DAY;

export const goesByUse = ({ prn, slidingScale }) => Boolean(prn || slidingScale);

function daysByUse({ order, doses, balance, at }) {
  const recent = doses.filter((dose) => dose.at > at - RECENT_USE);
  const days = clamp(at - order.versions[0].effectiveFrom, DAY, RECENT_USE) / DAY;

  return balance > 0 ? (balance * days) / (sumBy(recent, 'quantity') ?? 0) : 0;
}

function daysBySchedule({ order, doses, balance, at, timezone, unit }) {
  const given = new Set(doses.map(({ record }) => record.slotId));
  let left = balance;

  for (const { id, version, scheduledAt } of slotsBetween(
    order,
    at - DOSE_WINDOW,
    at + (LOW_DAYS + 1) * DAY,
    timezone,
  )) {
    if (!given.has(id)) left -= inCountedUnit(order, version, { amount: version.dose, unit: version.unit }, unit) ?? 0;
    if (round(left, 2) < 0) return Math.max(0, scheduledAt - at) / DAY;
  }

  return Infinity;
}

/**
 * The whole days for which the balance at the end of a ledger's `lines` lasts from `at`, if they are seven or fewer.
 * Otherwise null, as also for an unknown balance and for one that outlasts its order.
 */
export function daysLeftIfLow({ order, lines, at, timezone, unit = order.countedIn }) {
  const balance = lines.at(-1)?.balance;

  if (balance == null || !['active', 'upcoming'].includes(orderState(order, at, timezone))) return null;

  const doses = lines.filter(({ type }) => type === 'dose');
  const estimate = goesByUse(versionAt(order, at)) ? daysByUse : daysBySchedule;
  const days = Math.floor(estimate({ order, doses, balance, at, timezone, unit }));

  return days <= LOW_DAYS ? days : null;
}
