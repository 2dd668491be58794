import without from 'lodash/without.js';

import { DAY } from '../calendar/days.js';
import { isAuthorOf, isCorrection, isLocked, isSupervisor, writeRefusal } from './access.js';
import { assignmentTo, HAND_IN_TIME } from './assignment.js';
import { mergeByField } from './merge.js';
import { dayAfterEdit } from './record-day.js';
import { entities, fixedFields } from './registry.js';
import { changedFields, sameValue, valuesOf } from './revisions.js';
import { applied, inConflict, needsApproval, refused } from './verdict-kinds.js';

/**
 * @typedef {object} Arrival An outbox item as it reaches the server.
 * @property {object} item The well-formed item.
 * @property {object | null} current The server's copy of its record.
 * @property {object} [waitingCreation] The conflict that contains the record, if the sender's creation of it needed approval.
 * @property {object} user The sender, with `lapsedAt` if her phone's sign-in has lapsed.
 * @property {number} now The server's time.
 * @property {number} [clockErrorMs] How far the phone's clock is ahead of it.
 * @property {string} timezone The agency's.
 */

// The fields that an edit sets. `day` is never among them, since the server derives it.
function changesOf({ entity, record, before }, copy) {
  const named = before ? Object.keys(before) : changedFields(copy, record);

  return valuesOf(record, without(named, 'day', 'updatedAt', ...fixedFields(entity)));
}

// Only a client's records depend on the sender's assignments.
const senderAssignment = ({ item: { entity, record }, user, now }) =>
  entities[entity].belongsTo === 'client' ? assignmentTo(user, record.clientId, now) : 'current';

// After a sign-in has lapsed, the agency may have closed its account. The sender can then do only what a former assignee can:
// hand in the care that she gave.
const isHandedIn = ({ item: { entity, record }, user, now }) =>
  isAuthorOf(user, entity, record) && !entities[entity].assigneesOnly && now <= user.lapsedAt + HAND_IN_TIME;

/** Why the item needs approval on account of who sends it, or null. */
export function senderCause(arrival) {
  const accepted = entities[arrival.item.entity].assigneesOnly ? ['current'] : ['current', 'recent'];

  if (!arrival.user.active) return 'inactive';
  if (arrival.user.lapsedAt && !isHandedIn(arrival)) return 'signInLapsed';

  return accepted.includes(senderAssignment(arrival)) ? null : 'unassigned';
}

function editRefusal({ item: { entity, record, reason }, user, timezone }, { copy, before = copy, changes }) {
  const after = { ...before, ...changes };
  // The server may have passed the record to another client since its author saw it.
  const seen = copy.pastClientIds?.includes(record.clientId) ? { ...copy, clientId: record.clientId } : copy;

  if (fixedFields(entity).some((field) => !sameValue(record[field], seen[field]))) return 'foreign';

  const refusal = writeRefusal({ user, entity, before, after, fields: Object.keys(changes), reason, timezone });

  return refusal || (!entities[entity].movesDay && dayAfterEdit(entity, before, after, timezone) && 'malformed');
}

// Whether the edited record equals the server's copy in every field, so that no crossing is left to settle. Comparing only
// the edited fields is not enough, since the author's next edit could then overwrite a value that she never saw.
const agreesWith = (current, { entity, record }) =>
  changedFields(current, valuesOf(record, without(Object.keys(entities[entity].schema.shape), 'day'))).length === 0;

// Settles an edit against those that reached the server after its author last saw the record.
function judgeCrossing({ item, current, now, timezone }, changes) {
  const { edits, merge, schema } = entities[item.entity];
  const sameRevision = item.base === current.rev;
  // Values can differ on the same revision, since the author's previous edit may have been merged with someone else's.
  const unseen = without(changedFields(current, item.before ?? {}), 'day');

  if ((sameRevision && unseen.length === 0) || agreesWith(current, item)) return applied(changes);

  const ruled = merge?.({ item, current, changes, now, timezone });

  if (ruled) return ruled;
  if (edits !== 'latest') return sameRevision ? applied(changes) : inConflict(changes);

  const merged = mergeByField({ item, current, changes });

  // Two valid edits can make an invalid record, such as one that ends before it starts.
  return schema.safeParse({ ...current, ...merged.changes }).success
    ? { status: 'applied', ...merged }
    : inConflict(changes);
}

// Where `edits` is 'none', a record is read-only once sent. Two edits still pass: a supervisor's correction, and one that was
// made before the phone knew the record as sent and that arrives within a day of it.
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

  return cause ? needsApproval(cause, changes) : verdict;
}

// An edit of a new record that needs approval waits with that record.
function judgeEditOfWaiting(arrival) {
  const { changes: copy, cause } = arrival.waitingCreation;
  const changes = changesOf(arrival.item, copy);
  const refusal = editRefusal(arrival, { copy, changes });

  return refusal ? refused(refusal) : needsApproval(cause, changes);
}

function judgeCreation(arrival) {
  const { item, user, timezone } = arrival;
  const { entity, record, reason } = item;
  const fields = Object.keys(record);
  const refusal = writeRefusal({ user, entity, before: null, after: record, fields, reason, timezone });
  const cause = senderCause(arrival);

  if (refusal) return refused(refusal);
  if (senderAssignment(arrival) === 'never') return refused('foreign');

  return cause ? needsApproval(cause, record) : applied(record);
}

/**
 * Decides an item before anything is written.
 *
 * @param {Arrival} arrival
 * @returns {import('./verdict-kinds.js').Verdict}
 */
export function judge(arrival) {
  if (arrival.waitingCreation) return judgeEditOfWaiting(arrival);

  return arrival.current ? judgeEdit(arrival) : judgeCreation(arrival);
}
