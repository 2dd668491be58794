import { useEffect, useEffectEvent } from 'react';

import { useServices } from './use-services.js';

/** Calls `onKey` with the name of each key that is typed at the desk, such as `7` or `Backspace`. A phone never calls it. */
export function useKeys(onKey) {
  const { keyboard } = useServices();
  const handle = useEffectEvent(onKey);

  useEffect(() => keyboard?.subscribe((key) => handle(key)), [keyboard]);
}
