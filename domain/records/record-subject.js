import isNil from 'lodash/isNil.js';
import omitBy from 'lodash/omitBy.js';
import pick from 'lodash/pick.js';

import { entities } from './registry.js';

/**
 * Enough of a record to name it in one line and to open it. Audit entries and decisions carry one, since the phone that
 * shows them may not have the record. A row's `describe` may add other fields that its screens need, such as a parent's id.
 *
 * @typedef {object} Subject
 * @property {string} id The record's, as are `day`, `clientId` and `userId` where it has them.
 * @property {string} [what] The name of the thing or person that the record is about.
 * @property {number} [at] When it happened or was due, which by default is when it was recorded. Undated records have none.
 * @property {number} [until] When it ended.
 * @property {string} [authorName] Who recorded it. Undated records have none.
 * @property {true} [removed]
 */

/** @returns {Subject} */
export const subjectOf = (entity, record) =>
  omitBy(
    {
      ...pick(record, 'id', 'day', 'clientId', 'userId'),
      removed: record.deleted || null,
      ...(record.day && { at: record.createdAt, authorName: record.authorName }),
      ...omitBy(entities[entity]?.describe?.(record), isNil),
    },
    isNil,
  );
