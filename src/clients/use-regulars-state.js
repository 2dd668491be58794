import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { addDays } from '#domain/calendar/days.js';
import { entities } from '#domain/records/registry.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useRecords } from '#src/hooks/use-records.js';
import { useToday } from '#src/hooks/use-today.js';
import { selectCanDownload } from '#src/store/queries.js';

import { servesMany, useRegularClientIds } from './use-regular-client-ids.js';

const selectIsDownloading = (state) => state.sync.downloaded !== null && selectCanDownload(state, 'visits');

/**
 * Whether the phone knows a caregiver's regular clients, as the state of a `useRecords` result. They are worked out from her
 * visits, so on a new phone a figure for them would be zero until those have arrived.
 */
export function useRegularsState() {
  const { user } = useAccount();
  const today = useToday();
  const from = addDays(today, 1 - entities.visits.keepDays);
  const visits = useRecords('visits', servesMany(user) ? { userId: user.id, from, to: today } : null);
  const hasNone = useRegularClientIds()?.length === 0;
  // Sync works them out only after the downloads that run beside that of her visits.
  const downloading = useSelector((state) => visits.downloading || (hasNone && selectIsDownloading(state)));
  const complete = !downloading && (visits.complete || !hasNone);

  return useMemo(() => ({ loading: false, complete, downloading }), [complete, downloading]);
}
