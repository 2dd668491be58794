import { foldText } from '../../fold-text.js';
import { DRUG_CLASSES } from './classes.js';
import { ingredientsSpelledLike, readName, wordsIn } from './read-name.js';

// An entry may name a drug that is safe, as in "Penicillin (tolerates Keflex)", or its treatment, as in "Bees (EpiPen)".
const TOLERATED = /(^|[(,;.:-]) *(but )?(tolerates|can take|ok with|tolera)\b((?!\b(but|not|except|pero)\b)[^(),;.])*/g;
const REMARK = /[(:,;]| - |\b(carries|gives?|needs|uses?|usa)\b/;
const TREATMENTS = ['diphenhydramine', 'epinephrine'];
const NOT_A_DRUG =
  /\b(bees?|wasps?|stings?|venom|\w*nuts?|\w*fish|shrimp|eggs?|lactosa|lactose|latex|abejas?|mani|nueces|mariscos)\b/;

const plainWords = (text) => wordsIn(text).join(' ');

function allergensIn(allergy) {
  const text = foldText(allergy).replace(TOLERATED, '$1');
  const [subject] = text.split(REMARK);
  const treatments = NOT_A_DRUG.test(subject) && subject !== text ? TREATMENTS : [];
  const read = readName(text);
  const misspelled = read.unknown.filter((word) => !NOT_A_DRUG.test(word)).flatMap(ingredientsSpelledLike);
  const ingredients = [...read.ingredients, ...misspelled].filter((name) => !treatments.includes(name));
  const words = plainWords(text);
  const classes = DRUG_CLASSES.filter(
    ({ names, members, namedOnly }) =>
      names.test(words) || (!namedOnly && ingredients.some((one) => members.test(one))),
  );

  return { subject: plainWords(subject), ingredients, classes };
}

/**
 * The allergies that name a drug's ingredient, a brand of it, its class or another drug of its class. A name that is only
 * partly understood is matched by that part, so an empty answer says nothing unless `ingredientsOf` knows the name.
 */
export function matchingAllergies(drugName, allergies, { ingredients, complete } = readName(drugName)) {
  const words = plainWords(drugName);

  return (allergies ?? []).filter((allergy) => {
    const { subject, classes, ingredients: allergens } = allergensIn(allergy);
    const isAllergen = (name) => allergens.includes(name) || classes.some(({ members }) => members.test(name));
    // An order for plain "Penicillin", or for a remedy that is not listed, has no ingredients to go by.
    const isNamed = ` ${words} `.includes(` ${subject} `) || classes.some(({ names }) => names.test(words));

    return ingredients.some(isAllergen) || (!complete && Boolean(words) && isNamed);
  });
}

/** The allergies in which the dictionary finds no drug or class, such as foods and bad misspellings. */
export const unknownAllergies = (allergies) =>
  (allergies ?? []).filter((allergy) => {
    const { ingredients, classes } = allergensIn(allergy);

    return ingredients.length === 0 && classes.length === 0;
  });
