import groupBy from 'lodash/groupBy.js';

import { attempt, checkCount, ImportProblem, problemAt } from '../problems.js';
import { tidy } from '../values.js';
import { ALLERGY_FIELDS } from './allergy-cells.js';
import { authorizationOfRow } from './authorization-rows.js';
import { clientOfRow } from './client-row.js';
import { bestHeader, findHeader, headerProblem, JOINED_FIELDS, missingForClients } from './columns.js';
import { dateOrdersOf } from './date-orders.js';
import { putsFirstNameFirst } from './full-name.js';
import { orderNamedIn, orderOfRow } from './medication-rows.js';
import { isFiller } from './row-reader.js';

const MAX_UNREAD_SHEETS = 10;

const listsClients = ({ header }) => missingForClients(header.fields).length === 0;
const listsOrders = ({ header }) => header.fields.includes('drugName');
const listsAuthorizations = ({ header }) => header.fields.includes('authorizationNo');

// Each line of such a cell is an entry. A mark under "Morning" or "Bedtime" means nothing without its heading.
function joinedText(row, field, columns, headings) {
  const labelled = columns.length > 1 && ![...ALLERGY_FIELDS, 'modifiers'].includes(field);

  return columns
    .flatMap((column) => {
      const text = (row[column] ?? '').split('\n').map(tidy).filter(Boolean).join('; ');

      if (labelled) return text && !isFiller(text) ? `${headings[column]}: ${text}` : [];

      return text || [];
    })
    .join('; ');
}

function recordsOf({ header: { index: headerIndex, headings, fields }, rows }) {
  const readColumns = [...fields.keys()].filter((column) => fields[column]);
  const columnsByField = Object.entries(groupBy(readColumns, (column) => fields[column]));
  const cellsOf = (row) =>
    Object.fromEntries(
      columnsByField.map(([field, columns]) => [
        field,
        JOINED_FIELDS.includes(field) ? joinedText(row, field, columns, headings) : tidy(row[columns[0]]),
      ]),
    );
  const header = cellsOf(rows[headerIndex]);
  const telling = ['drugName', 'authorizationNo'].find((field) => header[field]) ?? 'dob';
  const records = [];

  for (let index = headerIndex + 1; index < rows.length; index++) {
    const row = rows[index];

    if (!row.some(tidy)) continue;

    const cells = cellsOf(row);

    // Printed reports repeat their header on every page.
    if (cells[telling] === header[telling]) continue;
    records.push({ row: index + 1, cells, overflows: row.slice(fields.length).some(tidy) });
    checkCount(records.length);
  }

  return records;
}

function readSheet(sheet, { file, today, leftOutRows }) {
  const { headings, fields } = sheet.header;
  const headingOf = (field) => headings[fields.indexOf(field)];
  const records = recordsOf(sheet);
  const allCells = records.map(({ cells }) => cells);
  const fullNames = allCells.flatMap(({ fullName }) => fullName || []);
  const habits = {
    today,
    dateOrders: dateOrdersOf(allCells, headingOf),
    firstNameFirst: putsFirstNameFirst(headingOf('fullName'), fullNames),
  };
  const leftOut = new Set(leftOutRows.map(({ row }) => row));
  const [hasClients, hasOrders] = [listsClients(sheet), listsOrders(sheet)];
  const [entries, problems] = [[], []];

  for (const { row, cells, overflows } of records) {
    const at = { file, ...(sheet.name && { sheet: sheet.name }), place: 'row', row };
    const warn = (code, values) => void problems.push(problemAt(at, 'value', { code, values }));
    // A sheet of both clients and orders also has rows for the clients who take nothing.
    const hasOrder = hasOrders && !(hasClients && (!cells.drugName || isFiller(cells.drugName)));
    const hasAuthorization =
      listsAuthorizations(sheet) && !(hasClients && (!cells.authorizationNo || isFiller(cells.authorizationNo)));
    let order;

    attempt(problems, at, () => {
      if (leftOut.has(row)) return;
      // In CSV, an unquoted comma has moved every later cell into the wrong column.
      if (overflows && !sheet.name) throw new ImportProblem('extraCells');
      if (hasClients) entries.push({ kind: 'client', at, ...clientOfRow(cells, { ...habits, warn }) });
      if (hasOrder) order = orderOfRow(cells, { ...habits, warn });
      if (hasAuthorization) entries.push({ kind: 'authorization', at, ...authorizationOfRow(cells, habits) });
    });
    // A row that is left out still shows that its order is on the list, so it is not taken for one that has stopped.
    if (hasOrder && !order) attempt([], at, () => (order = orderNamedIn(cells, habits)));
    if (order) entries.push({ kind: 'orderRow', at, ...order });
  }

  return {
    count: records.length,
    entries,
    problems,
    rowsLeftOut: records.filter(({ row }) => leftOut.has(row)).length,
  };
}

/**
 * Reads the first roster, medication list and list of authorizations among `sheets`, each { name, rows }, a row being a list
 * of texts. A CSV file is one sheet without a name. It gives a reading for each, whose `table` says what each column was read as.
 */
export function readRoster(sheets, { file, today, matches, leftOutRows }) {
  const onSheet = (choices, name) => choices.filter(({ sheet }) => !sheet || sheet === name);
  const headed = sheets.map(({ name, rows }) => {
    const header = findHeader(rows, onSheet(matches, name));

    return { name, rows, header, problem: headerProblem(header, rows) };
  });
  const tableOf = ({ name = null, header: { headings, fields }, problem }) => ({
    file,
    sheet: name,
    readable: !problem,
    columns: headings.flatMap((heading, column) => (heading ? { heading, field: fields[column] } : [])),
  });
  const readable = headed.filter(({ problem }) => !problem);

  if (readable.length === 0) {
    const best = bestHeader(headed.map(({ header }) => header));
    const nearest = headed.find(({ header }) => header === best);

    if (!nearest) throw new ImportProblem('empty');

    return [{ count: 0, problems: [problemAt({ file }, 'file', nearest.problem)], table: tableOf(nearest) }];
  }

  const wanted = [(sheet) => !listsOrders(sheet) && !listsAuthorizations(sheet), listsOrders, listsAuthorizations].map(
    (isOfKind) => readable.find(isOfKind),
  );
  // A second sheet of a kind is reported, since it may well list discharged clients or past medications.
  const readings = readable.map((sheet) =>
    wanted.includes(sheet)
      ? { ...readSheet(sheet, { file, today, leftOutRows: onSheet(leftOutRows, sheet.name) }), table: tableOf(sheet) }
      : { count: 0, problems: [problemAt({ file }, 'record', { code: 'otherSheet', values: { name: sheet.name } })] },
  );

  if (readings.every(({ count }) => count === 0)) throw new ImportProblem('empty');

  // A sheet that names clients may be a medication list whose headings have yet to be matched.
  const unread = headed
    .filter(({ problem, header }) => problem && header.fields.some(Boolean))
    .slice(0, MAX_UNREAD_SHEETS)
    .map((sheet) => ({ count: 0, table: { ...tableOf(sheet), optional: true } }));

  return [...readings, ...unread];
}
