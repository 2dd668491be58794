import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button } from '#src/components/button.jsx';
import { useClosingAction } from '#src/forms/use-closing-action.js';
import { editRecord } from '#src/store/record-thunks.js';
import { useToast } from '#src/toast/use-toast.js';

/**
 * Archives or restores a set-up record, and closes the FormScreen that it is in.
 *
 * @param {object} props
 * @param {string} props.entity
 * @param {object} props.record
 * @param {string} [props.warning] Says what archiving will do, in the question before it.
 */
export function ArchiveButton({ entity, record, warning }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const toast = useToast();
  const archived = !record.archived;
  const title = archived ? t('roster:archive.action') : t('roster:archive.restore');
  const question = archived
    ? { title: t('roster:archive.question'), message: warning }
    : { title: t('roster:archive.restoreQuestion'), onlyIfUnsaved: true };

  const { run, busy } = useClosingAction({ ...question, confirmLabel: title }, async () => {
    await dispatch(editRecord(entity, record, { archived }));
    toast(archived ? t('roster:archive.done') : t('roster:archive.restored'));
  });

  return (
    <Button
      busy={busy}
      icon="archive-outline"
      title={title}
      variant={archived ? 'dangerOutline' : 'outline'}
      onPress={run}
    />
  );
}
