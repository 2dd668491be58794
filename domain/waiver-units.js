import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';

import { MINUTE } from './days.js';
import { isOpen, visitLength, visitSpan } from './visit-span.js';

const UNIT_MINUTES = 15;

const ROUNDINGS = {
  started: (minutes) => Math.ceil(minutes / UNIT_MINUTES),
  'eight-minute': (minutes) => Math.floor((minutes + UNIT_MINUTES - 8) / UNIT_MINUTES),
  completed: (minutes) => Math.floor(minutes / UNIT_MINUTES),
};

export const maxUnits = (minutes, rounding) => ROUNDINGS[rounding ?? 'started'](Math.max(0, minutes));

// The time that a visit's notes may bill. An open visit offers its length so far.
export function billableTime(visit, now) {
  if (visit.deleted) return 0;

  return isOpen(visit) ? Math.max(0, now - visitSpan(visit).start) : visitLength(visit);
}

// Seconds past a whole minute start no unit, so a visit shown as 45 minutes never bills four.
export function visitUnits(visit, program, now) {
  const minutes = billableTime(visit, now) / MINUTE;

  return maxUnits(Math.floor(minutes) || minutes, program?.rounding);
}

// How much of a visit is left for the note `noteId`, or for a new one, after the visit's other notes.
export function unitAllowance({ visit, program, notes, noteId, now }) {
  const most = visitUnits(visit, program, now);
  const others = notes.filter((note) => note.visitId === visit.id && note.id !== noteId && !note.deleted);
  const used = sumBy(others, 'units');

  return { most, used, left: Math.max(0, most - used) };
}

export const isOutsideWaiver = ({ waiverStart, waiverEnd }, day) =>
  Boolean((waiverStart && day < waiverStart) || (waiverEnd && day > waiverEnd));

// Whether new waiver dates change how a day is judged. A renewal takes nothing from the days that the last waiver covered.
export function rejudgesDay(before, after, day) {
  const renewed = Boolean(before.waiverEnd) && after.waiverStart >= before.waiverEnd;

  return isOutsideWaiver(before, day) ? !isOutsideWaiver(after, day) : !renewed && isOutsideWaiver(after, day);
}

// Notes use up a visit in the order in which they were written. An open visit is judged once it ends.
function isOverUnits(note, { visit, program, notes }) {
  if (isOpen(visit) && !visit.deleted) return false;

  const inOrder = sortBy([note, ...notes.filter(({ id }) => id !== note.id)], 'createdAt', 'id');

  return note.units > unitAllowance({ visit, program, notes: inOrder.slice(0, inOrder.indexOf(note)) }).left;
}

export const waiverNoteFlags = (note, { client, ...billing }) =>
  [isOverUnits(note, billing) && 'overUnits', isOutsideWaiver(client, billing.visit.day) && 'outsideWaiver'].filter(
    Boolean,
  );
