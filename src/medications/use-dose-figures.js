import mapValues from 'lodash/mapValues.js';
import { useMemo } from 'react';

import { doseFigures } from '#domain/medications/round.js';
import { statusOf } from '#domain/medications/slot-status.js';
import { useAccount } from '#src/hooks/use-account.js';
import { byId } from '#src/hooks/use-record.js';
import { jointState, useRecords } from '#src/hooks/use-records.js';

import { useAgencyDoseCounts, useCountedDoses } from './use-agency-doses.js';
import { stateOfHers, useDueFollowUps, useDuePatches, useRound } from './use-round.js';

/**
 * Home's `counts` of doses by status, and of due follow-ups as `followUp`, with the state of a `useRecords` result. A caregiver's
 * come from her round. A supervisor's come from the agency's totals, and `userId` narrows them to one worker. `missingIds`
 * are the clients whom they leave out.
 */
export function useDoseCounts(userId) {
  const { isSupervisor } = useAccount();
  const agency = useAgencyDoseCounts({ userId });
  const round = useRound();
  const { slots, entries, isDownloaded, now, today } = round;
  const followUp = useDueFollowUps().length;
  const own = useMemo(
    () => mapValues(doseFigures({ slots: slots.filter(isDownloaded), entries, now, today }), 'length'),
    [slots, entries, isDownloaded, now, today],
  );

  return isSupervisor ? agency : { counts: { ...own, followUp }, ...stateOfHers(round) };
}

/**
 * The `doses` behind one of Home's figures, with `clientsById` to name them. They are the round's slots and as-needed entries
 * and, for a supervisor, the other clients' doses from the totals.
 */
export function useDoseList(status, userId) {
  const { isSupervisor } = useAccount();
  const round = useRound();
  const { entries, isDownloaded, now, today, yesterday } = round;
  // The totals, from which a supervisor's figures come, leave out a rare dose that was missed before yesterday.
  const slots = useMemo(
    () => round.slots.filter((slot) => isDownloaded(slot) && (!isSupervisor || slot.day >= yesterday)),
    [round.slots, isDownloaded, isSupervisor, yesterday],
  );
  const counted = useCountedDoses({ status, userId, besideRound: true });
  const clients = useRecords('clients');
  const { worker } = counted;
  // Until a supervisor's round is whole, the totals stand in for it.
  const usesRound = round.complete || !isSupervisor;
  const doses = useMemo(
    () => [...(usesRound ? doseFigures({ slots, entries, now, today, worker })[status] : []), ...counted.doses],
    [usesRound, slots, entries, now, today, worker, status, counted.doses],
  );

  return {
    doses,
    clientsById: byId(clients.records),
    ...(isSupervisor ? jointState([clients, counted]) : stateOfHers(round)),
  };
}

/** Whether the Meds tab shows its dot: a dose, a patch's removal or a follow-up is due or overdue. */
export function useRoundAttention() {
  const { slots, inScope, chosen, isDownloaded, now, mustUpdate } = useRound();
  const agency = useAgencyDoseCounts({ skip: chosen === 'here' });
  const { due, overdue, followUp } = agency.counts;
  const waits = (slot) => ['due', 'overdue'].includes(statusOf(slot, now)) && inScope(slot) && isDownloaded(slot);
  const others = useDueFollowUps().length + useDuePatches().length;

  return others > 0 || mustUpdate || slots.some(waits) || (agency.complete && due + overdue + followUp > 0);
}
