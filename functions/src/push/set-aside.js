import compact from 'lodash/compact.js';
import maxBy from 'lodash/maxBy.js';
import pick from 'lodash/pick.js';
import uniq from 'lodash/uniq.js';

import { mayRead } from '../../../domain/access.js';
import { isUrgent } from '../../../domain/review.js';
import { careRules } from '../care/index.js';
import { annotate, commit, flagsIfStored } from '../records/commit.js';
import { parentsAgree } from '../records/parents.js';
import { keepingUrgent, reviewItem, reviseReviewItem, saysOtherwise } from '../records/review-items.js';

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

/** The conflict that holds this item's record as a new one. A held dose that someone else has edited is judged as any other. */
export function heldCreationOf(conflicts, item, current) {
  if (current && !(current.held && current.rev === item.base)) return undefined;

  return maxBy(
    conflicts.filter(({ changes }) => changes.id),
    ({ changes }) => changes.updatedAt,
  );
}

/** The urgent flags that a change would raise if it were applied as its author made it. */
export async function urgencyOf(unit, { user, item: { entity, record }, current }, changes) {
  const flags = (await parentsAgree(unit, entity, record))
    ? await flagsIfStored(unit, { entity, before: current, record: { ...current, ...record }, actor: user })
    : // Its client or order may be held too. What the record itself reports is urgent without them.
      ['reaction', 'injury'].filter((field) => record[field]);
  const isRaised = (flag) =>
    isUrgent(flag) && (!current?.flags?.includes(flag) || saysOtherwise(flag, current, record));

  return [...flags.filter(isRaised), ...(careRules[entity]?.waitingFlags?.(changes) ?? [])];
}

// The author reads her conflicts, so one for a client whom she has lost shows only the copy that she had.
const copyToShow = ({ user, item, current }) =>
  mayRead({ ...user, active: true }, item.entity, current) ? current : { ...item.record, ...item.before };

// Makes a conflict, or adds to `run`, the open one that the item follows on from.
async function putConflict(unit, arrival, { run, verdict, record, changes, before }) {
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

  if (!run) return unit.put('conflicts', fresh);

  return reviseReviewItem(unit, 'conflicts', run, {
    ...fresh,
    ...pick(run, 'id', 'kind', 'cause', 'day', 'createdAt'),
    ...keepingUrgent(run, fresh),
  });
}

/** Sets aside an edit of a record that the server has. */
export async function setEditAside(unit, arrival, { verdict, conflicts }) {
  const { item, current, clockErrorMs } = arrival;
  const run = conflicts.find((one) => one.status === 'open' && !one.changes.id && holdsOperation(one, item.base));
  const changes = { ...run?.changes, ...verdict.changes };
  const before = pick({ ...item.before, ...run?.before }, Object.keys(changes));
  const noted = careRules[item.entity]?.onConflict?.(current, verdict.changes, { now: unit.now, clockErrorMs });

  await putConflict(unit, arrival, { run, verdict, record: copyToShow(arrival), changes, before });
  await annotate(unit, item.entity, current, noted);
}

/** Holds a new record, or takes an edit into one that is held. With `shown` it is also stored, marked as held. */
export async function holdCreation(unit, arrival, { verdict, shown }) {
  const { user, item, current, heldCreation } = arrival;
  const { entity, opId, reason } = item;
  const { day, updatedAt } = item.record;
  const record = { ...heldCreation?.changes, ...verdict.changes, day, updatedAt };
  const run = heldCreation?.status === 'open' ? heldCreation : undefined;

  await putConflict(unit, arrival, { run, verdict, record, changes: record, before: null });

  if (shown) {
    const changes = current ? verdict.changes : { ...record, held: true };

    await commit(unit, { entity, before: current, changes, actor: user, opId, reason, updatedAt });
  }
}
