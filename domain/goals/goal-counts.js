import groupBy from 'lodash/groupBy.js';
import isEmpty from 'lodash/isEmpty.js';
import mapValues from 'lodash/mapValues.js';
import merge from 'lodash/merge.js';
import omitBy from 'lodash/omitBy.js';
import pickBy from 'lodash/pickBy.js';

import { DAY, dayOf, daysBetween } from '../calendar/days.js';
import { nextUpdatedAt } from '../records/revisions.js';
import { countsBy, countTrials } from './goal-rates.js';

// Home shows 30 days. The rest allows for time zones and for a phone whose clock is behind.
const COUNTED_DAYS = 35;

const asRow = ({ success, fail, prompted }) => [success, fail, prompted];

/**
 * A goal's `goalCounts` record with some days counted afresh. `trials` must be all of the goal's trials on those days.
 * The server keeps this record so that a supervisor's phone need not download the agency's trials. Its `byWorker` is {
 * [userId]: { [day]: [success, fail, prompted] } }.
 */
export function withTrialsCounted(record, trials, now) {
  const [{ goalId, clientId }] = trials;
  const counted = mapValues(groupBy(trials, 'userId'), (own) => mapValues(countsBy(own, 'day'), asRow));
  const recent = (days) => pickBy(days, (_, day) => daysBetween(day, dayOf(now, 'UTC')) < COUNTED_DAYS);

  return {
    ...record,
    id: goalId,
    clientId,
    byWorker: omitBy(mapValues(merge({}, record?.byWorker, counted), recent), isEmpty),
    mattersUntil: now + COUNTED_DAYS * DAY,
    updatedAt: nextUpdatedAt(record, now),
    deleted: false,
  };
}

/** A goal's counts in a period, over everyone or for one worker. */
export function countsBetween({ byWorker }, from, to, userId) {
  const sum = countTrials();

  for (const days of userId ? [byWorker[userId]] : Object.values(byWorker)) {
    for (const day in days) {
      if (day < from || day > to) continue;

      sum.success += days[day][0];
      sum.fail += days[day][1];
      sum.prompted += days[day][2];
    }
  }

  return sum;
}
