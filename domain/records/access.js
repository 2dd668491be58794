import { DAY } from '../calendar/days.js';
import { visitRefusal } from '../visits/visit-access.js';
import { entities } from './registry.js';

export const isSupervisor = (user) => user.role === 'supervisor';

export function isOwnRecord(entity, record, userId) {
  const { ownField } = entities[entity];

  return Boolean(ownField) && [record[ownField]].flat().includes(userId);
}

// firestore.rules says the same to Firestore.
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

/** Whether its author may still read a change that was set aside. One to a colleague's visit holds that visit's positions. */
export const mayFollowChange = (user, { entity, record }) =>
  entity !== 'visits' || isSupervisor(user) || record.userId === user.id;

/**
 * Whether an edit of a dose comes too late: it was made over a day after the entry, or arrives over a day after the server
 * first had the entry. The second limit goes by the server's clock, so a phone's clock cannot keep an entry open.
 */
export const isLocked = (entity, record, now, madeAt = now) =>
  ['medAdmins', 'omissions'].includes(entity) &&
  (madeAt > record.createdAt + DAY || now > (record.firstReceivedAt ?? Infinity) + DAY);

/** Whether this is a supervisor's change to fields that stay open to her after the record has become read-only. */
export const isCorrection = (user, entity, fields) =>
  isSupervisor(user) && fields.length > 0 && fields.every((field) => entities[entity].correctable?.includes(field));

// Says why `user` may not change these fields of a record, or null if she may. `before` is null for a new one.
export function writeRefusal({ user, entity, before, after, fields, reason, timezone }) {
  const { writer, edits, history, authorDeletes, correctable } = entities[entity];
  const own = after.userId === user.id;
  const toggles = (field) => Boolean(after[field]) !== Boolean(before?.[field]);

  if (after.agencyId !== user.agencyId || (!before && !own)) return 'foreign';
  if (writer !== 'author') return writer === 'supervisors' && isSupervisor(user) ? null : 'notAllowed';
  if (!own && !(edits === 'none' ? isCorrection(user, entity, fields) : isSupervisor(user))) return 'notAllowed';
  if (!own && !reason) return 'reasonNeeded';
  if (!isSupervisor(user) && toggles('deleted') && history && !authorDeletes) return 'notAllowed';
  if (!isSupervisor(user) && toggles('voided') && correctable?.includes('voided')) return 'notAllowed';

  return entity === 'visits' ? visitRefusal({ user, before, after, fields, reason, timezone }) : null;
}
