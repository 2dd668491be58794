import { useState } from 'react';

import { addDays } from '#domain/calendar/days.js';

import { useRecords } from './use-records.js';
import { useToday } from './use-today.js';

const KEPT_DAYS = 35;

/**
 * The records of the days that every phone keeps, for one client or for all. Each `showEarlier` triples the period, and
 * the records on screen stay there while the rest load.
 */
export function useGrowingHistory(entity, clientId) {
  const today = useToday();
  const [days, setDays] = useState(KEPT_DAYS);
  const reach = (count) => ({ clientId, from: addDays(today, 1 - count), to: addDays(today, 1) });
  const shown = useRecords(entity, days > KEPT_DAYS ? reach(days / 3) : null);
  const wanted = useRecords(entity, reach(days));

  return {
    result: wanted.loading && days > KEPT_DAYS ? shown : wanted,
    from: reach(days).from,
    showEarlier: days < 10_000 ? () => setDays(days * 3) : undefined,
  };
}
