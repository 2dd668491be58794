import { useTranslation } from 'react-i18next';

import { Notice } from './notice.jsx';

/**
 * Says that a period's records are not all on the phone. Show it in place of figures while a result's `complete` is
 * false.
 *
 * @param {object} props
 * @param {boolean} [props.downloading] Says that they are on their way.
 */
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
