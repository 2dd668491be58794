import { sameValue } from '../records/revisions.js';
import { care } from '../records/rows.js';
import { timeRequestSchema, visitSchema } from './schemas.js';

export const visitEntities = {
  visits: {
    ...care,
    schema: visitSchema,
    datedBy: ['inAt'],
    edits: 'kept',
    // Approving a running visit's start makes no new revision, and a correction made without seeing it has still crossed it.
    merge: ({ item, current, changes }) =>
      'correctedInAt' in changes && !sameValue(item.before?.correctedInAt, current.correctedInAt)
        ? { status: 'conflict', cause: 'stale', changes }
        : null,
    history: true,
    parents: { locationId: 'locations' },
    readers: 'supervisors',
    ofClient: true,
    ownField: 'userId',
    splitBy: 'own',
    agencyDays: 35,
    current: 'open',
  },
  visitSummaries: { ...care, writer: 'server', period: 'week' },
  timeRequests: {
    ...care,
    schema: timeRequestSchema,
    datedBy: ['visitId', 'firstRequestId', 'inAt'],
    parents: { locationId: 'locations', visitId: 'visits', firstRequestId: 'timeRequests' },
    readers: 'supervisors',
    ownField: 'userId',
    period: 'week',
    agencyDays: 35,
  },
};
