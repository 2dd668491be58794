import sortBy from 'lodash/sortBy.js';

/**
 * One row of Home's "To do" list.
 *
 * @typedef {object} ToDo
 * @property {string} id
 * @property {'overdue' | 'now' | 'duringVisit' | 'beforeLeaving' | 'later'} when
 * @property {string} [icon]
 * @property {string} [title]
 * @property {string} [detail]
 * @property {boolean} [danger] Shows it in red.
 * @property {string} [route] The screen that a tap opens, with `params`.
 * @property {object} [params]
 * @property {React.ReactElement} [element] Drawn in place of the usual row, for a row with buttons of its own.
 */

const ORDER = ['overdue', 'now', 'duringVisit', 'beforeLeaving', 'later'];
const FEW = 4;

const isPressing = ({ when }) => when === 'overdue' || when === 'now';

/**
 * Sorts the rows and splits them into the `next` few and the `rest`, which wait behind a "more" row. Nothing that is due is
 * among the rest, and neither is a single row, since "more" would take its room.
 *
 * @param {ToDo[]} rows
 */
export function splitToDo(rows) {
  const sorted = sortBy(rows, ({ when }) => ORDER.indexOf(when));
  const wanted = Math.max(FEW, rows.filter(isPressing).length);
  const count = rows.length === wanted + 1 ? rows.length : wanted;

  return { next: sorted.slice(0, count), rest: sorted.slice(count) };
}
