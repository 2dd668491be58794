import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays } from '#domain/calendar/days.js';
import { visitsLeftBehind } from '#domain/shifts/visits-left-behind.js';
import { visitSpan } from '#domain/visits/visit-span.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useRecordsById } from '#src/hooks/use-record.js';
import { jointState, useRecords } from '#src/hooks/use-records.js';
import { useServices } from '#src/hooks/use-services.js';
import { useToday } from '#src/hooks/use-today.js';

import { useShiftPlans } from './use-shifts.js';

/** `warningsFor(changes)` gives a sentence for each of their `visitsLeftBehind`. It comes with the `plans` and the records' state. */
export function useClockInWarnings() {
  const { t } = useTranslation();
  const format = useFormat();
  const { timezone } = useAccount().agency;
  const { clock } = useServices();
  const today = useToday();
  const from = addDays(today, -1);
  const plans = useShiftPlans(from);
  const visits = useRecords('visits', { from, to: today });
  const locations = useRecordsById('locations');

  const warningsFor = useCallback(
    (changes) =>
      visitsLeftBehind(
        changes,
        { plans: plans.records, visits: visits.records, locations },
        { now: clock.now(), timezone },
      ).map((visit) => t('shifts:clockedIn', { worker: visit.authorName, time: format.time(visitSpan(visit).start) })),
    [plans.records, visits.records, locations, clock, timezone, t, format],
  );

  return { warningsFor, plans: plans.records, ...jointState([plans, visits]) };
}
