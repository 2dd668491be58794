import { useDeferredValue, useMemo, useState } from 'react';

import { nextSort, rowSearch, sortRows } from './table-rows.js';

/**
 * @typedef {object} TableFilter
 * @property {string} value
 * @property {string} label
 * @property {(row: object) => boolean} keeps
 * @property {boolean} [always] Is offered also while it keeps no row.
 * @property {string} [tone] Of its tile.
 */

/** What a Table shows of its rows. `counted` has the filters, each with the `count` of its rows. */
export function useTable({ rows, columns, filters, firstSort }) {
  const [sort, setSort] = useState(firstSort);
  const [typed, setTyped] = useState('');
  const [chosen, choose] = useState(null);
  const searched = useDeferredValue(typed);
  const filter = filters?.find(({ value }) => value === chosen);
  const search = useMemo(() => rowSearch(columns), [columns]);
  const sorted = useMemo(() => sortRows(rows, columns, sort), [rows, columns, sort]);

  return {
    shown: useMemo(
      () => search(filter ? sorted.filter(filter.keeps) : sorted, searched),
      [search, filter, sorted, searched],
    ),
    counted: useMemo(
      () => (filters ?? []).map((one) => ({ ...one, count: rows.filter(one.keeps).length })),
      [filters, rows],
    ),
    ...{ sort, searched, typed, setTyped, choose },
    chosen: filter ? chosen : null,
    sortBy: (column) => setSort(nextSort(sort, column)),
  };
}
