import { standingOf } from '#domain/team.js';
import { useRecords } from '#src/hooks/use-records.js';

export const useWaitingCount = () =>
  useRecords('users').records.filter((user) => standingOf(user) === 'waiting').length;
