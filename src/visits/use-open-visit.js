import maxBy from 'lodash/maxBy.js';

import { useAccount } from '#src/hooks/use-account.js';
import { useRecords } from '#src/hooks/use-records.js';

// The visit that the user is on. Two phones that were both offline can leave two open; the newer one comes first.
export function useOpenVisit() {
  const { records, loading } = useRecords('visits', { current: true, userId: useAccount().user.id });

  return { visit: maxBy(records, 'inAt') ?? null, loading };
}
