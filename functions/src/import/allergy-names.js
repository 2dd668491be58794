import { foldName } from '../../../domain/typing/fold-text.js';
import { shortened } from './values.js';

const anyOf = (...patterns) => new RegExp(`^(?:${patterns.join('|')})$`);

const NONE_KNOWN = anyOf(
  'nka|nka nkda|nkda nka|no|none(?: known| noted| reported)?|denie[sd](?: allergies)?',
  '(?:nka )?no (?:known )?(?:active )?allerg(?:y|ies)(?: known| noted| reported| nka| situation)?',
  'ninguna|ninguna conocida|sin alergias(?: conocidas)?',
);
// "No known drug allergies" leaves food and latex open, so it is neither an allergy nor "none known".
const NONE_OF_A_KIND = anyOf(
  'nk[defm]a(?: nk[defm]a)*',
  '(?:nkda )?no (?:known )?(?:(?:drug|med|medication|food|environmental|latex|or|and) )+allerg(?:y|ies)(?: nkda| situation)?',
);
const NOT_STATED = anyOf(
  '|n a|na|tbd|unk|unknown|(?:patient )?not (?:asked|assessed|on file|recorded)|unable to assess',
  'none (?:listed|on file|recorded)',
  'desconocid[ao]s?|no se sabe',
);

const plain = (text) =>
  foldName(text)
    .replaceAll('.', '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

const STATEMENTS = { none: NONE_KNOWN, noneOfAKind: NONE_OF_A_KIND, notRecorded: NOT_STATED };

/** What a text says in place of naming an allergy: 'none', 'noneOfAKind' or 'notRecorded'. A name gives undefined. */
export function allergyStatement(text) {
  const words = plain(shortened(text));

  return Object.keys(STATEMENTS).find((statement) => STATEMENTS[statement].test(words));
}

/**
 * The allergies that a file's texts name. The list is empty if they say that none is known, and null if they leave that
 * open, as "Not asked" does.
 */
export function allergyNames(texts) {
  const names = texts.filter((text) => !allergyStatement(text)).map((text) => shortened(text));

  return names.length > 0 || texts.map(allergyStatement).includes('none') ? names : null;
}
