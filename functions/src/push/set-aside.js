import compact from 'lodash/compact.js';
import maxBy from 'lodash/maxBy.js';
import pick from 'lodash/pick.js';
import uniq from 'lodash/uniq.js';

import { hadReaction } from '../../../domain/medications/dose-flags.js';
import { mayRead } from '../../../domain/records/access.js';
import { sameValue } from '../../../domain/records/revisions.js';
import { isUrgent } from '../../../domain/review/review.js';
import { setWaitingReports } from '../handover/waiting-reports.js';
import { annotate, commit, flagsIfStored } from '../records/commit.js';
import { parentsAgree, parentsOf } from '../records/parents.js';
import { keepingUrgent, reviewItem, reviseReviewItem, saysOtherwise, setAsideFor } from '../records/review-items.js';
import { careRules } from '../server-rules.js';

/**
 * @typedef {object} SetAside A document in `conflicts` that holds one author's run of changes to one record.
 * @property {'conflict' | 'held'} kind
 * @property {string} cause
 * @property {string[]} opIds The operations in the run.
 * @property {object} changes Their fields in their final state. For a new record, all of it, with its `id`.
 * @property {object | null} before What the author saw in those fields, or null for a new record.
 * @property {object} record The server's copy, or the new record.
 * @property {string[]} flags Why it is urgent, if it is.
 */

export const conflictIdOf = (user, item) => `${user.id}_${item.opId}`;

export const holdsOperation = (conflict, opId) =>
  conflict.id === `${conflict.userId}_${opId}` || Boolean(conflict.opIds?.includes(opId));

const isWaitingEdit = ({ status, changes }) => status === 'open' && !changes.id;

/** Whether a new record names one of its author's that is itself still held. */
export async function hasHeldParent(unit, { user, item }) {
  for (const { entity, id } of parentsOf(item.entity, item.record)) {
    const conflicts = (await unit.get(entity, id))
      ? []
      : await setAsideFor(unit, { userId: user.id, entity, recordId: id });

    if (conflicts.some(({ status, clientId }) => status === 'open' && clientId === item.record.clientId)) return true;
  }

  return false;
}

/**
 * Voiding or removing a new record that a supervisor has already turned down leaves nothing to decide. Adds such an edit to
 * the closed conflict and gives that, or gives nothing for any other edit.
 */
export function joinTurnedDown(unit, { item, current }, { verdict: { changes }, conflicts }) {
  const last = maxBy(conflicts, 'createdAt');
  const onlyWithdraws =
    (changes.voided || changes.deleted) &&
    Object.keys(changes).every((field) => ['voided', 'voidReason', 'deleted'].includes(field));

  if (!onlyWithdraws || !last?.changes.id || last.resolution?.decision !== 'keep' || (current && !current.voided))
    return undefined;

  return reviseReviewItem(unit, 'conflicts', last, {
    changes: { ...last.changes, ...changes },
    opIds: [...(last.opIds ?? []), item.opId],
  });
}

/** The conflict that holds this item's record as a new one. A held dose that someone else has edited is judged as any other. */
export function waitingCreationOf(conflicts, item, current) {
  if (current && !(current.held && current.rev === item.base)) return undefined;

  return maxBy(
    conflicts.filter(({ changes }) => changes.id),
    ({ changes }) => changes.updatedAt,
  );
}

/** The urgent flags that a change would raise if it were applied as its author made it. */
export async function urgencyOf(unit, { user, item: { entity, record }, current }, changes) {
  // Her copy may hold an earlier change that was turned down, so only `changes` are taken from it. A void or a removal that
  // she had not seen must not hide what she reports.
  const proposed = { ...(current ?? record), ...changes, ...pick(record, 'voided', 'deleted') };
  const flags = (await parentsAgree(unit, entity, record))
    ? await flagsIfStored(unit, { entity, before: current, record: proposed, actor: user })
    : // Its client or order may be held too. What the record itself reports is urgent without them.
      compact([!proposed.voided && hadReaction(proposed) && 'reaction', proposed.injury && 'injury']);
  const isRaised = (flag) =>
    isUrgent(flag) && (!current?.flags?.includes(flag) || saysOtherwise(flag, current, proposed));

  return [...flags.filter(isRaised), ...(careRules[entity]?.waitingFlags?.(changes, current) ?? [])];
}

