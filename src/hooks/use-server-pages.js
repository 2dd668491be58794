import { useCallback, useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useOnline } from './use-sync-status.js';

/**
 * A list that phones do not keep, read from the server a page at a time. `readPage(filter, last)` makes the thunk that gives the
 * page after the record `last`. A new `filter` starts again. With `pages`, each load goes on for up to that many, and shows each
 * as it arrives. What was read stays when the connection drops, and a read that failed goes on once it is back.
 */
export function useServerPages(readPage, filter, pageSize, { pages = 1 } = {}) {
  const dispatch = useDispatch();
  const online = useOnline();
  const latest = useRef(null);
  const [state, setState] = useState({ records: [], loading: true, more: false, failed: false });

  const loadAfter = useCallback(
    async (earlier) => {
      let [records, more, failed] = [earlier, true, false];

      for (let left = pages; more && left > 0; left--) {
        const request = (latest.current = dispatch(readPage(filter, records.at(-1))));

        setState({ records, loading: true, more: false, failed: false });

        const page = await request.catch(() => null);

        if (latest.current !== request) return;
        [records, more, failed] = [[...records, ...(page ?? [])], page?.length === pageSize, !page];
      }

      setState({ records, loading: false, more, failed });
    },
    [dispatch, readPage, filter, pageSize, pages],
  );

  useEffect(() => {
    loadAfter([]);

    return () => {
      latest.current = null;
    };
  }, [loadAfter]);

  const wasOnline = useRef(online);

  useEffect(() => {
    if (online && !wasOnline.current && (state.failed || state.loading)) loadAfter(state.records);
    wasOnline.current = online;
  }, [online, state, loadAfter]);

  return { ...state, loadMore: () => loadAfter(state.records), reload: () => loadAfter([]) };
}
