import { dayOf } from '../../../domain/calendar/days.js';
import { randomId } from './stored.js';

// `subjectId` is the person whose record or account it was, and `subject` names the record (domain/records/record-subject.js).
// `before` and `after` hold the changed fields only, and `rejected` the values of a change that was turned down.
export function auditEntry({ agency, now }, { actor, action, entity, recordId, subject, rejected, ...details }) {
  const { recordDay = null, clientId = null, subjectId = null, reason = null, before = null, after = null } = details;

  return {
    id: randomId(),
    action,
    entity,
    recordId,
    recordDay,
    clientId,
    userId: actor.id,
    authorName: actor.displayName,
    subjectId,
    userIds: [...new Set([actor.id, subjectId ?? actor.id])],
    reason,
    before,
    after,
    ...(subject && { subject }),
    ...(rejected && { rejected }),
    at: now,
    day: dayOf(now, agency.timezone),
    receivedAt: now,
  };
}

export const audit = (unit, details) => unit.put('audit', auditEntry(unit, details));
