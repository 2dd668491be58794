import Papa from 'papaparse';

// Text that a spreadsheet would run as a formula. Papa Parse's own pattern misses text that has a line break or starts
// with a space.
const FORMULA = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

// Excel reads a CSV file as UTF-8 only if it starts with this mark.
const BYTE_ORDER_MARK = '\uFEFF';

// `columns` maps each heading to the function that gives its cell. Only text is escaped, so a number may be negative.
// A file that another program imports is not `forExcel`, since the mark could become part of its first heading.
export function toCsv(columns, rows, { forExcel = true } = {}) {
  const cells = Object.values(columns);
  const table = [Object.keys(columns), ...rows.map((row) => cells.map((cell) => cell(row)))];

  return Buffer.from(`${forExcel ? BYTE_ORDER_MARK : ''}${Papa.unparse(table, { escapeFormulae: FORMULA })}\r\n`);
}
