import max from 'lodash/max.js';
import maxBy from 'lodash/maxBy.js';
import memoize from 'lodash/memoize.js';
import orderBy from 'lodash/orderBy.js';
import sum from 'lodash/sum.js';
import union from 'lodash/union.js';

import { addDays, daysFrom, startOfWeek } from '../calendar/days.js';
import { parseCode } from './typed-codes.js';

/** A program can list one code as several services, such as "T1019 U1" and "T1019 U2". This parts code and modifiers. */
export const partsOfCode = memoize((code) => parseCode(code ?? ''));

export const allModifiersOf = ({ serviceCode, modifiers }) => union(partsOfCode(serviceCode).modifiers, modifiers);

/** Whether an authorization has a service's code, in either case, and any modifiers that are written into that code. */
export function isForService(authorization, code) {
  const [own, service] = [authorization.serviceCode, code].map(partsOfCode);

  return (
    own.serviceCode.toUpperCase() === service.serviceCode.toUpperCase() &&
    service.modifiers.every((modifier) => allModifiersOf(authorization).includes(modifier))
  );
}

export const coversDay = ({ firstDay, lastDay }, day) => firstDay <= day && day <= lastDay;

export const haveDayInCommon = (one, other) => one.firstDay <= other.lastDay && other.firstDay <= one.lastDay;

/** A service code as claims write it, such as "T1019 U1 UN". */
export const codeWithModifiers = (coded) =>
  [partsOfCode(coded.serviceCode).serviceCode, ...allModifiersOf(coded)].join(' ');

export const authorizationName = (authorization) =>
  `${codeWithModifiers(authorization)} · ${authorization.authorizationNo}`;

/**
 * Which of a client's authorizations pays for care, or undefined. One that names a group modifier of the service pays only
 * for that group size, and goes before one that names none. Where several remain, the one that began last takes over.
 *
 * @param {{ serviceCode: ?string, day: string, groupModifier: ?string }} care
 * @param {import('./units.js').UnitRule} rule
 */
export function authorizationFor(
  { serviceCode, day, groupModifier },
  authorizations,
  { groupModifiers, programCodes },
) {
  const modifierCount = (code) => partsOfCode(code).modifiers.length;
  // Where a program has both "T1019" and "T1019 U1", an authorization with U1 is for the second alone.
  const narrower = programCodes.filter((code) => modifierCount(code) > modifierCount(serviceCode));
  const namesGroup = ({ modifiers }) => groupModifiers.some(({ modifier }) => modifiers.includes(modifier));
  const fitting = authorizations.filter(
    (one) =>
      !one.deleted &&
      isForService(one, serviceCode) &&
      !narrower.some((code) => isForService(one, code)) &&
      coversDay(one, day) &&
      (!namesGroup(one) || one.modifiers.includes(groupModifier)),
  );

  return orderBy(fitting, [namesGroup, 'firstDay', 'createdAt', 'id'], ['desc', 'desc', 'desc', 'desc'])[0];
}

/** The service among these programs' that an authorization is for, as { program, code }. Both are undefined if there is none. */
export function serviceFor(authorization, programs) {
  const code = maxBy(
    programs.flatMap(({ serviceCodes }) => serviceCodes).filter((listed) => isForService(authorization, listed)),
    'length',
  );

  return { code, program: programs.find(({ serviceCodes }) => serviceCodes.includes(code)) };
}

/**
 * Where another of the client's `authorizations` pays in this one's place on some of its days from `today` on, the first such
 * { day, by }. Otherwise null. `code` and `rule` are those of its service.
 */
export function takeOverOf(authorization, authorizations, { code, rule, today }) {
  const groupModifier = rule.groupModifiers.find(({ modifier }) =>
    authorization.modifiers.includes(modifier),
  )?.modifier;
  const from = max([today, authorization.firstDay]);
  const days = authorizations.map(({ firstDay }) => max([from, firstDay])).sort();
  const by = days
    .filter((day) => coversDay(authorization, day))
    .map((day) => authorizationFor({ serviceCode: code, day, groupModifier }, authorizations, rule))
    .find((paying) => paying && paying.id !== authorization.id);

  return by ? { day: max([authorization.firstDay, by.firstDay]), by } : null;
}

/** The authorizations of a service that began before `day` and go on to it, and so would mix two units if its unit changed then. */
export const authorizationsAcross = (day, code, authorizations) =>
  authorizations.filter((one) => isForService(one, code) && one.firstDay < day && coversDay(one, day));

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
