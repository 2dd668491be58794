import compact from 'lodash/compact.js';

import { subjectOfItem } from '../../../domain/records/record-subject.js';
import { entities } from '../../../domain/records/registry.js';
import { flagsOf } from '../../../domain/review/review.js';
import { setWaitingReports } from '../handover/waiting-reports.js';
import { audit } from '../records/audit.js';
import { tellWorker } from '../records/decisions.js';
import { reviseReviewItem } from '../records/review-items.js';

const KINDS = {
  apply: 'applied',
  keep: 'turnedDown',
  approve: 'approved',
  decline: 'declined',
  acknowledge: 'acknowledged',
};

// Whose work an item is, as { userId, record } pairs. A double dose has one for each entry. An alert about an order or a
// client, such as a missed dose, is nobody's.
function workIn({ entity, record, others = [], omission, changes, userId }) {
  if (changes) return [{ userId, record }];

  return entities[entity].writer === 'author'
    ? compact([omission, ...others, record]).map((one) => ({ userId: one.userId, record: one }))
    : [];
}

/** Tells each person whose work a Review item is how it was decided, unless she has been told. */
export async function tellResolution(unit, item) {
  const { entity, recordId, changes, createdAt: raisedAt } = item;
  const { decision, reason, userId, authorName, at } = item.resolution;

  for (const work of workIn(item)) {
    const id = `${item.id}_${at}_${work.record.id}`;

    if (at < unit.now && (await unit.get('decisions', id))) continue;

    tellWorker(unit, {
      id,
      kind: KINDS[decision],
      userId: work.userId,
      entity,
      record: (decision === 'apply' && (await unit.get(entity, recordId))) || work.record,
      flags: flagsOf(item),
      ...(decision === 'keep' && { changes }),
      actor: { id: userId, displayName: authorName },
      reason,
      raisedAt,
      createdAt: at,
    });
  }
}

// Records a decision that has been carried out: on the item, in the audit trail and for the worker's phone. `item` is the
// item as the supervisor saw it. Gives the closed item.
export async function closeItem(unit, { collection, item, decision, actor, reason }) {
  const { entity, recordId, clientId, userId: subjectId, day: recordDay } = item;
  const rejected = decision === 'keep' && item.changes;
  const resolution = {
    decision,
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
    after: { about: flagsOf(item) },
  });

  await tellResolution(unit, { ...item, resolution });
  if (item.changes) await setWaitingReports(unit, item, []);

  return reviseReviewItem(unit, collection, await unit.get(collection, item.id), { status: 'closed', resolution });
}
