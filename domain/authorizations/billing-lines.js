import clamp from 'lodash/clamp.js';
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import maxBy from 'lodash/maxBy.js';
import orderBy from 'lodash/orderBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import union from 'lodash/union.js';

import { MINUTE } from '../calendar/days.js';
import { careOf, segmentsLength } from '../groups/care.js';
import { presentSpan } from '../groups/client-visits.js';
import { allModifiersOf, authorizationFor, partsOfCode, unitsLeftBefore } from './authorizations.js';
import { billedOnce, inTimeOrder } from './billed-once.js';
import { billedMinutes, UNIT_MINUTES, unitRuleOf, unitsOfVisit } from './units.js';

/**
 * What is billed for one client, day, code and group modifier.
 *
 * @typedef {object} BillingLine
 * @property {string} id Made of those four, so it stays the same when the line's units or authorization change.
 * @property {string} clientId
 * @property {string} day
 * @property {?string} serviceCode Without any modifiers that its program writes into it.
 * @property {?string} groupModifier
 * @property {string[]} modifiers The authorization's, and then the group's.
 * @property {'quarterHour' | 'hour' | 'day'} unitLength
 * @property {number} minutes
 * @property {number} units
 * @property {?object} authorization
 * @property {LinePart[]} parts
 */

/**
 * One visit's share of a line.
 *
 * @typedef {object} LinePart
 * @property {string} visitId
 * @property {?string} attendanceId
 * @property {string} userId
 * @property {string} programId
 * @property {number} minutes
 * @property {number} units
 * @property {number} [unitsDropped] Those of its time that are not billed, and so are not among `units`.
 */

const serviceKey = ({ clientId, day, serviceCode }) => [clientId, day, serviceCode].join('|');

const minutesOf = ({ segments }) => billedMinutes(segmentsLength(segments));

/** The minutes of the client's earlier care for a ClientVisit's service and day, which matter where a day is rounded as one. */
export function minutesBeforeVisit(visit, care, timezone) {
  const own = { ...careOf(visit, { timezone }), startAt: presentSpan(visit).start };
  const others = billedOnce(care).filter((one) => one.visitId !== own.visitId && serviceKey(one) === serviceKey(own));
  const inOrder = inTimeOrder([own, ...others]);

  return sumBy(inOrder.slice(0, inOrder.indexOf(own)), minutesOf);
}

const modifierFor = (groupSize, { groupModifiers }) =>
  maxBy(
    groupModifiers.filter(({ size }) => size <= groupSize),
    'size',
  )?.modifier ?? null;

// A visit is rounded as a whole and its units are then shared out, so a resident's coming and going neither adds a unit nor
// loses one. Units that are left over go to the largest remainders.
function shareByModifier(segments, units, rule) {
  const shares = Object.values(groupBy(segments, ({ groupSize }) => modifierFor(groupSize, rule))).map((own) => {
    const exact = (units * segmentsLength(own)) / segmentsLength(segments);

    return {
      groupModifier: modifierFor(own[0].groupSize, rule),
      minutes: segmentsLength(own) / MINUTE,
      units: Math.floor(exact),
      remainder: exact % 1,
    };
  });
  const spare = units - sumBy(shares, 'units');

  return orderBy(shares, 'remainder', 'desc').map(({ groupModifier, minutes, units: whole }, rank) => ({
    groupModifier,
    minutes,
    units: whole + (rank < spare ? 1 : 0),
  }));
}

/** Takes `units` from the last of these parts first, and gives how many each one loses. */
export const takenFromLast = (parts, units) =>
  parts.map((part, index) => clamp(units - sumBy(parts.slice(index + 1), 'units'), 0, part.units));

/** A part with `dropped` fewer units, and no more minutes than the rest stand for. */
export function withUnitsDropped(part, dropped, unitLength) {
  if (dropped === 0) return part;

  const units = part.units - dropped;

  return { ...part, units, minutes: Math.min(part.minutes, units * UNIT_MINUTES[unitLength]), unitsDropped: dropped };
}

// The lines of one client, day and code.
function linesOfService(care, { programs, authorizations }) {
  const { clientId, day, serviceCode = null } = care[0];
  let minutesSoFar = 0;

  const shares = inTimeOrder(care).flatMap((one) => {
    const { visitId, attendanceId = null, userId, programId, segments, startAt, mostUnits = Infinity } = one;
    const rule = unitRuleOf(programs[programId], serviceCode, startAt);
    const [minutes, minutesBefore] = [minutesOf(one), minutesSoFar];
    const units = unitsOfVisit(minutes, rule, minutesBefore) ?? 0;
    const whole = shareByModifier(segments, units, rule);
    const dropped = takenFromLast(whole, units - mostUnits);

    minutesSoFar += minutes;

    return whole.map(({ groupModifier, ...share }, index) => ({
      rule,
      groupModifier,
      part: { visitId, attendanceId, userId, programId, ...withUnitsDropped(share, dropped[index], rule.unitLength) },
    }));
  });

  return Object.values(groupBy(shares, 'groupModifier')).map((own) => {
    const { rule, groupModifier } = own[0];
    const parts = own.map(({ part }) => part);
    const authorization = authorizationFor({ serviceCode, day, groupModifier }, authorizations, rule) ?? null;

    return {
      id: [clientId, day, serviceCode, groupModifier].join('|'),
      clientId,
      day,
      groupModifier,
      authorization,
      parts,
      serviceCode: serviceCode && partsOfCode(serviceCode).serviceCode,
      modifiers: union(allModifiersOf(authorization ?? { serviceCode }), groupModifier ? [groupModifier] : []),
      unitLength: rule.unitLength,
      minutes: sumBy(parts, 'minutes'),
      units: sumBy(parts, 'units'),
    };
  });
}

/**
 * Turns care into what is billed for it. Pass all of a client's care on a day, since a day's visits may be rounded together,
 * and that of the days before, since a visit that ran overnight keeps the minutes that it shares with the next one.
 *
 * @param {import('../groups/care.js').Care[]} care
 * @param {{ programs: Record<string, object>, authorizations: object[] }} setUp The programs are by id.
 * @returns {BillingLine[]} In order of client, day, code and modifier.
 */
export function billingLines(care, { programs, authorizations }) {
  const byClient = groupBy(authorizations, 'clientId');
  const services = groupBy(billedOnce(care), serviceKey);
  const lines = Object.values(services).flatMap((own) =>
    linesOfService(own, { programs, authorizations: byClient[own[0].clientId] ?? [] }),
  );

  return sortBy(lines, 'id');
}

/**
 * Gives each line `unitsOver`: how many of its units pass its authorization's limit, in all or for the week. Earlier days
 * count as the server has totalled them, so the lines need not go back to the authorization's start.
 */
export function withUnitsOver(lines, weekStart) {
  const usedThatDay = new Map();

  return lines.map((line) => {
    const { authorization, day, units } = line;

    if (!authorization) return { ...line, unitsOver: 0 };

    const key = `${authorization.id}|${day}`;
    const used = (usedThatDay.get(key) ?? 0) + units;

    usedThatDay.set(key, used);

    return { ...line, unitsOver: clamp(used - unitsLeftBefore(authorization, day, weekStart), 0, units) };
  });
}

/** The units that these lines bill to one authorization on each day. */
export const unitsByDay = (lines, { id }) =>
  mapValues(
    groupBy(
      lines.filter(({ authorization }) => authorization?.id === id),
      'day',
    ),
    (ofDay) => sumBy(ofDay, 'units'),
  );
