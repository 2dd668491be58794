import { useDeferredValue, useState } from 'react';

import { useRound } from '#src/medications/use-round.js';

/** Delays `children`, which read weeks of records, until today's doses are on screen, since doses matter first. */
export function AfterDosesLoad({ children, fallback = null }) {
  const { loading } = useRound();
  const [begun, setBegun] = useState(false);

  if (!loading && !begun) setBegun(true);

  return useDeferredValue(begun) ? children : fallback;
}
