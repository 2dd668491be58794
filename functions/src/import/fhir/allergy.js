import { z } from 'zod';

import { ImportProblem } from '../problems.js';
import { shortened } from '../values.js';
import { codesOf, concept, element, readAs, reference, wordsOf } from './shapes.js';

const NOT_CURRENT = ['inactive', 'resolved', 'refuted', 'entered-in-error'];
// SNOMED CT's "no known allergy", and its narrower statements about drugs, food, the environment and latex.
const NONE_KNOWN = ['716186003', '160244002'];
const NONE_OF_A_KIND = ['409137002', '429625007', '428607008', '716184000', '1003774007'];

const shape = element({
  patient: reference,
  clinicalStatus: concept,
  verificationStatus: concept,
  code: concept,
  reaction: z.array(element({ substance: concept })),
});

function namesOf({ clinicalStatus, verificationStatus, code, reaction }) {
  const has = (coded, codes) => codesOf(coded).some((one) => codes.includes(one));

  if (has(clinicalStatus, NOT_CURRENT) || has(verificationStatus, NOT_CURRENT) || has(code, NONE_OF_A_KIND))
    return null;
  if (has(code, NONE_KNOWN)) return [];

  const names = wordsOf(code) ? [wordsOf(code)] : (reaction ?? []).flatMap(({ substance }) => wordsOf(substance) || []);

  if (names.length === 0) throw new ImportProblem('unnamedAllergy');

  return names.map((name) => shortened(name));
}

export function readAllergy(resource, { patientOf }) {
  const allergy = readAs(shape, resource);

  return { kind: 'allergy', patient: patientOf(allergy.patient), names: namesOf(allergy) };
}
