import partition from 'lodash/partition.js';

import { monthRange } from '#domain/calendar/days.js';
import { entities } from '#domain/records/registry.js';
import { reports } from '#domain/reports/reports.js';
import { totalsKinds } from '#domain/totals/kinds.js';
import { makeReport } from '#functions/reports/make-report.js';
import { readQuery } from '#functions/totals/count-parts.js';
import { WAITING_QUERY } from '#functions/totals/recount.js';
import { billingFilesQuery, settlementsQuery } from '#src/billing/billing-thunks.js';
import { closedPeriodsQuery } from '#src/payroll/payroll-thunks.js';
import { auditQuery } from '#src/review/review-thunks.js';
import { openItemsQueries } from '#src/review/urgent-news.js';
import { missedVisitsPageQuery } from '#src/shifts/missed-visit-thunks.js';
import { downloadStages, isLatestJob, jobQuery } from '#src/sync/download-plan.js';
import { lateQuery, latestQuery } from '#src/sync/latest-records.js';
import { changesQuery, streamsOf } from '#src/sync/streams.js';

const SCOPES = [
  { supervisor: false },
  { supervisor: true, workerIds: ['other'] },
  { supervisor: true, agencyEntities: Object.keys(entities).filter((entity) => entities[entity].agencyOnDemand) },
].map((scope) => ({ ...scope, active: true, clientIds: ['client'] }));

const combinations = (choices) =>
  Object.entries(choices).reduce(
    (all, [key, values]) => all.flatMap((one) => values.map((value) => ({ ...one, [key]: value }))),
    [{}],
  );

function downloadJobs(scope) {
  const queries = combinations({
    clientId: [null, 'client'],
    userId: [null, 'me', 'other'],
    from: [null, '2026-01-01'],
    current: [false, true],
  });
  const openQueries = Object.entries(entities).flatMap(([entity, { current }]) =>
    queries.filter((query) => current || !query.current).map((query) => [entity, query]),
  );

  return downloadStages({ scope, coverage: {} }, { userId: 'me', today: '2026-06-09', openQueries }).flat();
}

const [latestJobs, otherJobs] = partition(SCOPES.flatMap(downloadJobs), isLatestJob);

export const shape = (collection, ...filters) => ({ collection, where: filters.map((filter) => filter.split(' ')) });

// Makes every report from an empty Firestore that notes what it is asked.
async function reportQueries() {
  const asked = [];
  const client = {
    id: 'client',
    firstName: 'Mei',
    lastName: 'Chen',
    dob: '1950-04-23',
    recordNo: 'R-9',
    programIds: [],
  };
  const query = (collection, where = []) => ({
    where: (...filter) => query(collection, [...where, filter]),
    ...Object.fromEntries(['select', 'limit', 'count'].map((name) => [name, () => query(collection, where)])),
    doc: () => ({ collection: query, get: async () => ({ data: () => client }) }),

    async get() {
      asked.push({ collection, where });

      return { docs: [], data: () => ({ count: 0 }) };
    },
  });
  const db = { collection: query, runTransaction: (work) => work({ get: (one) => one.get() }) };
  const call = {
    db,
    agency: { id: 'maple', name: 'Maple', timezone: 'UTC', weekStart: 7 },
    user: { displayName: 'Dana' },
    now: 0,
  };
  const clientIds = { never: [null], optional: [null, client.id], required: [client.id] };

  for (const [report, about] of Object.entries(reports).filter(([, { ofEvent }]) => !ofEvent))
    for (const clientId of clientIds[about.client])
      await makeReport({ report, clientId, ...monthRange('2026-06') }, call);

  return asked;
}

/*
 * Only a range or an order can call for a composite index. Each file that has one is listed here with all its clauses, as
 * scan.js finds them, and the queries that they make. A new or changed query fails the test until it is listed.
 */
