import differenceBy from 'lodash/differenceBy.js';
import keyBy from 'lodash/keyBy.js';
import uniq from 'lodash/uniq.js';

import { isOwnRecord } from '#domain/records/access.js';
import { entities } from '#domain/records/registry.js';
import { bucketOf, currentBucketOf, currentBucketsOf } from '#src/storage/bucket-names.js';

import { jobQuery } from './download-plan.js';
import { workerParty } from './parties.js';
import { isUnknownToServer } from './streams.js';

// No stream reports a change that takes a record out of the user's reach, so a pull asks about those to which that can happen.

const readBucket = async ({ records }, name) => (await records.load([name]))[0].records;

async function remove({ records, userId }, entity, lost) {
  if (lost.length === 0) return;

  // The bucket of current records comes last, so that a purge which was cut off is made again by the next pull.
  const names = uniq([
    ...lost.map((record) => bucketOf(entity, record, userId)),
    ...lost.flatMap((record) => currentBucketsOf(entity, record, userId).slice(1)),
    currentBucketOf(entity),
  ]);

  // A newer copy that has arrived meanwhile stays.
  await records.purge(
    names,
    (_, copy) => !lost.some(({ id, receivedAt }) => id === copy.id && receivedAt >= copy.receivedAt),
  );
}

// The server takes a worker off a conflict about her dose if it changes while she is not assigned to its client. It would
// then stay open on her phone for good.
async function removeLostConflicts(context) {
  const { server, userId } = context;
  const open = await readBucket(context, currentBucketOf('conflicts'));
  const stored = open.filter((conflict) => conflict.givenIds && isOwnRecord('conflicts', conflict, userId));

  if (stored.length === 0) return;

  const stillHers = await server.find(jobQuery({ entity: 'conflicts', current: true, parties: [workerParty(userId)] }));

  await remove(context, 'conflicts', differenceBy(stored, stillHers, 'id'));
}

// The live records that the server may have passed to another client, going by what the phone knows of the one that they name.
async function findMayHavePassed(context, entity) {
  const live = await readBucket(context, currentBucketOf(entity));

  if (live.length === 0) return [];

  const { reads, mayHavePassed } = entities[entity].passing;
  const related = {};

  for (const name of reads) related[name] = keyBy(await readBucket(context, name), 'id');

  return live.filter((record) => mayHavePassed(record, related));
}

// A house's shift plans pass to another resident when the one whom they name leaves. A caregiver who serves only the one who
// left would go on seeing the house's shifts as they were.
async function removePassedRecords(context, entity) {
  const { server, userId } = context;

  for (const record of await findMayHavePassed(context, entity)) {
    const { id, clientId } = record;
    const findHers = (...more) => server.find({ collection: entity, where: [['clientId', '==', clientId], ...more] });

    // With nobody to pass to, it stays hers, and one read says so.
    if ((await findHers(['id', '==', id])).length > 0) continue;

    const inBucket = await readBucket(context, bucketOf(entity, record, userId));
    const stored = [record, ...inBucket.filter((one) => one.clientId === clientId)];

    await remove(context, entity, differenceBy(stored, await findHers(), 'id'));
  }
}

/** @param {import('./engine.js').SyncContext} context */
export async function removeLostRecords(context) {
  const { scope } = context.records.progress();

  await removeLostConflicts(context);

  for (const [entity, { passing }] of Object.entries(entities))
    if (passing && !scope.supervisor && !isUnknownToServer(entity, scope)) await removePassedRecords(context, entity);
}
