import { createSelector } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual.js';
import map from 'lodash/map.js';
import union from 'lodash/union.js';
import zipObject from 'lodash/zipObject.js';
import { useEffect, useMemo, useState } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { entities } from '#domain/records/registry.js';
import { countPart, keysChangedBy, totalsKinds } from '#domain/totals/kinds.js';
import { UNCOUNTED } from '#domain/totals/stored-totals.js';
import { querySelectors, retainBuckets } from '#src/store/queries.js';

const NONE = [];

// The selectors of the `queries` that a part is counted from, and of the `result`. That is null while their records are being read,
// and otherwise { part, has }, where `has` says by each read's name whether the phone has all of it.
function partSelectors(kind, when, key) {
  const { by, reads } = kind;
  const names = Object.keys(reads);
  const queries = Object.values(reads).map(([entity, queryOn]) =>
    // The live records are stored together for the whole agency, so one client's are quicker to read with her ended ones.
    querySelectors(entity, { ...(entities[entity].current === 'live' ? {} : queryOn?.(when)), [by]: key }),
  );
  const byName = (selectors) => createSelector(selectors, (...values) => zipObject(names, values));
  const recount = (has, lists) =>
    Object.values(lists).every(Boolean) ? { has, part: countPart(kind, lists, when) } : null;

  return {
    queries,
    result: createSelector([byName(map(queries, 'complete')), byName(map(queries, 'records'))], recount),
  };
}

// The part to show in place of the server's, or undefined if the phone knows no better.
function ownPart({ layOver }, result, stored) {
  if (!result || result.part === UNCOUNTED) return undefined;

  const { part, has } = result;

  return Object.values(has).every(Boolean) ? part : layOver?.(stored ?? null, part, has);
}

/**
 * The parts that this phone counts itself, as [key, part] pairs in `own`, because its own work is not in the `stored` ones yet. That lasts
 * from a save until the server's part is the same as the phone's, so a figure neither jumps back nor counts a record twice.
 */
export function useOwnParts(kindName, when, stored) {
  const dispatch = useDispatch();
  const kind = totalsKinds[kindName];
  const items = useSelector((state) => (when ? state.storage.outbox.items : NONE));
  const unsent = useMemo(
    () => items.flatMap(({ entity, record }) => keysChangedBy(kind, entity, record)),
    [kind, items],
  );
  const [selectors, setSelectors] = useState({ when, byKey: new Map() });
  const { byKey } = selectors;
  const results = useSelector((state) => [...byKey.values()].map(({ result }) => result(state)), shallowEqual);
  const queries = useMemo(() => [...byKey.values()].flatMap((one) => one.queries), [byKey]);
  const bucketNames = useSelector((state) => queries.map(({ names }) => names(state)), shallowEqual);
  const own = useMemo(
    () => [...byKey.keys()].map((key, index) => [key, ownPart(kind, results[index], stored.get(key))]),
    [kind, byKey, results, stored],
  );

  const differs = ([key, part], index) =>
    !results[index] || (part !== undefined && !isEqual(part, stored.get(key) ?? null));
  const wanted = when
    ? union(
        own.filter(differs).map(([key]) => key),
        unsent,
      )
    : NONE;

  if (selectors.when !== when || wanted.length !== byKey.size || !wanted.every((key) => byKey.has(key))) {
    const selectorsOf = (key) => (selectors.when === when && byKey.get(key)) || partSelectors(kind, when, key);

    setSelectors({ when, byKey: new Map(wanted.map((key) => [key, selectorsOf(key)])) });
  }

  const [failure, setFailure] = useState(null);

  useEffect(() => {
    const retained = queries.map(({ only }, index) => dispatch(retainBuckets(bucketNames[index], only)));

    for (const { loaded } of retained) loaded.catch((error) => error.code !== 'wiped' && setFailure(error));

    return () => retained.forEach(({ release }) => release());
  }, [dispatch, queries, bucketNames]);

  if (failure) throw failure;

  // A screen that opens with unsent work waits for its count. After that, a save changes the figures without a spinner.
  const [isOpening, setIsOpening] = useState(true);

  if (isOpening && when && unsent.every((key) => byKey.has(key)) && results.every(Boolean)) setIsOpening(false);

  return {
    own: useMemo(() => own.filter(([, part]) => part !== undefined), [own]),
    isCounting: isOpening && unsent.length > 0,
  };
}
