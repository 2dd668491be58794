import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';

import { dayOf } from '../../../../domain/days.js';
import { drugLabel } from '../../../../domain/drug-label.js';
import { foldName } from '../../../../domain/fold-text.js';
import { doseKeyOf } from '../../../../domain/month-grid.js';
import { spansOf } from '../../../../domain/order-spans.js';
import { cellLayout, INK, isShort, PAGE_WIDTH, RULE, spanning } from '../pdf/parts.js';
import { joined } from '../words.js';
import { orderWords, timeWords } from './dose-words.js';

const TIME_WIDTH = 46;
const LINES_KEPT_TOGETHER = 12;

const WARNING = { color: INK.warning, fillColor: INK.warningTint };
const DANGER = { color: INK.danger, fillColor: INK.dangerTint, bold: true };

// Marks are in lower case, so that none can be taken for someone's initials.
export const MARKS = {
  differs: { mark: 'diff', meaning: 'given, but not as ordered' },
  refused: { mark: 'ref', meaning: 'refused', look: WARNING },
  omitted: { mark: 'omit', meaning: 'not given', look: WARNING },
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

  return [MARKS[clash]?.mark, ...marks.flatMap(({ kind, initials }) => [initials, MARKS[kind]?.mark])].filter(Boolean);
}

function gridCell(cell, time) {
  if (!cell) return { text: ' ', fillColor: time ? INK.shade : null };

  const { look } = MARKS[cell.clash ?? cell.status] ?? {};

  return { text: linesOf(cell).join('\n'), fontSize: 7.5, alignment: 'center', ...look };
}

const heightOf = ({ cells }) => Math.max(...cells.map((cell) => (cell ? linesOf(cell).length : 1)));

function orderGrid({ version, words, rows, ending }, days) {
  const width = (PAGE_WIDTH.landscape - TIME_WIDTH - (days.length + 2) * RULE) / days.length;
  const instructions = version.instructions ? `Instructions: ${version.instructions}` : '';
  const small = { style: 'small', alignment: 'center', fillColor: INK.panel };
  const band = {
    fillColor: INK.tint,
    margin: [5, 1, 5, 1],
    stack: [
      {
        text: [
          { text: drugLabel(version), fontSize: 10 },
          { text: ending ? `   ${ending}` : '', color: INK.danger },
        ],
        bold: true,
      },
      joined([words, isShort(instructions) && instructions], '\n'),
    ],
  };
  const body = [
    spanning(band, days.length + 1),
    ['Day', ...days.map((day) => String(Number(day.slice(8))))].map((text) => ({ text, ...small })),
    ...rows.map(({ time, cells }) => [
      { text: time ? timeWords(time) : 'As needed', fontSize: 7.5, bold: true, alignment: 'center' },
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

/*
 * A grid for each order and dose: [{ orderId, version, words, rows, ending }]. An order that was in force has one even if the
 * month holds no dose of it, as with an as-needed drug that was never needed.
 */
export function chartedOrders({ grid, orders, period, timezone, clock }) {
  const dayAt = (at) => dayOf(at, timezone);
  const spans = orders.flatMap((order) =>
    spansOf(order).map((span, index, all) => ({ ...span, orderId: order.id, next: all[index + 1]?.version })),
  );
  const inForce = groupBy(
    spans.filter(
      ({ version, from, until, next }) =>
        !version.stopped &&
        [dayAt(from), version.startDate].every((day) => day <= period.to) &&
        [next && dayAt(until - 1), version.endDate].every((day) => !day || day >= period.from),
    ),
    doseKeyOf,
  );
  const rowsOf = groupBy(grid.rows, doseKeyOf);

  const charted = Object.keys({ ...inForce, ...rowsOf }).map((key) => {
    const { orderId, version, next, until } = (inForce[key] ?? rowsOf[key]).at(-1);
    const blank = (version.prn ? [null] : version.times).map((time) => ({ time, cells: grid.days.map(() => null) }));
    const ending = next && dayAt(until) <= period.to && `${next.stopped ? 'Stopped' : 'Changed'} ${clock.short(until)}`;

    return { orderId, version, words: orderWords(version, timezone), ending, rows: rowsOf[key] ?? blank };
  });

  return sortBy(
    charted,
    'version.prn',
    ({ version }) => foldName(version.drugName),
    'orderId',
    'version.effectiveFrom',
  );
}

export const orderGrids = (charted, days) => charted.map((order) => orderGrid(order, days));
