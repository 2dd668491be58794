import { z } from 'zod';

import { limits } from '../../../../domain/records/limits.js';
import { ImportProblem } from '../problems.js';
import { checkLengths, shortened } from '../values.js';
import { dosage, dosageLines, isAsNeeded } from './dosage.js';
import { concept, element, identifier, readAs, reference, text, wordsOf } from './shapes.js';

const RXNORM = 'http://www.nlm.nih.gov/research/umls/rxnorm';

const medicationShape = element({ code: concept });
const headShape = element({
  id: text,
  identifier: z.array(identifier),
  status: text,
  intent: text,
  doNotPerform: z.boolean(),
  subject: reference,
});
const detailShape = element({
  authoredOn: text,
  requester: reference,
  reasonCode: z.array(concept),
  reasonReference: z.array(reference),
  medicationCodeableConcept: concept,
  medicationReference: reference,
  contained: z.array(z.looseObject({ id: z.string().nullish() })),
  dosageInstruction: z.array(dosage),
  note: z.array(element({ text })),
});

const brief = (words) => (words ? shortened(words) : null);

const drugIn = (code) => ({
  drugName: wordsOf(code),
  rxcui: code?.coding?.find(({ system }) => system === RXNORM)?.code ?? null,
});

export function readMedication(resource) {
  const drug = drugIn(readAs(medicationShape, resource).code);

  if (drug.drugName?.length > limits.longText) {
    throw new ImportProblem('tooLong', { field: 'drugName', limit: limits.longText });
  }

  return drug;
}

function drugOf({ medicationCodeableConcept: code, medicationReference: link, contained }, medicationAt) {
  if (code) return drugIn(code);

  const within = contained?.find(({ id }) => `#${id}` === link?.reference);
  const drug = within ? readMedication(within) : medicationAt(link?.reference);

  return { drugName: drug?.drugName || link?.display, rxcui: drug?.rxcui ?? null };
}

function statusOf({ status, intent, doNotPerform }) {
  if (!status) throw new ImportProblem('noStatus');
  if (doNotPerform) return 'do-not-give';

  return ['proposal', 'option'].includes(intent) ? 'proposed' : brief(status.toLowerCase());
}

export function readOrder(resource, { patientOf, medicationAt, partial, ifUnread }) {
  const head = readAs(headShape, resource);
  const order = {
    kind: 'order',
    patient: patientOf(head.subject),
    key: head.id || head.identifier?.[0]?.value,
    partial,
  };

  if (order.key) ifUnread(order);

  const status = statusOf(head);

  // Of an order that is not active, no more is read than identifies it, so that no fault in it can hide the stop.
  if (status !== 'active' && order.key) return { ...order, source: { status } };

  const request = readAs(detailShape, resource);
  const drug = drugOf(request, medicationAt);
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
  const key = order.key || [drug.drugName, request.authoredOn, dosageText].join('|');

  if (status !== 'active') return { ...order, key, source: { status } };
  if (!drug.drugName) throw new ImportProblem('unnamedDrug');
  if (dosageText?.length > limits.longText)
    throw new ImportProblem('tooLong', { field: 'dosageText', limit: limits.longText });
  checkLengths({ rxcui: drug.rxcui });

  return {
    ...order,
    key,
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
