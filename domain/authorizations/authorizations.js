import orderBy from 'lodash/orderBy.js';
import sum from 'lodash/sum.js';

import { addDays, daysFrom, startOfWeek } from '../calendar/days.js';

const codeKey = (code) => code?.toUpperCase();

export const isSameCode = (one, other) => codeKey(one) === codeKey(other);

export const coversDay = ({ firstDay, lastDay }, day) => firstDay <= day && day <= lastDay;

export const haveDayInCommon = (one, other) => one.firstDay <= other.lastDay && other.firstDay <= one.lastDay;

/** A service code as claims write it, such as "T1019 U1 UN". */
export const codeWithModifiers = ({ serviceCode, modifiers }) => [serviceCode, ...(modifiers ?? [])].join(' ');

export const authorizationName = (authorization) =>
  `${codeWithModifiers(authorization)} · ${authorization.authorizationNo}`;

/**
 * Which of a client's authorizations pays for care, or undefined. One that names a group modifier of the service pays only
 * for that group size, and goes before one that names none. Where several remain, the one that began last takes over.
 *
 * @param {{ serviceCode: ?string, day: string, groupModifier: ?string }} care
 * @param {import('./units.js').UnitRule} rule
 */
export function authorizationFor({ serviceCode, day, groupModifier }, authorizations, { groupModifiers }) {
  const namesGroup = ({ modifiers }) => groupModifiers.some(({ modifier }) => modifiers.includes(modifier));
  const fitting = authorizations.filter(
    (one) =>
      !one.deleted &&
      isSameCode(one.serviceCode, serviceCode) &&
      coversDay(one, day) &&
      (!namesGroup(one) || one.modifiers.includes(groupModifier)),
  );

  return orderBy(fitting, [namesGroup, 'firstDay', 'createdAt', 'id'], ['desc', 'desc', 'desc', 'desc'])[0];
}

/** The units of the days before `day`, with those used elsewhere. Without `day`, all that are used. */
export const unitsUsed = ({ usedByDay, usedElsewhere }, day) =>
  (usedElsewhere ?? 0) + sum(Object.entries(usedByDay ?? {}).map(([used, units]) => (day && used >= day ? 0 : units)));

export const unitsBetween = (byDay, { from, to }) => sum(daysFrom(from, to).map((day) => byDay?.[day] ?? 0));

/** The units that the tighter of an authorization's limits has left as `day` begins. It is negative once they are passed. */
export function unitsLeftBefore(authorization, day, weekStart) {
  const { totalUnits, weeklyUnits } = authorization;
  const weekSoFar = { from: startOfWeek(day, weekStart), to: addDays(day, -1) };

  return Math.min(
    totalUnits ? totalUnits - unitsUsed(authorization, day) : Infinity,
    weeklyUnits ? weeklyUnits - unitsBetween(authorization.usedByDay, weekSoFar) : Infinity,
  );
}
