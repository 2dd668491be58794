import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PinScreen } from '#src/components/sign-in/pin-screen.jsx';
import { useAction } from '#src/hooks/use-action.js';
import { useBiometrics } from '#src/hooks/use-biometrics.js';
import { useSession } from '#src/hooks/use-session.js';
import { UNLOCK_TRIES } from '#src/session/rules.js';

export function Unlock({ state: { profile, lockedByHand }, inBackground }) {
  const { t } = useTranslation();
  const session = useSession();
  const biometrics = useBiometrics();
  const [problem, setProblem] = useState(null);

  const scan = useAction(
    async () => {
      const outcome = await session.tryBiometrics({ ...biometrics.prompt, cancel: t('auth:biometrics.usePin') });

      setProblem(biometrics.problemWith(outcome));
    },
    { onFailure: setProblem },
  );
  // After "Lock now" no scan starts by itself, because Face ID would unlock the app again at once.
  const offerScan = useEffectEvent(() => profile.biometrics && !lockedByHand && scan.run());

  // iOS reports the app as inactive during the Face ID prompt, so only a return from the background starts a new scan.
  useEffect(() => {
    if (!inBackground) offerScan();
  }, [inBackground]);

  const sensorKey = { icon: biometrics.icon, label: biometrics.label, onPress: scan.run };

  return (
    <PinScreen
      error={profile.failures > 0 ? t('auth:pin.wrong', { count: UNLOCK_TRIES - profile.failures }) : problem}
      extraKey={profile.biometrics && biometrics.kind ? sensorKey : null}
      link={{ title: t('auth:unlock.signInInstead'), onPress: () => session.chooseSignIn(true) }}
      message={profile.displayName}
      title={t('auth:unlock.title')}
      onEnter={session.tryPin}
    />
  );
}
