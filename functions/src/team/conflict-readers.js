import { mayFollowChange } from '../../../domain/records/access.js';
import { sameValue } from '../../../domain/records/revisions.js';

/** Lets the author of a change that was set aside read its conflict, or not, as her present role allows. */
export function keepReaderInStep(unit, conflict, author) {
  const userIds = mayFollowChange(author, conflict) ? [author.id] : [];

  if (conflict.changes && !sameValue(userIds, conflict.userIds)) unit.put('conflicts', { ...conflict, userIds });
}
