import { spanProblem } from './corrections.js';
import { DAY } from './days.js';
import { entities } from './entities.js';
import { isOpen, visitSpan } from './visit-span.js';

const PUNCH_FIELD = /^(in|out)(At|Lat|Lng|AccM|Mocked)$/;
const CORRECTION_FIELD = /^correct/;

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
      (readers === 'client' && user.clientIds.includes(record.clientId)) ||
      isOwnRecord(entity, record, user.id))
  );
}

// Clients that a worker loses are remembered, because her unsent work for them must still be accepted.
export function withClients(user, clientIds) {
  const kept = new Set(clientIds);
  const known = new Set([...(user.formerClientIds ?? []), ...(user.clientIds ?? [])]);

  return { ...user, clientIds, formerClientIds: [...known].filter((id) => !kept.has(id)) };
}

// The day runs from the earlier of the two clocks, so a phone set ahead cannot keep an entry open.
export const isLocked = (entity, record, now) =>
  entity === 'medAdmins' && now > Math.min(record.createdAt, record.firstReceivedAt ?? Infinity) + DAY;

function correctionRefusal({ user, after, reason, timezone }) {
  if (!isSupervisor(user) || after.correctedBy !== user.id || after.status !== 'corrected') return 'notAllowed';
  if (!reason || !after.correctionReason) return 'reasonNeeded';

  return spanProblem(visitSpan(after), { day: after.day, timezone }) && 'malformed';
}

// Only typed times must be in order. A punch from a clock that was set back is stored, and flagged.
function visitRefusal(request) {
  const { user, before, after, fields } = request;
  const punches = fields.filter((field) => PUNCH_FIELD.test(field));
  const corrects = fields.some((field) => CORRECTION_FIELD.test(field) && (after[field] ?? before?.[field]) != null);

  if (!before) return corrects || after.inAt == null || after.status === 'corrected' ? 'notAllowed' : null;

  const ends = isOpen(before) && after.status === 'closed';
  const mayPunch = (field) => ends && before.userId === user.id && field.startsWith('out') && before[field] == null;

  if (!punches.every(mayPunch)) return 'notAllowed';
  if (corrects) return correctionRefusal(request);

  return ends || after.status === before.status ? null : 'notAllowed';
}

// Says why `user` may not change these fields of a record, or null if she may. `before` is null for a new one.
export function writeRefusal({ user, entity, before, after, fields, reason, timezone }) {
  const { owner, edits, history } = entities[entity];
  const own = after.userId === user.id;

  if (after.agencyId !== user.agencyId || (!before && !own)) return 'foreign';
  if (owner !== 'author') return owner === 'agency' && isSupervisor(user) ? null : 'notAllowed';
  if (!own && (!isSupervisor(user) || edits === 'none')) return 'notAllowed';
  if (!own && !reason) return 'reasonNeeded';
  if (after.deleted !== Boolean(before?.deleted) && history && !isSupervisor(user)) return 'notAllowed';

  return entity === 'visits' ? visitRefusal({ user, before, after, fields, reason, timezone }) : null;
}
