import pick from 'lodash/pick.js';

import { credentialsToRenew } from './credentials.js';
import { membershipOf } from './team.js';

function count({ members: [member] }, { day }) {
  if (!member) return null;

  const credentials = credentialsToRenew(member, day).map((one) => pick(one, 'id', 'name', 'expiresOn'));

  if (credentials.length === 0 && membershipOf(member) !== 'waiting') return null;

  return { ...pick(member, 'id', 'displayName', 'active', 'approved'), credentials };
}

/**
 * Only a member who waits to join, or has a credential to renew, has a part. It is a short copy of her, with those credentials.
 *
 * @type {import('../totals/kinds.js').Kind}
 */
export const teamTotals = { by: 'id', reads: { members: ['users'] }, count, outlivesDay: true };
