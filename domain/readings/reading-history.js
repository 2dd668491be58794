import countBy from 'lodash/countBy.js';
import orderBy from 'lodash/orderBy.js';
import range from 'lodash/range.js';

import { addDays, daysBetween } from '../calendar/days.js';
import { stillCounts } from '../records/voiding.js';

// A second try within the same minute has the same `at`.
export const newestFirst = (readings) => orderBy(readings, ['at', 'createdAt'], ['desc', 'desc']);

export const ofType = (readings, type) => readings.filter(({ readingType }) => readingType === type);

/** The newest reading of a type that is not voided, if there is one. */
export const latestReading = (readings, type) => newestFirst(ofType(readings, type)).find(stillCounts);

/** How many readings fall in each of the last `spans` periods of `days` days, oldest first. The last period ends `today`. */
export function countsBySpan(readings, { today, spans, days }) {
  const counts = countBy(readings.filter(stillCounts), ({ day }) => Math.floor(daysBetween(day, today) / days));

  return range(spans - 1, -1).map((ago) => ({ from: addDays(today, 1 - (ago + 1) * days), count: counts[ago] ?? 0 }));
}
