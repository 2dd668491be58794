import { membershipOf } from '#domain/team/team.js';
import { useRecords } from '#src/hooks/use-records.js';

/** How many people have signed in and wait for a supervisor to approve them. */
export const useWaitingMemberCount = () =>
  useRecords('users').records.filter((user) => membershipOf(user) === 'waiting').length;
