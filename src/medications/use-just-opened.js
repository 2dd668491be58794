import { useEffect, useState } from 'react';

import { useServices } from '#src/hooks/use-services.js';

const DOUBLE_TAP_MS = 400;

/** True for a screen's first moment, when the second half of the double tap that opened it could record a dose. */
export function useJustOpened() {
  const { clock } = useServices();
  const [justOpened, setJustOpened] = useState(true);

  useEffect(() => clock.after(DOUBLE_TAP_MS, () => setJustOpened(false)), [clock]);

  return justOpened;
}
