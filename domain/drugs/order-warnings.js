import uniq from 'lodash/uniq.js';

import { dayOf } from '../calendar/days.js';
import {
  amountIn,
  ingredientKey,
  milligramsOnLabel,
  sharedIngredients,
  versionWithDrug,
} from '../medications/dose-amounts.js';
import { unexplainedAllergies, versionsAhead } from './order-drugs.js';
import { overlappingOrders } from './same-drug.js';

/** The allergies that an order matches, with no supervisor's reason, in the versions that can still be given. */
export const openAllergies = (order, now, timezone) =>
  order.drugs?.some(({ allergies }) => allergies.length > 0)
    ? uniq(versionsAhead(order, now, dayOf(now, timezone)).flatMap((version) => unexplainedAllergies(order, version)))
    : [];

// The shared ingredients whose amounts cannot be converted between two versions, if either has a 24-hour maximum. Both
// arguments are VersionWithDrug objects.
const unconvertible = (one, other) =>
  [one, other].some(({ prn, maxPerDay }) => prn && maxPerDay)
    ? sharedIngredients(one, other).filter((name) => amountIn({ doseGiven: 1 }, one, other, name) === null)
    : [];

/**
 * What a supervisor should know before she saves `version` of a checked order.
 *
 * - `duplicates`: the client's other orders with one of its ingredients on the same days, as { order, version, shared }.
 * - `amountsToAsk`: the ingredients that a 24-hour maximum needs in milligrams, and that its unit and strength do not give.
 * - `uncountable`: those of the duplicates that lack such an amount themselves.
 */
export function orderWarnings(order, version, surroundings) {
  const own = versionWithDrug(order, { ...version, mgPerDose: null });
  const duplicates = overlappingOrders(order, version, surroundings)
    .map((other) => ({ order: other.order, version: versionWithDrug(other.order, other.version) }))
    .map((other) => ({ ...other, shared: sharedIngredients(other.version, own) }))
    .filter(({ shared }) => shared.length > 0);
  const lackedBy = (one, other) =>
    unconvertible(one, other).filter((name) => !milligramsOnLabel(one, name) && !one.mgPerDose?.[ingredientKey(name)]);

  return {
    duplicates,
    amountsToAsk: own.unit ? uniq(duplicates.flatMap((other) => lackedBy(own, other.version))) : [],
    uncountable: duplicates.filter((other) => own.unit && lackedBy(other.version, own).length > 0),
  };
}
