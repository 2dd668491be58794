import takeRightWhile from 'lodash/takeRightWhile.js';

import { drugLabel } from '../../../../domain/drugs/drug-label.js';
import { instructionsOf } from '../../../../domain/orders/instructions.js';
import { amountVaries } from '../../../../domain/orders/ordered-amounts.js';
import { joinNonEmpty } from '../../reports/format.js';
import { cellLayout, INK, isShort, PAGE_WIDTH, RULE, spanning } from '../../reports/pdf/parts.js';
import { formatOrder, formatSchedule, formatTime } from './format-doses.js';

const TIME_WIDTH = 46;
const LINES_KEPT_TOGETHER = 12;
const ENDINGS = { stopped: 'Stopped', changed: 'Changed' };

const WARNING = { color: INK.warning, fillColor: INK.warningTint };
const DANGER = { color: INK.danger, fillColor: INK.dangerTint, bold: true };

// Marks are in lower case, so that none can be taken for someone's initials.
export const MARKS = {
  differs: { mark: 'diff', meaning: 'given, but not as ordered' },
  refused: { mark: 'ref', meaning: 'refused', look: WARNING },
  omitted: { mark: 'omit', meaning: 'not given', look: WARNING },
  heldByRule: { mark: 'limit', meaning: 'held by the order’s limit', look: WARNING },
  notNeeded: { mark: 'none', meaning: 'not needed', look: { color: INK.muted } },
  held: { mark: 'hold', meaning: 'on hold or away', look: { color: INK.muted } },
  cancelled: { mark: 'off', meaning: 'no longer ordered', look: { color: INK.muted } },
  byFamily: { mark: 'fam', meaning: 'the family gives it', look: { color: INK.muted } },
  byClient: { mark: 'self', meaning: 'the client takes it', look: { color: INK.muted } },
  overdue: { mark: '?', meaning: 'due and not recorded', look: DANGER },
  doubleDose: { mark: 'dbl', meaning: 'possible double dose', look: DANGER },
  givenAgainstNurse: { mark: 'nurse', meaning: 'given against a nurse’s instruction', look: DANGER },
};

// Two people may have recorded one slot differently, so each mark goes under its own author's initials.
function linesOf({ status, clash, marks }) {
  if (marks.length === 0) return [MARKS[status]?.mark ?? ' '];

  return [
    MARKS[clash]?.mark,
    ...marks.flatMap(({ kind, initials, amount }) => [initials, amount, MARKS[kind]?.mark]),
  ].filter(Boolean);
}

function gridCell(cell, time) {
  if (!cell) return { text: ' ', fillColor: time ? INK.shade : null };

  const { look } = MARKS[cell.clash ?? (cell.status === 'omitted' ? cell.marks[0].kind : cell.status)] ?? {};

  return { text: linesOf(cell).join('\n'), fontSize: 7.5, alignment: 'center', ...look };
}

const heightOf = ({ cells }) => Math.max(...cells.map((cell) => (cell ? linesOf(cell).length : 1)));

const dosageOf = (version) => {
  const { stopped, startDate, dose, doseUpTo, unit, route } = version;

  return [
    stopped,
    startDate,
    drugLabel(version),
    !amountVaries(version) && dose,
    doseUpTo,
    unit,
    route,
    formatSchedule(version),
  ].join();
};

function orderGrid({ version, earlier, rows, ending }, { days, timezone, clock }) {
  // An edit of the purpose or the prescriber does not begin the order anew.
  const [since] = takeRightWhile(earlier, (one) => dosageOf(one) === dosageOf(version));
  const width = (PAGE_WIDTH.landscape - TIME_WIDTH - (days.length + 2) * RULE) / days.length;
  const instructions = instructionsOf(version) ? `Instructions: ${instructionsOf(version)}` : '';
  const small = { style: 'small', alignment: 'center', fillColor: INK.panel };
  const band = {
    fillColor: INK.tint,
    margin: [5, 1, 5, 1],
    stack: [
      {
        text: [
          { text: drugLabel(version), fontSize: 10 },
          { text: ending ? `   ${ENDINGS[ending.kind]} ${clock.short(ending.at)}` : '', color: INK.danger },
        ],
        bold: true,
      },
      joinNonEmpty([formatOrder(version, timezone, since), isShort(instructions) && instructions], '\n'),
    ],
  };
  const body = [
    spanning(band, days.length + 1),
    ['Day', ...days.map((day) => String(Number(day.slice(8))))].map((text) => ({ text, ...small })),
    ...rows.map(({ time, cells }) => [
      { text: time ? formatTime(time) : 'As needed', fontSize: 7.5, bold: true, alignment: 'center' },
      ...cells.map((cell) => gridCell(cell, time)),
    ]),
  ];

  return [
    {
      table: { widths: [TIME_WIDTH, ...days.map(() => width)], headerRows: 2, body },
      layout: cellLayout({ across: 0, down: 2.5, boxed: true }),
      unbreakable: rows.reduce((lines, row) => lines + heightOf(row), 0) <= LINES_KEPT_TOGETHER,
      margin: [0, 8, 0, 0],
    },
    isShort(instructions) ? [] : { text: instructions, margin: [5, 3, 5, 0] },
  ];
}

/** A table for each of `gridSections`. */
export const orderGrids = (sections, context) => sections.map((section) => orderGrid(section, context));
