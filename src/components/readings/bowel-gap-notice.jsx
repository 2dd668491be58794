import { useTranslation } from 'react-i18next';

import { Notice } from '#src/components/notice.jsx';
import { BowelStepsButton } from '#src/components/protocols/bowel-steps-button.jsx';
import { Text } from '#src/components/text.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useCall } from '#src/hooks/use-call.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useBowelGap } from '#src/readings/use-bowel-gap.js';

/** Warns that a client has reached her set days without a bowel movement, or shows nothing. */
export function BowelGapNotice({ clientId }) {
  const { t } = useTranslation();
  const format = useFormat();
  const call = useCall(useAccount().agency.onCallPhone);
  const gap = useBowelGap(clientId);

  if (!gap) return null;

  const { days, limit, since, staleSince } = gap;

  return (
    <Notice
      action={call}
      message={t('readings:gap.message', { count: limit, time: format.dateTime(since) })}
      title={t(staleSince ? 'readings:gap.maybe' : 'readings:gap.title', { count: days })}
      tone={staleSince ? 'warning' : 'danger'}
    >
      {staleSince ? <Text>{t('readings:gap.stale', { time: format.dateTime(staleSince) })}</Text> : null}
      <BowelStepsButton clientId={clientId} />
    </Notice>
  );
}
