import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import orderBy from 'lodash/orderBy.js';

import { DAY } from '../calendar/days.js';
import { VALUE_FIELDS } from '../readings/reading-types.js';
import { entities } from '../records/registry.js';
import { isUrgent } from '../review/review.js';

/**
 * What a supervisor decided about one person's work. The server writes it to `decisions`, which only that person downloads.
 *
 * @typedef {object} Decision
 * @property {string} id
 * @property {'applied'|'turnedDown'|'approved'|'declined'|'acknowledged'|'added'|'corrected'|'voided'|'removed'|'restored'|'replaced'} kind
 * @property {string} userId Whose work it was.
 * @property {string} entity
 * @property {import('../records/record-subject.js').Subject} subject The record, as the decision left it.
 * @property {{ userId: string, authorName: string }} by The supervisor.
 * @property {?string} reason
 * @property {object} [changes] The worker's own values, where they were turned down, or replaced by a crossing edit.
 * @property {string[]} [flags] Why the record was in Review, for a decision that was made there.
 * @property {number} [raisedAt] When it came into Review.
 * @property {number} [mattersUntil] When it stops showing on its record. Only a routine acknowledgement does.
 * @property {number} createdAt
 */

/**
 * What the server has said about the signed-in person's work.
 *
 * @typedef {object} OwnWork
 * @property {object[]} waiting The person's changes that wait for a supervisor, as `conflicts` documents.
 * @property {Decision[]} decisions The decisions that still show on their records, newest first.
 * @property {Decision[]} unseen The decisions that Home shows until the person has seen them.
 * @property {(recordId: string) => Decision[]} decisionsOn The decisions on one record.
 */

// A phone cannot know which decisions its user saw on another phone, so a new phone shows all from this long before its
// first sync.
const SHOWN_BEFORE_FIRST_SYNC = 35 * DAY;

const ACCEPTING = ['applied', 'approved'];
const REJECTING = ['turnedDown', 'declined', 'replaced'];

// The fields that raise a flag. Other flags, such as 'reaction' and 'injury', are named after theirs.
const FIELDS_BY_FLAG = { outsideLimits: Object.values(VALUE_FIELDS).flat(), severeBehavior: ['intensity'] };

export const overrulesWorker = ({ kind }) => ![...ACCEPTING, 'acknowledged', 'added', 'restored'].includes(kind);

/**
 * Whether a supervisor merely saw a routine flag, such as weak GPS. Any visit can bring such a decision, so Home leaves
 * them out.
 */
export const isRoutineAcknowledgement = ({ kind, reason, flags }) =>
  kind === 'acknowledged' && !reason && !flags.some(isUrgent);

/** @returns {OwnWork} */
export function ownWork({ conflicts, decisions, seenIds, firstSyncAt }) {
  const newestFirst = orderBy(decisions, 'createdAt', 'desc');
  const seen = new Set(seenIds);
  const since = (firstSyncAt ?? Infinity) - SHOWN_BEFORE_FIRST_SYNC;
  const byRecord = new Map(Object.entries(groupBy(newestFirst, 'subject.id')));

  return {
    waiting: conflicts.filter(({ status, changes }) => status === 'open' && changes),
    decisions: newestFirst,
    unseen: newestFirst
      .filter(({ id, by, userId, createdAt }) => by.userId !== userId && createdAt >= since && !seen.has(id))
      .filter((decision) => !isRoutineAcknowledgement(decision)),
    decisionsOn: (recordId) => byRecord.get(recordId) ?? [],
  };
}

// The latest decision that turned down the signed-in person's change to a record, while the record should still show
// it. A care record shows the decision until a later change by that person is applied. A set-up record is shared by all
// supervisors, so it shows the decision only until the person has seen it.
function rejectionOf(record, { decisionsOn, unseen }) {
  const decisions = decisionsOn(record.id);
  const last = decisions.find(({ kind }) => REJECTING.includes(kind));

  if (!last) return null;
  if (entities[last.entity]?.writer !== 'author') return unseen.includes(last) ? last : null;

  const changedSince =
    record.history?.some(({ userId, at }) => userId === last.userId && at > last.createdAt) ||
    decisions.some(({ kind, raisedAt }) => ACCEPTING.includes(kind) && raisedAt > last.createdAt);

  return changedSince ? null : last;
}

/**
 * Where a record stands for the signed-in person. Every badge, Home and Unsent work go by this.
 *
 * @param {object} record As a query gives it, with `sync` while it has changes in the outbox.
 * @param {OwnWork} work
 * @returns {{ state: 'notAccepted'|'onPhone'|'waiting'|'turnedDown'|'sent', conflict?: object, decision?: Decision }}
 */
export function standingOf(record, work) {
  if (record.sync) return { state: record.sync === 'refused' ? 'notAccepted' : 'onPhone' };

  const conflict = work.waiting.find(({ recordId }) => recordId === record.id);

  if (conflict || record.held) return { state: 'waiting', conflict };

  const decision = rejectionOf(record, work);

  return decision ? { state: 'turnedDown', decision } : { state: 'sent' };
}

/**
 * The latest of the decisions that dealt with `flags` on the person's record, or undefined while any flag is still in
 * Review.
 */
export function reviewOf(record, flags, { decisionsOn }) {
  // A record goes back to Review when a field that raised its flag is changed.
  const fieldsOf = (flag) => FIELDS_BY_FLAG[flag] ?? [flag];
  const changedSince = (flag, { createdAt }) =>
    record.history?.some(({ at, after }) => at > createdAt && fieldsOf(flag).some((field) => field in after));
  const reviews = flags.map((flag) =>
    decisionsOn(record.id).find((decision) => decision.flags?.includes(flag) && !changedSince(flag, decision)),
  );

  return reviews.every(Boolean) ? maxBy(reviews, 'createdAt') : undefined;
}
