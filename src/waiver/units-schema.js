import { z } from 'zod';

export const units = z.int().min(1, 'waiver:form.atLeastOne');

/**
 * A rule for `schema.check(…)`: a note bills no more units than its visit has left. The limit is worked out at each
 * check, because an open visit grows while its note is written.
 */
export function withinUnitsLeft(t, termsFor) {
  const leftOn = (values) => termsFor(values)?.left ?? Infinity;

  return z.refine((values) => !(values.units > leftOn(values)), {
    path: ['units'],
    error: ({ input }) =>
      leftOn(input) > 0 ? t('waiver:form.tooMany', { count: leftOn(input) }) : t('waiver:form.noneLeft'),
    when: () => true,
  });
}
