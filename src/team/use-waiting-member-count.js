import { membershipOf } from '#domain/team/team.js';
import { useTotals } from '#src/totals/use-totals.js';

/** How many people have signed in and wait for a supervisor to approve them. */
export const useWaitingMemberCount = () =>
  [...useTotals('team').parts.values()].filter((user) => membershipOf(user) === 'waiting').length;
