import isEmpty from 'lodash/isEmpty.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import { z } from 'zod';

import { dayOf, instantOf } from '#domain/calendar/days.js';
import { instructionsOf, storedInstructions } from '#domain/orders/instructions.js';
import { lostFirstDose } from '#domain/orders/order-preview.js';
import { versionAt, withVersion } from '#domain/orders/order-versions.js';
import { OTHER_GIVERS } from '#domain/orders/schemas.js';
import { amount, clockTime, day, instant, longText, name, shortText, wholeBetween } from '#domain/records/fields.js';
import { changedFields } from '#domain/records/revisions.js';
import { isBlank, optional, requiredWhen, rule } from '#src/forms/schema.js';

import { amountFields, amountKindOf, amountValues, checkAmounts } from './amount-form.js';
import { checkRules, largestDose, ruleFields, ruleValues } from './rule-form.js';
import { dayFields, dayValues, FREQUENCIES, frequencyOf, timesUsed } from './schedule-form.js';

const TEXTS = ['drugName', 'strength', 'unit', 'route', 'instructions', 'purpose', 'prescriber', 'rxcui'];

const fits = (schema, value) => schema.safeParse(value).success;

function otherGivers(times) {
  const others = times.filter(({ giver }) => OTHER_GIVERS.includes(giver));

  return others.length > 0 ? Object.fromEntries(others.map(({ at, giver }) => [at, giver])) : null;
}

const hasWaitingChange = (order, now) => order?.versions.length > 1 && order.versions.at(-1).effectiveFrom > now;

// Versions are only ever appended. To postpone a scheduled change, a copy of the present version is added at the same
// time, and overrides it.
function withoutWaitingChange(order, now) {
  const { effectiveFrom } = order.versions.at(-1);

  return { versions: [...order.versions, { ...versionAt(order, now), effectiveFrom, statedFrom: null }] };
}

/**
 * The editor's values for an order, or for a new one. An imported order that is not yet set up gets no default
 * schedule.
 */
export function orderValues(order, now, timezone) {
  const last = order?.versions.at(-1);
  const known = last ?? order?.source ?? {};
  const waiting = hasWaitingChange(order, now);
  const usualStart = last ? 'now' : 'today';

  return {
    ...Object.fromEntries(TEXTS.map((field) => [field, known[field] ?? ''])),
    ...Object.fromEntries(['dose', 'minIntervalHours', 'maxPerDay'].map((field) => [field, known[field] ?? null])),
    frequency: order && !last && !known.prn ? null : frequencyOf(known),
    ...dayValues(known, now, timezone),
    ...amountValues(known),
    ...ruleValues(known),
    instructions: instructionsOf(known) ?? '',
    times: (known.times?.length ? known.times : [null]).map((at, row) => ({
      row,
      at,
      giver: known.givenBy?.[at] ?? 'worker',
      dose: known.doseByTime?.[at] ?? null,
    })),
    othersGive: !isEmpty(known.givenBy),
    linkedOrderIds: [...(order?.linkedOrderIds ?? [])],
    mgPerDose: { ...known.mgPerDose },
    allergyReason: '',
    begins: waiting ? 'later' : usualStart,
    effectiveFrom: waiting ? last.effectiveFrom : null,
    // Kept with what is typed, so that the editor can tell when the order has changed underneath it.
    versionsSeen: order?.versions.length ?? 0,
  };
}

/** The changes that the values make to an order. Saving a running order unchanged adds no version. */
export function orderChanges(order, values, now, timezone) {
  const { frequency, begins, effectiveFrom, linkedOrderIds, othersGive } = values;
  const times = timesUsed(values);
  const amounts = amountFields(values);
  const rules = ruleFields(values);
  const prn = frequency === 'prn';
  const last = order?.versions.at(-1);
  const from = { today: instantOf(dayOf(now, timezone), '00:00', timezone), now, later: effectiveFrom }[begins];
  const typed = {
    ...pick(values, TEXTS),
    ...amounts,
    ...rules,
    ...dayFields(values, amounts.steps, dayOf(now, timezone)),
    prn,
    times: times.map(({ at }) => at).sort(),
    givenBy: othersGive ? otherGivers(times) : null,
    minIntervalHours: prn ? values.minIntervalHours : null,
    maxPerDay: prn ? values.maxPerDay : null,
    mgPerDose: isEmpty(values.mgPerDose) ? null : values.mgPerDose,
  };
  const fields = { ...typed, instructions: storedInstructions(typed) };
  // These fields are not typed, and may differ from the stored ones although nothing has changed.
  const compared = omit(fields, { taper: ['endDate', 'everyDays'], monthly: ['everyDays'] }[frequency] ?? []);
  const base = hasWaitingChange(order, now) && from > last.effectiveFrom ? withoutWaitingChange(order, now) : order;
  const sameMoment = last && Math.max(last.effectiveFrom, now) === from;
  const unchanged = sameMoment && !last.stopped && changedFields(last, compared).length === 0;

  return {
    versions: unchanged ? order.versions : withVersion(base, fields, from, timezone),
    linkedOrderIds: linkedOrderIds.length > 0 ? linkedOrderIds : null,
  };
}

