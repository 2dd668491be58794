import { subjectOf } from '../../../domain/records/record-subject.js';
import { audit } from '../records/audit.js';

/**
 * Audits a record that a supervisor has added to a worker's visit. A worker's own new record needs no audit entry.
 *
 * @param {object} entry The audit entry's `actor`, `after` and `reason`, and as `subjectId` the visit's worker.
 */
export const auditAddition = (unit, entity, record, entry) =>
  audit(unit, {
    action: 'create',
    entity,
    recordId: record.id,
    recordDay: record.day,
    clientId: record.clientId,
    subject: subjectOf(entity, record),
    ...entry,
  });
