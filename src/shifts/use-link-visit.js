import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { shiftLinkBySupervisor } from '#domain/shifts/shift-visits.js';
import { useConfirm } from '#src/confirm/use-confirm.js';
import { useAction } from '#src/hooks/use-action.js';
import { editRecord } from '#src/store/record-thunks.js';
import { useToast } from '#src/toast/use-toast.js';

/** The action that asks for a reason and links a visit to a shift, or with a null shift removes that link. */
export function useLinkVisit() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const toast = useToast();

  return useAction(async (visit, shift) => {
    const kind = shift ? 'link' : 'unlink';
    const reason = await confirm({
      title: t(`missed:${kind}.title`),
      message: t(`missed:${kind}.message`),
      confirmLabel: t(`missed:${kind}.confirm`),
      reason: { hint: t('review:reasonHint') },
    });

    if (!reason) return;
    await dispatch(editRecord('visits', visit, shiftLinkBySupervisor(shift), { reason }));
    toast(t(`missed:${kind}.done`));
  });
}
