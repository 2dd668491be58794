import { useTranslation } from 'react-i18next';

import { isUnheardCallOut } from '#domain/shifts/my-week.js';
import { Notice } from '#src/components/notice.jsx';
import { Text } from '#src/components/text.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useCall } from '#src/hooks/use-call.js';
import { useCancellationWords } from '#src/shifts/use-cancellation-words.js';
import { useMyShiftWords } from '#src/shifts/use-my-shift-words.js';

/** Tells the user to phone, because the office has not had her "I can't come". */
export function UnheardCallOut({ shift }) {
  const { t } = useTranslation();
  const call = useCall(useAccount().agency.onCallPhone);
  const words = useMyShiftWords();

  return (
    <Notice
      action={call}
      icon="phone-alert-outline"
      message={t('myWeek:unheard.message')}
      title={t('myWeek:unheard.title')}
      tone="danger"
    >
      {shift ? <Text variant="label">{words.line(shift)}</Text> : null}
    </Notice>
  );
}

/** Says what has come of the user's latest reply to a shift. It draws nothing once a later change has overtaken the reply. */
export function ReplyNotice({ shift, now }) {
  const { t } = useTranslation();
  const call = useCall(useAccount().agency.onCallPhone);
  const cancellation = useCancellationWords();
  const { state, reply, workerId, cancelled, movedTo } = shift;

  if (isUnheardCallOut(shift, now)) return <UnheardCallOut />;
  if (state === 'offered')
    return (
      <Notice action={call} message={t('myWeek:offered.message')} title={t('myWeek:offered.title')} tone="warning" />
    );

  if (state === 'calledOut' && reply.outcome) {
    if (cancelled)
      return <Notice message={movedTo ? cancellation(shift) : t('myWeek:calledOut.cancelled')} tone="neutral" />;
    if (workerId && workerId !== reply.userId) return <Notice message={t('myWeek:calledOut.covered')} tone="success" />;

    return <Notice action={call} message={t('myWeek:calledOut.waiting')} title={t('myWeek:calledOut.title')} />;
  }

  if (reply?.replyType !== 'offer' || !reply.outcome) return null;
  if (reply.outcome === 'assigned')
    return state === 'planned' ? <Notice message={t('myWeek:outcome.assigned')} tone="success" /> : null;

  const isOvertaken = state !== 'notHers' && (state !== 'open' || ['taken', 'gone'].includes(reply.outcome));

  return isOvertaken ? null : (
    <Notice action={call} message={t('myWeek:notGiven')} title={t(`myWeek:outcome.${reply.outcome}`)} tone="warning" />
  );
}
