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

const countingFor = (visit, signatures) => signatures.filter((one) => isOfVisit(one, visit) && stillCounts(one));

/** The record that counts for a ClientVisit, if any: its newest signature, or else the newest reason why nobody could sign. */
export function signatureOf(visit, signatures) {
  const counting = countingFor(visit, signatures);
  const signed = counting.filter(({ signedBy }) => signedBy !== 'nobody');

  return maxBy(signed.length > 0 ? signed : counting, 'createdAt');
}

/** Whether a ClientVisit has ended and has neither the signature that its program asks for nor a reason why it has none. */
export const lacksSignature = (visit, { program, signatures }) =>
  !visit.deleted &&
  !isClockedIn(visit) &&
  wasPresent(visit) &&
  asksForSignature(visit, program) &&
  isUnanswered(visit, signatures);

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

/** Whether a resident signed, or could not, as she left a group visit, and then came back for more of it. */
export function signedBeforeReturning({ signedTimes, createdAt }, visit) {
  const beforeTheEnd = isClockedIn(visit) || createdAt < (visit.outAt ?? visitSpan(visit).end);
  const goesOnAfter = ({ from, to }) => from > createdAt || (to == null && beforeTheEnd);

  return Boolean(visit.stays?.some(goesOnAfter)) && !isEqual(signedTimes, timesToSign(visit));
}

/** Whether the times that were signed for have been corrected. Time that a resident's return has added is no correction. */
export function correctedSince(signature, visit) {
  const { signedBy, signedTimes } = signature;
  const times = timesToSign(visit);

  if (signedBy === 'nobody') return false;
  if (!signedBeforeReturning(signature, visit)) return !isEqual(signedTimes, times);

  // A return within a minute carries the signed stay on, so the end of her last stay is not compared.
  return signedTimes.some(
    ({ from, to }, index) => from !== times[index]?.from || (index < times.length - 1 && to !== times[index].to),
  );
}

/** Whether a ClientVisit has neither a signature nor a reason, or has only those from before its resident came back. */
export const isUnanswered = (visit, signatures) =>
  countingFor(visit, signatures).every((one) => signedBeforeReturning(one, visit));

/** The fields of a ClientVisit's new signature. `answers` say who signed and how, or why nobody could. */
export const newSignature = (visit, answers) => ({
  ...visitLink(visit),
  day: visit.day,
  workerId: visit.userId,
  signedTimes: timesToSign(visit),
  ...answers,
});
