import { useDeferredValue, useState } from 'react';

/** Turns true one render after `condition` first holds, and stays so. It lets what matters less wait for what matters more. */
export function useAfterFirst(condition) {
  const [hasHeld, setHasHeld] = useState(condition);

  if (condition && !hasHeld) setHasHeld(true);

  return useDeferredValue(hasHeld);
}
