import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import union from 'lodash/union.js';

import { withoutStretches } from '../authorizations/billed-once.js';
import { billedMinutes, UNIT_MINUTES, unitsOfVisit, visitUnitRule } from '../authorizations/units.js';
import { waiverOn } from '../clients/past-set-up.js';
import { segmentsLength, segmentsOf } from '../groups/care.js';
import { isOfVisit, wasPresent } from '../groups/client-visits.js';
import { isClockedIn, startDay } from '../visits/visit-span.js';

/**
 * The time that a ClientVisit's notes may bill. An open visit offers its length so far, unless it looks forgotten. Under its own
 * service, that leaves out what another visit bills.
 */
export const billableTime = (visit, now, code = visit.serviceCode) =>
  segmentsLength(withoutStretches(segmentsOf(visit, now), code === visit.serviceCode ? visit.billedElsewhere : null));

/** The time that `billableTime` leaves out because another visit bills it. */
export const timeLeftOut = (visit, now, code) =>
  segmentsLength(segmentsOf(visit, now)) - billableTime(visit, now, code);

// The service codes that a visit's notes may bill. Where there are none, any code may be typed.
export const billableCodes = (visit, program) => union([visit?.serviceCode], program?.serviceCodes).filter(Boolean);

// Whether a note's units are billed. The server flags the notes of a removed visit.
export const isBilled = (note) => !note.deleted && !note.voided && !note.flags?.includes('visitRemoved');

export const unitsIn = (notes) => sumBy(notes.filter(isBilled), 'units');

/**
 * The most units that a visit may bill, under its own service or another `code`. Null for a rule that a later release added.
 * Where a day is rounded as one, the server keeps the `minutesBefore` of the day's earlier visits on the visit.
 */
export const visitUnits = (visit, program, now, code = visit.serviceCode) =>
  unitsOfVisit(
    billedMinutes(billableTime(visit, now, code)),
    visitUnitRule(visit, program, code),
    code === visit.serviceCode ? visit.minutesBefore : 0,
  );

/** Whether a visit has no units only because other visits bill them, as a daily service's second does. It takes no waiver note. */
export const isBilledWithOthers = (visit, program, now, code) =>
  visitUnits(visit, program, now, code) === 0 &&
  visitUnits({ ...visit, minutesBefore: 0, billedElsewhere: null }, program, now, code) > 0;

/**
 * A visit's units for a note under `serviceCode`, as { most, used, left }. `used` counts the visit's notes other than
 * `noteId`, converted to that service's unit.
 */
export function unitAllowance({ visit, program, notes, noteId, serviceCode, now }) {
  const code = serviceCode || visit.serviceCode;
  const most = visitUnits(visit, program, now, code);
  const unitMinutes = (of) => UNIT_MINUTES[visitUnitRule(visit, program, of).unitLength];
  const others = notes.filter((note) => isOfVisit(note, visit) && note.id !== noteId && !note.deleted && !note.voided);
  const used = Math.ceil(sumBy(others, (note) => note.units * unitMinutes(note.serviceCode)) / unitMinutes(code));

  return { most, used, left: most === null ? null : Math.max(0, most - used) };
}

/**
 * What is billed after a decision on a waiver note, or an edit of one, that was set aside. Applying it writes its changes
 * as they are.
 *
 * @returns {{ note?: object, units: number, total: number, most: number }} The note's units, those of all its visit's
 *   notes, and the most that the visit allows.
 */
export function noteOutcome({ record, changes }, decision, { visit, program, notes, now }) {
  const current = notes.find(({ id }) => id === record.id);
  const note = decision === 'apply' ? { ...current, ...changes } : current;
  const units = note && !visit?.deleted ? unitsIn([note]) : 0;
  const others = notes.filter(
    (one) => one !== current && one.visitId === record.visitId && one.clientId === record.clientId,
  );

  return {
    note,
    units,
    total: units + unitsIn(others),
    most: visit ? visitUnits(visit, program, now, note?.serviceCode) : 0,
  };
}

export function isOutsideWaiver(client, day) {
  const { waiverStart, waiverEnd } = waiverOn(client, day);

  return Boolean((waiverStart && day < waiverStart) || (waiverEnd && day > waiverEnd));
}

// Whether a note bills more units than the visit's earlier notes have left. An open visit's notes are checked once it
// ends.
function isOverUnits(note, { visit, program, notes }) {
  if (isClockedIn(visit)) return false;

  const inOrder = sortBy([note, ...notes.filter(({ id }) => id !== note.id)], 'createdAt', 'id');
  const earlier = inOrder.slice(0, inOrder.indexOf(note));

  return note.units > unitAllowance({ visit, program, notes: earlier, serviceCode: note.serviceCode }).left;
}

export function waiverNoteFlags(note, { client, timezone, ...billing }) {
  const { visit } = billing;

  if (note.voided) return [];
  if (visit.deleted || !wasPresent(visit)) return ['visitRemoved'];

  const raised = {
    overUnits: isOverUnits(note, billing),
    outsideWaiver: isOutsideWaiver(client, visit.correctedInAt == null ? visit.day : startDay(visit, timezone)),
    unlistedCode: note.codeListed === false,
    colleaguesVisit: note.userId !== visit.userId && note.bySupervisor === false,
  };

  return Object.keys(raised).filter((flag) => raised[flag]);
}
