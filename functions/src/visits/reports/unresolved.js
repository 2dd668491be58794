import unionBy from 'lodash/unionBy.js';

import { unresolvedTime } from '../../../../domain/visits/unresolved-time.js';
import { visitDaysFor, visitSpan } from '../../../../domain/visits/visit-span.js';
import { flagTitles, joinNonEmpty, labelled } from '../../reports/format.js';

/**
 * The queries for a period's visits and for everything that could still change their time. `fields` limits what is read
 * of a visit.
 */
export const timeQueries = (period, fields) => ({
  users: { entity: 'users', fields: ['id', 'displayName', 'fhirUser', 'workerId', 'employeeNo'] },
  visits: { entity: 'visits', days: visitDaysFor(period), fields },
  openVisits: { entity: 'visits', match: { status: 'open' }, fields },
  requests: { entity: 'timeRequests', days: visitDaysFor(period) },
  conflicts: { entity: 'conflicts', match: { status: 'open' } },
  alerts: { entity: 'alerts', match: { status: 'open', entity: 'visits' }, fields: ['recordId', 'flags'] },
  requestAlerts: { entity: 'alerts', match: { status: 'open', entity: 'timeRequests' }, fields: ['recordId'] },
});

/** What may still change a period's hours. `found` is the answer to `timeQueries`. */
export const unresolvedIn = (found, period, timezone) =>
  unresolvedTime({ ...found, visits: unionBy(found.visits, found.openVisits, 'id') }, period, timezone);

export function formatSpan(visit, spell) {
  const { start, end } = visitSpan(visit);

  return end === null ? `${spell(start)}, with no end` : `${spell(start)} to ${spell(end)}`;
}

export const causeTitle = (cause) => (cause === 'open' ? 'Still clocked in' : flagTitles([cause]));

function askedFor(proposed, clock) {
  if (proposed.deleted) return 'removing the visit';

  return proposed.withdrawn ? 'withdrawing the request' : formatSpan(proposed, clock.short);
}

export const formatProposal = ({ proposed, reason }, clock) =>
  joinNonEmpty([proposed && `Waiting for a decision: ${askedFor(proposed, clock)}`, labelled('Reason', reason)], '. ');

export const formatUnresolved = (item, clock) =>
  joinNonEmpty([causeTitle(item.cause), formatProposal(item, clock)], '. ');
