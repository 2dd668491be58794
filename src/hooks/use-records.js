import { useCallback, useEffect, useMemo, useState } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { openQuery, querySelectors, retainBuckets, selectCanDownload } from '#src/store/queries.js';

const NONE = Object.freeze([]);
const SKIPPED = { names: () => NONE, records: () => NONE, complete: () => true };

function answerOf(state, entity, select) {
  const complete = select.complete(state);
  const downloading = !complete && selectCanDownload(state, entity);

  return { names: select.names(state), records: select.records(state), complete, downloading };
}

/** Combines `loading`, `complete` and `downloading` of several `useRecords` results. */
export const jointState = (results) => ({
  loading: results.some(({ loading }) => loading),
  complete: results.every(({ complete }) => complete),
  downloading: results.some(({ downloading }) => downloading),
});

/*
 * The records of one entity, unsent work included, in no particular order. The query may have clientId, userId, from,
 * to and current; null skips it. `complete` is false while some of the period is not on the phone, and a screen must then
 * not present its figures as the whole truth.
 */
export function useRecords(entity, query = {}) {
  const dispatch = useDispatch();
  // Callers make a new query object on every render, so it is compared by its JSON.
  const text = JSON.stringify(query);
  const stableQuery = useMemo(() => JSON.parse(text), [text]);
  const select = useMemo(() => (stableQuery ? querySelectors(entity, stableQuery) : SKIPPED), [entity, stableQuery]);
  const selectAnswer = useCallback((state) => answerOf(state, entity, select), [entity, select]);
  const { names, records, complete, downloading } = useSelector(selectAnswer, shallowEqual);
  const [failure, setFailure] = useState(null);

  useEffect(() => {
    const { release, loaded } = dispatch(retainBuckets(names, select.only));

    loaded.catch((error) => error.code !== 'wiped' && setFailure(error));

    return release;
  }, [dispatch, names, select]);

  useEffect(
    () => (stableQuery ? dispatch(openQuery(entity, stableQuery, complete)) : undefined),
    [dispatch, entity, stableQuery, complete],
  );

  // An unreadable disk must not look like an empty list, so it goes to the error screen.
  if (failure) throw failure;

  return useMemo(
    () => ({ records: records ?? NONE, loading: !records, complete, downloading }),
    [records, complete, downloading],
  );
}
