import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import map from 'lodash/map.js';

import { entities } from '#domain/records/registry.js';
import { extractName } from '#src/storage/bucket-cache.js';
import { bucketsFor } from '#src/storage/bucket-names.js';
import { gapsOf } from '#src/sync/coverage.js';

import { itemsFor, matcherFor, visibleRecords } from './overlay.js';

const NONE = Object.freeze([]);
const NO_MARKS = {};

const sameStorage = (one, other) => one.local === other.local;

// A screen makes dozens of these as it opens, and createSelector is slow to set up. Each is asked again after every action,
// and only a change in storage can alter its answer.
function derived(inputs, compute, options) {
  const remembered = lruMemoize(compute, options);

  return lruMemoize((state) => remembered(...inputs.map((input) => input(state))), sameStorage);
}

export const sameList = (one, other) =>
  one === other || (one?.length === other?.length && one.every((value, i) => value === other[i]));

// Gives back the same list while its members are the same, so that a change elsewhere redraws nothing here.
const stableList = (inputs, compute) => derived(inputs, compute, { resultEqualityCheck: sameList });

const selectUserId = (state) => state.local.account.user.id;

const answerFor = weakMapMemoize(() => ({}));

// All who ask the same get the same list, which is made once and goes when its buckets do.
function sharedRecords(entity, query, buckets, items, marks) {
  const answer = answerFor(...buckets, ...items, marks, entity + JSON.stringify(query));

  return (answer.records ??= visibleRecords(entity, query, buckets, items, marks));
}

// The selectors behind one query: its bucket names, its records (null until they are read), and whether they are all there.
// `only` is the part of those buckets that a query for one client or worker needs.
export function querySelectors(entity, query) {
  const key = JSON.stringify(query);
  const names = stableList([selectUserId, (state) => state.local.catalog], (userId, catalog) =>
    bucketsFor(entity, query, userId, catalog),
  );
  const buckets = stableList([names, (state) => state.local.buckets], (wanted, loaded) => {
    const found = wanted?.map((name) => loaded[name] ?? loaded[extractName(name, key)]);

    return found?.every(Boolean) ? found : null;
  });
  const items = stableList([(state) => state.local.outbox.items], (all) => itemsFor(entity, query, all));
  const marks = (state) => (items(state).length > 0 ? state.local.outbox.marks : NO_MARKS);
  const covered = derived(
    [(state) => state.local.progress.scope, (state) => state.local.progress.coverage, selectUserId],
    (scope, coverage, userId) => Boolean(scope) && gapsOf({ scope, coverage }, userId, entity, query).length === 0,
  );

  return {
    names,
    only: query.clientId || query.userId ? { key, matches: matcherFor(entity, query) } : null,
    records: derived(
      [buckets, items, marks],
      (loaded, ...unsent) => loaded && sharedRecords(entity, query, loaded, ...unsent),
    ),
    complete: (state) => !state.sync.behind[entity] && covered(state),
  };
}

// Reads buckets into the store and keeps them there until `release` is called. Null names need the catalog first.
export const holdBuckets =
  (names, only) =>
  (dispatch, getState, { records }) => ({
    release: records.retain(names ?? NONE, only),
    loaded: names ? records.load(names) : records.catalog(),
  });

// Has sync fetch what this query lacks, for as long as a screen shows it.
export const askFor =
  (entity, query, complete) =>
  (dispatch, getState, { engine }) => {
    const { scope } = getState().local.progress;
    const opensClient = entities[entity].period && query.clientId && !scope?.clientIds.includes(query.clientId);
    const forget = engine.ask(entity, query);

    if (!complete || opensClient) engine.downloadSoon();

    return forget;
  };

// What a screen would show for this query, for code that needs it once.
export const readRecords =
  (entity, query = {}) =>
  async (dispatch, getState, { records }) => {
    // Taken before the buckets, since an item leaves the outbox only after its record has reached one.
    const { items, marks } = getState().local.outbox;
    const namesBy = (catalog) => bucketsFor(entity, query, selectUserId(getState()), catalog);
    const buckets = await records.load(namesBy(null) ?? namesBy(await records.catalog()));

    return visibleRecords(entity, query, map(buckets, 'records'), itemsFor(entity, query, items), marks);
  };
