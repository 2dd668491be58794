import { z } from 'zod';

import { CLOCK_TOLERANCE, dayOf, MINUTE } from '#domain/calendar/days.js';
import { LONGEST_ENTRY, miles } from '#domain/pay/schemas.js';
import { instant, longText, paragraph, wholeBetween } from '#domain/records/fields.js';
import { wholeMinute } from '#domain/visits/corrections.js';
import { visitSpan } from '#domain/visits/visit-span.js';
import { optional, rule } from '#src/forms/schema.js';

/** The kinds of entry that belong to no visit, which share one form. */
export const OWN_TIME_TYPES = ['training', 'meeting', 'travel'];

const LONGEST_TRIP_MINUTES = 8 * 60;

const minutesOf = ({ startAt, endAt }) => Math.floor((endAt - startAt) / MINUTE);
const areTyped = (...spans) => spans.every(({ startAt, endAt }) => [startAt, endAt].every(Number.isFinite));
const onceTyped = (test) => (values) => !areTyped(values) || test(values);
const inOrder = rule(
  'endAt',
  onceTyped(({ startAt, endAt }) => endAt > startAt),
  'pay:form.endBeforeStart',
);

const timeRules = (now) => [
  inOrder,
  rule(
    'endAt',
    onceTyped(({ startAt, endAt }) => endAt - startAt <= LONGEST_ENTRY),
    'pay:form.tooLong',
  ),
  rule(
    'endAt',
    onceTyped(({ endAt }) => endAt <= now() + CLOCK_TOLERANCE),
    'history:times.future',
  ),
];

const times = { startAt: instant, endAt: instant };

/**
 * @typedef {object} EntryForm
 * @property {'trip' | 'clientMiles' | 'sleep' | 'ownTime'} layout Which fields it has.
 * @property {import('zod').ZodObject} schema
 * @property {object} defaultValues
 * @property {(values: object) => object} toFields Gives the entry's fields for the schema's output.
 */

function tripForm(entry) {
  return {
    layout: 'trip',
    schema: z.object({ minutes: wholeBetween(0, LONGEST_TRIP_MINUTES), miles: optional(miles) }),
    defaultValues: { minutes: minutesOf(entry), miles: entry.miles ?? null },
    // Minutes that she left alone keep their seconds. Changing them to 0 says that there was no trip, so it has no miles.
    toFields: ({ minutes, ...fields }) =>
      minutes === minutesOf(entry)
        ? fields
        : { ...fields, startAt: entry.endAt - minutes * MINUTE, ...(minutes === 0 && { miles: null }) },
  };
}

const clientMilesForm = (entry, { visit }) => ({
  layout: 'clientMiles',
  schema: z.object({ miles: miles.positive('validation:positive') }),
  defaultValues: { miles: entry.miles ?? null },
  toFields: (fields) => ({ ...fields, startAt: entry.startAt ?? visitSpan(visit).start }),
});

function sleepForm(entry, { visit, now }) {
  const { start, end } = visitSpan(visit);

  function checkInterruptions({ value: sleep, issues }) {
    sleep.interruptions.forEach((woken, index) => {
      const refuse = (field) =>
        issues.push({
          code: 'custom',
          input: woken,
          path: ['interruptions', index, field],
          message: 'pay:form.outsideSleep',
        });

      if (!areTyped(sleep, woken)) return;
      if (woken.startAt < sleep.startAt) refuse('startAt');
      if (woken.endAt > sleep.endAt) refuse('endAt');
    });
  }

  return {
    layout: 'sleep',
    schema: z
      .object({ ...times, sleepAgreed: z.boolean(), interruptions: z.array(z.object(times).check(inOrder)) })
      .check(
        ...timeRules(now),
        rule(
          'startAt',
          onceTyped(({ startAt }) => startAt >= wholeMinute(start)),
          'pay:form.beforeVisit',
        ),
        rule(
          'endAt',
          onceTyped(({ endAt }) => endAt <= (end ?? Infinity)),
          'pay:form.afterVisit',
        ),
        checkInterruptions,
      ),
    defaultValues: {
      startAt: entry.startAt ?? null,
      endAt: entry.endAt ?? null,
      sleepAgreed: entry.sleepAgreed ?? false,
      interruptions: entry.interruptions ?? [],
    },
    toFields: (fields) => fields,
  };
}

const ownTimeForm = (entry, { now, timezone }) => ({
  layout: 'ownTime',
  schema: z
    .object({ timeType: z.enum(OWN_TIME_TYPES), ...times, miles: optional(miles), notes: paragraph })
    .check(...timeRules(now)),
  defaultValues: {
    timeType: entry.timeType ?? null,
    startAt: entry.startAt ?? null,
    endAt: entry.endAt ?? null,
    miles: entry.miles ?? null,
  },
  toFields: (fields) => ({
    ...fields,
    miles: fields.timeType === 'travel' ? fields.miles : null,
    ...(!entry.id && { day: dayOf(fields.startAt, timezone) }),
  }),
});

const FORMS_IN_VISIT = { travel: tripForm, clientMiles: clientMilesForm, sleep: sleepForm };

/**
 * The form for a time entry. `entry` is the one to correct, or the fields that a new one starts with.
 *
 * @param {object} entry
 * @param {{ visit?: object, now: () => number, timezone: string, needsReason: boolean }} context
 * @returns {EntryForm}
 */
export function entryForm(entry, context) {
  const form = ((entry.visitId && FORMS_IN_VISIT[entry.timeType]) || ownTimeForm)(entry, context);
  const notes = form.schema.shape.notes ?? optional(longText);

  return {
    ...form,
    schema: form.schema.safeExtend({ notes, reason: context.needsReason ? paragraph : z.string() }),
    defaultValues: { ...form.defaultValues, notes: entry.notes ?? '', reason: '' },
  };
}
