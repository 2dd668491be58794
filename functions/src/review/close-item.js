import { DAY } from '../../../domain/calendar/days.js';
import { entities } from '../../../domain/records/registry.js';
import { subjectOfItem } from '../../../domain/review/item-subject.js';
import { flagsOf } from '../../../domain/review/review.js';
import { isRoutineAcknowledgement } from '../../../domain/standing/standing.js';
import { audit } from '../records/audit.js';
import { tellWorker } from '../records/decisions.js';
import { reviseReviewItem } from '../records/review-items.js';
import { rulesOf, sharedRules } from '../records/rules.js';

// How long a worker's phone keeps a routine acknowledgement at hand. Every visit can bring one.
const ROUTINE_SHOWN_FOR = 35 * DAY;

const KINDS = {
  apply: 'applied',
  keep: 'turnedDown',
  approve: 'approved',
  decline: 'declined',
  acknowledge: 'acknowledged',
};

// The people to tell of a decision on this item, each with her record, as [{ userId, record }]. An alert on a set-up record,
// such as an order's missed dose, is about nobody's work.
function workIn(item) {
  const { entity, record, changes, userId } = item;

  if (changes) return [{ userId, record }];
  if (entities[entity].writer !== 'author') return [];

  return (rulesOf(entity).recordsInItem?.(item) ?? [record]).map((one) => ({ userId: one.userId, record: one }));
}

/** Tells the people whose work a Review item is about how it was decided. */
export async function tellResolution(unit, item) {
  const { entity, recordId, changes, createdAt: raisedAt } = item;
  const { decision, reason, userId, authorName, at } = item.resolution;
  const outcome = { kind: KINDS[decision], flags: flagsOf(item), reason };

  for (const work of workIn(item)) {
    const id = `${item.id}_${at}_${work.record.id}`;

    // An upgrade tells of past decisions, and may be run twice.
    if (at < unit.now && (await unit.get('decisions', id))) continue;

    tellWorker(unit, {
      id,
      ...outcome,
      userId: work.userId,
      entity,
      record: (decision === 'apply' && (await unit.get(entity, recordId))) || work.record,
      ...(decision === 'keep' && { changes }),
      actor: { id: userId, displayName: authorName },
      raisedAt,
      createdAt: at,
      ...(isRoutineAcknowledgement(outcome) && { mattersUntil: at + ROUTINE_SHOWN_FOR }),
    });
  }
}

/**
 * Records a decision that has been carried out: on the item, in the audit trail and for the worker's phone. `item` is the item as
 * the supervisor saw it. Gives the closed item.
 */
export async function closeItem(unit, { collection, item, decision, actor, reason, reasonCode }) {
  const { entity, recordId, clientId, userId: subjectId, day: recordDay } = item;
  const rejected = decision === 'keep' && item.changes;
  const coded = decision === 'missed' && reasonCode && { reasonCode };
  const resolution = {
    decision,
    ...coded,
    reason: reason || null,
    userId: actor.id,
    authorName: actor.displayName,
    at: unit.now,
  };

  audit(unit, {
    actor,
    action: decision,
    entity,
    recordId,
    recordDay,
    clientId,
    subjectId,
    reason,
    rejected,
    subject: subjectOfItem(item),
    after: { about: flagsOf(item), ...coded },
  });

  await tellResolution(unit, { ...item, resolution });
  if (item.changes) await sharedRules.reportWaiting(unit, item, []);

  return reviseReviewItem(unit, collection, await unit.get(collection, item.id), { status: 'closed', resolution });
}
