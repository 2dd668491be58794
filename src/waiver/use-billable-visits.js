import min from 'lodash/min.js';
import orderBy from 'lodash/orderBy.js';

import { minutesBeforeVisit } from '#domain/authorizations/billing-lines.js';
import { visitUnitRule } from '#domain/authorizations/units.js';
import { addDays } from '#domain/calendar/days.js';
import { careOf } from '#domain/groups/care.js';
import { entities } from '#domain/records/registry.js';
import { isClockedIn, visitSpan } from '#domain/visits/visit-span.js';
import { isBilledWithOthers, unitAllowance } from '#domain/waiver/waiver-units.js';
import { useVisitsOfClient } from '#src/groups/use-visits-of-client.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useRecords } from '#src/hooks/use-records.js';
import { useServices } from '#src/hooks/use-services.js';
import { useToday } from '#src/hooks/use-today.js';

/**
 * The visits that a waiver note may be written on, with the user's open visit first. A caregiver gets only her own.
 * `termsOf(visitId, serviceCode)` gives the visit, its program, its units, its other notes and the client's task results.
 * `day` extends the period to a visit older than the days that the phone keeps.
 */
export function useBillableVisits({ clientId, day, id: noteId }) {
  const { clock } = useServices();
  const { user, isSupervisor, agency } = useAccount();
  const today = useToday();
  const period = {
    clientId,
    from: min([day, addDays(today, 1 - entities.waiverNotes.keepDays)]),
    to: addDays(today, 1),
  };
  const visits = useVisitsOfClient(period, { onlyOwn: !isSupervisor });
  const notes = useRecords('waiverNotes', period);
  const taskResults = useRecords('taskResults', period);
  const programs = useRecords('programs');
  const isCurrent = (visit) => isClockedIn(visit) && visit.userId === user.id;

  // Until the server has counted the day's earlier visits, those on this phone stand in for them.
  function withMinutesBefore(visit) {
    const sameDay = visits.records.filter((other) => other.day === visit.day).map((other) => careOf(other, agency));

    return { ...visit, minutesBefore: visit.minutesBefore ?? minutesBeforeVisit(visit, sameDay, agency.timezone) };
  }

  return {
    ...visits,
    loading: visits.loading || notes.loading || taskResults.loading || programs.loading,
    records: orderBy(visits.records, [isCurrent, (visit) => visitSpan(visit).start], ['desc', 'desc']),

    termsOf(visitId, serviceCode) {
      const visit = visits.records.find(({ id }) => id === visitId);
      const program = programs.records.find(({ id }) => id === visit?.programId);

      if (!visit) return undefined;

      const [counted, now] = [withMinutesBefore(visit), clock.now()];

      return {
        visit,
        program,
        rule: visitUnitRule(visit, program, serviceCode || undefined),
        taskResults: taskResults.records,
        otherNotes: notes.records.filter((note) => note.visitId === visitId && note.id !== noteId && !note.voided),
        billedWithOthers: isBilledWithOthers(counted, program, now, serviceCode || undefined),
        ...unitAllowance({ visit: counted, program, notes: notes.records, noteId, serviceCode, now }),
      };
    },
  };
}
