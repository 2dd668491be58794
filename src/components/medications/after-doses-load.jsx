import { useDeferredValue, useState } from 'react';

import { useRound } from '#src/medications/use-round.js';

/** Holds back what reads weeks of records until today's doses, which matter first, are on screen. */
export function AfterDosesLoad({ children, fallback = null }) {
  const { loading } = useRound();
  const [begun, setBegun] = useState(false);

  if (!loading && !begun) setBegun(true);

  return useDeferredValue(begun) ? children : fallback;
}
