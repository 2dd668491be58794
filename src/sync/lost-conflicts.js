import differenceBy from 'lodash/differenceBy.js';
import uniq from 'lodash/uniq.js';

import { isOwnRecord } from '#domain/records/access.js';
import { bucketOf, currentBucketOf } from '#src/storage/bucket-names.js';

import { jobQuery } from './download-plan.js';
import { workerParty } from './parties.js';

const ENTITY = 'conflicts';

/**
 * Removes the user's open conflicts about a dose that the server no longer counts as hers. The server takes her off such a
 * conflict if it changes while she is not assigned to its client, and after that no stream tells her that it was closed.
 *
 * @param {import('./engine.js').SyncContext} context
 */
export async function removeLostConflicts({ server, records, userId }) {
  const [open] = await records.load([currentBucketOf(ENTITY)]);
  const stored = open.records.filter((conflict) => conflict.givenIds && isOwnRecord(ENTITY, conflict, userId));

  if (stored.length === 0) return;

  const stillHers = await server.find(jobQuery({ entity: ENTITY, current: true, parties: [workerParty(userId)] }));
  const lost = differenceBy(stored, stillHers, 'id');

  if (lost.length === 0) return;

  // The current bucket comes last, so that a purge which was cut off is made again by the next pull.
  const names = [...uniq(lost.map((conflict) => bucketOf(ENTITY, conflict, userId))), currentBucketOf(ENTITY)];

  // A newer copy that has arrived meanwhile stays.
  await records.purge(
    names,
    (_, copy) => !lost.some(({ id, receivedAt }) => id === copy.id && receivedAt >= copy.receivedAt),
  );
}
