import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Notice } from '#src/components/notice.jsx';
import { SignInAgainNotice } from '#src/components/sign-in/renewal-notice.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useStaleSince } from '#src/hooks/use-stale-since.js';
import { useRenewal } from '#src/sign-in/use-renewal.js';
import { selectSignInLapsed } from '#src/store/sync-status.js';

/**
 * Warns before a dose that a colleague's entry may be missing, because the phone is offline, has not synced lately or
 * needs a new sign-in.
 */
export function StaleSyncNotice({ now }) {
  const { t } = useTranslation();
  const format = useFormat();
  const syncedAt = useStaleSince(now);
  const lapsed = useSelector(selectSignInLapsed);
  const canRenew = Boolean(useRenewal());

  if (!syncedAt) return null;

  const message = t('medications:form.staleSync', { ago: format.relative(syncedAt, now) });

  if (lapsed && canRenew) return <SignInAgainNotice message={message} />;

  return <Notice icon="cloud-clock-outline" message={message} tone="warning" />;
}