function checkTimes(values, context) {
  const times = timesUsed(values);

  times.forEach(({ at }, index) => {
    const repeated = times.findIndex((time) => time.at === at) < index && 'orders:editor.errors.repeatedTime';
    const message = fits(clockTime, at) ? repeated : 'validation:invalid';

    if (message) context.addIssue({ code: 'custom', path: ['times', index, 'at'], message });
  });
}

function checkDates(values, context) {
  const first = { once: 'onceOn', taper: 'taperStart' }[values.frequency] ?? 'startDate';
  const { [first]: start, endDate } = values;
  const complain = (field, message) => context.addIssue({ code: 'custom', path: [field], message });

  if (!fits(day, start)) complain(first, isBlank(start) ? 'validation:required' : 'validation:invalid');
  if (first !== 'startDate' || isBlank(endDate)) return;
  if (!fits(day, endDate)) complain('endDate', 'validation:invalid');
  else if (fits(day, start) && endDate < start) complain('endDate', 'validation:endBeforeStart');
}

// Checks a field only under its own frequency. Under any other the field is hidden, so its value does not matter.
const onlyFor = (frequency, field, schema, message) =>
  rule(field, (values) => values.frequency !== frequency || fits(schema, values[field]), message);

/** The schema of an order's schedule, which is all that the preview needs. `shape` adds the editor's other fields. */
export const scheduleSchema = (clock, shape = {}) =>
  z.looseObject({ ...shape, frequency: z.enum(FREQUENCIES) }).check(
    z.superRefine(checkDates, { when: () => true }),
    onlyFor('weekdays', 'weekdays', z.array(z.int()).min(1), 'orders:editor.errors.weekdays'),
    onlyFor('interval', 'everyDays', wholeBetween(2, 366), 'orders:editor.errors.everyDays'),
    onlyFor('monthly', 'monthDay', wholeBetween(1, 31), 'orders:editor.errors.monthDay'),
    onlyFor('monthly', 'everyMonths', wholeBetween(1, 12), 'orders:editor.errors.everyMonths'),
    onlyFor('prn', 'minIntervalHours', optional(amount), 'validation:positive'),
    onlyFor('prn', 'maxPerDay', optional(amount), 'validation:positive'),
    rule(
      'maxPerDay',
      (values) => values.frequency !== 'prn' || !(values.maxPerDay && values.maxPerDay < largestDose(values)),
      'orders:editor.errors.maximum',
    ),
    rule(
      'effectiveFrom',
      ({ begins, effectiveFrom: at }) => begins !== 'later' || (fits(instant, at) && at > clock.now()),
      'orders:editor.errors.past',
    ),
    z.superRefine(checkTimes, { when: () => true }),
    z.superRefine(checkAmounts, { when: () => true }),
    z.superRefine(checkRules, { when: () => true }),
  );

/** A zod issue if the values are for a once-only dose that would never be due, and so never be missed either. */
export function lostDoseIssues(order, typed, clock, timezone) {
  const values = typed.frequency === 'once' && scheduleSchema(clock).safeParse(typed).data;

  return values && lostFirstDose(orderChanges(order, values, clock.now(), timezone), timezone)
    ? [{ code: 'custom', path: ['onceOn'], message: 'orders:editor.errors.lostDose' }]
    : [];
}

const hasFixedDose = (values) => amountKindOf(values) === 'fixed';

/** `moreIssues(values)` gives the errors that take the drug dictionary or the saved order to find, as zod issues. */
export const orderFormSchema = (clock, moreIssues) =>
  scheduleSchema(clock, {
    drugName: name,
    strength: optional(shortText),
    unit: name,
    route: name,
    instructions: optional(longText),
    purpose: optional(shortText),
    prescriber: optional(shortText),
    rxcui: optional(shortText.regex(/^\d+$/, 'orders:editor.errors.rxcui')),
    allergyReason: optional(longText),
  }).check(
    requiredWhen('dose', hasFixedDose),
    rule('dose', (values) => !hasFixedDose(values) || fits(optional(amount), values.dose), 'validation:positive'),
    z.superRefine((values, context) => moreIssues?.(values).forEach((issue) => context.addIssue(issue)), {
      when: () => true,
    }),
  );
