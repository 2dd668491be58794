import { readdirSync, readFileSync } from 'node:fs';
import { Linter } from 'eslint';
import mapValues from 'lodash/mapValues.js';
import pickBy from 'lodash/pickBy.js';
import { expect, test } from 'vitest';

import { entities } from '#domain/entities.js';
import { auditQuery } from '#src/store/review.js';
import { downloadStages, jobQuery, latestDoseQuery } from '#src/sync/download-plan.js';
import { changesQuery, streamsOf } from '#src/sync/streams.js';

import { compositeFor, fieldOverrides, indexes, isRange, requireIndex, unindexedFields } from './rig/indexes.js';

const ROOT = new URL('../../', import.meta.url);
const SCOPES = [false, true].map((supervisor) => ({ supervisor, active: true, clientIds: ['client'] }));

const combinations = (choices) =>
  Object.entries(choices).reduce(
    (all, [key, values]) => all.flatMap((one) => values.map((value) => ({ ...one, [key]: value }))),
    [{}],
  );

function downloads(scope) {
  const queries = combinations({
    clientId: [null, 'client'],
    userId: [null, 'me', 'other'],
    from: [null, '2026-01-01'],
    current: [false, true],
  });
  const asked = Object.entries(entities).flatMap(([entity, { current }]) =>
    queries.filter((query) => current || !query.current).map((query) => [entity, query]),
  );

  return downloadStages({ scope, coverage: {} }, { userId: 'me', today: '2026-06-09', asked })
    .flat()
    .map((job) => (job.current && entities[job.entity].current === 'latest' ? latestDoseQuery({}) : jobQuery(job)));
}

const shape = (collection, ...filters) => ({ collection, where: filters.map((filter) => filter.split(' ')) });

/*
 * Only a range or an order can call for a composite index. Each file that has one is listed here with all its clauses, as the
 * scan below finds them, and the queries that they make. A new or changed query fails the scan until it is listed.
 */
const SOURCES = {
  // These two only turn the others' plain queries into the SDK's.
  'src/firebase/documents.js': { clauses: '? ?, by ?, by ?', queries: [] },
  'functions/src/records/database.js': { clauses: '? ?, by ?, by ?', queries: [] },

  'src/sync/streams.js': {
    clauses: 'clientId in, receivedAt >=, by receivedAt',
    queries: SCOPES.flatMap((scope) => streamsOf(scope, 'me')).map((stream) => changesQuery(stream, {})),
  },
  'src/sync/download-plan.js': {
    clauses: 'clientId in, status ==, day >=, day <=, by ?, clientId ==, orderId ==, status ==, voided ==, by givenAt',
    queries: SCOPES.flatMap(downloads),
  },
  'src/store/review.js': {
    clauses: 'userIds array-contains, clientId ==, at >=, at <=, by at',
    queries: combinations({ userId: [null, 'me'], clientId: [null, 'client'] }).map((filter) => auditQuery(filter)),
  },
  'functions/src/care/dose-records.js': {
    clauses: 'clientId ==, clientId ==, day ==, clientId ==, day >=',
    queries: [shape('medAdmins', 'clientId ==', 'day >=')],
  },
  'functions/src/care/visits.js': {
    clauses: 'userId ==, day >=, day <=, status ==, visitId ==',
    queries: [shape('visits', 'userId ==', 'day >=')],
  },
  'functions/src/missed-doses/sweep.js': {
    clauses: 'scheduledAt >=, scheduledAt <=, archived ==',
    queries: ['medAdmins', 'omissions'].map((collection) => shape(collection, 'scheduledAt >=')),
  },
};

// Every filter and order in a file, whether plain data or an SDK call, as { field, operator }. "?" is a value that is computed.
function clausesIn(file) {
  const text = readFileSync(new URL(file, ROOT), 'utf8');
  const found = [];
  const filter = ([field, operator]) => found.push({ field: field?.value ?? '?', operator: operator?.value ?? '?' });
  const order = (field) => found.push({ field: field.value ?? '?', operator: 'by' });
  const create = () => ({
    'ArrayExpression[elements.1.value=/^([<>]=?|[=!]=|(not-)?in|array-contains(-any)?)$/][elements.length=3]': (node) =>
      filter(node.elements),
    'CallExpression:matches([callee.name="where"], [callee.property.name="where"])': (node) => filter(node.arguments),
    'CallExpression[callee.property.name="orderBy"]': (node) => order(node.arguments[0]),
    'ObjectExpression > Property[key.name="orderBy"]': (node) => order(node.value),
  });
  const config = {
    plugins: { scan: { rules: { clauses: { create } } } },
    rules: { 'scan/clauses': 'error' },
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
  };

  expect(new Linter().verify(text, config).filter(({ fatal }) => fatal)).toEqual([]);

  return found;
}

const scanned = Object.fromEntries(
  ['admin', 'domain', 'functions/src', 'src']
    .flatMap((folder) =>
      readdirSync(new URL(folder, ROOT), { recursive: true }).map((name) => `${folder}/${name.replaceAll('\\', '/')}`),
    )
    .filter((file) => /(?<!\.test)\.jsx?$/.test(file))
    .map((file) => [file, clausesIn(file)]),
);
const queries = Object.values(SOURCES).flatMap((source) => source.queries);

test('every range and order in the source is listed', () => {
  const inWords = ({ field, operator }) => (operator === 'by' ? `by ${field}` : `${field} ${operator}`);
  const ranging = pickBy(scanned, (clauses) => clauses.some(({ operator }) => isRange(operator)));

  expect(mapValues(ranging, (clauses) => clauses.map(inWords).join(', '))).toEqual(mapValues(SOURCES, 'clauses'));
});

test('every listed query has its index, and every index a query', () => {
  const used = queries.map((query) => compositeFor(query)?.index);

  expect(() => queries.forEach(requireIndex)).not.toThrow();
  expect(indexes.filter((index) => !used.includes(index))).toEqual([]);
});

test('nothing filters on a field that is exempt from indexing', () => {
  const exempt = unindexedFields.map(({ fieldPath }) => fieldPath);

  expect(
    Object.values(scanned)
      .flat()
      .filter(({ field }) => exempt.includes(field.split('.')[0])),
  ).toEqual([]);
});

test.for([
  shape('notes', 'userId ==', 'day >='),
  shape('notes', 'text =='),
  { ...shape('notes', 'clientId in'), orderBy: 'day', descending: true },
])('a query without an index is noticed: %j', (query) => {
  expect(() => requireIndex(query)).toThrow('lacks notes');
});

test('the sign-in counters and spent codes expire', () => {
  const expiring = fieldOverrides.filter(({ ttl, fieldPath }) => ttl && fieldPath === 'expiresAt');

  expect(expiring.map(({ collectionGroup }) => collectionGroup)).toEqual(['signInCalls', 'spentCodes']);
});
