import { checkCount, ImportProblem } from '../problems.js';
import { pageOf } from './pages.js';

const MAX_NESTING = 6;

function parsed(json) {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

function unbundled(found, depth = 0) {
  const { resource } = found;
  const entries = resource?.entry ?? [];

  if (resource?.resourceType !== 'Bundle' || !Array.isArray(entries)) return [found];
  if (depth === MAX_NESTING) throw new ImportProblem('tooDeep', { limit: MAX_NESTING });
  checkCount(entries.length);

  const page = pageOf(resource);

  return entries.flatMap((entry) =>
    entry?.resource ? unbundled({ resource: entry.resource, fullUrl: entry.fullUrl, page }, depth + 1) : [],
  );
}

function fromDocument(document) {
  const listed = [document].flat();

  checkCount(listed.length);

  return listed
    .flatMap((resource) => unbundled({ resource }))
    .map((found, index) => ({ ...found, place: 'entry', row: index + 1 }));
}

function fromLines(text) {
  const lines = [];

  text.split(/\r\n?|\n/).forEach((line, index) => {
    if (line.trim()) checkCount(lines.push({ json: line.trim(), row: index + 1 }));
  });
  if (!/^\{.*\}\s*$/m.test(text)) throw new ImportProblem('damagedJson');

  return lines.flatMap(({ json, row }) =>
    unbundled({ resource: parsed(json) }).map((found) => ({ ...found, place: 'line', row })),
  );
}

// Lists { resource, fullUrl, page, place, row } for NDJSON, a Bundle, a list or one resource. A line that is not JSON has
// no resource, and only a resource in a Bundle has a page.
export function resourcesIn(text) {
  const document = parsed(text);
  const found = document ? fromDocument(document) : fromLines(text);

  checkCount(found.length);
  if (found.length === 0) throw new ImportProblem('empty');

  return found;
}
