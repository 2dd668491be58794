import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button } from '#src/components/button.jsx';
import { useConfirm } from '#src/confirm/use-confirm.js';
import { useAction } from '#src/hooks/use-action.js';
import { editRecord } from '#src/store/record-thunks.js';

/** Asks for a reason and voids a dose, a "not given" record or a hold. `message` says what voiding it will do. */
export function VoidButton({ entity, record, message, ...button }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const dispatch = useDispatch();
  const { busy, run } = useAction(async () => {
    const reason = await confirm({
      title: t('medications:void.title'),
      message,
      confirmLabel: t('medications:void.confirm'),
      reason: true,
      danger: true,
    });

    if (reason) await dispatch(editRecord(entity, record, { voided: true, voidReason: reason }, { reason }));
  });

  return <Button busy={busy} title={t('medications:void.action')} variant="dangerOutline" onPress={run} {...button} />;
}
