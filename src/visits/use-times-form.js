import { z } from 'zod';

import { settingsOf } from '#domain/agency/settings.js';
import { CLOCK_TOLERANCE } from '#domain/calendar/days.js';
import { paragraph } from '#domain/records/fields.js';
import { spanProblem, wholeMinute } from '#domain/visits/corrections.js';
import { requestedChanges } from '#domain/visits/requested-time.js';
import { visitSpan } from '#domain/visits/visit-span.js';
import { chosenReasonCode } from '#src/agency/reason-code-forms.js';
import { rule } from '#src/forms/schema.js';
import { useAppForm } from '#src/forms/use-app-form.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useServices } from '#src/hooks/use-services.js';

/** Whether a date-and-time field has a readable value. A blank or half-typed field has no number. */
export const isTime = (value) => typeof value === 'number';

/**
 * The form that a time request and a time correction share: `inAt`, `outAt`, a reason and its code. `visit` is absent
 * when the visit was never clocked. With `startOnly` there is no `outAt`, as for a visit that is still open.
 */
export function useTimesForm({ visit, startOnly = false, shape, defaultValues, ...form }) {
  const { clock } = useServices();
  const { agency } = useAccount();
  const { timezone } = agency;
  const { start = null, end } = visitSpan(visit ?? {});
  const last = startOnly ? 'inAt' : 'outAt';
  const onceTimesAreTyped = (test) => (values) =>
    !isTime(values.inAt) || !isTime(values[last]) || test(visitSpan(requestedChanges(values)));
  const avoids = (problem) =>
    onceTimesAreTyped((span) => spanProblem(span, { day: visit?.day, timezone, endOptional: startOnly }) !== problem);
  const isPast = onceTimesAreTyped((span) => (span.end ?? span.start) <= clock.now() + CLOCK_TOLERANCE);
  const movesTimes = onceTimesAreTyped(
    (span) => visit?.deleted || span.start !== wholeMinute(start) || span.end !== wholeMinute(end),
  );
  // A correction's wrong or missing code is put right with the times left as they are.
  const changesCode = ({ reasonCode }) =>
    Boolean(visit?.correctedBy && reasonCode) && reasonCode.code !== visit.correctionCode?.code;
  const differs = (values) => movesTimes(values) || changesCode(values);
  const why = { reason: paragraph, reasonCode: chosenReasonCode(settingsOf(agency).correctionCodes) };
  const schema = z
    .object({ inAt: z.int(), ...(!startOnly && { outAt: z.int() }), ...why, ...shape })
    .check(
      rule(last, avoids('endBeforeStart'), 'history:times.endBeforeStart'),
      rule(last, avoids('tooLong'), 'history:times.tooLong'),
      rule('inAt', avoids('otherDay'), 'history:times.otherDay'),
      rule(last, isPast, 'history:times.future'),
      rule(last, differs, startOnly ? 'history:times.startUnchanged' : 'history:times.unchanged'),
    );

  return useAppForm({
    schema,
    defaultValues: { inAt: start, outAt: end, reason: '', reasonCode: null, ...defaultValues },
    ...form,
  });
}
