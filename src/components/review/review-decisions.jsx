import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { decisionsFor } from '#domain/review.js';
import { Button } from '#src/components/button.jsx';
import { useConfirm } from '#src/confirm/use-confirm.js';
import { useAction } from '#src/hooks/use-action.js';
import { decide } from '#src/store/review.js';
import { useToast } from '#src/toast/use-toast.js';

export function ReviewDecisions({ item, onDecided }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  // A held record that is new has no server copy to keep, so its choices read differently.
  const labelOf = (name) => (item.changes?.id ? t(`review:decideNew.${name}`) : t(`review:decide.${name}`));

  const { run, busy } = useAction(async ({ name, needsReason }) => {
    const question = {
      title: labelOf(name),
      confirmLabel: t('review:confirm'),
      reason: { hint: t('review:reasonHint') },
    };
    const reason = needsReason ? await confirm(question) : null;

    if (needsReason && !reason) return;

    await dispatch(decide(item, name, reason));
    toast(t(`review:action.${name}`));
    onDecided();
  });

  return decisionsFor(item).map((choice, index) => (
    <Button
      key={choice.name}
      disabled={busy}
      title={labelOf(choice.name)}
      variant={index === 0 ? 'primary' : 'outline'}
      onPress={() => run(choice)}
    />
  ));
}
