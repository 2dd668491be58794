import { useTranslation } from 'react-i18next';

import { Notice } from '#src/components/notice.jsx';
import { useSessionState } from '#src/hooks/use-session.js';

/**
 * Says, with no details, that a colleague's unsent work is sealed on this phone. Otherwise it draws nothing.
 * `beforeDose` gives the words for a screen that records a dose, since that work could be the same dose.
 */
export function SealedWorkNotice({ beforeDose }) {
  const { t } = useTranslation();
  const { sealedWork } = useSessionState();

  if (!sealedWork) return null;

  return (
    <Notice
      icon="account-lock-outline"
      message={beforeDose ? t('sync:sealed.beforeDose') : t('sync:sealed.message')}
      title={t('sync:sealed.title')}
      tone="warning"
    />
  );
}
