import difference from 'lodash/difference.js';

import { foldText } from '../../typing/fold-text.js';
import { CLOSE_RELATIVES, DRUG_CLASSES } from './classes.js';
import { ALLERGY_WORDS, JOINING_WORDS, REACTIONS } from './label-words.js';
import { ingredientsSpelledLike, readName, readNameLoosely, wordsIn } from './read-name.js';

// An entry may name a drug that is safe, as in "Penicillin (tolerates Keflex)", or its treatment, as in "Bees (EpiPen)".
const TOLERATED =
  /(^|[(,;.:-]) *(but )?(tolerates|can take|ok with|tolera)\b((?!\b(but|not?|never|except|avoid|all?ergi\w+|pero)\b)[^(),;.])*/g;
const REMARK = /[(:,;]| - |\b(carries|gives?|needs|uses?|usa)\b/;
const TREATMENTS = ['diphenhydramine', 'epinephrine'];
const NOT_A_DRUG =
  /\b(bees?|wasps?|stings?|venom|\w*nuts?|\w*fish|shrimp|eggs?|lactosa|lactose|latex|milk|dairy|gluten|wheat|soy|\w*berr(y|ies)|pollen|grass|ragweed|dander|dust|mites?|nkd?a|none|mold|cats?|dogs?|seasonal|adhesives?|tape|abejas?|mani|nueces|mariscos)\b/;
const CLASS_NAMES = new RegExp(`\\w*(${DRUG_CLASSES.map(({ names }) => names.source).join('|')})\\w*`, 'g');

const plainWords = (text) => wordsIn(text).join(' ');

function allergensIn(allergy) {
  const text = foldText(allergy).replace(TOLERATED, '$1');
  const [subject] = text.split(REMARK);
  const treatments = NOT_A_DRUG.test(subject) ? difference(TREATMENTS, readName(subject).ingredients) : [];
  const read = readName(text);
  const misspelled = read.unknown.filter((word) => !NOT_A_DRUG.test(word)).flatMap(ingredientsSpelledLike);
  const ingredients = [...read.ingredients, ...misspelled].filter((name) => !treatments.includes(name));
  const words = plainWords(text);
  const classes = DRUG_CLASSES.filter(
    ({ names, members, namedOnly }) =>
      names.test(words) || (!namedOnly && ingredients.some((one) => members.test(one))),
  );

  const relatives = CLOSE_RELATIVES.filter((members) => ingredients.some((one) => members.test(one)));

  return { subject: plainWords(subject), ingredients, classes, relatives };
}

/**
 * The allergies that name a drug's ingredient, a brand of it, its class or another drug of its class. A name that is only
 * partly understood is matched by that part, so an empty answer says nothing unless `ingredientsOf` knows the name.
 */
export function matchingAllergies(drugName, allergies, { ingredients, complete } = readNameLoosely(drugName)) {
  const words = plainWords(drugName);

  return (allergies ?? []).filter((allergy) => {
    const { subject, classes, relatives, ingredients: allergens } = allergensIn(allergy);
    const isAllergen = (name) =>
      allergens.includes(name) ||
      classes.some(({ members }) => members.test(name)) ||
      relatives.some((members) => members.test(name));
    // An order for plain "Penicillin", or for a remedy that is not listed, has no ingredients to go by.
    const isNamed = ` ${words} `.includes(` ${subject} `) || classes.some(({ names }) => names.test(words));

    return ingredients.some(isAllergen) || (!complete && Boolean(words) && isNamed);
  });
}

// The words of an allergy that the dictionary does not know. Each part is read alone, so that the known drug in "PCN /
// Baktrim" does not hide the unknown drug.
function unreadWordsIn(allergy) {
  const subjects = foldText(allergy)
    .replace(TOLERATED, '$1')
    .replace(/\([^)]*\)?/g, ' ')
    .split(/[/&+,;.]/)
    .map((part) => plainWords(part.split(REMARK)[0]).replace(CLASS_NAMES, ' '));

  return subjects
    .flatMap((subject) => readName(subject).unknown)
    .filter((word) => word.length > 3 && ![ALLERGY_WORDS, JOINING_WORDS, REACTIONS].some((words) => words.has(word)));
}

/** The allergies that the dictionary does not wholly understand, such as foods and misspellings. */
export const unknownAllergies = (allergies) =>
  (allergies ?? []).filter((allergy) => {
    const { ingredients, classes } = allergensIn(allergy);

    return (ingredients.length === 0 && classes.length === 0) || unreadWordsIn(allergy).length > 0;
  });

// Whether an allergy may name a drug, and not just a food or a reaction. Typing "Sulfa: rash, hives" makes "hives" an
// entry.
const mayBeDrug = (allergy) =>
  NOT_A_DRUG.test(foldText(allergy))
    ? unreadWordsIn(allergy).some((word) => !NOT_A_DRUG.test(word))
    : wordsIn(allergy).some((word) => !REACTIONS.has(word));

/** The unknown allergies that may be to a drug, so that no order could be fully checked against them. */
export const unreadAllergies = (allergies) => unknownAllergies(allergies).filter(mayBeDrug);
