import { useTranslation } from 'react-i18next';

import { Notice } from './notice.jsx';

export function NotDownloaded({ downloading }) {
  const { t } = useTranslation();

  if (downloading)
    return <Notice icon="cloud-download-outline" message={t('common:download.running')} tone="neutral" />;

  return (
    <Notice
      icon="cloud-off-outline"
      message={t('common:download.missing')}
      title={t('common:download.missingTitle')}
      tone="neutral"
    />
  );
}
