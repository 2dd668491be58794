import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from './use-services.js';

const ICONS = { face: 'face-recognition', fingerprint: 'fingerprint', generic: 'fingerprint' };

/**
 * The phone's biometric sensor, with its icon and wording. `kind` is null without a usable sensor, and undefined until
 * the phone has answered.
 */
export function useBiometrics() {
  const { biometrics } = useServices();
  const { t } = useTranslation();
  const [kind, setKind] = useState();

  useEffect(() => void biometrics.kind().then(setKind), [biometrics]);

  return {
    kind,
    icon: ICONS[kind ?? 'generic'],
    label: t(`auth:biometrics.use.${kind ?? 'generic'}`),
    prompt: { title: t('auth:biometrics.prompt'), cancel: t('common:cancel') },
    problemWith: (outcome) =>
      ['success', 'cancelled'].includes(outcome) ? null : t(`auth:biometrics.problem.${outcome}`),
  };
}
