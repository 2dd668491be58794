import { useEffect, useRef } from 'react';

import { useServices } from '#src/hooks/use-services.js';

import { hasExpired, READING_DEFAULTS } from './reading-first.js';

/**
 * Keeps an old reading from deciding a dose that is given now, whether the form stayed open or came back from a draft. It notes
 * when the `typed` readings last changed, and empties their fields once they have expired. It gives the readings that it took
 * out, as { at, readings }, until new ones are typed.
 */
export function useReadingExpiry({ setValue }, values, { typed }, now) {
  const { clock } = useServices();
  const readings = JSON.stringify(typed);
  const last = useRef(readings);
  const expires = typed.length > 0 && hasExpired(values, now);
  const { typedAt } = values;

  useEffect(() => {
    const setAll = (fields) =>
      Object.entries(fields).forEach(([field, value]) => setValue(field, value, { shouldDirty: true }));

    if (last.current !== readings) setAll({ typedAt: readings === '[]' ? null : clock.now() });
    else if (expires) setAll({ ...READING_DEFAULTS, expired: { at: typedAt, readings: JSON.parse(readings) } });
    last.current = readings;
  }, [clock, setValue, readings, expires, typedAt]);

  return typed.length > 0 ? null : values.expired;
}
