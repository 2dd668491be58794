import { sameValue } from '../../../domain/revisions.js';
import { isOpen, visitSpan } from '../../../domain/visit-span.js';
import { waiverNoteFlags } from '../../../domain/waiver-units.js';

const notesOn = (unit, visitId) => unit.find('waiverNotes', [['visitId', '==', visitId]]);

async function reflagNotes(unit, visitId, annotate) {
  for (const note of await notesOn(unit, visitId)) await annotate(unit, 'waiverNotes', note);
}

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

  // A note from a phone that was offline may take units that a later one has already claimed.
  after: (unit, { visitId }, { annotate }) => reflagNotes(unit, visitId, annotate),
};

// A visit that ends, is corrected or is removed may no longer cover its notes' units, or may cover them again.
export async function recheckWaiverNotes(unit, visit, { before, annotate }) {
  if (before && !sameValue(billingOf(before), billingOf(visit))) await reflagNotes(unit, visit.id, annotate);
}
