import { useEffect, useEffectEvent } from 'react';

import { resumePunch } from '#src/visits/punch-thunks.js';
import { usePunch } from '#src/visits/use-punch.js';

/** Finishes a punch that was under way when the app was closed. It draws nothing. */
export function ResumePunch() {
  const punch = usePunch();
  const resume = useEffectEvent(() => punch.run(resumePunch()));

  useEffect(() => {
    resume();
  }, []);

  return null;
}
