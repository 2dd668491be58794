import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';

import { foldName } from '../typing/fold-text.js';
import { shiftLength } from './shifts.js';

export const OPEN_SHIFTS = 'open';

const KEYS = {
  worker: ({ workerId }) => workerId ?? OPEN_SHIFTS,
  client: ({ placeId, clientId }) => (placeId ? `house ${placeId}` : clientId),
};

export const inOrderOfNames = (groups) =>
  sortBy(groups, [({ id }) => id !== OPEN_SHIFTS, ({ name }) => foldName(name)]);

/**
 * Shifts grouped by 'worker' or by 'client', as [{ id, name, shifts, ms }] in the order of their names. By worker the open shifts
 * come first, and by client a house is one group. `ms` leaves out the cancelled shifts.
 */
export function groupShifts(shifts, by, nameOf) {
  const groups = Object.entries(groupBy(shifts, KEYS[by])).map(([id, members]) => ({
    id,
    name: nameOf(members[0]),
    shifts: members,
    ms: sumBy(members, (shift) => (shift.cancelled ? 0 : shiftLength(shift))),
  }));

  return inOrderOfNames(groups);
}
