import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { ownWork } from '#domain/standing/standing.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useRecords } from '#src/hooks/use-records.js';

import { ownWorkQueries, selectFirstSyncAt, selectSeenDecisionIds } from './own-work.js';
import { OwnWorkContext } from './use-own-work.js';

// Reads the signed-in person's waiting changes and decisions once, for all the badges on all screens.
export function OwnWorkProvider({ children }) {
  const queries = ownWorkQueries(useAccount().user.id);
  const conflicts = useRecords('conflicts', queries.conflicts).records;
  const decisions = useRecords('decisions', queries.decisions).records;
  const seenIds = useSelector(selectSeenDecisionIds);
  const firstSyncAt = useSelector(selectFirstSyncAt);
  const work = useMemo(
    () => ownWork({ conflicts, decisions, seenIds, firstSyncAt }),
    [conflicts, decisions, seenIds, firstSyncAt],
  );

  return <OwnWorkContext value={work}>{children}</OwnWorkContext>;
}
