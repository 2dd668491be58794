import { useEffect, useRef } from 'react';

// Each of the form's fields, and the order's field that fills it in.
const DOSAGE = Object.entries({ doseGiven: 'dose', unit: 'unit', route: 'route' });

/**
 * When the worker names a time at which another version of the order was in force, fills in that version's amount, unless
 * she has typed her own. An order that changes under the open form fills in nothing: she may already have given the old
 * amount, so the form warns of the difference instead.
 */
export function useDosageForTime({ getValues, setValue }, { version, chosenTime }) {
  const last = useRef({ version, chosenTime });

  useEffect(() => {
    const before = last.current;

    last.current = { version, chosenTime };
    if (before.chosenTime === chosenTime || before.version === version) return;
    if (DOSAGE.some(([field, ordered]) => getValues(field) !== before.version[ordered])) return;

    for (const [field, ordered] of DOSAGE) setValue(field, version[ordered], { shouldDirty: true });
  }, [getValues, setValue, version, chosenTime]);
}
