import { HttpsError } from 'firebase-functions/https';

import { isTaken } from '../../../domain/clients/roster.js';
import { isSupervisor } from '../../../domain/records/access.js';
import { withClients } from '../../../domain/records/assignment.js';
import { changedFields, nextUpdatedAt, valuesOf } from '../../../domain/records/revisions.js';
import { audit } from '../records/audit.js';
import { keepReaderInStep } from './conflict-readers.js';
import { clientIdsIn } from './members.js';

export const teamError = (reason, message) => new HttpsError('failed-precondition', message, { reason });

const supervises = (user) => user.active && isSupervisor(user);

export const alreadyChanged = () => teamError('changed', 'Someone else has already changed this person.');

/** Reads a member for a supervisor to change. The caller is read again, in case another supervisor is removing her just now. */
export async function readForChange(unit, callerId, memberId) {
  const [actor, member] = await Promise.all([unit.get('users', callerId), unit.get('users', memberId)]);

  if (!supervises(actor)) throw new HttpsError('permission-denied', 'Not allowed.');
  if (!member) throw new HttpsError('not-found', 'There is no such person.');

  return { actor, member };
}

async function clientIdsFor(unit, programIds) {
  const programs = await Promise.all(programIds.map((id) => unit.get('programs', id)));

  if (programs.includes(null)) throw teamError('unknownProgram', 'One of the programs does not exist.');

  return clientIdsIn(unit, programIds);
}

async function requireAnotherSupervisor(unit, leaving) {
  const supervisors = await unit.find('users', [['role', '==', 'supervisor']]);

  if (!supervisors.some((user) => user.id !== leaving.id && supervises(user))) {
    throw teamError('lastSupervisor', 'An agency needs at least one supervisor.');
  }
}

// Payroll knows a worker by her employee number, so no two active members share one.
async function requireOwnEmployeeNo(unit, { id, employeeNo }) {
  const numbered = (await unit.find('users', [['active', '==', true]])).filter((user) => user.employeeNo);

  if (isTaken(numbered, 'employeeNo', employeeNo, id))
    throw teamError('employeeNoTaken', 'Another member has this employee number.');
}

/** Writes and audits a change to a member, with its effects on the clients and conflicts that the member may read. */
export async function changeMember(unit, before, changes, { actor, action, reason }) {
  const fields = changedFields(before, changes);
  let after = { ...before, ...changes, updatedAt: nextUpdatedAt(before, unit.now) };

  if (fields.length === 0) return before;
  if (supervises(before) && !supervises(after)) await requireAnotherSupervisor(unit, before);
  if (after.active && after.employeeNo && (fields.includes('employeeNo') || fields.includes('active')))
    await requireOwnEmployeeNo(unit, after);
  if (isSupervisor(before) && !isSupervisor(after)) after = { ...after, formerSupervisor: true, demotedAt: unit.now };
  if (fields.includes('programIds')) after = withClients(after, await clientIdsFor(unit, after.programIds), unit.now);
  if (fields.includes('role'))
    for (const conflict of await unit.find('conflicts', [['userId', '==', before.id]]))
      keepReaderInStep(unit, conflict, after);

  audit(unit, {
    actor,
    action,
    reason,
    entity: 'users',
    recordId: before.id,
    subjectId: before.id,
    before: valuesOf(before, fields),
    after: valuesOf(after, fields),
  });

  return unit.put('users', after);
}
