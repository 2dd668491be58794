import { readFileSync } from 'node:fs';
import isEqual from 'lodash/isEqual.js';
import memoize from 'lodash/memoize.js';
import partition from 'lodash/partition.js';
import uniq from 'lodash/uniq.js';

export const { indexes, fieldOverrides } = JSON.parse(
  readFileSync(new URL('../../../firestore.indexes.json', import.meta.url), 'utf8'),
);

export const isRange = (operator) => !['==', 'in', 'array-contains', 'array-contains-any'].includes(operator);

export const unindexedFields = fieldOverrides.filter((override) => override.indexes.length === 0);

const partOf = ({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`;

// Firestore merges its own single-field indexes for equalities alone, and one of them serves a range or order by itself.
// Anything else needs a composite index: the equalities in any order, then the ordered fields.
export function compositeFor({ collection, where = [], orderBy, descending }) {
  const [ranges, equalities] = partition(where, ([, operator]) => isRange(operator));
  const ordered = uniq([orderBy, ...ranges.map(([field]) => field).sort()].filter(Boolean));
  const head = equalities.map(([field, op]) => `${field} ${op.startsWith('array') ? 'CONTAINS' : 'ASCENDING'}`).sort();
  const tail = ordered.map((field) => `${field} ${descending ? 'DESCENDING' : 'ASCENDING'}`);

  if (tail.length === 0 || head.length + tail.length === 1) return null;

  const serves = (parts) => isEqual([parts.slice(0, head.length).sort(), parts.slice(head.length)], [head, tail]);

  return {
    name: `${collection} (${[...head, ...tail].join(', ')})`,
    index: indexes.find(({ collectionGroup, fields }) => collectionGroup === collection && serves(fields.map(partOf))),
  };
}

function missingIndex(query) {
  const composite = compositeFor(query);
  const fields = [query.orderBy, ...(query.where ?? []).map(([field]) => field.split('.')[0])];
  const exempt = unindexedFields.find(
    ({ collectionGroup, fieldPath }) => collectionGroup === query.collection && fields.includes(fieldPath),
  );

  return composite ? !composite.index && composite.name : exempt && `${query.collection} (${exempt.fieldPath})`;
}

const missingForShape = memoize(missingIndex, ({ collection, where = [], orderBy, descending }) =>
  [collection, where.map(([field, operator]) => field + operator), orderBy, descending].join(' '),
);

export function requireIndex(query) {
  const missing = missingForShape(query);

  if (missing) throw new Error(`firestore.indexes.json lacks ${missing}`);
}
