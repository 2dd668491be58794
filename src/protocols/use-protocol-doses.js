import { dayOf } from '#domain/calendar/days.js';
import { asNeededGiven } from '#domain/protocols/protocols.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useToday } from '#src/hooks/use-today.js';
import { useDoseRecords } from '#src/medications/use-dose-records.js';

/**
 * What useDoseRecords gives for a client, with the name of one of her protocols. `doses` are her as-needed doses since the
 * instant `from`, or none without it.
 */
export function useProtocolDoses(clientId, protocol, { from }) {
  const { timezone } = useAccount().agency;
  const today = useToday();
  const records = useDoseRecords({ clientId, from: from ? dayOf(from, timezone) : today, to: today });

  return { ...records, protocol, doses: from ? asNeededGiven(records.entries, from) : [] };
}
