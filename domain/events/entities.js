import { care, hiddenFromColleagues } from '../records/rows.js';
import { abuseReportSchema, seriousEventSchema } from './schemas.js';

const report = {
  ...care,
  sinceFormat: 2,
  datedBy: ['at'],
  happenedAt: 'at',
  movesDay: true,
  edits: 'latest',
  lists: ['told'],
  history: true,
  // A report that was made in error is voided, so that it stays in view.
  refusal: ({ after }) => (after.deleted ? 'notAllowed' : null),
  period: 'week',
  agencyDays: 35,
};

// The rules decide who reads a whole collection, so reports of abuse have their own.
export const eventEntities = {
  seriousEvents: { ...report, schema: seriousEventSchema, describe: ({ at, eventType }) => ({ at, eventType }) },
  abuseReports: { ...report, ...hiddenFromColleagues, schema: abuseReportSchema, describe: ({ at }) => ({ at }) },
};
