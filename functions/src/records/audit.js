import { dayOf } from '../../../domain/calendar/days.js';
import { randomId } from './stored.js';

/**
 * A document for `audit`. `subject` names the record (domain/records/record-subject.js), while `subjectId` is the person whose
 * record or account it is. `before` and `after` have only the changed fields, and `rejected` the values of a change that was
 * turned down. `clientId` and `recordDay` are null for a record that has none.
 */
function auditEntry({ agency, now }, { actor, action, entity, recordId, subject, rejected, ...details }) {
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
