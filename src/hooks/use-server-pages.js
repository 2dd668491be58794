import { useCallback, useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useOnline } from './use-sync-status.js';

/**
 * A list that phones do not keep, read from the server a page at a time. `readPage(filter, last)` makes the thunk that gives the
 * page after the record `last`. A new `filter` starts again.
 */
export function useServerPages(readPage, filter, pageSize) {
  const dispatch = useDispatch();
  const online = useOnline();
  const latest = useRef(null);
  const [state, setState] = useState({ records: [], loading: true, more: false, failed: false });

  const loadAfter = useCallback(
    async (earlier) => {
      const request = (latest.current = dispatch(readPage(filter, earlier.at(-1))));

      setState({ records: earlier, loading: true, more: false, failed: false });

      const page = await request.catch(() => null);

      if (latest.current !== request) return;

      setState({
        records: [...earlier, ...(page ?? [])],
        loading: false,
        more: page?.length === pageSize,
        failed: !page,
      });
    },
    [dispatch, readPage, filter, pageSize],
  );

  useEffect(() => {
    loadAfter([]);
  }, [loadAfter, online]);

  return { ...state, loadMore: () => loadAfter(state.records), reload: () => loadAfter([]) };
}
