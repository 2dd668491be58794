import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button } from '#src/components/button.jsx';
import { useConfirm } from '#src/confirm/use-confirm.js';
import { useAction } from '#src/hooks/use-action.js';
import { editRecord } from '#src/store/saves.js';
import { useToast } from '#src/toast/use-toast.js';

// Archives or restores a set-up record from its editor. `warning` says what archiving will do.
export function ArchiveButton({ entity, record, warning }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const archived = !record.archived;
  const title = archived ? t('roster:archive.action') : t('roster:archive.restore');

  const { run, busy } = useAction(async () => {
    if (
      archived &&
      !(await confirm({ title: t('roster:archive.question'), message: warning, confirmLabel: title, danger: true }))
    )
      return;

    await dispatch(editRecord(entity, record, { archived }));
    toast(archived ? t('roster:archive.done') : t('roster:archive.restored'));
    navigation.goBack();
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
