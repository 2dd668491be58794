import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';

import { shiftIdOf } from './shift-ids.js';

/**
 * What the server adds to a reply.
 *
 * @typedef {object} Answer
 * @property {'opened'|'notHers'|'assigned'|'taken'|'gone'|'changed'|'busy'|'credential'|'ended'} outcome See `callOutOutcome`
 *   and `offerOutcome`.
 * @property {string} [planId] The change that the reply made to the shift.
 * @property {boolean} [overtime] The shift that an offer won takes her week over 40 hours.
 * @property {?('supervisor'|'colleague'|'takenBack'|'laterCallOut')} [cover] What settled the shift that a call-out opened.
 * @property {?string} [coverName] The worker who then had the shift.
 */

export const replyTo = (shift, replyType, reason = null) => ({
  ...pick(shift, 'patternId', 'day', 'clientId', 'placeId', 'startAt', 'endAt'),
  replyType,
  reason,
});

export const shiftIdOfReply = ({ patternId, day }) => shiftIdOf(patternId, day);

/** The last of these replies to each shift, by the shift's id. An unsent one is later than any that the server has. */
export const latestReplies = (replies) =>
  keyBy(
    sortBy(replies, ({ firstReceivedAt }) => firstReceivedAt ?? Infinity, 'createdAt'),
    shiftIdOfReply,
  );

/** The call-outs among these replies that opened a shift, and that their workers have not taken back. */
export const standingCallOuts = (replies) =>
  Object.values(groupBy(replies, 'userId'))
    .flatMap((hers) => Object.values(latestReplies(hers)))
    .filter(({ outcome }) => outcome === 'opened');

/** What "I can't come" does to `shift`, which is null if there is none that day. */
export function callOutOutcome(reply, shift, now) {
  if (!shift || shift.cancelled || shift.workerId !== reply.userId) return 'notHers';

  return now < shift.endAt ? 'opened' : 'ended';
}

/**
 * What an offer does to `shift`, which is null if there is none that she may read.
 *
 * @param {{ now: number, isBusy: boolean, hasExpiredCredential: boolean }} facts `isBusy` if she has another shift then.
 */
export function offerOutcome(reply, shift, { now, isBusy, hasExpiredCredential }) {
  if (!shift || shift.cancelled) return 'gone';
  if (shift.workerId) return shift.workerId === reply.userId ? 'assigned' : 'taken';
  if (now >= shift.endAt) return 'ended';
  if (shift.startAt !== reply.startAt || shift.endAt !== reply.endAt) return 'changed';
  if (isBusy) return 'busy';

  return hasExpiredCredential ? 'credential' : 'assigned';
}

const COVER_FLAGS = { colleague: ['callOutCovered'], takenBack: ['callOutTakenBack'] };

export function replyFlags({ replyType, outcome, cover, overtime }) {
  if (replyType === 'offer') return overtime ? ['offerOvertime'] : [];
  if (outcome === 'opened') return cover ? (COVER_FLAGS[cover] ?? []) : ['callOut'];

  return outcome === 'ended' ? ['callOutLate'] : [];
}
