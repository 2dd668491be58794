import { nextUpdatedAt } from '../../../domain/records/revisions.js';
import { identityOf, NO_IDENTITY, signInLabel, workerIdOf } from '../../../domain/team/identity.js';
import { audit } from '../records/audit.js';
import { tellWorker } from '../records/decisions.js';
import { teamError } from './change-member.js';
import { newMember } from './members.js';

const revise = (unit, member, changes) =>
  unit.put('users', { ...member, ...changes, updatedAt: nextUpdatedAt(member, unit.now) });

// A request whose sign-in has gone to an account leaves the team's list. One that was approved stays, for its records.
const closeRequest = (unit, request) =>
  revise(unit, request, { ...NO_IDENTITY, link: null, workerId: workerIdOf(request), deleted: !request.approved });

const audited = (member) => ({ ...identityOf(member), signIn: signInLabel(member) });

// Writes and audits an account's new sign-in. Its owner is told unless she made the change herself.
function changeSignIn(unit, before, changes, { actor, action, reason }) {
  const after = revise(unit, before, changes);
  const { id } = after;

  audit(unit, {
    actor,
    action,
    reason,
    entity: 'users',
    recordId: id,
    subjectId: id,
    before: audited(before),
    after: audited(after),
  });
  if (actor.id !== id) {
    const kind = after.link ? 'linked' : 'unlinked';

    tellWorker(unit, { userId: id, kind, entity: 'users', record: after, actor, reason });
  }

  return after;
}

function takeSignIn(unit, { account, newcomer }, changes, details) {
  // An account that has had no sign-in is in no report yet, so its Worker ID need not be kept.
  const workerId = signInLabel(account) ? workerIdOf(account) : (account.workerId ?? null);

  closeRequest(unit, newcomer);

  return changeSignIn(unit, account, { ...identityOf(newcomer), workerId, ...changes }, details);
}

/**
 * Gives an account the sign-in of a newcomer (see `mayLinkFrom`). The account's former sign-in no longer opens it, and is
 * kept under `link` so that this can be undone. Her phone stays signed in, unless this replaces another link, which may have
 * let the wrong person in.
 */
export function linkIdentity(unit, { account, newcomer }, details) {
  const former = identityOf(account);
  const link = signInLabel(former) && { at: unit.now, by: details.actor.displayName, requestId: newcomer.id, former };

  return takeSignIn(unit, { account, newcomer }, { link, ...(account.link && { sessionsEndedAt: unit.now }) }, details);
}

/**
 * Gives an account to the newcomer who has its set-up code. An earlier code may have reached the wrong person, so the
 * account's sessions end, and the former sign-in is not kept for an undo.
 */
export const moveBySetUpCode = (unit, { account, newcomer }) =>
  takeSignIn(
    unit,
    { account, newcomer },
    { link: null, sessionsEndedAt: unit.now },
    { actor: account, action: 'setUp' },
  );

// Whoever has signed in with `identity` since an account lost it.
async function holderOf(unit, { issuer, sub, fhirUser }) {
  const found = await unit.find('users', [sub ? ['sub', '==', sub] : ['fhirUser', '==', fhirUser]]);

  return found.find((member) => !issuer || member.issuer === issuer);
}

/** Gives an account its former sign-in back. The linked one returns to where it came from, and the account's sessions end. */
export async function unlinkIdentity(unit, account, details) {
  const { former, requestId } = account.link;
  const [holder, request] = await Promise.all([holderOf(unit, former), unit.get('users', requestId)]);

  if (holder?.approved) throw teamError('signInTaken', 'The former sign-in now opens another account.');
  if (holder) closeRequest(unit, holder);

  // A deactivated account that gave up its sign-in may have been linked to another one since.
  if (request.sub) await newMember(unit, { ...identityOf(account), displayName: request.displayName, approved: false });
  else revise(unit, request, { ...identityOf(account), deleted: false });

  return changeSignIn(unit, account, { ...former, link: null, sessionsEndedAt: unit.now }, details);
}
