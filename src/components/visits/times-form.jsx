import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { CLOCK_TOLERANCE } from '#domain/arrival-flags.js';
import { spanProblem } from '#domain/corrections.js';
import { dayOf } from '#domain/days.js';
import { paragraph } from '#domain/schemas/fields.js';
import { visitSpan } from '#domain/visit-span.js';
import { DateTimeField } from '#src/forms/date-time-field.jsx';
import { rule } from '#src/forms/schema.js';
import { TextField } from '#src/forms/text-field.jsx';
import { useAppForm } from '#src/forms/use-app-form.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useServices } from '#src/hooks/use-services.js';

/** The form that a request and a correction share: inAt, outAt and a reason. `visit` is absent for one never clocked. */
export function useTimesForm({ visit, shape, defaultValues, ...form }) {
  const { clock } = useServices();
  const { timezone } = useAccount().agency;
  const { start = null, end } = visitSpan(visit ?? {});
  const whenWhole = (holds) => (values) =>
    typeof values.inAt !== 'number' || typeof values.outAt !== 'number' || holds(values);
  const avoids = (problem) =>
    whenWhole((values) => spanProblem(visitSpan(values), { day: visit?.day, timezone }) !== problem);
  const schema = z.object({ inAt: z.int(), outAt: z.int(), reason: paragraph, ...shape }).check(
    rule('outAt', avoids('endBeforeStart'), 'history:times.endBeforeStart'),
    rule('outAt', avoids('tooLong'), 'history:times.tooLong'),
    rule('inAt', avoids('otherDay'), 'history:times.otherDay'),
    rule(
      'outAt',
      whenWhole(({ outAt }) => outAt <= clock.now() + CLOCK_TOLERANCE),
      'history:times.future',
    ),
    rule(
      'outAt',
      whenWhole(({ inAt, outAt }) => inAt !== start || outAt !== end),
      'history:times.unchanged',
    ),
  );

  return useAppForm({ schema, defaultValues: { inAt: start, outAt: end, reason: '', ...defaultValues }, ...form });
}

export function TimesFields({ control, reasonHint }) {
  const { t } = useTranslation();
  const { timezone } = useAccount().agency;
  const format = useFormat();
  const [start, end] = useWatch({ control, name: ['inAt', 'outAt'] });
  const length = typeof start === 'number' && typeof end === 'number' ? end - start : 0;

  return (
    <>
      <DateTimeField control={control} label={t('fields:name.inAt')} name="inAt" />
      <DateTimeField
        control={control}
        defaultDay={typeof start === 'number' ? dayOf(start, timezone) : undefined}
        hint={length > 0 ? t('history:times.length', { duration: format.duration(length) }) : undefined}
        label={t('fields:name.outAt')}
        name="outAt"
      />
      <TextField multiline control={control} hint={reasonHint} label={t('common:reason')} name="reason" />
    </>
  );
}
