import { addSweptShift } from '#dev/seed/no-clock-in.js';

/** Adds a past shift, open and from 09:00 to 13:00 unless `terms` say otherwise, to which nobody came. Gives its alert. */
export const addNoClockIn = (agency, terms) =>
  addSweptShift(
    agency,
    { start: '09:00', end: '13:00', ...terms },
    { author: agency.supervisor, timezone: agency.timezone },
  );
