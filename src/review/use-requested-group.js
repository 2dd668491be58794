import groupBy from 'lodash/groupBy.js';
import { useMemo } from 'react';

import { clientVisits, wasPresent } from '#domain/groups/client-visits.js';
import { namesIn } from '#src/groups/group-words.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useRecords } from '#src/hooks/use-records.js';

const isAboutVisit = ({ entity, record }) => entity === 'timeRequests' && Boolean(record.visitId);

/** Gives the function that names everyone in the group visit that a Review item asks to correct. It gives null for other items. */
export function useRequestedGroup() {
  const alerts = useRecords('alerts', useAccount().isSupervisor ? { current: true } : null);
  const days = alerts.records
    .filter(isAboutVisit)
    .map(({ record }) => record.day)
    .sort();
  const { records } = useRecords('attendances', days.length > 0 ? { from: days[0], to: days.at(-1) } : null);
  const byVisit = useMemo(() => groupBy(records, 'visitId'), [records]);

  return (item) => {
    const attendances = isAboutVisit(item) && byVisit[item.record.visitId];

    if (!attendances) return null;

    const visit = { ...item.record, id: item.record.visitId };

    return namesIn(clientVisits([visit], attendances).filter(wasPresent), visit);
  };
}
