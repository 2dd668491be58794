import { useTranslation } from 'react-i18next';

import { latestUsualEnd, LONGEST_VISIT, SHORT_VISIT, visitSpan } from '#domain/visits/visit-span.js';
import { useConfirm } from '#src/confirm/use-confirm.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useServices } from '#src/hooks/use-services.js';

import { clockOut } from './punch-thunks.js';
import { useEndWithoutPunch } from './use-end-without-punch.js';
import { usePunch } from './use-punch.js';

/**
 * `press` clocks out of the open visit. It asks first if the visit is very short or long, or has something still to
 * record, which WithStillToRecord lists.
 */
export function useClockOut(visit, stillToRecord) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const format = useFormat();
  const confirm = useConfirm();
  const punch = usePunch();
  const endWithoutPunch = useEndWithoutPunch();

  function ask(now) {
    const elapsed = now - visitSpan(visit).start;
    const long = now > latestUsualEnd(visit);
    const short = elapsed >= 0 && elapsed < SHORT_VISIT;
    const doubtful = elapsed < 0 || long;
    const doubts = [
      short && t('clock:out.short'),
      elapsed < 0 && t('clock:out.clockBehind'),
      long && t('clock:out.long', { duration: format.duration(elapsed) }),
      stillToRecord.length > 0 &&
        [t('clock:out.unrecorded'), ...stillToRecord.map(({ title }) => `• ${title}`)].join('\n'),
    ].filter(Boolean);
    const choices = [
      doubtful && { value: 'request', label: t('clock:out.requestTrueTime'), variant: 'primary' },
      elapsed <= LONGEST_VISIT && {
        value: 'punch',
        label: t('clock:out.now'),
        variant: doubtful ? 'outline' : 'primary',
      },
    ].filter(Boolean);

    if (doubts.length === 0) return 'punch';

    return confirm({
      title: t('clock:out.title'),
      message: doubts.join('\n\n'),
      choices,
      cancelLabel: t('clock:out.stay'),
    });
  }

  async function press() {
    const answer = await ask(clock.now());

    if (answer === 'punch') await punch.run(clockOut(visit));
    if (answer === 'request') await endWithoutPunch(visit, { asked: true });
  }

  return { press, busy: punch.busy };
}
