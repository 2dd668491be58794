import groupBy from 'lodash/groupBy.js';
import orderBy from 'lodash/orderBy.js';

import { stillCounts } from '../records/voiding.js';
import { isOutsideLimits } from './reading-limits.js';

/** The kind of hand-over news that a new or changed reading is. See domain/handover/handover.js. */
export function readingKind(reading) {
  if (!stillCounts(reading)) return 'readingVoided';
  if (isOutsideLimits(reading)) return 'outsideLimits';

  return reading.readingType === 'seizure' ? 'seizure' : 'reading';
}

/** Keeps the newest item of each kind and type, with the number of `others`, since a week can bring dozens of readings. */
export const newestReadingNews = (news) =>
  Object.values(groupBy(news, ({ kind, record }) => [kind, record.readingType])).map((alike) => {
    const [newest] = orderBy(alike, ['at', 'record.createdAt'], ['desc', 'desc']);

    // The key names them all, so that an older one which arrives late is news again.
    return {
      ...newest,
      key: alike
        .map(({ key }) => key)
        .sort()
        .join(),
      others: alike.length - 1,
    };
  });
