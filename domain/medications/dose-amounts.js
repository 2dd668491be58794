import intersection from 'lodash/intersection.js';
import round from 'lodash/round.js';

import { drugOf, ingredientNames } from '../drugs/order-drugs.js';
import { MILLIGRAMS_IN, statedStrength } from '../drugs/strength.js';
import { foldName } from '../typing/fold-text.js';
import { parseNumber } from '../typing/typed-numbers.js';

const GLYPHS = { '½': ' 1/2', '¼': ' 1/4', '¾': ' 3/4', '⅓': ' 1/3', '⅔': ' 2/3' };
const FRACTION = /^(?:(\d+)[ -]+)?(\d+) *[/⁄] *(\d+)$/;
const MILLILITRES_IN = new Map(Object.entries({ ml: 1, cc: 1, tsp: 5, teaspoon: 5, tbsp: 15, tablespoon: 15 }));
const PIECE =
  /^(tab(?!lespoon)|cap(?!ful)|pill|softgel|gelcap|supp?os|lozenge|gumm|packet|puff|spray|comprimido|pastilla|pildora|sobre)/;
// These units measure the drug itself, so amounts in them can be compared whatever the product's strength.
const DRUG_MEASURE = /^(unit|unidad|unidade|iu|meq)$/;

/** Stands for the ingredient of a drug that the dictionary does not know. */
export const WHOLE_DRUG = 'drug';

/** Reads a typed dose, fractions included. It gives { value }, null for blank text, or { cause }. */
export function parseDose(typed) {
  const [, whole = 0, above, below] = FRACTION.exec(typed.replace(/[½¼¾⅓⅔]/, (glyph) => GLYPHS[glyph]).trim()) ?? [];

  if (!above) return parseNumber(typed);

  // "11/2" may be a hurried "1 1/2", and "5/325" is a strength.
  return Number(above) < Number(below) && Number(below) <= 10
    ? { value: round(Number(whole) + above / below, 4) }
    : { cause: 'ambiguousFraction' };
}

const unitOf = (unit) =>
  foldName(unit ?? '')
    .replace(/(\(s\)|s)$/, '')
    .replace(/^([µμu]g|microgramo?)$/, 'mcg')
    .replace(/^mill?igramo?$/, 'mg')
    .replace(/^(gm|gramo?)$/, 'g');

export const sameUnit = (one, other) => unitOf(one) === unitOf(other);

/** The key of an ingredient in a version's `mgPerDose`. */
export const ingredientKey = (ingredient) => ingredient.replace(/\W+/g, '_');

/**
 * A version together with what its order says of the drug, which is all that converting an amount needs.
 *
 * @typedef {object} VersionWithDrug The version's own fields, and:
 * @property {import('../drugs/order-drugs.js').OrderDrug} [drug]
 * @property {string} orderId
 * @property {string[]} linkedOrderIds
 */
export const versionWithDrug = (order, version) => ({
  ...version,
  drug: drugOf(order, version),
  orderId: order.id,
  linkedOrderIds: order.linkedOrderIds ?? [],
});

function milligramsByStrength(unit, { mg, perMl }) {
  if (perMl) return mg * MILLILITRES_IN.get(unit);

  return PIECE.test(unit) ? mg : NaN;
}

/** The milligrams of an ingredient in one `unit` of a version, by its unit and strength alone. Null if they do not tell. */
export function milligramsOnLabel(version, ingredient, unit = version.unit) {
  const { ingredients = [], known } = version.drug ?? {};
  // The "5 mg" of a combination, or of a name that is only partly understood, may be of any of its ingredients.
  const isSole = ingredients.length <= 1 && (known || ingredient === WHOLE_DRUG);
  const { amounts = [], millilitres, hasUnit } = statedStrength(version) ?? {};
  const content =
    isSole && hasUnit && amounts.length === 1
      ? { mg: amounts[0] / (millilitres ?? 1), perMl: Boolean(millilitres) }
      : (ingredients.find(({ name }) => name === ingredient) ?? {});

  return (isSole && MILLIGRAMS_IN.get(unitOf(unit))) || milligramsByStrength(unitOf(unit), content) || null;
}

function milligramsIn(version, ingredient, unit = version.unit) {
  const entered = sameUnit(unit, version.unit) && version.mgPerDose?.[ingredientKey(ingredient)];

  return milligramsOnLabel(version, ingredient, unit) ?? (entered ? entered / (version.dose ?? 1) : null);
}

// Two orders for "Tylenol" with no strength may be for different tablets. Two versions of one order are not.
const isSameProduct = (one, other) =>
  foldName(one.drugName) === foldName(other.drugName) &&
  foldName(one.strength ?? '') === foldName(other.strength ?? '') &&
  Boolean(one.orderId === other.orderId || one.strength || statedStrength(one));

/**
 * Converts the amount of an entry made under the version `from` into the unit of the version `to`, going by one
 * ingredient: two Norco 5-325 are 650 mg of Tylenol. Each version is a VersionWithDrug. Returns null where the amount
 * cannot be worked out, and never guesses.
 */
export function amountIn({ doseGiven, unit: entered }, from, to, ingredient = WHOLE_DRUG) {
  const unit = entered || from.unit;
  const [given, wanted] = [milligramsIn(from, ingredient, unit), milligramsIn(to, ingredient)];
  const measuresDrug =
    DRUG_MEASURE.test(unitOf(unit)) && [from, to].every(({ drug }) => ingredientNames(drug).length <= 1);

  if (given && wanted) return (doseGiven * given) / wanted;

  return sameUnit(unit, to.unit) && (measuresDrug || isSameProduct(from, to)) ? doseGiven : null;
}

/**
 * The ingredients by which a dose of `from` counts toward the limits of `to`. Each is a VersionWithDrug, and their
 * orders are for the same drug. Where only a name, a code or a supervisor's link joins the orders, the result is
 * [WHOLE_DRUG].
 */
export function sharedIngredients(from, to) {
  const shared = intersection(ingredientNames(from.drug), ingredientNames(to.drug));
  const isLinked = from.linkedOrderIds.includes(to.orderId) || to.linkedOrderIds.includes(from.orderId);

  return shared.length > 0 || (from.drug?.known && to.drug?.known && !isLinked) ? shared : [WHOLE_DRUG];
}
