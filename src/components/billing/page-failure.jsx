import { useTranslation } from 'react-i18next';

import { Notice } from '#src/components/notice.jsx';

/** Offers to try again when a page of a `useServerPages` result could not be read. */
export function PageFailure({ pages }) {
  const { t } = useTranslation();

  return pages.failed ? (
    <Notice
      action={{ title: t('common:retry'), onPress: pages.loadMore }}
      message={t('billing:listFailed')}
      tone="warning"
    />
  ) : null;
}
