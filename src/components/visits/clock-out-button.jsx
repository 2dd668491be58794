import { useTranslation } from 'react-i18next';

import { useClockOut } from '#src/visits/use-clock-out.js';

import { PunchButton } from './punch-button.jsx';

export function ClockOutButton({ visit }) {
  const { t } = useTranslation();
  const { press, busy } = useClockOut(visit);

  return <PunchButton busy={busy} icon="logout" title={t('clock:clockOut')} onPress={press} />;
}
