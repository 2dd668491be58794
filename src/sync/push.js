import difference from 'lodash/difference.js';
import differenceBy from 'lodash/differenceBy.js';
import partition from 'lodash/partition.js';

import { buildsOn, sameValue } from '#domain/records/revisions.js';
import { withDependents } from '#domain/versions/too-new.js';
import { codedError, SERVER_OUTDATED } from '#src/errors/coded-error.js';

import { callBatches, splitByRoute, writeBatches } from './batches.js';

// Whether an accepted item makes an earlier, refused one needless. It does if each field that the refused item changed is
// changed again by `item`, or already has that value in `copy`, the server's record.
const corrects = (item, copy, refusedItem) =>
  item.record.id === refusedItem.record.id &&
  item.seq > refusedItem.seq &&
  Object.keys(refusedItem.before ?? {}).every(
    (field) => item.before?.[field] !== undefined || (copy && sameValue(copy[field], refusedItem.record[field])),
  );

// The copies are stored before their items leave the outbox, so a kill in between only sends those again.
async function storeAnswers({ account, outbox, records }, items, { answers, serverTime, format, user }) {
  const sent = new Map(items.map((item) => [item.opId, item]));
  const [refused, accepted] = partition(answers, { status: 'refused' });
  const copies = {};

  for (const { opId, record, conflict } of answers) {
    if (record) (copies[sent.get(opId).entity] ??= []).push(record);
    if (conflict) (copies.conflicts ??= []).push(conflict);
  }

  const done = accepted.map(({ opId }) => sent.get(opId));
  const isCorrected = (refusedItem) =>
    accepted.some(({ opId, record }) => corrects(sent.get(opId), record, refusedItem));

  if (user) await account.update({ user });
  await records.merge(copies, () => (serverTime ? { serverTime, serverFormat: format } : {}));
  await outbox.markFailed(refused.map(({ opId, cause }) => ({ opId, lastError: cause, refused: true })));
  await outbox.remove([...done, ...outbox.refused().filter(isCorrected)]);
}

// `stuck` has the ids of records whose item got no answer. Their later edits and their child records are left for the next
// push too, since the server would refuse an item whose record or parent it lacks.
function withoutStuck(items, stuck) {
  for (const { record } of items) if (buildsOn(record, stuck)) stuck.add(record.id);

  return items.filter(({ record }) => !stuck.has(record.id));
}

// The items that the server is too old to take are sent again with the next push, and so is what builds on them. The
// connection was fine, so this is no failed attempt and makes no batch smaller.
function keepForNewerServer({ outbox }, run, opIds) {
  run.tooNew = withDependents(run.items, (item) => opIds.includes(item.opId) || run.tooNew.includes(item));

  return outbox.markFailed(
    run.tooNew.map(({ opId }) => ({ opId, lastError: SERVER_OUTDATED, refused: false, attempts: 0 })),
  );
}

async function callPushChanges(context, items, run) {
  const { attempts, stuck } = run;

  for (const planned of callBatches(items, attempts)) {
    const batch = withoutStuck(difference(planned, run.tooNew), stuck);

    context.outbox.noteSubmitted(batch);

    const reply = await context.server.push(batch);

    await storeAnswers(context, batch, reply);
    if (reply.tooNew?.length > 0) await keepForNewerServer(context, run, reply.tooNew);
    for (const { record } of differenceBy(batch, reply.answers, run.tooNew, 'opId')) stuck.add(record.id);
  }
}

async function writeDirectly(context, batch, run) {
  const asStored = ({ record, opId }) => ({ ...record, rev: opId });

  try {
    await context.server.write(batch.map((item) => ({ collection: item.entity, record: asStored(item) })));
  } catch (error) {
    if (error.code !== 'denied' && error.code !== 'failed') throw error;

    // A denied batch stores nothing and does not say why, so it goes to pushChanges, which answers for each item.
    return callPushChanges(context, batch, run);
  }

  // A direct write returns no copy. With a `receivedAt` of 0, this one is replaced as soon as the server's arrives.
  const answers = batch.map((item) => ({
    opId: item.opId,
    status: 'applied',
    record: { ...asStored(item), receivedAt: 0 },
  }));

  return storeAnswers(context, batch, { answers });
}

/**
 * Sends every item in the outbox that has not been refused. With `needsServerTime` it calls pushChanges even if there is
 * nothing to send, because the answer has the server's time.
 *
 * @param {import('./engine.js').SyncContext} context
 */
export async function push(context, { needsServerTime }) {
  const { outbox, server } = context;
  const items = outbox.sendable();
  const attempts = outbox.snapshot().marks[items[0]?.opId]?.attempts ?? 0;
  const [direct, called] = splitByRoute(items, outbox.wasSubmitted);
  // What this push has learned so far, which each of its batches reads and adds to.
  const run = { items, attempts, stuck: new Set(), tooNew: [] };
  const unanswered = () => outbox.sendable().filter((item) => items.includes(item) && !run.tooNew.includes(item));

  if (items.length === 0 && !needsServerTime) return;

  try {
    await server.ready();
    await (called.length === 0 && needsServerTime
      ? storeAnswers(context, [], await server.push([]))
      : callPushChanges(context, called, run));
    for (const batch of writeBatches(withoutStuck(difference(direct, run.tooNew), run.stuck), attempts))
      await writeDirectly(context, batch, run);
    if (unanswered().length > 0) throw codedError('failed', 'Sync: some items got no answer');
  } catch (error) {
    const mark = { lastError: String(error?.code ?? 'storage'), refused: error?.code === 'denied' };

    if (mark.lastError !== 'stopped') await outbox.markFailed(unanswered().map(({ opId }) => ({ opId, ...mark })));
    throw error;
  }
}
