import escape from 'lodash/escape.js';
import sumBy from 'lodash/sumBy.js';

// The hospital sheet as HTML for the system's print dialog. The system's own fonts draw it, so any name that the phone
// can show also prints.

// In points: US Letter less half-inch margins.
const PAGE = { width: 540, height: 720 };
const TYPE_SIZES = [11, 10, 9, 8, 7.5, 7];
const LINE_HEIGHT = 1.2;
const PADDING = { across: 4, down: 1.5 };
// A little more than an average letter's width, as a share of the type size.
const LETTER_WIDTH = 0.51;
// The name, the line below it and the closing note take about this many lines of body text.
const FRAME_LINES = 8;

/** A table cell: its share of the page's width, its text, and the class that styles it. */
const cell = (share, text, look = '') => ({ share, text: text ?? '', look });

// One cell's lines run on, to save room. A line break that someone typed stays one.
const runOn = (lines) => lines.join(' · ').replace(/\. · /g, '. ');

function tablesOf({ facts, medications, medicationsNote, contacts }, t) {
  const medicationRow = ([drug, directions, lastDose], looks) => [
    cell(0.25, drug, looks[0]),
    cell(0.49, directions, looks[1]),
    cell(0.26, lastDose, looks[2]),
  ];

  return [
    facts.map(({ label, lines, danger }) => [
      cell(0.2, label, 'strong'),
      cell(0.8, runOn(lines), danger ? 'danger' : ''),
    ]),
    [
      medicationRow(
        [t('about:sheet.medications'), t('about:sheet.directions'), t('about:sheet.lastDose')],
        ['head', 'head', 'head'],
      ),
      ...medications.map(({ drug, directions, warnings, lastDose }) =>
        medicationRow(
          [drug, runOn([...warnings, ...directions]), lastDose],
          ['strong', warnings.length > 0 ? 'danger' : ''],
        ),
      ),
    ],
    medicationsNote ? [[cell(1, medicationsNote, 'strong')]] : [],
    [
      [
        cell(0.3, t('fields:name.contacts'), 'head'),
        cell(0.44, '', 'head'),
        cell(0.26, t('fields:name.phone'), 'head'),
      ],
      ...contacts.map(({ name, role, phone }) => [cell(0.3, name, 'strong'), cell(0.44, role), cell(0.26, phone)]),
    ],
  ];
}

// The print dialog runs no script that could measure the page, so its height is estimated from the length of its text.
function heightAt(size, rows) {
  const linesIn = ({ share, text }) =>
    sumBy(text.split('\n'), ({ length }) =>
      Math.max(1, Math.ceil((length * size * LETTER_WIDTH) / (share * PAGE.width - 2 * PADDING.across))),
    );
  const lines = FRAME_LINES + sumBy(rows, (row) => Math.max(...row.map(linesIn)));

  return lines * size * LINE_HEIGHT + rows.length * (2 * PADDING.down + 1);
}

// `bdi` keeps a right-to-left name from reordering the text around it.
const isolated = (text) => `<bdi>${escape(text)}</bdi>`;

const cellHtml = ({ share, text, look }) =>
  `<td class="${look}" style="width: ${Math.round(share * 100)}%">${isolated(text)}</td>`;

const tableHtml = (rows) =>
  `<table class="list">${rows.map((row) => `<tr>${row.map(cellHtml).join('')}</tr>`).join('')}</table>`;

const styles = (size) => `
  @page { size: letter; margin: 36pt; }
  body { margin: 0; color: #000; -webkit-text-size-adjust: none; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; font: ${size}pt/${LINE_HEIGHT} Helvetica, Arial, sans-serif; }
  td { box-sizing: border-box; padding: 0; vertical-align: top; overflow-wrap: break-word; }
  h1 { margin: 0; font-size: 1.9em; }
  p { margin: 0.3em 0; }
  .list { margin-top: 0.6em; }
  .list tr { page-break-inside: avoid; }
  .list td { padding: ${PADDING.down}pt ${PADDING.across}pt; border-bottom: 0.5pt solid #999; white-space: pre-line; }
  .list .head { border-bottom: 1.5pt solid #000; }
  .strong, .head, .danger { font-weight: bold; }
  .danger { color: #a01810; }`;

/**
 * A HospitalSheet as a page, in the largest type that fits it on one. Nothing is ever left out: a sheet that is too long for
 * the smallest type goes on to a second page.
 */
export function sheetPage(sheet, t) {
  const tables = tablesOf(sheet, t).filter((rows) => rows.length > 0);
  const size = TYPE_SIZES.find((one) => heightAt(one, tables.flat()) <= PAGE.height) ?? TYPE_SIZES.at(-1);

  // The name is in a table's head, so that a second page repeats it.
  return `<!doctype html>
<html>
<head><meta charset="utf-8"><title>${escape(t('about:sheet.title'))}</title><style>${styles(size)}</style></head>
<body><table>
<thead><tr><td><h1>${isolated(sheet.name)}</h1><p>${escape(sheet.identity)}</p></td></tr></thead>
<tbody><tr><td>${tables.map(tableHtml).join('\n')}<p>${escape(sheet.asOf)}</p></td></tr></tbody>
</table></body>
</html>`;
}
