import { z } from 'zod';

import { startOfWeek } from '#domain/calendar/days.js';
import { withOvertimeRule } from '#domain/pay/overtime.js';
import { thresholdHours } from '#domain/pay/schemas.js';
import { day } from '#domain/records/fields.js';
import { sameValue } from '#domain/records/revisions.js';
import { optional, rule } from '#src/forms/schema.js';

/** The part of the agency's settings form that changes `overtimeRules`, which the form keeps under `overtime`. */
export const overtimeSchema = z
  .object({ from: day, dailyAfter: optional(thresholdHours), doubleAfter: optional(thresholdHours) })
  .check(
    rule(
      'doubleAfter',
      ({ dailyAfter, doubleAfter }) => !dailyAfter || !doubleAfter || doubleAfter > dailyAfter,
      'pay:overtime.doubleFirst',
    ),
  );

/** The newest thresholds, dated so that a change leaves earlier work weeks alone. */
export function overtimeDefaults({ overtimeRules, weekStart }, today) {
  const { from, dailyAfter = null, doubleAfter = null } = overtimeRules?.at(-1) ?? {};

  return { from: from > today ? from : startOfWeek(today, weekStart), dailyAfter, doubleAfter };
}

/** The `overtimeRules` to save, given the agency as the form showed it. */
export const overtimeRulesFrom = (typed, defaults, agency) =>
  sameValue(typed, defaults) ? (agency.overtimeRules ?? null) : withOvertimeRule(agency, typed);
