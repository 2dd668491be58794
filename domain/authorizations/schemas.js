import { z } from 'zod';

import { day, id, instant, name, record, wholeBetween } from '../records/fields.js';

export const UNIT_LENGTHS = ['quarterHour', 'hour', 'day'];
export const ROUNDED_PER = ['visit', 'day'];

// A claim's line has room for four modifiers.
export const MOST_MODIFIERS = 4;
export const MOST_UNITS = 1_000_000;

export const modifier = z.string().regex(/^[A-Z0-9]{2}$/, 'authorizations:error.modifier');

/**
 * How a program counts one of its services. A service without a rule counts in 15 minutes, by visit, with no modifiers.
 *
 * @typedef {object} ServiceRule
 * @property {string} code
 * @property {?number} appliesAt The start of the first day that it holds for, until the code's next rule. Null for every day.
 * @property {'quarterHour' | 'hour' | 'day'} unitLength
 * @property {'visit' | 'day'} roundedPer Whether each visit is rounded, or the sum of a client's visits of one day.
 * @property {{ size: number, modifier: string }[]} groupModifiers Each holds from its group size up to the next one listed.
 */
export const serviceRuleSchema = z.object({
  code: name,
  appliesAt: instant.nullish(),
  unitLength: z.enum(UNIT_LENGTHS),
  roundedPer: z.enum(ROUNDED_PER),
  groupModifiers: z.array(z.object({ size: wholeBetween(2, 100), modifier })).max(20),
});

export const authorizationFields = {
  payer: name,
  authorizationNo: name,
  serviceCode: name,
  modifiers: z.array(modifier).max(MOST_MODIFIERS, 'authorizations:error.manyModifiers'),
  firstDay: day,
  lastDay: day,
  totalUnits: wholeBetween(1, MOST_UNITS).nullish(),
  weeklyUnits: wholeBetween(1, MOST_UNITS).nullish(),
  // Units that no visit in this app accounts for, as when an agency moves over in mid-year.
  usedElsewhere: wholeBetween(0, MOST_UNITS).nullish(),
};

/** Adds to a schema with `authorizationFields` the rules that compare them. */
export const withAuthorizationRules = (schema) =>
  schema
    .refine(({ firstDay, lastDay }) => firstDay <= lastDay, {
      path: ['lastDay'],
      error: 'authorizations:error.endsBeforeStart',
    })
    .refine(({ totalUnits, weeklyUnits }) => Boolean(totalUnits || weeklyUnits), {
      path: ['totalUnits'],
      error: 'authorizations:error.noLimit',
    });

// The server adds `usedByDay`, which has the units of each day with care under the authorization.
export const authorizationSchema = withAuthorizationRules(record({ clientId: id, ...authorizationFields }));
