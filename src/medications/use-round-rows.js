import { useIsFocused } from '@react-navigation/native';
import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import { useMemo } from 'react';

import { DAY } from '#domain/calendar/days.js';
import { fullName } from '#domain/clients/clients.js';
import { followUpAt } from '#domain/medications/follow-ups.js';
import { removalStatus } from '#domain/medications/patches.js';
import { asNeededOrders } from '#domain/medications/round.js';
import { foldName } from '#domain/typing/fold-text.js';
import { useAccount } from '#src/hooks/use-account.js';
import { byId } from '#src/hooks/use-record.js';
import { jointState, useRecords } from '#src/hooks/use-records.js';

import { clientRows, sectionRows } from './round-rows.js';
import { roundSlotStatus } from './shown-slot-status.js';
import { useCountedDoses } from './use-agency-doses.js';
import { useDoseTime } from './use-dose-time.js';
import { roundStateFor, stateOfHers, useRound } from './use-round.js';

// The round's section for each status that shares one. Any other status has a section of its own name.
const SHARED_SECTIONS = {
  ...{ given: 'done', refused: 'done', omitted: 'done' },
  ...{ byFamily: 'others', byClient: 'others', followUp: 'followUps' },
};

const sectionOf = (status) => SHARED_SECTIONS[status] ?? status;

function scheduledRows(round, { counted, clientsById, isFound }) {
  const { now } = round;
  const isShown = (record) => (round.listsProgram || round.inScope(record)) && isFound(record);
  // An entry settles its slot, also with a status that a later release added.
  const slots = groupBy(round.listedSlots.filter(isShown), (slot) =>
    slot.entry ? 'done' : sectionOf(roundSlotStatus(slot, round)),
  );
  const followUps = round.followUps.filter((entry) => isShown(entry) && followUpAt(entry) <= now);
  const others = groupBy(
    counted.filter((dose) => (dose.scheduledAt || dose.status === 'followUp') && isFound(dose)),
    ({ status }) => sectionOf(status),
  );
  const rowsOf = (name, kind, own = []) => sectionRows(name, kind, [...own, ...(others[name] ?? [])], clientsById);
  const section = (name) => rowsOf(name, 'slot', slots[name]);
  const [laterPatches, duePatches] = partition(
    round.patches.filter((patch) => isShown(patch) && patch.removeAt < now + DAY),
    (patch) => removalStatus(patch, now) === 'pending',
  );

  return [
    // An old patch comes off before a new one goes on.
    ...rowsOf('patches', 'patch', duePatches),
    ...['overdue', 'unknown', 'due'].flatMap(section),
    ...rowsOf('followUps', 'followUp', followUps),
    ...section('pending'),
    ...rowsOf('laterPatches', 'patch', laterPatches),
    ...['held', 'others', 'cancelled', 'done'].flatMap(section),
  ];
}

function nameTest(clients, search) {
  const words = foldName(search);
  const found = words && new Set(clients.filter((one) => foldName(fullName(one)).includes(words)).map(({ id }) => id));

  return ({ clientId }) => !found || found.has(clientId);
}

/**
 * The Meds tab's `rows` for the `view` 'scheduled' or 'asNeeded', with the state of a `useRecords` result. `search` narrows them
 * by the client's name. A supervisor's list of everyone is her own round, and the rest of the agency from the totals.
 */
export function useRoundRows(view, search) {
  const { isSupervisor } = useAccount();
  const round = useRound();
  const listsAgency = isSupervisor && round.chosen === 'everyone';
  const isAsNeeded = view === 'asNeeded';
  const isFocused = useIsFocused();
  const counted = useCountedDoses({ besideRound: true, skip: !listsAgency || isAsNeeded, paused: !isFocused });
  const agencyClients = useRecords('clients', listsAgency ? {} : null);
  const agencyPlan = listsAgency && isAsNeeded ? { current: true } : null;
  const agencyOrders = useRecords('medOrders', agencyPlan);
  const agencyHolds = useRecords('holds', agencyPlan);
  const clients = listsAgency ? agencyClients.records : round.clients;
  const orders = listsAgency ? agencyOrders.records : round.orders;
  const holds = listsAgency ? agencyHolds.records : round.holds;
  const now = useDoseTime(isAsNeeded ? { orders, holds } : {});
  const isFound = useMemo(() => nameTest(clients, search), [clients, search]);
  const rows = useMemo(() => {
    const clientsById = byId(clients);

    if (!isAsNeeded) {
      // Until a supervisor's round is whole, the totals stand in for it.
      const own =
        listsAgency && counted.complete && !round.complete ? { ...round, listedSlots: [], followUps: [] } : round;

      return scheduledRows(own, { counted: counted.doses, clientsById, isFound });
    }

    const isOffered = (order) =>
      (listsAgency || round.listsProgram || round.inScope(order)) &&
      isFound(order) &&
      !clientsById.get(order.clientId)?.archived;

    return clientRows('order', asNeededOrders(orders.filter(isOffered), now, round.timezone), clientsById);
  }, [round, listsAgency, isAsNeeded, counted.doses, counted.complete, clients, orders, now, isFound]);

  function state() {
    if (listsAgency) return jointState([counted, agencyClients, agencyOrders, agencyHolds]);
    if (round.chosen === 'regular') return stateOfHers(round);

    return roundStateFor(round, (record) => round.listsProgram || round.inScope(record));
  }

  return { rows, clientCount: clients.length, asNeeded: { holds, now }, ...state() };
}
