import { useMemo } from 'react';

import { dayOf } from '#domain/calendar/days.js';
import { awaitsEntry, chartSlots, DOSE_WINDOW } from '#domain/medications/slot-status.js';
import { useAccount } from '#src/hooks/use-account.js';

import { useDoseRecords } from './use-dose-records.js';
import { useRound } from './use-round.js';

/** A client's slots that still await an entry and were due between two instants. Without a client there are none. */
export function useUnrecordedDoses(clientId, since, until) {
  const { timezone } = useAccount().agency;
  const { mustUpdate } = useRound();
  const skip = !clientId || mustUpdate;
  const start = since - DOSE_WINDOW;
  const from = skip ? null : dayOf(start, timezone);
  const to = skip ? null : dayOf(Math.max(since, until), timezone);
  const records = useDoseRecords({ clientId, from, to, skip });
  const unrecorded = useMemo(
    () => (skip || records.loading ? [] : chartSlots({ ...records, from, to }).filter(awaitsEntry)),
    [skip, records, from, to],
  );

  return unrecorded.filter(({ scheduledAt }) => scheduledAt > start && scheduledAt <= until);
}
