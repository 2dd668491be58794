import { allRows } from '../entities.js';

/**
 * Each entity's row, by the name of its collection.
 *
 * @type {Record<string, import('./rows.js').Row>}
 */
export const entities = { ...allRows };

/** The fields that no edit changes: who made the record and when, whose it is, and its parents. */
export const fixedFields = (entity) => [
  ...['id', 'agencyId', 'userId', 'authorName', 'createdAt', 'clientId'],
  ...Object.keys(entities[entity].parents ?? {}),
];
