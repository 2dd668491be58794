import { attempt, ImportProblem, problemAt } from '../problems.js';
import { readAllergy } from './allergy.js';
import { readOrder } from './order.js';
import { readPatient } from './patient.js';
import { isRecordNumber } from './shapes.js';

const READERS = new Map([
  ['Patient', readPatient],
  ['AllergyIntolerance', readAllergy],
  ['MedicationRequest', readOrder],
]);
const TYPE_AND_ID = /(?:^|\/)([A-Z][A-Za-z]+)\/([^/]+)(?:\/_history\/[^/]+)?$/;

const keyOf = ({ resource, fullUrl }) =>
  String(resource.id ?? fullUrl ?? '')
    .trim()
    .replace(/^urn:uuid:/, '');

function linksBetween(found) {
  const index = new Map();

  for (const one of found.filter(({ resource }) => ['Patient', 'Medication'].includes(resource?.resourceType))) {
    index.set(`${one.resource.resourceType}/${one.resource.id}`, one);
    if (one.fullUrl) index.set(one.fullUrl, one);
  }

  const lookUp = (link) => index.get(link) ?? index.get(TYPE_AND_ID.exec(link)?.slice(1).join('/'));

  return {
    resolve: (link) => lookUp(link)?.resource,

    patientOf(to) {
      const target = lookUp(to?.reference);
      const [, type, id] = TYPE_AND_ID.exec(to?.reference) ?? /^(urn:uuid):(.+)/.exec(to?.reference) ?? [];

      if (target?.resource.resourceType === 'Patient') return { sourceId: keyOf(target), inFiles: true };
      if (type === 'Patient' || type === 'urn:uuid') return { sourceId: id };
      if (to?.identifier && isRecordNumber(to.identifier)) return { recordNo: to.identifier.value };

      throw new ImportProblem('noPatient');
    },
  };
}

/**
 * Reads FHIR resources as { entries, problems }. `found` has the resources of all the files together, because an
 * order's Medication may be in another file.
 */
export function readFhir(found, { today }) {
  const links = linksBetween(found);
  const entries = [];
  const problems = [];

  for (const { resource, fullUrl, ...at } of found) {
    const warn = (code, values) => void problems.push(problemAt(at, 'value', { code, values }));

    attempt(problems, at, () => {
      if (resource === undefined) throw new ImportProblem('damagedJson');
      if (typeof resource?.resourceType !== 'string') throw new ImportProblem('notFhir');

      const read = READERS.get(resource.resourceType);
      const entry = read?.(resource, { ...links, key: keyOf({ resource, fullUrl }), today, warn });

      entries.push({ kind: 'other', at, ...entry });
    });
  }

  return { entries, problems };
}
