import { text } from 'node:stream/consumers';

import { limits } from '../../../../domain/records/limits.js';
import { checkCount, ImportProblem } from '../problems.js';
import { HEADER_WITHIN_ROWS } from './columns.js';
import { sheetExtent } from './sheet-extent.js';

// A roster of 20,000 rows and 30 columns unpacks to about half of this limit.
const MAX_UNPACKED_BYTES = 60 * 1024 * 1024;
const SLOW_TO_READ_BYTES = 10 * 1024 * 1024;
const MAX_PARTS = 2000;
// The library fills in every cell between A1 and a sheet's farthest one, and a row costs as much as several cells.
const MAX_CELLS = 4_000_000;
const CELLS_PER_ROW = 20;
const PADS_WITH_ZEROS = /^[^.,%]*00[^.,%]*$/;
const TIME_ONLY = /^[^dy]*h[^dy]*$/i;

// A small archive can unpack to gigabytes, or span millions of cells. Reading a part fails if it outgrows its stated size.
async function unpackedSize(bytes) {
  const { default: yauzl } = await import('yauzl');
  const archive = await yauzl.fromBufferPromise(bytes);
  let [total, cells] = [0, 0];

  for await (const part of archive.eachEntry()) {
    total += part.uncompressedSize;
    if (total > MAX_UNPACKED_BYTES || archive.entryCount > MAX_PARTS) throw new ImportProblem('unpacksTooLarge');

    const { rows, columns } = sheetExtent(await text(await archive.openReadStreamPromise(part)));

    cells += rows * (columns + CELLS_PER_ROW);
    if (cells > MAX_CELLS) throw new ImportProblem('spansTooFar', { rows, columns });
  }

  return total;
}

async function readSheets(bytes) {
  const size = await unpackedSize(bytes);

  // The workbook library is loaded on demand, or it would slow every function's cold start.
  const { formatValue, readXlsx } = await import('hucre');
  const read = async (options) =>
    (await readXlsx(bytes, { sheets: ({ hidden, veryHidden }) => !hidden && !veryHidden, ...options })).sheets;

  // A large workbook is first read only as far as the row limit, so that a sheet with too many rows is refused quickly.
  if (size > SLOW_TO_READ_BYTES) {
    for (const { rows } of await read({ maxRows: limits.importRecords + 2 * HEADER_WITHIN_ROWS })) {
      checkCount(rows.filter((row) => row.some(Boolean)).length - HEADER_WITHIN_ROWS);
    }
  }

  const sheets = await read({ readStyles: true });

  function textOf(value, format) {
    if (value instanceof Date)
      return value.toJSON()?.slice(...(TIME_ONLY.test(format) ? [11, 16] : [0, 10])) ?? '#VALUE!';
    // A strength of 1% is stored as 0.01.
    if (typeof value === 'number' && format.endsWith('0%')) return `${Number((value * 100).toPrecision(12))}%`;

    // Excel shows the number 42 as 00042 under such a format, and what it shows is the record number.
    return Number.isInteger(value) && PADS_WITH_ZEROS.test(format) ? formatValue(value, format) : String(value ?? '');
  }

  return sheets.map(({ name, rows, cells }) => ({
    name,
    rows: rows.map((row, y) =>
      row
        .slice(0, row.findLastIndex((value) => value != null) + 1)
        .map((value, x) => textOf(value, cells?.get(`${y},${x}`)?.style?.numFmt ?? '')),
    ),
  }));
}

export const workbookSheets = (bytes) =>
  readSheets(bytes).catch((error) => {
    throw error instanceof ImportProblem ? error : new ImportProblem('damagedWorkbook');
  });
