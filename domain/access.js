import { DAY } from './days.js';
import { entities } from './entities.js';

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

function breaksVisitRules({ user, before, after, fields }) {
  const punches = fields.filter((field) => PUNCH_FIELD.test(field));
  const corrects = fields.some((field) => CORRECTION_FIELD.test(field) && (after[field] ?? before?.[field]) != null);

  if (!before) return corrects || after.inAt == null || after.status === 'corrected';

  return (
    (corrects && !isSupervisor(user)) ||
    (after.status === 'corrected' && after.correctedBy == null) ||
    (after.status === 'open' && before.status !== 'open') ||
    punches.some((field) => before[field] != null || before.userId !== user.id)
  );
}

// Says why `user` may not change these fields of a record, or null if she may. `before` is null for a new one.
export function writeRefusal({ user, entity, before, after, fields, reason }) {
  const { owner, edits, history } = entities[entity];
  const own = after.userId === user.id;

  if (after.agencyId !== user.agencyId || (!before && !own)) return 'foreign';
  if (owner !== 'author') return owner === 'agency' && isSupervisor(user) ? null : 'notAllowed';
  if (!own && (!isSupervisor(user) || edits === 'none')) return 'notAllowed';
  if (!own && !reason) return 'reasonNeeded';
  if (after.deleted !== Boolean(before?.deleted) && history && !isSupervisor(user)) return 'notAllowed';

  return entity === 'visits' && breaksVisitRules({ user, before, after, fields }) ? 'notAllowed' : null;
}
