import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import { useMemo } from 'react';

import { paperworkProblems } from '#domain/billing/paperwork.js';
import { unsettledProblems } from '#domain/billing/settlements.js';
import { addDays } from '#domain/calendar/days.js';
import { careOf } from '#domain/groups/care.js';
import { clientVisits } from '#domain/groups/client-visits.js';
import { entities } from '#domain/records/registry.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useFollowedClients } from '#src/hooks/use-followed-clients.js';
import { useRecordsById } from '#src/hooks/use-record.js';
import { jointState, useRecords } from '#src/hooks/use-records.js';
import { useToday } from '#src/hooks/use-today.js';
import { useJustEndedVisit } from '#src/signatures/use-just-ended-visit.js';

/**
 * The notes and signatures that a caregiver's visits lack, oldest first, as [{ id, problem, finding }]. It works offline, over
 * the days that her phone keeps, and for the clients whom she still serves. `finding` has what `fixScreens` needs.
 */
export function useOwnPaperwork() {
  const { user, agency } = useAccount();
  const today = useToday();
  const period = { from: addDays(today, 1 - entities.waiverNotes.keepDays), to: today };
  const visits = useRecords('visits', { userId: user.id, ...period });
  const attendances = useRecords('attendances', period);
  const notes = useRecords('waiverNotes', period);
  const signatures = useRecords('signatures', { userId: user.id, ...period });
  const followed = useFollowedClients().clientIds;
  // Home has a card of its own for signing this one.
  const justEndedId = useJustEndedVisit()?.id;
  const [clients, programs] = [useRecordsById('clients'), useRecordsById('programs')];

  return useMemo(() => {
    const { loading, complete } = jointState([visits, attendances, notes, signatures]);

    if (loading || !complete) return [];

    const [notesOf, signaturesOf] = [notes, signatures].map(({ records }) => groupBy(records, 'visitId'));
    const rows = clientVisits(visits.records, attendances.records).flatMap((visit) => {
      const { id: visitId, day: visitDay, clientId, clientName } = visit;
      const { day } = careOf(visit, agency);
      const about = {
        ...{ client: clients.get(clientId), program: programs.get(visit.programId) },
        ...{ notes: notesOf[visitId] ?? [], signatures: signaturesOf[visitId] ?? [] },
      };

      if (day < agency.billing.from || !user.clientIds.includes(clientId)) return [];
      // A sent visit's notes may be only on the server until the phone follows its client.
      if (visit.receivedAt && !followed.has(clientId)) return [];

      return unsettledProblems(visit, paperworkProblems(visit, about, agency))
        .filter((problem) => problem !== 'noSignature' || visitId !== justEndedId)
        .map((problem) => ({
          id: [visitId, clientId, problem].join(),
          problem,
          finding: { visitId, visitDay, clientId, clientName, day },
        }));
    });

    return sortBy(rows, 'finding.day', 'id');
  }, [visits, attendances, notes, signatures, clients, programs, agency, user, followed, justEndedId]);
}
