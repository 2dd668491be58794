import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { MINUTE } from '#domain/calendar/days.js';
import { Notice } from '#src/components/notice.jsx';
import { SignInAgainNotice } from '#src/components/sign-in/renewal-notice.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useOnline } from '#src/hooks/use-sync-status.js';
import { useRenewal } from '#src/sign-in/use-renewal.js';
import { selectSignInLapsed, selectSyncedAt } from '#src/store/sync-status.js';

// A phone with signal pulls at least every five minutes, so only a longer gap means that its records are stale.
const STALE_AFTER = 6 * MINUTE;

/**
 * Warns before a dose that a colleague's entry may be missing, because the phone is offline, has not synced lately or
 * needs a new sign-in.
 */
export function StaleSyncNotice({ now }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const syncedAt = useSelector(selectSyncedAt);
  const lapsed = useSelector(selectSignInLapsed);
  const canRenew = Boolean(useRenewal());

  if (!syncedAt || (online && !lapsed && now - syncedAt < STALE_AFTER)) return null;

  const message = t('medications:form.staleSync', { ago: format.relative(syncedAt, now) });

  if (lapsed && canRenew) return <SignInAgainNotice message={message} />;

  return <Notice icon="cloud-clock-outline" message={message} tone="warning" />;
}
