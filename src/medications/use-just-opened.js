import { useEffect, useState } from 'react';

import { useServices } from '#src/hooks/use-services.js';

const DOUBLE_TAP_MS = 400;

/**
 * True for a moment after a screen opens. Dose forms ignore taps then, or a double tap on a card could record the dose.
 */
export function useJustOpened() {
  const { clock } = useServices();
  const [justOpened, setJustOpened] = useState(true);

  useEffect(() => clock.after(DOUBLE_TAP_MS, () => setJustOpened(false)), [clock]);

  return justOpened;
}
