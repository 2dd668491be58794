import { useTranslation } from 'react-i18next';

import { Notice } from '#src/components/notice.jsx';
import { useSessionState } from '#src/hooks/use-session.js';
import { bearsOnDose } from '#src/medications/sealed-doses.js';

/**
 * Says, with no details, that a colleague's unsent work is sealed on this phone. Otherwise it draws nothing.
 * A screen that records a dose passes its time as `doseAt`, and warns only if that work could bear on it.
 */
export function SealedWorkNotice({ doseAt }) {
  const { t } = useTranslation();
  const { sealedWork, sealedAt } = useSessionState();

  if (!sealedWork || (doseAt && !bearsOnDose(sealedAt, doseAt))) return null;

  return (
    <Notice
      icon="account-lock-outline"
      message={doseAt ? t('sync:sealed.beforeDose') : t('sync:sealed.message')}
      title={t('sync:sealed.title')}
      tone="warning"
    />
  );
}
