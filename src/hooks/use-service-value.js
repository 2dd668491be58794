import { useEffect, useState } from 'react';

/**
 * The latest value from a service that has `subscribe`, such as `network`. It is for screens that have no store yet.
 */
export function useServiceValue(service, initial) {
  const [value, setValue] = useState(initial);

  useEffect(() => service.subscribe(setValue), [service]);

  return value;
}
