import sortBy from 'lodash/sortBy.js';
import sum from 'lodash/sum.js';

import { MINUTE } from '../calendar/days.js';
import { setUpAsOf } from '../clients/past-set-up.js';
import { segmentsOf } from '../groups/care.js';
import { visitSpan } from '../visits/visit-span.js';

export const UNIT_MINUTES = { quarterHour: 15, hour: 60, day: 24 * 60 };

// The eight-minute rule counts a unit once more than half of it has passed, which for an hour is at 31 minutes.
const ROUNDINGS = {
  started: (minutes, length) => Math.ceil(minutes / length),
  'eight-minute': (minutes, length) => Math.floor((minutes + Math.ceil(length / 2) - 1) / length),
  completed: (minutes, length) => Math.floor(minutes / length),
};

export const DEFAULT_SERVICE_RULE = { unitLength: 'quarterHour', roundedPer: 'visit', groupModifiers: [] };

/** A program's rules for a service code, earliest first. Where two crossing edits have each set one, the later is last. */
export const serviceRulesIn = (program, code) =>
  sortBy(
    program?.serviceRules?.filter((rule) => rule.code === code),
    ({ appliesAt }) => appliesAt ?? 0,
  );

/** The rules with `rule` among them. It replaces its code's rules from its own start on, and leaves earlier visits theirs. */
export const withServiceRule = (rules, rule) => [
  ...(rules ?? []).filter(({ code, appliesAt }) => code !== rule.code || (appliesAt ?? 0) < (rule.appliesAt ?? 0)),
  rule,
];

/**
 * @typedef {object} UnitRule
 * @property {string} rounding One of UNIT_ROUNDINGS.
 * @property {'visit' | 'day'} per Always 'day' for a service that counts in days.
 * @property {'quarterHour' | 'hour' | 'day'} unitLength
 * @property {{ size: number, modifier: string }[]} groupModifiers
 * @property {string[]} programCodes All the services that its program then had.
 */

/** @returns {UnitRule} How a program counted a service at the instant `at`. */
export function unitRuleOf(program, code, at) {
  const begun = serviceRulesIn(program, code).filter(({ appliesAt }) => (appliesAt ?? 0) <= at);
  const { unitLength, roundedPer, groupModifiers } = begun.at(-1) ?? DEFAULT_SERVICE_RULE;
  const then = setUpAsOf(program, at);

  return {
    rounding: then?.rounding ?? 'started',
    per: unitLength === 'day' ? 'day' : roundedPer,
    unitLength,
    groupModifiers,
    programCodes: then?.serviceCodes ?? [],
  };
}

/** Null for a rounding or a unit that a later release added. A daily service has one unit for any care on a day. */
export function maxUnits(minutes, rounding, unitLength = 'quarterHour') {
  if (unitLength === 'day') return minutes > 0 ? 1 : 0;
  if (!UNIT_MINUTES[unitLength]) return null;

  return ROUNDINGS[rounding ?? 'started']?.(Math.max(0, minutes), UNIT_MINUTES[unitLength]) ?? null;
}

/** Seconds past a whole minute start no unit, so a visit shown as 45 minutes never bills four. */
export const billedMinutes = (milliseconds) => Math.floor(milliseconds / MINUTE) || milliseconds / MINUTE;

/**
 * The units of one visit. Rounded by day, they are what it adds to the `minutesBefore` of the client's earlier visits for
 * that service and day, so a day's visits always add up to the day's units.
 */
export function unitsOfVisit(minutes, { rounding, per, unitLength }, minutesBefore = 0) {
  const before = per === 'day' ? minutesBefore : 0;
  const upTo = (total) => maxUnits(total, rounding, unitLength);
  // A live-in visit covers a day for each whole 24 hours.
  const laterDays = unitLength === 'day' ? Math.max(0, Math.floor(minutes / UNIT_MINUTES.day) - 1) : 0;

  return upTo(before) === null ? null : upTo(before + minutes) - upTo(before) + laterDays;
}

/** The units of one client, code and day. */
export const billedUnits = (minutesOfEachVisit, rule) =>
  sum(minutesOfEachVisit.map((minutes, index) => unitsOfVisit(minutes, rule, sum(minutesOfEachVisit.slice(0, index)))));

/** The rule for a ClientVisit's own service, or for another `code` that a note on it names. */
export const visitUnitRule = (visit, program, code = visit.serviceCode) =>
  unitRuleOf(program, code, segmentsOf(visit)[0]?.from ?? visitSpan(visit).start);

export const isRoundedByDay = (visit, program) => visitUnitRule(visit, program).per === 'day';
