import isEqual from 'lodash/isEqual.js';
import maxBy from 'lodash/maxBy.js';

import { setUpAsOf } from '../clients/past-set-up.js';
import { isOfVisit, visitLink, wasPresent } from '../groups/client-visits.js';
import { isStillPresent, staysWithin } from '../groups/stays.js';
import { stillCounts } from '../records/voiding.js';
import { wholeMinute } from '../visits/corrections.js';
import { isClockedIn, visitSpan } from '../visits/visit-span.js';

/** Whether a ClientVisit's `program` was asking for signatures when the visit began. */
export function asksForSignature(visit, program) {
  const { start } = visitSpan(visit);

  return (setUpAsOf(program, start)?.signaturesFrom ?? Infinity) <= start;
}

/** The record that counts for a ClientVisit, if any: its newest signature, or else the newest reason why nobody could sign. */
export function signatureOf(visit, signatures) {
  const counting = signatures.filter((one) => isOfVisit(one, visit) && stillCounts(one));
  const signed = counting.filter(({ signedBy }) => signedBy !== 'nobody');

  return maxBy(signed.length > 0 ? signed : counting, 'createdAt');
}

/** Whether a ClientVisit has ended and has neither the signature that its program asks for nor a reason why it has none. */
export const lacksSignature = (visit, { program, signatures }) =>
  !visit.deleted &&
  !isClockedIn(visit) &&
  wasPresent(visit) &&
  asksForSignature(visit, program) &&
  !signatureOf(visit, signatures);

/** Whether a ClientVisit can be signed yet. A resident who leaves a group early can sign as she goes. */
export const isReadyToSign = (visit) =>
  !visit.deleted &&
  wasPresent(visit) &&
  (!isClockedIn(visit) || (Boolean(visit.stays) && !isStillPresent(visit.stays)));

/** The times that a client signs for: each of her stays, to the minute. `to` is null where the visit has no end. */
export function timesToSign(visit) {
  const { start, end } = visitSpan(visit);
  const stays = staysWithin(visit.stays ?? [], { start, end: end ?? Infinity });

  return (stays.length > 0 ? stays : [{ from: start, to: end }]).map(({ from, to }) => ({
    from: wholeMinute(from),
    to: Number.isFinite(to) ? wholeMinute(to) : null,
  }));
}

/** Whether a ClientVisit's times are no longer those that were signed for. */
export const timesChangedSince = (signature, visit) =>
  signature.signedBy !== 'nobody' && !isEqual(signature.signedTimes, timesToSign(visit));

/** Whether a resident signed as she left a group visit, and then came back for more of it. */
export const signedBeforeReturning = (signature, visit) =>
  Boolean(visit.stays) && timesChangedSince(signature, visit) && timesToSign(visit).at(-1).to > signature.createdAt;

/** The fields of a ClientVisit's new signature. `answers` say who signed and how, or why nobody could. */
export const newSignature = (visit, answers) => ({
  ...visitLink(visit),
  day: visit.day,
  workerId: visit.userId,
  signedTimes: timesToSign(visit),
  ...answers,
});
