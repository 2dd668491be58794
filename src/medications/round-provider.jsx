import union from 'lodash/union.js';
import { useMemo } from 'react';

import { addDays, instantOf } from '#domain/calendar/days.js';
import { openFollowUps } from '#domain/medications/follow-ups.js';
import { plannedReminders } from '#domain/medications/reminders.js';
import { roundSlots } from '#domain/medications/round.js';
import { DOSE_WINDOW } from '#domain/medications/slot-status.js';
import { mustUpdateToChart } from '#domain/orders/order-format.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useFollowedClients } from '#src/hooks/use-followed-clients.js';
import { useNow } from '#src/hooks/use-now.js';
import { byId } from '#src/hooks/use-record.js';
import { useRecords } from '#src/hooks/use-records.js';
import { useToday } from '#src/hooks/use-today.js';

import { chartClients } from './chart-clients.js';
import { useClientsHere } from './use-clients-here.js';
import { useDoseRecords } from './use-dose-records.js';
import { useDoseTime } from './use-dose-time.js';
import { useRoundPatches } from './use-patches.js';
import { useRareSlots } from './use-rare-slots.js';
import { useReminders } from './use-reminders.js';
import { RoundContext } from './use-round.js';
import { useRoundScope } from './use-round-scope.js';

/**
 * Provides the round, which is today's doses for the user's clients. The slots are worked out once for Home, the Meds tab, its
 * dot and the reminders. `slots` and `entries` are of the clients that are hers, and `listedSlots` adds the rest of a large
 * program while the Meds tab lists it. A supervisor's round has only the clients that she works with herself.
 * `isDownloaded` takes any record with a `clientId`, and says whether the phone has all of that client's part.
 */
export function RoundProvider({ children }) {
  const today = useToday();
  const from = addDays(today, -1);
  const days = { from, to: addDays(today, 1) };
  const { agency, isSupervisor } = useAccount();
  const here = useClientsHere();
  const { regularIds } = useFollowedClients();
  const clientIds = isSupervisor ? union([...regularIds], here.clientIds).sort() : undefined;
  const skip = clientIds?.length === 0;
  const records = useDoseRecords({ ...days, clientIds, margin: 0, skip });
  const addenda = useRecords('addenda', skip ? null : { ...days, clientIds });
  const { clients, orders, holds, entries, omissions, timezone } = records;
  const scope = useRoundScope(here, entries);
  const { isHers, listsProgram } = scope;
  const listed = useMemo(() => (listsProgram ? clients : clients.filter(isHers)), [listsProgram, clients, isHers]);
  const patches = useRoundPatches(orders);
  // Tomorrow's slots are worked out only for a clocked-in worker's reminders, or once a dose at midnight can be due.
  const lastHour = instantOf(days.to, '00:00', timezone) - DOSE_WINDOW;
  const to = useNow(() => lastHour) >= lastHour || scope.clockedIn ? days.to : today;
  const midnight = instantOf(today, '00:00', timezone);
  const loading = records.loading || addenda.loading || here.loading;
  const mustUpdate = useMemo(() => mustUpdateToChart(agency, orders), [agency, orders]);

  const charted = useMemo(
    () => (loading ? [] : chartClients(listed, { orders, holds, entries, omissions }, { from, to, timezone })),
    [loading, listed, orders, holds, entries, omissions, from, to, timezone],
  );
  const rare = useRareSlots(orders, { today, to: addDays(from, -1) });
  const clientsById = byId(clients);
  const now = useDoseTime({ slots: charted, entries, orders, holds, patches });
  const followUps = useMemo(
    () => (loading ? [] : openFollowUps(entries, addenda.records, now)),
    [loading, entries, addenda.records, now],
  );

  const plan = useMemo(
    () =>
      scope.clockedIn
        ? plannedReminders(...[charted, followUps, patches].map((list) => list.filter(scope.inScope)))
        : [],
    [scope, charted, followUps, patches],
  );
  const hasReminders = plan.length > 0;

  useReminders(loading ? null : plan, scope);

  const round = useMemo(() => {
    const listedSlots = roundSlots([...rare, ...charted], { ...records, now, today, midnight });
    const missing = new Set(records.missingIds);

    return {
      ...records,
      ...scope,
      entries: records.entries.filter(scope.isHers),
      isDownloaded: ({ clientId }) => !missing.has(clientId),
      loading,
      now,
      today,
      yesterday: from,
      clientsById,
      followUps,
      patches,
      hasReminders,
      mustUpdate,
      listedSlots,
      slots: listedSlots.filter(scope.isHers),
    };
  }, [
    records,
    scope,
    loading,
    now,
    today,
    from,
    midnight,
    clientsById,
    followUps,
    patches,
    hasReminders,
    mustUpdate,
    rare,
    charted,
  ]);

  return <RoundContext value={round}>{children}</RoundContext>;
}
