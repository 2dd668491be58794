import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectSyncStatus } from '#src/store/sync-status.js';

import { useServices } from './use-services.js';
import { useOnline } from './use-sync-status.js';

/**
 * Figures that the server works out, as { view, loading, failed, reload }. `read(argument)` makes the thunk that gives them.
 * It is asked again once this phone has made a change or sent one, when `version` changes, and on a return to the screen
 * unless the answer is younger than `keepFor` milliseconds. Meanwhile `view` is the last one.
 */
export function useServerView(read, argument, version, { keepFor = 0 } = {}) {
  const dispatch = useDispatch();
  const online = useOnline();
  const focused = useIsFocused();
  const sending = useSelector((state) => {
    const { pendingCount, refusedCount } = selectSyncStatus(state);

    return pendingCount > refusedCount;
  });
  const { clock } = useServices();
  const ownChanges = useSelector((state) => state.sync.ownChanges);
  const kept = useRef(null);
  const [reloads, setReloads] = useState(0);
  const [answer, setAnswer] = useState({});
  const asked = JSON.stringify([argument, version, sending, ownChanges, reloads]);

  useEffect(() => {
    if (!focused || !online) return undefined;

    let wanted = true;

    async function readAndKeep() {
      const at = clock.now();

      if (kept.current?.asked === asked && Math.abs(at - kept.current.at) < keepFor) return kept.current.view;

      const view = await dispatch(read(argument));

      if (wanted) kept.current = { asked, at, view };

      return view;
    }

    readAndKeep().then(
      (view) => wanted && setAnswer({ asked, view }),
      () => wanted && setAnswer(({ view }) => ({ asked, view, failed: true })),
    );

    return () => {
      wanted = false;
      setAnswer(({ view }) => ({ view }));
    };
  }, [dispatch, read, argument, asked, focused, online, clock, keepFor]);

  return {
    view: answer.view,
    loading: online && answer.asked !== asked,
    failed: Boolean(answer.failed),
    reload: () => setReloads((count) => count + 1),
  };
}
