import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { missingClientsSelector } from '#src/store/queries.js';

/** The ids of the clients who keep any of these [entity, query] pairs from being `complete`. Each query must go client by client. */
export function useMissingClientIds(queries) {
  const text = JSON.stringify(queries);

  return useSelector(useMemo(() => missingClientsSelector(JSON.parse(text)), [text]));
}
