import { useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';

import { PinScreen } from '#src/components/sign-in/pin-screen.jsx';
import { useServices } from '#src/hooks/use-services.js';
import { useSession } from '#src/hooks/use-session.js';
import { offlineTriesLeft, pinWaitMs, UNLOCK_TRIES } from '#src/session/rules.js';

export function OfflinePin({ profile, onBack }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const session = useSession();
  const [, tick] = useReducer((count) => count + 1, 0);
  const seconds = Math.ceil(pinWaitMs(profile, clock.now()) / 1000);
  const wait =
    seconds > 60
      ? t('auth:offlinePin.waitMinutes', { count: Math.ceil(seconds / 60) })
      : t('auth:offlinePin.waitSeconds', { count: seconds });

  useEffect(() => (seconds > 0 ? clock.after(1000, tick) : undefined));

  return (
    <PinScreen
      disabled={seconds > 0}
      error={profile.failures > UNLOCK_TRIES ? t('auth:pin.wrong', { count: offlineTriesLeft(profile) }) : null}
      link={{ title: t('auth:offlinePin.back'), onPress: onBack }}
      message={seconds > 0 ? wait : t('auth:offlinePin.message')}
      title={t('auth:unlock.title')}
      onEnter={session.tryPin}
    />
  );
}
