// The dictionary is large. The app reaches this folder only through `useDictionary`, so that it loads on first use.
export { matchingAllergies, unknownAllergies, unreadAllergies } from './allergies.js';
export { checkOrder, codeFits } from './check-order.js';
export { ingredientsOf } from './read-name.js';
export { suggestDrugs } from './suggestions.js';
