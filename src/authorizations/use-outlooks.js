import max from 'lodash/max.js';
import min from 'lodash/min.js';
import orderBy from 'lodash/orderBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { useCallback, useMemo } from 'react';

import { serviceFor, takeOverOf } from '#domain/authorizations/authorizations.js';
import { billingLines } from '#domain/authorizations/billing-lines.js';
import { outlookOf } from '#domain/authorizations/outlook.js';
import { scheduledCare } from '#domain/authorizations/scheduled-care.js';
import { unitRuleOf } from '#domain/authorizations/units.js';
import { addDays, dayOf, MINUTE } from '#domain/calendar/days.js';
import { careGiven } from '#domain/groups/care.js';
import { clientVisits } from '#domain/groups/client-visits.js';
import { entities } from '#domain/records/registry.js';
import { WEEKS_CHECKED } from '#domain/shifts/plan-preview.js';
import { useAccount } from '#src/hooks/use-account.js';
import { every, useNow } from '#src/hooks/use-now.js';
import { useRecordsById } from '#src/hooks/use-record.js';
import { jointState, useRecords } from '#src/hooks/use-records.js';
import { useShiftPlans } from '#src/shifts/use-shifts.js';

// An authorization without a real end, such as one until 2099, has its schedule counted this far ahead.
const MOST_DAYS_AHEAD = 731;

/** In place of a client's id, for a supervisor's look at them all. */
export const EVERY_CLIENT = Symbol('every client');

// The server counts a visit once it has its end.
const isUncounted = ({ sync, outReceivedAt, correctedOutAt }) =>
  sync === 'pending' && outReceivedAt == null && correctedOutAt == null;

// What this phone knows beyond the server's totals: its own unsent `care`, and the client's `visits` since yesterday.
function useLatestVisits(clientId, today) {
  const { user, agency } = useAccount();
  const to = addDays(today, 1);
  const own = useRecords(
    'visits',
    clientId && { userId: user.id, from: addDays(today, 1 - entities.visits.keepDays), to },
  ).records;
  const lately = { from: addDays(today, -1), to };
  // Summaries come client by client, so a look at every client takes the agency's visits of these days.
  const isForAll = clientId === EVERY_CLIENT;
  const summaries = useRecords('visitSummaries', clientId && !isForAll ? { clientId, ...lately } : null).records;
  const allVisits = useRecords('visits', isForAll ? lately : null);
  const allAttendances = useRecords('attendances', isForAll ? lately : null);
  const unsent = useMemo(() => own.filter(isUncounted), [own]);
  const days = unsent.map(({ day }) => day);
  const attendances = useRecords(
    'attendances',
    days.length > 0 ? { from: min(days), to: max(days), followed: true } : null,
  ).records;

  return useMemo(
    () => ({
      care: careGiven({ visits: unsent, attendances }, agency),
      // A visit whose clock-out is unsent is still open in its summary.
      visits: uniqBy(
        [
          ...clientVisits(unsent, attendances),
          ...summaries,
          ...clientVisits(allVisits.records, allAttendances.records),
        ],
        (one) => `${one.visitId ?? one.id} ${one.clientId}`,
      ),
      state: jointState([allVisits, allAttendances]),
    }),
    [unsent, summaries, allVisits, allAttendances, attendances, agency],
  );
}

/**
 * Gives `lookAhead(clientId, draftPlans)`, which has each of that client's authorizations as an Outlook, latest first, and the
 * billing lines of her `scheduled` shifts. Draft plans count as if they were saved. `withHousemates` lets it answer for other
 * clients than `clientId`. Where there is no authorization, nothing more is read.
 */
export function useLookAhead(clientId, { withHousemates = false } = {}) {
  const { timezone, weekStart } = useAccount().agency;
  const now = useNow(every(15 * MINUTE));
  const today = dayOf(now, timezone);
  const query = withHousemates || clientId === EVERY_CLIENT ? { current: true } : { clientId };
  const stored = useRecords('authorizations', clientId ? query : null);
  const hasAny = stored.records.length > 0;
  const plans = useShiftPlans(hasAny ? today : null);
  const { care, visits, state } = useLatestVisits(hasAny ? clientId : null, today);
  const locations = useRecords('locations', hasAny ? {} : null).records;
  const clientsById = useRecordsById('clients');
  const programsById = useRecordsById('programs');

  const lookAhead = useCallback(
    (id, draftPlans = []) => {
      const authorizations = orderBy(
        stored.records.filter((one) => one.clientId === id),
        ['lastDay', 'serviceCode'],
        ['desc', 'asc'],
      );

      if (authorizations.length === 0) return { outlooks: [], scheduled: [] };

      const to = min([
        max([addDays(today, WEEKS_CHECKED * 7), authorizations[0].lastDay]),
        addDays(today, MOST_DAYS_AHEAD),
      ]);
      const linesOf = (some) => billingLines(some, { programs: Object.fromEntries(programsById), authorizations });
      const known = { plans: [...plans.records, ...draftPlans], locations, clientsById, visits };
      const lines = {
        unsent: linesOf(care),
        scheduled: linesOf(scheduledCare({ clientId: id, to }, known, { now, timezone })),
      };
      const programs = (clientsById.get(id)?.programIds ?? []).flatMap(
        (programId) => programsById.get(programId) ?? [],
      );
      const outlooks = authorizations.map((one) => {
        const { program, code } = serviceFor(one, programs);
        const takeOver = takeOverOf(one, authorizations, { code, rule: unitRuleOf(program, code, now), today });

        return outlookOf(one, lines, { today, weekStart, takeOver });
      });

      return { scheduled: lines.scheduled, outlooks };
    },
    [
      stored.records,
      plans.records,
      care,
      visits,
      locations,
      clientsById,
      programsById,
      now,
      today,
      timezone,
      weekStart,
    ],
  );

  return {
    lookAhead,
    authorizations: stored.records,
    scheduleComplete: plans.complete && state.complete,
    ...jointState([stored, plans, state]),
  };
}

/** A client's `outlooks`, with the state that `useRecords` gives. Without `scheduleComplete`, their figures may be too low. */
export function useOutlooks(clientId) {
  const { lookAhead, ...state } = useLookAhead(clientId);

  return { outlooks: useMemo(() => lookAhead(clientId).outlooks, [lookAhead, clientId]), ...state };
}
