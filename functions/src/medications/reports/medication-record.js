import uniqBy from 'lodash/uniqBy.js';

import { hasChokingRisk, modifiedTextures } from '../../../../domain/about/about.js';
import { monthOf } from '../../../../domain/calendar/days.js';
import { fullName } from '../../../../domain/clients/clients.js';
import { gridSections } from '../../../../domain/medications/grid-sections.js';
import { monthGrid } from '../../../../domain/medications/month-grid.js';
import { choiceTitle, clockOf, formatDay } from '../../reports/format.js';
import { facts, INK, list, PAGE_WIDTH, table } from '../../reports/pdf/parts.js';
import { renderPdf } from '../../reports/pdf/render.js';
import { supplyLists } from '../../supplies/reports/supply-list.js';
import { doseLists } from './dose-lists.js';
import { doseQueries } from './dose-queries.js';
import { MARKS, orderGrids } from './order-grids.js';

const WIDTH = PAGE_WIDTH.landscape;

function allergyRow({ allergies }) {
  const words = allergies ? allergies.join('; ') || 'None known' : 'Not recorded';
  const look = allergies?.length === 0 ? {} : { color: INK.danger, fillColor: INK.dangerTint };

  return ['Allergies', words].map((text) => ({ text, bold: true, fontSize: 10, ...look }));
}

function safetyRows(client) {
  const words = [
    hasChokingRisk(client) && 'Choking risk',
    ...modifiedTextures(client).map(choiceTitle),
    client.codeStatus && `Code status: ${choiceTitle(client.codeStatus)}`,
  ].filter(Boolean);

  return words.length > 0 ? [['Safety', words.join('; ')].map((text) => ({ text, bold: true, fontSize: 10 }))] : [];
}

const keyRow = (label, pairs) => [
  { text: label, color: INK.muted },
  {
    text: pairs.flatMap(([sign, meaning], index) => [
      index > 0 ? '  ·  ' : '',
      { text: `${sign}\u00A0`, bold: true },
      meaning,
    ]),
  },
];

const heading = (client, legend) => [
  facts(WIDTH, [
    ['Client', fullName(client), 3],
    ['Date of birth', formatDay(client.dob)],
    ['Gender', choiceTitle(client.gender)],
    ['Record number', client.recordNo, 2],
  ]),
  table(
    WIDTH,
    [46],
    [
      allergyRow(client),
      ...safetyRows(client),
      keyRow('Marks', [
        ['Initials', 'given, unless a mark is under them'],
        ...Object.values(MARKS).map(({ mark, meaning }) => [mark, meaning]),
        ['Blank', 'not yet due'],
        ['Shaded', 'not scheduled'],
      ]),
      ...(legend.length > 0
        ? [
            keyRow(
              'Initials',
              legend.map(({ initials, name }) => [initials, name]),
            ),
          ]
        : []),
    ],
  ),
];

export async function medicationRecord(context) {
  const {
    source,
    agency: { timezone },
    client,
    period,
    now,
  } = context;
  const { supplyEntries, ...found } = await source.read({
    ...doseQueries(period),
    supplyEntries: { entity: 'supplyEntries', days: period },
  });
  const clock = clockOf(timezone);
  const grid = monthGrid({ ...found, client, month: monthOf(period.from), now, timezone });
  const sections = gridSections(grid, { orders: found.orders, timezone });
  const cells = grid.rows.flatMap((row) => row.cells).filter(Boolean);
  const entries = cells.flatMap((cell) => cell.entries);
  const count = (records, wanted) => records.filter(({ status }) => status === wanted).length;
  const content = [
    ...heading(client, grid.legend),
    sections.length > 0
      ? orderGrids(sections, { days: grid.days, timezone, clock })
      : { text: 'No order was in force in this month.', margin: [0, 12, 0, 0] },
    ...doseLists({ found, period, timezone, clock }).map((one) => list(WIDTH, one)),
    ...supplyLists(supplyEntries, found.orders, clock).map((one) => list(WIDTH, one)),
  ];
  const page = { title: 'Medication administration record', subtitle: formatDay(period.from, 'MMMM YYYY') };

  return {
    bytes: await renderPdf({ ...page, orientation: 'landscape', content }, context),
    summary: {
      orders: uniqBy(sections, 'orderId').length,
      given: count(entries, 'given'),
      refused: count(entries, 'refused'),
      unrecorded: count(cells, 'overdue'),
    },
  };
}
