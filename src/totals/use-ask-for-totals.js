import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { MINUTE } from '#domain/calendar/days.js';
import { totalsKinds } from '#domain/totals/kinds.js';
import { useServices } from '#src/hooks/use-services.js';
import { useOnline } from '#src/hooks/use-sync-status.js';
import { callServer, keepCopies } from '#src/store/server-requests.js';
import { syncSlice } from '#src/store/sync-status.js';

import { useStoredTotals } from './use-totals.js';

/** Has the server count today's totals if it has none, as in a new agency. After a failure it asks again in a minute. */
export function useAskForTotals() {
  const dispatch = useDispatch();
  const { clock } = useServices();
  const online = useOnline();
  const { loading, complete, when, kept } = useStoredTotals(Object.keys(totalsKinds));
  const missing = online && !loading && complete && !kept ? when : null;

  useEffect(() => {
    let isWanted = Boolean(missing);
    let cancelRetry;

    const setFailed = (totalsFailed) => dispatch(syncSlice.actions.syncChanged({ totalsFailed }));

    async function ask() {
      try {
        await dispatch(
          keepCopies(await dispatch(callServer('countTotals', { day: missing.day }, { timeoutMs: 5 * MINUTE }))),
        );
      } catch {
        if (isWanted) setFailed(true);
      }

      if (isWanted) cancelRetry = clock.after(MINUTE, ask);
    }

    if (isWanted) ask();

    return () => {
      isWanted = false;
      cancelRetry?.();
      setFailed(false);
    };
  }, [dispatch, clock, missing]);
}
