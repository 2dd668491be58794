import { randomUUID } from 'node:crypto';
import isEmpty from 'lodash/isEmpty.js';
import mapValues from 'lodash/mapValues.js';
import omitBy from 'lodash/omitBy.js';
import uniq from 'lodash/uniq.js';

import { keysChangedBy, totalsKinds } from '../../../domain/totals/kinds.js';
import { keptDays } from './shards.js';

/**
 * Leaves a document in `recounts` whose `keys` name, by kind, the parts that a transaction's writes can have changed. The totals
 * themselves are written later, so that workers' pushes never wait for each other over a shared document.
 */
export async function noteRecounts(unit) {
  const keysOf = (kind) =>
    uniq(
      Object.values(kind.reads).flatMap(([entity]) =>
        unit.allWritten(entity).flatMap((record) => keysChangedBy(kind, entity, record)),
      ),
    );
  const keys = omitBy(mapValues(totalsKinds, keysOf), isEmpty);

  if (!isEmpty(keys) && (await keptDays(unit)).length > 0) unit.put('recounts', { id: randomUUID(), keys });
}
