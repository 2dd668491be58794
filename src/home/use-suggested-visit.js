import { isOffSchedule } from '#domain/shifts/off-schedule.js';
import { completeChoice } from '#domain/visits/visit-choice.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useNow } from '#src/hooks/use-now.js';
import { useMyWeek } from '#src/shifts/use-my-shifts.js';
import { useLikelyVisit, useRecentVisits, useRoster } from '#src/visits/use-visit-choice.js';

/**
 * The visit that Home's "Clock in" starts, as { choice, client, shift, loading }: the worker's next shift, the one that her habits
 * suggest, or the only visit that a new caregiver could make. A supervisor gets a suggestion only from a shift or her habits.
 */
export function useSuggestedVisit() {
  const { isSupervisor } = useAccount();
  const now = useNow();
  const { shifts } = useMyWeek();
  const visits = useRecentVisits();
  // Most supervisors have neither, and the roster of a large agency is slow to read.
  const roster = useRoster({ skip: isSupervisor && shifts.length === 0 && visits.length === 0 });
  const { likely, ...next } = useLikelyVisit(roster);
  const { choice, missing } = completeChoice(likely ?? {}, roster);

  if (missing || (isSupervisor && !likely)) return next;
  if (!next.shift && isOffSchedule(roster.locations.get(choice.locationId), shifts, now)) return next;

  return { ...next, choice, client: roster.clients.get(choice.clientId) };
}
