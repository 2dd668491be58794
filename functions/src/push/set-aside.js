import compact from 'lodash/compact.js';
import maxBy from 'lodash/maxBy.js';
import pick from 'lodash/pick.js';
import uniq from 'lodash/uniq.js';

import { mayReadInAnswer } from '../../../domain/records/access.js';
import { NEEDS_APPROVAL } from '../../../domain/records/verdict-kinds.js';
import { keepingUrgent } from '../records/alerts.js';
import { annotate, commit } from '../records/commit.js';
import { reviewItem, reviseReviewItem } from '../records/review-items.js';
import { rulesOf, sharedRules } from '../records/rules.js';
import { conflictIdOf, hasOperation, isWaitingEdit } from './find-conflicts.js';
import { urgencyOf } from './urgency.js';

/**
 * A document in `conflicts` with one author's successive changes to one record, which a supervisor decides as one.
 *
 * @typedef {object} SetAside
 * @property {string} kind 'conflict' or `NEEDS_APPROVAL`, as the verdict on the first change was.
 * @property {string} cause That verdict's cause.
 * @property {string[]} opIds The outbox items that made the changes.
 * @property {object} changes Their fields in their final state. For a new record, all of it, with its `id`.
 * @property {object | null} before What the author saw in those fields, or null for a new record.
 * @property {object} record The server's copy, or the new record.
 * @property {string[]} flags Why it is urgent, if it is.
 */

// An author can read her conflicts. If she may no longer read the record, hers carries the copy that she had and not the server's.
const copyToShow = ({ user, item, current }) =>
  mayReadInAnswer({ ...user, active: true }, item.entity, current) ? current : { ...item.record, ...item.before };

// Writes a new conflict, or adds the item to the open one that it `continues`.
async function putConflict(unit, arrival, { continues, verdict, record, changes, before, shown }) {
  const { user, item, clockErrorMs } = arrival;
  const fresh = reviewItem(unit, {
    id: conflictIdOf(user.id, item.opId),
    entity: item.entity,
    record,
    kind: verdict.status,
    cause: verdict.cause,
    changes,
    before,
    opIds: [...(continues?.opIds ?? []), item.opId],
    flags: await urgencyOf(unit, arrival, changes),
    reason: uniq(compact([continues?.reason, item.reason])).join('\n') || null,
    clockErrorMs,
    userId: user.id,
    authorName: user.displayName,
    userIds: [user.id],
  });

  const conflict = continues
    ? reviseReviewItem(unit, 'conflicts', continues, {
        ...fresh,
        ...pick(continues, 'id', 'kind', 'cause', 'day', 'createdAt'),
        ...keepingUrgent(continues, fresh),
      })
    : unit.put('conflicts', fresh);

  // Colleagues need no report of a record that they are `shown` itself.
  await sharedRules.reportWaiting(unit, conflict, shown ? [] : fresh.flags);
}

// The waiting edit on which this one was made, which it names as its `base`. Once the author's phone has synced, it shows the
// server's copy again, and her next edit names that. So an edit of a locked record also continues the last one made before it.
function editContinuedBy({ item, clockErrorMs }, { verdict, conflicts }) {
  const waiting = conflicts.filter(isWaitingEdit);
  const earlier = waiting.filter(({ updatedAt }) => updatedAt <= item.record.updatedAt - clockErrorMs);

  return (
    waiting.find((conflict) => hasOperation(conflict, item.base)) ??
    (verdict.cause === 'locked' ? maxBy(earlier, 'updatedAt') : undefined)
  );
}

/** Sets aside an edit of a record that the server has. */
export async function setEditAside(unit, arrival, { verdict, conflicts }) {
  const { item, current, clockErrorMs } = arrival;
  const continues = editContinuedBy(arrival, { verdict, conflicts });
  const changes = { ...continues?.changes, ...verdict.changes };
  const before = pick({ ...item.before, ...continues?.before }, Object.keys(changes));
  const noted = rulesOf(item.entity).onConflict?.(current, verdict.changes, { now: unit.now, clockErrorMs });

  await putConflict(unit, arrival, { continues, verdict, record: copyToShow(arrival), changes, before });
  await annotate(unit, item.entity, await unit.get(item.entity, current.id), noted);
}

/**
 * Sets aside a new record, or adds an edit to a new record that already waits. With `shown`, the record is also stored for
 * colleagues to see, marked as needing approval.
 */
export async function setCreationAside(unit, arrival, { verdict, shown }) {
  const { user, item, current, waitingCreation } = arrival;
  const { entity, opId, reason } = item;
  const record = { ...waitingCreation?.changes, ...verdict.changes, ...pick(item.record, 'day', 'updatedAt') };
  const continues = waitingCreation?.status === 'open' ? waitingCreation : undefined;

  await putConflict(unit, arrival, { continues, verdict, record, changes: record, before: null, shown });

  if (shown) {
    const changes = current ? verdict.changes : { ...record, [NEEDS_APPROVAL]: true };

    await commit(unit, { entity, before: current, changes, actor: user, opId, reason, updatedAt: record.updatedAt });
  }
}
