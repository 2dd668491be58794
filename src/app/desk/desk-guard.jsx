import { useTranslation } from 'react-i18next';

import { Card } from '#src/components/card.jsx';
import { SignOutButton } from '#src/components/settings/sign-out-button.jsx';
import { GateScreen } from '#src/components/sign-in/gate-screen.jsx';
import { useKeepUnsentWork } from '#src/desk/use-keep-unsent-work.js';
import { useUrgentAlerts } from '#src/desk/use-urgent-alerts.js';
import { useAccount } from '#src/hooks/use-account.js';

/** Goes around the desk's screens, and works under the lock too. A supervisor who loses her role can only sign out. */
export function DeskGuard({ children }) {
  const { t } = useTranslation();
  const { isSupervisor } = useAccount();

  useKeepUnsentWork();
  useUrgentAlerts();

  if (isSupervisor) return children;

  return (
    <GateScreen
      icon="cellphone"
      message={t('auth:notices.supervisors-only.message')}
      title={t('auth:notices.supervisors-only.title')}
    >
      <Card>
        <SignOutButton isStillWanted={() => true} />
      </Card>
    </GateScreen>
  );
}
