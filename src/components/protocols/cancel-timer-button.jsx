import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button } from '#src/components/button.jsx';
import { useConfirm } from '#src/confirm/use-confirm.js';
import { useAction } from '#src/hooks/use-action.js';
import { dropTimer } from '#src/protocols/timer-thunks.js';

export function CancelTimerButton({ timer, onCancelled }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();

  const cancel = useAction(async () => {
    const agrees = await confirm({
      title: t('protocols:cancel.title'),
      message: t('protocols:cancel.message'),
      confirmLabel: t('protocols:cancel.confirm'),
      cancelLabel: t('protocols:cancel.keep'),
      danger: true,
    });

    if (!agrees) return;
    await dispatch(dropTimer(timer.id));
    await onCancelled();
  });

  return <Button title={t('protocols:cancel.action')} variant="dangerOutline" onPress={cancel.run} />;
}
