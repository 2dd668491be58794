import max from 'lodash/max.js';
import uniqBy from 'lodash/uniqBy.js';
import without from 'lodash/without.js';

import { addDays, startOfWeek } from '../calendar/days.js';
import { authorizationFor, codeWithModifiers, isForService, unitsLeftBefore } from './authorizations.js';
import { weekBalance } from './outlook.js';

// Without a shift, a visit is expected to need what the client's fullest recent day did.
const RECENT_DAYS = 14;

/**
 * A warning never stops care or a change of the schedule. A service for which a client has never had an authorization has none.
 *
 * @typedef {object} UnitWarning
 * @property {'uncovered' | 'noneLeft' | 'fewLeft' | 'overTotal' | 'overWeek'} kind
 * @property {string} serviceCode
 * @property {string} [day] The first day without an authorization, the day on which the units run out, or a week's first day.
 * @property {number} [count] The units that are left, or that are over the limit.
 * @property {boolean} [weekly] Whether it is the week's limit that leaves few or none.
 */

const needsAuthorization = (serviceCode, outlooks) =>
  outlooks.some(({ authorization }) => isForService(authorization, serviceCode));

const outlookFor = (authorization, outlooks) =>
  outlooks.find((outlook) => outlook.authorization.id === authorization?.id);

/** @returns {?UnitWarning} For a visit that begins, or is under way, on `day`. `rule` is its service's. */
export function visitWarning({ serviceCode, day }, { outlooks, rule, weekStart }) {
  const authorizations = outlooks.map(({ authorization }) => authorization);
  // The group's size is not known yet, so an authorization for any size will do.
  const paying = [null, ...rule.groupModifiers.map(({ modifier }) => modifier)]
    .map((groupModifier) => authorizationFor({ serviceCode, day, groupModifier }, authorizations, rule))
    .find(Boolean);

  if (!paying) return needsAuthorization(serviceCode, outlooks) ? { kind: 'uncovered', serviceCode, day } : null;

  const usedToday = paying.usedByDay[day] ?? 0;
  const leftBefore = unitsLeftBefore(paying, day, weekStart);
  const weekly = leftBefore < unitsLeftBefore({ ...paying, weeklyUnits: null }, day, weekStart);
  // Another visit on a day of a daily service takes no more.
  const count = leftBefore - (rule.unitLength === 'day' ? 0 : usedToday);
  const recent = Array.from({ length: RECENT_DAYS }, (_, index) => paying.usedByDay[addDays(day, -index)] ?? 0);
  const expected = outlookFor(paying, outlooks).scheduledByDay[day] ?? max(recent);

  if (count <= 0) return { kind: 'noneLeft', serviceCode, weekly };

  return count < expected ? { kind: 'fewLeft', serviceCode, count, weekly } : null;
}

/** @returns {UnitWarning[]} For the billing `lines` of shifts that are being planned, which `outlooks` already count. */
export function scheduleWarnings(lines, { outlooks, weekStart }) {
  const warnings = lines.flatMap((line) => {
    const { authorization, day, modifiers, groupModifier } = line;
    const serviceCode = codeWithModifiers({ ...line, modifiers: without(modifiers, groupModifier) });
    const outlook = outlookFor(authorization, outlooks);

    if (!outlook) return needsAuthorization(serviceCode, outlooks) ? { kind: 'uncovered', serviceCode, day } : [];

    const week = weekBalance(outlook, day, weekStart);

    return [
      outlook.total?.left < 0 && {
        kind: 'overTotal',
        serviceCode,
        day: outlook.runsOut.day,
        count: -outlook.total.left,
      },
      week?.left < 0 && { kind: 'overWeek', serviceCode, day: startOfWeek(day, weekStart), count: -week.left },
    ].filter(Boolean);
  });

  return uniqBy(warnings, ({ kind, serviceCode }) => `${kind} ${serviceCode}`);
}
