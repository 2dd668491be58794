import { useSelector } from 'react-redux';

import { addDays, dayOf, MINUTE } from '#domain/calendar/days.js';
import { bowelGap, firstCountedDay, isClientAway } from '#domain/readings/bowel-gap.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useNow } from '#src/hooks/use-now.js';
import { useRecordsById } from '#src/hooks/use-record.js';
import { jointState, useRecords } from '#src/hooks/use-records.js';
import { selectSyncedAt } from '#src/store/sync-status.js';

const STALE_AFTER = 15 * MINUTE;

/**
 * A client's BowelGap once it has reached her set days, with those as `limit`. It is null until then, while she is away and
 * while her readings are not downloaded. `staleSince` is the last sync, if a colleague may have recorded one since.
 */
export function useBowelGap(clientId) {
  const now = useNow();
  const { timezone } = useAccount().agency;
  const syncedAt = useSelector(selectSyncedAt);
  const client = useRecordsById('clients').get(clientId);
  const limit = client?.bowelDays;
  const days = { from: firstCountedDay(now, timezone), to: addDays(dayOf(now, timezone), 1) };
  const readings = useRecords('readings', limit ? { clientId, ...days } : null);
  const holds = useRecords('holds', limit ? { clientId, current: true } : null);
  const { loading, complete } = jointState([readings, holds]);
  const gap = !loading && complete && bowelGap(client, readings.records, { now, timezone });

  if (!gap || now < gap.dueAt || isClientAway(holds.records, now)) return null;

  return { ...gap, limit, staleSince: syncedAt > 0 && now - syncedAt > STALE_AFTER ? syncedAt : null };
}
