import difference from 'lodash/difference.js';
import differenceBy from 'lodash/differenceBy.js';
import mapValues from 'lodash/mapValues.js';
import uniqBy from 'lodash/uniqBy.js';

import { fullName } from '../../../domain/clients/clients.js';
import { sameValue, valuesOf } from '../../../domain/records/revisions.js';
import { foldName } from '../../../domain/typing/fold-text.js';
import { ImportProblem } from './problems.js';

const MAX_LIST = 100;
const LIST_KEYS = { programIds: String, sourceIds: String, allergies: foldName };

/**
 * Whether a file's value adds nothing to a stored one: it differs only in case, accents or spaces, or is the start of a
 * name, as "José" is of "José María".
 */
export function isCoveredBy(stored, stated, field) {
  if (!stored) return false;

  const [whole, part] = [foldName(stored), foldName(stated)];

  return whole === part || (field.endsWith('Name') && whole.startsWith(`${part} `));
}

/**
 * Merges a step's `fields` into the stored client `before`. It gives the `values` to store and, as `overruled`, each
 * { field, value } that is not stored because a supervisor's edit stands.
 *
 * @param {object[]} [context.edits] The audit entries of supervisors' edits to her.
 * @param {object} [context.seen] Her values when the preview was made. Absent while it is being made.
 */
export function mergeClient(before, fields, { edits = [], seen } = {}) {
  const values = before ? {} : { programIds: [] };
  const overruled = [];
  const replacedValues = (field) => edits.flatMap((edit) => (edit.before?.[field] ? [edit.before[field]] : []));

  function mergeList(field, stated) {
    const keyOf = LIST_KEYS[field];
    const known = before?.[field] ?? [];
    const absent = differenceBy(uniqBy(stated, keyOf), known, keyOf);
    const added = differenceBy(absent, replacedValues(field).flat(), keyOf);
    // An empty list of allergies is the statement "none known".
    const statesNone = field === 'allergies' && stated.length === 0 && replacedValues(field).length === 0;

    if (known.length + added.length > MAX_LIST)
      throw new ImportProblem('listTooLong', { field, name: fullName(before ?? fields), limit: MAX_LIST });
    if (added.length > 0 || statesNone) values[field] = [...known, ...added];
    overruled.push(...difference(absent, added).map((value) => ({ field, value })));
  }

  function mergeValue(field, value) {
    if (before && (field === 'recordNo' || isCoveredBy(before[field], value, field))) return;

    const editedSincePreview = before && seen && !sameValue(before[field], seen[field]);

    if (editedSincePreview || replacedValues(field).some((replaced) => isCoveredBy(replaced, value, field)))
      overruled.push({ field, value });
    else values[field] = value;
  }

  for (const [field, stated] of Object.entries(fields))
    if (stated) (field in LIST_KEYS ? mergeList : mergeValue)(field, stated);

  return { values, overruled };
}

/** A stored client's step, cut down to the `changes` that the preview shows, with what the preview saw of her. */
export const previewedStep = (step, before, changes) => ({
  ...step,
  fields: mapValues(changes, (value, field) => (field in LIST_KEYS ? difference(value, before[field]) : value)),
  seen: valuesOf(before, ['rev', ...Object.keys(changes).filter((field) => !(field in LIST_KEYS))]),
});
