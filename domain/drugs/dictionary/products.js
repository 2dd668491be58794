import groupBy from 'lodash/groupBy.js';
import once from 'lodash/once.js';
import upperFirst from 'lodash/upperFirst.js';

import { drugs, forms } from './rxterms.js';

/**
 * @typedef {object} ListedDrug A brand or a generic in RxTerms.
 * @property {string} name
 * @property {boolean} isBrand
 * @property {string[]} ingredients In lower case, in the order that a combination's strengths follow.
 * @property {string} packed Its products, which `productsOf` unpacks.
 */

export const listedDrugs = once(() =>
  drugs.map((line) => {
    const [brand, generic, packed] = line.split('\t');

    return {
      name: brand || upperFirst(generic),
      isBrand: Boolean(brand),
      ingredients: generic.toLowerCase().split(' / '),
      packed: `|${packed}`,
    };
  }),
);

/** A listed drug's products, each as { rxcui, name, ingredients, strength, form }. */
export const productsOf = ({ name, ingredients, packed }) =>
  packed
    .slice(1)
    .split('|')
    .map((product) => {
      const [rxcui, strength, form] = product.split(';');

      return { rxcui, name, ingredients, strength, form: forms[form] };
    });

/** A set of ingredients as one key, such as "acetaminophen / codeine". */
export const recipeOf = (ingredients) => [...ingredients].sort().join(' / ');

const byRecipe = once(() => groupBy(listedDrugs(), ({ ingredients }) => recipeOf(ingredients)));

/** The listed drugs that have exactly these ingredients. */
export const drugsMadeOf = (ingredients) => byRecipe()[recipeOf(ingredients)] ?? [];

export function productByCode(rxcui) {
  const drug = rxcui && listedDrugs().find(({ packed }) => packed.includes(`|${rxcui};`));

  return drug ? productsOf(drug).find((product) => product.rxcui === rxcui) : null;
}
