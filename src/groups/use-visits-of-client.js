import map from 'lodash/map.js';
import max from 'lodash/max.js';
import min from 'lodash/min.js';
import unionBy from 'lodash/unionBy.js';
import { useMemo } from 'react';

import { clientVisits, wasPresent } from '#domain/groups/client-visits.js';
import { useAccount } from '#src/hooks/use-account.js';
import { jointState, useRecords } from '#src/hooks/use-records.js';

// The user's own ClientVisits of a client, unsent changes included, and also those in which she was ticked by mistake.
function useOwn({ clientId, from, to }) {
  const { user } = useAccount();
  const visits = useRecords('visits', { userId: user.id, from, to });
  const hers = useRecords('attendances', { clientId, from, to });
  const days = map(visits.records, 'day');
  const attendances = useRecords(
    'attendances',
    days.length > 0 ? { from: min(days), to: max(days), followed: true } : null,
  );

  return useMemo(
    () => ({
      ...jointState([visits, hers, attendances]),
      records: clientVisits(visits.records, attendances.records).filter((visit) => visit.clientId === clientId),
    }),
    [visits, hers, attendances, clientId],
  );
}

/**
 * A client's ClientVisits of a period, also those whose punch names a housemate, with the state of useRecords. With `onlyOwn`
 * they are the user's. Otherwise other workers' are added: as VisitSummaries, except that a supervisor gets a visit with one
 * client in full.
 */
export function useVisitsOfClient(period, { onlyOwn } = {}) {
  const { user, isSupervisor } = useAccount();
  const own = useOwn(period);
  const summaries = useRecords('visitSummaries', onlyOwn ? null : { ...period, withRemoved: true });
  const inFull = useRecords('visits', isSupervisor && !onlyOwn ? period : null);

  return useMemo(() => {
    const inGroups = summaries.records.filter(({ visitId }) => visitId).map((one) => ({ ...one, id: one.visitId }));
    const others = unionBy(
      inGroups,
      isSupervisor ? inFull.records : summaries.records.filter(({ visitId }) => !visitId),
      'id',
    );

    return {
      ...jointState([own, summaries, inFull]),
      records: [...own.records, ...others.filter(({ userId }) => userId !== user.id)].filter(
        (visit) => !visit.deleted && wasPresent(visit),
      ),
    };
  }, [own, summaries, inFull, user.id, isSupervisor]);
}
