import { useTranslation } from 'react-i18next';

import { useAction } from '#src/hooks/use-action.js';
import { useBiometrics } from '#src/hooks/use-biometrics.js';
import { useSession, useSessionState } from '#src/hooks/use-session.js';
import { useToast } from '#src/toast/use-toast.js';

import { ToggleRow } from '../toggle-row.jsx';

export function BiometricsToggle() {
  const { t } = useTranslation();
  const session = useSession();
  const toast = useToast();
  const enabled = useSessionState().profile?.biometrics;
  const { kind, label, prompt, problemWith } = useBiometrics();

  const toggle = useAction(async (wanted) => {
    if (!wanted) return session.disableBiometrics();

    const problem = problemWith(await session.enableBiometrics(prompt));

    if (problem) toast(problem, { tone: 'danger' });
  });

  return (
    <ToggleRow
      detail={kind === null ? t('settings:lock.noSensor') : t('settings:lock.detail')}
      disabled={Boolean(!kind && !enabled)}
      label={label}
      value={enabled}
      onChange={toggle.run}
    />
  );
}
