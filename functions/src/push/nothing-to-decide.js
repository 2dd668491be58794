import maxBy from 'lodash/maxBy.js';

import { sameValue } from '../../../domain/records/revisions.js';
import { reviseReviewItem } from '../records/review-items.js';
import { sharedRules } from '../records/rules.js';
import { isWaitingEdit } from './find-conflicts.js';

/**
 * An author may void or remove a new record that a supervisor has already turned down. Such an edit needs no second decision, so
 * it is added to the closed conflict. Gives that conflict, or nothing for any other edit.
 */
export function joinTurnedDown(unit, { item, current }, { verdict: { changes }, conflicts }) {
  const last = maxBy(conflicts, 'createdAt');
  const onlyWithdraws =
    (changes.voided || changes.deleted) &&
    Object.keys(changes).every((field) => ['voided', 'voidReason', 'deleted'].includes(field));

  if (!onlyWithdraws || !last?.changes.id || last.resolution?.decision !== 'keep' || (current && !current.voided))
    return undefined;

  return reviseReviewItem(unit, 'conflicts', last, {
    changes: { ...last.changes, ...changes },
    opIds: [...(last.opIds ?? []), item.opId],
  });
}

/**
 * Closes an author's waiting edits whose every field she has since set again, in the applied `changes`. A list, or any field of
 * an urgent edit, counts only if its new value is the waiting one: otherwise an entry or an urgent report would vanish unseen.
 */
export async function closeReplaced(unit, conflicts, { changes, saved }) {
  for (const conflict of conflicts.filter(isWaitingEdit)) {
    const { changes: waiting, flags = [] } = conflict;
    const isReplaced = (field) =>
      field in changes &&
      (sameValue(saved[field], waiting[field]) || (flags.length === 0 && !Array.isArray(waiting[field])));

    if (Object.keys(waiting).every(isReplaced) && flags.every((flag) => saved.flags?.includes(flag))) {
      reviseReviewItem(unit, 'conflicts', conflict, { status: 'closed' });
      await sharedRules.reportWaiting(unit, conflict, []);
    }
  }
}
