import mapValues from 'lodash/mapValues.js';
import pickBy from 'lodash/pickBy.js';
import { expect, test } from 'vitest';

import { compositeFor, fieldOverrides, indexes, isRange, requireIndex, unindexedFields } from './planner.js';
import { scanned } from './scan.js';
import { shape, SOURCES } from './sources.js';

const queries = Object.values(SOURCES).flatMap((source) => source.queries);

test('every range and order in the source is listed in sources.js', () => {
  const inWords = ({ field, operator }) => (operator === 'by' ? `by ${field}` : `${field} ${operator}`);
  const ranging = pickBy(scanned, (clauses) => clauses.some(({ operator }) => isRange(operator)));

  expect(mapValues(ranging, (clauses) => clauses.map(inWords).join(', '))).toEqual(mapValues(SOURCES, 'clauses'));
});

test('every listed query has its index, and every index a query', () => {
  const used = queries.map((query) => compositeFor(query)?.index);

  expect(() => queries.forEach(requireIndex)).not.toThrow();
  expect(indexes.filter((index) => !used.includes(index))).toEqual([]);
});

// A phone's query always ends its order with the document's id, and Firestore refuses a range on a field that would come after it.
test("a phone's query is ordered by the fields of its ranges", () => {
  const ofPhones = Object.entries(SOURCES).flatMap(([file, source]) => (file.startsWith('src/') ? source.queries : []));
  const isUnordered = ({ where = [], orderBy, thenBy }) =>
    where.some(([field, operator]) => isRange(operator) && field !== orderBy && field !== thenBy);

  expect(ofPhones.filter(isUnordered)).toEqual([]);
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
