import maxBy from 'lodash/maxBy.js';

import { setUpAsOf } from '../clients/past-set-up.js';
import { isOfVisit, wasPresent } from '../groups/client-visits.js';
import { stillCounts } from '../records/voiding.js';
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
