import { HttpsError } from 'firebase-functions/https';

import { entities } from '../../../domain/entities.js';
import { decisionsFor } from '../../../domain/review.js';
import { careRules } from '../care/index.js';
import { decideTimeRequest } from '../care/time-requests.js';
import { annotate, commit } from '../records/commit.js';
import { parentsAgree } from '../records/parents.js';
import { closeItem } from './close-item.js';

const refusal = (cause) => new HttpsError('failed-precondition', 'This cannot be decided that way now.', { cause });

async function applyChange(unit, item, current, request) {
  const { entity, clockErrorMs } = item;

  if (!current && !(await parentsAgree(unit, entity, item.changes))) throw refusal('parentMissing');
  // Two held copies of one new record may be accepted in either order, and the later one stands.
  if (current && item.changes.id && item.changes.updatedAt <= current.updatedAt) return current;

  const changes =
    (current && careRules[entity]?.adopt?.(current, item.changes, { ...unit, ...request })) || item.changes;

  if (!entities[entity].schema.safeParse({ ...current, ...changes }).success) throw refusal('noLongerFits');

  return commit(unit, {
    entity,
    before: current,
    changes,
    updatedAt: item.changes.updatedAt,
    clockErrorMs,
    seenFlags: item.flags,
    ...request,
  });
}

async function carryOut(unit, item, decision, request) {
  const { entity } = item;
  const current = await unit.get(entity, item.recordId);

  if (decision === 'approve' || decision === 'decline') {
    return decideTimeRequest(unit, current, { ...request, approve: decision === 'approve' });
  }

  // A held dose is already on its slot, so accepting it lifts the hold and turning it down voids it.
  if (item.changes?.id && current?.held) {
    const released = await annotate(unit, entity, current, { held: false });
    const changes = { voided: true, voidReason: request.reason };

    return decision === 'keep' ? commit(unit, { entity, before: released, changes, ...request }) : released;
  }

  return decision === 'apply' ? applyChange(unit, item, current, request) : current;
}

// Closes one Review item. `seenAt` is the item's updatedAt as the supervisor saw it, so that she decides nothing unseen.
export async function decideReview(unit, actor, { collection, id, decision, reason, seenAt }) {
  const item = await unit.get(collection, id);
  const choice = item && decisionsFor(item).find(({ name }) => name === decision);

  // A repeated request, as after a lost answer, changes nothing.
  if (item?.resolution?.decision === decision && item.resolution.userId === actor.id) return { [collection]: [item] };
  if (item && item.status !== 'open') throw refusal('alreadyDecided');
  if (item && item.updatedAt !== seenAt) throw refusal('changed');
  if (!choice || (choice.needsReason && !reason))
    throw new HttpsError('invalid-argument', 'That decision does not fit.');

  await carryOut({ ...unit, decidingFor: item.userId }, item, decision, { actor, reason });

  return { [collection]: [await closeItem(unit, { collection, item, decision, actor, reason })] };
}
