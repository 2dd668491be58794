import DataLoader from 'dataloader';
import memoize from 'lodash/memoize.js';

import { MOST_IN_VALUES } from '../../../domain/records/query.js';

const oncePerArguments = (make) => memoize(make, (...args) => JSON.stringify(args));

/**
 * A transaction's reads. Each is made once, and those that are asked for together share a request. Without that, a push of 500
 * records makes over ten times the requests, and keeps its documents locked meanwhile.
 *
 * @param {import('./database.js').Source} source
 */
export function batchReads(source) {
  const documents = new DataLoader((keys) => source.getAll(keys), { cacheKeyFn: JSON.stringify });
  const findAlone = oncePerArguments((collection, where, limit) => source.find({ collection, where, limit }));

  // Queries that differ only in the value of their last filter, such as one for each of nine days, become one "in" query.
  const loaderOf = oncePerArguments((collection, sharedFilters, field) => {
    async function findEach(values) {
      const found = await source.find({ collection, where: [...sharedFilters, [field, 'in', values]] });

      return values.map((value) => found.filter((record) => record[field] === value));
    }

    return new DataLoader(findEach, { maxBatchSize: MOST_IN_VALUES });
  });

  // A query from some value on is answered from the same one that began earlier, as a backlog's doses ask one after the other.
  const widestOf = oncePerArguments(() => ({}));

  async function findFrom(collection, where) {
    const [field, , value] = where.at(-1);
    const widest = widestOf(collection, where.slice(0, -1), field);

    if (!(widest.from <= value)) Object.assign(widest, { from: value, found: source.find({ collection, where }) });

    return (await widest.found).filter((record) => record[field] >= value);
  }

  return {
    get: (collection, id) => documents.load({ collection, id }),

    find(collection, where, limit) {
      const [field, operator, value] = where.at(-1);

      if (limit) return findAlone(collection, where, limit);
      if (operator === '>=') return findFrom(collection, where);

      return operator === '==' && typeof value === 'string'
        ? loaderOf(collection, where.slice(0, -1), field).load(value)
        : findAlone(collection, where);
    },
  };
}
