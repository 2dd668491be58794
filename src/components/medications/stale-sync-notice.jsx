import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { MINUTE } from '#domain/calendar/days.js';
import { Notice } from '#src/components/notice.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useOnline } from '#src/hooks/use-sync-status.js';
import { selectSyncedAt } from '#src/store/sync-status.js';

// A phone with signal pulls at least every five minutes, so only a longer gap means that its records are stale.
const STALE_AFTER = 6 * MINUTE;

/**
 * Warns before a dose that a colleague's entry may be missing, because the phone is offline or has not synced lately.
 */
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
