import { entities } from './registry.js';

export const isSupervisor = (user) => user.role === 'supervisor';

/** Whether the field that the row names as `ownField` names this user. */
export function isOwnRecord(entity, record, userId) {
  const { ownField } = entities[entity];

  return Boolean(ownField) && [record[ownField]].flat().includes(userId);
}

/** Whether a user may read a record. firestore.rules enforces the same, and tests/rules/ compares the two. */
export function mayRead(user, entity, record) {
  const { readers } = entities[entity];

  return (
    user.active &&
    (isSupervisor(user) ||
      readers === 'members' ||
      (readers === 'assignees' && user.clientIds.includes(record.clientId)) ||
      isOwnRecord(entity, record, user.id))
  );
}

/** Whether this is a care record that the user made herself. */
export const isAuthorOf = (user, entity, record) => entities[entity].writer === 'author' && record.userId === user.id;

/**
 * Whether the answer to a push may contain a record. A phone whose sign-in has lapsed can still push, so it gets back only
 * its user's own work. Otherwise it could read any record by sending an edit of it.
 */
export const mayReadInAnswer = (sender, entity, record) =>
  mayRead(sender, entity, record) &&
  (!sender.lapsedAt || isAuthorOf(sender, entity, record) || (entity === 'conflicts' && record.userId === sender.id));

/**
 * Whether the author of a change that was set aside may still read its conflict. A conflict contains the record, so a
 * demoted supervisor loses those on other people's records that only supervisors read. A newer app may have sent an entity
 * that has no row here.
 */
export const mayFollowChange = (user, { entity, record }) =>
  entities[entity]?.readers !== 'supervisors' || isSupervisor(user) || isOwnRecord(entity, record, user.id);

/**
 * Whether an edit comes after the row's `locksAfter`: it was made that long after the record, or arrives that long after the
 * server first had the record. The second limit goes by the server's clock, so a phone's clock cannot keep a record open.
 */
export function isLocked(entity, record, now, madeAt = now) {
  const { locksAfter = Infinity } = entities[entity];

  return madeAt > record.createdAt + locksAfter || now > (record.firstReceivedAt ?? Infinity) + locksAfter;
}

/** Whether this is a supervisor's change to fields that stay open to her after the record has become read-only. */
export const isCorrection = (user, entity, fields) =>
  isSupervisor(user) && fields.length > 0 && fields.every((field) => entities[entity].correctable?.includes(field));

/**
 * @typedef {object} WriteRequest
 * @property {object} user Who writes.
 * @property {string} entity
 * @property {object | null} before The record without the change, or null for a new one.
 * @property {object} after The record with the change.
 * @property {string[]} fields The fields that the change sets.
 * @property {string} [reason] What she typed to explain it.
 * @property {string} timezone The agency's.
 */

/**
 * Gives the cause for which the user may not make this change, or null if she may.
 *
 * @param {WriteRequest} request
 */
export function writeRefusal(request) {
  const { user, entity, before, after, fields, reason } = request;
  const { writer, edits, history, authorDeletes, correctable, refusal } = entities[entity];
  const own = after.userId === user.id;
  const toggles = (field) => Boolean(after[field]) !== Boolean(before?.[field]);

  if (after.agencyId !== user.agencyId || (!before && !own)) return 'foreign';
  if (writer !== 'author') return writer === 'supervisors' && isSupervisor(user) ? null : 'notAllowed';
  if (!own && !(edits === 'none' ? isCorrection(user, entity, fields) : isSupervisor(user))) return 'notAllowed';
  if (!own && !reason) return 'reasonNeeded';
  if (!isSupervisor(user) && toggles('deleted') && history && !authorDeletes) return 'notAllowed';
  if (!isSupervisor(user) && toggles('voided') && correctable?.includes('voided')) return 'notAllowed';

  return refusal?.(request) ?? null;
}
