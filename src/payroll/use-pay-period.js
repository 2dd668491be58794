import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useAccount } from '#src/hooks/use-account.js';
import { useOnline } from '#src/hooks/use-sync-status.js';
import { selectSyncStatus } from '#src/store/sync-status.js';

import { viewPayPeriod } from './payroll-thunks.js';

/**
 * The pay period that begins on `from`, as { view, loading, failed, reload }. The server works it out again on each return
 * to the screen, once this phone's corrections have been sent, and when any supervisor closes or reopens a period.
 * Meanwhile `view` is the last one.
 */
export function usePayPeriod(from) {
  const dispatch = useDispatch();
  const online = useOnline();
  const focused = useIsFocused();
  const sending = useSelector((state) => {
    const { pendingCount, refusedCount } = selectSyncStatus(state);

    return pendingCount > refusedCount;
  });
  const closeId = useAccount().agency.lastPayClose?.id;
  const [reloads, setReloads] = useState(0);
  const [answer, setAnswer] = useState({});
  const asked = JSON.stringify([from, closeId, sending, reloads]);

  useEffect(() => {
    if (!focused || !online) return undefined;

    let wanted = true;

    dispatch(viewPayPeriod(from)).then(
      (view) => wanted && setAnswer({ asked, view }),
      () => wanted && setAnswer(({ view }) => ({ asked, view, failed: true })),
    );

    return () => {
      wanted = false;
      setAnswer(({ view }) => ({ view }));
    };
  }, [dispatch, from, asked, focused, online]);

  return {
    view: answer.view,
    loading: online && answer.asked !== asked,
    failed: Boolean(answer.failed),
    reload: () => setReloads((count) => count + 1),
  };
}
