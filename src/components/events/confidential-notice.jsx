import { useTranslation } from 'react-i18next';

import { Notice } from '#src/components/notice.jsx';

/** Says who can read a report of abuse, and that it does not reach the state. */
export function ConfidentialNotice() {
  const { t } = useTranslation();

  return (
    <Notice
      icon="shield-lock-outline"
      message={t('events:confidential.message')}
      title={t('events:confidential.title')}
      tone="neutral"
    />
  );
}
