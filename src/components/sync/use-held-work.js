import { useAccount } from '#src/hooks/use-account.js';
import { useRecords } from '#src/hooks/use-records.js';

// This worker's changes that the server has set aside for a supervisor.
export function useHeldWork() {
  const { user } = useAccount();

  return useRecords('conflicts', { current: true, userId: user.id }).records.filter(({ changes }) => changes);
}
