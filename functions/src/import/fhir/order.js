import { z } from 'zod';

import { limits } from '../../../../domain/records/limits.js';
import { ImportProblem } from '../problems.js';
import { checkLengths, shortened } from '../values.js';
import { dosage, dosageLines, isAsNeeded } from './dosage.js';
import { concept, element, identifier, readAs, reference, text, wordsOf } from './shapes.js';

const RXNORM = 'http://www.nlm.nih.gov/research/umls/rxnorm';

const medicationShape = element({ code: concept });
const shape = element({
  id: text,
  identifier: z.array(identifier),
  status: text,
  intent: text,
  doNotPerform: z.boolean(),
  subject: reference,
  authoredOn: text,
  requester: reference,
  reasonCode: z.array(concept),
  reasonReference: z.array(reference),
  medicationCodeableConcept: concept,
  medicationReference: reference,
  contained: z.array(z.looseObject({})),
  dosageInstruction: z.array(dosage),
  note: z.array(element({ text })),
});

const brief = (words) => (words ? shortened(words) : null);

function drugOf({ medicationCodeableConcept, medicationReference: link, contained }, resolve) {
  const medication = contained?.find(({ id }) => `#${id}` === link?.reference) ?? resolve(link?.reference);
  const code = medicationCodeableConcept ?? (medication && readAs(medicationShape, medication).code);

  return {
    drugName: wordsOf(code) || link?.display,
    rxcui: code?.coding?.find(({ system }) => system === RXNORM)?.code ?? null,
  };
}

function statusOf({ status, intent, doNotPerform }) {
  if (!status) throw new ImportProblem('noStatus');
  if (doNotPerform) return 'do-not-give';

  return ['proposal', 'option'].includes(intent) ? 'proposed' : brief(status.toLowerCase());
}

export function readOrder(resource, { patientOf, resolve }) {
  const request = readAs(shape, resource);
  const status = statusOf(request);
  const drug = drugOf(request, resolve);
  const steps = request.dosageInstruction ?? [];
  const asNeeded = [...new Set(steps.map(isAsNeeded))];
  const notes = (request.note ?? []).flatMap((note) => note.text || []);
  // RxNorm's name for a pack lists every tablet in it. A name that is too long for its field is kept whole in the
  // dosage text.
  const fullName = drug.drugName?.length > limits.shortText ? [drug.drugName] : [];
  const dosageText = [...fullName, ...dosageLines(steps), ...notes].join('\n') || null;
  const reasons = [
    ...(request.reasonCode ?? []).map(wordsOf),
    ...(request.reasonReference ?? []).map((to) => to.display),
  ];
  const order = {
    kind: 'order',
    patient: patientOf(request.subject),
    key: request.id || request.identifier?.[0]?.value || [drug.drugName, request.authoredOn, dosageText].join('|'),
  };

  // An order that is not active skips the checks below, so that no fault in it can hide that it has stopped.
  if (status !== 'active') return { ...order, source: { status } };
  if (!drug.drugName) throw new ImportProblem('unnamedDrug');
  if (dosageText?.length > limits.longText)
    throw new ImportProblem('tooLong', { field: 'dosageText', limit: limits.longText });
  checkLengths({ rxcui: drug.rxcui });

  return {
    ...order,
    source: {
      drugName: shortened(drug.drugName),
      rxcui: drug.rxcui,
      dosageText,
      prn: asNeeded.length === 1 ? (asNeeded[0] ?? null) : null,
      prescriber: brief(request.requester?.display),
      purpose: brief([...new Set(reasons.filter(Boolean))].join(', ')),
      status,
    },
  };
}
