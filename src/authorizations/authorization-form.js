import maxBy from 'lodash/maxBy.js';
import { z } from 'zod';

import { haveDayInCommon, isForService } from '#domain/authorizations/authorizations.js';
import { authorizationFields, modifier, MOST_MODIFIERS } from '#domain/authorizations/schemas.js';
import { parseModifiers } from '#domain/authorizations/typed-codes.js';
import { notBefore, optional, rule } from '#src/forms/schema.js';

const { totalUnits, weeklyUnits, usedElsewhere } = authorizationFields;

export const authorizationFormSchema = z
  .object({
    ...authorizationFields,
    modifiers: z
      .string()
      .transform(parseModifiers)
      .refine((list) => list.every((one) => modifier.safeParse(one).success), 'authorizations:error.modifier')
      .refine((list) => list.length <= MOST_MODIFIERS, 'authorizations:error.manyModifiers'),
    totalUnits: optional(totalUnits),
    weeklyUnits: optional(weeklyUnits),
    usedElsewhere: optional(usedElsewhere),
  })
  .check(
    notBefore('lastDay', 'firstDay', 'authorizations:error.endsBeforeStart'),
    rule(
      'totalUnits',
      (values) => values.totalUnits != null || values.weeklyUnits != null,
      'authorizations:error.noLimit',
    ),
  );

/** A new authorization starts with the payer of the client's latest, and with the service and day that the link to it names. */
export function authorizationDefaults(original, { others, codes, serviceCode, day }) {
  const values = original ?? {
    payer: maxBy(others, 'lastDay')?.payer,
    serviceCode: serviceCode ?? (codes.length === 1 ? codes[0] : ''),
    firstDay: day,
  };

  return {
    payer: values.payer ?? '',
    authorizationNo: values.authorizationNo ?? '',
    serviceCode: values.serviceCode,
    modifiers: values.modifiers?.join(' ') ?? '',
    firstDay: values.firstDay ?? null,
    lastDay: values.lastDay ?? null,
    totalUnits: values.totalUnits ?? null,
    weeklyUnits: values.weeklyUnits ?? null,
    usedElsewhere: values.usedElsewhere ?? null,
  };
}

/** Another of the client's authorizations for the service and some of the days that a form has. */
export const overlapping = ({ serviceCode, firstDay, lastDay }, others) =>
  others.find((other) => isForService(other, serviceCode) && haveDayInCommon(other, { firstDay, lastDay }));
