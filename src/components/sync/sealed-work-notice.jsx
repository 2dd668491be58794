import { useTranslation } from 'react-i18next';

import { Notice } from '#src/components/notice.jsx';
import { useSessionState } from '#src/hooks/use-session.js';
import { bearsOnDose } from '#src/medications/sealed-doses.js';

/**
 * Shows only if a colleague left unsent work on this phone. That work is sealed under her key, so the notice has no
 * details. A screen that records a dose passes the dose's time as `doseAt`, and then warns only if the sealed work
 * could include that dose.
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
