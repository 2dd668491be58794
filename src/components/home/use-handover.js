import max from 'lodash/max.js';
import { useMemo } from 'react';

import { addDays, DAY, dayOf } from '#domain/days.js';
import { handover, lastLeftAt } from '#domain/handover.js';
import { chartSlots } from '#domain/slot-status.js';
import { visitSpan } from '#domain/visit-span.js';
import { useAccount } from '#src/hooks/use-account.js';
import { jointState, useRecords } from '#src/hooks/use-records.js';
import { useDoseRecords } from '#src/medications/use-dose-records.js';

// With the day of margin that doses take, this stays within what every phone keeps.
export const HANDOVER_DAYS = 30;

// The news for a visit that has just begun. On a first visit `leftAt` is null and the news is the last week's.
export function useHandover(visit) {
  const { timezone } = useAccount().agency;
  const { clientId, userId, day } = visit;
  const { start } = visitSpan(visit);
  const earliest = addDays(day, -HANDOVER_DAYS);
  const recent = useRecords('visits', { clientId, userId, from: earliest, to: day });
  const lately = lastLeftAt(visit, recent.records);
  const older = useRecords('visits', recent.loading || lately ? null : { clientId, userId });
  const leftAt = lately ?? lastLeftAt(visit, older.records);
  const since = leftAt ?? start - 7 * DAY;
  const from = max([earliest, addDays(dayOf(since, timezone), -1)]);
  const doses = useDoseRecords({ clientId, from, to: day });
  const incidents = useRecords('incidents', { clientId, from: earliest, to: day });
  const notes = useRecords('notes', { clientId, from, to: day });
  const { loading, ...state } = jointState([recent, older, doses, incidents, notes]);

  const news = useMemo(() => {
    if (loading) return [];

    const slots = chartSlots({ ...doses, from, to: day });

    return handover({ ...doses, slots, incidents: incidents.records, notes: notes.records, since, now: start, userId });
  }, [loading, doses, incidents.records, notes.records, from, day, since, start, userId]);

  return { news, leftAt, loading, cutShort: dayOf(since, timezone) < earliest, ...state };
}
