import { useWatch } from 'react-hook-form';

import { amountKindOf } from './amount-form.js';

/** `amountKindOf` the order editor's present values. */
export function useAmountKind(control) {
  const [frequency, varies, variesBy, usesScale] = useWatch({
    control,
    name: ['frequency', 'varies', 'variesBy', 'usesScale'],
  });

  return amountKindOf({ frequency, varies, variesBy, usesScale });
}
