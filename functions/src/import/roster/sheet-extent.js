const ROW_OR_CELL = /<(?:[\w.-]+:)?(row|c)(?=[\s/>])([^<>]*)/g;
const REFERENCE = /\sr\s*=\s*["']\$?([A-Z]*)\$?(\d+)/i;

const columnNumber = (letters) => [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);

/** How many rows and columns lie between A1 and the farthest cells in a worksheet's XML, whether filled or not. */
export function sheetExtent(xml) {
  const extent = { rows: 0, columns: 0 };
  let [row, column] = [0, 0];

  for (const [, tag, attributes] of xml.matchAll(ROW_OR_CELL)) {
    // A row or a cell without a reference follows the one before it.
    const [, letters, digits] = REFERENCE.exec(attributes) ?? [];

    if (tag === 'row') {
      [row, column] = [Number(digits ?? row + 1), 0];
    } else {
      column = letters ? columnNumber(letters) : column + 1;
      extent.rows = Math.max(extent.rows, Number(digits ?? row));
      extent.columns = Math.max(extent.columns, column);
    }
  }

  return extent;
}
