import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectSyncStatus } from '#src/store/sync-status.js';

import { useOnline } from './use-sync-status.js';

/**
 * Figures that the server works out, as { view, loading, failed, reload }. `read(argument)` makes the thunk that gives them.
 * It is asked again on each return to the screen, once this phone's changes have been sent, and when `version` changes.
 * Meanwhile `view` is the last one.
 */
export function useServerView(read, argument, version) {
  const dispatch = useDispatch();
  const online = useOnline();
  const focused = useIsFocused();
  const sending = useSelector((state) => {
    const { pendingCount, refusedCount } = selectSyncStatus(state);

    return pendingCount > refusedCount;
  });
  const [reloads, setReloads] = useState(0);
  const [answer, setAnswer] = useState({});
  const asked = JSON.stringify([argument, version, sending, reloads]);

  useEffect(() => {
    if (!focused || !online) return undefined;

    let wanted = true;

    dispatch(read(argument)).then(
      (view) => wanted && setAnswer({ asked, view }),
      () => wanted && setAnswer(({ view }) => ({ asked, view, failed: true })),
    );

    return () => {
      wanted = false;
      setAnswer(({ view }) => ({ view }));
    };
  }, [dispatch, read, argument, asked, focused, online]);

  return {
    view: answer.view,
    loading: online && answer.asked !== asked,
    failed: Boolean(answer.failed),
    reload: () => setReloads((count) => count + 1),
  };
}
