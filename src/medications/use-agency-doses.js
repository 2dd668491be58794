import map from 'lodash/map.js';
import min from 'lodash/min.js';
import { useMemo, useState } from 'react';

import { instantOf } from '#domain/calendar/days.js';
import { countDoses, doseChangeTimes, listDoses } from '#domain/medications/dose-totals.js';
import { sharesProgram } from '#domain/records/assignment.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useNow } from '#src/hooks/use-now.js';
import { useRecord } from '#src/hooks/use-record.js';
import { jointState, useRecords } from '#src/hooks/use-records.js';
import { useToday } from '#src/hooks/use-today.js';
import { useTotals } from '#src/totals/use-totals.js';

import { useRound } from './use-round.js';

// The `worker` as { id, clientIds }, if there is a `userId`. The list on a supervisor's copy of a member can be out of date.
function useWorkerWithClients(userId) {
  const member = useRecord('users', { id: userId });
  const clients = useRecords('clients', userId ? {} : null);
  const worker = useMemo(() => {
    const served = member.record ? clients.records.filter((client) => sharesProgram(member.record, client)) : [];

    return userId ? { id: userId, clientIds: map(served, 'id') } : undefined;
  }, [userId, member.record, clients.records]);

  return { worker, ...jointState([member, clients]) };
}

// The parts of the dose totals, the `view` in which to read them at this moment, and their `state`.
function useDoseTotals({ userId, skip }) {
  const { timezone } = useAccount().agency;
  const totals = useTotals('doses', { skip });
  const { worker, ...workerState } = useWorkerWithClients(userId);
  const midnight = instantOf(useToday(), '00:00', timezone);
  const { parts } = totals;
  const turns = useMemo(() => doseChangeTimes(parts, midnight), [parts, midnight]);
  const now = Math.max(
    midnight,
    useNow((at) => min(turns.filter((turn) => turn > at))),
  );
  const view = useMemo(() => ({ now, midnight, worker }), [now, midnight, worker]);

  return { parts, view, state: jointState([totals, workerState]) };
}

/**
 * For a supervisor, how many of the agency's doses have each status, as `counts`. With `userId` they are one worker's entries and
 * her clients' unrecorded doses. It has the state of a `useRecords` result.
 */
export function useAgencyDoseCounts({ userId, skip } = {}) {
  const { parts, view, state } = useDoseTotals({ userId, skip });

  return { counts: useMemo(() => countDoses(parts, view), [parts, view]), ...state };
}

/**
 * For a supervisor, the totals' `doses`, or only those of one `status`. `besideRound` leaves out the clients whose doses her own
 * round has in full. While `paused`, the list stays as it is, so that a tab that is out of sight does no work for each dose in the
 * agency. `worker` has the `id` and the `clientIds` of the user that `userId` names.
 */
export function useCountedDoses({ status, userId, besideRound, skip, paused }) {
  const { parts: latest, view, state } = useDoseTotals({ userId, skip });
  const [parts, setParts] = useState(latest);
  const { slots, entries, complete } = useRound();
  const onRound = useMemo(
    () => new Set(besideRound && complete ? [...slots, ...entries].map(({ clientId }) => clientId) : []),
    [besideRound, complete, slots, entries],
  );
  const doses = useMemo(
    () => listDoses(parts, view, (own, clientId) => (!status || own === status) && !onRound.has(clientId)),
    [parts, onRound, view, status],
  );

  if (parts !== latest && !paused) setParts(latest);

  return { doses, worker: view.worker, ...state };
}
