import get from 'lodash/get.js';
import isPlainObject from 'lodash/isPlainObject.js';
import merge from 'lodash/merge.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';

import { droppedPaths, isUnknownChoice, SERVER_FIELDS, unknownChoices } from './unknown-parts.js';

/**
 * Checks and cleans `edited`, a changed copy of `original`, and keeps in it what a later release stored. It throws a ZodError if
 * the edit is not valid. Unknown fields at the top need no keeping, because an edit writes only the fields that it changes.
 */
export function parseEdited(schema, original, edited) {
  const { data, error } = schema.safeParse(edited);

  if (error) {
    const stored = unknownChoices(schema, original);

    if (!error.issues.every((issue) => isUnknownChoice(edited, issue) && stored.includes(get(edited, issue.path))))
      throw error;

    // The server knows the choice, and may require further fields with it, so it gets the whole record to check.
    return omit(edited, SERVER_FIELDS, 'sync');
  }

  const record = merge({}, pick(edited, Object.keys(data)), data);

  // A form builds an object anew from the parts that it knows.
  for (const [field, key, ...deeper] of droppedPaths(original, schema.safeParse(original).data ?? original))
    if (key && deeper.length === 0 && isPlainObject(record[field])) record[field][key] ??= original[field][key];

  return record;
}
