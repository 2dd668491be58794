import { finished } from 'node:stream/promises';

import { Refusal } from '../refusal.js';

// A roster of 20,000 rows and 30 columns unpacks to about half of this.
const MAX_UNPACKED_BYTES = 60 * 1024 * 1024;
const MAX_PARTS = 2000;
const PADS_WITH_ZEROS = /^[^.,%]*00[^.,%]*$/;

// A small archive can unpack to gigabytes. Each part is streamed to nowhere, which fails if it outgrows its stated size.
async function checkUnpackedSize(bytes) {
  const { default: yauzl } = await import('yauzl');
  const archive = await yauzl.fromBufferPromise(bytes);
  let total = 0;

  for await (const part of archive.eachEntry()) {
    total += part.uncompressedSize;
    if (total > MAX_UNPACKED_BYTES || archive.entryCount > MAX_PARTS) throw new Refusal('unpacksTooLarge');
    await finished((await archive.openReadStreamPromise(part)).resume());
  }
}

async function readSheets(bytes) {
  await checkUnpackedSize(bytes);

  // Loaded on demand, or every function would pay for it at a cold start.
  const { formatValue, readXlsx } = await import('hucre');
  const { sheets } = await readXlsx(bytes, {
    readStyles: true,
    sheets: ({ hidden, veryHidden }) => !hidden && !veryHidden,
  });

  function textOf(value, format) {
    if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '#VALUE!';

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
    throw error instanceof Refusal ? error : new Refusal('damagedWorkbook');
  });
