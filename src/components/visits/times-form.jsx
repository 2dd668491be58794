import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { CLOCK_TOLERANCE, dayOf } from '#domain/calendar/days.js';
import { paragraph } from '#domain/records/fields.js';
import { spanProblem, wholeMinute } from '#domain/visits/corrections.js';
import { requestedChanges } from '#domain/visits/requested-time.js';
import { visitLength, visitSpan } from '#domain/visits/visit-span.js';
import { DateTimeField } from '#src/forms/date-time-field.jsx';
import { rule } from '#src/forms/schema.js';
import { TextField } from '#src/forms/text-field.jsx';
import { useAppForm } from '#src/forms/use-app-form.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useNow } from '#src/hooks/use-now.js';
import { useServices } from '#src/hooks/use-services.js';
import { useTimeAround } from '#src/visits/use-time-around.js';

import { OverlapNotices } from './overlap-notices.jsx';

const isTime = (value) => typeof value === 'number';

/**
 * The form that a request and a correction share: inAt, outAt and a reason. `visit` is absent for one never clocked.
 * With `startOnly` there is no outAt, as for a visit that goes on.
 */
export function useTimesForm({ visit, startOnly = false, shape, defaultValues, ...form }) {
  const { clock } = useServices();
  const { timezone } = useAccount().agency;
  const { start = null, end } = visitSpan(visit ?? {});
  const last = startOnly ? 'inAt' : 'outAt';
  const whenWhole = (holds) => (values) =>
    !isTime(values.inAt) || !isTime(values[last]) || holds(visitSpan(requestedChanges(values)));
  const avoids = (problem) =>
    whenWhole((span) => spanProblem(span, { day: visit?.day, timezone, endOptional: startOnly }) !== problem);
  const isPast = whenWhole((span) => (span.end ?? span.start) <= clock.now() + CLOCK_TOLERANCE);
  const differs = whenWhole(
    (span) => visit?.deleted || span.start !== wholeMinute(start) || span.end !== wholeMinute(end),
  );
  const schema = z
    .object({ inAt: z.int(), ...(!startOnly && { outAt: z.int() }), reason: paragraph, ...shape })
    .check(
      rule(last, avoids('endBeforeStart'), 'history:times.endBeforeStart'),
      rule(last, avoids('tooLong'), 'history:times.tooLong'),
      rule('inAt', avoids('otherDay'), 'history:times.otherDay'),
      rule(last, isPast, 'history:times.future'),
      rule(last, differs, startOnly ? 'history:times.startUnchanged' : 'history:times.unchanged'),
    );

  return useAppForm({ schema, defaultValues: { inAt: start, outAt: end, reason: '', ...defaultValues }, ...form });
}

/** `userId` is the worker's, and `visitId` that of the visit which these times would change or make. */
export function TimesFields({ control, userId, visitId, startOnly = false, reasonHint }) {
  const { t } = useTranslation();
  const { timezone } = useAccount().agency;
  const format = useFormat();
  const now = useNow();
  const [inAt, typedEnd] = useWatch({ control, name: ['inAt', 'outAt'] });
  const outAt = startOnly ? now : typedEnd;
  const day = isTime(inAt) ? dayOf(inAt, timezone) : undefined;
  const around = useTimeAround({ userId, day });
  const typed = day && isTime(outAt) && { id: visitId, userId, day, ...requestedChanges({ inAt, outAt }) };
  const length = typed ? visitLength(typed) : 0;

  return (
    <>
      <DateTimeField control={control} label={t('fields:name.inAt')} name="inAt" />
      {startOnly ? null : (
        <DateTimeField
          control={control}
          defaultDay={day}
          hint={length > 0 ? t('history:times.length', { duration: format.duration(length) }) : undefined}
          label={t('fields:name.outAt')}
          name="outAt"
        />
      )}
      {length > 0 ? <OverlapNotices around={around} visit={typed} /> : null}
      <TextField multiline control={control} hint={reasonHint} label={t('common:reason')} name="reason" />
    </>
  );
}
