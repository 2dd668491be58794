import { checkCount, ImportProblem } from '../problems.js';

const MAX_NESTING = 5;

function parsed(json) {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

function unbundled(resource, fullUrl, depth = 0) {
  const entries = resource?.entry ?? [];

  if (resource?.resourceType !== 'Bundle' || !Array.isArray(entries) || depth > MAX_NESTING) {
    return [{ resource, fullUrl }];
  }

  checkCount(entries.length);

  return entries.flatMap((entry) => (entry?.resource ? unbundled(entry.resource, entry.fullUrl, depth + 1) : []));
}

function fromDocument(document) {
  const listed = [document].flat();

  checkCount(listed.length);

  return listed.flatMap((one) => unbundled(one)).map((found, index) => ({ ...found, place: 'entry', row: index + 1 }));
}

function fromLines(text) {
  const lines = [];

  text.split(/\r\n?|\n/).forEach((line, index) => {
    if (line.trim()) checkCount(lines.push({ json: line.trim(), row: index + 1 }));
  });
  if (!/^\{.*\}\s*$/m.test(text)) throw new ImportProblem('damagedJson');

  return lines.flatMap(({ json, row }) => unbundled(parsed(json)).map((found) => ({ ...found, place: 'line', row })));
}

// Lists { resource, fullUrl, place, row } for NDJSON, a Bundle, a list or one resource. A line that is not JSON has no resource.
export function resourcesIn(text) {
  const document = parsed(text);
  const found = document ? fromDocument(document) : fromLines(text);

  checkCount(found.length);
  if (found.length === 0) throw new ImportProblem('empty');

  return found;
}
