import { MINUTE } from '../calendar/days.js';

/*
 * A query is plain data, so that one description serves Firestore and records in memory:
 * { collection, where: [[field, operator, value]], orderBy, descending, after: [value, id], limit }
 * Results are ordered by orderBy and then by id, and `after` is the last row of the previous page.
 * On a phone, a query with ranges on two fields names the second as `thenBy`, and is not read in pages.
 */
const operators = {
  '==': (actual, wanted) => actual === wanted,
  '>=': (actual, wanted) => actual != null && actual >= wanted,
  '<=': (actual, wanted) => actual != null && actual <= wanted,
  in: (actual, wanted) => wanted.includes(actual),
  'array-contains': (actual, wanted) => Boolean(actual?.includes(wanted)),
  'array-contains-any': (actual, wanted) => Boolean(actual?.some((one) => wanted.includes(one))),
};

// Firestore's limit for one "in" or "array-contains-any" filter.
export const MOST_IN_VALUES = 30;

/** A write can be stored this long after the time in its `receivedAt`, so a query for changes starts that much earlier. */
export const STORING_DELAY = 5 * MINUTE;

export const matches = (record, where = []) =>
  where.every(([field, operator, value]) => operators[operator](record[field], value));

export const positionOf = (record, { orderBy }) => (orderBy ? [record[orderBy], record.id] : [record.id]);
