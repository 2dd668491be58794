import min from 'lodash/min.js';
import { useMemo } from 'react';

import { addDays, instantOf } from '#domain/calendar/days.js';
import { openFollowUps } from '#domain/medications/follow-ups.js';
import { plannedReminders } from '#domain/medications/reminders.js';
import { roundChangeTimes, roundSlots } from '#domain/medications/round.js';
import { DOSE_WINDOW } from '#domain/medications/slot-status.js';
import { mustUpdateToChart } from '#domain/orders/order-format.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useNow } from '#src/hooks/use-now.js';
import { byId } from '#src/hooks/use-record.js';
import { useRecords } from '#src/hooks/use-records.js';
import { useToday } from '#src/hooks/use-today.js';

import { chartClients } from './chart-clients.js';
import { useDoseRecords } from './use-dose-records.js';
import { useRoundPatches } from './use-patches.js';
import { useRareSlots } from './use-rare-slots.js';
import { useReminders } from './use-reminders.js';
import { RoundContext } from './use-round.js';
import { useRoundScope } from './use-round-scope.js';

/**
 * Provides the round, which is today's doses for all of the user's clients. An agency has thousands of orders, so the
 * slots are worked out once for Home, the Meds tab, its dot and the reminders.
 */
export function RoundProvider({ children }) {
  const today = useToday();
  const from = addDays(today, -1);
  const days = { from, to: addDays(today, 1) };
  const records = useDoseRecords({ ...days, margin: 0 });
  const addenda = useRecords('addenda', days);
  const scope = useRoundScope();
  const { clients, orders, holds, entries, omissions, timezone } = records;
  const patches = useRoundPatches(orders);
  // Tomorrow's slots are worked out only for a clocked-in worker's reminders, or once a dose at midnight can be due.
  const lastHour = instantOf(days.to, '00:00', timezone) - DOSE_WINDOW;
  const to = useNow(() => lastHour) >= lastHour || scope.clockedIn ? days.to : today;
  const midnight = instantOf(today, '00:00', timezone);
  const loading = records.loading || addenda.loading || scope.loading;

  const { agency } = useAccount();
  const mustUpdate = useMemo(() => mustUpdateToChart(agency, orders), [agency, orders]);

  const charted = useMemo(
    () => (loading ? [] : chartClients(clients, { orders, holds, entries, omissions }, { from, to, timezone })),
    [loading, clients, orders, holds, entries, omissions, from, to, timezone],
  );
  const rare = useRareSlots(orders, today);
  const turns = useMemo(
    () => roundChangeTimes({ slots: charted, entries, orders, holds, patches }),
    [charted, entries, orders, holds, patches],
  );
  const clientsById = byId(clients);
  const now = useNow((at) => min([midnight, ...turns].filter((turn) => turn > at)));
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

  const round = useMemo(
    () => ({
      ...records,
      ...scope,
      loading,
      now,
      today,
      yesterday: from,
      clientsById,
      followUps,
      patches,
      hasReminders,
      mustUpdate,
      slots: roundSlots([...rare, ...charted], { ...records, now, today, midnight }),
    }),
    [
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
    ],
  );

  return <RoundContext value={round}>{children}</RoundContext>;
}
