import { membershipOf } from '#domain/team/team.js';
import { useRecords } from '#src/hooks/use-records.js';

export const useWaitingCount = () =>
  useRecords('users').records.filter((user) => membershipOf(user) === 'waiting').length;
