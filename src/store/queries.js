import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import map from 'lodash/map.js';
import uniq from 'lodash/uniq.js';
import { shallowEqual } from 'react-redux';

import { extractName } from '#src/storage/bucket-cache.js';
import { bucketsFor } from '#src/storage/bucket-names.js';
import { gapsOf } from '#src/sync/coverage.js';
import { isNewNeed } from '#src/sync/following.js';
import { namedClientsOf } from '#src/sync/parties.js';
import { isUnknownToServer } from '#src/sync/streams.js';

import { itemsFor, matcherFor, visibleRecords } from './overlay.js';

const NONE = Object.freeze([]);
const NO_MARKS = {};

// A query's selectors serve one component and one store, so they remember only their last answer. The default would add every
// state to a tree of WeakMaps, for each of the hundred queries that are open.
const createSelector = createSelectorCreator({ memoize: lruMemoize, argsMemoize: lruMemoize });

// A selector that gives the same list for as long as its members are the same, so that a change to other buckets or items
// renders nothing again.
const createListSelector = (inputs, compute) =>
  createSelector(inputs, compute, { memoizeOptions: { resultEqualityCheck: shallowEqual } });

const selectUserId = (state) => state.storage.account.user.id;

/**
 * The selectors for one query: the `names` of its buckets, its `records` (null until those buckets are in memory), and whether
 * the answer is `complete`, with every day downloaded. `only` is the share of the buckets that one client's or worker's query needs.
 */
export function querySelectors(entity, query) {
  const key = JSON.stringify(query);
  const names = createListSelector([selectUserId, (state) => state.storage.catalog], (userId, catalog) =>
    bucketsFor(entity, query, userId, catalog),
  );
  const buckets = createListSelector([names, (state) => state.storage.buckets], (wanted, loaded) => {
    const found = wanted?.map((name) => loaded[name] ?? loaded[extractName(name, key)]);

    return found?.every(Boolean) ? found : null;
  });
  const items = createListSelector([(state) => state.storage.outbox.items], (all) => itemsFor(entity, query, all));
  const marks = (state) => (items(state).length > 0 ? state.storage.outbox.marks : NO_MARKS);
  const covered = createSelector(
    [(state) => state.storage.progress.scope, (state) => state.storage.progress.coverage, selectUserId],
    (scope, coverage, userId) => Boolean(scope) && gapsOf({ scope, coverage }, userId, entity, query).length === 0,
  );

  return {
    names,
    only: query.clientId || query.clientIds || query.userId ? { key, matches: matcherFor(entity, query) } : null,
    records: createSelector(
      [buckets, items, marks],
      (loaded, ...unsent) => loaded && visibleRecords(entity, query, loaded, ...unsent),
    ),
    complete: (state) => !state.sync.behind[entity] && covered(state),
  };
}

// The same as a query's `complete`, for a query that is asked only once.
export const selectIsComplete = (state, entity, query) => querySelectors(entity, query).complete(state);

// The selector of the clients for whom the phone lacks some of what these [entity, query] pairs ask for.
export function missingClientsSelector(queries) {
  if (queries.length === 0) return () => NONE;

  return createListSelector(
    [
      (state) => state.storage.progress.scope,
      (state) => state.storage.progress.coverage,
      (state) => state.sync.behind,
      (state) => state.storage.account.user,
    ],
    (scope, coverage, behind, user) =>
      uniq(
        queries.flatMap(([entity, query]) =>
          scope
            ? map(gapsOf({ scope, coverage: behind[entity] ? {} : coverage }, user.id, entity, query), 'party')
            : (namedClientsOf(query) ?? user.clientIds),
        ),
      ),
  );
}

// Whether what the phone lacks of an entity is on its way.
export function selectCanDownload({ storage, sync }, entity) {
  const { scope } = storage.progress;

  return sync.online && !sync.download.error && !sync.pull.error && !(scope && isUnknownToServer(entity, scope));
}

// Reads buckets into the store and keeps them there until `release` is called. If `names` is null, it reads the
// catalog instead, from which the query's names can then be selected.
export const retainBuckets =
  (names, only) =>
  (dispatch, getState, { records }) => ({
    release: records.retain(names ?? NONE, only),
    loaded: names ? records.load(names) : records.catalog(),
  });

// Tells sync that a screen shows this query, so that it downloads what is missing. Gives the function to call when it closes.
export const openQuery =
  (entity, query, complete) =>
  (dispatch, getState, { engine }) => {
    const state = getState();
    const close = engine.openQuery(entity, query);

    if (!complete || isNewNeed(state.storage.progress, selectUserId(state), [entity, query])) engine.downloadSoon();

    return close;
  };

// What a screen would show for this query, for code that needs it once.
export const readRecords =
  (entity, query = {}) =>
  async (dispatch, getState, { records }) => {
    // Taken before the buckets, since an item leaves the outbox only after its record has reached one.
    const { items, marks } = getState().storage.outbox;
    const namesBy = (catalog) => bucketsFor(entity, query, selectUserId(getState()), catalog);
    const buckets = await records.load(namesBy(null) ?? namesBy(await records.catalog()));

    return visibleRecords(entity, query, map(buckets, 'records'), itemsFor(entity, query, items), marks);
  };
