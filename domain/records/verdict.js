import without from 'lodash/without.js';

import { DAY } from '../calendar/days.js';
import { isCorrection, isLocked, isSupervisor, writeRefusal } from './access.js';
import { assignmentTo } from './assignment.js';
import { mergeByField } from './merge.js';
import { dayAfterEdit } from './record-day.js';
import { entities, fixedFields } from './registry.js';
import { changedFields, sameValue, valuesOf } from './revisions.js';

/**
 * @typedef {object} Arrival An outbox item as it reaches the server.
 * @property {object} item The well-formed item.
 * @property {object | null} current The server's copy of its record.
 * @property {object} [waitingCreation] The conflict that holds the record, if the sender's creation of it was held.
 * @property {object} user The sender.
 * @property {number} now The server's time.
 * @property {number} [clockErrorMs] How far the phone's clock is ahead of it.
 * @property {string} timezone The agency's.
 *
 * @typedef {object} Verdict
 * @property {'applied' | 'conflict' | 'held' | 'refused'} status
 * @property {string} [cause] Why it was not applied.
 * @property {object} [changes] The fields to write or to set aside. For a new record, all of it.
 * @property {object} [superseded] The values of an applied edit that a later edit had already replaced.
 */

const refused = (cause) => ({ status: 'refused', cause });
const held = (cause, changes) => ({ status: 'held', cause, changes });
const conflict = (changes) => ({ status: 'conflict', cause: 'stale', changes });

// The fields that an edit sets. `day` is never among them, since the server derives it.
function changesOf({ entity, record, before }, copy) {
  const named = before ? Object.keys(before) : changedFields(copy, record);

  return valuesOf(record, without(named, 'day', 'updatedAt', ...fixedFields(entity)));
}

// Why all that this user sends for the record's client must wait for a supervisor, or null.
function senderCause({ item: { entity, record }, user, now }) {
  const accepted = entities[entity].assigneesOnly ? ['current'] : ['current', 'recent'];

  if (!user.active) return 'inactive';

  return accepted.includes(assignmentTo(user, record.clientId, now)) ? null : 'unassigned';
}

function editRefusal({ item: { entity, record, reason }, user, timezone }, { copy, before = copy, changes }) {
  const after = { ...before, ...changes };

  if (fixedFields(entity).some((field) => !sameValue(record[field], copy[field]))) return 'foreign';

  const refusal = writeRefusal({ user, entity, before, after, fields: Object.keys(changes), reason, timezone });

  return refusal || (!entities[entity].movesDay && dayAfterEdit(entity, before, after, timezone) && 'malformed');
}

// Whether the author's copy, with her edit, says all that the server's does. A match in her own fields alone is not enough,
// since her next edit could then overwrite what she never saw.
const agreesWith = (current, { entity, record }) =>
  changedFields(current, valuesOf(record, without(Object.keys(entities[entity].schema.shape), 'day'))).length === 0;

// Settles an edit against those that reached the server after its author last saw the record.
function judgeCrossing({ item, current, now, timezone }, changes) {
  const { edits, merge, schema } = entities[item.entity];
  const sameRevision = item.base === current.rev;
  // Values can differ on the same revision, since the author's previous edit may have been merged with someone else's.
  const unseen = without(changedFields(current, item.before ?? {}), 'day');

  if ((sameRevision && unseen.length === 0) || agreesWith(current, item)) return { status: 'applied', changes };

  const ruled = merge?.({ item, current, changes, now, timezone });

  if (ruled) return ruled;
  // A clock-out that was set aside has ended its visit without a new revision.
  if (edits !== 'latest')
    return sameRevision && !unseen.includes('status') ? { status: 'applied', changes } : conflict(changes);

  const merged = mergeByField({ item, current, changes });

  // Two valid edits can make an invalid record, such as an incident that ends before it starts.
  return schema.safeParse({ ...current, ...merged.changes }).success
    ? { status: 'applied', ...merged }
    : conflict(changes);
}

// A record that is read-only once sent takes an edit that was made before its phone knew it as sent, for a day.
function isReadOnly({ item, current, user, now, clockErrorMs = 0 }, changes) {
  if (entities[item.entity].edits !== 'none') return false;
  if (item.reason && isCorrection(user, item.entity, Object.keys(changes))) return false;

  const madeAt = Math.min(item.record.updatedAt - clockErrorMs, now);
  const madeUnsent = item.unsent || madeAt <= current.firstReceivedAt;

  return !(madeUnsent && now <= current.firstReceivedAt + DAY);
}

function judgeEdit(arrival) {
  const { item, current, user, now } = arrival;
  const { entity, record, reason } = item;
  const changes = changesOf(item, current);
  const verdict = judgeCrossing(arrival, changes);
  // An edit that is only set aside is checked against the copy that its author saw. One that is applied is checked against
  // the server's.
  const before = verdict.status === 'conflict' ? { ...current, ...record, ...item.before } : current;
  const refusal = editRefusal(arrival, { copy: current, before, changes });

  if (refusal) return refused(refusal);

  const locked = isLocked(entity, current, now, record.updatedAt) && !(isSupervisor(user) && reason);
  const cause = senderCause(arrival) ?? (locked || isReadOnly(arrival, changes) ? 'locked' : null);

  return cause ? held(cause, changes) : verdict;
}

// An edit of a record that was held waits with it.
function judgeEditOfHeld(arrival) {
  const { changes: copy, cause } = arrival.waitingCreation;
  const changes = changesOf(arrival.item, copy);
  const refusal = editRefusal(arrival, { copy, changes });

  return refusal ? refused(refusal) : held(cause, changes);
}

function judgeCreation(arrival) {
  const { item, user, now, timezone } = arrival;
  const { entity, record, reason } = item;
  const fields = Object.keys(record);
  const refusal = writeRefusal({ user, entity, before: null, after: record, fields, reason, timezone });
  const cause = senderCause(arrival);

  if (refusal) return refused(refusal);
  if (assignmentTo(user, record.clientId, now) === 'never') return refused('foreign');

  return cause ? held(cause, record) : { status: 'applied', changes: record };
}

/**
 * Decides an item before anything is written.
 *
 * @param {Arrival} arrival
 * @returns {Verdict}
 */
export function judge(arrival) {
  if (arrival.waitingCreation) return judgeEditOfHeld(arrival);

  return arrival.current ? judgeEdit(arrival) : judgeCreation(arrival);
}
