import { useCallback, useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useOnline } from '#src/hooks/use-sync-status.js';

import { AUDIT_PAGE_SIZE, readAuditPage } from './review-thunks.js';

/**
 * The audit entries that match `filter`. Phones do not keep them, so they are read from the server a page at a time.
 */
export function useAuditTrail(filter) {
  const dispatch = useDispatch();
  const online = useOnline();
  const latest = useRef(null);
  const [state, setState] = useState({ records: [], loading: true, more: false, failed: false });

  const loadAfter = useCallback(
    async (earlier) => {
      const request = (latest.current = dispatch(readAuditPage(filter, earlier.at(-1))));

      setState({ records: earlier, loading: true, more: false, failed: false });

      const page = await request.catch(() => null);

      if (latest.current !== request) return;

      setState({
        records: [...earlier, ...(page ?? [])],
        loading: false,
        more: page?.length === AUDIT_PAGE_SIZE,
        failed: !page,
      });
    },
    [dispatch, filter],
  );

  useEffect(() => {
    loadAfter([]);
  }, [loadAfter, online]);

  return { ...state, loadMore: () => loadAfter(state.records) };
}
