import sum from 'lodash/sum.js';

// The app's colours. No meaning rests on them, since these pages are often printed in black.
export const INK = {
  brand: '#0F3D44',
  text: '#1B2A2D',
  muted: '#526468',
  rule: '#B9C6C8',
  panel: '#F4F7F7',
  shade: '#DDE4E5',
  tint: '#E2F0F1',
  warning: '#8A4B00',
  warningTint: '#FDF0D9',
  danger: '#B3261E',
  dangerTint: '#FCE9E7',
};

export const MARGIN = 36;
export const PAGE_WIDTH = { portrait: 612 - 2 * MARGIN, landscape: 792 - 2 * MARGIN };
export const RULE = 0.5;

const PADDING = 5;

export const cellLayout = ({ across = PADDING, down = 3, boxed = false, openTop = false } = {}) => ({
  hLineWidth: (line) => (openTop && line === 0 ? 0 : RULE),
  vLineWidth: () => (boxed ? RULE : 0),
  hLineColor: () => INK.rule,
  vLineColor: () => INK.rule,
  paddingLeft: () => across,
  paddingRight: () => across,
  paddingTop: () => down,
  paddingBottom: () => down,
});

/** Whether a text is short enough to keep on one page. pdfmake drops an unbreakable block that is taller than a page. */
export const isShort = (text, { characters = 600, lines = 12 } = {}) =>
  text.length < characters && text.split('\n').length < lines;

const columnHeading = (text) => ({ text, bold: true, color: INK.muted, fillColor: INK.panel });

// A cell that runs across a whole table.
export const spanning = (cell, columns) => [{ ...cell, colSpan: columns }, ...Array(columns - 1).fill('')];

// The last column takes what `widths` leave. All are fixed, so that a long word wraps and cannot push a table off the page.
export function table(pageWidth, widths, body, { openTop, ...options } = {}) {
  const rest = pageWidth - sum(widths) - 2 * PADDING * (widths.length + 1);

  return { table: { widths: [...widths, rest], body, ...options }, layout: cellLayout({ openTop }) };
}

// A titled table of plain text, whose title and headings repeat on each page. `columns` maps a heading to its width.
export function list(pageWidth, { title, columns, rows }) {
  const headings = Object.keys(columns);
  const cells = rows.map((row) => row.map((cell) => String(cell ?? '')));
  const head = [spanning({ text: title, style: 'heading' }, headings.length)];
  const short = cells.flat().every((text) => isShort(text));

  if (cells.length > 0) head.push(headings.map(columnHeading));
  else cells.push(spanning({ text: 'None.', color: INK.muted }, headings.length));

  return table(pageWidth, Object.values(columns).slice(0, -1), [...head, ...cells], {
    openTop: true,
    headerRows: head.length,
    keepWithHeaderRows: short ? 1 : 0,
    dontBreakRows: short,
  });
}

// Labelled values side by side. Each fact is [label, value, share of the width].
export function facts(pageWidth, entries) {
  const whole = sum(entries.map(([, , share = 1]) => share));

  return {
    margin: [0, 0, 0, 8],
    columns: entries.map(([label, value, share = 1]) => ({
      width: (pageWidth * share) / whole,
      stack: [
        { text: label, style: 'small' },
        { text: String(value ?? '') || 'Not recorded', fontSize: 10, bold: true, margin: [0, 1, 10, 0] },
      ],
    })),
  };
}
