import groupBy from 'lodash/groupBy.js';
import once from 'lodash/once.js';
import uniq from 'lodash/uniq.js';

import { foldText } from '../../typing/fold-text.js';
import { JOINING_WORDS, MINERAL_SALTS, NEUTRAL_WORDS, SALTS } from './label-words.js';
import { BRAND_FAMILIES, OTHER_NAMES } from './other-names.js';
import { drugsMadeOf, listedDrugs, recipeOf } from './products.js';
import { forms } from './rxterms.js';

const WORD = /[a-z]+|\d+(?:[.,]\d+)*/g;
const WORD_WITH_GAP = /([^a-z\d]*)([a-z]+|\d+(?:[.,]\d+)*)/g;
const LONGEST_NAME_WORDS = 16;
const SHORTEST_CUT_NAME = 6;
const SHORTEST_CUT_PART = 4;
const UNIT = /^(g|iu|mcg|mg|units?)$/;
// Two strengths, as in "75/25" or "5 mg-325 mg", and not one in a volume or a time, as in "160 mg/5 mL".
const TWO_STRENGTHS = /\d ?(mc?g)? ?[-/] ?\d[\d.,]*(?![\d.,]| ?(ml|cc|g|gm|h|hr|hours?)\b)/i;
// The number of "Acetaminophen #3" or "Tylenol 2" says how much codeine is added. That of "Tylenol 2 tablets" does not.
const NUMBERED = /(#|\bno\.?) ?[1-4](?![\d.,])|\b(acetaminophen|apap|tylenol)[ -]?[1-4]\s*$/i;
const INACTIVE = ['inert ingredients', 'water'];

export const wordsIn = (text) => foldText(text).match(WORD) ?? [];

// A spelling that English, Spanish and the usual slips share: "amoxicilina" and "amoxicillin" are both "amoxicilin".
const plainSpelling = (word) =>
  word
    .replace(/ph/g, 'f')
    .replace(/([ct])h/g, '$1')
    .replace(/y/g, 'i')
    .replace(/(.)\1/g, '$1')
    .replace(/[aeo]$/, '');

const consonantsOf = (word) => plainSpelling(word).replace(/(?!^)[aeiou]/g, '');

// `names` gives each name's recipes, as lists of ingredients. A brand that is sold with different ingredients has several.
const index = once(() => {
  const names = new Map();
  const keyOf = (name) => wordsIn(name).join(' ');
  const ingredients = uniq(listedDrugs().flatMap((drug) => drug.ingredients));

  for (const drug of listedDrugs().filter(({ isBrand }) => isBrand)) {
    const key = keyOf(drug.name);

    names.set(key, [...(names.get(key) ?? []), drug.ingredients]);
  }

  for (const ingredient of ingredients) names.set(keyOf(ingredient), [[ingredient]]);
  for (const [recipe, others] of Object.entries(OTHER_NAMES))
    for (const name of others.split(', ')) names.set(keyOf(name), [recipe.split(' / ')]);

  return {
    names,
    formWords: new Set(forms.flatMap(wordsIn)),
    oneWordIngredients: ingredients
      .filter((name) => /^[a-z]+$/.test(name))
      .map((name) => ({ name, plain: plainSpelling(name) })),
    combinations: listedDrugs().filter(({ isBrand, ingredients: parts }) => !isBrand && parts.length > 1),
    byConsonants: groupBy(
      [...names.keys()].filter((name) => /^[a-z]+$/.test(name)),
      consonantsOf,
    ),
  };
});

// Labels cut long names short, as in "HYDROCHLOROT". A word counts only if a single ingredient fits it.
function ingredientLike(word) {
  if (word.length < SHORTEST_CUT_NAME) return null;

  const spelling = plainSpelling(word);
  const fitting = index().oneWordIngredients.filter(({ name, plain }) => plain === spelling || name.startsWith(word));

  return fitting.length === 1 ? fitting[0].name : null;
}

/** The ingredients of the names that a long word matches if its vowels are ignored, as with "Bactrum" or "TRAMADL". */
export function ingredientsSpelledLike(word) {
  const { byConsonants, names } = index();
  const alike = (word.length > SHORTEST_CUT_NAME && byConsonants[consonantsOf(word)]) || [];

  return alike
    .filter((name) => Math.abs(plainSpelling(name).length - plainSpelling(word).length) <= 1)
    .flatMap((name) => names.get(name).flat());
}

const isNeutral = (word) => /^\d/.test(word) || NEUTRAL_WORDS.has(word) || index().formWords.has(word);

// The longest name that the words begin with, as { length, recipes }.
function nameAtStart(words) {
  for (let length = words.length; length > 0; length -= 1) {
    const recipes = index().names.get(words.slice(0, length).join(' '));
    // The 1 of "vitamin K 1 mg" is a strength, not the end of "vitamin K1".
    const endsInStrength = /^\d/.test(words[length - 1]) && UNIT.test(words[length]);

    if (recipes && !endsInStrength) return { length, recipes };
  }

  const ingredient = !isNeutral(words[0]) && !SALTS.has(words[0]) && ingredientLike(words[0]);

  return ingredient ? { length: 1, recipes: [[ingredient]] } : null;
}

const isSaltOf = (ingredients, word) =>
  SALTS.has(word) || ingredients.some((ingredient) => MINERAL_SALTS.get(word)?.test(ingredient));

// Whether a word that looks like a salt may be the start of a combination's other ingredient. The "acet" of
// "Hydrocodone-Acet" is not acetate, nor is the "sulf" of "Trimethoprim/sulf" sulfate.
const mayBePartner = (found, word) =>
  index().combinations.some(
    ({ ingredients }) =>
      found.every((name) => ingredients.includes(name)) &&
      ingredients.some((name) => !found.includes(name) && name.startsWith(word) && !name.startsWith(`${word} `)),
  );

// A combination's parts are cut shorter still, as in "IPRAT-ALBUT". They count only if a single listed combination fits.
function combinationLike(found, cutParts) {
  if (found.length + cutParts.length < 2 || cutParts.some((part) => part.length < SHORTEST_CUT_PART)) return null;

  const fitting = index().combinations.filter(({ ingredients }) => {
    if (ingredients.length !== found.length + cutParts.length) return false;

    const meant = cutParts.map((part) => ingredients.find((name) => name.startsWith(part)));

    return ingredients.every((name) => found.includes(name) || meant.includes(name));
  });

  return fitting.length === 1 ? fitting[0].ingredients : null;
}

/** Whether a text's numbers show that a second ingredient must be missing: "Humalog 75/25". */
export const lacksIngredient = (ingredients, text) =>
  ingredients.length === 1 && (TWO_STRENGTHS.test(text) || NUMBERED.test(text));

/**
 * The ingredients that a text names, sorted. `complete` says that every word was understood and that a listed drug has just
 * these ingredients. Without it there may be more: "Tylenol Cold" gives acetaminophen alone, and "cold" as `unknown`.
 */
export function readName(text) {
  const parts = [...foldText(text).matchAll(WORD_WITH_GAP)];
  const words = parts.map(([, , word]) => word);
  const found = [];
  const unknown = [];
  let ambiguous = false;
  // The ingredients of the name just read, which a salt may follow.
  let saltsOf = null;

  for (let at = 0; at < words.length; at += 1) {
    const [, gap, word] = parts[at];
    const nameAt = (start) => start < words.length && nameAtStart(words.slice(start, start + LONGEST_NAME_WORDS));
    const name = nameAt(at);

    // "Losartan potassium" is one drug, and "citric acid / potassium citrate" two.
    if (saltsOf && isSaltOf(saltsOf, word) && !(name && gap.trim())) {
      if (!mayBePartner(saltsOf, word)) continue;
      ambiguous ||= !gap.trim();
    }

    saltsOf = name ? name.recipes.flat() : null;

    if (name) {
      found.push(...saltsOf);
      ambiguous ||= uniq(name.recipes.map(recipeOf)).length > 1;
      at += name.length - 1;
    } else if (!isNeutral(word) && !(JOINING_WORDS.has(word) && nameAt(at + 1))) {
      unknown.push(word);
    }
  }

  const all = unknown.length === 0 ? uniq(found) : /[-/]/.test(text) && combinationLike(uniq(found), unknown);
  const ingredients = activeIngredients(all || found);
  const isListed = Boolean(all) && ingredients.length > 0 && (ingredients.length === 1 || drugsMadeOf(all).length > 0);

  return { ingredients, unknown, complete: isListed && !ambiguous && !lacksIngredient(ingredients, text) };
}

/** As `readName`, but a name that is not complete also gives the ingredients that its other words probably stand for. */
export function readNameLoosely(text) {
  const read = readName(text);
  const likely = read.complete
    ? []
    : read.unknown.flatMap((word) => BRAND_FAMILIES.get(word) ?? ingredientsSpelledLike(word));
  const numbered = recipeOf(read.ingredients) === 'acetaminophen' && NUMBERED.test(text) ? ['codeine'] : [];

  return { ...read, ingredients: activeIngredients([...read.ingredients, ...likely, ...numbered]) };
}

export const activeIngredients = (ingredients) => uniq(ingredients.filter((name) => !INACTIVE.includes(name))).sort();

/** A drug's ingredients as sorted lower-case names, or null where the dictionary cannot be sure of them all. */
export function ingredientsOf(name) {
  const { ingredients, complete } = readName(name);

  return complete ? ingredients : null;
}
