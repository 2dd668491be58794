import { HttpsError } from 'firebase-functions/https';

import { entities } from '../../../domain/records/registry.js';
import { NEEDS_APPROVAL } from '../../../domain/records/verdict-kinds.js';
import { decisionsFor } from '../../../domain/review/review.js';
import { changesOnDecision } from '../../../domain/review/review-outcome.js';
import { annotate, commit } from '../records/commit.js';
import { parentsAgree, withDerivedDay } from '../records/parents.js';
import { rulesOf } from '../records/rules.js';
import { markMissed } from '../shifts/missed-visits.js';
import { closeItem } from './close-item.js';

const refusal = (cause) => new HttpsError('failed-precondition', 'This cannot be decided that way now.', { cause });

async function decideChange(unit, item, decision, { seenRev, ...request }) {
  const { entity, clockErrorMs } = item;
  const stored = await unit.get(entity, item.recordId);

  if (seenRev && seenRev !== stored?.rev) throw refusal('changed');

  const decided = changesOnDecision(item, decision, stored, {
    now: unit.now,
    timezone: unit.agency.timezone,
    reason: request.reason,
  });

  // A new record that was stored before its approval loses that mark, whether it is applied or turned down.
  if (item.changes.id && stored?.[NEEDS_APPROVAL]) {
    const released = await annotate(unit, entity, stored, { [NEEDS_APPROVAL]: false });

    if (decided) await commit(unit, { entity, before: released, changes: decided, ...request });
  } else if (decided) {
    // A new record's day is derived again, since the parent that dates it may not have been stored when it arrived.
    const changes = stored
      ? rulesOf(entity).adopt?.(stored, decided, { ...unit, ...request }) || decided
      : await withDerivedDay(unit, entity, decided);
    const { updatedAt } = item.changes;

    if (!stored && !(await parentsAgree(unit, entity, changes))) throw refusal('parentMissing');
    if (!entities[entity].schema.safeParse({ ...stored, ...changes }).success) throw refusal('noLongerFits');

    await commit(unit, { entity, before: stored, changes, updatedAt, clockErrorMs, seenFlags: item.flags, ...request });
  }
}

async function carryOut(unit, item, decision, { seenRev, ...request }) {
  if (item.changes) await decideChange(unit, item, decision, { seenRev, ...request });
  else if (decision !== 'acknowledge')
    await rulesOf(item.entity).decide(unit, item.record, { ...request, decision }, { commit, annotate });
}

/**
 * Carries out a supervisor's decision on one Review item, and closes it. It refuses if the item or its record has changed since
 * she saw it: `seenAt` is the item's `updatedAt` on her screen, and `seenRev` the revision of the record in her preview.
 */
export async function decideReview(unit, actor, { collection, id, decision, reason, reasonCode, seenAt, seenRev }) {
  const item = await unit.get(collection, id);
  const choice = item && decisionsFor(item).find(({ name }) => name === decision);

  // A repeated request, as after a lost answer, changes nothing.
  if (item?.resolution?.decision === decision && item.resolution.userId === actor.id) return { [collection]: [item] };
  if (item && item.status !== 'open') throw refusal('alreadyDecided');
  if (item && item.updatedAt !== seenAt) throw refusal('changed');
  if (!choice || (choice.needsReason && !reason))
    throw new HttpsError('invalid-argument', 'That decision does not fit.');

  if (decision === 'missed') markMissed(unit, item, reasonCode);
  else await carryOut({ ...unit, decidingFor: item.userId }, item, decision, { actor, reason, seenRev });

  const closed = await closeItem(unit, { collection, item, decision, actor, reason, reasonCode });
  const record = await rulesOf(item.entity).afterDecision?.(unit, closed, { annotate });

  return { [collection]: [closed], ...(record && { [item.entity]: [record] }) };
}
