import { useEffect, useEffectEvent } from 'react';

import { useConcealed } from '#src/hooks/use-concealed.js';
import { resumePunch } from '#src/visits/punch-thunks.js';
import { usePunch } from '#src/visits/use-punch.js';

/** Finishes a punch that was under way when the app was closed, once the app is unlocked. It draws nothing. */
export function ResumePunch() {
  const punch = usePunch();
  const concealed = useConcealed();
  const resume = useEffectEvent(() => punch.run(resumePunch()));

  useEffect(() => {
    if (!concealed) resume();
  }, [concealed]);

  return null;
}
