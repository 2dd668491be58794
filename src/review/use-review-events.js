import { useMemo } from 'react';

import { eventsOf } from '#domain/review/review-events.js';
import { isOpenTooLong } from '#domain/visits/visit-span.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useNow } from '#src/hooks/use-now.js';
import { jointState, useRecords } from '#src/hooks/use-records.js';
import { useOpenVisits } from '#src/visits/use-open-visits.js';

// The server writes no alert when a visit stays open too long, so the phone makes up that Review item. Only ending the
// visit clears it.
const forgottenVisit = (visit) => ({
  ...visit,
  id: `open_${visit.id}`,
  entity: 'visits',
  recordId: visit.id,
  record: visit,
  flags: ['openTooLong'],
  stillOpen: true,
});

/** Everything that waits for a supervisor, as a `useRecords` result of Review items. */
export function useReviewItems() {
  const open = useAccount().isSupervisor ? { current: true } : null;
  const conflicts = useRecords('conflicts', open);
  const alerts = useRecords('alerts', open);
  const visits = useOpenVisits();
  const now = useNow();

  return useMemo(
    () => ({
      records: [
        ...conflicts.records.map((item) => ({ ...item, collection: 'conflicts' })),
        ...alerts.records.map((item) => ({ ...item, collection: 'alerts' })),
        ...visits.records.filter((visit) => isOpenTooLong(visit, now)).map(forgottenVisit),
      ],
      ...jointState([conflicts, alerts, visits]),
    }),
    [conflicts, alerts, visits, now],
  );
}

/** The same as ReviewEvents, each of which is one card in Review. */
export function useReviewEvents() {
  const items = useReviewItems();

  return useMemo(() => ({ ...items, records: eventsOf(items.records) }), [items]);
}
