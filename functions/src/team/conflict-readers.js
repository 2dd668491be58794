import { mayFollowChange } from '../../../domain/records/access.js';
import { sameValue } from '../../../domain/records/revisions.js';

/** Updates whether the author of a set-aside change may read its conflict, going by the author's present role. */
export function keepReaderInStep(unit, conflict, author) {
  const userIds = mayFollowChange(author, conflict) ? [author.id] : [];

  if (conflict.changes && !sameValue(userIds, conflict.userIds)) unit.put('conflicts', { ...conflict, userIds });
}