// The author reads her conflicts, so one for a client whom she has lost shows only the copy that she had.
const copyToShow = ({ user, item, current }) =>
  mayRead({ ...user, active: true }, item.entity, current) ? current : { ...item.record, ...item.before };

// Makes a conflict, or adds to `run`, the open one that the item follows on from. Colleagues see a `shown` record itself.
async function putConflict(unit, arrival, { run, verdict, record, changes, before, shown }) {
  const { user, item, clockErrorMs } = arrival;
  const fresh = reviewItem(unit, {
    id: conflictIdOf(user, item),
    entity: item.entity,
    record,
    kind: verdict.status,
    cause: verdict.cause,
    changes,
    before,
    opIds: [...(run?.opIds ?? []), item.opId],
    flags: await urgencyOf(unit, arrival, changes),
    reason: uniq(compact([run?.reason, item.reason])).join('\n') || null,
    clockErrorMs,
    userId: user.id,
    authorName: user.displayName,
    userIds: [user.id],
  });

  const conflict = run
    ? reviseReviewItem(unit, 'conflicts', run, {
        ...fresh,
        ...pick(run, 'id', 'kind', 'cause', 'day', 'createdAt'),
        ...keepingUrgent(run, fresh),
      })
    : unit.put('conflicts', fresh);

  await setWaitingReports(unit, conflict, shown ? [] : fresh.flags);
}

// The waiting edit that this one continues. After a sync her phone shows the server's copy again, so her next edit of a locked
// record names that copy as its base, and follows on only by its time.
function runOf(conflicts, { item, clockErrorMs }, verdict) {
  const waiting = conflicts.filter(isWaitingEdit);
  const earlier = waiting.filter(({ updatedAt }) => updatedAt <= item.record.updatedAt - clockErrorMs);

  return (
    waiting.find((one) => holdsOperation(one, item.base)) ??
    (verdict.cause === 'locked' ? maxBy(earlier, 'updatedAt') : undefined)
  );
}

/** Sets aside an edit of a record that the server has. */
export async function setEditAside(unit, arrival, { verdict, conflicts }) {
  const { item, current, clockErrorMs } = arrival;
  const run = runOf(conflicts, arrival, verdict);
  const changes = { ...run?.changes, ...verdict.changes };
  const before = pick({ ...item.before, ...run?.before }, Object.keys(changes));
  const noted = careRules[item.entity]?.onConflict?.(current, verdict.changes, { now: unit.now, clockErrorMs });

  await putConflict(unit, arrival, { run, verdict, record: copyToShow(arrival), changes, before });
  await annotate(unit, item.entity, await unit.get(item.entity, current.id), noted);
}

/**
 * Closes those of an author's waiting edits that her applied `changes` have replaced, which leaves nothing to decide. Another
 * list may lack an entry of the waiting one, and other words may play down something urgent, so those must be the same.
 */
export async function closeReplaced(unit, conflicts, { changes, saved }) {
  for (const conflict of conflicts.filter(isWaitingEdit)) {
    const { changes: waiting, flags = [] } = conflict;
    const isReplaced = (field) =>
      field in changes &&
      (sameValue(saved[field], waiting[field]) || (flags.length === 0 && !Array.isArray(waiting[field])));

    if (Object.keys(waiting).every(isReplaced) && flags.every((flag) => saved.flags?.includes(flag))) {
      reviseReviewItem(unit, 'conflicts', conflict, { status: 'closed' });
      await setWaitingReports(unit, conflict, []);
    }
  }
}

/** Holds a new record, or takes an edit into one that is held. With `shown` it is also stored, marked as held. */
export async function holdCreation(unit, arrival, { verdict, shown }) {
  const { user, item, current, waitingCreation } = arrival;
  const { entity, opId, reason } = item;
  const { day, updatedAt } = item.record;
  const record = { ...waitingCreation?.changes, ...verdict.changes, day, updatedAt };
  const run = waitingCreation?.status === 'open' ? waitingCreation : undefined;

  await putConflict(unit, arrival, { run, verdict, record, changes: record, before: null, shown });

  if (shown) {
    const changes = current ? verdict.changes : { ...record, held: true };

    await commit(unit, { entity, before: current, changes, actor: user, opId, reason, updatedAt });
  }
}
