import { addedAllergies } from '../../../domain/handover/handover-plan.js';
import { subjectOf } from '../../../domain/records/record-subject.js';
import { entities } from '../../../domain/records/registry.js';

async function stopOf(unit, entity, record) {
  if (entity === 'medOrders') {
    const from = record.archived ? unit.now : record.versions.at(-1).effectiveFrom;

    return { orderId: record.id, what: subjectOf(entity, record).what ?? null, text: null, from };
  }

  const { orderId = null, reason = null, startAt, endAt = null } = record;
  const order = orderId && (await unit.get('medOrders', orderId));

  // An order that still needs approval is not stored yet, so it is on nobody's round and there is no dose to warn
  // about.
  if (orderId && !order) return null;

  return { orderId, what: order?.versions.at(-1)?.drugName ?? null, text: reason, from: startAt, until: endAt };
}

async function reportOf(unit, flag, { entity, record: stored, changes }) {
  const record = { ...stored, ...changes };

  if (flag === 'allergyWaiting')
    return { kind: flag, what: addedAllergies(stored, changes).join('; '), text: null, from: unit.now };
  if (flag === 'seriousEvent' && !record.voided)
    return { kind: 'eventWaiting', what: record.eventType, text: null, from: record.at };
  if (flag === 'outsideLimits')
    return {
      kind: 'readingWaiting',
      what: null,
      reading: subjectOf(entity, record).reading,
      text: null,
      from: record.at,
    };
  if (flag === 'reaction')
    return { kind: 'reactionWaiting', what: record.drugName, text: record.reaction, from: record.givenAt };
  if (flag === 'injury')
    return { kind: 'injuryWaiting', what: record.type, text: record.notes || record.behavior, from: record.startAt };

  const stop = flag === 'stopWaiting' && (await stopOf(unit, entity, record));

  return stop && { kind: 'stopWaiting', ...stop };
}

/**
 * Replaces the client's waiting reports from one conflict with a report for each of `flags` that needs one. See
 * WaitingReport in domain/handover/waiting-reports.js.
 */
export async function setWaitingReports(unit, conflict, flags) {
  const { id: conflictId, entity, clientId, userId, authorName } = conflict;
  const client = clientId && conflict.flags?.length > 0 && (await unit.get('clients', clientId));

  // Every worker of the client reads these reports, so none is made of a kind of record that is only for supervisors.
  if (!client || entities[entity].readers === 'supervisors') return;

  const { waitingReports: earlier = [] } = client;
  const others = earlier.filter((report) => report.conflictId !== conflictId);
  const found = await Promise.all(flags.map((flag) => reportOf(unit, flag, conflict)));
  const reports = found.filter(Boolean).map((report) => ({ ...report, conflictId, userId, authorName, at: unit.now }));

  if (reports.length > 0 || others.length < earlier.length)
    unit.put('clients', { ...client, waitingReports: [...others, ...reports] });
}
