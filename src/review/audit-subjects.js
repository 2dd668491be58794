import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import map from 'lodash/map.js';
import uniq from 'lodash/uniq.js';

import { MOST_IN_VALUES } from '#domain/records/query.js';
import { subjectOf } from '#domain/records/record-subject.js';
import { entities } from '#domain/records/registry.js';
import { subjectOfItem } from '#domain/review/item-subject.js';

const isDecision = (entry) => Boolean(entry.after?.about);

/**
 * Adds a `subject` to audit entries that lack one, as all of format 1's do. It comes from the Review item that the
 * entry's decision closed, with its `rejected` values, or else from the record. `find` runs a query on the server.
 */
export async function withSubjects(entries, find) {
  const bare = entries.filter(({ subject, entity }) => !subject && entities[entity]);
  const decidedAt = map(bare.filter(isDecision), 'at');

  async function findAll(collection, field, values) {
    const queries = chunk(uniq(values), MOST_IN_VALUES).map((some) => ({ collection, where: [[field, 'in', some]] }));

    return (await Promise.all(queries.map((query) => find(query)))).flat();
  }

  const [conflicts, alerts, ...records] = await Promise.all([
    findAll('conflicts', 'updatedAt', decidedAt),
    findAll('alerts', 'updatedAt', decidedAt),
    ...Object.entries(groupBy(bare, 'entity')).map(([entity, own]) => findAll(entity, 'id', map(own, 'recordId'))),
  ]);

  function described(entry) {
    const { action, entity, recordId, after, at } = entry;
    const closes = (item) =>
      item.recordId === recordId && item.resolution?.at === at && item.resolution.decision === action;
    const item = [...conflicts, ...alerts].find(closes);
    const record = records.flat().find(({ id }) => id === recordId);

    if (item) return { subject: subjectOfItem(item), ...(action === 'keep' && { rejected: item.changes }) };

    // The record may have changed since the entry, so the values that the entry wrote take precedence.
    return record && { subject: subjectOf(entity, { ...record, ...after }) };
  }

  return entries.map((entry) => (bare.includes(entry) ? { ...entry, ...described(entry) } : entry));
}
