import pick from 'lodash/pick.js';

import { DAMAGED } from './vault.js';

/**
 * How far sync has come. It is stored beside the records, and in the same writes, so the two always agree. Features may add
 * fields of their own (`progressEntries` in src/features.js).
 *
 * @typedef {object} Progress
 * @property {import('#domain/records/phone-scope.js').Scope | null} scope Null until the first pull.
 * @property {Record<string, number>} cursors By stream key, the `receivedAt` up to which the stream's changes are stored.
 * @property {import('#src/sync/coverage.js').Coverage} coverage
 * @property {Record<string, unknown[]>} resume For each unfinished download, the position of the last record stored.
 * @property {number | null} serverTime The server's clock at its last answer to a push.
 * @property {number | null} serverFormat The format that the server named in that answer.
 * @property {number | null} firstSyncAt The server's clock when the first pull ended.
 * @property {number | null} lastSyncAt The phone's clock when the last successful pull began.
 * @property {Record<string, number>} neededAt When each followed party was last needed (src/sync/following.js).
 * @property {string[] | null} regularIds The clients that it follows for a feature's reason, and not only because they were
 *   opened. Null until a reason has applied to this phone and been asked.
 * @property {string | null} lapsesCheckedOn The day on which the phone last stopped following those not needed.
 * @property {Record<string, [string, string]>} toPrune By entity, a period with records that are still to be pruned.
 */

// The fields under each storage key, with their first values. Every sync moves the cursors, so they are stored apart from
// the coverage, which is long and seldom changes.
const SYNC_ENTRIES = [
  {
    key: 'progress/cursors',
    initial: { cursors: {}, serverTime: null, serverFormat: null, firstSyncAt: null, lastSyncAt: null },
  },
  { key: 'progress/coverage', initial: { scope: null, coverage: {}, resume: {}, toPrune: {} } },
  { key: 'progress/following', initial: { neededAt: {}, regularIds: null, lapsesCheckedOn: null } },
];

export function createProgressStorage(database, featureEntries) {
  const entries = [...SYNC_ENTRIES, ...featureEntries];

  return {
    /** @returns {Promise<Progress>} */
    async read() {
      const stored = await database.read(entries.map(({ key }) => key));
      const damaged = stored.includes(DAMAGED);

      // Without its progress the phone cannot tell which records it lacks, so it starts over. The server has them all.
      if (damaged) await database.clear();

      return Object.assign({}, ...entries.map(({ initial }) => initial), ...(damaged ? [] : stored));
    },

    // The values to write, by storage key, when these fields of the progress change.
    valuesFor: (progress, changes) =>
      Object.fromEntries(
        entries
          .filter(({ initial }) => Object.keys(changes).some((field) => field in initial))
          .map(({ key, initial }) => [key, pick({ ...progress, ...changes }, Object.keys(initial))]),
      ),
  };
}
