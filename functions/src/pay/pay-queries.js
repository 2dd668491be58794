import { payDaysFor } from '../../../domain/pay/paid-time.js';
import { timeQueries } from '../visits/reports/unresolved.js';

const VISIT_FIELDS = [
  ...['id', 'userId', 'authorName', 'clientName', 'status', 'deleted'],
  ...['inAt', 'outAt', 'correctedInAt', 'correctedOutAt', 'shiftEndAt'],
];

/** A report's queries for all that is paid in a period, and for everything that could still change it. */
export function payQueries(period) {
  const queries = timeQueries(period, VISIT_FIELDS);
  const days = payDaysFor(period);

  return {
    ...queries,
    visits: { ...queries.visits, days },
    entries: { entity: 'timeEntries', days },
    entryAlerts: { entity: 'alerts', match: { status: 'open', entity: 'timeEntries' }, fields: ['recordId', 'flags'] },
  };
}
