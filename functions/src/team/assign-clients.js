import chunk from 'lodash/chunk.js';
import difference from 'lodash/difference.js';
import map from 'lodash/map.js';
import partition from 'lodash/partition.js';
import sumBy from 'lodash/sumBy.js';
import union from 'lodash/union.js';
import xor from 'lodash/xor.js';

import { sharesProgram, withClients } from '../../../domain/records/assignment.js';
import { nextUpdatedAt } from '../../../domain/records/revisions.js';
import { inUnit } from '../records/unit-of-work.js';

// Firestore's rules read a member's `clientIds`, so a client who joins or leaves a program changes all of its members. A
// transaction may write 10 MiB, and 500 members with 1,000 clients each come to 15.

const MOST_MEMBERS_AT_ONCE = 50;
const MOST_IDS_AT_ONCE = 50_000;
const MEMBERS_PER_BATCH = 20;

/**
 * A large program's document in `assignmentQueues`, under the program's id.
 *
 * @typedef {object} AssignmentQueue
 * @property {string[]} clientIds Clients who have joined or left the program, and for whom its members are still to be updated.
 */
export const QUEUES = 'assignmentQueues';

const membersOf = (programId) => [['programIds', 'array-contains', programId]];

// The members whose lists must gain or lose any of these clients, by the programs that both are in now, with their new lists.
const reassigned = (members, clients, now) => members.flatMap((member) => withChanges(member, clients, now) ?? []);

function withChanges(member, clients, now) {
  const [served, others] = partition(clients, (client) => sharesProgram(member, client)).map((some) => map(some, 'id'));
  const gained = served.filter((id) => !member.clientIds.includes(id));
  const lost = others.filter((id) => member.clientIds.includes(id));

  if (gained.length + lost.length === 0) return null;

  // `withClients` notes the lost clients, and would be slow for each of the thousands that an import adds.
  const changed =
    lost.length > 0
      ? withClients(member, difference([...member.clientIds, ...gained], lost), now)
      : { ...member, clientIds: [...member.clientIds, ...gained] };

  return { ...changed, updatedAt: nextUpdatedAt(member, now) };
}

const idCount = ({ clientIds, formerClientIds = [] }) => clientIds.length + formerClientIds.length;

const fitInTransaction = (unit, members) =>
  members.length <= MOST_MEMBERS_AT_ONCE &&
  sumBy(union(unit.allWritten('users'), members), idCount) <= MOST_IDS_AT_ONCE;

/**
 * Updates the members of the programs that a client has joined or left. A small program's members change in the client's own
 * transaction. A large program gets the client in its queue, which `workQueue` works through straight afterwards.
 */
export async function assignClient(unit, client, before) {
  for (const programId of xor(before?.programIds, client.programIds)) {
    const members = await unit.find('users', membersOf(programId), MOST_MEMBERS_AT_ONCE + 1);

    if (fitInTransaction(unit, members)) {
      for (const member of reassigned(members, [client], unit.now)) unit.put('users', member);
    } else {
      const queue = await unit.get(QUEUES, programId);

      unit.put(QUEUES, { ...queue, id: programId, clientIds: union(queue?.clientIds, [client.id]) });
    }
  }
}

/**
 * Updates a program's members for the clients in its queue, a batch at a time, and then empties the queue. Each batch goes by
 * the clients and members as they are then, so runs may overlap, be repeated or come in any order. A run stops once the queue
 * has changed, because that change starts a run of its own, for all that is queued.
 *
 * @param {{ agency: object, after: ?AssignmentQueue }} write
 */
export async function workQueue(database, { agency, after: queue, clock = Date.now }) {
  if (!queue?.clientIds.length) return;

  const unlessChanged = (work) =>
    inUnit(database, { agency, now: clock() }, async (unit) => {
      const isUnchanged = (await unit.get(QUEUES, queue.id))?.receivedAt === queue.receivedAt;

      if (isUnchanged) await work(unit);

      return isUnchanged;
    });
  const members = await database.find(agency.id, { collection: 'users', where: membersOf(queue.id), fields: ['id'] });

  for (const memberIds of chunk(map(members, 'id'), MEMBERS_PER_BATCH)) {
    const isDone = await unlessChanged(async (unit) => {
      const read = (collection, ids) => Promise.all(ids.map((id) => unit.get(collection, id)));
      const [clients, batch] = await Promise.all([read('clients', queue.clientIds), read('users', memberIds)]);

      // Every supervisor's phone would otherwise download all the members again. Her screens go by their `programIds`.
      for (const member of reassigned(batch, clients, unit.now)) unit.putQuietly('users', member);
    });

    if (!isDone) return;
  }

  await unlessChanged((unit) => unit.put(QUEUES, { ...queue, clientIds: [] }));
}

/** Works through any queue that its trigger has left, so that nobody keeps a client for good because the trigger kept failing. */
export async function sweepQueues({ database, agency, clock }) {
  for (const queue of await database.find(agency.id, { collection: QUEUES }))
    await workQueue(database, { agency, after: queue, clock });
}
