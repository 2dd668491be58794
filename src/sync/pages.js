import { positionOf } from '#domain/records/query.js';
import { isOfflineError } from '#src/errors/coded-error.js';

// A page is small enough for a weak connection. Several are stored together, since each write also redraws the screens.
export const PAGE_SIZE = 500;
const PAGES_A_WRITE = 8;

// Gives a query's next `records` from the position `start`, and as `after` the position to go on from if there may be more.
export async function findPages(server, query, start) {
  const records = [];
  let after = start;

  do {
    try {
      const page = await server.find({ ...query, after, limit: PAGE_SIZE });

      records.push(...page);
      after = page.length === PAGE_SIZE ? positionOf(page.at(-1), query) : undefined;
    } catch (error) {
      // The pages that have arrived are returned for storing. If the connection is still down, the next call throws.
      if (records.length > 0 && isOfflineError(error)) break;
      throw error;
    }
  } while (after && records.length < PAGES_A_WRITE * PAGE_SIZE);

  return { records, after };
}
