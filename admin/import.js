import { readFile, stat } from 'node:fs/promises';
import { createInterface } from 'node:readline/promises';
import { parseArgs } from 'node:util';
import sumBy from 'lodash/sumBy.js';

import { needsMatching } from '#domain/import/column-fields.js';
import { prepareImport } from '#functions/import/prepare-import.js';
import { checkSize, ImportProblem } from '#functions/import/problems.js';

import { CommandError } from './command-line.js';
import { checkChoicesUsed, choicesIn } from './import/choices.js';
import { causeOf, editedMeanwhileText, planAsJson, previewAsText } from './import/output.js';

export const usage = `Usage: npm run agency -- import FILE… [options]

Imports rosters and medication lists (CSV or .xlsx) and FHIR R4 files (NDJSON, a Bundle or single resources),
after a preview.

  --agency CODE      the agency to import into
  --project ID       the Firebase project id (default: GCLOUD_PROJECT)
  --column H=FIELD   read the column headed H as FIELD, such as "Chart=recordNo", or as none; repeatable
  --leave-out ROWS   leave out rows, such as 4,7 or roster.csv:4,7; repeatable
  --yes              import without asking
  --dry-run          only preview; without --agency this needs no server
  --json             print { clients, orders, problems }, and the preview on standard error`;

const options = {
  agency: { type: 'string' },
  project: { type: 'string' },
  column: { type: 'string', multiple: true, default: [] },
  'leave-out': { type: 'string', multiple: true, default: [] },
  yes: { type: 'boolean' },
  'dry-run': { type: 'boolean' },
  json: { type: 'boolean' },
};

async function loadFiles(paths) {
  const each = (read) =>
    Promise.all(
      paths.map((path) =>
        read(path).catch(({ code }) => {
          const cause = { ENOENT: 'there is no such file', EISDIR: 'it is a folder; name the files in it' }[code];

          throw new CommandError(`Cannot read ${path}: ${cause ?? code}.`);
        }),
      ),
    );

  checkSize(sumBy(await each(stat), 'size'));

  return each(async (name) => ({ name, bytes: await readFile(name) }));
}

async function agrees(question) {
  if (!process.stdin.isTTY) throw new CommandError('Nothing was imported. Add --yes to import without being asked.');

  const prompt = createInterface({ input: process.stdin, output: process.stderr });

  return /^y(es)?$/i.test((await prompt.question(`${question} [y/N] `).finally(() => prompt.close())).trim());
}

async function importFiles(paths, values) {
  const choices = choicesIn(values, paths);
  const files = await loadFiles(paths);
  // The Admin SDK is slow to load, and a dry run without an agency does not need it.
  const server = values.agency && (await (await import('./import/server.js')).openAgency(values));
  const plan = await prepareImport(files, { ...server, ...choices, now: Date.now() });
  const say = values.json ? console.error : console.log;
  const changes = plan.steps.filter(({ effect }) => effect.status !== 'unchanged').length;

  checkChoicesUsed(choices, plan);
  if (values.json) console.log(JSON.stringify(planAsJson(plan), null, 2));
  say(previewAsText(plan));
  if (plan.tables.some(needsMatching)) say('To say what a column holds, add --column "HEADING=FIELD".');
  if (plan.problems.some(({ lost }) => lost === 'file')) process.exitCode = 1;
  if (values['dry-run']) return;
  if (changes === 0) return say('There is nothing new to import.');
  if (!values.yes && !(await agrees(`Import into ${server.agency.name}?`))) return say('Nothing was imported.');

  const editedMeanwhile = await server.apply(plan, (done) => console.error(`Saved ${done} of ${changes}`));

  say(`Imported into ${server.agency.name}.`);
  if (editedMeanwhile > 0) say(editedMeanwhileText(editedMeanwhile));
}

export async function run(args) {
  const { values, positionals: paths } = parseArgs({ args, options, allowPositionals: true });

  if (paths.length === 0) throw new CommandError(usage);
  if (!values.agency && !values['dry-run']) {
    throw new CommandError('--agency is missing. Give the agency code, or --dry-run to check the files alone.');
  }

  await importFiles(paths, values).catch((error) => {
    throw error instanceof ImportProblem ? new CommandError(causeOf(error)) : error;
  });
}
