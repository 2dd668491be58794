import get from 'lodash/get.js';
import isObject from 'lodash/isObject.js';

// How a release finds, in a record of any kind, the fields and values that a later release added.

/** What the server keeps on records of every kind. No schema has these, because a phone never sets them. */
export const SERVER_FIELDS = [
  ...['rev', 'pastRevs', 'receivedAt', 'firstReceivedAt', 'editedAt', 'pastDays'],
  ...['flags', 'history', 'held', 'outdatedApp'],
];

/** The paths, at any depth, of the values that a schema left out when it made `parsed` from `raw`. A null is no value. */
export function droppedPaths(raw, parsed) {
  if (!isObject(raw)) return [];

  return Object.entries(raw).flatMap(([key, value]) => {
    if (value == null) return [];

    return Object.hasOwn(parsed, key) ? droppedPaths(value, parsed[key]).map((path) => [key, ...path]) : [[key]];
  });
}

/** Whether a schema's complaint about `record` is of a word that is not among the choices that this release knows. */
export const isUnknownChoice = (record, { code, path }) =>
  ['invalid_value', 'invalid_union'].includes(code) && typeof get(record, path) === 'string';

/** The words in a record that are not among its schema's choices, such as a rounding that a later release added. */
export const unknownChoices = (schema, record) =>
  (schema.safeParse(record).error?.issues ?? [])
    .filter((issue) => isUnknownChoice(record, issue))
    .map(({ path }) => get(record, path));

/**
 * Whether a record has a choice that its schema does not know, or an unknown field in or under one of `fields`. An unknown field
 * is found only in a record that is otherwise valid.
 */
export function hasUnknownParts(schema, record, fields = Object.keys(record)) {
  const { data, error } = schema.safeParse(record);

  return error
    ? error.issues.some((issue) => isUnknownChoice(record, issue))
    : droppedPaths(record, data).some(([field]) => fields.includes(field) && !SERVER_FIELDS.includes(field));
}
