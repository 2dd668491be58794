import { z } from 'zod';

import { scaleFaults } from '#domain/orders/reading-rules.js';
import { MOST_PATCH_HOURS, scaleEnd } from '#domain/orders/schemas.js';
import { MEASURES } from '#domain/readings/reading-types.js';
import { amount, between } from '#domain/records/fields.js';
import { isBlank, optional } from '#src/forms/schema.js';

import { amountKindOf } from './amount-form.js';

// The order editor's part for hold limits, a sliding scale, a range and sites.

export const blankLimit = () => ({ measure: null, side: 'low', limit: null });

/** A new row of a sliding scale, which starts where the row before it ends. */
export const rowAfter = (last) => ({
  from: Number.isInteger(last?.to) ? last.to + 1 : null,
  to: null,
  dose: null,
  callsNurse: false,
});

export const ruleValues = ({ holdIf, slidingScale, doseUpTo, siteKind, removeAfterHours }) => ({
  holdIf: holdIf?.map((limit) => ({ ...limit })) ?? [],
  usesScale: Boolean(slidingScale),
  scaleRows: slidingScale?.map((row) => ({ ...row, callsNurse: row.dose === null })) ?? [rowAfter()],
  doseUpTo: doseUpTo ?? null,
  siteKind: siteKind ?? null,
  removeAfterHours: removeAfterHours ?? null,
});

const hasScale = (values) => amountKindOf(values) === 'scale';
const takesRange = (values) => values.frequency === 'prn' && !hasScale(values);

/** A version's fields for these values. */
export const ruleFields = (values) => ({
  holdIf: values.holdIf.length > 0 ? values.holdIf : null,
  slidingScale: hasScale(values)
    ? values.scaleRows.map(({ from, to, dose, callsNurse }) => ({ from, to, dose: callsNurse ? null : dose }))
    : null,
  doseUpTo: takesRange(values) ? values.doseUpTo : null,
  siteKind: values.siteKind,
  removeAfterHours: values.siteKind === 'patch' ? values.removeAfterHours : null,
});

/** The most that one dose can be. */
export function largestDose(values) {
  const { slidingScale, doseUpTo } = ruleFields(values);

  return slidingScale ? Math.max(...slidingScale.map(({ dose }) => dose)) : (doseUpTo ?? values.dose);
}

const unless = (schema, value, path, message) =>
  schema.safeParse(value).success ? [] : [{ path, message: isBlank(value) ? 'validation:required' : message }];

function limitIssues({ measure, side, limit }, index, limits) {
  const path = (field) => ['holdIf', index, field];
  const holdsEveryDose =
    side === 'high' &&
    limits.some((other) => other.measure === measure && other.side === 'low' && other.limit >= limit);

  if (!measure) return [{ path: path('measure'), message: 'validation:required' }];
  if (limit && holdsEveryDose) return [{ path: path('limit'), message: 'dosing:errors.crossedLimits' }];

  return unless(between(...MEASURES[measure].likely), limit, path('limit'), 'dosing:errors.unlikelyLimit');
}

function scaleIssues(rows) {
  const path = (index, field) => ['scaleRows', index, field];
  const unreadable = rows.flatMap((row, index) =>
    ['from', 'to'].flatMap((end) => unless(optional(scaleEnd), row[end], path(index, end), 'validation:wholeNumber')),
  );
  const ranges = scaleFaults(rows).map(({ index, field, fault }) => ({
    path: path(index, field),
    message: `dosing:errors.scale.${fault}`,
  }));
  const amounts = rows.flatMap(({ dose, callsNurse }, index) =>
    callsNurse ? [] : unless(z.number().min(0), dose, path(index, 'dose'), 'validation:invalid'),
  );

  return [...(unreadable.length > 0 ? unreadable : ranges), ...amounts];
}

export function checkRules(values, context) {
  const { doseUpTo, removeAfterHours } = ruleFields(values);
  const issues = [
    ...values.holdIf.flatMap(limitIssues),
    ...(hasScale(values) ? scaleIssues(values.scaleRows) : []),
    ...unless(optional(amount.gt(Number(values.dose) || 0)), doseUpTo, ['doseUpTo'], 'dosing:errors.upTo'),
    ...unless(
      optional(amount.max(MOST_PATCH_HOURS)),
      removeAfterHours,
      ['removeAfterHours'],
      'dosing:errors.patchHours',
    ),
  ];

  for (const issue of issues) context.addIssue({ code: 'custom', ...issue });
}
