import { useEffect, useRef } from 'react';

/**
 * Fills in a sliding scale's amount whenever the blood sugar changes, and clears it if the scale then gives none. `version`
 * has that amount as its `dose`.
 */
export function useScaleAmount({ setValue }, { slidingScale, dose }, glucose) {
  const last = useRef(glucose);

  useEffect(() => {
    if (slidingScale && last.current !== glucose)
      setValue('doseGiven', dose, { shouldDirty: true, shouldValidate: dose !== null });
    last.current = glucose;
  }, [setValue, slidingScale, dose, glucose]);
}
