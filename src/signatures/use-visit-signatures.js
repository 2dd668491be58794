import { isOfVisit } from '#domain/groups/client-visits.js';
import { asksForSignature, isReadyToSign, isUnanswered, signatureOf } from '#domain/signatures/visit-signatures.js';
import { useClientVisits } from '#src/groups/use-client-visits.js';
import { useRecordsById } from '#src/hooks/use-record.js';
import { jointState, useRecords } from '#src/hooks/use-records.js';

/**
 * One client's part in a visit, with her signature.
 *
 * @typedef {object} Signer
 * @property {import('#domain/groups/client-visits.js').ClientVisit} visit
 * @property {object} [signature] The record that counts.
 * @property {object[]} others Her voided and replaced ones.
 * @property {boolean} isAsked Whether her program asks for a signature.
 * @property {boolean} isDue Whether to ask her to sign now.
 */

/** A visit's `signers`, a Signer for each of its clients, with the state of useRecords. */
export function useVisitSignatures(visit) {
  const members = useClientVisits(visit);
  const programs = useRecordsById('programs');
  const found = useRecords('signatures', visit ? { userId: visit.userId, from: visit.day, to: visit.day } : null);
  const state = jointState([members, found]);
  const signatures = found.records;

  function signerOf(member) {
    const program = programs.get(member.programId);
    const signature = signatureOf(member, signatures);
    const isAsked = asksForSignature(member, program);

    return {
      visit: member,
      signature,
      others: signatures.filter((one) => one !== signature && isOfVisit(one, member)),
      isAsked,
      isDue: isAsked && isReadyToSign(member) && isUnanswered(member, signatures),
    };
  }

  return { ...state, signers: state.loading ? [] : members.records.map(signerOf) };
}

export const signatureParams = ({ id, day, clientId }) => ({ visitId: id, day, clientId });
