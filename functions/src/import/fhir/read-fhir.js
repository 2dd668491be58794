import isObject from 'lodash/isObject.js';
import partition from 'lodash/partition.js';
import uniq from 'lodash/uniq.js';

import { attempt, ImportProblem, problemAt } from '../problems.js';
import { readAllergy, withoutDoubtfulNone } from './allergy.js';
import { readMedication, readOrder } from './order.js';
import { incompletePages } from './pages.js';
import { readPatient } from './patient.js';
import { checkResourceSize } from './resource-size.js';
import { isRecordNumber } from './shapes.js';

const READERS = new Map([
  ['Patient', readPatient],
  ['AllergyIntolerance', readAllergy],
  ['MedicationRequest', readOrder],
]);
const TYPE_AND_ID = /(?:^|\/)([A-Z][A-Za-z]+)\/([^/]+)(?:\/_history\/[^/]+)?$/;

const asText = (value) => (isObject(value) ? '' : String(value ?? ''));
const keyOf = ({ resource, fullUrl }) =>
  asText(resource.id ?? fullUrl)
    .trim()
    .replace(/^urn:uuid:/, '');

function linksBetween(found, drugs) {
  const index = new Map();

  for (const one of found.filter(({ resource }) => ['Patient', 'Medication'].includes(resource?.resourceType))) {
    index.set(`${one.resource.resourceType}/${asText(one.resource.id)}`, one);
    if (one.fullUrl) index.set(one.fullUrl, one);
  }

  const lookUp = (link) => index.get(link) ?? index.get(TYPE_AND_ID.exec(link)?.slice(1).join('/'));

  return {
    medicationAt: (link) => drugs.get(lookUp(link)?.resource),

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
  const drugs = new Map();
  const links = linksBetween(found, drugs);
  const incomplete = incompletePages(uniq(found.flatMap(({ page }) => page ?? [])));
  const incompleteFiles = uniq(found.filter(({ page }) => incomplete.has(page)).map(({ file }) => file));
  const entries = [];
  const problems = incompleteFiles.map((file) => problemAt({ file }, 'nothing', { code: 'morePages' }));
  // Each Medication is read once, before the orders that share it.
  const inOrder = partition(found, ({ resource }) => resource?.resourceType === 'Medication').flat();

  for (const { resource, fullUrl, page, ...at } of inOrder) {
    let entry;
    const warn = (code, values) => void problems.push(problemAt(at, 'value', { code, values }));
    // A reader calls this with the entry that stands for its resource if the rest of it cannot be read.
    const ifUnread = (standIn) => (entry = standIn);

    attempt(problems, at, () => {
      if (resource === undefined) throw new ImportProblem('damagedJson');
      if (typeof resource?.resourceType !== 'string') throw new ImportProblem('notFhir');

      const read = READERS.get(resource.resourceType);
      const isMedication = resource.resourceType === 'Medication';
      const context = { key: keyOf({ resource, fullUrl }), partial: incomplete.has(page), today, warn, ifUnread };

      if (read || isMedication) checkResourceSize(resource);
      if (isMedication) drugs.set(resource, readMedication(resource));
      entry = read ? read(resource, { ...links, ...context }) : { kind: 'other' };
    });
    if (entry) entries.push({ at, ...entry });
  }

  return { entries: withoutDoubtfulNone(entries), problems };
}
