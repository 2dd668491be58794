import isNil from 'lodash/isNil.js';
import omitBy from 'lodash/omitBy.js';
import sortBy from 'lodash/sortBy.js';

const BOOKKEEPING = ['history', 'rev', 'pastRevs', 'receivedAt'];

const shortCopy = (visit) => omitBy(visit, (value, field) => isNil(value) || BOOKKEEPING.includes(field));

/**
 * A worker's part has a copy of each visit that she is clocked in to, so that Review can show one that is open too long.
 *
 * @type {import('../totals/kinds.js').Kind}
 */
export const openVisitTotals = {
  by: 'userId',
  reads: { visits: ['visits', () => ({ current: true })] },
  count: ({ visits }) => (visits.length > 0 ? sortBy(visits, 'id').map(shortCopy) : null),
  outlivesDay: true,
};
