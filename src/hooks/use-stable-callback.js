import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function that never changes and calls the latest `handler`, so that a memoized child does not render for a new one. */
export function useStableCallback(handler) {
  const latest = useRef(handler);

  useLayoutEffect(() => {
    latest.current = handler;
  });

  return useCallback((...args) => latest.current(...args), []);
}
