import { useSelector } from 'react-redux';

import { MINUTE } from '#domain/calendar/days.js';
import { selectSignInLapsed, selectSyncedAt } from '#src/store/sync-status.js';

import { useOnline } from './use-sync-status.js';

// A phone with signal pulls at least every five minutes, so only a longer gap means that its records are stale.
const STALE_AFTER = 6 * MINUTE;

/** When the phone last heard from the server, if it is offline, has not synced lately or needs a new sign-in. Otherwise null. */
export function useStaleSince(now) {
  const online = useOnline();
  const syncedAt = useSelector(selectSyncedAt);
  const lapsed = useSelector(selectSignInLapsed);
  const isFresh = online && !lapsed && now - syncedAt < STALE_AFTER;

  return isFresh || !syncedAt ? null : syncedAt;
}
