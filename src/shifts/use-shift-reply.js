import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { possibleReply } from '#domain/shifts/my-week.js';
import { replyTo } from '#domain/shifts/replies.js';
import { useConfirm } from '#src/confirm/use-confirm.js';
import { useAction } from '#src/hooks/use-action.js';
import { createRecord } from '#src/store/record-thunks.js';

import { useMyShiftWords } from './use-my-shift-words.js';

const VARIANTS = { cannotCome: 'dangerOutline', takeBack: 'outline', offer: 'primary', withdraw: 'outline' };

/**
 * The reply that the user can now make to a shift, as a Button's props, or null. It asks first, and saves on the phone.
 *
 * @param {import('#domain/shifts/my-week.js').MyShift} shift
 */
export function useShiftReply(shift, now) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const words = useMyShiftWords();
  const name = possibleReply(shift, now);
  const isBackingOut = name === 'cannotCome' || name === 'withdraw';

  const { run, busy } = useAction(async () => {
    const answer = await confirm({
      title: t(`myWeek:question.${name}`),
      message: `${words.line(shift)}\n\n${t(`myWeek:consequence.${name}`)}`,
      confirmLabel: t(`myWeek:confirm.${name}`),
      ...(name === 'cannotCome' && { danger: true, reason: { hint: t('myWeek:reasonHint') } }),
    });
    const reply = replyTo(shift, isBackingOut ? 'cannotCome' : 'offer', answer === true ? null : answer);

    if (answer) await dispatch(createRecord('shiftReplies', reply));
  });

  return (
    name && {
      busy,
      title: t(`myWeek:action.${name}`),
      variant: VARIANTS[name],
      onPress: run,
    }
  );
}
