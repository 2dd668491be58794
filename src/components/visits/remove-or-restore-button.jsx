import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button } from '#src/components/button.jsx';
import { useConfirm } from '#src/confirm/use-confirm.js';
import { useClientVisits } from '#src/groups/use-client-visits.js';
import { useAction } from '#src/hooks/use-action.js';
import { editRecord } from '#src/store/record-thunks.js';
import { useToast } from '#src/toast/use-toast.js';

/** Lets a supervisor remove a visit, or restore one that is removed. She must give a reason. */
export function RemoveOrRestoreButton({ visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const removes = !visit.deleted;
  const action = removes ? 'remove' : 'restore';
  const isGroup = useClientVisits(visit).all.length > 1;
  const { run } = useAction(async () => {
    const reason = await confirm({
      title: t(`history:${action}.title`),
      message: [t(`history:${action}.message`), isGroup && t('groups:sharedRemoval')].filter(Boolean).join(' '),
      confirmLabel: removes ? t('common:remove') : t('review:confirm'),
      danger: removes,
      reason: true,
    });

    if (!reason) return;
    await dispatch(editRecord('visits', visit, { deleted: removes }, { reason }));
    toast(t(`history:${action}.done`));
    if (removes) navigation.goBack();
  });

  return (
    <Button
      compact={removes}
      title={t(`history:${action}.action`)}
      variant={removes ? 'dangerOutline' : 'primary'}
      onPress={run}
    />
  );
}
