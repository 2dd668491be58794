import { daysBetween, FIRST_DAY } from '../calendar/days.js';
import { shortHash } from './short-hash.js';

/**
 * The document of this id in `totals` lists, as `days`, the days whose totals the server keeps up to date. While the recounts are
 * late, its `behindSince` is the time of the oldest change that the totals lack.
 *
 * @typedef {object} KeptDay
 * @property {import('./kinds.js').TotalsDay} when
 * @property {string[]} kinds The kinds that are counted.
 * @property {number} begunAt When its first count began. It also tells this day's shards from what they held before.
 * @property {boolean} counted False until that count has ended.
 */
export const KEPT_DAYS_ID = 'days';

/**
 * Every other document in `totals` is a shard, with a share of one kind's parts. A change sends phones only its own shard.
 *
 * @typedef {object} Shard
 * @property {string} kind
 * @property {string} day
 * @property {number} begunAt As on its day.
 * @property {string} parts The parts by their keys, as JSON, which is far smaller on the wire than Firestore's own maps.
 */
const SHARDS = 32;

/** Stands in a shard in place of a part whose count threw an error. */
export const UNCOUNTED = 'uncounted';

// Only today and tomorrow are kept, so even and odd days take turns in two sets of documents.
export const shardIdOf = (kind, day, key) => `${kind}_${daysBetween(FIRST_DAY, day) % 2}_${shortHash(key) % SHARDS}`;

export const isShardOf = ({ when, begunAt }, shard) => shard?.day === when.day && shard.begunAt === begunAt;

/** The one of the kept `days` that has these kinds for this day, under the agency's present time zone and week. */
export const findKeptDay = (days, when, kinds) =>
  days?.find(
    (kept) =>
      Object.keys(when).every((field) => kept.when[field] === when[field]) &&
      kinds.every((kind) => kept.kinds.includes(kind)),
  );
