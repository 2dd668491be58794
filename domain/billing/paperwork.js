import { waiverOn } from '../clients/past-set-up.js';
import { careOf } from '../groups/care.js';
import { isOfVisit } from '../groups/client-visits.js';
import { lacksSignature } from '../signatures/visit-signatures.js';
import { isBilled, visitUnits } from '../waiver/waiver-units.js';

export function isOnWaiver(client, day) {
  const { waiverType, waiverId } = waiverOn(client ?? {}, day);

  return Boolean(waiverType || waiverId);
}

export const billedNotesOf = (visit, notes) => notes.filter((note) => isOfVisit(note, visit) && isBilled(note));

/**
 * The problems of a ClientVisit that its worker can fix, for her Home and the server's daily audit alike. A visit that has
 * no units has none, since nothing is billed for it.
 */
export function paperworkProblems(visit, { client, program, notes, signatures }, { billing, timezone }) {
  if (!visitUnits(visit, program)) return [];

  const needsNote = billing.needsNotes && isOnWaiver(client, careOf(visit, { timezone }).day);

  return [
    needsNote && billedNotesOf(visit, notes).length === 0 && 'noNote',
    lacksSignature(visit, { program, signatures }) && 'noSignature',
  ].filter(Boolean);
}
