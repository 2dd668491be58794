import { weakMapMemoize } from '@reduxjs/toolkit';
import uniq from 'lodash/uniq.js';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { totalsDay, totalsKinds } from '#domain/totals/kinds.js';
import { findKeptDay, isShardOf, KEPT_DAYS_ID, UNCOUNTED } from '#domain/totals/stored-totals.js';
import { useAccount } from '#src/hooks/use-account.js';
import { byId } from '#src/hooks/use-record.js';
import { useRecords } from '#src/hooks/use-records.js';
import { useToday } from '#src/hooks/use-today.js';
import { selectCanDownload } from '#src/store/queries.js';
import { isUnknownToServer } from '#src/sync/streams.js';

import { useOwnParts } from './use-own-parts.js';

const entriesIn = (shard) => Object.entries(JSON.parse(shard.parts));

// A recount during a day's first count stores an empty part as null, which stays until its shard is next written.
const partsIn = weakMapMemoize((shard) => entriesIn(shard).filter(([, part]) => part !== null && part !== UNCOUNTED));

// The text is searched first, so that Home's first frame does not wait for every kind's shards to be parsed.
const uncountedIn = weakMapMemoize((shard) =>
  shard.parts.includes(UNCOUNTED) ? entriesIn(shard).flatMap(([key, part]) => (part === UNCOUNTED ? key : [])) : [],
);

// Remembered by shard, so that a change to one kind leaves the other kinds' figures as they are.
const partsInAll = weakMapMemoize((...shards) => new Map(shards.flatMap((shard) => partsIn(shard))));

const storedParts = weakMapMemoize((records, kept, kind) =>
  partsInAll(...(kept ? records.filter((shard) => shard.kind === kind && isShardOf(kept, shard)) : [])),
);

const lastCounted = (records, kind) =>
  byId(records)
    .get(KEPT_DAYS_ID)
    ?.days.filter(({ counted, kinds }) => counted && kinds.includes(kind))
    .at(-1);

/** Whether the server is of a release that keeps no totals. Any that the phone still has then no longer follow the records. */
export const useServerLacksTotals = () =>
  useSelector(({ storage: { progress } }) => Boolean(progress.scope) && isUnknownToServer('totals', progress.scope));

/** The `totals` result, with today as `when` and its entry as `kept` if the server has counted these kinds for it. */
export function useStoredTotals(kinds, skip) {
  const { agency, isSupervisor } = useAccount();
  const { timezone, weekStart } = agency;
  const today = useToday();
  const isWanted = isSupervisor && !skip;
  const serverLacksTotals = useServerLacksTotals();
  const result = useRecords('totals', isWanted && !serverLacksTotals ? {} : null);
  const when = useMemo(
    () => (isWanted ? totalsDay({ timezone, weekStart }, today) : null),
    [isWanted, timezone, weekStart, today],
  );
  const kept = when && findKeptDay(byId(result.records).get(KEPT_DAYS_ID)?.days, when, kinds);

  return { ...result, complete: result.complete && !serverLacksTotals, when, kept: kept?.counted ? kept : null };
}

/** The time of the oldest change that the server has failed to count so far, or null while it keeps up. */
export const useTotalsBehindSince = () => byId(useStoredTotals([]).records).get(KEPT_DAYS_ID)?.behindSince ?? null;

/** The ids of the clients and workers whom today's totals leave out, because the server could not count them. */
export function useUncountedKeys() {
  const { records, kept } = useStoredTotals([]);

  return useMemo(
    () => (kept ? uniq(records.filter((shard) => isShardOf(kept, shard)).flatMap((shard) => uncountedIn(shard))) : []),
    [records, kept],
  );
}

/**
 * Today's totals of one kind, with this phone's own work laid over them, and the state of a `useRecords` result. `parts` is a Map
 * from each client's or worker's id to her part. A caregiver's phone has no totals, and `skip` reads none.
 */
export function useTotals(kind, { skip = false } = {}) {
  const { records, loading: isReading, complete: isDownloaded, when, kept: keptToday } = useStoredTotals([kind], skip);
  const kept = keptToday ?? (totalsKinds[kind].outlivesDay ? lastCounted(records, kind) : null);
  const stored = storedParts(records, kept, kind);
  const { own, isCounting } = useOwnParts(kind, when, stored);
  const loading = isReading || isCounting;
  const complete = !when || (isDownloaded && Boolean(kept));
  const downloading = useSelector(
    (state) => !complete && !state.sync.totalsFailed && selectCanDownload(state, 'totals'),
  );
  const parts = useMemo(() => {
    const laidOver = own.length > 0 ? new Map(stored) : stored;

    for (const [key, part] of own) {
      if (part === null) laidOver.delete(key);
      else laidOver.set(key, part);
    }

    return laidOver;
  }, [stored, own]);

  return useMemo(() => ({ parts, loading, complete, downloading }), [parts, loading, complete, downloading]);
}
