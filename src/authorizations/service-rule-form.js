import max from 'lodash/max.js';
import { z } from 'zod';

import { authorizationsAcross } from '#domain/authorizations/authorizations.js';
import { modifier, ROUNDED_PER, UNIT_LENGTHS } from '#domain/authorizations/schemas.js';
import { unitRuleOf } from '#domain/authorizations/units.js';
import { addDays, dayOf, instantOf } from '#domain/calendar/days.js';
import { day } from '#domain/records/fields.js';
import { optional, requiredWhen, rule } from '#src/forms/schema.js';

export const GROUP_SIZES = [2, 3, 4, 5, 6];
export const REACHES = ['fromDay', 'allVisits'];

export const modifierField = (size) => `modifierOf${size}`;

const typedModifier = optional(z.string().trim().toUpperCase().pipe(modifier));

/**
 * The authorizations whose used units would be partly of one length and partly of another, if these values were saved.
 *
 * @param {{ program: object, code: string, authorizations: object[], timezone: string }} service With the authorizations of
 *   the program's clients.
 */
export function mixedAuthorizations({ unitLength, reach, firstDay }, { program, code, authorizations, timezone }) {
  if (reach !== 'fromDay' || !day.safeParse(firstDay).success) return [];

  const before = unitRuleOf(program, code, instantOf(firstDay, '00:00', timezone) - 1);

  return before.unitLength === unitLength ? [] : authorizationsAcross(firstDay, code, authorizations);
}

export const serviceRuleFormSchema = (service) =>
  z
    .object({
      unitLength: z.enum(UNIT_LENGTHS),
      roundedPer: z.enum(ROUNDED_PER),
      ...Object.fromEntries(GROUP_SIZES.map((size) => [modifierField(size), typedModifier])),
      reach: z.enum(REACHES, 'validation:required'),
      firstDay: optional(day),
    })
    .check(
      requiredWhen('firstDay', ({ reach }) => reach === 'fromDay'),
      rule('firstDay', (values) => mixedAuthorizations(values, service).length === 0, 'authorizations:rule.mixes'),
    );

/**
 * `reach` has no default, since a new agency wants all visits and one that has billed does not. `firstDay` is one that leaves
 * today's visits alone, and keeps the start of a rule that has not begun.
 */
export const serviceRuleDefaults = ({ unitLength, roundedPer, groupModifiers, appliesAt }, { today, timezone }) => ({
  unitLength,
  roundedPer,
  ...Object.fromEntries(
    GROUP_SIZES.map((size) => [
      modifierField(size),
      groupModifiers.find((group) => group.size === size)?.modifier ?? '',
    ]),
  ),
  reach: null,
  firstDay: max([addDays(today, 1), dayOf(appliesAt ?? 0, timezone)]),
});

/** @returns {import('#domain/authorizations/schemas.js').ServiceRule} */
export const serviceRuleFromForm = (values, code, timezone) => ({
  code,
  appliesAt: values.reach === 'fromDay' ? instantOf(values.firstDay, '00:00', timezone) : null,
  unitLength: values.unitLength,
  roundedPer: values.roundedPer,
  groupModifiers: GROUP_SIZES.map((size) => ({ size, modifier: values[modifierField(size)] })).filter(
    (group) => group.modifier,
  ),
});
