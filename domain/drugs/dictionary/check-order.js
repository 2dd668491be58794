import isEqual from 'lodash/isEqual.js';
import round from 'lodash/round.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import uniqWith from 'lodash/uniqWith.js';

import { drugOf, drugsNamedIn } from '../order-drugs.js';
import { readStrength, statedStrength } from '../strength.js';
import { matchingAllergies, unreadAllergies } from './allergies.js';
import { drugsMadeOf, listedDrugs, productByCode, productsOf, recipeOf } from './products.js';
import { activeIngredients, lacksIngredient, readName, readNameLoosely } from './read-name.js';

const SOLD_WITH_ACETAMINOPHEN = ['codeine', 'hydrocodone', 'oxycodone', 'tramadol'];
const LEAST_ACETAMINOPHEN_MG = 300;

// RxTerms lists lithium and erythromycin both with and without their salt.
const withoutSalt = (ingredient) => ingredient.replace(/^(lithium|erythromycin) .*/, '$1');

const concentrations = ({ amounts, millilitres }) => amounts.map((mg) => mg / (millilitres ?? 1));
const comparable = (strength) => sortBy(concentrations(strength)).map((mg) => round(mg, 5));

const sameStrength = (one, other) =>
  Boolean(one && other) && !one.millilitres === !other.millilitres && isEqual(comparable(one), comparable(other));

// Labels put a combination's numbers in any order, so only a listed product can say that the 325 of "5-325" is acetaminophen.
function milligramsByIngredient(products) {
  const readings = products.map(({ ingredients, strength }) => {
    const read = readStrength(strength);

    return read?.amounts.length === ingredients.length
      ? Object.fromEntries(
          concentrations(read).map((mg, at) => [ingredients[at], { mg, perMl: Boolean(read.millilitres) }]),
        )
      : {};
  });

  return uniqWith(readings, isEqual).length === 1 ? readings[0] : {};
}

/** False if the dictionary lists the RxNorm code for another drug or strength than the one that is typed. */
export function codeFits({ drugName, strength, rxcui }) {
  const product = productByCode(rxcui);

  if (!product) return true;

  return (
    isEqual(readName(drugName).ingredients, activeIngredients(product.ingredients)) &&
    (readStrength(product.strength)
      ? sameStrength(statedStrength({ drugName, strength }), readStrength(product.strength))
      : parseFloat(strength) === parseFloat(product.strength))
  );
}

// The combination products that have the `named` ingredients at the `stated` strength, since "Oxycodone 5/325" does not
// name its acetaminophen. The list is empty unless all such products have the same ingredients.
function combinationsWith(named, stated) {
  if (named.length === 0 || !(stated?.amounts.length > 1)) return [];

  const products = listedDrugs()
    .filter(({ ingredients }) => ingredients.length > 1 && named.every((name) => ingredients.includes(name)))
    .flatMap(productsOf)
    .filter(({ strength }) => sameStrength(stated, readStrength(strength)));

  return uniqBy(products, ({ ingredients }) => recipeOf(ingredients)).length === 1 ? products : [];
}

// "Hydrocodone 5/500" is no longer sold, so no listed product says what its 500 mg is. It is nearly always acetaminophen.
const hidesAcetaminophen = (named, stated) =>
  SOLD_WITH_ACETAMINOPHEN.includes(recipeOf(named)) &&
  stated?.amounts.length === 2 &&
  Math.max(...stated.amounts) >= LEAST_ACETAMINOPHEN_MG;

// Caregivers go by the drug's name, so its RxNorm code only fills in what the name leaves open.
function readDrug(named) {
  const read = readNameLoosely(named.drugName);
  const product = productByCode(named.rxcui);
  const coded = product && activeIngredients(product.ingredients);
  const agrees =
    coded &&
    (read.complete ? isEqual(coded, read.ingredients) : read.ingredients.every((name) => coded.includes(name)));
  const { ingredients, complete } = agrees ? { ingredients: coded, complete: true } : read;
  const stated = statedStrength(named);
  const implied = complete && ingredients.length > 1 ? [] : combinationsWith(ingredients, stated);

  if (implied.length > 0)
    return {
      ingredients: activeIngredients(implied[0].ingredients),
      complete: false,
      milligrams: milligramsByIngredient(implied),
    };

  if (hidesAcetaminophen(ingredients, stated))
    return { ingredients: ['acetaminophen', ...ingredients], complete: false, milligrams: {} };

  const listed = complete ? drugsMadeOf(ingredients).flatMap(productsOf) : [];
  const products =
    agrees && !named.strength && !stated
      ? [product]
      : listed.filter(({ strength }) => stated && sameStrength(stated, readStrength(strength)));

  return {
    ingredients,
    complete: complete && !lacksIngredient(ingredients, named.strength ?? ''),
    milligrams: milligramsByIngredient(products),
  };
}

/**
 * Looks up each drug that an order has named, and checks it against the client's allergies. It gives the fields `drugs`,
 * `allergiesChecked` and `allergiesUnread` that the server keeps on the order. A match that is new counts from `at`.
 */
export function checkOrder(order, allergies, at) {
  const drugs = drugsNamedIn(order).map((named) => {
    const { milligrams, ...read } = readDrug(named);
    const earlier = drugOf(order, named)?.allergies ?? [];

    return {
      ...named,
      known: read.complete,
      ingredients: read.ingredients.map((name) => ({ name: withoutSalt(name), ...milligrams[name] })),
      allergies: matchingAllergies(named.drugName, allergies, read).map(
        (allergy) => earlier.find((match) => match.allergy === allergy) ?? { allergy, since: at },
      ),
    };
  });

  return { drugs, allergiesChecked: allergies ?? [], allergiesUnread: unreadAllergies(allergies) };
}
