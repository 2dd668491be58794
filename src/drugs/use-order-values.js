import cloneDeep from 'lodash/cloneDeep.js';
import { useEffect, useState } from 'react';

import { useServices } from '#src/hooks/use-services.js';

const PAUSE_MS = 400;

/**
 * The order editor's values, for the drug checks and the preview. The drug's name is updated only once typing pauses,
 * so that a keystroke redraws just the suggestions.
 */
export function useOrderValues({ getValues, watch }) {
  const { clock } = useServices();
  const [values, setValues] = useState(() => cloneDeep(getValues()));

  useEffect(() => {
    const follow = () => setValues(cloneDeep(getValues()));
    let cancelWait = null;
    const changes = watch((_, { name }) => {
      cancelWait?.();
      if (name === 'drugName') cancelWait = clock.after(PAUSE_MS, follow);
      else follow();
    });

    return () => {
      cancelWait?.();
      changes.unsubscribe();
    };
  }, [clock, getValues, watch]);

  return values;
}
