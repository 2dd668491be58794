import { z } from 'zod';

export const units = z.int().min(0, 'waiver:form.atLeastOne');

/**
 * A rule for `schema.check(…)`: a note bills at least one unit, unless other visits bill them all, and no more than its visit has
 * left. The limit is worked out at each check, because an open visit grows while its note is written.
 */
export function withinUnitsLeft(t, termsFor) {
  function problemWith(values) {
    const terms = termsFor(values);
    const left = terms?.left ?? Infinity;

    if (terms?.billedWithOthers) return values.units > 0 && t('authorizations:note.enterZero');
    if (values.units === 0) return t('waiver:form.atLeastOne');

    return values.units > left && (left > 0 ? t('waiver:form.tooMany', { count: left }) : t('waiver:form.noneLeft'));
  }

  return z.refine((values) => !problemWith(values), {
    path: ['units'],
    error: ({ input }) => problemWith(input),
    when: () => true,
  });
}
