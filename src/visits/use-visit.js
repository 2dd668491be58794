import { useAccount } from '#src/hooks/use-account.js';
import { byId, useRecord } from '#src/hooks/use-record.js';
import { useRecords } from '#src/hooks/use-records.js';

/**
 * One visit, as `useRecord` gives it. A supervisor's phone downloads only its worker's day if `userId` names her or the phone
 * has a copy of the visit, and otherwise the agency's day.
 */
export function useVisit({ id, day, userId, withRemoved }) {
  const lacksWorker = useAccount().isSupervisor && id && !userId;
  const atHand = useRecords(
    'visits',
    lacksWorker ? { from: day, to: day, followed: true, withRemoved: true, withRefused: true } : null,
  );
  const result = useRecord('visits', {
    id: atHand.loading ? null : id,
    day,
    userId: userId ?? byId(atHand.records).get(id)?.userId,
    withRemoved,
  });

  return atHand.loading ? { ...result, id, loading: true } : result;
}
