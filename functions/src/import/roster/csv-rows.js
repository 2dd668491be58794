import Papa from 'papaparse';

import { checkCount, ImportProblem } from '../problems.js';
import { bestHeader, findHeader, HEADER_WITHIN_ROWS } from './columns.js';

const DELIMITERS = [',', ';', '\t', '|'];
const BLANK = [];

export function csvRows(text, matches) {
  // A title row misleads the parser's own guess, so the delimiter is the one that yields a header.
  const { delimiter } = bestHeader(
    DELIMITERS.map((one) => {
      const { data } = Papa.parse(text.slice(0, 65_536), { delimiter: one, preview: HEADER_WITHIN_ROWS });

      return { ...findHeader(data, matches), delimiter: one };
    }),
  );
  const rows = [];
  let filled = 0;

  Papa.parse(text.replace(/\r\n?/g, '\n'), {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      const blank = data.every((cell) => !cell.trim());

      // After a stray quotation mark, nobody can tell where the rows end.
      if (errors.length > 0) throw new ImportProblem('strayQuote', { row: rows.length + 1 });
      if (!blank) checkCount(++filled - HEADER_WITHIN_ROWS);
      rows.push(blank ? BLANK : data);
    },
  });

  return rows;
}
