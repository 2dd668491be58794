import { useEffect, useRef } from 'react';

/**
 * Keeps the dose form in step with its ReadingStep. A new reading fills in a sliding scale's amount, which `version` has as its
 * `dose`, or clears it if the scale then gives none. If the order changes and forbids a dose that the form had just allowed, the
 * worker may already have given it, so the form warns her and does not turn to "not given" by itself.
 */
export function useFollowRuling({ setValue }, { slidingScale, dose }, { typed, ruling, withholds }) {
  const readings = JSON.stringify(typed);
  const allows = ruling.outcome === 'give';
  const last = useRef({ readings, allows });

  useEffect(() => {
    const before = last.current;
    const isRetyped = before.readings !== readings;

    last.current = { readings, allows };
    if (isRetyped && slidingScale) setValue('doseGiven', dose, { shouldDirty: true, shouldValidate: dose !== null });
    if (!isRetyped && before.allows && withholds) setValue('givesAnyway', true, { shouldDirty: true });
  }, [setValue, slidingScale, dose, readings, allows, withholds]);
}
