import { useWatch } from 'react-hook-form';

import { amountKindOf } from './amount-form.js';

/** `amountKindOf` the order editor's present values. */
export function useAmountKind(control) {
  const [frequency, varies, variesBy] = useWatch({ control, name: ['frequency', 'varies', 'variesBy'] });

  return amountKindOf({ frequency, varies, variesBy });
}
