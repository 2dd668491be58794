import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

import { id } from '../../../domain/records/fields.js';
import { nextUpdatedAt, sameValue } from '../../../domain/records/revisions.js';
import { credentialSchema, MOST_CREDENTIALS } from '../../../domain/team/credentials.js';
import { memberCallable } from '../callable.js';
import { audit } from '../records/audit.js';
import { inUnit } from '../records/unit-of-work.js';
import { teamError } from './change-member.js';

// `before` is the credential as the supervisor's form showed it, and null for a new one. `after` is null to remove it.
const schema = z
  .object({ userId: id, before: credentialSchema.nullable(), after: credentialSchema.nullable() })
  .refine(({ before, after }) => (before && after ? before.id === after.id : before || after), { path: ['after'] });

/** Adds, corrects or removes one credential, so two supervisors can work on one member's list at once. Gives the member. */
export const saveCredential = memberCallable({ supervisor: true, schema }, ({ database, user, data, ...call }) =>
  inUnit(database, call, async (unit) => {
    const { userId, before, after } = data;
    const member = await unit.get('users', userId);

    if (!member) throw new HttpsError('not-found', 'There is no such person.');

    const held = member.credentials ?? [];
    const stored = held.find((credential) => credential.id === (before ?? after).id);
    const credentials = held.filter((credential) => credential !== stored).concat(after ?? []);

    // A request whose answer was lost comes again.
    if (sameValue(stored, after)) return member;
    if (!sameValue(stored, before)) throw teamError('credentialChanged', 'Someone else has changed this credential.');
    if (credentials.length > MOST_CREDENTIALS) throw teamError('tooManyCredentials', 'There are too many credentials.');

    audit(unit, {
      actor: user,
      action: 'edit',
      entity: 'users',
      recordId: userId,
      subjectId: userId,
      before: { credential: before },
      after: { credential: after },
    });

    return unit.put('users', { ...member, credentials, updatedAt: nextUpdatedAt(member, unit.now) });
  }),
);
