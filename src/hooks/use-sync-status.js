import { shallowEqual, useSelector } from 'react-redux';

import { selectSyncStatus } from '#src/store/sync-status.js';

/**
 * The state of sync and the outbox. It changes several times for each save, so use it in the small component that shows
 * it and not in a whole screen.
 */
export const useSyncStatus = () => useSelector(selectSyncStatus, shallowEqual);

export const useOnline = () => useSelector((state) => state.sync.online);
