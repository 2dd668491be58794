import { sameValue } from '../../../domain/revisions.js';
import { isOpen, visitSpan } from '../../../domain/visit-span.js';
import { waiverNoteFlags } from '../../../domain/waiver-units.js';

const notesOn = (unit, visitId) => unit.find('waiverNotes', [['visitId', '==', visitId]]);

const billingOf = (visit) => [visitSpan(visit), isOpen(visit), visit.deleted, visit.programId];

export const waiverNoteRules = {
  async gather(unit, { clientId, visitId }) {
    const [client, visit, notes] = await Promise.all([
      unit.get('clients', clientId),
      unit.get('visits', visitId),
      notesOn(unit, visitId),
    ]);

    return { client, visit, notes, program: await unit.get('programs', visit.programId) };
  },

  flags: (note, gathered) => waiverNoteFlags(note, gathered),
};

// A visit that ends, is corrected or is removed may no longer cover its notes' units, or may cover them again.
export async function recheckWaiverNotes(unit, visit, { before, annotate }) {
  if (!before || sameValue(billingOf(before), billingOf(visit))) return;

  for (const note of await notesOn(unit, visit.id)) await annotate(unit, 'waiverNotes', note);
}
