import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { useConfirm } from '#src/confirm/use-confirm.js';
import { useAction } from '#src/hooks/use-action.js';
import { useSession } from '#src/hooks/use-session.js';
import { listLosses } from '#src/session/losses.js';
import { useOpenVisit } from '#src/visits/use-open-visit.js';

import { Button } from '../button.jsx';

export function SignOutButton({ isStillWanted }) {
  const { t } = useTranslation();
  const session = useSession();
  const store = useStore();
  const confirm = useConfirm();
  const { visit, loading } = useOpenVisit();

  // One dialog lists every reason to stay signed in, and takes its title from the most serious.
  function agrees({ losses, reachedServer }) {
    const reasons = [losses.length > 0 && 'loss', visit && 'clockedIn', !reachedServer && 'offline'].filter(Boolean);

    return (
      reasons.length === 0 ||
      confirm({
        title: t(`settings:signOut.${reasons[0]}Title`),
        message: reasons
          .map((reason) => t(`settings:signOut.${reason}`, { losses: listLosses(t, losses) }))
          .join('\n\n'),
        confirmLabel: losses.length > 0 ? t('settings:signOut.lose') : t('settings:signOut.anyway'),
        cancelLabel: t('settings:signOut.stay'),
        danger: true,
      })
    );
  }

  const signOut = useAction(async () => {
    const reachedServer = await session.sendAll();

    // Sending can take a while. `isStillWanted` is false if the user has left Settings meanwhile, and she then stays
    // signed in.
    if (isStillWanted() && (await agrees({ losses: session.selectLosses(store.getState()), reachedServer })))
      session.signOut();
  });

  return (
    <Button
      busy={signOut.busy}
      disabled={loading}
      icon="logout"
      title={t('settings:signOut.action')}
      variant="dangerOutline"
      onPress={signOut.run}
    />
  );
}
