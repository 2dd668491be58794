import { parseList } from '../../../../domain/typing/typed-lists.js';
import { allergyStatement } from '../allergy-names.js';
import { quoted, shortened } from '../values.js';
import { isFiller, keyword, refuse } from './row-reader.js';

export const ALLERGY_FIELDS = ['allergies', 'drugAllergies', 'otherAllergies'];

const MAX_LENGTH = 2000;
const UNNAMED = /^(x|y|yes|si|multiple|see .*)$/;

function statementOf(entry) {
  if (UNNAMED.test(keyword(entry))) return 'unnamed';

  return allergyStatement(keyword(entry) === 'n' ? 'no' : entry) ?? (isFiller(entry) ? 'notRecorded' : undefined);
}

/**
 * The allergies in a roster's row. An empty list is "none known", and undefined is "not recorded". "NKDA" alone is not
 * "none known", because it says nothing of food or latex.
 */
export function allergiesOfRow(row, warn) {
  const fields = ALLERGY_FIELDS.filter((field) => row[field]);

  if (fields.length === 0) return undefined;
  if (fields.some((field) => row[field].length > MAX_LENGTH))
    refuse('tooLong', { field: 'allergies', limit: MAX_LENGTH });

  const entries = fields.flatMap((field) =>
    parseList(row[field].replaceAll('|', ';')).map((text) => ({ field, text, statement: statementOf(text) })),
  );
  const says = (field, statement) => entries.some((entry) => entry.field === field && entry.statement === statement);
  const denies = (field) => says(field, 'none') || says(field, 'noneOfAKind');
  const unnamed = fields.some((field) => says(field, 'unnamed'));
  const names = entries.filter(({ statement }) => !statement).map(({ text }) => shortened(text));

  if (unnamed) warn('unnamedAllergy');
  if (names.length > 0) return names;
  if (unnamed) return undefined;
  if (says('allergies', 'none') || (denies('drugAllergies') && denies('otherAllergies'))) return [];

  const partial = fields.find(denies);

  return partial && warn('noneOfAKind', { field: partial, value: quoted(row[partial]) });
}
