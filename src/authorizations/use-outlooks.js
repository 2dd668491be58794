import max from 'lodash/max.js';
import min from 'lodash/min.js';
import orderBy from 'lodash/orderBy.js';
import { useMemo } from 'react';

import { billingLines } from '#domain/authorizations/billing-lines.js';
import { outlookOf } from '#domain/authorizations/outlook.js';
import { scheduledCare } from '#domain/authorizations/scheduled-care.js';
import { addDays, dayOf, MINUTE } from '#domain/calendar/days.js';
import { careGiven } from '#domain/groups/care.js';
import { entities } from '#domain/records/registry.js';
import { useAccount } from '#src/hooks/use-account.js';
import { every, useNow } from '#src/hooks/use-now.js';
import { useRecordsById } from '#src/hooks/use-record.js';
import { jointState, useRecords } from '#src/hooks/use-records.js';
import { useShiftPlans } from '#src/shifts/use-shifts.js';

// The schedule is counted at least this far ahead, to notice shifts after an authorization's end, and no further than that.
const LEAST_DAYS_AHEAD = 28;
const MOST_DAYS_AHEAD = 731;

const NO_PLANS = [];

// The server counts a visit once it has its end.
const isUncounted = ({ sync, outReceivedAt, correctedOutAt }) =>
  sync === 'pending' && outReceivedAt == null && correctedOutAt == null;

/**
 * Each of a client's authorizations as an Outlook, latest first, with the billing lines of her `scheduled` shifts and the state
 * that `useRecords` gives. `draftPlans` count as if they were saved. For a client without one, it reads nothing more.
 */
export function useOutlooks(clientId, draftPlans = NO_PLANS) {
  const { user, agency } = useAccount();
  const { timezone, weekStart } = agency;
  const now = useNow(every(15 * MINUTE));
  const today = dayOf(now, timezone);
  const stored = useRecords('authorizations', clientId ? { clientId } : null);
  const authorizations = stored.records;
  const hasAny = authorizations.length > 0;
  const ifAny = (query) => (hasAny ? query : null);
  const kept = { from: addDays(today, 1 - entities.visits.keepDays), to: addDays(today, 1) };
  const plans = useShiftPlans(ifAny(today));
  const summaries = useRecords('visitSummaries', ifAny({ clientId, from: addDays(today, -1), to: today }));
  const { records: ownVisits } = useRecords('visits', ifAny({ userId: user.id, ...kept }));
  const unsentDays = ownVisits.filter(isUncounted).map(({ day }) => day);
  const { records: attendances } = useRecords(
    'attendances',
    unsentDays.length > 0 ? { from: min(unsentDays), to: max(unsentDays) } : null,
  );
  const { records: locations } = useRecords('locations', ifAny({}));
  const clientsById = useRecordsById('clients');
  const programsById = useRecordsById('programs');

  const counted = useMemo(() => {
    if (authorizations.length === 0) return { outlooks: [], scheduled: [] };

    const lastDays = [addDays(today, LEAST_DAYS_AHEAD), ...authorizations.map(({ lastDay }) => lastDay)];
    const to = min([max(lastDays), addDays(today, MOST_DAYS_AHEAD)]);
    const linesOf = (care) => billingLines(care, { programs: Object.fromEntries(programsById), authorizations });
    const unsentVisits = ownVisits.filter(isUncounted);
    // A visit whose clock-out is unsent is still open in its summary.
    const visits = [
      ...summaries.records.filter(({ id }) => !unsentVisits.some((visit) => visit.id === id)),
      ...unsentVisits,
    ];
    const planned = { plans: [...plans.records, ...draftPlans], locations, clientsById, visits };
    const lines = {
      unsent: linesOf(careGiven({ visits: unsentVisits, attendances }, { timezone })),
      scheduled: linesOf(scheduledCare({ clientId, to }, planned, { now, timezone })),
    };
    const latestFirst = orderBy(authorizations, ['lastDay', 'serviceCode'], ['desc', 'asc']);

    return {
      scheduled: lines.scheduled,
      outlooks: latestFirst.map((one) => outlookOf(one, lines, { today, weekStart })),
    };
  }, [
    attendances,
    authorizations,
    clientId,
    clientsById,
    draftPlans,
    locations,
    now,
    ownVisits,
    plans.records,
    programsById,
    summaries.records,
    timezone,
    today,
    weekStart,
  ]);

  return { ...counted, ...jointState([stored, plans]) };
}
