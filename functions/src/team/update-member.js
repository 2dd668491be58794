import { getAuth } from 'firebase-admin/auth';
import { z } from 'zod';

import { id, longText } from '../../../domain/records/fields.js';
import { mergeList } from '../../../domain/records/merge-list.js';
import { MEMBER_ACTIONS, memberSettingsSchema, membershipOf } from '../../../domain/team/team.js';
import { memberCallable } from '../callable.js';
import { inUnit } from '../records/unit-of-work.js';
import { alreadyChanged, changeMember, readForChange } from './change-member.js';
import { grantClaims } from './claims.js';

const schema = z.object({
  id,
  action: z.enum(Object.keys(MEMBER_ACTIONS)),
  changes: memberSettingsSchema.partial().nullish(),
  // The worker's programs as the supervisor's form showed them.
  seenProgramIds: memberSettingsSchema.shape.programIds.nullish(),
  reason: longText.nullish(),
});

// Another supervisor may have changed the member's programs since the form opened, so only the programs that the caller
// ticked or unticked are changed.
const withProgramsMerged = ({ changes, seenProgramIds }, member) =>
  changes?.programIds && seenProgramIds
    ? {
        ...changes,
        programIds: mergeList({ before: seenProgramIds, after: changes.programIds, onto: member.programIds }),
      }
    : changes;

export const updateMember = memberCallable({ supervisor: true, schema }, async ({ database, user, data, ...call }) => {
  const { action, reason } = data;
  const { from, sets } = MEMBER_ACTIONS[action];

  const member = await inUnit(database, call, async (unit) => {
    const { actor, member: before } = await readForChange(unit, user.id, data.id);

    if (membershipOf(before) !== from) throw alreadyChanged();

    return changeMember(unit, before, { ...withProgramsMerged(data, before), ...sets }, { actor, action, reason });
  });

  if (member.approved) await grantClaims(getAuth(), member);

  return member;
});
