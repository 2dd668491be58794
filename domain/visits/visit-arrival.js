import { sameValue } from '../records/revisions.js';
import { applied, inConflict } from '../records/verdict-kinds.js';
import { punchesOf } from './punches.js';
import { whereaboutsField } from './whereabouts.js';

/** Whether a visit or a time request names a program that its client is not in, or a service code that the program lacks. */
export const isUnlistedService = ({ programId, serviceCode }, { client, program }) =>
  !client.programIds.includes(programId) || Boolean(serviceCode && !program?.serviceCodes.includes(serviceCode));

/**
 * The merge rule of visits. The server changes two fields without making a new revision: `correctedInAt` when it approves a
 * running visit's start, and `status` when it sets a clock-out aside. An edit of either field whose author had not seen that
 * change is a conflict, although the revisions match.
 *
 * A worker's answer to "Where are you?" changes no time, so it is applied although a correction crossed it. On a removed visit
 * it is not, or her clock-out would follow it there without reaching Review.
 */
export function mergeVisits({ item: { before }, current, changes }) {
  const isUnseen = (field) => field in changes && !sameValue(before?.[field], current[field]);
  const answerFields = punchesOf(current).map(({ side }) => whereaboutsField(side));
  const isPlainAnswer = (field) => answerFields.includes(field) && !isUnseen(field);

  if (!current.deleted && Object.keys(changes).every(isPlainAnswer)) return applied(changes);

  return isUnseen('correctedInAt') || (before && isUnseen('status')) ? inConflict(changes) : null;
}
