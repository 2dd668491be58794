import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineContext } from '#src/components/layout/offline-banner.jsx';
import { useOnline } from '#src/hooks/use-sync-status.js';

import { FormScreen } from './form-screen.jsx';

/** A FormScreen for what only the server can save. Its offline banner says so, in place of "saved on this phone". */
export function ServerFormScreen(props) {
  const { t } = useTranslation();
  const online = useOnline();
  const usual = useContext(OfflineContext);

  return (
    <OfflineContext value={online ? usual : t('common:offlineCannotSave')}>
      <FormScreen {...props} />
    </OfflineContext>
  );
}
