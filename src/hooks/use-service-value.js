import { useEffect, useState } from 'react';

// The latest report of a service such as `network`, for the screens that have no store.
export function useServiceValue(service, initial) {
  const [value, setValue] = useState(initial);

  useEffect(() => service.subscribe(setValue), [service]);

  return value;
}
