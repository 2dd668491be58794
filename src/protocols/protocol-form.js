import sortBy from 'lodash/sortBy.js';
import { z } from 'zod';

import { PROTOCOLS, stepsOf } from '#domain/protocols/protocols.js';
import { stepMinute, stepShape } from '#domain/protocols/schemas.js';
import { readingLimitFields } from '#domain/readings/schemas.js';
import { optional, requiredWhen } from '#src/forms/schema.js';
import { likely } from '#src/readings/limits-form.js';

const step = z.object({ ...stepShape, spanish: optional(stepShape.spanish) });

/** A seizure's steps each have a minute. The other protocols ask for the limit without which they would never appear. */
export function protocolFormSchema(protocol) {
  const { limit } = PROTOCOLS[protocol];

  if (!limit)
    return z.object({ steps: z.array(step.extend({ minute: z.number('validation:required').pipe(stepMinute) })) });

  return z.object({ steps: z.array(step), [limit]: optional(readingLimitFields[limit]) }).check(
    requiredWhen(limit, ({ steps }) => steps.length > 0),
    likely('glucose', 'glucoseLow'),
  );
}

export const stepToForm = ({ minute = null, text = '', spanish, orderId = null }) => ({
  ...{ minute, text, orderId },
  spanish: spanish ?? '',
});

export function protocolToForm(client, protocol) {
  const { limit } = PROTOCOLS[protocol];

  return { steps: stepsOf(client, protocol).map(stepToForm), ...(limit && { [limit]: client[limit] ?? null }) };
}

/** The client's fields in a form's values. */
export const protocolFromForm = (protocol, { steps, ...limits }) => ({
  ...limits,
  [PROTOCOLS[protocol].field]: steps.length > 0 ? sortBy(steps, 'minute') : null,
});
