import maxBy from 'lodash/maxBy.js';

import { attempt, checkCount, ImportProblem, problemAt } from '../problems.js';
import { quoted, REQUIRED_FIELDS, tidy } from '../values.js';
import { clientOfRow } from './client-row.js';
import { fieldOf, findHeader } from './columns.js';
import { dateOrdersOf } from './date-orders.js';

const missingFrom = (header) => REQUIRED_FIELDS.filter((field) => !header.fields.includes(field));

function checkHeader({ header, rows }) {
  const repeated = header.fields.find((field, column) => field && header.fields.indexOf(field) < column);

  if (rows.every((row) => row.length === 0)) throw new ImportProblem('empty');
  if (missingFrom(header).length > 0) throw new ImportProblem('missingColumns', { fields: missingFrom(header) });
  if (repeated) throw new ImportProblem('repeatedColumn', { field: repeated });
}

function recordsOf({ header, rows }) {
  const columns = header.fields.flatMap((field, column) => (field ? [[field, column]] : []));
  const records = [];

  for (let index = header.index + 1; index < rows.length; index++) {
    const row = rows[index];

    if (!row.some(tidy)) continue;

    const cells = Object.fromEntries(columns.map(([field, column]) => [field, tidy(row[column])]));

    // Printed reports repeat their header on every page.
    if (fieldOf(cells.dob) === 'dob') continue;
    records.push({ row: index + 1, cells, overflows: row.slice(header.fields.length).some(tidy) });
    checkCount(records.length);
  }

  return records;
}

// `sheets` are [{ name, rows }], a row being a list of texts. A CSV file is one sheet without a name.
export function readRoster(sheets, { file, today }) {
  const headed = sheets.map((sheet) => ({ ...sheet, header: findHeader(sheet.rows) }));
  const [first, ...others] = headed.filter(({ header }) => missingFrom(header).length === 0);
  const sheet = first ?? maxBy(headed, 'header.known');

  if (!sheet) throw new ImportProblem('empty');
  checkHeader(sheet);

  const { headings, fields } = sheet.header;
  const records = recordsOf(sheet);
  const dateOrders = dateOrdersOf(
    records.map(({ cells }) => cells),
    (field) => headings[fields.indexOf(field)],
  );
  // Only the first sheet of people is imported. A second is reported, since it may well list discharged clients.
  const problems = others.map(({ name }) => problemAt({ file }, 'record', { code: 'otherSheet', values: { name } }));
  const entries = [];

  if (records.length === 0) throw new ImportProblem('empty');
  for (const { row, cells, overflows } of records) {
    const at = { file, place: 'row', row };
    const warn = (code, values) => void problems.push(problemAt(at, 'value', { code, values }));

    attempt(problems, at, () => {
      // In CSV, an unquoted comma has moved every later cell into the wrong column.
      if (overflows && !sheet.name) throw new ImportProblem('extraCells');
      entries.push({ kind: 'client', at, ...clientOfRow(cells, { today, dateOrders, warn }) });
    });
  }

  const ignoredColumns = headings.map(tidy).filter((heading, column) => heading && !fields[column]);

  return { count: records.length, entries, problems, ignoredColumns: ignoredColumns.slice(0, 50).map(quoted) };
}
