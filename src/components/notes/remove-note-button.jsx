import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { IconButton } from '#src/components/icon-button.jsx';
import { useConfirm } from '#src/confirm/use-confirm.js';
import { useAction } from '#src/hooks/use-action.js';
import { editRecord } from '#src/store/record-thunks.js';
import { useToast } from '#src/toast/use-toast.js';

/** Lets a supervisor remove someone else's note, such as one written on the wrong client. She must give a reason. */
export function RemoveNoteButton({ note, style }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const toast = useToast();

  const { run } = useAction(async () => {
    const reason = await confirm({
      title: t('notes:remove.question'),
      message: t('notes:remove.othersMessage', { name: note.authorName }),
      confirmLabel: t('common:remove'),
      danger: true,
      reason: true,
    });

    if (!reason) return;

    await dispatch(editRecord('notes', note, { deleted: true }, { reason }));
    toast(t('notes:remove.done'));
  });

  return <IconButton icon="trash-can-outline" label={t('notes:remove.action')} style={style} onPress={run} />;
}
