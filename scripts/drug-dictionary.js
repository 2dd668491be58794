// Writes domain/drugs/dictionary/rxterms.js from a table of RxTerms products: `npm run drug-dictionary -- rxterms.tsv`.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import groupBy from 'lodash/groupBy.js';
import uniq from 'lodash/uniq.js';

const COLUMNS = ['rxcui', 'brand', 'ingredients', 'strength', 'form'];

const file = process.argv[2];
const [heading, ...lines] = file ? readFileSync(file, 'utf8').trim().split(/\r?\n/) : [];

if (heading !== COLUMNS.join('\t')) {
  console.error(`Name a tab-separated file with the columns ${COLUMNS.join(', ')}.`);
  process.exit(1);
}

const rows = lines.map((line) => line.split('\t'));
const forms = uniq(rows.map((row) => row.at(-1))).sort();
const drugs = Object.entries(groupBy(rows, ([, brand, ingredients]) => `${brand}\t${ingredients}`)).map(
  ([drug, products]) =>
    `${drug}\t${products.map(([rxcui, , , strength, form]) => `${rxcui};${strength};${forms.indexOf(form)}`).join('|')}`,
);

writeFileSync(
  new URL('../domain/drugs/dictionary/rxterms.js', import.meta.url),
  `// \`npm run drug-dictionary\` writes this file from ${path.basename(file)}.
// RxTerms is courtesy of the U.S. National Library of Medicine, under the Open Database License. See NOTICE.md.
// prettier-ignore
export const forms = ${JSON.stringify(forms, null, 1)};

// Brand, ingredients and products, parted by tabs. Each product is "RxNorm code;strength;index in forms".
// prettier-ignore
export const drugs = ${JSON.stringify(drugs.sort(), null, 1)};
`,
);
console.log(`${rows.length} products of ${drugs.length} drugs`);
