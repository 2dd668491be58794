import { ingredientNames } from '../drugs/order-drugs.js';
import { MILLIGRAMS_IN, statedStrength } from '../drugs/strength.js';
import { amountIn, sameUnit, versionWithDrug, WHOLE_DRUG } from '../medications/dose-amounts.js';
import { unitFor } from '../medications/unit-words.js';

/**
 * An amount under one version of an order, in the unit that is counted: 1 mg of "0.5 mg" is 2 tablets. Null where the
 * version's strength does not tell.
 */
export function inCountedUnit(order, version, { amount, unit }, countedIn) {
  if (sameUnit(unitFor(1, unit), unitFor(1, countedIn))) return amount;

  const from = versionWithDrug(order, version);
  // `mgPerDose` is about the order's own unit.
  const to = sameUnit(countedIn, version.unit) ? from : { ...from, unit: countedIn, mgPerDose: null };

  return (
    [...ingredientNames(from.drug), WHOLE_DRUG]
      .map((ingredient) => amountIn({ doseGiven: amount, unit }, from, to, ingredient))
      .find((converted) => converted != null) ?? null
  );
}

export const canCountIn = (order, version, countedIn) =>
  inCountedUnit(order, version, { amount: 1, unit: version.unit }, countedIn) != null;

/** Nobody counts milligrams, so an order by weight is counted in tablets, or in millilitres if it is for a liquid. */
export function likelyCountedUnit(version) {
  if (!MILLIGRAMS_IN.has(version.unit.toLowerCase())) return unitFor(2, version.unit);

  return statedStrength(version)?.millilitres ? 'mL' : 'tablets';
}
