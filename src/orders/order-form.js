import isEmpty from 'lodash/isEmpty.js';
import { z } from 'zod';

import { dayOf, instantOf } from '#domain/calendar/days.js';
import { versionAt, withVersion } from '#domain/orders/order-versions.js';
import { OTHER_GIVERS } from '#domain/orders/schemas.js';
import { amount, clockTime, day, instant, longText, name, shortText, wholeBetween } from '#domain/records/fields.js';
import { changedFields } from '#domain/records/revisions.js';
import { notBefore, optional, rule } from '#src/forms/schema.js';

export const FREQUENCIES = ['daily', 'weekdays', 'interval', 'prn'];

const TEXTS = ['drugName', 'strength', 'unit', 'route', 'instructions', 'purpose', 'prescriber', 'rxcui'];

const fits = (schema, value) => schema.safeParse(value).success;

function frequencyOf({ prn, weekdays, everyDays }) {
  if (prn) return 'prn';
  if (weekdays?.length) return 'weekdays';

  return everyDays > 1 ? 'interval' : 'daily';
}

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
    ...Object.fromEntries(
      ['dose', 'everyDays', 'minIntervalHours', 'maxPerDay', 'endDate'].map((field) => [field, known[field] ?? null]),
    ),
    frequency: order && !last && !known.prn ? null : frequencyOf(known),
    weekdays: [...(known.weekdays ?? [])],
    times: (known.times?.length ? known.times : [null]).map((at) => ({ at, giver: known.givenBy?.[at] ?? 'worker' })),
    othersGive: !isEmpty(known.givenBy),
    startDate: known.startDate ?? dayOf(now, timezone),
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
export function orderChanges(
  order,
  { frequency, begins, effectiveFrom, linkedOrderIds, versionsSeen, allergyReason, othersGive, ...values },
  now,
  timezone,
) {
  const prn = frequency === 'prn';
  const last = order?.versions.at(-1);
  const from = { today: instantOf(dayOf(now, timezone), '00:00', timezone), now, later: effectiveFrom }[begins];
  const fields = {
    ...values,
    prn,
    times: prn ? [] : values.times.map(({ at }) => at).sort(),
    givenBy: !prn && othersGive ? otherGivers(values.times) : null,
    weekdays: frequency === 'weekdays' ? [...values.weekdays].sort() : null,
    everyDays: frequency === 'interval' ? values.everyDays : null,
    minIntervalHours: prn ? values.minIntervalHours : null,
    maxPerDay: prn ? values.maxPerDay : null,
    mgPerDose: isEmpty(values.mgPerDose) ? null : values.mgPerDose,
  };
  const base = hasWaitingChange(order, now) && from > last.effectiveFrom ? withoutWaitingChange(order, now) : order;
  const sameMoment = last && Math.max(last.effectiveFrom, now) === from;
  const unchanged = sameMoment && !last.stopped && changedFields(last, fields).length === 0;

  return {
    versions: unchanged ? order.versions : withVersion(base, fields, from, timezone),
    linkedOrderIds: linkedOrderIds.length > 0 ? linkedOrderIds : null,
  };
}

function checkTimes({ frequency, times }, context) {
  if (frequency === 'prn') return;

  times.forEach(({ at }, index) => {
    const repeated = times.findIndex((time) => time.at === at) < index && 'orders:editor.errors.repeatedTime';
    const message = fits(clockTime, at) ? repeated : 'validation:invalid';

    if (message) context.addIssue({ code: 'custom', path: ['times', index, 'at'], message });
  });
}

// Checks a field only under its own frequency. Under any other the field is hidden, so its value does not matter.
const onlyFor = (frequency, field, schema, message) =>
  rule(field, (values) => values.frequency !== frequency || fits(schema, values[field]), message);

/** The schema of an order's schedule, which is all that the preview needs. `shape` adds the editor's other fields. */
export const scheduleSchema = (clock, shape = {}) =>
  z.looseObject({ ...shape, frequency: z.enum(FREQUENCIES), startDate: day, endDate: optional(day) }).check(
    notBefore('endDate', 'startDate'),
    onlyFor('weekdays', 'weekdays', z.array(z.int()).min(1), 'orders:editor.errors.weekdays'),
    onlyFor('interval', 'everyDays', wholeBetween(2, 366), 'orders:editor.errors.everyDays'),
    onlyFor('prn', 'minIntervalHours', optional(amount), 'validation:positive'),
    onlyFor('prn', 'maxPerDay', optional(amount), 'validation:positive'),
    rule(
      'maxPerDay',
      ({ frequency, maxPerDay, dose }) => frequency !== 'prn' || !(maxPerDay && maxPerDay < dose),
      'orders:editor.errors.maximum',
    ),
    rule(
      'effectiveFrom',
      ({ begins, effectiveFrom: at }) => begins !== 'later' || (fits(instant, at) && at > clock.now()),
      'orders:editor.errors.past',
    ),
    z.superRefine(checkTimes, { when: () => true }),
  );

/** `drugIssues(values)` gives the errors that take the drug dictionary to find, as zod issues. */
export const orderFormSchema = (clock, drugIssues) =>
  scheduleSchema(clock, {
    drugName: name,
    strength: optional(shortText),
    dose: amount,
    unit: name,
    route: name,
    instructions: optional(longText),
    purpose: optional(shortText),
    prescriber: optional(shortText),
    rxcui: optional(shortText.regex(/^\d+$/, 'orders:editor.errors.rxcui')),
    allergyReason: optional(longText),
  }).check(
    z.superRefine((values, context) => drugIssues?.(values).forEach((issue) => context.addIssue(issue)), {
      when: () => true,
    }),
  );
