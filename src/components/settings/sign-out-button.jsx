import { useTranslation } from 'react-i18next';

import { useConfirm } from '#src/confirm/use-confirm.js';
import { useAction } from '#src/hooks/use-action.js';
import { useSession } from '#src/hooks/use-session.js';
import { useOnline } from '#src/hooks/use-sync-status.js';

import { Button } from '../button.jsx';

export function SignOutButton({ isStillWanted }) {
  const { t } = useTranslation();
  const session = useSession();
  const confirm = useConfirm();
  const online = useOnline();

  function agreesToLose({ unsent, drafts }) {
    const losses = [
      ...unsent.map(({ entity, count }) => `${t(`fields:entity.${entity}`)}: ${count}`),
      ...(drafts > 0 ? [`${t('settings:signOut.draft')}: ${drafts}`] : []),
    ];
    const question = { cancelLabel: t('settings:signOut.stay'), danger: true };

    if (losses.length > 0) {
      return confirm({
        ...question,
        title: t('settings:signOut.lossTitle'),
        message: t('settings:signOut.loss', { losses: losses.map((loss) => `• ${loss}`).join('\n') }),
        confirmLabel: t('settings:signOut.lose'),
      });
    }

    return (
      online ||
      confirm({
        ...question,
        title: t('settings:signOut.offlineTitle'),
        message: t('settings:signOut.offline'),
        confirmLabel: t('settings:signOut.action'),
      })
    );
  }

  const signOut = useAction(async () => {
    const left = await session.sendAll();

    // Sending can take a while, and someone who has gone back to work must not be signed out in the middle of it.
    if (isStillWanted() && (await agreesToLose(left))) session.signOut();
  });

  return (
    <Button
      busy={signOut.busy}
      icon="logout"
      title={t('settings:signOut.action')}
      variant="dangerOutline"
      onPress={signOut.run}
    />
  );
}
