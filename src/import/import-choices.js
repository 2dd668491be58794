import isEqual from 'lodash/isEqual.js';
import isMatch from 'lodash/isMatch.js';

/**
 * What a supervisor has chosen in an import's preview.
 *
 * @typedef {object} Choices
 * @property {{ file: string, sheet: ?string, heading: string, field: ?string }[]} matches The columns that she has matched
 *   to a field, or with a null field has chosen not to read.
 * @property {object[]} leftOut The preview's records that she has left out, each with its spreadsheet `rows`.
 */

/** @type {Choices} */
export const NO_CHOICES = { matches: [], leftOut: [] };

const hasRow = (record, row) => record.rows.some((one) => isEqual(one, row));

/** The match for a column, which is { file, sheet, heading }. */
export const matchFor = ({ matches }, column) => matches.find((match) => isMatch(match, column));

export const withMatch = (choices, column, field) => ({
  ...choices,
  matches: [...choices.matches.filter((match) => !isMatch(match, column)), { ...column, field }],
});

export const isLeftOut = ({ leftOut }, { rows }) => rows.every((row) => leftOut.some((other) => hasRow(other, row)));

/** Leaves a record's rows out, or puts them back. One row can hold both a client and her order. */
export const withLeftOutToggled = (choices, record) => ({
  ...choices,
  leftOut: isLeftOut(choices, record)
    ? choices.leftOut.filter((other) => !record.rows.some((row) => hasRow(other, row)))
    : [...choices.leftOut, record],
});

/** The choices once a file is removed or replaced. Its headings keep their meaning, but its rows may have moved. */
export const withoutRowsOf = (choices, fileName) => ({
  ...choices,
  leftOut: choices.leftOut.filter(({ rows }) => rows.every(({ file }) => file !== fileName)),
});
