import groupBy from 'lodash/groupBy.js';

import { inOrderOfNames, OPEN_SHIFTS } from '#domain/shifts/week.js';

/**
 * @typedef {object} WeekRow One worker, client or house in the week's grid.
 * @property {string} id
 * @property {string} name
 * @property {number} ms
 * @property {import('#domain/shifts/shifts.js').Shift[][]} cells The shifts of each day.
 * @property {?string} [workerId] By worker, whom a shift goes to when it is put here. Null opens it.
 * @property {string} [clientId] By client, whom a shift that is added here is for.
 *
 * @typedef {{ row: number, day: number, index: number }} GridPlace `index` is a shift's place in its cell.
 */

/**
 * The rows for the groups of `groupShifts`, and for the `others`, as [{ id, name }], who have no shift that week.
 *
 * @returns {WeekRow[]}
 */
export function weekRows(groups, others, { by, days }) {
  const listed = new Set(groups.map(({ id }) => id));
  const idle = others.filter(({ id }) => !listed.has(id)).map((one) => ({ ...one, shifts: [], ms: 0 }));

  return inOrderOfNames([...groups, ...idle]).map(({ id, name, ms, shifts }) => {
    const byDay = groupBy(shifts, 'day');
    const whose =
      by === 'worker' ? { workerId: id === OPEN_SHIFTS ? null : id } : { clientId: shifts[0]?.clientId ?? id };

    return { id, name, ms, ...whose, cells: days.map((day) => byDay[day] ?? []) };
  });
}

const STEPS = { ArrowUp: [-1, 0], ArrowDown: [1, 0], ArrowLeft: [0, -1], ArrowRight: [0, 1] };

const lastIndexIn = (rows, { row, day }) => Math.max(rows[row].cells[day].length - 1, 0);

/** The nearest GridPlace that these rows have. */
export function placeWithin(rows, { row, day, index }) {
  const cell = { row: Math.min(row, rows.length - 1), day };

  return { ...cell, index: Math.min(index, lastIndexIn(rows, cell)) };
}

/** The GridPlace that an arrow key leads to, or undefined for another key. `wholeCells` steps over a cell's other shifts. */
export function placeAfter(key, place, rows, { wholeCells = false } = {}) {
  if (!STEPS[key]) return undefined;

  const [down, right] = STEPS[key];
  const index = place.index + down;
  const next = { row: place.row + down, day: place.day + right };

  if (down && !wholeCells && index >= 0 && index <= lastIndexIn(rows, place)) return { ...place, index };
  if (!rows[next.row]?.cells[next.day]) return place;

  return { ...next, index: down < 0 && !wholeCells ? lastIndexIn(rows, next) : 0 };
}

/** Whether a row can take a shift of the row `fromId`. A shift goes to any worker, but stays with its client. */
export const takesShiftOf = (row, fromId) => row.id === fromId || 'workerId' in row;
