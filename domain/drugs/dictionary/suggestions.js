import once from 'lodash/once.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';

import { readStrength } from '../strength.js';
import { OTHER_NAMES } from './other-names.js';
import { drugsMadeOf, listedDrugs, productsOf } from './products.js';
import { wordsIn } from './read-name.js';
import { forms } from './rxterms.js';

const SHORTEST_SEARCH = 2;
const MOST_WORDS = 10;
const MOST_NAMES = 6;

const genericsOf = (ingredients) => drugsMadeOf(ingredients).filter(({ isBrand }) => !isBrand);
const isPill = (form) => /Tablet$|Capsule$/.test(form);

// The names to search, likeliest first. Home care gives mostly pills, so pills lead: single generics, then brands, then
// combinations. Within each group, a drug with more products comes first.
const searchable = once(() => {
  const pills = new RegExp(`;(${forms.flatMap((form, at) => (isPill(form) ? [at] : [])).join('|')})(\\||$)`);
  const rankOf = ({ ingredients, isBrand, packed }) =>
    (pills.test(packed) ? 0 : 4) + (isBrand ? 1 : 2 * Math.sign(ingredients.length - 1)) + 1 / packed.length;
  const entryOf = (drug, name = drug.name) => ({
    drug,
    rank: rankOf(drug) + (name === drug.name ? 0 : 2),
    text: ` ${wordsIn(name).join(' ')} `,
  });
  // A retired brand or an abbreviation leads to its generic.
  const others = Object.entries(OTHER_NAMES).flatMap(([recipe, names]) =>
    genericsOf(recipe.split(' / ')).flatMap((drug) => names.split(', ').map((name) => entryOf(drug, name))),
  );

  return [...listedDrugs().map((drug) => entryOf(drug)), ...others].sort((one, other) => one.rank - other.rank);
});

// The searchable names by the first letter of each of their words, so that each keystroke searches only a few names.
const byInitial = once(() => {
  const groups = {};

  for (const entry of searchable())
    for (const initial of new Set(entry.text.match(/ ./g))) (groups[initial] ??= []).push(entry);

  return groups;
});

const shortStrength = (strength) =>
  strength
    .replace(' var units', '')
    .replace('unt', 'units')
    .replace(/(\d) ?ml$/, '$1 mL')
    .replace(/ml$/, 'mL');

const shortForm = (form) =>
  form
    .toLowerCase()
    .replace(/oral (tablet|capsule)/, '$1')
    .replace('extended release', 'ER')
    .replace('delayed release', 'DR');

// A drug's products as choices for the order form. Products that would read the same, such as 12-hour and 24-hour
// tablets, are offered once and without an RxNorm code.
function choicesOf(drug) {
  const amountOf = ({ strength }) =>
    readStrength(strength)?.amounts.reduce((sum, mg) => sum + mg) ?? parseFloat(strength);
  const choices = sortBy(productsOf(drug), ({ form }) => !isPill(form), 'form.length', 'form', amountOf).map(
    ({ rxcui, name, ingredients, strength, form }) => ({
      rxcui,
      ingredients,
      drugName: name,
      strength: `${shortStrength(strength)} ${shortForm(form)}`,
    }),
  );
  const isAlone = (choice) => choices.every((other) => other === choice || other.strength !== choice.strength);

  return uniqBy(choices, 'strength').map((choice) => (isAlone(choice) ? choice : { ...choice, rxcui: null }));
}

// `fitting` are the drugs whose names have a word that starts with each typed word, likeliest first. `exact` is the
// drug that the words name in full, if there is one.
function drugsNamed(words) {
  const typed = ` ${words.join(' ')}`;
  const starts = words.map((word) => ` ${word}`);
  const found = (byInitial()[typed.slice(0, 2)] ?? []).filter(({ text }) =>
    starts.every((start) => text.includes(start)),
  );
  const exact = found.find(({ text }) => text === `${typed} `)?.drug;
  const ranked = [...found.filter(({ text }) => text.startsWith(typed)), ...found].map(({ drug }) => drug);

  return { exact, fitting: uniq(exact ? [exact, ...ranked] : ranked) };
}

function bestFitting(choices, words) {
  const fits = choices.map(
    ({ strength }) => words.filter((word) => wordsIn(strength).some((its) => its.startsWith(word))).length,
  );

  return choices.filter((choice, at) => fits[at] === Math.max(...fits));
}

/**
 * What to offer for the start of a drug's name, as { products, names }. Look-alike names are a known cause of wrong orders, so
 * while unrelated drugs fit there are only `names`. Then come that drug's `products`, each as { drugName, strength, rxcui,
 * ingredients }, where `strength` ends with the form. A strength or form typed after the name narrows them.
 */
export function suggestDrugs(typed) {
  const words = wordsIn(typed).slice(0, MOST_WORDS);

  for (let length = words.length; length > 0 && words.join('').length >= SHORTEST_SEARCH; length -= 1) {
    const { exact, fitting } = drugsNamed(words.slice(0, length));
    const [first] = fitting;

    if (!first) continue;

    const isRelated = ({ ingredients }) => ingredients.some((name) => first.ingredients.includes(name));
    const isSettled = Boolean(exact) || fitting.every(isRelated);
    const names = uniq(fitting.slice(0, MOST_NAMES).map(({ name }) => name));

    return isSettled
      ? { products: bestFitting(choicesOf(first), words.slice(length)), names: names.slice(1) }
      : { products: [], names };
  }

  return { products: [], names: [] };
}
