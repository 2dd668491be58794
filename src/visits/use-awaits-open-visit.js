import { useEffect, useState } from 'react';

import { useServices } from '#src/hooks/use-services.js';

import { useOpenVisit } from './use-open-visit.js';

// A phone can believe that it is online while nothing arrives.
const LONGEST_WAIT_MS = 10_000;

/**
 * Whether to hold back "Clock in", because a visit that the user opened on another phone may be on its way. It never is without a
 * signal, or for longer than LONGEST_WAIT_MS.
 */
export function useAwaitsOpenVisit() {
  const { clock } = useServices();
  const { downloading } = useOpenVisit();
  const [hasWaited, setHasWaited] = useState(false);

  useEffect(
    () => (downloading ? clock.after(LONGEST_WAIT_MS, () => setHasWaited(true)) : undefined),
    [clock, downloading],
  );

  return downloading && !hasWaited;
}
