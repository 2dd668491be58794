import omit from 'lodash/omit.js';
import { z } from 'zod';

import { dayOf } from '#domain/calendar/days.js';
import { DOSE_WINDOW } from '#domain/medications/slot-status.js';
import { amount, instant, longText, shortText, wholeBetween } from '#domain/records/fields.js';
import { optional, requiredWhen, rule } from '#src/forms/schema.js';

const TEXTS = ['unit', 'route', 'reaction', 'refusalReason', 'prnReason', 'varianceReason', 'notes'];
const DOSAGE = ['doseGiven', 'unit', 'route', 'varianceReason'];

const isRefusal = ({ status }) => status === 'refused';
const isGiving = (values) => !isRefusal(values);
const namesTime = ({ timing }) => timing === 'earlier';

/** The form's values for an entry, or for the part of one that the order supplies. */
export const valuesFrom = (entry) => ({
  ...Object.fromEntries(TEXTS.map((name) => [name, entry[name] ?? ''])),
  status: entry.status ?? null,
  givenAt: entry.givenAt ?? null,
  doseGiven: entry.doseGiven ?? null,
  painScale: entry.painScale ?? null,
});

/** The entry's fields for the form's values. Those of the other status are dropped, and "now" is the moment of saving. */
export function fieldsFrom({ timing, changeReason, ...values }, now) {
  const unused = isRefusal(values) ? ['doseGiven', 'unit', 'route', 'prnReason'] : ['refusalReason'];

  return {
    ...values,
    ...Object.fromEntries(unused.map((name) => [name, null])),
    status: values.status ?? 'given',
    givenAt: timing === 'earlier' ? values.givenAt : now,
  };
}

/*
 * What still holds of a new entry's draft, which carries the `occasion` of its own form: { openedAt, orderedFrom }. An
 * amount typed for another version of the order is dropped. An old draft's time is asked for again, and an old as-needed
 * one may be about another dose altogether, so it decides nothing about this one.
 */
export function restoredDose(draft, occasion, asNeeded) {
  const old = Math.abs(occasion.openedAt - draft.openedAt) > DOSE_WINDOW;
  const otherDose = old && asNeeded;
  const kept = omit(draft, [
    ...Object.keys(occasion),
    ...(otherDose || draft.orderedFrom !== occasion.orderedFrom ? DOSAGE : []),
    ...(otherDose ? ['status', 'givenAt', 'painScale'] : []),
  ]);

  return otherDose || (old && !namesTime(draft)) ? { ...kept, timing: null } : kept;
}

/** `needsReason(values)` says whether the dose checks ask for one. `original` is the entry being edited, if any. */
export function doseFormSchema({ clock, timezone, asNeeded, original, needsReason, needsChangeReason }) {
  const typedTime = (holds) => (values) =>
    !namesTime(values) ||
    typeof values.givenAt !== 'number' ||
    values.givenAt === original?.givenAt ||
    holds(values.givenAt);

  return z
    .object({
      status: z.enum(['given', 'refused']).nullable(),
      timing: z.enum(['now', 'earlier'], 'medications:form.errors.timing'),
      // These two may be out of sight, where what they hold does not matter.
      givenAt: z.unknown(),
      doseGiven: z.unknown(),
      unit: optional(shortText),
      route: optional(shortText),
      painScale: optional(wholeBetween(0, 10)),
      reaction: optional(longText),
      refusalReason: optional(longText),
      prnReason: optional(longText),
      varianceReason: optional(longText),
      notes: optional(longText),
      changeReason: optional(longText),
    })
    .check(
      rule(
        'givenAt',
        (values) => !namesTime(values) || instant.safeParse(values.givenAt).success,
        'validation:invalid',
      ),
      rule(
        'givenAt',
        typedTime((at) => at <= clock.now()),
        'medications:form.errors.future',
      ),
      rule(
        'givenAt',
        typedTime((at) => !asNeeded || !original || dayOf(at, timezone) === original.day),
        'medications:form.errors.otherDay',
      ),
      requiredWhen('doseGiven', isGiving),
      rule(
        'doseGiven',
        (values) => isRefusal(values) || amount.safeParse(values.doseGiven).success,
        'validation:positive',
      ),
      requiredWhen('unit', isGiving),
      requiredWhen('route', isGiving),
      requiredWhen('refusalReason', isRefusal, 'medications:form.errors.refusalReason'),
      requiredWhen('prnReason', (values) => asNeeded && isGiving(values)),
      requiredWhen(
        'varianceReason',
        (values) => values.timing && needsReason(values),
        'medications:form.errors.varianceReason',
      ),
      requiredWhen('changeReason', () => needsChangeReason),
    );
}
