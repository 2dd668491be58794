import sum from 'lodash/sum.js';
import sumBy from 'lodash/sumBy.js';

import { readFhir } from './fhir/read-fhir.js';
import { resourcesIn } from './fhir/resources.js';
import { checkCount, checkSize, ImportProblem, problemAt } from './problems.js';
import { csvRows } from './roster/csv-rows.js';
import { readRoster } from './roster/read-roster.js';
import { workbookSheets } from './roster/workbook-sheets.js';

const ZIP_SIGNATURE = '504b0304';
const OLD_OFFICE_SIGNATURE = 'd0cf11e0';
const LIKE_JSON = /^\s*[{[]\s*["{\]}]|"resourceType"\s*:/;

function textOf(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportProblem('notUtf8');
  }
}

// Phones' pickers often lose the extension, so the content says what a file is.
async function readFile({ name: file, bytes }, { today, matches = [], leftOutRows = [] }) {
  const inFile = (choices) => choices.filter((choice) => (choice.file ?? file) === file);
  const options = { file, today, matches: inFile(matches), leftOutRows: inFile(leftOutRows) };
  const signature = bytes.toString('hex', 0, 4);

  if (signature === OLD_OFFICE_SIGNATURE) throw new ImportProblem('oldWorkbook');
  if (signature === ZIP_SIGNATURE) return readRoster(await workbookSheets(bytes), options);

  const text = textOf(bytes);

  if (LIKE_JSON.test(text)) {
    const resources = resourcesIn(text).map((found) => ({ file, ...found }));

    return [{ count: resources.length, resources }];
  }

  if (/^\s*(<|%PDF)/.test(text)) throw new ImportProblem('unknownFormat');

  return readRoster([{ rows: csvRows(text, options.matches) }], options);
}

/*
 * Reads files, each { name, bytes }, without knowing any agency. Every entry has `at` and a `kind`:
 *
 * client    fields, and any of sourceId, programs, location, allergies, deceased, inactive, discharged
 * order     patient, key, source
 * orderRow  a row of a medication list: described (its client), key, and source unless the row is left out
 * authorization  described (its client) and fields
 * allergy   patient, names (empty for "none known", null when it is not current)
 * other     a resource that Porchlight does not import
 *
 * Two options are a person's choices about spreadsheets: `matches`, each { file, sheet, heading, field }, and
 * `leftOutRows`, each { file, sheet, row }. A choice without a file or a sheet applies to all.
 */
export async function readFiles(files, { today, ...choices }) {
  const readings = [];

  checkSize(sumBy(files, 'bytes.length'));
  for (const file of files) {
    try {
      readings.push(...(await readFile(file, { today, ...choices })));
    } catch (error) {
      if (!(error instanceof ImportProblem) || error.code === 'tooMany') throw error;
      readings.push({ count: 0, problems: [problemAt({ file: file.name }, 'file', error)] });
    }

    checkCount(sumBy(readings, 'count'));
  }

  const all = (part) => readings.flatMap((reading) => reading[part] ?? []);

  readings.push(readFhir(all('resources'), { today }));

  return {
    entries: all('entries'),
    problems: all('problems'),
    tables: all('table'),
    rowsLeftOut: sum(all('rowsLeftOut')),
    today,
  };
}
