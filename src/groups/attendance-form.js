import { z } from 'zod';

import { MINUTE } from '#domain/calendar/days.js';
import { MOST_STAYS } from '#domain/groups/stays.js';
import { id, instant, paragraph, shortText } from '#domain/records/fields.js';
import { visitSpan } from '#domain/visits/visit-span.js';
import { optional, requiredWhen } from '#src/forms/schema.js';

// The key of the message for one end of one stay, or undefined if it is right.
function problemWith(stays, index, side, { earliest, latest }) {
  const at = stays[index][side];
  const isOuterEnd = side === 'from' ? index === 0 : index === stays.length - 1;
  const before = side === 'from' ? stays[index - 1]?.to : stays[index].from;

  if (at === null) return isOuterEnd ? undefined : 'validation:required';
  if (at < earliest) return 'groups:form.beforeVisit';
  if (at > latest) return 'groups:form.afterVisit';
  if (before == null) return undefined;
  if (side === 'from') return at < before ? 'groups:form.beforeLeaving' : undefined;

  return at <= before ? 'groups:form.beforeArriving' : undefined;
}

/**
 * The form for a resident's part in a visit.
 *
 * @param {object} context
 * @param {() => number} context.now
 * @param {(programId: string) => string[]} context.codesOf The service codes from which one must be chosen.
 */
export function attendanceFormSchema({ visit, now, codesOf, needsReason }) {
  const { start, end } = visitSpan(visit);

  function checkStays(stays, context) {
    // A typed time has no seconds, so the minute of the clock-in is inside the visit.
    const bounds = { earliest: Math.floor(start / MINUTE) * MINUTE, latest: end ?? now() };

    for (const index of stays.keys()) {
      for (const side of ['from', 'to']) {
        const message = problemWith(stays, index, side, bounds);

        if (message) context.addIssue({ code: 'custom', path: [index, side], message });
      }
    }
  }

  return z
    .object({
      programId: id,
      serviceCode: optional(shortText),
      stays: z
        .array(z.object({ from: optional(instant), to: optional(instant) }))
        .max(MOST_STAYS)
        .superRefine(checkStays),
      reason: needsReason ? paragraph : optional(z.string()),
    })
    .check(requiredWhen('serviceCode', ({ programId }) => codesOf(programId).length > 0));
}
