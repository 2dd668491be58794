import { readdirSync, readFileSync } from 'node:fs';
import { Linter } from 'eslint';

const ROOT = new URL('../../../', import.meta.url);

// Every filter and order in a file, whether plain data or an SDK call, as { field, operator }. "?" is a value that is computed.
function clausesIn(file) {
  const text = readFileSync(new URL(file, ROOT), 'utf8');
  const found = [];
  const filter = ([field, operator]) => found.push({ field: field?.value ?? '?', operator: operator?.value ?? '?' });
  const order = (field) => found.push({ field: field.value ?? '?', operator: 'by' });
  const create = () => ({
    'ArrayExpression[elements.1.value=/^([<>]=?|[=!]=|(not-)?in|array-contains(-any)?)$/][elements.length=3]': (node) =>
      filter(node.elements),
    'CallExpression:matches([callee.name="where"], [callee.property.name="where"])': (node) => filter(node.arguments),
    'CallExpression[callee.property.name="orderBy"]': (node) => order(node.arguments[0]),
    'ObjectExpression > Property[key.name="orderBy"]': (node) => order(node.value),
  });
  const config = {
    plugins: { scan: { rules: { clauses: { create } } } },
    rules: { 'scan/clauses': 'error' },
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
  };

  if (new Linter().verify(text, config).some(({ fatal }) => fatal)) throw new Error(`${file} does not parse`);

  return found;
}

export const scanned = Object.fromEntries(
  ['admin', 'domain', 'functions/src', 'src']
    .flatMap((folder) =>
      readdirSync(new URL(folder, ROOT), { recursive: true }).map((name) => `${folder}/${name.replaceAll('\\', '/')}`),
    )
    .filter((file) => /(?<!\.test)\.jsx?$/.test(file))
    .map((file) => [file, clausesIn(file)]),
);
