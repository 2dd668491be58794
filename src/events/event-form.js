import { z } from 'zod';

import { MINUTE } from '#domain/calendar/days.js';
import { EVENT_TYPES, PARTIES } from '#domain/events/events.js';
import { instant, longText, paragraph, shortText } from '#domain/records/fields.js';
import { optional, requiredWhen } from '#src/forms/schema.js';
import { readingDefaults, readingFromForm, readingShape } from '#src/readings/reading-form.js';

export const thisMinute = (clock) => Math.floor(clock.now() / MINUTE) * MINUTE;

const past = (clock) => instant.refine((at) => at <= clock.now() + MINUTE, 'behavior:form.future');

export const toldSchema = (clock) =>
  z.array(
    z
      .object({ party: z.enum(PARTIES), name: optional(shortText), at: past(clock) })
      .check(requiredWhen('name', ({ party }) => party === 'someoneElse')),
  );

export const eventFormSchema = (clock, needsReason) =>
  z.object({
    eventType: z.enum(EVENT_TYPES),
    at: past(clock),
    injury: z.boolean().nullable(),
    ...readingShape('seizure'),
    whatHappened: optional(longText),
    actionTaken: optional(longText),
    told: toldSchema(clock),
    reason: needsReason ? paragraph : z.string(),
  });

/** The form's starting values, from a report or from some of a new one's fields. */
export const eventDefaults = (event, clock) => ({
  eventType: event.eventType ?? null,
  at: event.at ?? thisMinute(clock),
  injury: event.injury ?? null,
  ...readingDefaults('seizure', event),
  whatHappened: event.whatHappened ?? '',
  actionTaken: event.actionTaken ?? '',
  told: event.told ?? [],
  reason: '',
});

/** The report's fields in a form's `values`. */
export function eventFromForm(values) {
  const { eventType, at, injury, whatHappened, actionTaken, told } = values;

  return {
    ...{ eventType, at, whatHappened, actionTaken, told },
    injury: eventType === 'injury' || injury,
    seizureSeconds: eventType === 'seizure' ? readingFromForm('seizure', values).seizureSeconds : null,
  };
}
