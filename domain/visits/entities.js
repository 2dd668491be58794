import { care, hiddenFromColleagues } from '../records/rows.js';
import { timeRequestSchema, visitSchema } from './schemas.js';
import { visitRefusal } from './visit-access.js';
import { isUnlistedService, mergeVisits } from './visit-arrival.js';
import { visitSpan } from './visit-span.js';

function describe(record) {
  const { clientName, programId, visitId } = record;
  const { start, end } = visitSpan(record);

  return { clientName, programId, visitId, at: start, until: end };
}

// A worker's hours and positions are private. Her colleagues read `visitSummaries` instead.
const timeWorked = {
  ...care,
  ...hiddenFromColleagues,
  agencyOnDemand: true,
  ofClient: true,
  arrivalFlags: { unlistedService: isUnlistedService },
  describe,
};

export const visitEntities = {
  visits: {
    ...timeWorked,
    schema: visitSchema,
    refusal: visitRefusal,
    datedBy: ['inAt'],
    happenedAt: 'inAt',
    edits: 'kept',
    merge: mergeVisits,
    history: true,
    parents: { locationId: 'locations' },
    splitBy: 'own',
    current: 'open',
  },
  visitSummaries: { ...care, writer: 'server', period: 'week', sinceFormat: 2 },
  timeRequests: {
    ...timeWorked,
    schema: timeRequestSchema,
    datedBy: ['visitId', 'firstRequestId', 'inAt'],
    happenedAt: 'outAt',
    parents: { locationId: 'locations', visitId: 'visits', firstRequestId: 'timeRequests' },
    period: 'week',
  },
};
