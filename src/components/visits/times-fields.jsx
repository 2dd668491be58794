import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { settingsOf } from '#domain/agency/settings.js';
import { dayOf } from '#domain/calendar/days.js';
import { requestedChanges } from '#domain/visits/requested-time.js';
import { visitLength } from '#domain/visits/visit-span.js';
import { ReasonCodeField } from '#src/components/agency/reason-code-field.jsx';
import { DateTimeField } from '#src/forms/date-time-field.jsx';
import { TextField } from '#src/forms/text-field.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useNow } from '#src/hooks/use-now.js';
import { useTimeAround } from '#src/visits/use-time-around.js';
import { isTime } from '#src/visits/use-times-form.js';

import { OverlapNotices } from './overlap-notices.jsx';

/**
 * The fields of `useTimesForm`, with a warning if the times overlap another visit of the worker `userId`. `visitId` is
 * the visit that the times would change or create.
 */
export function TimesFields({ control, userId, visitId, startOnly = false, reasonHint }) {
  const { t } = useTranslation();
  const { agency } = useAccount();
  const format = useFormat();
  const now = useNow();
  const [inAt, typedEnd] = useWatch({ control, name: ['inAt', 'outAt'] });
  const outAt = startOnly ? now : typedEnd;
  const day = isTime(inAt) ? dayOf(inAt, agency.timezone) : undefined;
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
      <ReasonCodeField codes={settingsOf(agency).correctionCodes} control={control} />
      <TextField multiline control={control} hint={reasonHint} label={t('common:reason')} name="reason" />
    </>
  );
}
