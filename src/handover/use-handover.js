import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { addDays, DAY, dayOf } from '#domain/calendar/days.js';
import { handover, lastLeftAt } from '#domain/handover/handover.js';
import { chartSlots } from '#domain/medications/slot-status.js';
import { visitSpan } from '#domain/visits/visit-span.js';
import { useVisitsOfClient } from '#src/groups/use-visits-of-client.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useConcealed } from '#src/hooks/use-concealed.js';
import { jointState, useRecords } from '#src/hooks/use-records.js';
import { useDoseRecords } from '#src/medications/use-dose-records.js';
import { useDoseTime } from '#src/medications/use-dose-time.js';
import { useRound } from '#src/medications/use-round.js';
import { selectSyncedAt } from '#src/store/sync-status.js';

import { keepShown, selectKnownAt, selectShownBefore } from './shown-news.js';

/**
 * How far back the hand-over looks. With the extra day that `useDoseRecords` reads, it stays within the days that every
 * phone keeps.
 */
export const HANDOVER_DAYS = 30;

function useLastLeftAt(visit, from) {
  const { clientId, userId, day } = visit;
  const recent = useVisitsOfClient({ clientId, from, to: day }, { onlyOwn: true });
  const lately = lastLeftAt(visit, recent.records);
  const older = useRecords('visits', recent.loading || lately ? null : { clientId, userId });

  return { leftAt: lately ?? lastLeftAt(visit, older.records), ...jointState([recent, older]) };
}

// The whole period is read even if the worker's last visit was yesterday, because an old record may have just arrived
// or changed.
function useClientRecords(period) {
  const doses = useDoseRecords(period);
  const goals = useRecords('goals', { clientId: period.clientId });
  const addenda = useRecords('addenda', period);
  const incidents = useRecords('incidents', period);
  const readings = useRecords('readings', period);
  const supplies = useRecords('supplyEntries', period);
  const seriousEvents = useRecords('seriousEvents', period);
  const taskResults = useRecords('taskResults', period);
  const notes = useRecords('notes', period);
  const waiverNotes = useRecords('waiverNotes', period);
  const { from, to } = period;
  const { mustUpdate } = useRound();
  const slots = useMemo(() => {
    const charted = doses.loading ? [] : chartSlots({ ...doses, from, to });

    // An app that cannot read the orders knows what was recorded, but not what was missed.
    return mustUpdate ? charted.filter(({ entry, omission }) => entry || omission) : charted;
  }, [doses, from, to, mustUpdate]);

  return useMemo(
    () => ({
      ...doses,
      slots,
      goals: goals.records,
      addenda: addenda.records,
      incidents: incidents.records,
      readings: readings.records,
      supplyEntries: supplies.records,
      seriousEvents: seriousEvents.records,
      taskResults: taskResults.records,
      notes: notes.records,
      waiverNotes: waiverNotes.records,
      ...jointState([
        doses,
        goals,
        addenda,
        incidents,
        readings,
        supplies,
        seriousEvents,
        taskResults,
        notes,
        waiverNotes,
      ]),
    }),
    [doses, slots, goals, addenda, incidents, readings, supplies, seriousEvents, taskResults, notes, waiverNotes],
  );
}

/**
 * The hand-over news for a visit, which counts as shown while its screen is in front. `leftAt` is when the worker last
 * left this client, or null on a first visit.
 */
export function useHandover(visit, { countsAsShown = true } = {}) {
  const dispatch = useDispatch();
  const { timezone } = useAccount().agency;
  const { today, yesterday, isDownloaded } = useRound();
  const hasRoundDays = isDownloaded(visit);
  const { id, clientId, userId } = visit;
  const startAt = visitSpan(visit).start;
  const from = addDays(today, -HANDOVER_DAYS);
  const { leftAt, ...visits } = useLastLeftAt(visit, from);
  const records = useClientRecords({ clientId, from, to: today });
  const now = useDoseTime({ orders: records.orders, holds: records.holds });
  const { loading, complete, downloading } = jointState([visits, records]);
  const shownBefore = useSelector((state) => selectShownBefore(state, visit));
  const syncedAt = useSelector(selectSyncedAt);
  const concealed = useConcealed();
  const isShown = useIsFocused() && countsAsShown && !concealed && !loading;
  const since = Math.min(leftAt ?? startAt - 7 * DAY, shownBefore?.knownAt ?? Infinity);
  // While records are still to download, the card may lack some news, so the next visit's card starts from the same
  // time.
  const knownAt = useSelector((state) => (complete ? selectKnownAt(state) : since));

  // A slot is left out until its day's doses are downloaded, or it would look like a missed dose. At a client whose history the
  // phone lacks, the round's days are still there.
  const slots = useMemo(
    () => (complete ? records.slots : records.slots.filter(({ day }) => hasRoundDays && day >= yesterday)),
    [complete, records.slots, hasRoundDays, yesterday],
  );
  const all = useMemo(
    () => (loading ? [] : handover({ ...records, slots }, { since, startAt, syncedAt, now, userId, timezone })),
    [loading, records, slots, since, startAt, syncedAt, now, userId, timezone],
  );

  useEffect(() => {
    if (isShown) dispatch(keepShown({ id, clientId }, { knownAt, keys: all.map(({ key }) => key) }));
  }, [dispatch, isShown, id, clientId, knownAt, all]);

  return {
    news: all.filter(({ key }) => !shownBefore?.keys.includes(key)),
    cutShort: dayOf(since, timezone) < from,
    ...{ leftAt, syncedAt, loading, complete, downloading },
  };
}