export const SOURCES = {
  // These two only turn the others' plain queries into the SDK's.
  'src/firebase/documents.js': { clauses: '? ?, by ?, by ?, by ?', queries: [] },
  'functions/src/records/database.js': { clauses: '? ?, by ?, by ?', queries: [] },

  'src/sync/streams.js': {
    clauses: 'clientId in, ? in, receivedAt >=, by receivedAt',
    queries: SCOPES.flatMap((scope) => streamsOf(scope, 'me')).map((stream) => changesQuery(stream, {})),
  },
  'src/sync/download-plan.js': {
    clauses: 'clientId in, mattersUntil >=, status ==, day >=, day <=, by ?',
    queries: otherJobs.map((job) => jobQuery(job)),
  },
  'src/sync/latest-records.js': {
    clauses: 'clientId ==, ? ==, by ?, clientId in, ? >=, day <=, by ?',
    queries: latestJobs.flatMap(({ entity }) => [latestQuery(entity), lateQuery(entity, [], { from: '2026-06-07' })]),
  },
  'src/review/review-thunks.js': {
    clauses: 'userIds array-contains, clientId ==, at >=, at <=, by at',
    queries: combinations({ userId: [null, 'me'], clientId: [null, 'client'] }).map((filter) => auditQuery(filter)),
  },
  'src/payroll/payroll-thunks.js': {
    clauses: 'deleted ==, by from, userId ==, by receivedAt',
    queries: [closedPeriodsQuery()],
  },
  'domain/payroll/late-changes.js': {
    clauses: 'receivedAt >=',
    queries: ['visits', 'timeEntries'].map((collection) => shape(collection, 'userId ==', 'receivedAt >=')),
  },
  'functions/src/payroll/adjustments.js': {
    clauses: 'by receivedAt, day <=, weekStarts array-contains, userId ==',
    queries: [{ ...shape('visits', 'receivedAt >=', 'day <='), orderBy: 'receivedAt' }],
  },
  'functions/src/payroll/read-pay.js': {
    clauses: '? ==, day >=, day <=, periodId ==',
    queries: ['visits', 'timeEntries'].map((collection) => shape(collection, 'userId ==', 'day >=')),
  },
  'src/billing/billing-thunks.js': {
    clauses: 'by fileNo, at >=, by at',
    queries: [billingFilesQuery(), settlementsQuery()],
  },
  'functions/src/billing/changed-clients.js': {
    clauses: 'receivedAt >=, userId ==, day >=, fileNo >=',
    queries: [shape('visits', 'userId ==', 'day >='), shape('billingFileDays', 'fileNo >=')],
  },
  'functions/src/billing/check-clients.js': {
    clauses: 'status ==, day >=, entity ==, day >=, lastDay >=',
    queries: [
      ...['visits', 'attendances', 'waiverNotes', 'signatures'].map((name) => shape(name, 'clientId in', 'day >=')),
      shape('authorizations', 'clientId in', 'lastDay >='),
      shape('billingFileDays', 'day >='),
    ],
  },
  'functions/src/billing/set-up-changes.js': {
    clauses: 'receivedAt >=',
    queries: ['authorizations', 'users', 'clients', 'programs'].map((name) => shape(name, 'receivedAt >=')),
  },
  'src/review/urgent-news.js': { clauses: 'status ==, receivedAt >=, by receivedAt', queries: openItemsQueries(0) },
  'functions/src/authorizations/recount-units.js': {
    clauses: 'lastDay >=, clientId ==, clientId ==, day >=, day <=',
    queries: [
      shape('authorizations', 'clientId ==', 'lastDay >='),
      ...['visits', 'attendances'].map((collection) => shape(collection, 'clientId ==', 'day >=')),
    ],
  },
  'functions/src/authorizations/recount-program.js': {
    clauses: 'programIds array-contains, lastDay >=',
    queries: [shape('authorizations', 'lastDay >=')],
  },
  'src/shifts/missed-visit-thunks.js': {
    clauses: 'missed ==, day >=, day <=, by day',
    queries: [missedVisitsPageQuery({})],
  },
  'functions/src/shifts/no-clock-ins.js': {
    clauses: 'day >=, awaiting ==',
    queries: [shape('alerts', 'awaiting ==', 'day >=')],
  },
  'functions/src/shifts/no-clock-in-sweep.js': {
    clauses: 'start in, mattersUntil >=',
    queries: [shape('shiftPlans', 'start in', 'mattersUntil >=')],
  },
  'functions/src/clients/client-records.js': {
    clauses: 'mattersUntil >=, clientId ==, clientId ==',
    queries: ['holds', 'medOrders', 'shiftPlans'].map((collection) =>
      shape(collection, 'clientId ==', 'mattersUntil >='),
    ),
  },
  'functions/src/medications/reflag-doses.js': {
    clauses: 'clientId ==, day >=',
    queries: [shape('medAdmins', 'clientId ==', 'day >=')],
  },
  'functions/src/medications/missed-doses.js': {
    clauses: 'status ==, day >=, recordId ==, clientId ==, entity ==, status ==',
    queries: [shape('alerts', 'recordId ==', 'status ==', 'day >=')],
  },
  'functions/src/medications/patch-alerts.js': {
    clauses: 'medAdminId ==, checkAt <=',
    queries: [shape('sweeps', 'checkAt <=')],
  },
  'functions/src/readings/bowel-alerts.js': {
    clauses: 'clientId ==, readingType ==, day >=, bowelCheckAt <=',
    queries: [shape('readings', 'clientId ==', 'readingType ==', 'day >='), shape('clients', 'bowelCheckAt <=')],
  },
  'functions/src/shifts/call-outs.js': {
    clauses: 'patternId ==, day >=',
    queries: [shape('shiftReplies', 'patternId ==', 'day >=')],
  },
  'functions/src/shifts/read-shifts.js': {
    clauses: 'mattersUntil >=, onlyThisDay ==, patternId ==, startDate ==, patternId ==, ? ==',
    queries: ['workerId ==', 'patternId =='].map((filter) => shape('shiftPlans', filter, 'mattersUntil >=')),
  },
  'functions/src/supplies/counts.js': {
    clauses: 'orderId ==, at >=, at <=, orderId ==, givenAt >=, givenAt <=',
    queries: [shape('supplyEntries', 'orderId ==', 'at >='), shape('medAdmins', 'orderId ==', 'givenAt >=')],
  },
  'functions/src/visits/visits.js': {
    clauses: 'userId ==, day >=, day <=, status ==',
    queries: [shape('visits', 'userId ==', 'day >=')],
  },
  'functions/src/reports/source.js': {
    clauses: '? in, clientId ==, day <=, day >=, ? ==',
    queries: await reportQueries(),
  },
  'functions/src/totals/count-parts.js': {
    clauses: '? in, mattersUntil >=, status ==, day >=, day <=',
    queries: Object.values(totalsKinds).flatMap(({ by, reads }) =>
      combinations({ read: Object.values(reads), keys: [undefined, ['key']] }).map(({ read, keys }) =>
        readQuery(read, { by, keys, when: { day: '2026-06-09', timezone: 'UTC', weekStart: 7 }, now: 0 }),
      ),
    ),
  },
  'functions/src/totals/recount.js': { clauses: 'by receivedAt', queries: [WAITING_QUERY] },
  'functions/src/upgrade/upgrade-agency.js': { clauses: 'by id', queries: [{ collection: 'visits', orderBy: 'id' }] },
  'functions/src/medications/sweep.js': {
    clauses: 'scheduledAt >=, scheduledAt <=, archived ==, doseTimes array-contains-any, mattersUntil >=',
    queries: [
      ...['medAdmins', 'omissions'].map((collection) => shape(collection, 'scheduledAt >=')),
      shape('medOrders', 'archived ==', 'doseTimes array-contains-any', 'mattersUntil >='),
    ],
  },
};
