import pick from 'lodash/pick.js';

import { flagsIfStored } from '../records/commit.js';
import { parentsAgree } from '../records/parents.js';
import { rulesOf, sharedRules } from '../records/rules.js';

/** The urgent flags of a change that is set aside: those that applying it would raise, and those that its waiting raises. */
export async function urgencyOf(unit, { user, item: { entity, record }, current }, changes) {
  const { flagsWithoutParents, raisesAgain, waitingFlags } = rulesOf(entity);
  // The author's copy may include an earlier change that was turned down, so `changes` are laid over the server's copy. `voided`
  // and `deleted` are hers, since a void or a removal that she had not seen would clear the flags of what she reports.
  const proposed = { ...(current ?? record), ...changes, ...pick(record, 'voided', 'deleted') };
  const flags = (await parentsAgree(unit, entity, record))
    ? await flagsIfStored(unit, { entity, before: current, record: proposed, actor: user })
    : (flagsWithoutParents?.(proposed) ?? []);
  const isRaised = (flag) => !current?.flags?.includes(flag) || raisesAgain?.(flag, current, proposed);

  return [...flags.filter(sharedRules.isUrgent).filter(isRaised), ...(waitingFlags?.(changes, current) ?? [])];
}
