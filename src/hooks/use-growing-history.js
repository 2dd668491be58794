import { useState } from 'react';

import { addDays } from '#domain/calendar/days.js';

import { useRecords } from './use-records.js';
import { useToday } from './use-today.js';

const KEPT_DAYS = 35;

// A client's records over the days that every phone keeps. `showEarlier` reaches back three times as far, and what is
// already on screen stays there while the rest is read.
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
