import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { MINUTE } from '#domain/calendar/days.js';
import { Notice } from '#src/components/notice.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useOnline } from '#src/hooks/use-sync-status.js';
import { selectSyncedAt } from '#src/store/sync-status.js';

// A phone with signal and no listener pulls every five minutes. One without signal may have missed a dose at once.
const STALE_AFTER = 6 * MINUTE;

export function StaleSyncNotice({ now }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const syncedAt = useSelector(selectSyncedAt);

  if (!syncedAt || (online && now - syncedAt < STALE_AFTER)) return null;

  return (
    <Notice
      icon="cloud-clock-outline"
      message={t('medications:form.staleSync', { ago: format.relative(syncedAt, now) })}
      tone="warning"
    />
  );
}
