import maxBy from 'lodash/maxBy.js';
import omit from 'lodash/omit.js';

import { sameValue } from '../records/revisions.js';
import { punchesOf } from './punches.js';
import { LONG_VISIT } from './visit-span.js';

/** The answers to "Where are you?", which follows a punch away from the location. */
export const WHEREABOUTS = ['atLocation', 'withClient', 'onErrand', 'onTheWay', 'elsewhere'];

export const WHEREABOUTS_FIELDS = ['inWhereabouts', 'outWhereabouts'];

const UNCOMPARED = [...WHEREABOUTS_FIELDS, 'updatedAt', 'rev', 'pastRevs'];

export const whereaboutsField = (side) => `${side}Whereabouts`;

/** Whether an edit replaces or takes back an answer that the worker had given. */
export const changesAnswer = (before, after) =>
  WHEREABOUTS_FIELDS.some((field) => before[field] && before[field] !== after[field]);

/** Whether an edit gives an answer where there was none, and changes nothing else. */
export const isFirstAnswer = (before, after) =>
  !changesAnswer(before, after) &&
  WHEREABOUTS_FIELDS.some((field) => !before[field] && after[field]) &&
  sameValue(omit(before, UNCOMPARED), omit(after, UNCOMPARED));

/** A worker's latest punch as `{ visit, punch }`, or null if there is none recent enough to ask her about. */
export function latestPunch(visits, now) {
  const latest = maxBy(
    visits.flatMap((visit) => punchesOf(visit).map((punch) => ({ visit, punch }))),
    'punch.at',
  );

  return latest && now - latest.punch.at < LONG_VISIT ? latest : null;
}
