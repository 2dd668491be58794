import orderBy from 'lodash/orderBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { useMemo } from 'react';

import { addDays } from '#domain/calendar/days.js';
import { clientIdsOf } from '#domain/shifts/houses.js';
import { LIVE_SHIFT_DAYS } from '#domain/shifts/plan-ends.js';
import { parseShiftId, patternIdOf } from '#domain/shifts/shift-ids.js';
import { shiftsBetween, shiftWithPlans } from '#domain/shifts/shifts.js';
import { useAccount } from '#src/hooks/use-account.js';
import { byId } from '#src/hooks/use-record.js';
import { jointState, useRecords } from '#src/hooks/use-records.js';
import { useToday } from '#src/hooks/use-today.js';

/** The plans that give the shifts of the days from `from` on, as `useRecords` gives them. Without `from` it reads nothing. */
export function useShiftPlans(from) {
  const isRecent = from >= addDays(useToday(), -LIVE_SHIFT_DAYS);
  const stored = useRecords('shiftPlans', from ? { current: isRecent } : null);

  // A house's plan that has passed to another resident leaves an older copy among the ended plans of the first.
  return useMemo(
    () => (isRecent ? stored : { ...stored, records: uniqBy(orderBy(stored.records, 'receivedAt', 'desc'), 'id') }),
    [stored, isRecent],
  );
}

/**
 * The shifts that start on the days `from` to `to`, in time order and with the cancelled ones, as { shifts, loading, complete,
 * downloading }. `workerId` keeps one worker's, and `clientId` one client's and her house's. A null query reads nothing.
 */
export function useShifts(query) {
  const { from, to, workerId, clientId } = query ?? {};
  const { timezone } = useAccount().agency;
  const plans = useShiftPlans(from);
  const locations = useRecords('locations', clientId ? { clientId } : null);
  const clients = useRecords('clients', clientId ? { clientId } : null);
  const shifts = useMemo(() => {
    const hers = { locations: locations.records, clientsById: byId(clients.records) };
    const isHers = (shift) => clientIdsOf(shift, hers).includes(clientId);
    const bearing = plans.records.filter((plan) => !clientId || plan.placeId || plan.clientId === clientId);
    const all = from ? shiftsBetween(bearing, { from, to, workerId }, timezone) : [];

    return clientId ? all.filter(isHers) : all;
  }, [plans.records, locations.records, clients.records, from, to, workerId, clientId, timezone]);

  return { shifts, ...jointState([plans, locations, clients]) };
}

/** One shift by its id, as { shift, terms, plans, allPlans, loading, complete, downloading }; see `shiftWithPlans`. */
export function useShift(shiftId) {
  const { patternId, day } = parseShiftId(shiftId) ?? {};
  const { timezone } = useAccount().agency;
  const { records, ...state } = useShiftPlans(day);
  const found = useMemo(() => {
    const allPlans = records.filter((plan) => patternIdOf(plan) === patternId);

    return { shift: null, allPlans, ...(day && shiftWithPlans(allPlans, day, timezone)) };
  }, [records, patternId, day, timezone]);

  return { ...found, ...state };
}
