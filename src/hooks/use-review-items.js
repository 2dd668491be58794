import { useMemo } from 'react';

import { inOrderOfUrgency } from '#domain/review.js';
import { isOpenTooLong } from '#domain/visit-span.js';

import { useAccount } from './use-account.js';
import { useNow } from './use-now.js';
import { jointState, useRecords } from './use-records.js';

// Nothing is written when a visit runs past its limit, so the phone makes that item, and only an end time clears it.
const forgottenVisit = (visit) => ({
  ...visit,
  id: `open_${visit.id}`,
  entity: 'visits',
  recordId: visit.id,
  record: visit,
  flags: ['openTooLong'],
  stillOpen: true,
});

// Everything that waits for a supervisor, most urgent first, in the shape of a result of useRecords.
export function useReviewItems() {
  const open = useAccount().isSupervisor ? { current: true } : null;
  const conflicts = useRecords('conflicts', open);
  const alerts = useRecords('alerts', open);
  const visits = useRecords('visits', open);
  const now = useNow();

  return useMemo(
    () => ({
      records: inOrderOfUrgency([
        ...conflicts.records.map((item) => ({ ...item, collection: 'conflicts' })),
        ...alerts.records.map((item) => ({ ...item, collection: 'alerts' })),
        ...visits.records.filter((visit) => isOpenTooLong(visit, now)).map(forgottenVisit),
      ]),
      ...jointState([conflicts, alerts, visits]),
    }),
    [conflicts, alerts, visits, now],
  );
}
