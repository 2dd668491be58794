import memoize from 'lodash/memoize.js';
import orderBy from 'lodash/orderBy.js';
import partition from 'lodash/partition.js';

import { foldName } from '#domain/typing/fold-text.js';

/**
 * @typedef {object} TableColumn
 * @property {string} id
 * @property {string} title
 * @property {(row: object) => ?string} text What its cell says.
 * @property {(row: object) => ?string} [detail] A smaller second line.
 * @property {(row: object) => ?(string|number)} [sortBy] By default the text, without case or accents.
 * @property {(row: object) => ?string} [searchBy] By default the text.
 * @property {(row: object) => ?string} [color] A colour token for the text.
 * @property {(row: object) => ?{ tone?: string, icon?: string }} [chip] Shows the text as a Chip.
 * @property {number} width The least. Spare room is shared in proportion.
 * @property {boolean} [numeric] Lines up on the right, sorts the largest first, and is not searched.
 * @property {boolean} [extra] Gives way while a row's panel is open.
 *
 * @typedef {{ id: string, descending?: boolean }} Sort `id` is a column's.
 */

/** The rows in a Sort's order. Blank cells come last either way, and equal ones keep their order. */
export function sortRows(rows, columns, sort) {
  const column = columns.find(({ id }) => id === sort?.id);

  if (!column) return rows;

  const { sortBy = (row) => foldName(column.text(row) ?? '') || null } = column;
  const [filled, blank] = partition(
    rows.map((row) => ({ row, key: sortBy(row) })),
    ({ key }) => key != null,
  );

  return [...orderBy(filled, 'key', sort.descending ? 'desc' : 'asc'), ...blank].map(({ row }) => row);
}

/** The Sort after a click on a column's title. */
export const nextSort = (sort, { id, numeric = false }) => ({
  id,
  descending: sort?.id === id ? !sort.descending : numeric,
});

/** Gives `search(rows, typed)`, which keeps the rows that show every typed word. It puts each row into words only once. */
export function rowSearch(columns) {
  const searched = columns.filter(({ numeric }) => !numeric);
  const wordsOf = memoize((row) =>
    foldName(searched.flatMap(({ text, searchBy = text, detail }) => [searchBy(row), detail?.(row)]).join(' ')),
  );

  wordsOf.cache = new WeakMap();

  return (rows, typed) => {
    const words = foldName(typed).split(' ').filter(Boolean);

    return words.length > 0 ? rows.filter((row) => words.every((word) => wordsOf(row).includes(word))) : rows;
  };
}
