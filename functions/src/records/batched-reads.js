import DataLoader from 'dataloader';
import memoize from 'lodash/memoize.js';

import { MOST_IN_VALUES } from '../../../domain/records/query.js';

const oncePerArguments = (make) => memoize(make, (...args) => JSON.stringify(args));

/**
 * A transaction's reads. Each is made once, and those that are asked for together share a request. Without that, a push of 500
 * records makes over 600 requests in place of about 70, and keeps its documents locked for up to ten times as long.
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

  return {
    get: (collection, id) => documents.load({ collection, id }),

    find(collection, where, limit) {
      const [field, operator, value] = where.at(-1);

      return operator === '==' && typeof value === 'string' && !limit
        ? loaderOf(collection, where.slice(0, -1), field).load(value)
        : findAlone(collection, where, limit);
    },
  };
}
