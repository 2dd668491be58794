import chunk from 'lodash/chunk.js';

import { MOST_IN_VALUES } from '../../../domain/records/query.js';

// The audit trail tells an import which values a supervisor has replaced, so that an old file does not bring them back.

/** The reason on an import's own audit entries. */
export const IMPORT_REASON = 'Import';

/** The audit entries of the edits that people, not imports, made to these records. `find` runs a query's filters. */
export async function supervisorEdits(find, recordIds) {
  const found = await Promise.all(
    chunk(recordIds, MOST_IN_VALUES).map((ids) =>
      find([
        ['recordId', 'in', ids],
        ['action', '==', 'edit'],
      ]),
    ),
  );

  return found.flat().filter(({ reason }) => reason !== IMPORT_REASON);
}
