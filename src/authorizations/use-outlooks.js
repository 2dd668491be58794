import max from 'lodash/max.js';
import min from 'lodash/min.js';
import uniqBy from 'lodash/uniqBy.js';
import { useCallback, useMemo } from 'react';

import { clientOutlooks, unitRecordsByClient } from '#domain/authorizations/client-outlooks.js';
import { addDays, dayOf, MINUTE } from '#domain/calendar/days.js';
import { careGiven } from '#domain/groups/care.js';
import { clientVisits } from '#domain/groups/client-visits.js';
import { entities } from '#domain/records/registry.js';
import { useAccount } from '#src/hooks/use-account.js';
import { every, useNow } from '#src/hooks/use-now.js';
import { useRecordsById } from '#src/hooks/use-record.js';
import { jointState, useRecords } from '#src/hooks/use-records.js';
import { useShiftPlans } from '#src/shifts/use-shifts.js';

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
 * Gives what `clientOutlooks` takes: `recordsOf(clientId)` and the `moment`. `withHousemates` lets it answer for other clients
 * than `clientId`. Where there is no authorization, nothing more is read.
 */
export function useUnitRecords(clientId, { withHousemates = false } = {}) {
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

  const recordsOf = useMemo(
    () =>
      unitRecordsByClient({
        ...{ authorizations: stored.records, plans: plans.records, unsent: care },
        ...{ locations, visits, clientsById, programsById },
      }),
    [stored.records, plans.records, care, locations, visits, clientsById, programsById],
  );

  return {
    recordsOf,
    moment: useMemo(() => ({ now, timezone, weekStart }), [now, timezone, weekStart]),
    authorizations: stored.records,
    scheduleComplete: plans.complete && state.complete,
    ...jointState([stored, plans, state]),
  };
}

/**
 * Takes what `useUnitRecords` does, and gives `lookAhead(clientId, draftPlans)`, which answers as `clientOutlooks` does. Draft
 * plans count as if they were saved.
 */
export function useLookAhead(clientId, options) {
  const { recordsOf, moment, ...state } = useUnitRecords(clientId, options);
  const lookAhead = useCallback(
    (id, draftPlans = []) => {
      const records = recordsOf(id);

      return clientOutlooks({ ...records, plans: [...records.plans, ...draftPlans] }, moment);
    },
    [recordsOf, moment],
  );

  return { lookAhead, ...state };
}

/** A client's `outlooks`, with the state that `useRecords` gives. Without `scheduleComplete`, their figures may be too low. */
export function useOutlooks(clientId) {
  const { lookAhead, ...state } = useLookAhead(clientId);

  return { outlooks: useMemo(() => lookAhead(clientId).outlooks, [lookAhead, clientId]), ...state };
}
