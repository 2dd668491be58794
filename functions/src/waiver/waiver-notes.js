import { addDays, dayOf } from '../../../domain/calendar/days.js';
import { entities } from '../../../domain/records/registry.js';
import { sameValue } from '../../../domain/records/revisions.js';
import { isClockedIn, visitSpan } from '../../../domain/visits/visit-span.js';
import { billableCodes, isOutsideWaiver, waiverNoteFlags } from '../../../domain/waiver/waiver-units.js';
import { findClientRecordsByDay } from '../clients/client-records.js';
import { readClientVisit } from '../groups/client-visits.js';

export const findVisitNotes = (unit, visitId) => unit.find('waiverNotes', [['visitId', '==', visitId]]);

export async function reflagNotes(unit, visitId, annotate) {
  for (const note of await findVisitNotes(unit, visitId)) await annotate(unit, 'waiverNotes', note);
}

const billingOf = (visit) => [visitSpan(visit), isClockedIn(visit), visit.deleted, visit.programId];

export const waiverNoteRules = {
  async gather(unit, { clientId, visitId, userId }) {
    const [client, visit, notes] = await Promise.all([
      unit.get('clients', clientId),
      readClientVisit(unit, { visitId, clientId }),
      findVisitNotes(unit, visitId),
    ]);
    const [program, author] = await Promise.all([
      unit.get('programs', visit.programId),
      userId === visit.userId ? null : unit.get('users', userId),
    ]);

    return { client, visit, notes, program, author };
  },

  // The author's role and the program's codes may change later, so the note keeps what was true when it arrived.
  stamp(note, { visit, program, author }, { before }) {
    const codes = billableCodes(visit, program);
    const codeListed = codes.length === 0 || codes.includes(note.serviceCode);

    return {
      ...(!before && note.userId !== visit.userId && { bySupervisor: author?.role === 'supervisor' }),
      ...(note.serviceCode !== before?.serviceCode && { codeListed }),
    };
  },

  flags: (note, gathered, { agency }) => waiverNoteFlags(note, { ...gathered, timezone: agency.timezone }),

  // A note from a phone that was offline may take units that a later note has claimed, so all the visit's notes are
  // checked again.
  after: (unit, { visitId }, { annotate }) => reflagNotes(unit, visitId, annotate),
};

/**
 * Updates the flags of a visit's notes when the visit ends, is corrected or is removed, since the units that it allows
 * may change.
 */
export async function recheckWaiverNotes(unit, visit, { before, annotate }) {
  if (before && !sameValue(billingOf(before), billingOf(visit))) await reflagNotes(unit, visit.id, annotate);
}

/**
 * Updates the flags of a client's recent notes when her waiver's dates change. Older notes have been billed, and keep
 * their flags.
 */
export async function recheckWaiverDates(unit, client, { before, annotate }) {
  if (!before || ['waiverStart', 'waiverEnd'].every((field) => sameValue(before[field], client[field]))) return;

  const to = dayOf(unit.now, unit.agency.timezone);
  const from = addDays(to, -entities.waiverNotes.keepDays);

  for (const note of await findClientRecordsByDay(unit, 'waiverNotes', { clientId: client.id, from, to }))
    if (isOutsideWaiver(before, note.day) !== isOutsideWaiver(client, note.day))
      await annotate(unit, 'waiverNotes', note);
}
