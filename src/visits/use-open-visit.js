import maxBy from 'lodash/maxBy.js';

import { useAccount } from '#src/hooks/use-account.js';
import { useRecords } from '#src/hooks/use-records.js';

/** The visit that the user is clocked in to. Two offline phones can each open a visit, and the newer is then given. */
export function useOpenVisit() {
  const { records, loading, downloading } = useRecords('visits', { current: true, userId: useAccount().user.id });

  return { visit: maxBy(records, 'inAt') ?? null, loading, downloading };
}
