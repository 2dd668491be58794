import omit from 'lodash/omit.js';
import { z } from 'zod';

import { dayOf } from '#domain/calendar/days.js';
import { SITES } from '#domain/medications/sites.js';
import { DOSE_WINDOW } from '#domain/medications/slot-status.js';
import { amount, instant, longText, shortText, wholeBetween } from '#domain/records/fields.js';
import { optional, requiredWhen, rule } from '#src/forms/schema.js';

import { READING_DEFAULTS, readingIssues } from './reading-first.js';

const TEXTS = ['unit', 'route', 'reaction', 'refusalReason', 'prnReason', 'varianceReason', 'notes'];
const DOSAGE = ['doseGiven', 'unit', 'route', 'varianceReason'];
const READING_FIELDS = Object.keys(READING_DEFAULTS);

const isRefusal = ({ status }) => status === 'refused';
const namesTime = ({ timing }) => timing === 'earlier';

/** The form's values for an entry, or for the part of one that the order supplies. */
export const valuesFrom = (entry) => ({
  ...Object.fromEntries(TEXTS.map((name) => [name, entry[name] ?? ''])),
  status: entry.status ?? null,
  givenAt: entry.givenAt ?? null,
  doseGiven: entry.doseGiven ?? null,
  painScale: entry.painScale ?? null,
  site: entry.site ?? null,
  ...READING_DEFAULTS,
});

/**
 * An entry's fields from the form's values. A refusal drops the dosage, and a given dose drops the refusal reason.
 * `now` is the moment of saving.
 */
export function fieldsFrom({ timing, changeReason, ...values }, now) {
  const unused = isRefusal(values) ? ['doseGiven', 'unit', 'route', 'site', 'prnReason'] : ['refusalReason'];

  return {
    ...omit(values, READING_FIELDS),
    ...Object.fromEntries(unused.map((name) => [name, null])),
    status: values.status ?? 'given',
    givenAt: timing === 'earlier' ? values.givenAt : now,
  };
}

/**
 * The values to restore from a new entry's draft. `occasion` is { openedAt, orderedFrom }: when the form opened and
 * which version of the order it showed. The draft has the same two from its own form. An amount typed for another
 * version is dropped, and an old draft's time is asked for again. An old as-needed draft may be about another dose, so
 * it also loses its dosage, status, site, pain score and readings.
 */
export function restoredDose(draft, occasion, asNeeded) {
  const old = Math.abs(occasion.openedAt - draft.openedAt) > DOSE_WINDOW;
  const otherDose = old && asNeeded;
  const asksTime = otherDose || (old && !namesTime(draft));
  const kept = omit(draft, [
    ...Object.keys(occasion),
    ...(otherDose || draft.orderedFrom !== occasion.orderedFrom ? DOSAGE : []),
    ...(otherDose ? ['status', 'givenAt', 'site', 'painScale', ...READING_FIELDS] : []),
  ]);

  return asksTime ? { ...kept, timing: null } : kept;
}

/**
 * The dose form's schema. `needsReason(values)` says whether the dose checks call for a `varianceReason`. `original` is
 * the entry being edited, if any. `stepOf(values)` gives the form's ReadingStep.
 */
export function doseFormSchema({
  clock,
  timezone,
  asNeeded,
  original,
  needsReason,
  needsChangeReason,
  stepOf,
  needsSite,
}) {
  const isGiving = (values) => !isRefusal(values) && !stepOf(values).withholds;
  const typedTime = (test) => (values) =>
    !namesTime(values) ||
    typeof values.givenAt !== 'number' ||
    values.givenAt === original?.givenAt ||
    test(values.givenAt);

  return z
    .object({
      status: z.enum(['given', 'refused']).nullable(),
      timing: z.enum(['now', 'earlier'], 'medications:form.errors.timing'),
      // The time and the amount can be hidden, and any value is then allowed. The rules below check them when they are
      // shown.
      givenAt: z.unknown(),
      doseGiven: z.unknown(),
      ...Object.fromEntries(READING_FIELDS.map((field) => [field, z.unknown()])),
      site: z.enum(SITES).nullable(),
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
        (values) => !isGiving(values) || amount.safeParse(values.doseGiven).success,
        'validation:positive',
      ),
      z.superRefine(
        (values, context) => readingIssues(stepOf(values), values).forEach((issue) => context.addIssue(issue)),
        { when: () => true },
      ),
      requiredWhen('site', (values) => isGiving(values) && needsSite(values)),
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
