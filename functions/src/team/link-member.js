import { z } from 'zod';

import { id, paragraph } from '../../../domain/records/fields.js';
import { mayLink, mayLinkFrom } from '../../../domain/team/identity.js';
import { memberCallable } from '../callable.js';
import { inUnit } from '../records/unit-of-work.js';
import { alreadyChanged, readForChange, teamError } from './change-member.js';
import { linkIdentity, unlinkIdentity } from './links.js';

// `id` is the account, and `requestId` the newcomer whose sign-in is linked to it, or was.
const schema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('link'), id, requestId: id, reason: paragraph }),
  z.object({ action: z.literal('unlink'), id, requestId: id }),
]);

async function changeLink(unit, callerId, { action, id: accountId, requestId, reason }) {
  const { actor, member: account } = await readForChange(unit, callerId, accountId);
  const newcomer = await unit.get('users', requestId);
  const details = { actor, action, reason };

  if (!mayLink(actor, account))
    throw teamError('supervisorAccount', "Only the operator changes a supervisor's sign-in.");

  if (action === 'link' && newcomer && newcomer.id !== account.id && mayLinkFrom(actor, newcomer))
    return linkIdentity(unit, { account, newcomer }, details);
  if (action === 'unlink' && account.link?.requestId === requestId) return unlinkIdentity(unit, account, details);

  throw alreadyChanged();
}

/** Links a newcomer's sign-in to an existing account, or undoes that. Gives the account and the newcomer as they now are. */
export const linkMember = memberCallable({ supervisor: true, schema }, ({ database, user, data, ...call }) =>
  inUnit(database, call, async (unit) => [
    await changeLink(unit, user.id, data),
    await unit.get('users', data.requestId),
  ]),
);
