import { newestEvents } from '#domain/events/events.js';
import { useAccount } from '#src/hooks/use-account.js';
import { jointState, useRecords } from '#src/hooks/use-records.js';

/** The serious events of a period that the user may read, newest first. Without `clientId` they are of all her clients. */
export function useEvents({ clientId, from, to }) {
  const { user, isSupervisor } = useAccount();
  const events = useRecords('seriousEvents', { clientId, from, to });
  // Reports of abuse are downloaded by author or for the whole agency, and never by client.
  const reports = useRecords('abuseReports', { userId: isSupervisor ? undefined : user.id, from, to });
  const ofClient = reports.records.filter((report) => !clientId || report.clientId === clientId);

  return { records: newestEvents(events.records, ofClient), ...jointState([events, reports]) };
}
