import difference from 'lodash/difference.js';
import differenceBy from 'lodash/differenceBy.js';
import partition from 'lodash/partition.js';

import { buildsOn, sameValue } from '#domain/records/revisions.js';
import { withDependents } from '#domain/versions/too-new.js';
import { codedError, SERVER_OUTDATED } from '#src/errors/coded-error.js';

import { callBatches, splitByRoute, writeBatches } from './batches.js';

// A refused item leaves only when a later one has said all that it said, or has said otherwise.
const corrects = (item, copy, old) =>
  item.record.id === old.record.id &&
  item.seq > old.seq &&
  Object.keys(old.before ?? {}).every(
    (field) => item.before?.[field] !== undefined || (copy && sameValue(copy[field], old.record[field])),
  );

// The copies are stored before their items leave the outbox, so a kill in between only sends those again.
async function storeAnswers({ account, outbox, records }, items, { answers, serverTime, format, user }) {
  const sent = new Map(items.map((item) => [item.opId, item]));
  const [refused, settled] = partition(answers, { status: 'refused' });
  const copies = {};

  for (const { opId, record, conflict } of answers) {
    if (record) (copies[sent.get(opId).entity] ??= []).push(record);
    if (conflict) (copies.conflicts ??= []).push(conflict);
  }

  const done = settled.map(({ opId }) => sent.get(opId));
  const isCorrected = (old) => settled.some(({ opId, record }) => corrects(sent.get(opId), record, old));

  if (user) await account.update({ user });
  await records.merge(copies, () => (serverTime ? { serverTime, serverFormat: format } : {}));
  await outbox.markFailed(refused.map(({ opId, cause }) => ({ opId, lastError: cause, refused: true })));
  await outbox.remove([...done, ...outbox.refused().filter(isCorrected)]);
}

// `stuck` holds the records that got no answer. What builds on one waits with it, or it would be judged out of order.
function withoutStuck(items, stuck) {
  for (const { record } of items) if (buildsOn(record, stuck)) stuck.add(record.id);

  return items.filter(({ record }) => !stuck.has(record.id));
}

// The items that the server is too old to take are sent again with the next push, and so is what builds on them. The
// connection was fine, so this is no failed attempt and makes no batch smaller.
function keepForNewerServer({ outbox }, round, opIds) {
  round.tooNew = withDependents(round.items, (item) => opIds.includes(item.opId) || round.tooNew.includes(item));

  return outbox.markFailed(
    round.tooNew.map(({ opId }) => ({ opId, lastError: SERVER_OUTDATED, refused: false, attempts: 0 })),
  );
}

async function callWith(context, items, round) {
  const { attempts, stuck } = round;

  for (const planned of callBatches(items, attempts)) {
    const batch = withoutStuck(difference(planned, round.tooNew), stuck);

    context.outbox.noteSubmitted(batch);

    const reply = await context.server.push(batch);

    await storeAnswers(context, batch, reply);
    if (reply.tooNew?.length > 0) await keepForNewerServer(context, round, reply.tooNew);
    for (const { record } of differenceBy(batch, reply.answers, round.tooNew, 'opId')) stuck.add(record.id);
  }
}

async function writeDirectly(context, batch, round) {
  const asStored = ({ record, opId }) => ({ ...record, rev: opId });

  try {
    await context.server.write(batch.map((item) => ({ collection: item.entity, record: asStored(item) })));
  } catch (error) {
    if (error.code !== 'denied' && error.code !== 'failed') throw error;

    // A denied batch stores nothing and does not say why, so the function is asked about each item.
    return callWith(context, batch, round);
  }

  // The server's own stamp comes with the next pull and replaces this one.
  const answers = batch.map((item) => ({
    opId: item.opId,
    status: 'applied',
    record: { ...asStored(item), receivedAt: 0 },
  }));

  return storeAnswers(context, batch, { answers });
}

// Sends everything in the outbox. With `greet` it calls even with nothing to send, to learn the server's time.
export async function push(context, { greet }) {
  const { outbox, server } = context;
  const items = outbox.sendable();
  const attempts = outbox.snapshot().marks[items[0]?.opId]?.attempts ?? 0;
  const [direct, called] = splitByRoute(items, outbox.wasSubmitted);
  const round = { items, attempts, stuck: new Set(), tooNew: [] };
  const unanswered = () => outbox.sendable().filter((item) => items.includes(item) && !round.tooNew.includes(item));

  if (items.length === 0 && !greet) return;

  try {
    await server.ready();
    await (called.length === 0 && greet
      ? storeAnswers(context, [], await server.push([]))
      : callWith(context, called, round));
    for (const batch of writeBatches(withoutStuck(difference(direct, round.tooNew), round.stuck), attempts))
      await writeDirectly(context, batch, round);
    if (unanswered().length > 0) throw codedError('failed', 'Sync: some items got no answer');
  } catch (error) {
    const mark = { lastError: String(error?.code ?? 'storage'), refused: error?.code === 'denied' };

    if (mark.lastError !== 'stopped') await outbox.markFailed(unanswered().map(({ opId }) => ({ opId, ...mark })));
    throw error;
  }
}
