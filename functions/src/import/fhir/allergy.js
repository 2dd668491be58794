import { createRequire } from 'node:module';
import { z } from 'zod';

import { limits } from '../../../../domain/records/limits.js';
import { allergyNames } from '../allergy-names.js';
import { ImportProblem } from '../problems.js';
import { tidy } from '../values.js';
import { codesOf, concept, element, readAs, reference, text, wordsOf } from './shapes.js';

const NOT_CURRENT = ['inactive', 'resolved', 'refuted', 'entered-in-error'];
// SNOMED CT's "no known allergy", its narrower statements about drugs, food, the environment and latex, and its "patient
// not asked".
const NONE_KNOWN = ['716186003', '160244002'];
const NONE_OF_A_KIND = ['409137002', '429625007', '428607008', '716184000', '1003774007'];
const NOT_ASKED = ['1631000175102'];
const UNNAMED = /^(unknown|other)( \(qualifier value\))?$/i;
const MAX_NARRATIVE = 1000;

const patientShape = element({ patient: reference });
const shape = element({
  text: element({ status: text, div: z.string() }),
  clinicalStatus: concept,
  verificationStatus: concept,
  code: concept,
  reaction: z.array(element({ substance: concept })),
});

// Every function shares one bundle, so the library loads only when a narrative is read.
const htmlToText = (html, options) => createRequire(import.meta.url)('html-to-text').convert(html, options);

// OpenEMR names an allergy that has no code only in the narrative. A narrative that is not "additional" merely repeats
// the other elements.
function nameInNarrative(narrative) {
  if (narrative?.status !== 'additional' || !narrative.div || narrative.div.length > MAX_NARRATIVE) return null;

  const words = tidy(htmlToText(narrative.div, { selectors: [{ selector: 'table', format: 'dataTable' }] }));

  return words.length > limits.shortText ? null : words;
}

function namesOf({ text: narrative, clinicalStatus, verificationStatus, code, reaction }) {
  const has = (coded, codes) => codesOf(coded).some((one) => codes.includes(one));
  const isName = (words) => Boolean(words) && !UNNAMED.test(words);

  if (has(clinicalStatus, NOT_CURRENT) || has(verificationStatus, NOT_CURRENT)) return null;
  if (has(code, NONE_OF_A_KIND) || has(code, NOT_ASKED)) return null;
  if (has(code, NONE_KNOWN)) return [];
  if (isName(wordsOf(code))) return allergyNames([wordsOf(code)]);

  const substances = (reaction ?? []).map(({ substance }) => wordsOf(substance)).filter(isName);
  const names = substances.length > 0 ? substances : [nameInNarrative(narrative)].filter(isName);

  if (names.length === 0) throw new ImportProblem('unnamedAllergy');

  return allergyNames(names);
}

export function readAllergy(resource, { patientOf, ifUnread }) {
  const patient = patientOf(readAs(patientShape, resource).patient);

  ifUnread({ kind: 'unreadAllergy', patient });

  return { kind: 'allergy', patient, names: namesOf(readAs(shape, resource)) };
}

/** Drops "none known" for each patient who also has an allergy that could not be read. */
export function withoutDoubtfulNone(entries) {
  const isUnread = ({ kind }) => kind === 'unreadAllergy';
  const whose = ({ patient }) => JSON.stringify(patient);
  const inDoubt = new Set(entries.filter(isUnread).map(whose));

  return entries.filter((entry) => !isUnread(entry) && !(entry.names?.length === 0 && inDoubt.has(whose(entry))));
}
