import pick from 'lodash/pick.js';

import { allergyReasonsOf, drugOf, unexplainedAllergies } from '#domain/drugs/order-drugs.js';
import { orderWarnings } from '#domain/drugs/order-warnings.js';
import { ingredientKey } from '#domain/medications/dose-amounts.js';
import { amount, day } from '#domain/records/fields.js';
import { typedDates } from '#src/orders/schedule-form.js';

const trimmed = (text) => text?.trim() ?? '';

/**
 * @typedef {object} OrderCheck What `orderWarnings` gives for the editor's values, and:
 * @property {import('#domain/drugs/order-drugs.js').OrderDrug} [drug] Absent without the dictionary.
 * @property {string[]} allergies The matching allergies that need a reason.
 * @property {object[]} reasons The supervisors' reasons that already cover the other matches.
 */

/** Checks the order editor's values, which may be unfinished. `others` are the client's other orders, already checked. */
export function checkValues(values, { dictionary, client, original, others, now, timezone }) {
  const { startDate, endDate } = typedDates(values);
  const version = {
    ...Object.fromEntries(
      ['drugName', 'strength', 'rxcui', 'unit', 'route'].map((name) => [name, trimmed(values[name])]),
    ),
    ...pick(values, 'dose', 'maxPerDay'),
    prn: values.frequency === 'prn',
    startDate: day.safeParse(startDate).data ?? '',
    endDate: day.safeParse(endDate).data,
  };
  const typed = {
    ...pick(original, 'id', 'allergyReasons'),
    clientId: client?.id,
    linkedOrderIds: values.linkedOrderIds,
    versions: [version],
  };
  const order = { ...typed, ...dictionary?.checkOrder(typed, client?.allergies, now) };

  return {
    ...orderWarnings(order, version, { orders: others, now, timezone }),
    drug: drugOf(order, version),
    allergies: unexplainedAllergies(order, version),
    reasons: allergyReasonsOf(order, version),
  };
}

const enteredAmount = ({ mgPerDose }, ingredient) => mgPerDose?.[ingredientKey(ingredient)] ?? null;

/** The editor's errors that depend on an OrderCheck, as zod issues. */
export const checkIssues = (values, { allergies, amountsToAsk }) => [
  ...(allergies.length > 0 && !trimmed(values.allergyReason)
    ? [{ code: 'custom', path: ['allergyReason'], message: 'drugs:allergy.required' }]
    : []),
  ...amountsToAsk
    .filter((name) => !amount.nullable().safeParse(enteredAmount(values, name)).success)
    .map((name) => ({ code: 'custom', path: ['mgPerDose', ingredientKey(name)], message: 'validation:positive' })),
];

export const lacksAmount = (values, { amountsToAsk }) => amountsToAsk.some((name) => !enteredAmount(values, name));

/** A version's `mgPerDose`: the amounts that were asked for and entered, or null. */
export function enteredAmounts(values, { amountsToAsk }) {
  const keys = amountsToAsk.filter((name) => enteredAmount(values, name)).map(ingredientKey);

  return keys.length > 0 ? pick(values.mgPerDose, keys) : null;
}

/**
 * The change that adds a supervisor's reason to an order, once for each matching allergy that lacks a reason. If all
 * have one, the new reason supersedes those.
 */
export function withAllergyReason(original, { drugName, allergyReason }, { allergies, reasons }, { user, at }) {
  const covered = allergies.length > 0 ? allergies : reasons.map(({ allergy }) => allergy);
  const added = covered.map((allergy) => ({
    allergy,
    drugName,
    reason: allergyReason,
    authorName: user.displayName,
    at,
  }));

  return allergyReason && added.length > 0 ? { allergyReasons: [...(original?.allergyReasons ?? []), ...added] } : {};
}
